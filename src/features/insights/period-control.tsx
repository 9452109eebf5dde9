import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DAY_COUNTS, periodFromKey, periodKey, type Period } from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import { yearOf } from '@/domain/time/days';
import { IconButton } from '@/ui/controls/icon-button';
import { TextTabs } from '@/ui/controls/text-tabs';
import { Divider, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { Cell } from './section';

/** Narrower than this, five periods fit on one line only with a shorter word. */
const ROOMY_WIDTH = 350;

interface Props {
  today: Day;
  onChange: (period: Period) => void;
}

export function PeriodControl({
  period,
  today,
  onChange,
}: Props & { period: Period }): ReactElement {
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const year = period.kind === 'year' ? period.year : yearOf(today);
  const options = [
    ...DAY_COUNTS.map((count) => ({ value: String(count), label: `${count} days` })),
    { value: periodKey({ kind: 'year', year }), label: 'Year' },
    { value: periodKey({ kind: 'all' }), label: roomy ? 'All time' : 'All' },
  ];
  return (
    <Cell>
      <TextTabs
        label="Period"
        options={options}
        value={periodKey(period)}
        onChange={(key) => onChange(periodFromKey(key, today))}
        style={styles.periods}
      />
      <Divider />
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
  // The first and last words line up with the margins.
  periods: { justifyContent: 'space-between', marginHorizontal: -10 },
  // Its targets overhang, so that the title beside it stays where it was.
  stepper: { marginRight: -space.md, marginVertical: -5 },
});
