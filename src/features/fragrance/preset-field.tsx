import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DAB_RATE, ML_PER_FL_OZ, NOMINAL_SIZES, SIZE_PRESETS } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import type { Formatter } from '@/domain/formatter';
import type { ContainerFormat } from '@/domain/model';
import { typedValue, type NumberRule } from '@/domain/text/numbers';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { Chip } from '@/ui/controls/chip';
import { ChipRow, type Option } from '@/ui/controls/chip-group';
import { Labelled } from '@/ui/controls/labelled';
import { Field } from '@/ui/fields/field';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

export interface BoundField<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

interface Props<Values extends FieldValues, Output> extends BoundField<Values, Output> {
  label: string;
  hint?: string;
  rule: NumberRule;
  presets: readonly Option<number>[];
  /** A field whose rule depends on this one. */
  affects?: FieldPath<Values>;
}

/** A number in ml, beside chips that fill it in. */
export function PresetField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { control, name, label, hint, rule, presets, affects } = props;
  const format = useFormat();
  const {
    field: { ref, value: text, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: affects } });
  const typed = typedValue(text, rule);
  return (
    <Labelled label={label} hint={error ? undefined : hint}>
      <ChipRow>
        <Field
          ref={ref}
          label={`${label} (ml)`}
          hideLabel
          unit="ml"
          inputMode="decimal"
          value={text}
          onChangeText={onChange}
          error={error?.message}
          style={[styles.cell, styles.field, error && styles.wholeLine]}
        />
        {presets.map(({ value, ...preset }) => (
          <Chip
            key={preset.label}
            {...preset}
            selected={value === typed}
            onPress={() => onChange(format.editable(value, rule.decimals))}
            style={styles.cell}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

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

/** As on a label: "100 ml" over "3.4 oz". */
export function sizePresets(container: ContainerFormat, format: Formatter): Option<number>[] {
  return SIZE_PRESETS[container].map((size) => {
    const nominal = NOMINAL_SIZES.find((label) => label.size === size);
    return {
      value: size,
      label: `${format.number(size / 100)} ml`,
      detail: `${format.number(nominal?.ounces ?? size / 100 / ML_PER_FL_OZ)} oz`,
    };
  });
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '20%' },
  field: { width: scalable(88), paddingVertical: space.md / 2 },
  // Leaves the message room to be read.
  wholeLine: { width: '100%' },
});
