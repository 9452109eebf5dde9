import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from './touchable';
import { Icon } from '../graphics/icon';
import { size, space } from '../theme/tokens';
import { scalable } from '../theme/typography';
import { Text } from '../text/text';

/** Holds a date with its year on one line. */
const MIN_WIDTH = 110;

export interface Fact {
  label: string;
  value: ReactNode;
  /** How many columns it takes. */
  span?: number;
  /** Makes it a button, with `mark` before its value. */
  onPress?: () => void;
  mark?: ReactNode;
  testID?: string;
}

interface FactsProps {
  facts: readonly Fact[];
  /** At most this many to a line. */
  columns?: number;
}

export function Facts({ facts, columns = 3 }: FactsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor((width - 2 * space.margin) / (MIN_WIDTH * fontScale));
  const perLine = Math.max(1, Math.min(columns, fitting));
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, span = 1, onPress, mark, testID }) => {
        const share = Math.floor((1000 * Math.min(span, perLine)) / perLine) / 10;
        const style = [styles.fact, { width: `${share}%` } as const];
        const name = <Text preset="meta">{label}</Text>;
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={[style, styles.button]}>
            {name}
            <View style={styles.choice}>
              {mark}
              <Text preset="amount" tone="accent" testID={testID} style={styles.chosen}>
                {value}
              </Text>
              <Icon name="right" size={14} tone="accent" />
            </View>
          </Touchable>
        ) : (
          <View key={label} accessible style={style}>
            {name}
            {typeof value === 'object' ? (
              value
            ) : (
              <Text preset="amount" testID={testID}>
                {value}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { minWidth: scalable(MIN_WIDTH), paddingRight: space.sm, gap: 2 },
  // Its target overhangs, so that its line is no taller than the others.
  button: {
    minHeight: size.touch,
    marginVertical: -space.xs,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chosen: { flexShrink: 1 },
});
