import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Text } from '@/ui/text/text';

import type { CalendarPage, PageDay } from './use-calendar-page';

interface TurnsProps {
  page: CalendarPage;
  today: Day;
  onTurn: (day: Day) => void;
  /** Offers the way back to the latest day. */
  onReturn?: (day: Day) => void;
  children?: ReactNode;
}

export function Turns({ page, today, onTurn, onReturn, children }: TurnsProps): ReactElement {
  const { span, chosen, latest, previous, next } = page;
  return (
    <View style={styles.turns}>
      {children}
      {onReturn && chosen !== latest && (
        <Button
          small
          variant="text"
          label={latest === today ? 'Today' : 'Latest'}
          onPress={() => onReturn(today)}
        />
      )}
      <IconButton
        icon="left"
        label={`Previous ${span}`}
        disabled={!previous}
        onPress={() => previous && onTurn(previous)}
      />
      <IconButton
        icon="right"
        label={`Next ${span}`}
        disabled={!next}
        onPress={() => next && onTurn(next)}
      />
    </View>
  );
}

interface GridProps {
  page: CalendarPage;
  /** The style of a line of weekday names above the days, if they are to have one. */
  weekday?: 'narrow' | 'short';
  renderDay: (day: PageDay) => ReactElement;
}

export function Grid({ page, weekday, renderDay }: GridProps): ReactElement {
  const format = useFormat();
  return (
    <View>
      {weekday && (
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {page.weekdays.map((day, column) => (
            <Text key={column} preset="caption" align="center" style={styles.cell}>
              {format.date(day, { weekday })}
            </Text>
          ))}
        </View>
      )}
      {page.weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  turns: { flexDirection: 'row', marginLeft: 'auto' },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: 4 },
  cell: { flex: 1 },
});
