import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dayNumber } from '@/components/wear/wear-words';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { ColorDot } from '@/ui/graphics/color-dot';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';

import type { PageDay } from './use-calendar-page';

const MAX_DOTS = 3;
/** Seven to a line leave no room for more. */
const MAX_TEXT_SCALE = 1.6;

interface Props extends PageDay {
  withWeekday: boolean;
  onPress: (day: Day) => void;
}

export function CalendarDay(props: Props): ReactElement {
  const { day, label, scents, isToday, chosen, missed, disabled, withWeekday, onPress } = props;
  const styles = useStyles();
  const format = useFormat();
  const marked = chosen || isToday;
  return (
    <Touchable
      aria-label={label}
      aria-current={chosen ? 'date' : undefined}
      accessibilityState={{ selected: chosen }}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={[styles.day, marked && styles.marked, chosen && styles.chosen]}
    >
      {withWeekday && (
        <Text preset="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {format.date(day, { weekday: 'narrow' })}
        </Text>
      )}
      <Text preset="day" tone={marked ? 'accent' : 'ink'}>
        {dayNumber(day, format)}
      </Text>
      <View style={styles.marks}>
        {scents.slice(0, MAX_DOTS).map(({ tint }, index) => (
          <ColorDot key={index} tint={tint} />
        ))}
        {missed && <Icon name="add" size={10} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 56,
    minHeight: size.touch,
    paddingTop: 6,
    paddingBottom: 6,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
  marked: { backgroundColor: colors.selected },
  chosen: { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
}));
