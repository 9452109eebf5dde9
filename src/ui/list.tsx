import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Loading } from './empty-state';
import { useScreenInsets } from './insets';
import { size, space } from './tokens';

export type ListRef = LegendListRef;

type Tuning<Item> = Pick<
  LegendListProps<Item>,
  | 'getItemType'
  | 'getFixedItemSize'
  | 'itemsAreEqual'
  | 'extraData'
  | 'recycleItems'
  | 'drawDistance'
  | 'initialScrollIndex'
  | 'maintainVisibleContentPosition'
  | 'onStartReached'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
  | 'onScroll'
  | 'testID'
>;

interface ListProps<Item> extends Tuning<Item> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, and draw again only when their item or extraData changes. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** The usual height of a row. Rows may grow. */
  rowHeight: number;
  /** The empty or no-match state, shown only once loaded. */
  empty?: ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
  /** Leaves room at the end for a FloatingButton. */
  floatingRoom?: boolean;
  ref?: Ref<ListRef>;
}

const NO_ITEMS: never[] = [];

export function List<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  empty,
  header,
  footer,
  floatingRoom,
  ...rest
}: ListProps<Item>): ReactElement {
  const paddingBottom = useScreenInsets().bottom + (floatingRoom ? size.floatingRoom : space.lg);
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <LegendList
      data={items ?? NO_ITEMS}
      keyExtractor={keyOf}
      renderItem={renderRow}
      estimatedItemSize={rowHeight}
      recycleItems
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? empty : <Loading />}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
