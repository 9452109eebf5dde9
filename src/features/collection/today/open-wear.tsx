import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptiedNotice } from '@/components/wear/emptied-notice';
import type { WearCommands } from '@/components/wear/use-wear-commands';
import type { Day, Wear } from '@/domain/model';
import { offeredWith } from '@/domain/occasions';
import { addDays, localTime } from '@/domain/time/days';
import { useClock } from '@/platform/time/use-clock';
import { useFormat, useOccasions } from '@/store/react/settings-provider';
import type { TodayWear } from '@/store/today/today';
import { CHIP_BLEED } from '@/ui/controls/chip';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Row } from '@/ui/layout/layout';
import { useAndroidBack } from '@/ui/screen/use-android-back';
import { useTapShield } from '@/ui/sheet/tap-shield';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { useCardStyles } from './card-styles';
import { LayerRow } from './layer-row';
import { NoteField } from './note-field';
import { Pill } from './pill';
import { Verdict } from './verdict';
import { WearActions, type WearEvents } from './wear-actions';
import { weekdayOf, whenText } from './wear-line';

const NIGHT_ENDS = '04:00';

export type Review = Partial<Pick<Wear, 'rating' | 'longevityHours' | 'occasion'>>;

interface Props extends WearEvents {
  wear: TodayWear;
  today: Day;
  commands: WearCommands;
  onReview: (change: Review) => void;
  onCountForYesterday: () => void;
  onOpenFragrance: (id: string) => void;
}

export function OpenWear({
  wear,
  today,
  commands,
  onReview,
  onCountForYesterday,
  onOpenFragrance,
  ...events
}: Props): ReactElement {
  const card = useCardStyles();
  const format = useFormat();
  const occasions = useOccasions();
  const night = useClock(({ time }) => time < NIGHT_ENDS);
  // Each of these choices opens in the row of its pill.
  const [choosing, setChoosing] = useState<'hours' | 'occasion' | null>(null);
  const stopChoosing = (): void => setChoosing(null);
  useTapShield(String(choosing));
  useAndroidBack(choosing ? stopChoosing : undefined);
  const { id, layers, occasion } = wear;
  const afterMidnight =
    night && wear.day === today && localTime(wear.wornAt, wear.utcOffset).time < NIGHT_ENDS;

  const review: Props['onReview'] = (change) => {
    stopChoosing();
    onReview(change);
  };

  function setDose(fragranceId: string, sprays: number): Promise<boolean> {
    return commands.edit(id, (saved) => ({
      layers: saved.layers.map((layer) =>
        layer.fragranceId === fragranceId ? { ...layer, sprays } : layer,
      ),
    }));
  }

  const labels = offeredWith(occasions, occasion);
  return (
    <>
      <View
        // A tap beside the controls puts an open choice away.
        onStartShouldSetResponder={() => choosing !== null}
        onResponderRelease={stopChoosing}
        style={styles.body}
      >
        {layers.map((layer, index) => (
          <LayerRow
            key={layer.fragranceId}
            layer={layer}
            when={index === 0 ? whenText(wear, format, today) : undefined}
            layered={layers.length > 1}
            onDose={(sprays) => setDose(layer.fragranceId, sprays)}
            onOpen={() => onOpenFragrance(layer.fragranceId)}
          />
        ))}
        <Verdict
          wear={wear}
          choosingHours={choosing === 'hours'}
          onChooseHours={() => setChoosing('hours')}
          onChange={review}
        />
        {choosing === 'occasion' ? (
          <ChipGroup
            fill
            hideLabel
            label="Occasion"
            options={labels.map((label) => ({ value: label, label }))}
            value={occasion}
            onChange={(label) => review({ occasion: label })}
            onClear={() => review({ occasion: null })}
            style={styles.occasions}
          />
        ) : (
          <NoteField wear={wear}>
            {labels.length > 0 && (
              <Pill
                tight
                label={occasion ?? 'Occasion'}
                aria-label={occasion ? `Occasion, ${occasion}` : undefined}
                filled={occasion !== null}
                tone={occasion ? 'ink' : 'secondary'}
                onPress={() => setChoosing('occasion')}
              />
            )}
          </NoteField>
        )}
        {afterMidnight && (
          <Row style={styles.night}>
            <Text preset="meta" style={styles.question}>
              Still {weekdayOf(addDays(today, -1), format)} night?
            </Text>
            <Pill
              icon="moon"
              tone="accent"
              label="Count for yesterday"
              onPress={onCountForYesterday}
            />
          </Row>
        )}
      </View>
      <WearActions wear={wear} commands={commands} {...events} />
      {layers.map(({ fragrance }) => (
        <EmptiedNotice
          key={fragrance.id}
          fragrance={fragrance}
          left={fragrance.balance}
          style={card.notice}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  occasions: { paddingVertical: CHIP_BLEED, marginLeft: -space.xs },
  night: { justifyContent: 'flex-end', rowGap: 0 },
  question: { flexGrow: 1, flexBasis: scalable(72) },
});
