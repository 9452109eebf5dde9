import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Fragrance } from '@/domain/model';
import { Badge } from '@/ui/text/badge';
import { Text } from '@/ui/text/text';

interface Props {
  fragrance: Pick<Fragrance, 'concentration' | 'format' | 'status'>;
  onSelected?: boolean;
}

export function FragranceMeta({ fragrance, onSelected }: Props): ReactElement {
  const { concentration, format, status } = fragrance;
  return (
    <View style={styles.line}>
      {concentration && <Text preset="meta">{CONCENTRATION_LABELS[concentration]}</Text>}
      <Badge label={FORMAT_LABELS[format]} onSelected={onSelected} />
      <Text preset="meta">{STATUS_LABELS[status]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
