import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { toggled } from '@/lib/options';

import { useSteady } from '../use-steady';
import { Chip, CHIP_BLEED, StretchedChips } from './chip';
import { Labelled, type LabelledProps } from './labelled';

const GAP = 6;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

/** Chips that wrap. */
export function ChipRow({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.row, style]} />;
}

interface GroupProps<Value> extends LabelledProps {
  options: readonly Option<Value>[];
  /** Stretches the chips to fill each line. */
  fill?: boolean;
  /** Lays the chips out this many to a line, or fewer where their words need the room. */
  columns?: number;
  /** Further chips, such as "Other". */
  children?: ReactNode;
}

interface ChipGroupProps<Value> extends GroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Called when the chosen chip is pressed again. Without it the choice stays. */
  onClear?: () => void;
}

export function ChipGroup<Value>({
  value,
  onChange,
  onClear,
  ...rest
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Choices
      {...rest}
      role="radio"
      chosen={[value]}
      onPress={(pressed) => (pressed === value && onClear ? onClear() : onChange(pressed))}
    />
  );
}

interface MultiChipGroupProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value>({
  values,
  onChange,
  ...rest
}: MultiChipGroupProps<Value>): ReactElement {
  const toggle = (pressed: Value): void => onChange(toggled(values, pressed));
  return <Choices {...rest} role="checkbox" chosen={values} onPress={toggle} />;
}

interface ChoicesProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly unknown[];
  onPress: (value: Value) => void;
}

interface ChoiceProps extends Option<unknown> {
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: (value: unknown) => void;
  style: ViewStyle | undefined;
}

/** A press redraws the chips that it changes, and not all those of the sheet or form. */
const Choice = memo(function Choice({ value, onPress, ...chip }: ChoiceProps): ReactElement {
  return <Chip {...chip} onPress={() => onPress(value)} />;
});

function Choices<Value>({
  options,
  fill,
  columns,
  children,
  role,
  chosen,
  onPress,
  ...labelled
}: ChoicesProps<Value>): ReactElement {
  const stretch: ViewStyle | undefined = columns
    ? { minWidth: `${Math.floor(10_000 / columns) / 100}%`, paddingHorizontal: GAP / 2 }
    : fill
      ? styles.grow
      : undefined;
  const press = useSteady(onPress as (value: unknown) => void);
  return (
    <Labelled {...labelled}>
      <StretchedChips value={Boolean(fill) && !columns}>
        <ChipRow
          collapsable={false}
          role={role === 'radio' ? 'radiogroup' : 'group'}
          aria-label={labelled.label}
          style={columns ? styles.grid : fill && styles.filled}
        >
          {options.map((option) => (
            <Choice
              key={String(option.value)}
              {...option}
              role={role}
              selected={chosen.includes(option.value)}
              onPress={press}
              style={stretch}
            />
          ))}
          {children}
        </ChipRow>
      </StretchedChips>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, marginVertical: -CHIP_BLEED },
  // Padding parts these chips, so that their widths can be plain fractions.
  grid: { columnGap: 0, marginHorizontal: -GAP / 2 },
  filled: { columnGap: GAP - 2 },
  grow: { flexGrow: 1 },
});
