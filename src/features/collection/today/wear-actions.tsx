import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import type { WearCommands } from '@/components/wear/use-wear-commands';
import { MAX_LAYERS, numberFields } from '@/domain/fields';
import type { FragranceSummary } from '@/store/ledger/summary';
import type { TodayWear } from '@/store/today/today';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { MenuSheet } from '@/ui/dialogs/menu-sheet';
import type { IconName } from '@/ui/graphics/icon';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { useCardStyles } from './card-styles';

const ROOM_FOR_ICONS = 350;

export interface WearEvents {
  onUndo: () => void;
  onCollapse: () => void;
  onAnother: () => void;
}

interface Props extends WearEvents {
  wear: TodayWear;
  commands: WearCommands;
}

/** The foot of an open wear. */
export function WearActions({
  wear: { id, layers },
  commands,
  onUndo,
  onCollapse,
  onAnother,
}: Props): ReactElement {
  const card = useCardStyles();
  const [sheet, setSheet] = useState<'layer' | 'menu' | null>(null);
  const close = (): void => setSheet(null);
  const narrow = useWindowDimensions().width < ROOM_FOR_ICONS;
  const icon = (name: IconName): IconName | undefined => (narrow ? undefined : name);

  function addLayer(fragrance: FragranceSummary): void {
    void commands.edit(id, (saved) => ({
      layers: [...saved.layers, { fragranceId: fragrance.id, sprays: fragrance.usualSprays }],
    }));
  }

  return (
    <View style={[card.band, styles.foot]}>
      <View style={styles.actions}>
        <Button small variant="text" icon={icon('undo')} label="Undo" onPress={onUndo} />
        <Button
          small
          variant="text"
          icon={icon('layers')}
          label="Add layer"
          disabled={layers.length >= MAX_LAYERS}
          onPress={() => setSheet('layer')}
        />
        <Button
          small
          variant="text"
          icon={icon('add')}
          label="Another"
          aria-label="Log another wear"
          onPress={onAnother}
        />
      </View>
      <IconButton icon="more" label="More for this wear" onPress={() => setSheet('menu')} />
      <MenuSheet
        open={sheet === 'menu'}
        title="This wear"
        onClose={close}
        items={[
          {
            icon: 'edit',
            label: 'Edit',
            detail: 'Change its time, or remove a layer',
            onPress: () => router.navigate(`/wears/${id}/edit`),
          },
          {
            icon: 'repeat',
            label: 'Re-spray',
            detail: 'Adds one spray to each layer',
            disabled: layers.some(({ sprays }) => sprays >= numberFields.sprays.max),
            onPress: () => void commands.respray(id),
          },
          { icon: 'up', label: 'Collapse', detail: 'Folds it to one line', onPress: onCollapse },
        ]}
      />
      <FragrancePicker
        open={sheet === 'layer'}
        title="Add a layer"
        exclude={layers.map((layer) => layer.fragranceId)}
        onPick={addLayer}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: space.lg, paddingRight: 2 },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginRight: 'auto',
    maxWidth: scalable(262),
  },
});
