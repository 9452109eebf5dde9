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
      <View
        {...(Platform.OS === 'web' && { role: 'radiogroup', 'aria-label': LABEL })}
        {...adjustable(LABEL, value ? `${value} of 5 stars` : 'Not rated', step)}
        style={[styles.stars, hideLabel && styles.leading]}
      >
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={rating === 1 ? '1 star' : `${rating} stars`}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[styles.star, hideLabel && styles.squeezable]}
          >
            <Stars value={rating <= (value ?? 0) ? 1 : 0} of={1} size={26} />
          </Touchable>
        ))}
      </View>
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
  star: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -4,
  },
});
