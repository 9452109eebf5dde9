import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { useColors } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { adjustable } from './keys';
import { Touchable } from './touchable';

const RATINGS = [1, 2, 3, 4, 5];
const CELL = 24;
const CHOICE_SIZE = 26;
const LABEL = 'Rating';
const FIXED_SIZE = { flexShrink: 0 };

function starPath(from: number, to: number): string {
  let path = '';
  for (let index = from; index < to; index++) {
    path += `M${index * CELL + 12} 2.5l3 6.2 6.8 1-4.9 4.8 1.1 6.7-6-3.2-6 3.2 1.1-6.7-4.9-4.8 6.8-1z`;
  }
  return path;
}

interface StarsProps {
  value: number;
  /** How many stars are drawn. */
  of?: number;
  size?: number;
}

/** Read-only and unspoken: two paths, however many stars. */
export const Stars = memo(function Stars({
  value,
  of = RATINGS.length,
  size: height = 14,
}: StarsProps): ReactElement {
  const colors = useColors();
  const filled = Math.min(of, Math.round(value));
  return (
    <Svg
      aria-hidden
      width={height * of}
      height={height}
      viewBox={`0 0 ${CELL * of} ${CELL}`}
      strokeWidth={1.6}
      strokeLinejoin="round"
      style={FIXED_SIZE}
    >
      {filled > 0 && <Path d={starPath(0, filled)} fill={colors.liquid} stroke={colors.liquid} />}
      {filled < of && <Path d={starPath(filled, of)} fill="none" stroke={colors.outline} />}
    </Svg>
  );
});

interface StarChoicesProps {
  label: string;
  /** 0 for none. A half fills half of its star. */
  rating: number;
  /** The rating, and one star's name, as a screen reader says them. */
  spoken: string;
  nameOf: (stars: number) => string;
  onPress: (star: number) => void;
  onStep: (by: 1 | -1) => void;
  /** Starts the stars at the margin, and lets them move closer together. */
  leading?: boolean;
}

export function StarChoices(props: StarChoicesProps): ReactElement {
  const { label, rating, spoken, nameOf, onPress, onStep, leading } = props;
  return (
    <View
      {...(Platform.OS === 'web' && { role: 'radiogroup', 'aria-label': label })}
      {...adjustable(label, spoken, onStep)}
      style={[styles.stars, leading && styles.leading]}
    >
      {RATINGS.map((star) => {
        const half = rating === star - 0.5;
        return (
          <Touchable
            key={star}
            role="radio"
            aria-checked={half || rating === star}
            aria-label={nameOf(half ? rating : star)}
            onPress={() => onPress(star)}
            style={[styles.star, leading && styles.squeezable]}
          >
            <View>
              <Stars value={star <= rating ? 1 : 0} of={1} size={CHOICE_SIZE} />
              {half && (
                <View style={styles.half}>
                  <Stars value={1} of={1} size={CHOICE_SIZE} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface StarsInputProps {
  value: number | null;
  /** Pressing the chosen star again clears the rating. */
  onChange: (rating: number | null) => void;
  /** Leaves the label to screen readers, and starts the stars at the margin. */
  hideLabel?: boolean;
}

export function StarsInput({ value, onChange, hideLabel }: StarsInputProps): ReactElement {
  function step(by: 1 | -1): void {
    const next = Math.min(RATINGS.length, Math.max(0, (value ?? 0) + by)) || null;
    if (next !== value) onChange(next);
  }
  return (
    <Row spread style={[styles.line, hideLabel && styles.bare]}>
      {!hideLabel && <Text preset="label">{LABEL}</Text>}
      <StarChoices
        label={LABEL}
        rating={value ?? 0}
        spoken={value ? `${value} of 5 stars` : 'Not rated'}
        nameOf={(stars) => (stars === 1 ? '1 star' : `${stars} stars`)}
        onPress={(star) => onChange(star === value ? null : star)}
        onStep={step}
        leading={hideLabel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  // The last star, not its target, lines up with the margin.
  stars: { flexDirection: 'row', marginRight: -10 },
  // Beside another control, the stars move a little closer before the line wraps.
  bare: { flexGrow: 1, flexBasis: 5 * 44 - 12 },
  leading: { flex: 1, marginLeft: -12, marginRight: 0 },
  squeezable: { flexShrink: 1 },
  half: { position: 'absolute', width: CHOICE_SIZE / 2, overflow: 'hidden' },
  star: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -4,
  },
});
