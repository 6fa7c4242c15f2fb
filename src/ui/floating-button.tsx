import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { radii, shadows, spacing } from './tokens';

/** Pass it as `floatingButton` of `Screen`, and set `hasFloatingButton` on the `List`. */
export function FloatingButton({
  icon = 'plus',
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>): ReactElement {
  return <Button {...buttonProps} icon={icon} style={styles.button} />;
}

/** Bottom padding that lets the last row scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 104;

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.group,
    paddingRight: spacing.lg + spacing.xs,
    boxShadow: shadows.floating,
  },
});
