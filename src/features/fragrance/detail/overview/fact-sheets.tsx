import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormSheet } from '@/components/correction/form-sheet';
import { areSettled, DateQuestion } from '@/components/date-question';
import { useSubmit } from '@/components/use-submit';
import { COLOR_LABELS, STATUS_LABELS } from '@/domain/labels';
import { LIQUID_COLORS, type Day, type LiquidColor } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { useToday } from '@/platform/time/use-clock';
import { changeGoneDay } from '@/store/fragrances/commands';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { colorScent } from '@/store/fragrances/scent-commands';
import { Touchable } from '@/ui/controls/touchable';
import { DateField } from '@/ui/fields/date-field';
import { Icon } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { Column } from '@/ui/layout/layout';
import { Notice } from '@/ui/messages/notice';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';
import { usePending } from '@/ui/use-pending';

interface Props {
  fragrance: FragranceDetail;
  onClose: () => void;
}

export function GoneDaySheet({ fragrance, onClose }: Props): ReactElement {
  const { id, status, goneOn, acquiredOn } = fragrance;
  const today = useToday();
  const { submit, failure } = useSubmit({ close: onClose, done: 'Saved' });
  const [day, setDay] = useState(goneOn);
  const [kept, setKept] = useState<Day[]>(goneOn ? [goneOn] : []);
  return (
    <FormSheet
      open
      title={`${STATUS_LABELS[status]} on`}
      failure={failure?.message}
      onSave={() => areSettled([day], kept) && submit(changeGoneDay, id, day)}
      onClose={onClose}
    >
      <Column gap="xs">
        <DateField
          hideLabel
          clearable
          label="Date"
          placeholder="Not known"
          value={day}
          min={acquiredOn && acquiredOn <= today ? acquiredOn : undefined}
          max={today}
          onChange={setDay}
        />
        <DateQuestion day={day} kept={kept} onChange={setKept} />
      </Column>
    </FormSheet>
  );
}

const COLOR_TITLE = 'Liquid color';

export function ColorSheet({ fragrance, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { submit, failure } = useSubmit({ close: onClose });
  const [chosen, whileSaving] = usePending<LiquidColor>();
  const tint = chosen ?? tintOf(fragrance);
  return (
    <Sheet
      open
      title={COLOR_TITLE}
      onClose={onClose}
      footer={failure && <Notice tone="error" message={failure.message} />}
    >
      <View role="radiogroup" aria-label={COLOR_TITLE} style={styles.colors}>
        {LIQUID_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === tint}
            onPress={() => chosen ?? whileSaving(color, submit(colorScent, fragrance.id, color))}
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
