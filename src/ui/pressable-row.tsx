import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

type PressableRowProps = Omit<ComponentProps<typeof Touchable>, 'children' | 'pressedStyle'> &
  Pick<ComponentProps<typeof View>, 'children'>;

/** A padded horizontal row of a `Group` with custom content. Static without `onPress`. */
export function PressableRow({
  style,
  children,
  ...touchableProps
}: PressableRowProps): ReactElement {
  const styles = useStyles();
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Touchable {...touchableProps} style={[styles.row, style]} pressedStyle={styles.pressed}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: tones.neutral.fill },
}));
