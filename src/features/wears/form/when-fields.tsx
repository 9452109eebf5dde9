import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateQuestion } from '@/components/date-question';
import { foreignZone } from '@/components/wear/wear-words';
import { localTime, type LocalTime, type ZonedInstant } from '@/domain/time/days';
import { useClock, useToday } from '@/platform/time/use-clock';
import { FieldError } from '@/ui/controls/labelled';
import { DateField, TimeField } from '@/ui/fields/date-field';
import { Column, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import type { WearControl } from './wear-values';

interface Props {
  control: WearControl;
  saved: ZonedInstant | undefined;
}

/** Until they are touched, the fields follow the clock, or show the saved wear's own time. */
export function WhenFields({ control, saved }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'when' });
  const kept = useController({ control, name: 'keptDays' }).field;
  const today = useToday();
  const clock = useClock((local) => local.time);
  const untouched = saved ? localTime(saved.wornAt, saved.utcOffset) : { day: today, time: clock };
  const shown = field.value ?? untouched;
  const zone = saved && foreignZone(saved);

  function change(next: LocalTime): void {
    field.onChange(next.day === untouched.day && next.time === untouched.time ? null : next);
  }

  return (
    <Column gap="xs">
      <Row>
        <DateField
          hideLabel
          label="Date worn"
          value={shown.day}
          max={untouched.day > today ? untouched.day : today}
          onChange={(day) => day && change({ ...shown, day })}
          style={styles.date}
        />
        <TimeField
          hideLabel
          label="Time worn"
          value={shown.time}
          onChange={(time) => change({ ...shown, time })}
          style={styles.time}
        />
      </Row>
      {zone && <Text preset="meta">Local time where it was logged ({zone})</Text>}
      <DateQuestion about="past" day={shown.day} kept={kept.value} onChange={kept.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 4 }, time: { flexGrow: 1 } });
