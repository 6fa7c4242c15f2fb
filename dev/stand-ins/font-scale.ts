import { Dimensions } from 'react-native';

/** Stands in for the phone's text size setting. Chromium applies it only in mobile emulation. */
export function simulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `body { text-size-adjust: ${fontScale * 100}% } svg { text-size-adjust: none }`;
  document.head.append(style);
  // react-native-web resets `fontScale` to 1 on each resize and has no API to set it.
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
