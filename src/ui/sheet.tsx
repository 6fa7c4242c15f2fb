import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row, Stack } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface SheetProps {
  title: string;
  /** Shows a "Close" button. */
  onClose?: () => void;
  /** scroll (default) fits, pads and spaces its children. fixed is full height and unpadded, for a `List`. */
  layout?: 'scroll' | 'fixed';
  /** Stays below the body and above the keyboard, usually a `ButtonRow`. */
  footer?: ReactNode;
  children?: ReactNode;
}

const slideDurationMs = 200;

/** A bottom sheet. Render it through `showOverlay`. */
export function Sheet({
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFixed = layout === 'fixed';
  // An entering animation would keep the sheet's frame from mount, although its content can grow.
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, { duration: slideDurationMs })), [offsetY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, isFixed && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="title" isHeading numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
        </Row>
        {isFixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
