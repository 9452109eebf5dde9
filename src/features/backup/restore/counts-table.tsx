import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Conflicts } from '@/domain/backup/merge/conflicts';
import { ENTITIES, type Entity } from '@/domain/backup/merge/differences';
import type { Dataset } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

const LABELS: Record<Entity, string> = {
  fragrances: 'Fragrances',
  wears: 'Wears',
  layers: 'Wear layers',
  entries: 'Ledger entries',
  occasions: 'Occasions',
  settings: 'Settings',
};
const COLUMNS = ['In backup', 'New', 'Conflicts'];
const COLUMN_WIDTHS = [9, 6, 11];

function countOf(data: Dataset, entity: Entity): number {
  if (entity !== 'layers') return data[entity].length;
  return data.wears.reduce((count, { layers }) => count + layers.length, 0);
}

interface Props {
  data: Dataset;
  conflicts: Conflicts;
}

export function CountsTable({ data, conflicts }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();

  function renderRow(entity: Entity): ReactElement {
    const found = conflicts.counts[entity];
    const counts = [countOf(data, entity), found.fresh, found.conflicting];
    const [total, fresh, conflicting] = counts.map((count) => format.number(count));
    return (
      <View
        key={entity}
        accessible
        role="group"
        aria-label={`${LABELS[entity]}: ${total} in backup, ${fresh} new, ${conflicting} in conflict`}
        style={[styles.row, styles.ruled]}
      >
        <Text preset="callout" style={styles.label}>
          {LABELS[entity]}
        </Text>
        <View style={styles.cells}>
          {counts.map((count, column) => (
            <Text
              key={COLUMNS[column]}
              preset="callout"
              align="right"
              tabular
              strong={column > 0 && count > 0}
              tone={column === 0 ? 'ink' : count > 0 ? 'accent' : 'secondary'}
              style={{ flex: COLUMN_WIDTHS[column] }}
            >
              {format.number(count)}
            </Text>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <Text preset="overline" heading={2} style={styles.label}>
          Records
        </Text>
        <View aria-hidden style={styles.cells}>
          {COLUMNS.map((title, column) => (
            <Text key={title} preset="meta" align="right" style={{ flex: COLUMN_WIDTHS[column] }}>
              {title}
            </Text>
          ))}
        </View>
      </View>
      {ENTITIES.map(renderRow)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  // With large text the figures drop to a line of their own.
  label: { flexGrow: 1, flexBasis: scalable(102) },
  cells: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: scalable(176) },
}));
