import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { monthName } from '@/components/wear/wear-words';
import type { Day } from '@/domain/model';
import type { CalendarSpan } from '@/domain/time/calendar';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { DateField } from '@/ui/fields/date-field';
import { Icon } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import type { LogControls } from '../use-log-controls';
import { CalendarDay } from './calendar-day';
import { Grid, Turns } from './page-parts';
import { useCalendarPage } from './use-calendar-page';

export type CalendarControls = Pick<
  LogControls,
  'today' | 'filters' | 'jumpedTo' | 'jump' | 'startWear'
>;

/** The week above the log, which opens to its month. */
export function Calendar({ hidden, ...log }: CalendarControls & { hidden: boolean }): ReactElement {
  const { today, startWear } = log;
  const format = useFormat();
  const [span, setSpan] = useState<CalendarSpan>('week');
  const [askingDate, setAskingDate] = useState(false);
  const page = useCalendarPage(log, span);
  const isMonth = span === 'month';

  function show(next: CalendarSpan): void {
    setSpan(next);
    setAskingDate(false);
  }

  function jump(day: Day): void {
    show('week');
    log.jump(day);
  }

  const goToDate = {
    label: 'Go to date',
    'aria-expanded': askingDate,
    onPress: () => setAskingDate(!askingDate),
  };
  return (
    <View style={[styles.calendar, hidden && styles.hidden]}>
      <Row gap="xs" style={styles.bar}>
        <Touchable
          aria-expanded={isMonth}
          accessibilityHint="Switches between week and month"
          onPress={() => show(isMonth ? 'week' : 'month')}
          style={styles.title}
        >
          <Text preset="button">{monthName(page.chosen, format)}</Text>
          <Icon name={isMonth ? 'up' : 'down'} size={16} tone="accent" />
        </Touchable>
        <Turns page={page} today={today} onTurn={log.jump} onReturn={jump}>
          {isMonth &&
            // Beside Today there is no room for its words.
            (page.chosen === page.latest ? (
              <Button small variant="text" {...goToDate} />
            ) : (
              <IconButton icon="calendar" {...goToDate} />
            ))}
        </Turns>
      </Row>
      {askingDate && <GoToDate today={today} onJump={jump} />}
      <Grid
        page={page}
        weekday={isMonth ? 'narrow' : undefined}
        renderDay={(day) => (
          <CalendarDay {...day} withWeekday={!isMonth} onPress={day.missed ? startWear : jump} />
        )}
      />
    </View>
  );
}

/** A date is typed digit by digit in a browser, so the jump waits for the button. */
function GoToDate({ today, onJump }: { today: Day; onJump: (day: Day) => void }): ReactElement {
  const [day, setDay] = useState<Day | null>(null);
  return (
    <Row style={styles.goTo}>
      <DateField
        hideLabel
        label="Date"
        placeholder="Choose a date"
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
  calendar: { paddingHorizontal: 6, paddingBottom: space.sm },
  hidden: { display: 'none' },
  bar: { paddingLeft: space.margin - 6, marginTop: -space.xs },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touch },
  goTo: { paddingHorizontal: space.margin - 6, paddingBottom: space.md },
  grow: { flexGrow: 1 },
});
