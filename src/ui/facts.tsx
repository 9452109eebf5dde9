import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './tokens';
import { scalable } from './typography';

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
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, wide, testID }) => (
        <View
          key={label}
          accessible
          style={[styles.fact, { width: wide ? '100%' : `${Math.floor(1000 / columns) / 10}%` }]}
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
  fact: { minWidth: scalable(104), paddingRight: space.sm, gap: 2 },
});
