import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { isGone } from '@/components/fragrance/fragrance-words';
import { FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { LayerPreview } from '@/domain/wears/dose';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';

interface TitleProps {
  fragrance: FragranceSummary;
  /** After the name, to tell what a press does. */
  icon: IconName;
  detail?: string;
}

/** A layer's vessel and words, for a parent that lays them out in a row. */
export function LayerTitle({ fragrance, icon, detail }: TitleProps): ReactElement {
  const { house, name, format, status } = fragrance;
  const facts = [house, FORMAT_LABELS[format], isGone(fragrance) && STATUS_LABELS[status]];
  return (
    <>
      <FragranceVessel fragrance={fragrance} />
      <View style={styles.words}>
        <Text ltr preset="meta">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Row gap="xs" wrap={false}>
          <Text preset="name" style={styles.name}>
            {name}
          </Text>
          <Icon name={icon} size={16} tone="accent" />
        </Row>
        {detail && <Text preset="meta">{detail}</Text>}
      </View>
    </>
  );
}

/** "−0.40 ml, 62.00 ml left" */
export function LayerAmounts({
  delta,
  left,
  tracked,
}: LayerPreview & { tracked: boolean }): ReactElement {
  const format = useFormat();
  return (
    <Text preset="meta" tabular>
      <Span tone="ink" strong>
        {delta === 0 ? 'Deduction reversed' : format.volume(delta)}
      </Span>
      {', '}
      <Span tone={tracked && left < 0 ? 'danger' : undefined}>
        {tracked ? `${format.volume(left)} left` : 'amount not tracked'}
      </Span>
    </Text>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, name: { flexShrink: 1 } });
