import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { floatingButtonClearance } from './floating-button';
import { Stack } from './stack';
import { spacing } from './tokens';

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  /** Scrolls with the rows. Its children are spaced by 12. */
  header?: ReactNode;
  /** Shown below `header` while `data` is empty. */
  empty?: ReactElement | null;
  /** Adds bottom padding so that the last row scrolls clear of the floating button. */
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen's padding, for a `Screen` or `Sheet` with the fixed layout. */
export function List<Item>({
  header,
  empty,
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
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: hasFloatingButton ? floatingButtonClearance : spacing.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
