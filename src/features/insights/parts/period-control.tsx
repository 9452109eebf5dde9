import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DAY_COUNTS,
  periodFromKey,
  periodKey,
  yearOf,
  type Period,
} from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';

interface Props {
  today: Day;
  onChange: (period: Period) => void;
}

export function PeriodControl({
  period,
  today,
  onChange,
}: Props & { period: Period }): ReactElement {
  const year = period.kind === 'year' ? period.year : yearOf(today);
  const options = [
    ...DAY_COUNTS.map((count) => ({ value: String(count), label: `${count} days` })),
    { value: periodKey({ kind: 'year', year }), label: 'Year' },
    { value: periodKey({ kind: 'all' }), label: 'All time' },
  ];
  return (
    <View style={styles.control}>
      <Segmented
        label="Period"
        options={options}
        value={periodKey(period)}
        onChange={(key) => onChange(periodFromKey(key, today))}
      />
    </View>
  );
}

export function YearStepper({
  year,
  firstDay,
  today,
  onChange,
}: Props & { year: number; firstDay: Day }): ReactElement {
  return (
    <Row gap="xs" wrap={false} style={styles.stepper}>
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

const styles = StyleSheet.create({
  control: { maxWidth: size.readable },
  stepper: { marginRight: -space.md },
});
