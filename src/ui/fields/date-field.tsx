import type { ReactElement } from 'react';

import { createFormatter } from '@/domain/formatter';
import type { Day } from '@/domain/model';
import { useRegion } from '@/platform/region';
import { useToday } from '@/platform/time/use-clock';

import type { LabelledProps } from '../controls/labelled';
import { DateTimePicker } from './date-time-picker';

interface DateFieldProps extends LabelledProps {
  value: Day | null;
  /** Gets null only where the field is clearable. */
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  clearable?: boolean;
  placeholder?: string;
}

export function DateField({ placeholder = 'Not set', ...rest }: DateFieldProps): ReactElement {
  const format = createFormatter(useRegion(), 'ml');
  const today = useToday();
  const { value } = rest;
  const text = !value
    ? placeholder
    : value === today
      ? `Today, ${format.date(value, { day: 'numeric', month: 'short' })}`
      : format.fullDay(value);
  return <DateTimePicker {...rest} mode="date" text={text} />;
}

interface TimeFieldProps extends LabelledProps {
  /** HH:mm */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ onChange, ...rest }: TimeFieldProps): ReactElement {
  const format = createFormatter(useRegion(), 'ml');
  return (
    <DateTimePicker
      {...rest}
      mode="time"
      text={format.time(rest.value)}
      onChange={(time) => time && onChange(time)}
    />
  );
}
