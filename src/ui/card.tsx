import type { ComponentProps, ReactElement } from 'react';
import { Stack } from './stack';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

/** A `Stack` on a rounded surface. Set `padding` to none for edge-to-edge content. */
export function Card({
  padding = 'lg',
  style,
  ...stackProps
}: ComponentProps<typeof Stack>): ReactElement {
  const styles = useStyles();
  return <Stack {...stackProps} padding={padding} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.group, overflow: 'hidden' },
}));
