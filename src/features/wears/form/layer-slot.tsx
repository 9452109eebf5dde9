import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptiedNotice, type Finishing } from '@/components/wear/emptied-notice';
import { numberFields } from '@/domain/fields';
import { FORMAT_LABELS } from '@/domain/labels';
import { previewLayer, type SavedDose } from '@/domain/wears/dose';
import type { FragranceSummary } from '@/store/ledger/summary';
import { IconButton } from '@/ui/controls/icon-button';
import { FieldError } from '@/ui/controls/labelled';
import { Touchable } from '@/ui/controls/touchable';
import { Stepper } from '@/ui/fields/stepper';
import { Icon } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { LayerAmounts, LayerTitle } from './layer-summary';
import { typedSprays } from './wear-values';

const SPRAY_UNIT = ['spray', 'sprays'] as const;

interface Props {
  position: number;
  fragrance: FragranceSummary | null;
  sprays: string;
  saved: SavedDose | undefined;
  errors: Partial<Record<'fragrance' | 'sprays', { message?: string }>> | undefined;
  finishing: Finishing;
  onChoose: () => void;
  onChangeSprays: (text: string) => void;
  onRemove: (() => void) | undefined;
}

export function LayerSlot(props: Props): ReactElement {
  const { position, fragrance, sprays, saved, errors, finishing } = props;
  const { onChoose, onChangeSprays, onRemove } = props;
  const dose = typedSprays.safeParse(sprays).data;
  const preview = fragrance && dose ? previewLayer(fragrance, dose, saved) : null;
  const subject = fragrance?.name ?? `layer ${position}`;
  return (
    <View testID="layer" style={styles.slot}>
      <Row wrap={false}>
        <Touchable
          aria-label={
            fragrance
              ? `Change fragrance: ${fragrance.house}, ${fragrance.name}, ${FORMAT_LABELS[fragrance.format]}`
              : undefined
          }
          onPress={onChoose}
          style={styles.choice}
        >
          {fragrance ? (
            <LayerTitle fragrance={fragrance} icon="down" />
          ) : (
            <>
              <Vessel format="bottle" level={null} gone />
              <Row gap="xs" wrap={false} style={styles.shrink}>
                <Text preset="name" tone="accent" style={styles.shrink}>
                  Choose a fragrance
                </Text>
                <Icon name="down" size={16} tone="accent" />
              </Row>
            </>
          )}
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            tone="secondary"
            label={`Remove ${subject}`}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
      <FieldError message={errors?.fragrance?.message} />
      <Row style={styles.dose}>
        <View style={styles.amounts}>
          {fragrance && preview && <LayerAmounts {...preview} tracked={fragrance.tracked} />}
        </View>
        <Stepper
          label="Sprays"
          subject={subject}
          unit={SPRAY_UNIT}
          min={numberFields.sprays.min}
          max={numberFields.sprays.max}
          value={sprays}
          onChange={onChangeSprays}
          error={errors?.sprays?.message}
        />
      </Row>
      {fragrance && preview && (preview.left < fragrance.balance || finishing.chosen) && (
        <EmptiedNotice
          fragrance={fragrance}
          left={preview.left}
          finishing={finishing}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { padding: space.md, gap: space.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
  },
  shrink: { flexShrink: 1 },
  remove: { marginLeft: -space.sm },
  dose: { justifyContent: 'flex-end' },
  amounts: { flexGrow: 1, flexBasis: scalable(72) },
  notice: { marginTop: space.sm },
});
