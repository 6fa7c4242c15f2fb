import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { useTheme } from './theme';
import { getRoleColor, radii, sizes, spacing, type ColorRole, type Theme } from './tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'tonal' | 'warning' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to filled. A screen has at most one filled button. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** regular is 56 high, compact is 48. */
  size?: 'regular' | 'compact';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Accessible name, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  theme: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): { fill: string; content: ColorRole; outline?: string } {
  if (variant === 'plain')
    return { fill: 'transparent', content: isDisabled ? 'secondary' : 'accent' };
  // In the dark theme a neutral fill looks as pressable as a tonal one, so only an outline remains.
  if (isDisabled && theme.scheme === 'dark')
    return { fill: 'transparent', content: 'secondary', outline: theme.colors.divider };
  if (isDisabled) return { fill: theme.tones.neutral.fill, content: 'neutral' };
  if (variant === 'filled') return { fill: theme.colors.accent, content: 'onAccent' };
  const tone = variant === 'tonal' ? 'info' : variant;
  return { fill: theme.tones[tone].fill, content: tone };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, content, outline } = getButtonColors(theme, variant, isDisabled);
  const isCompact = size === 'compact';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'plain' && styles.plain,
        { backgroundColor: fill, boxShadow: outline && `inset 0 0 0 1.5px ${outline}` },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getRoleColor(theme, content)} />}
      {!isLoading && icon && <Icon name={icon} color={content} size={isCompact ? 20 : 22} />}
      <Text
        variant={isCompact && variant !== 'plain' ? 'label' : 'heading'}
        color={content}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryTouchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget },
  plain: { paddingHorizontal: spacing.sm, gap: spacing.xs },
});
