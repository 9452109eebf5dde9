import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
import { CalendarDay } from './calendar-day';
import { Grid, Turns } from './page-parts';
import { useCalendarPage, type CalendarPage, type PageDay } from './use-calendar-page';

/** Lines of a day: so many names, or one fewer and a count of the rest. */
const MAX_LINES = 3;
/** In a narrower window a day has room only for dots. */
const NAMES_FROM_WIDTH = 1100;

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
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= NAMES_FROM_WIDTH * fontScale;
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
        renderDay={(day) => {
          const onPress = day.missed ? log.startWear : log.jump;
          return roomy ? (
            <MonthDay {...day} onPress={onPress} />
          ) : (
            <View style={styles.compact}>
              <CalendarDay {...day} withWeekday={false} onPress={onPress} />
            </View>
          );
        }}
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
        <Text preset="name" align="center" tone={chosen || isToday ? 'accent' : 'ink'}>
          {dayNumber(day, format)}
        </Text>
        {named.map((scent) => (
          <View key={scent.scentKey} style={styles.scent}>
            <ColorDot tint={scent.tint} />
            <Text ltr preset="caption" tone="ink" numberOfLines={1} style={styles.name}>
              {isolated(distinctName(scent))}
            </Text>
          </View>
        ))}
        {named.length < scents.length && (
          <Text preset="caption">{`${format.number(scents.length - named.length)} more`}</Text>
        )}
        {missed && (
          <View style={styles.add}>
            <Icon name="add" size={14} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  compact: { paddingVertical: space.md },
  heading: { paddingTop: space.sm },
  cell: { flexGrow: 1, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.hairline },
  day: { flexGrow: 1, minHeight: 104, gap: 2, padding: 6, borderRadius: radius.input },
  chosen: { backgroundColor: colors.selected, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  scent: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flex: 1 },
  add: { alignSelf: 'center' },
}));
