import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { balanceText } from '@/components/fragrance/fragrance-words';
import { FORMAT_LABELS } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import type { WornLayer } from '@/store/wears/queries';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Touchable } from '@/ui/controls/touchable';
import { Column, Divider } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';

import { LayerTitle } from '../form/layer-summary';

export function WornLayers({ layers }: { layers: WornLayer[] }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading large title="Layers" />
      <View>
        <Divider />
        {layers.map((layer) => (
          <LayerLink key={layer.fragranceId} layer={layer} />
        ))}
      </View>
    </Column>
  );
}

function LayerLink({ layer }: { layer: WornLayer }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { fragrance } = layer;
  const dose = format.count(layer.sprays, 'spray');
  const used = layer.reversed ? 'Reversed' : format.volume(layer.delta);
  const left = balanceText(fragrance, format) + (fragrance.tracked ? ' left' : '');
  return (
    <Touchable
      aria-label={[
        fragrance.house,
        fragrance.name,
        FORMAT_LABELS[fragrance.format],
        dose,
        used,
        left,
      ].join(', ')}
      onPress={() => router.navigate(`/fragrances/${fragrance.id}`)}
      style={styles.row}
    >
      <LayerTitle fragrance={fragrance} icon="right" detail={left} />
      <View style={styles.figures}>
        <Text preset="amount" align="right">
          {dose}
        </Text>
        <Text preset="meta" tabular align="right">
          {used}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.collectionRow,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  figures: { maxWidth: '35%', gap: 2 },
}));
