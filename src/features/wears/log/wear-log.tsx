import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';

import { NearMatches } from '@/components/near-matches';
import { idOf } from '@/domain/ids';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { listLog } from '@/store/wears/wear-log';
import { Button } from '@/ui/controls/button';
import { FloatingButton } from '@/ui/controls/floating-button';
import { SearchBar, ToolbarButton } from '@/ui/fields/search-bar';
import { List, type ListRef } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { size } from '@/ui/theme/tokens';

import { Calendar } from './calendar/calendar';
import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { countFilters, NO_FILTERS, subjectIds } from './log-filters';
import { LogItem } from './log-item';
import type { LogControls } from './use-log-controls';

interface EmptyLogProps {
  /** What keeps wears out of the list. */
  cause: 'none' | 'filter' | 'jump';
  onShowAll: () => void;
  onToday: () => void;
}

function EmptyLog({ cause, onShowAll, onToday }: EmptyLogProps): ReactElement {
  switch (cause) {
    case 'none':
      return (
        <EmptyState
          icon="log"
          title="No wears logged"
          message="Log what you are wearing today, or choose a day that you missed."
        />
      );
    case 'filter':
      return (
        <EmptyState
          icon="search"
          title="No matching wears"
          message="Try other words, or fewer filters."
        >
          <Button variant="tonal" label="Show all wears" onPress={onShowAll} />
        </EmptyState>
      );
    case 'jump':
      return (
        <EmptyState icon="calendar" title="No wears this far back">
          <Button variant="tonal" label="Back to today" onPress={onToday} />
        </EmptyState>
      );
  }
}

interface Props {
  log: LogControls;
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

export function WearLog({ log, selectedId, onOpen }: Props): ReactElement {
  const { today, search, filters, jumpedTo, setSearch, setFilters, jump, startWear } = log;
  const list = useRef<ListRef>(null);
  useScrollToTop(list);
  const [filtering, setFiltering] = useState(false);

  const filterCount = countFilters(filters);
  const searching = search.trim() !== '';
  const narrowed = searching || filterCount > 0;
  // The wears of one scent or combination are opened for their notes.
  const rereading = subjectIds(filters).length > 0;
  const top = searching ? null : jumpedTo;
  const { rows, outdated, paging } = usePagedQuery(listLog, {
    filter: { ...filters, search },
    today,
    jumpedTo: top,
    withGaps: !narrowed,
  });

  function showAll(): void {
    setSearch('');
    setFilters(NO_FILTERS);
  }

  const cause = top ? 'jump' : narrowed ? 'filter' : 'none';
  return (
    <Screen
      title="Wear Log"
      scroll={false}
      toolbar={
        <>
          <SearchBar placeholder="Names and notes" value={search} onChangeText={setSearch}>
            <ToolbarButton
              icon="filter"
              label="Filter"
              count={filterCount}
              onPress={() => setFiltering(true)}
            />
          </SearchBar>
          {filterCount > 0 && <FilterChips filters={filters} onChange={setFilters} />}
        </>
      }
    >
      <NearMatches rows={rows} />
      <List
        floatingRoom
        ref={list}
        items={rows}
        keyOf={idOf}
        rowHeight={size.logRow}
        paging={paging}
        renderItem={(entry) => (
          <LogItem
            entry={entry}
            today={today}
            current={entry.id === selectedId}
            wholeNote={rereading}
            onOpen={onOpen}
            onStartWear={startWear}
          />
        )}
        header={<Calendar hidden={searching} {...{ today, filters, jumpedTo, jump, startWear }} />}
        empty={
          outdated && cause !== 'filter' ? null : (
            <EmptyLog cause={cause} onShowAll={showAll} onToday={() => jump(today)} />
          )
        }
      />
      <FloatingButton label="Log wear" onPress={() => startWear(today)} />
      <FilterSheet
        open={filtering}
        filters={filters}
        onChange={setFilters}
        onClose={() => setFiltering(false)}
      />
    </Screen>
  );
}
