import { useState, type ReactElement } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { adjustable, onKeys } from '../controls/keys';
import { Text } from '../text/text';
import { makeStyles, useColors } from '../theme/theme';
import { space } from '../theme/tokens';
import { barPaths, barShape } from './bar-shape';
import { LazyBars } from './lazy-bars';

interface BarChartProps {
  /** The whole chart in words, for screen readers. */
  label: string;
  values: readonly number[];
  /** What each value is compared with, drawn as an outline beside its bar. */
  earlier?: readonly number[];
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
  earlier,
  ticks,
  footLabels,
  marked,
  markedText,
  onMark,
  height,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const { liquid, accent, outline } = useColors();
  const [width, setWidth] = useState(0);
  const last = values.length - 1;
  const plot = { values, top: ticks.at(-1)!.value, width, height, paired: !!earlier };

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
              <LazyBars {...plot} marked={marked} color={liquid} markedColor={accent} />
            )}
          </View>
          {width > 0 && earlier && (
            <Svg aria-hidden width={width} height={height} style={styles.layer}>
              <Path
                d={barPaths({ ...plot, values: earlier }, barShape(plot, 'outline')).join('')}
                fill="none"
                stroke={outline}
              />
            </Svg>
          )}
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

/** Names the outlines and the bars. The chart's own words tell a screen reader the same. */
export function Legend({ earlier, present }: Record<'earlier' | 'present', string>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.outlineKey} />
      <Text preset="meta">{earlier}</Text>
      <View style={styles.barKey} />
      <Text preset="meta">{present}</Text>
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
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
  outlineKey: {
    width: 7,
    height: 10,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  barKey: { width: 10, height: 10, borderRadius: 2, marginLeft: 6, backgroundColor: colors.liquid },
}));
