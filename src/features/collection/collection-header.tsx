import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  listMatchingIds,
  type CollectionCounts,
  type CollectionFilter,
} from '@/store/fragrances/collection';
import type { CollectionOrder } from '@/store/fragrances/collection-view';
import { useFormat } from '@/store/react/settings-provider';
import { useStore } from '@/store/react/store-provider';
import { Button } from '@/ui/controls/button';
import { ActiveFilters } from '@/ui/fields/search-bar';
import { Column, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { BackupReminder } from './backup-reminder';
import { NO_FILTERS, type AppliedFilter, type Filters } from './filters';
import { SORT_LABELS } from './sorts';
import { TodayCard } from './today/today-card';
import type { Selection } from './use-selection';

interface Props {
  narrowed: boolean;
  /** While choosing rows: what Select all takes. */
  selectable: CollectionFilter | undefined;
  applied: AppliedFilter[];
  sort: CollectionOrder;
  counts: CollectionCounts | undefined;
  selection: Selection;
  onChangeFilters: (filters: Filters) => void;
}

export function CollectionHeader({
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
