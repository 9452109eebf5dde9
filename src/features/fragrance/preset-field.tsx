import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { NumberRule } from '@/domain/text/numbers';
import { useFormat } from '@/store/react/settings-provider';
import { Chip } from '@/ui/controls/chip';
import { ChipRow, type Option } from '@/ui/controls/chip-group';
import { Labelled } from '@/ui/controls/labelled';
import { Field } from '@/ui/fields/field';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { typedValue } from './typed-value';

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

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '20%' },
  field: { width: scalable(88), paddingVertical: space.md / 2 },
  // Leaves the message room to be read.
  wholeLine: { width: '100%' },
});
