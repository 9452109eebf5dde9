import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  CONCENTRATION_OPTIONS,
  FORMAT_OPTIONS,
  STATUS_OPTIONS,
} from '@/components/fragrance/fragrance-words';
import { ChipGroup } from '@/ui/controls/chip-group';

import type { FormControl } from './form-schema';

const CHOICES = {
  concentration: { label: 'Concentration', options: CONCENTRATION_OPTIONS, columns: 4 },
  format: { label: 'Format', options: FORMAT_OPTIONS, columns: 3 },
  status: { label: 'Status', options: STATUS_OPTIONS, columns: 3 },
};

interface Props {
  control: FormControl;
  name: keyof typeof CHOICES;
  /** A second press takes the choice back. */
  optional?: boolean;
}

export function ChoiceField({ control, name, optional }: Props): ReactElement {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <ChipGroup<string>
      {...CHOICES[name]}
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}
