import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupReminder } from '@/features/backup/backup-reminder';
import { TodayCard } from '@/features/today/today-card';
import {
  listMatchingIds,
  type CollectionCounts,
  type CollectionFilter,
} from '@/store/queries/collection';
import type { ShelfSort } from '@/store/queries/shelf';
import { useFormat } from '@/store/settings-provider';
import { useStore } from '@/store/store-provider';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { ActiveFilters } from '@/ui/search-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { NO_FILTERS, type AppliedFilter, type Filters } from './filters';
import { SORT_LABELS } from './sorts';
import type { Selection } from './use-selection';

interface Props {
  narrowed: boolean;
  /** While choosing rows: what Select all takes. */
  selectable: CollectionFilter | undefined;
  applied: AppliedFilter[];
  sort: ShelfSort;
  counts: CollectionCounts | undefined;
  selection: Selection;
  onChangeFilters: (filters: Filters) => void;
}

export function ShelfHeader({
  narrowed,
  selectable,
  applied,
  sort,
  counts,
  selection,
  onChangeFilters,
}: Props): ReactElement {
  const store = useStore();
  const format = useFormat();
  const share =
    counts && counts.matching !== counts.all ? `${format.number(counts.matching)} of ` : '';

  async function selectAll(filter: CollectionFilter): Promise<void> {
    const matching = await store.read((db) => listMatchingIds(db, filter));
    selection.add(matching);
  }

  return (
    <Column gap="lg" style={styles.header}>
      <TodayCard hidden={narrowed} />
      <BackupReminder style={narrowed ? styles.hidden : styles.reminder} />

      <ActiveFilters
        filters={applied.map(({ label, without }) => ({
          label,
          onRemove: () => onChangeFilters(without),
        }))}
        onClear={() => onChangeFilters(NO_FILTERS)}
      />
      <Row spread>
        <Text preset="meta" role="status">
          {counts ? share + format.count(counts.all, 'fragrance') : ' '}
        </Text>
        {selectable ? (
          <Button
            variant="text"
            small
            label="Select all"
            onPress={() => selectAll(selectable)}
            style={styles.selectAll}
          />
        ) : (
          <Text preset="meta">{SORT_LABELS[sort]}</Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingTop: space.sm, paddingBottom: space.xs },
  hidden: { display: 'none' },
  reminder: { marginVertical: -space.md },
  // Its target overhangs the line, so that the rows stay under the finger that long-pressed one.
  selectAll: { marginVertical: -15 },
});
