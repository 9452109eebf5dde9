import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useStorageRisk } from '@/platform/storage';
import { useToday } from '@/platform/time/use-clock';
import { dismissReminder, getReminder } from '@/store/backup/backup-log';
import {
  listMatchingIds,
  type CollectionCounts,
  type CollectionFilter,
} from '@/store/fragrances/collection';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { ActiveFilters } from '@/ui/fields/search-bar';
import { Icon } from '@/ui/graphics/icon';
import { Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { NO_FILTERS, type AppliedFilter, type Filters } from './filters';
import { totalsText } from './totals';
import type { Selection } from './use-selection';

const REASONS = {
  import: 'Your import isn’t in a backup yet.',
  storage: 'This browser may erase your data.',
  time: 'Over 30 days without a backup.',
};

/** One quiet line, and nothing while no backup is due. */
function BackupReminder({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const reason = useLiveQuery(getReminder, useToday(), useStorageRisk() !== null);
  const { run, failure } = useCommands();
  if (!reason) return null;
  return (
    <Row wrap={false} gap="xs" style={style}>
      <Touchable onPress={() => router.navigate('/settings/backup')} style={styles.link}>
        <Icon name="backup" size={16} />
        <Text preset="meta" style={styles.words}>
          {failure?.message ?? REASONS[reason]}{' '}
          <Span tone="accent" strong>
            Back up
          </Span>
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss backup reminder"
        tone="secondary"
        onPress={() => run(dismissReminder)}
        style={styles.dismiss}
      />
    </Row>
  );
}

interface Props {
  narrowed: boolean;
  /** While choosing rows: what Select all takes. */
  selectable: CollectionFilter | undefined;
  applied: AppliedFilter[];
  counts: CollectionCounts | undefined;
  selection: Selection;
  onChangeFilters: (filters: Filters) => void;
  /** Goes above the rest. */
  children: ReactNode;
}

export function CollectionHeader({
  narrowed,
  selectable,
  applied,
  counts,
  selection,
  onChangeFilters,
  children,
}: Props): ReactElement {
  const { read } = useCommands();
  const format = useFormat();

  async function selectAll(filter: CollectionFilter): Promise<void> {
    const matching = await read(listMatchingIds, filter);
    if (matching.ok) selection.add(matching.result);
  }

  return (
    <Column gap="md" style={styles.header}>
      {children}
      <BackupReminder style={narrowed ? styles.hidden : styles.reminder} />

      <ActiveFilters
        filters={applied.map(({ label, without }) => ({
          label,
          onRemove: () => onChangeFilters(without),
        }))}
        onClear={() => onChangeFilters(NO_FILTERS)}
      />
      <Row spread>
        <Text preset="meta" role="status" style={styles.totals}>
          {counts ? totalsText(counts, narrowed, format) : ' '}
        </Text>
        {selectable && (
          <Button
            variant="text"
            small
            label="Select all"
            onPress={() => selectAll(selectable)}
            style={styles.selectAll}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingVertical: space.xs },
  hidden: { display: 'none' },
  reminder: { marginVertical: -space.sm },
  // Its target overhangs the line, so that the rows stay under the finger that long-pressed one.
  selectAll: { marginVertical: -15 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  totals: { flex: 1 },
  words: { flex: 1 },
  dismiss: { marginRight: -space.md },
});
