import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dayNumber, longDay } from '@/components/wear/wear-words';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';

const MAX_DOTS = 3;
/** Seven to a line leave no room for more. */
const MAX_TEXT_SCALE = 1.6;

interface Props {
  day: Day;
  today: Day;
  /** Undefined until the count has been read. */
  wears: number | undefined;
  /** Nothing is logged, and a press starts a wear. */
  missed: boolean;
  /** In the future, or outside the filter's dates. */
  outOfRange: boolean;
  chosen: boolean;
  withWeekday: boolean;
  onPress: (day: Day) => void;
}

export function CalendarDay({
  day,
  today,
  wears,
  missed,
  outOfRange,
  chosen,
  withWeekday,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === today;
  const state = missed ? 'nothing logged, add a wear' : wears && format.count(wears, 'wear');
  return (
    <Touchable
      aria-label={[isToday && 'Today', longDay(day, format), state].filter(Boolean).join(', ')}
      aria-current={chosen ? 'date' : undefined}
      accessibilityState={{ selected: chosen }}
      // After a flight west, a day later than today can hold a wear.
      disabled={outOfRange && !wears}
      onPress={() => onPress(day)}
      style={styles.target}
    >
      <View style={[styles.face, isToday && styles.today, chosen && styles.chosen]}>
        {withWeekday && (
          <Text
            preset="caption"
            tone={chosen ? 'page' : 'secondary'}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {format.date(day, { weekday: 'narrow' })}
          </Text>
        )}
        <Text preset="name" tone={chosen ? 'page' : 'ink'} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {dayNumber(day, format)}
        </Text>
        <View style={styles.marks}>
          {Array.from({ length: Math.min(MAX_DOTS, wears ?? 0) }, (_, index) => (
            <View key={index} style={[styles.dot, chosen && styles.onChosen]} />
          ))}
          {missed && <Icon name="add" size={10} tone={chosen ? 'page' : 'accent'} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    flex: 1,
    alignItems: 'center',
    minHeight: size.touch,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
  face: {
    alignItems: 'center',
    minWidth: 44,
    paddingTop: 7,
    paddingBottom: space.xs + 2,
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.selected },
  chosen: { backgroundColor: colors.accent },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 10 },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.liquid },
  onChosen: { backgroundColor: colors.page },
}));
