import { useState, type ReactElement } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

import { adjustable, onKeys } from '../controls/keys';
import { Text } from '../text/text';
import { makeStyles, useColors } from '../theme/theme';
import { space } from '../theme/tokens';
import { LazyBars } from './lazy-bars';

interface BarChartProps {
  /** The whole chart in words, for screen readers. */
  label: string;
  values: readonly number[];
  /** Evenly spaced up the axis, without 0. The last is its top. */
  ticks: readonly { value: number; label: string }[];
  /** One for each bar, or a few to spread from end to end. */
  footLabels: readonly string[];
  /** The bar that stands out, and that a screen reader is on. */
  marked: number | null;
  markedText: string;
  onMark: (index: number) => void;
  height: number;
}

/** A finger, the arrow keys or a screen reader's swipes move from bar to bar. */
export function BarChart({
  label,
  values,
  ticks,
  footLabels,
  marked,
  markedText,
  onMark,
  height,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const { liquid, accent } = useColors();
  const [width, setWidth] = useState(0);
  const last = values.length - 1;

  const mark = (index: number): void => onMark(Math.min(last, Math.max(0, index)));
  const step = (by: number): void => mark((marked ?? last) + by);
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    mark(Math.floor((nativeEvent.locationX / width) * values.length));

  const slider =
    Platform.OS === 'web'
      ? ({
          role: 'slider',
          tabIndex: 0,
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': last,
          'aria-valuenow': marked ?? last,
          'aria-valuetext': markedText,
          ...onKeys({
            ArrowLeft: () => step(-1),
            ArrowDown: () => step(-1),
            ArrowRight: () => step(1),
            ArrowUp: () => step(1),
            Home: () => mark(0),
            End: () => mark(last),
          }),
        } as const)
      : adjustable(label, markedText, step);

  return (
    <View style={styles.chart}>
      <View style={styles.body}>
        <View
          {...slider}
          onLayout={({ nativeEvent }) => {
            // A tab that is out of sight measures 0, and must not lose its canvas for that.
            if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
          }}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
          style={[styles.plot, { height }]}
        >
          <View aria-hidden style={styles.layer}>
            {ticks.map((_, index) => (
              <View key={index} style={styles.band} />
            ))}
          </View>
          <View aria-hidden style={styles.layer}>
            {width > 0 && (
              <LazyBars
                values={values}
                top={ticks.at(-1)!.value}
                width={width}
                height={height}
                marked={marked}
                color={liquid}
                markedColor={accent}
              />
            )}
          </View>
          {marked !== null && (
            <View
              style={[styles.pointer, { left: `${((marked + 0.5) * 100) / values.length}%` }]}
            />
          )}
        </View>
        <View aria-hidden style={styles.foot}>
          {footLabels.map((text, index) => (
            <Text
              key={index}
              preset="caption"
              style={footLabels.length === values.length ? styles.underBar : styles.spread}
            >
              {text}
            </Text>
          ))}
        </View>
      </View>
      <View aria-hidden style={[styles.axis, { height }]}>
        {ticks.map((tick, index) => (
          <Text
            key={index}
            preset="caption"
            tabular
            maxFontSizeMultiplier={1.5}
            style={styles.tick}
          >
            {tick.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const DOT = 4;

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm },
  body: { flex: 1, gap: 10 },
  plot: {
    boxShadow: `0 1px 0 ${colors.border}`,
    outlineColor: colors.accent,
    outlineOffset: space.xs,
    userSelect: 'none',
  },
  // Untouchable, so that a touch's position is always measured on the plot itself.
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: { flex: 1, borderTopWidth: 1, borderColor: colors.hairline },
  // Under the marked bar, which may have no height.
  pointer: {
    position: 'absolute',
    bottom: -2 * DOT,
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: DOT / 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  foot: { flexDirection: 'row', justifyContent: 'space-between' },
  underBar: { flex: 1, textAlign: 'center' },
  spread: { flexShrink: 1 },
  axis: { flexDirection: 'column-reverse', minWidth: space.lg, marginTop: -space.sm },
  tick: { flex: 1 },
}));
