import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateQuestion } from '@/components/date-question';
import { TagsInput } from '@/components/fragrance/tags-input';
import { DateField } from '@/ui/fields/date-field';
import { FormField } from '@/ui/fields/form-field';
import { Column, Row } from '@/ui/layout/layout';
import { scalable } from '@/ui/theme/typography';

import { SprayRateField } from '../preset-field';
import { InitialAmountField } from './amount-fields';
import { ChoiceField } from './choice-field';
import type { FormControl, FormValues } from './form-schema';

/** The fields here that can be invalid. */
export const DETAIL_FIELDS: readonly (keyof FormValues)[] = [
  'acquiredOn',
  'openedOn',
  'keptDays',
  'initialAmount',
  'sprayRate',
  'tags',
  'tagText',
  'notes',
];

interface Props {
  control: FormControl;
}

interface MoreDetailsProps extends Props {
  isNew: boolean;
  underStatus: ReactNode;
}

export function MoreDetails({ control, isNew, underStatus }: MoreDetailsProps): ReactElement {
  return (
    <>
      <ChoiceField control={control} name="status" />
      {underStatus}
      <Row style={styles.dates}>
        <DayField control={control} name="acquiredOn" label="Acquired" />
        <DayField control={control} name="openedOn" label="Opened" />
      </Row>
      {isNew && <InitialAmountField control={control} />}
      {isNew && <SprayRateField control={control} name="sprayRate" />}
      <TagsField control={control} />
      <FormField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

interface DayFieldProps extends Props {
  name: 'acquiredOn' | 'openedOn';
  label: string;
}

function DayField({ control, name, label }: DayFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: 'openedOn' } });
  const { value: kept, onChange: keep } = useController({ control, name: 'keptDays' }).field;
  return (
    <Column gap="xs" style={styles.date}>
      <DateField label={label} clearable value={value} onChange={onChange} error={error?.message} />
      <DateQuestion day={value} kept={kept} onChange={keep} />
    </Column>
  );
}

function TagsField({ control }: Props): ReactElement {
  const { value: tags, onChange } = useController({ control, name: 'tags' }).field;
  const {
    field: { ref, value: text, onChange: onChangeText },
    fieldState: { error },
  } = useController({ control, name: 'tagText' });
  return (
    <TagsInput
      ref={ref}
      label="Tags"
      tags={tags}
      onChange={onChange}
      text={text}
      onChangeText={onChangeText}
      error={error?.message}
    />
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(200) },
});
