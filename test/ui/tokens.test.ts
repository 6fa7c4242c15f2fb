import { themes } from '../../src/ui/tokens';

const minTextContrast = 7;
const minGraphicContrast = 3;

/** Relative luminance of a #RRGGBB color, as defined by WCAG 2. */
function getLuminance(color: string) {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$scheme theme', ({ colors, tones, severity, chart }) => {
  describe.each(['background', 'surface'] as const)('on the %s', (backgroundName) => {
    it.each(['text', 'secondaryText', 'accent'] as const)('gives %s a contrast of 7', (name) => {
      expect(getContrast(colors[name], colors[backgroundName])).toBeGreaterThanOrEqual(
        minTextContrast,
      );
    });

    it.each(Object.entries(tones))('gives %s text a contrast of 7', (_name, tone) => {
      expect(getContrast(tone.text, colors[backgroundName])).toBeGreaterThanOrEqual(
        minTextContrast,
      );
    });
  });

  it.each(Object.entries(tones))('gives %s text a contrast of 7 on its fill', (_name, tone) => {
    expect(getContrast(tone.text, tone.fill)).toBeGreaterThanOrEqual(minTextContrast);
  });

  it('gives the text of a filled button a contrast of 7', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(minTextContrast);
  });

  it.each(Object.entries({ controlBorder: colors.controlBorder, ...severity, ...chart }))(
    'gives the %s graphic color a contrast of 3 on the surface',
    (_name, color) => {
      expect(getContrast(color, colors.surface)).toBeGreaterThanOrEqual(minGraphicContrast);
    },
  );
});
