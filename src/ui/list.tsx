import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { Stack } from './stack';
import { spacing } from './tokens';

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'contentContainerStyle'
> {
  /** Scrolls with the rows. Its children are spaced by 12. */
  header?: ReactNode;
  /** Shown below `header` while `data` is empty. */
  empty?: ReactElement | null;
  footer?: ReactNode;
  /** Adds bottom padding so that the last row scrolls clear of the floating button. */
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen's padding, for a `Screen` or `Sheet` with the fixed layout. */
export function List<Item>({
  header,
  empty,
  footer,
  hasFloatingButton = false,
  ...listProps
}: ListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      // Anchoring to the first visible row would scroll a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
