import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import { ChipGroup } from '@/ui/chip-group';

import type { FormControl } from './form-schema';

const CHOICES = {
  concentration: { label: 'Concentration', labels: CONCENTRATION_LABELS, columns: 4 },
  format: { label: 'Format', labels: FORMAT_LABELS, columns: 3 },
  status: { label: 'Status', labels: STATUS_LABELS, columns: 3 },
};

interface Props {
  control: FormControl;
  name: keyof typeof CHOICES;
  /** A second press takes the choice back. */
  optional?: boolean;
}

export function ChoiceField({ control, name, optional }: Props): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const { labels, ...group } = CHOICES[name];
  return (
    <ChipGroup<string>
      {...group}
      options={Object.entries(labels).map(([key, label]) => ({ value: key, label }))}
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}
