import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';
import { markupColors } from './tokens';

/** SVG path data on a 180 by 170 canvas. */
interface Drawing {
  /** Filled with the surface color and outlined in the accent color. */
  body: string;
  /** Stroked in the accent color. */
  details: string;
  /** Stroked in the divider color. */
  placeholders: string;
  badge: keyof typeof badgeGlyphs | 'warning';
}

const badgeGlyphs = {
  check: 'M123 127l8 8l14-16',
  plus: 'M134 116v22M123 127h22',
  arrow: 'M134 116v21M125 129l9 9l9-9',
  search: 'M139 124a8 8 0 1 1-16 0a8 8 0 1 1 16 0M138 131l7 7',
};

const pagePath =
  'M56 24h68a12 12 0 0 1 12 12v94a12 12 0 0 1-12 12h-68a12 12 0 0 1-12-12v-94a12 12 0 0 1 12-12z';
const panelPath =
  'M46 36h88a12 12 0 0 1 12 12v78a12 12 0 0 1-12 12h-88a12 12 0 0 1-12-12v-78a12 12 0 0 1 12-12z';

const drawings = {
  clipboard: {
    body: pagePath,
    details: 'M59 55l5 5l10-11M59 81l5 5l10-11M59 107l5 5l10-11',
    placeholders: 'M85 56h34M85 82h34M85 108h34',
    badge: 'warning',
  },
  inbox: {
    body: 'M32 88l18-42a10 10 0 0 1 9-6h62a10 10 0 0 1 9 6l18 42v36a12 12 0 0 1-12 12h-92a12 12 0 0 1-12-12z',
    details: 'M33 90h32l8 15h34l8-15h32',
    placeholders: 'M68 59h44M62 75h56',
    badge: 'arrow',
  },
  search: {
    body: pagePath,
    details: 'M62 50h32',
    placeholders: 'M62 72h56M62 92h56M62 112h32',
    badge: 'search',
  },
  calendar: {
    body: panelPath,
    details: 'M35 64h110M62 26v20M118 26v20',
    placeholders: 'M55 86h10M85 86h10M115 86h10M55 112h10M85 112h10',
    badge: 'check',
  },
  chart: {
    body: panelPath,
    details: 'M54 88l22-20l18 12l30-24',
    placeholders: 'M56 120v-12M76 120v-28M96 120v-18M116 120v-34',
    badge: 'plus',
  },
  building: {
    body: 'M40 142v-106a10 10 0 0 1 10-10h46a10 10 0 0 1 10 10v34h24a10 10 0 0 1 10 10v62z',
    details: 'M106 70v72M63 141v-24h20v24',
    placeholders: 'M58 50h8M80 50h8M58 72h8M80 72h8M58 94h8M80 94h8',
    badge: 'plus',
  },
  contact: {
    body: panelPath,
    details: 'M79 74a11 11 0 1 1-22 0a11 11 0 1 1 22 0M50 114c0-24 36-24 36 0',
    placeholders: 'M102 70h26M102 88h26',
    badge: 'plus',
  },
  error: {
    body: pagePath,
    details: 'M77 50l26 26M103 50l-26 26',
    placeholders: 'M62 98h50M62 116h34',
    badge: 'warning',
  },
} satisfies Record<string, Drawing>;

export type IllustrationName = keyof typeof drawings;

function Badge({ badge }: Pick<Drawing, 'badge'>): ReactElement {
  const { color, outline } = markupColors.yellow;
  if (badge === 'warning') {
    return (
      <G>
        <Path d="M135 98l29 50h-58z" fill={color} stroke={color} strokeWidth={6} />
        <Path d="M135 116v14M135 140v0.1" stroke={outline} strokeWidth={5.5} />
      </G>
    );
  }
  return (
    <G>
      <Circle cx={134} cy={127} r={25} fill={color} />
      <Path d={badgeGlyphs[badge]} stroke={outline} strokeWidth={4.5} />
    </G>
  );
}

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors, tones } = useTheme();
  const { body, details, placeholders, badge } = drawings[name];
  return (
    <View aria-hidden>
      <Svg width={180} height={170} viewBox="0 0 180 170">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={90} cy={84} r={80} fill={tones.info.fill} />
          <Path d={body} fill={colors.surface} stroke={colors.accent} strokeWidth={4} />
          <Path d={placeholders} stroke={colors.divider} strokeWidth={6} />
          <Path d={details} stroke={colors.accent} strokeWidth={4} />
          {name === 'clipboard' && (
            <Rect x={70} y={15} width={40} height={18} rx={7} fill={colors.accent} />
          )}
          <Badge badge={badge} />
        </G>
      </Svg>
    </View>
  );
}
