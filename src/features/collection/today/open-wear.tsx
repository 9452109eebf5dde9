import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { EmptiedNotice } from '@/components/wear/emptied-notice';
import { MAX_LAYERS, numberFields } from '@/domain/fields';
import type { Day, WearLayer } from '@/domain/model';
import type { WearDraft } from '@/domain/wears/wears';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import type { TodayWear } from '@/store/wears/today';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable, type TouchableProps } from '@/ui/controls/touchable';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Column, Divider, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { useCardStyles } from './card-styles';
import { LayerRow } from './layer-row';
import { Review, type ReviewProps } from './review';
import { whenText } from './wear-words';

interface CardActionProps extends Omit<TouchableProps, 'children' | 'feedback' | 'style'> {
  icon: IconName;
  label: string;
}

/** The icon is above the words, so that four fit across the narrowest phone. */
function CardAction({ icon, label, ...rest }: CardActionProps): ReactElement {
  return (
    <Touchable feedback="highlight" {...rest} style={styles.action}>
      <Icon name={icon} size={18} tone="accent" />
      <Text preset="caption" tone="accent" strong>
        {label}
      </Text>
    </Touchable>
  );
}

const MAX_SPRAYS = numberFields.sprays.max;

interface Props extends ReviewProps {
  wear: TodayWear;
  today: Day;
  onUndo: () => void;
  onCollapse: () => void;
  onAnother: () => void;
}

export function OpenWear({
  wear,
  today,
  edit,
  onReview,
  onUndo,
  onCollapse,
  onAnother,
}: Props): ReactElement {
  const card = useCardStyles();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const { id, layers } = wear;

  function changeLayers(change: (saved: WearLayer[]) => WearDraft['layers']): Promise<boolean> {
    return edit(id, (saved) => ({ layers: change(saved.layers) }));
  }

  function setDose(fragranceId: string, sprays: number): Promise<boolean> {
    return changeLayers((saved) =>
      saved.map((layer) => (layer.fragranceId === fragranceId ? { ...layer, sprays } : layer)),
    );
  }

  function addLayer(fragrance: FragranceSummary): void {
    void changeLayers((saved) => [
      ...saved,
      { fragranceId: fragrance.id, sprays: fragrance.usualSprays },
    ]);
  }

  function respray(): void {
    void changeLayers((saved) => saved.map((layer) => ({ ...layer, sprays: layer.sprays + 1 })));
  }

  return (
    <>
      <Row spread gap="xs" style={styles.header}>
        <Text preset="overline" heading={2}>
          {whenText(wear, format, today)}
        </Text>
        <Row gap="xs" style={styles.headerActions}>
          <Button variant="text" icon="undo" label="Undo" onPress={onUndo} />
          <IconButton icon="up" label="Collapse" aria-expanded onPress={onCollapse} />
        </Row>
      </Row>
      <Column style={styles.body}>
        {layers.map((layer) => (
          <LayerRow
            key={layer.fragranceId}
            layer={layer}
            layered={layers.length > 1}
            onDose={(sprays) => setDose(layer.fragranceId, sprays)}
          />
        ))}
        <Column gap="xs">
          <Divider />
          <Review wear={wear} edit={edit} onReview={onReview} />
        </Column>
      </Column>
      <View style={[card.band, styles.actions]}>
        <CardAction
          icon="layers"
          label="Add layer"
          disabled={layers.length >= MAX_LAYERS}
          onPress={() => setAdding(true)}
        />
        <CardAction
          icon="repeat"
          label="Re-spray"
          accessibilityHint="Adds one spray to each layer"
          disabled={layers.some((layer) => layer.sprays >= MAX_SPRAYS)}
          onPress={respray}
        />
        <CardAction icon="edit" label="Edit" onPress={() => router.navigate(`/wears/${id}/edit`)} />
        <CardAction icon="add" label="Another" aria-label="Log another wear" onPress={onAnother} />
      </View>
      {layers.map(({ fragrance }) => (
        <EmptiedNotice
          key={fragrance.id}
          fragrance={fragrance}
          left={fragrance.balance}
          style={card.notice}
        />
      ))}
      <FragrancePicker
        open={adding}
        title="Add a layer"
        exclude={layers.map((layer) => layer.fragranceId)}
        onPick={addLayer}
        onClose={() => setAdding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: 2 },
  headerActions: { marginLeft: 'auto' },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '25%',
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
});
