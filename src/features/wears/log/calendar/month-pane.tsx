import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dayNumber, monthName } from '@/components/wear/wear-words';
import { isolated, type Formatter } from '@/domain/formatter';
import { distinctName } from '@/domain/labels';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { ColorDot } from '@/ui/graphics/color-dot';
import { Icon } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import type { CalendarControls } from './calendar';
import { Grid, Turns } from './page-parts';
import { useCalendarPage, type CalendarPage, type PageDay } from './use-calendar-page';

/** Lines of a day: so many names, or one fewer and a count of the rest. */
const MAX_LINES = 3;

/** "27 wears of 14 scents on 24 days" */
function monthTotals({ weeks }: CalendarPage, format: Formatter): string {
  const worn = weeks.flat().filter((day): day is PageDay => Boolean(day?.wears));
  if (worn.length === 0) return 'No wears';
  const wears = worn.reduce((sum, day) => sum + day.wears, 0);
  const scents = new Set(worn.flatMap((day) => day.scents.map((scent) => scent.scentKey)));
  return `${format.count(wears, 'wear')} of ${format.count(scents.size, 'scent')} on ${format.count(worn.length, 'day')}`;
}

/** Beside the log, while no wear is open: what was worn on each day of the log's month. */
export function MonthPane({ log }: { log: CalendarControls }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const page = useCalendarPage(log, 'month');
  return (
    <Screen>
      <Row style={styles.heading}>
        <View>
          <Text preset="title" heading={2}>
            {monthName(page.chosen, format)}
          </Text>
          <Text preset="meta" testID="month-totals">
            {page.read ? monthTotals(page, format) : '\u00A0'}
          </Text>
        </View>
        <Turns page={page} today={log.today} onTurn={log.jump} />
      </Row>
      <Grid
        page={page}
        weekday="short"
        renderDay={(day) => <MonthDay {...day} onPress={day.missed ? log.startWear : log.jump} />}
      />
    </Screen>
  );
}

function MonthDay(props: PageDay & { onPress: (day: Day) => void }): ReactElement {
  const { day, label, scents, isToday, chosen, missed, disabled, onPress } = props;
  const styles = useStyles();
  const format = useFormat();
  const named = scents.length > MAX_LINES ? scents.slice(0, MAX_LINES - 1) : scents;
  return (
    <View style={styles.cell}>
      <Touchable
        testID="month-day"
        feedback="highlight"
        aria-label={[label, ...scents.map(distinctName)].join(', ')}
        aria-current={chosen ? 'date' : undefined}
        accessibilityState={{ selected: chosen }}
        disabled={disabled}
        onPress={() => onPress(day)}
        style={[styles.day, chosen && styles.chosen]}
      >
        <Text preset="name" tone={chosen || isToday ? 'accent' : 'ink'}>
          {dayNumber(day, format)}
        </Text>
        {named.map((scent) => (
          <View key={scent.scentKey} style={styles.scent}>
            <ColorDot tint={scent.tint} />
            <Text ltr preset="caption" tone="ink" numberOfLines={2} style={styles.name}>
              {isolated(distinctName(scent))}
            </Text>
          </View>
        ))}
        {named.length < scents.length && (
          <Text preset="caption">{`${format.number(scents.length - named.length)} more`}</Text>
        )}
        {missed && <Icon name="add" size={14} />}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { paddingTop: space.sm },
  cell: { flexGrow: 1, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.hairline },
  day: { flexGrow: 1, minHeight: 104, gap: 2, padding: 6, borderRadius: radius.input },
  chosen: { backgroundColor: colors.selected, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  scent: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flex: 1 },
}));
