import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DAB_RATE } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import { useFormat, useSettings } from '@/store/react/settings-provider';

import { PresetField, type BoundField } from './preset-field';

export function SprayRateField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output>,
): ReactElement {
  const format = useFormat();
  const presets = [
    { label: 'Spray', value: useSettings().defaultMlPerSpray },
    { label: 'Dab', value: DAB_RATE },
  ].map((preset) => ({ ...preset, detail: format.sprayRate(preset.value) }));
  return (
    <PresetField
      {...props}
      label="Per spray"
      hint="For an oil or a vial, a dab counts as one spray."
      rule={numberFields.sprayRate}
      presets={presets}
    />
  );
}
