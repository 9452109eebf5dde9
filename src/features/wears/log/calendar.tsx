import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { monthName } from '@/components/wear/wear-words';
import type { Day } from '@/domain/model';
import { sameMonth, turnPage, weeksOf, type CalendarSpan } from '@/domain/time/calendar';
import { useRegion } from '@/platform/region';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { readMarks } from '@/store/wears/wear-log';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { DateField } from '@/ui/fields/date-field';
import { Icon } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { CalendarDay } from './calendar-day';
import { countFilters, type LogFilters } from './log-filters';

interface Props {
  hidden: boolean;
  today: Day;
  /** The day that the log starts at. Turning a page moves it too. */
  chosen: Day;
  filters: LogFilters;
  onJump: (day: Day) => void;
  onStartWear: (day: Day) => void;
}

export function Calendar({
  hidden,
  today,
  chosen: start,
  filters,
  onJump,
  onStartWear,
}: Props): ReactElement {
  const format = useFormat();
  const { firstWeekday } = useRegion();
  const [span, setSpan] = useState<CalendarSpan>('week');
  const { from, to } = filters;
  // The log starts at the end of a date range, and so must the calendar.
  const latest = to && to < today ? to : today;
  const chosen = start < latest ? start : latest;
  const weeks = weeksOf(chosen, span, firstWeekday);
  const first = weeks[0]![0]!;
  const last = weeks.at(-1)!.at(-1)!;
  const marks = useLiveQuery(readMarks, filters, first, last);
  const showsLatest = span === 'week' ? latest <= last : sameMonth(chosen, latest);
  const showsEarliest = from !== null && turnPage(chosen, span, -1, firstWeekday) < from;
  const filtered = countFilters(filters) > 0;

  function turn(by: 1 | -1): void {
    onJump(turnPage(chosen, span, by, firstWeekday));
  }

  function jump(day: Day): void {
    setSpan('week');
    onJump(day);
  }

  return (
    <View style={[styles.calendar, hidden && styles.hidden]}>
      <Row gap="xs" style={styles.bar}>
        <Touchable
          aria-expanded={span === 'month'}
          accessibilityHint="Switches between week and month"
          onPress={() => setSpan(span === 'week' ? 'month' : 'week')}
          style={styles.title}
        >
          <Text preset="button">{monthName(chosen, format)}</Text>
          <Icon name={span === 'week' ? 'down' : 'up'} size={16} tone="accent" />
        </Touchable>
        <View style={styles.turns}>
          {chosen !== latest && (
            <Button
              small
              variant="text"
              label={latest === today ? 'Today' : 'Latest'}
              onPress={() => jump(today)}
            />
          )}
          <IconButton
            icon="left"
            label={`Previous ${span}`}
            disabled={showsEarliest}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="right"
            label={`Next ${span}`}
            disabled={showsLatest}
            onPress={() => turn(1)}
          />
        </View>
      </Row>
      {span === 'month' && (
        <View aria-hidden style={styles.week}>
          {weeks[0]!.map((day) => (
            <Text key={day} preset="caption" align="center" style={styles.cell}>
              {format.date(day, { weekday: 'narrow' })}
            </Text>
          ))}
        </View>
      )}
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => {
            if (span === 'month' && !sameMonth(day, chosen))
              return <View key={column} style={styles.cell} />;
            const wears =
              marks?.first === first && marks.last === last ? (marks.counts[day] ?? 0) : undefined;
            const missed = wears === 0 && !filtered && day <= today;
            return (
              <CalendarDay
                key={column}
                day={day}
                today={today}
                wears={wears}
                missed={missed}
                outOfRange={day > latest || day < (from ?? day)}
                chosen={day === chosen}
                withWeekday={span === 'week'}
                onPress={missed ? onStartWear : jump}
              />
            );
          })}
        </View>
      ))}
      {span === 'month' && <GoToDate today={today} onJump={jump} />}
    </View>
  );
}

/** A date is typed digit by digit in a browser, so the jump waits for the button. */
function GoToDate({ today, onJump }: Pick<Props, 'today' | 'onJump'>): ReactElement {
  const [day, setDay] = useState<Day | null>(null);
  return (
    <Row style={styles.goTo}>
      <DateField
        hideLabel
        label="Go to date"
        placeholder="Go to date"
        value={day}
        max={today}
        onChange={setDay}
        style={styles.grow}
      />
      <Button variant="tonal" label="Go" disabled={!day} onPress={() => day && onJump(day)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Narrower than the margins, so that seven days stay 44 wide on a small phone.
  calendar: { paddingHorizontal: 6, paddingBottom: space.md },
  hidden: { display: 'none' },
  bar: { paddingLeft: space.margin - 6, marginTop: -space.xs },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touch },
  turns: { flexDirection: 'row', marginLeft: 'auto' },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  goTo: { paddingHorizontal: space.margin - 6, paddingTop: space.sm },
  grow: { flexGrow: 1 },
});
