import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSubmit } from '@/components/use-submit';
import { COLOR_LABELS } from '@/domain/labels';
import { LIQUID_COLORS } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { colorScent } from '@/store/fragrances/scent-commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { Notice } from '@/ui/messages/notice';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

const TITLE = 'Liquid color';

interface Props {
  fragrance: FragranceSummary;
  onClose: () => void;
}

export function ColorSheet({ fragrance, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { submit, failure } = useSubmit({ close: onClose });
  const tint = tintOf(fragrance);
  return (
    <Sheet
      open
      title={TITLE}
      onClose={onClose}
      footer={failure && <Notice tone="error" message={failure.message} />}
    >
      <View role="radiogroup" aria-label={TITLE} style={styles.colors}>
        {LIQUID_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === tint}
            onPress={() => void submit(colorScent, fragrance.id, color)}
            style={[styles.color, color === tint && styles.chosen]}
          >
            <Vessel format="bottle" level={0.85} tint={color} height={52} />
            <View style={styles.label}>
              {color === tint && <Icon name="check" size={12} tone="accent" />}
              <Text preset="caption" tone={color === tint ? 'ink' : 'secondary'}>
                {COLOR_LABELS[color]}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  colors: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.sm },
  // Five to a line, or as many as large text leaves room for.
  color: {
    alignItems: 'center',
    gap: space.xs,
    width: scalable(68),
    minWidth: '20%',
    paddingVertical: space.sm,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: colors.selected },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
