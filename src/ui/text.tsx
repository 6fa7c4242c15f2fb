import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { getRoleColor, typography, type ColorRole, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  /** largeTitle 30, title 23, heading and body 17, label and bodySmall 15, caption(Strong) 13. */
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Exposes the text as a heading to screen readers. */
  isHeading?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isHeading = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: getRoleColor(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}

// flexShrink makes text wrap inside a row instead of overflowing it.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
