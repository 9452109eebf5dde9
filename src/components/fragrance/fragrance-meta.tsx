import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isolated } from '@/domain/formatter';
import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Fragrance } from '@/domain/model';
import { Badge } from '@/ui/text/badge';
import { Text } from '@/ui/text/text';

import { isGone } from './fragrance-words';

interface Props {
  fragrance: Pick<Fragrance, 'concentration' | 'format' | 'status'>;
  /** Leads the line, where it has none of its own. */
  house?: string;
  onSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FragranceMeta({ fragrance, house, onSelected, style }: Props): ReactElement {
  const { concentration, format, status } = fragrance;
  const lead = [house && isolated(house), concentration && CONCENTRATION_LABELS[concentration]];
  return (
    <View style={[styles.line, style]}>
      {lead.some(Boolean) && (
        <Text ltr preset="meta" style={styles.lead}>
          {lead.filter(Boolean).join(' · ')}
        </Text>
      )}
      <View style={[styles.line, styles.lead]}>
        <Badge label={FORMAT_LABELS[format]} onSelected={onSelected} />
        {isGone(fragrance) ? (
          <Text preset="label" tone="ink">
            {STATUS_LABELS[status]}
          </Text>
        ) : (
          <Text preset="caption" style={styles.owned}>
            {STATUS_LABELS[status]}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  lead: { flexShrink: 1 },
  owned: { fontWeight: '400' },
});
