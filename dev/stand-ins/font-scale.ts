import type { ReactNode, Ref } from 'react';
import { Dimensions, Text, type TextProps } from 'react-native';

function toPercent(scale: number): string {
  return `${scale * 100}%`;
}

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so this wraps `Text`. */
function applyTextScaleLimits(fontScale: number): void {
  const renderText: (props: object, ref: Ref<Text>) => ReactNode = Reflect.get(Text, 'render');
  Reflect.set(Text, 'render', (props: TextProps, ref: Ref<Text>) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const textSizeAdjust = toPercent(Math.min(fontScale, maxScale ?? fontScale));
    return renderText({ ...props, style: [props.style, { textSizeAdjust }] }, ref);
  });
}

/** Stands in for the phone's text size setting. Chromium applies it only in mobile emulation. */
export function simulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `body { text-size-adjust: ${toPercent(fontScale)} } svg { text-size-adjust: none }`;
  document.head.append(style);
  if (fontScale === 1) return;
  applyTextScaleLimits(fontScale);
  // react-native-web resets `fontScale` to 1 on each resize and has no API to set it.
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
