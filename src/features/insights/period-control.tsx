import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DAY_COUNTS, periodFromKey, periodKey, type Period } from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import { yearOf } from '@/domain/time/days';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';

import { Cell } from './section';

interface Props {
  today: Day;
  onChange: (period: Period) => void;
}

export function PeriodControl({
  period,
  today,
  onChange,
}: Props & { period: Period }): ReactElement {
  const styles = useStyles();
  const year = period.kind === 'year' ? period.year : yearOf(today);
  const options = [
    ...DAY_COUNTS.map((count) => ({ value: String(count), label: `${count} days` })),
    { value: periodKey({ kind: 'year', year }), label: 'Year' },
    { value: periodKey({ kind: 'all' }), label: 'All time' },
  ];
  return (
    <Cell>
      <View role="radiogroup" aria-label="Period" style={styles.periods}>
        {options.map(({ value, label }) => {
          const chosen = value === periodKey(period);
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(periodFromKey(value, today))}
              style={styles.period}
            >
              <View style={[styles.label, chosen && styles.chosen]}>
                <Text preset="callout" tone={chosen ? 'ink' : 'secondary'} strong={chosen}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Cell>
  );
}

export function YearStepper({
  year,
  firstDay,
  today,
  onChange,
}: Props & { year: number; firstDay: Day }): ReactElement {
  return (
    <Row gap="xs" wrap={false} style={useStyles().stepper}>
      <IconButton
        icon="left"
        label="Previous year"
        disabled={year <= yearOf(firstDay)}
        onPress={() => onChange({ kind: 'year', year: year - 1 })}
      />
      <Text preset="heading" aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon="right"
        label="Next year"
        disabled={year >= yearOf(today)}
        onPress={() => onChange({ kind: 'year', year: year + 1 })}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  periods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  period: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { paddingVertical: space.xs, borderBottomWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.accent },
  // Its targets overhang, so that the title beside it stays where it was.
  stepper: { marginRight: -space.md, marginVertical: -5 },
}));
