import { useRef, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { parseNumber } from '@/domain/text/numbers';

import { IconButton } from '../controls/icon-button';
import { adjustable } from '../controls/keys';
import { FieldError } from '../controls/labelled';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { scalable, typography } from '../theme/typography';
import { Input, useInputStyles } from './input';

// Past the stepper's own limits too, so that a step from 51 leads to 50.
const ANY_COUNT = { decimals: 0, min: 0, max: Infinity };

interface StepperProps {
  /** The name of the number field, such as "Sprays". */
  label: string;
  /** Tells several steppers apart for a screen reader, such as a fragrance's name. */
  subject?: string;
  unit: readonly [one: string, many: string];
  min: number;
  max: number;
  /** Text, so that a wrong entry stays as it was typed. */
  value: string;
  onChange: (text: string) => void;
  /** A count within the limits was reached by a step, or typed and left. */
  onCommit?: (count: number) => void;
  error?: string;
}

export function Stepper({
  label,
  subject,
  unit,
  min,
  max,
  value,
  onChange,
  onCommit,
  error,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const box = useInputStyles();
  const { fontScale } = useWindowDimensions();
  const [editing, setEditing] = useState(false);
  // The text before the present typing, which needs no saving.
  const before = useRef<string>(undefined);
  const typed = parseNumber(value, ANY_COUNT);
  const count = 'value' in typed ? typed.value : undefined;
  const valid = count !== undefined && count >= min && count <= max;
  const problem = error ?? (valid || editing ? undefined : `Enter ${min} to ${max}.`);
  const unitText = count === 1 ? unit[0] : unit[1];
  // One width for any count, so that no button moves under the finger.
  const room = { width: scalable(48 * fontScale), paddingBottom: scalable(14 * fontScale) };
  const name = subject ? `${subject}: ${unit[1]}` : `Number of ${unit[1]}`;

  function step(by: 1 | -1): void {
    const next = Math.min(max, Math.max(min, (count ?? 0) + by));
    if (next === count) return;
    onChange(String(next));
    onCommit?.(next);
  }

  function type(text: string): void {
    if (before.current === undefined) before.current = value;
    onChange(text);
  }

  function finishTyping(): void {
    if (valid && value !== before.current) onCommit?.(count);
    before.current = undefined;
  }

  return (
    <View style={styles.block}>
      <View
        {...adjustable(name, `${value} ${unitText}`, step)}
        style={[styles.pill, editing && box.focused, Boolean(problem) && styles.invalid]}
      >
        <IconButton
          icon="minus"
          label={subject ? `One less, ${subject}` : 'One less'}
          disabled={count !== undefined && count <= min}
          onPress={() => step(-1)}
        />
        <View style={styles.reading}>
          <Input
            aria-label={label}
            aria-invalid={Boolean(problem)}
            {...(Platform.OS === 'web' && {
              role: 'spinbutton',
              'aria-valuemin': min,
              'aria-valuemax': max,
              'aria-valuenow': count,
            })}
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={type}
            onFocus={() => setEditing(true)}
            onBlur={() => setEditing(false)}
            onFinish={finishTyping}
            style={[styles.number, room]}
          />
          <Text preset="caption" align="center" aria-hidden style={styles.unit}>
            {unitText}
          </Text>
        </View>
        <IconButton
          icon="add"
          label={subject ? `One more, ${subject}` : 'One more'}
          disabled={count !== undefined && count >= max}
          onPress={() => step(1)}
        />
      </View>
      <FieldError message={problem} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { alignItems: 'flex-end', gap: space.xs, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.selected,
    borderRadius: radius.pill,
  },
  invalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  number: {
    flex: undefined,
    minHeight: size.touch,
    paddingTop: space.xs,
    fontSize: typography.amount.fontSize,
    fontWeight: '600',
    textAlign: 'center',
  },
  reading: { marginHorizontal: -space.sm, zIndex: 1 },
  unit: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 5,
    fontWeight: '400',
    pointerEvents: 'none',
  },
}));
