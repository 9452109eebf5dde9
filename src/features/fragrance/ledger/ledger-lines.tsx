import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { reversalRefusal } from '@/domain/ledger/ledger';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { IconButton } from '@/ui/controls/icon-button';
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
  /** A running balance means nothing until the amount is tracked. */
  tracked: boolean;
}

export function LedgerHeading({ tracked }: Look): ReactElement {
  const styles = useStyles();
  const columns = (
    <View aria-hidden style={styles.figures}>
      {(tracked ? ['Change', 'Balance'] : ['Change']).map((name) => (
        <Text key={name} preset="meta" align="right" style={styles.figure}>
          {name}
        </Text>
      ))}
      <Text preset="meta" align="right" style={styles.action}>
        Reverse
      </Text>
    </View>
  );
  return <SectionHeading large title="Ledger" aside={columns} style={styles.heading} />;
}

function Description(words: Omit<EntryWords, 'change'> & { quiet: boolean }): ReactElement {
  const { title, day, note, quiet } = words;
  const styles = useStyles();
  return (
    <>
      <Text preset="meta" style={styles.day}>
        {day}
      </Text>
      <View style={styles.words}>
        <Text preset="callout" tone={quiet ? 'secondary' : 'ink'}>
          {title}
        </Text>
        {note ? <Text preset="meta">{note}</Text> : null}
      </View>
    </>
  );
}

interface EntryLineProps extends Look {
  row: LedgerRow;
  onReverse: (row: LedgerRow) => void;
}

export function EntryLine({ row, today, tracked, onReverse }: EntryLineProps): ReactElement {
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
    superseded && reversed && 'reversed',
  ]
    .filter(Boolean)
    .join(', ');

  const description = <Description {...words} quiet={quiet} />;
  return (
    <View testID="ledger-row" style={[styles.line, superseded && styles.superseded]}>
      {wearId ? (
        <Touchable
          aria-label={spoken}
          accessibilityHint="Opens the wear"
          onPress={() => router.navigate(`/wears/${wearId}`)}
          style={styles.description}
        >
          {description}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={spoken} style={styles.description}>
          {description}
        </View>
      )}
      <View style={styles.figures}>
        <Text
          aria-hidden
          preset="callout"
          tone="secondary"
          tabular
          align="right"
          style={styles.figure}
        >
          {change}
        </Text>
        {tracked && (
          <Text
            aria-hidden
            preset="amount"
            tone={quiet ? 'secondary' : 'ink'}
            align="right"
            style={styles.figure}
          >
            {balance}
          </Text>
        )}
        <View style={styles.action}>
          {reversalRefusal(row) === null && (
            <IconButton
              icon="undo"
              tone="secondary"
              label="Reverse"
              accessibilityHint={`${words.title}, ${change} ml`}
              onPress={() => onReverse(row)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

interface EditsLineProps extends Look {
  rows: LedgerRow[];
  unfolded: boolean;
  onToggle: () => void;
}

export function EditsLine({ rows, today, unfolded, onToggle }: EditsLineProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { day } = entryWords(rows.at(-1)!, format, today);
  const note = `${format.count(rows.length, 'entry', 'entries')} that cancel out`;
  return (
    <Touchable
      aria-expanded={unfolded}
      aria-label={`Wear edited, ${day}, ${note}`}
      onPress={onToggle}
      style={styles.line}
    >
      <View style={styles.description}>
        <Description title="Wear edited" day={day} note={note} quiet />
      </View>
      <View style={styles.fold}>
        <Icon name={unfolded ? 'up' : 'down'} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { marginHorizontal: space.margin, paddingBottom: space.sm, alignItems: 'baseline' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: space.margin,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  superseded: { paddingLeft: space.sm, boxShadow: `inset 2px 0 0 ${colors.border}` },
  // On a narrow phone the day goes above the words, and with large text the figures below them.
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(104),
    minHeight: size.ledgerRow,
    paddingVertical: space.xs,
  },
  day: { width: scalable(46) },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(96) },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  figure: { minWidth: scalable(54), paddingLeft: space.xs },
  action: { minWidth: size.touch + space.sm, alignItems: 'flex-end' },
  fold: { width: size.touch, alignItems: 'center', marginLeft: 'auto' },
}));
