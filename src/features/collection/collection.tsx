import { router, useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { NearMatches } from '@/components/near-matches';
import { distinctLabels, matchKey } from '@/domain/text/text';
import { COLLECTION_SORTS, type CollectionOrder } from '@/store/fragrances/collection-view';
import { useFormat } from '@/store/react/settings-provider';
import { useRetagging } from '@/store/react/use-retagging';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { MenuSheet } from '@/ui/dialogs/menu-sheet';
import { SearchBar, ToolbarButton } from '@/ui/fields/search-bar';
import type { ListRef } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { BulkActions } from './bulk-actions';
import { CollectionHeader } from './collection-header';
import { CollectionList } from './collection-list';
import { FilterSheet } from './filter-sheet';
import { appliedFilters, NO_FILTERS, type Filters } from './filters';
import { ShareListButton } from './share-list-button';
import { SORT_LABELS } from './sorts';
import { TodayCard } from './today/today-card';
import { useCollectionView } from './use-collection-view';
import { useSelection } from './use-selection';

// Its glyph, not its touch target, lines up with the margin.
const AT_MARGIN = { marginRight: -14 };

interface View {
  search: string;
  filters: Filters;
  sort: CollectionOrder;
}

interface Props {
  savedSort: CollectionOrder;
  /** The fragrance whose detail is beside the list. */
  currentId: string | undefined;
  withToday: boolean;
  onOpen: (id: string) => void;
}

export function Collection({ savedSort, currentId, withToday, onOpen }: Props): ReactElement {
  const format = useFormat();
  const list = useRef<ListRef>(null);
  useScrollToTop(list);
  const [view, setView] = useState<View>({ search: '', filters: NO_FILTERS, sort: savedSort });
  const [sheet, setSheet] = useState<'filter' | 'sort' | null>(null);
  const selection = useSelection();
  const { search, filters, sort } = view;
  const filter = useMemo(() => ({ ...filters, search }), [filters, search]);
  const collection = useCollectionView(filter, sort);
  const applied = appliedFilters(filters);
  const narrowed = search !== '' || applied.length > 0;

  function change(part: Partial<View>): void {
    setView((current) => ({ ...current, ...part }));
  }
  const changeFilters = (next: Filters): void => change({ filters: next });
  useRetagging(({ from, to }) => {
    const tags = filters.tags.map((tag) => (matchKey(tag) === matchKey(from) ? to : tag));
    changeFilters({ ...filters, tags: distinctLabels(tags) });
  });
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      scroll={false}
      title={selection.ids ? `${format.number(selection.ids.size)} selected` : 'Collection'}
      actions={
        selection.ids ? (
          <>
            <ShareListButton ids={[...selection.ids]} />
            <Button variant="text" label="Done" onPress={selection.end} />
          </>
        ) : (
          <>
            <IconButton icon="select" label="Select" onPress={selection.begin} />
            <IconButton
              icon="add"
              label="Add fragrance"
              onPress={() => router.navigate('/fragrances/new')}
              style={AT_MARGIN}
            />
          </>
        )
      }
      toolbar={
        <SearchBar value={search} onChangeText={(text) => change({ search: text })}>
          <ToolbarButton
            icon="filter"
            label="Filter"
            count={applied.length}
            onPress={() => setSheet('filter')}
          />
          <ToolbarButton
            icon="sort"
            label="Sort"
            value={SORT_LABELS[collection.shownSort].short}
            onPress={() => setSheet('sort')}
          />
        </SearchBar>
      }
      footer={selection.ids && <BulkActions ids={[...selection.ids]} onDone={selection.end} />}
    >
      <NearMatches rows={collection.rows} />
      <CollectionList
        ref={list}
        collection={collection}
        currentId={currentId}
        selection={selection}
        onOpen={onOpen}
        header={
          <CollectionHeader
            narrowed={narrowed}
            selectable={selection.ids ? filter : undefined}
            applied={applied}
            counts={collection.counts}
            selection={selection}
            onChangeFilters={changeFilters}
          >
            {withToday && <TodayCard hidden={narrowed} onOpenFragrance={onOpen} />}
          </CollectionHeader>
        }
        empty={
          <EmptyState
            icon="search"
            title="No matches"
            message="Search looks at houses, names, tags and notes. Try fewer words or filters."
          >
            <Button
              variant="tonal"
              label="Show everything"
              onPress={() => change({ search: '', filters: NO_FILTERS })}
            />
          </EmptyState>
        }
      />
      <FilterSheet
        open={sheet === 'filter'}
        filters={filters}
        matching={collection.counts?.matching ?? 0}
        onChange={changeFilters}
        onClose={closeSheet}
      />
      <MenuSheet
        open={sheet === 'sort'}
        title="Sort by"
        onClose={closeSheet}
        items={COLLECTION_SORTS.map((value) => ({
          label: SORT_LABELS[value].full,
          selected: value === sort,
          onPress: () => change({ sort: value }),
        }))}
      />
    </Screen>
  );
}
