import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WearNames } from '@/components/wear/wear-names';
import { dayNumber, longDay, monthName, totalSprays, wornTime } from '@/components/wear/wear-words';
import { distinctName, type Named } from '@/domain/labels';
import type { Day } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { excerpt, isMatch, markMatches } from '@/domain/text/highlight';
import type { Gap } from '@/domain/wears/log-lines';
import { useFormat } from '@/store/react/settings-provider';
import type { LogEntry } from '@/store/wears/wear-log';
import { Stars } from '@/ui/controls/stars';
import { Touchable } from '@/ui/controls/touchable';
import { ColorDot } from '@/ui/graphics/color-dot';
import { Icon } from '@/ui/graphics/icon';
import { Marked } from '@/ui/text/marked';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

/** More than two lines hold, at any width. */
const EXCERPT_LENGTH = 240;

interface WearRowProps {
  entry: LogEntry;
  today: Day;
  /** Its detail is open beside the list. */
  current: boolean;
  wholeNote: boolean;
  onOpen: (id: string) => void;
}

interface Props extends WearRowProps {
  onStartWear: (day: Day) => void;
}

/** A wear, under the month headings and empty days that lead to it. */
export function LogItem({ onStartWear, ...row }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <>
      {row.entry.lead.map((line, index) =>
        line.kind === 'gap' ? (
          <GapRow key={index} gap={line} today={row.today} onPress={() => onStartWear(line.day)} />
        ) : (
          <Text key={index} preset="overline" heading={2} style={styles.month}>
            {monthName(line.day, format)}
          </Text>
        ),
      )}
      <WearRow {...row} />
    </>
  );
}

/** A row has no house, unless that is what the search found. */
function asFound({ name, qualifier, house }: LogEntry['layers'][number], search: string): Named {
  if (!isMatch(house, search) || qualifier?.startsWith(house)) return { name, qualifier };
  return { name, qualifier: qualifier ? `${house} · ${qualifier}` : house };
}

function WearRow({ entry, today, current, wholeNote, onOpen }: WearRowProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { day, layers, occasion, rating, opensDay, notes, search } = entry;
  const note = wholeNote ? markMatches(notes, search) : excerpt(notes, search, EXCERPT_LENGTH);
  const names = layers.map(distinctName);
  const facts = [
    wornTime(entry, format),
    totalSprays(layers, format),
    ...(occasion ? [occasion] : []),
  ];
  const spoken = [names.join(' and '), day === today ? 'Today' : longDay(day, format), ...facts];
  if (rating) spoken.push(format.count(rating, 'star'));
  if (note.length > 0) spoken.push(note.map((run) => run.text).join(''));
  return (
    <Touchable
      testID="wear-row"
      feedback="highlight"
      aria-label={spoken.join(', ')}
      aria-current={current || undefined}
      accessibilityState={{ selected: current }}
      onPress={() => onOpen(entry.id)}
      style={[styles.row, current && styles.current]}
    >
      {opensDay ? (
        <DateMark testID="wear-day" day={day} today={today} />
      ) : (
        <View style={styles.date} />
      )}
      <View style={[styles.cell, styles.wear]}>
        <View style={styles.layers}>
          {layers.map((layer, index) => (
            <View key={index} style={styles.layer}>
              <ColorDot tint={tintOf(layer)} />
              <WearNames names={[asFound(layer, search)]} search={search} style={styles.name} />
              {index < layers.length - 1 && (
                <Text preset="meta" style={styles.plus}>
                  {' + '}
                </Text>
              )}
            </View>
          ))}
        </View>
        <View style={styles.line}>
          <Text preset="meta" style={styles.facts}>
            {facts.join(' · ')}
          </Text>
          {rating ? <Stars value={rating} /> : null}
        </View>
        {note.length > 0 && (
          <Text preset="note" numberOfLines={wholeNote ? undefined : 2} style={styles.note}>
            <Marked runs={note} />
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function GapRow({
  gap,
  today,
  onPress,
}: {
  gap: Gap;
  today: Day;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const words =
    gap.days > 1 ? `Nothing logged for ${format.count(gap.days, 'day')}` : 'Nothing logged';
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${words}. Add a wear on ${longDay(gap.day, format)}`}
      onPress={onPress}
      style={styles.row}
    >
      <DateMark quiet day={gap.day} today={today} />
      <View style={[styles.cell, styles.gap]}>
        <Text preset="callout" tone="secondary" style={styles.facts}>
          {words}
        </Text>
        <Icon name="add" size={14} tone="accent" />
        <Text preset="label" tone="accent" strong style={styles.add}>
          Add
        </Text>
      </View>
    </Touchable>
  );
}

interface DateMarkProps {
  day: Day;
  today: Day;
  quiet?: boolean;
  testID?: string;
}

function DateMark({ day, today, quiet, testID }: DateMarkProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === today;
  return (
    <View testID={testID} style={[styles.cell, styles.date, quiet && styles.quietDate]}>
      <Text
        preset="heading"
        tone={isToday ? 'accent' : quiet ? 'secondary' : 'ink'}
        style={styles.dayNumber}
      >
        {dayNumber(day, format)}
      </Text>
      <Text preset="meta" tone={isToday ? 'accent' : 'secondary'} strong={isToday}>
        {isToday ? 'Today' : format.date(day, { weekday: 'short' })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  month: { paddingHorizontal: space.margin, paddingTop: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', paddingHorizontal: space.margin },
  current: { backgroundColor: colors.selected, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  // The line runs under the date only where a day begins.
  cell: { gap: 2, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.hairline },
  date: { minWidth: 56, paddingRight: space.sm },
  quietDate: { paddingVertical: space.sm },
  dayNumber: { lineHeight: scalable(24) },
  wear: { flex: 1, minHeight: size.logRow },
  gap: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  layers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  // A dot's baseline is its foot, so it sits by the first line of a name that wraps.
  layer: { flexDirection: 'row', alignItems: 'baseline', gap: 6, maxWidth: '100%' },
  plus: { flexShrink: 0, marginHorizontal: -3 },
  name: { flexShrink: 1 },
  note: { marginTop: 2 },
  add: { flexShrink: 0 },
  facts: { flexGrow: 1, flexShrink: 1 },
}));
