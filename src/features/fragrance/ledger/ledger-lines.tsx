import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { reversalRefusal } from '@/domain/ledger/ledger';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { entryWords, type EntryWords } from './entry-words';

interface Look {
  today: Day;
  table: boolean;
  /** A running balance means nothing until the amount is tracked. */
  tracked: boolean;
}

export function LedgerHeading({ table, tracked }: Look): ReactElement {
  const styles = useStyles();
  const columns = (
    <View aria-hidden style={styles.cells}>
      <Text preset="meta" align="right" style={styles.figureCell}>
        Change, ml
      </Text>
      {tracked && (
        <Text preset="meta" align="right" style={styles.figureCell}>
          Balance, ml
        </Text>
      )}
      <View style={styles.action} />
    </View>
  );
  const caption = tracked ? 'Change and balance, ml' : 'Change, ml';
  return (
    <SectionHeading large title="Ledger" aside={table ? columns : caption} style={styles.heading} />
  );
}

interface DescriptionProps extends Omit<EntryWords, 'change'> {
  table: boolean;
  quiet: boolean;
}

function Description({ title, day, note, table, quiet }: DescriptionProps): ReactElement {
  const styles = useStyles();
  const name = (
    <Text preset="amount" tone={quiet ? 'secondary' : 'ink'} style={table && styles.titleCell}>
      {title}
    </Text>
  );
  return table ? (
    <View style={styles.cells}>
      <Text preset="callout" tone="secondary" style={styles.dayCell}>
        {day}
      </Text>
      {name}
      <Text preset="callout" tone="secondary" style={styles.noteCell}>
        {note}
      </Text>
    </View>
  ) : (
    <>
      {name}
      <Text preset="meta">{note ? `${day} · ${note}` : day}</Text>
    </>
  );
}

interface EntryLineProps extends Look {
  row: LedgerRow;
  onReverse: (row: LedgerRow) => void;
}

export function EntryLine({ row, today, table, tracked, onReverse }: EntryLineProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { change, ...words } = entryWords(row, format, today);
  const { wearId, reversed, superseded } = row;
  const quiet = reversed || superseded;
  const balance = tracked && !superseded ? format.ml(row.balanceAfter) : '';
  const spoken = [
    words.title,
    words.day,
    words.note,
    `${change} ml`,
    balance && `balance ${balance} ml`,
    reversed && 'reversed',
  ]
    .filter(Boolean)
    .join(', ');

  const description = <Description {...words} table={table} quiet={quiet} />;
  const figures = (
    <View aria-hidden style={table ? styles.cells : styles.figures}>
      <Text
        preset="amount"
        tone={quiet ? 'secondary' : 'ink'}
        align="right"
        style={table && styles.figureCell}
      >
        {change}
      </Text>
      {tracked && (
        <Text
          preset={table ? 'callout' : 'meta'}
          tone="secondary"
          tabular
          align="right"
          style={table && styles.figureCell}
        >
          {balance}
        </Text>
      )}
    </View>
  );
  return (
    <View testID="ledger-row" style={[styles.line, superseded && styles.superseded]}>
      {wearId ? (
        <Touchable
          aria-label={spoken}
          accessibilityHint="Opens the wear"
          onPress={() => router.push(`/wears/${wearId}`)}
          style={styles.description}
        >
          {description}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={spoken} style={styles.description}>
          {description}
        </View>
      )}
      {table && figures}
      <View style={table && styles.action}>
        {reversalRefusal(row) === null ? (
          <Button
            variant="text"
            small
            label="Reverse"
            accessibilityHint={`${words.title} of ${change} ml`}
            onPress={() => onReverse(row)}
          />
        ) : (
          reversed && (
            <Text aria-hidden preset="meta">
              Reversed
            </Text>
          )
        )}
      </View>
      {!table && figures}
    </View>
  );
}

interface EditsLineProps extends Look {
  rows: LedgerRow[];
  unfolded: boolean;
  onToggle: () => void;
}

export function EditsLine({
  rows,
  today,
  table,
  unfolded,
  onToggle,
}: EditsLineProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { day } = entryWords(rows[0]!, format, today);
  const note = `${format.count(rows.length, 'entry', 'entries')} that cancel out`;
  return (
    <Touchable
      aria-expanded={unfolded}
      aria-label={`Wear edited, ${day}, ${note}`}
      onPress={onToggle}
      style={styles.line}
    >
      <View style={styles.description}>
        <Description title="Wear edited" day={day} note={note} table={table} quiet />
      </View>
      <Icon name={unfolded ? 'up' : 'down'} size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { marginHorizontal: space.margin, paddingBottom: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    marginHorizontal: space.margin,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  superseded: { paddingLeft: space.md, boxShadow: `inset 2px 0 0 ${colors.border}` },
  // With large text the figures drop below the words.
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(112),
    justifyContent: 'center',
    minHeight: size.ledgerRow,
    paddingVertical: space.xs,
  },
  figures: { minWidth: scalable(56) },
  cells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  dayCell: { width: scalable(104) },
  titleCell: { width: scalable(104) },
  noteCell: { flexGrow: 1, flexBasis: scalable(96) },
  figureCell: { minWidth: scalable(72) },
  action: { minWidth: scalable(64), alignItems: 'flex-end' },
}));
