export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'info' | 'warning' | 'danger' | 'success';

interface ToneColors {
  text: string;
  fill: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: {
    background: string;
    surface: string;
    text: string;
    secondaryText: string;
    divider: string;
    controlBorder: string;
    accent: string;
    onAccent: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColors>;
  severity: { lowest: string; middle: string; highest: string };
  chart: { primary: string; secondary: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F2F4F7',
      surface: '#FFFFFF',
      text: '#121A24',
      secondaryText: '#434E5C',
      divider: '#E1E5EB',
      controlBorder: '#737F8E',
      accent: '#0B4A9E',
      onAccent: '#FFFFFF',
      scrim: 'rgba(8, 12, 17, 0.58)',
    },
    tones: {
      neutral: { text: '#36414F', fill: '#E7EBF0' },
      info: { text: '#0A428C', fill: '#E2EDFC' },
      warning: { text: '#6B3D00', fill: '#FFEFCF' },
      danger: { text: '#931414', fill: '#FDE8E6' },
      success: { text: '#0B5231', fill: '#DFF4E7' },
    },
    severity: { lowest: '#5B7FA6', middle: '#C77700', highest: '#D12B20' },
    chart: { primary: '#0B4A9E', secondary: '#2E9E68' },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#0E1319',
      surface: '#19212B',
      text: '#F1F4F8',
      secondaryText: '#B3BECB',
      divider: '#2B3542',
      controlBorder: '#748193',
      accent: '#8DBBFF',
      onAccent: '#06182F',
      scrim: 'rgba(0, 0, 0, 0.72)',
    },
    tones: {
      neutral: { text: '#D3DAE3', fill: '#2B3542' },
      info: { text: '#B4D2FF', fill: '#16304F' },
      warning: { text: '#FFD68A', fill: '#3F2C08' },
      danger: { text: '#FFBDB6', fill: '#4A1A18' },
      success: { text: '#A0E5BC', fill: '#113523' },
    },
    severity: { lowest: '#8FB0D4', middle: '#F2A93B', highest: '#FF6B5E' },
    chart: { primary: '#8DBBFF', secondary: '#4FC48A' },
  },
};

/** Photo annotation colors, identical in both themes. `outline` contrasts with `color`. */
export const markupColors = {
  red: { color: '#E5261B', outline: '#FFFFFF' },
  yellow: { color: '#FFC629', outline: '#121A24' },
  white: { color: '#FFFFFF', outline: '#121A24' },
} as const;

/** Colors behind and on top of photos, identical in both themes. */
export const photoColors = {
  backdrop: '#000000',
  badgeFill: 'rgba(8, 12, 17, 0.85)',
  badgeText: '#FFFFFF',
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { photo: 10, field: 12, button: 14, group: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, primaryTouchTarget: 56, maxContentWidth: 720 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(8, 12, 17, 0.2)',
  floating: '0 6px 16px rgba(8, 12, 17, 0.3)',
} as const;

/** Each weight is a separate family, because Android does not select custom fonts by fontWeight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.45 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodySmall: {
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof typography;

/** Foreground color of text and icons. A tone resolves to the text color of that tone. */
export type ColorRole = 'primary' | 'secondary' | 'accent' | 'onAccent' | 'inverse' | Tone;

export function getRoleColor(theme: Theme, role: ColorRole): string {
  switch (role) {
    case 'primary':
      return theme.colors.text;
    case 'secondary':
      return theme.colors.secondaryText;
    case 'inverse':
      return theme.colors.background;
    case 'accent':
    case 'onAccent':
      return theme.colors[role];
    default:
      return theme.tones[role].text;
  }
}
