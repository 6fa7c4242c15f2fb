import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow, type ButtonRowProps } from './button-row';
import { Stack } from './stack';
import { Text } from './text';
import { spacing } from './tokens';

interface BottomBarProps extends ButtonRowProps {
  /** A line above the buttons, such as the reason why one is disabled. */
  hint?: string;
  /** Extra controls above the buttons. */
  children?: ReactNode;
}

/** Pass it as `bottomBar` of `Screen`. */
export function BottomBar({ hint, primary, secondary, children }: BottomBarProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.bar}>
      {children}
      {!!hint && (
        <View aria-live="polite" collapsable={false}>
          <Text variant="caption" color="secondary" align="center">
            {hint}
          </Text>
        </View>
      )}
      {(primary ?? secondary) && <ButtonRow primary={primary} secondary={secondary} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
