import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { radii, shadows, spacing } from './tokens';

/** Pass it as `floatingButton` of `Screen`, and set `hasFloatingButton` on the `List`. */
export function FloatingButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button label={label} icon="plus" onPress={onPress} style={styles.button} />;
}

/** Bottom padding that lets the last row scroll clear of a floating button. */
export const floatingButtonClearance = 104;

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.group,
    paddingRight: spacing.lg + spacing.xs,
    boxShadow: shadows.floating,
  },
});
