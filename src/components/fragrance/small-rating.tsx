import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/store/react/settings-provider';
import { Stars } from '@/ui/controls/stars';
import { Text } from '@/ui/text/text';

interface Props {
  value: number;
  /** As a row's main figure, where it is otherwise an aside to a name. */
  prominent?: boolean;
}

/** "★ 4.5". The row that holds it says what the figure means to a screen reader. */
export function SmallRating({ value, prominent }: Props): ReactElement {
  return (
    <View style={styles.rating}>
      <Stars value={1} of={1} size={prominent ? 14 : 12} />
      <Text preset={prominent ? 'amount' : 'caption'} tabular>
        {useFormat().number(value, 1, 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
