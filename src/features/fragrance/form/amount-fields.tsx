import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { LevelChips } from '@/components/correction/level-chips';
import { levelAt } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import { typedValue } from '@/domain/text/numbers';
import { useFormat } from '@/store/react/settings-provider';
import { FormField } from '@/ui/fields/form-field';
import { Span, Text } from '@/ui/text/text';

import { PresetField, sizePresets } from '../preset-field';
import type { FormControl } from './form-schema';

interface Props {
  control: FormControl;
}

export function SizeField({ control }: Props): ReactElement {
  const format = useFormat();
  const [container, size] = useWatch({ control, name: ['format', 'size'] });
  return (
    <PresetField
      control={control}
      name="size"
      affects="initialAmount"
      label="Size"
      hint={size.trim() ? undefined : 'Without a size, the amount left isn’t tracked.'}
      rule={numberFields.size}
      presets={sizePresets(container, format)}
    />
  );
}

/** What the size and the level by eye come to, or null without a size. */
function useLevelByEye(control: FormControl): number | null {
  const [sizeText, quarters] = useWatch({ control, name: ['size', 'quarters'] });
  const size = typedValue(sizeText, numberFields.size);
  return size === null ? null : levelAt(quarters, size);
}

export function LevelField({
  control,
  onChoose,
}: Props & { onChoose: () => void }): ReactElement | null {
  const format = useFormat();
  const { value: quarters, onChange } = useController({ control, name: 'quarters' }).field;
  const [container, typed] = useWatch({ control, name: ['format', 'initialAmount'] });
  const byEye = useLevelByEye(control);
  if (byEye === null) return null;

  const start = typed.trim() ? typedValue(typed, numberFields.amount) : byEye;
  return (
    <LevelChips
      container={container}
      quarters={start === byEye ? quarters : undefined}
      onChange={(chosen) => {
        onChange(chosen);
        onChoose();
      }}
      aside={
        start !== null && (
          <Text preset="meta">
            Starts at{' '}
            <Span tone="accent" strong tabular>
              {format.volume(start)}
            </Span>
          </Text>
        )
      }
    />
  );
}

export function InitialAmountField({ control }: Props): ReactElement {
  const format = useFormat();
  return (
    <FormField
      control={control}
      name="initialAmount"
      label="Initial amount (ml)"
      hint="If you know it exactly, in place of the level."
      inputMode="decimal"
      placeholder={format.editable(useLevelByEye(control), numberFields.amount.decimals)}
    />
  );
}
