import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import { FIRST_PAGE, type Paging } from '@/lib/paging';

import { Loading } from '../screen/empty-state';
import { useScreenInsets } from '../theme/insets';
import { size, space } from '../theme/tokens';

export interface ListRef {
  scrollToTop(): void;
}

type Tuning<Item> = Pick<LegendListProps<Item>, 'getItemType' | 'itemsAreEqual' | 'testID'>;

interface ListProps<Item> extends Tuning<Item> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, and draw again only when their item or this function changes. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** The usual height of a row. Rows may grow. */
  rowHeight: number;
  /** The empty or no-match state, shown only once loaded. */
  empty?: ReactElement | null;
  header?: ReactElement | null;
  /** For items that are read a page at a time. */
  paging?: Paging;
  /** Leaves room at the end for a FloatingButton. */
  floatingRoom?: boolean;
  ref?: Ref<ListRef>;
}

/** Does nothing at the top, where a scroll would still make the list lay itself out again. */
function scrollToTop(list: LegendListRef | null, animated: boolean): void {
  if (list && list.getState().scroll > 0) void list.scrollToOffset({ offset: 0, animated });
}

/**
 * Keeps a list as it was while another screen covers it. Nobody sees it redrawn there, and in a
 * browser its rows then measure nothing, so that it would read and mount every one of them.
 */
function HeldWhileCovered({ children }: { children: ReactElement }): ReactElement {
  const covered = !useIsFocused();
  const [held, hold] = useState<ReactElement | null>(null);
  if (covered !== (held !== null)) hold(covered ? children : null);
  return held ?? children;
}

const NO_ITEMS: never[] = [];

/** Far down, a row that is added above moves nothing. Near the top it is to be seen. */
const KEEP_PLACE = {
  data: true,
  shouldRestorePosition: (_item: unknown, index: number) => index >= FIRST_PAGE.limit,
};

export function List<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  empty,
  header,
  floatingRoom,
  paging,
  ref,
  ...rest
}: ListProps<Item>): ReactElement {
  const paddingBottom = useScreenInsets().bottom + (floatingRoom ? size.floatingRoom : space.lg);
  const list = useRef<LegendListRef>(null);
  const view = paging?.view;
  const grown = (items?.length ?? 0) > FIRST_PAGE.limit * 2;
  useLayoutEffect(() => scrollToTop(list.current, false), [view]);
  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollToTop(list.current, true) }), []);
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <HeldWhileCovered>
      <LegendList
        ref={list}
        data={items ?? NO_ITEMS}
        keyExtractor={keyOf}
        renderItem={renderRow}
        extraData={renderRow}
        estimatedItemSize={rowHeight}
        recycleItems
        // Another view's rows are drawn from the window outwards, and not all before its paint.
        dataKey={view}
        // The first page is short, and is not to be followed by a second before any scroll.
        onEndReachedThreshold={grown ? 3 : 0.5}
        onEndReached={paging?.readMore}
        maintainVisibleContentPosition={paging && grown ? KEEP_PLACE : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListEmptyComponent={items ? empty : <Loading />}
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
        {...rest}
      />
    </HeldWhileCovered>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
