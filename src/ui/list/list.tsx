import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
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

import type { Paging } from '@/lib/paging';

import { onKeys } from '../controls/keys';
import { Loading } from '../screen/empty-state';
import { useScreenInsets } from '../theme/insets';
import { size, space } from '../theme/tokens';
import { useSettled } from '../use-settled';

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

const NO_ITEMS: never[] = [];
const DRAW_DISTANCE = 250;
const SETTLE_MS = 250;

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
  const [scrolled, setScrolled] = useState(false);
  // False just after the rows have changed, and through a burst of keystrokes.
  const settled = useSettled(items, SETTLE_MS, NO_ITEMS) === items;
  // At the top, new rows fill the window first. Those past it follow, and no page is read ahead.
  const drawDistance = scrolled || settled ? DRAW_DISTANCE : 0;
  const list = useRef<LegendListRef>(null);
  const { view, slides, readTop } = paging ?? {};
  // A first page is shown from its top, whether of a new view or after `readTop`.
  useLayoutEffect(() => {
    if (!slides) scrollToTop(list.current, false);
  }, [view, slides]);
  // Earlier rows, arriving on the way, would cut an animated scroll short.
  useImperativeHandle(
    ref,
    () => ({ scrollToTop: readTop ?? (() => scrollToTop(list.current, true)) }),
    [readTop],
  );
  // Only a jump gets to the top before the earlier rows do, and it is meant for the real top.
  const nearTop = (): void =>
    (list.current!.getState().scroll > 0 ? paging?.readEarlier : readTop)?.();
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <LegendList
      ref={list}
      data={items ?? NO_ITEMS}
      keyExtractor={keyOf}
      renderItem={renderRow}
      extraData={renderRow}
      estimatedItemSize={rowHeight}
      recycleItems
      drawDistance={drawDistance}
      // The list takes up a new distance only along with new data.
      dataVersion={drawDistance}
      onEndReachedThreshold={scrolled ? 3 : 0.5}
      onEndReached={paging?.readLater}
      onStartReachedThreshold={3}
      // Only where there are earlier rows: reaching the start holds back the next report of the end.
      onStartReached={readTop && nearTop}
      maintainVisibleContentPosition={scrolled && slides ? true : undefined}
      onScroll={({ nativeEvent }) => {
        const atTop = nativeEvent.contentOffset.y <= 0;
        setScrolled(!atTop);
        if (atTop) readTop?.();
      }}
      {...(readTop && onKeys({ Home: readTop }))}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <Loading />}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
