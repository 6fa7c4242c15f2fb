import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** 1 fills the remaining space of the parent. */
  flex?: number;
}

interface RowProps extends StackProps {
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
}

/** Vertical layout. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

/** Horizontal layout, vertically centered by default. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
