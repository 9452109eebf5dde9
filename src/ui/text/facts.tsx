import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../theme/tokens';
import { scalable } from '../theme/typography';
import { Text } from './text';

/** Holds a date with its year on one line. */
const MIN_WIDTH = 110;

export interface Fact {
  label: string;
  value: ReactNode;
  /** Takes a whole line, as notes do. */
  wide?: boolean;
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
      {facts.map(({ label, value, wide, testID }) => (
        <View
          key={label}
          accessible
          style={[styles.fact, { width: wide ? '100%' : `${Math.floor(1000 / perLine) / 10}%` }]}
        >
          <Text preset="meta">{label}</Text>
          {typeof value === 'object' ? (
            value
          ) : (
            <Text preset={wide ? 'callout' : 'amount'} testID={testID}>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { minWidth: scalable(MIN_WIDTH), paddingRight: space.sm, gap: 2 },
});
