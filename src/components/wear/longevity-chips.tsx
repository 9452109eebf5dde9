import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { numberFields, typedNumber } from '@/domain/fields';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ChipGroup } from '@/ui/controls/chip-group';
import type { LabelledProps } from '@/ui/controls/labelled';
import { Field } from '@/ui/fields/field';
import { Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';

const USUAL_HOURS = [2, 4, 6, 8, 12];
const OPTIONS = USUAL_HOURS.map((hours) => ({ value: hours, label: `${hours} h` }));
const typedLongevity = typedNumber(numberFields.longevity);
const { decimals } = numberFields.longevity;

interface Props {
  /** In hours. */
  value: number | null;
  /** Pressing the chosen chip again clears it. */
  onChange: (hours: number | null) => void;
}

export function LongevityChips({
  value,
  onChange,
  ...labelled
}: Props & Pick<LabelledProps, 'hideLabel' | 'style'>): ReactElement {
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const other = value === null || USUAL_HOURS.includes(value) ? null : `${format.number(value)} h`;

  function finish(hours: number | null): void {
    setTyping(false);
    if (hours !== value) onChange(hours);
  }

  return (
    <>
      <ChipGroup
        {...labelled}
        fill
        label="Longevity"
        options={OPTIONS}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      >
        <Chip
          role="radio"
          label={other ?? 'Other'}
          aria-label={other ? `Other, ${other}` : 'Other'}
          selected={other !== null}
          onPress={() => setTyping(true)}
          style={styles.other}
        />
      </ChipGroup>
      <Sheet open={typing} title="How long did it last?" onClose={() => setTyping(false)}>
        <HoursEntry value={value} onChange={finish} />
      </Sheet>
    </>
  );
}

function HoursEntry({ value, onChange }: Props): ReactElement {
  const format = useFormat();
  const [text, setText] = useState(format.editable(value, 0));
  const [error, setError] = useState<string>();

  function submit(): void {
    const typed = typedLongevity.safeParse(text);
    if (typed.success) onChange(typed.data === null ? null : typed.data / 10 ** decimals);
    else setError(typed.error.issues[0]?.message);
  }

  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        label="Longevity (hours)"
        inputMode="decimal"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Row>
        {value !== null && (
          <Button grow variant="tonal" label="Clear" onPress={() => onChange(null)} />
        )}
        <Button grow label="Done" onPress={submit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1 } });
