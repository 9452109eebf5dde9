import { createContext, use, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { FragranceRow } from '@/components/fragrance/fragrance-row';
import type { Day } from '@/domain/model';
import { useToday } from '@/platform/time/use-clock';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { SectionHeading } from '@/ui/controls/section-heading';
import { List, type ListRef } from '@/ui/list/list';
import { size, space } from '@/ui/theme/tokens';

import type { CollectionItems } from './use-collection-view';
import type { Selection } from './use-selection';

interface Item {
  kind: 'house' | 'row';
  fragrance: FragranceSummary;
  /** A heading follows, so the row needs no line under it. */
  endsHouse?: boolean;
}

interface RowState {
  today: Day;
  currentId: string | undefined;
  selection: Selection;
  onOpen: (id: string) => void;
}

// Contexts, so that new counts redraw only the headings, and a keystroke only the rows that differ.
const RowContext = createContext<RowState | null>(null);
const HouseCounts = createContext<Record<string, number> | undefined>(undefined);

function itemsOf(rows: FragranceSummary[], byHouse: boolean): Item[] {
  return rows.flatMap((fragrance, index): Item[] => {
    const differs = (other?: FragranceSummary): boolean =>
      byHouse && other?.houseKey !== fragrance.houseKey;
    const row: Item = { kind: 'row', fragrance, endsHouse: differs(rows[index + 1]) };
    return differs(rows[index - 1]) ? [{ kind: 'house', fragrance }, row] : [row];
  });
}

const keyOf = ({ kind, fragrance }: Item): string => `${kind} ${fragrance.id}`;
const kindOf = ({ kind }: Item): string => kind;
const looksTheSame = (a: Item, b: Item): boolean =>
  a.fragrance === b.fragrance && a.endsHouse === b.endsHouse;
const renderItem = ({ kind, ...item }: Item): ReactElement =>
  kind === 'house' ? <HouseHeading fragrance={item.fragrance} /> : <CollectionItem {...item} />;

interface Props extends Omit<RowState, 'today'> {
  collection: CollectionItems;
  header: ReactElement;
  empty: ReactElement;
  ref: Ref<ListRef>;
}

export function CollectionList({
  collection,
  currentId,
  selection,
  onOpen,
  header,
  empty,
  ref,
}: Props): ReactElement {
  const today = useToday();
  const { rows, shownSort, counts, paging } = collection;
  return (
    <RowContext value={{ today, currentId, selection, onOpen }}>
      <HouseCounts value={counts?.byHouse}>
        <List
          ref={ref}
          items={rows && itemsOf(rows, shownSort === 'house')}
          keyOf={keyOf}
          getItemType={kindOf}
          itemsAreEqual={looksTheSame}
          renderItem={renderItem}
          rowHeight={size.collectionRow}
          header={header}
          empty={empty}
          paging={paging}
        />
      </HouseCounts>
    </RowContext>
  );
}

function CollectionItem({ fragrance, endsHouse }: Omit<Item, 'kind'>): ReactElement {
  const { today, currentId, selection, onOpen } = use(RowContext)!;
  const { id } = fragrance;
  return (
    <FragranceRow
      testID="fragrance-row"
      fragrance={fragrance}
      today={today}
      current={!selection.ids && id === currentId}
      checked={selection.ids?.has(id)}
      divider={!endsHouse}
      onPress={() => (selection.ids ? selection.toggle(id) : onOpen(id))}
      onLongPress={() => selection.toggle(id)}
    />
  );
}

function HouseHeading({ fragrance }: Pick<Item, 'fragrance'>): ReactElement {
  const format = useFormat();
  const count = use(HouseCounts)?.[fragrance.houseKey];
  return (
    <SectionHeading
      title={fragrance.house}
      aside={count && format.number(count)}
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.margin, paddingTop: space.lg, paddingBottom: 2 },
});
