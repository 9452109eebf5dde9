import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FORMAT_LABELS } from '@/domain/labels';
import { balanceText } from '@/components/fragrance/fragrance-words';
import type { WornLayer } from '@/store/wears/queries';
import { useFormat } from '@/store/react/settings-provider';
import { Box } from '@/ui/host';
import { Column, Divider } from '@/ui/layout/layout';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/controls/touchable';

import { LayerTitle } from '../form/layer-summary';

export function WornLayers({ layers }: { layers: WornLayer[] }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading large title="Layers" />
      <Box>
        <Divider />
        {layers.map((layer) => (
          <LayerLink key={layer.fragranceId} layer={layer} />
        ))}
      </Box>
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
      <Box style={styles.figures}>
        <Text preset="amount" align="right">
          {dose}
        </Text>
        <Text preset="meta" tabular align="right">
          {used}
        </Text>
      </Box>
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
