import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LongevityChips } from '@/components/wear/longevity-chips';
import type { Day, Wear } from '@/domain/model';
import { now } from '@/platform/time/clock';
import { useFormat } from '@/store/react/settings-provider';
import type { TodayWear } from '@/store/today/today';
import { StarsInput } from '@/ui/controls/stars';
import { Row } from '@/ui/layout/layout';
import { useTapShield } from '@/ui/sheet/tap-shield';
import { space } from '@/ui/theme/tokens';

import { Pill } from './pill';
import { WearLine } from './wear-line';

const SECOND_TAP_MS = 1000;

type Judged = Pick<Wear, 'rating' | 'longevityHours'>;

interface Props {
  wear: Judged;
  /** The hours have taken the row. */
  choosingHours: boolean;
  onChooseHours: () => void;
  onChange: (change: Partial<Judged>) => void;
}

/** Stars and hours, saved at each tap. */
export function Verdict({ wear, choosingHours, onChooseHours, onChange }: Props): ReactElement {
  const format = useFormat();
  const ratedAt = useRef(0);

  function rate(rating: number | null): void {
    // Pressing the chosen star clears it, which a double tap must not do.
    if (rating === null && now() - ratedAt.current < SECOND_TAP_MS) return;
    ratedAt.current = now();
    onChange({ rating });
  }

  if (choosingHours) {
    return (
      <LongevityChips
        hideLabel
        value={wear.longevityHours}
        onChange={(longevityHours) => onChange({ longevityHours })}
        style={styles.hours}
      />
    );
  }
  const hours = wear.longevityHours === null ? null : `${format.number(wear.longevityHours)} h`;
  return (
    <Row gap="xs" style={styles.line}>
      <StarsInput hideLabel value={wear.rating} onChange={rate} />
      <Pill
        tight
        label={hours ?? 'Hours'}
        aria-label={hours ? `Hours, ${hours}` : undefined}
        filled={hours !== null}
        tone={hours ? 'ink' : 'secondary'}
        onPress={onChooseHours}
        style={styles.pill}
      />
    </Row>
  );
}

interface YesterdayProps {
  wear: TodayWear;
  today: Day;
  onChange: (change: Partial<Judged>) => void;
  onOpen: () => void;
}

/** Only stars and hours, so that the morning's card stays short. */
export function YesterdaysWear({ wear, today, onChange, onOpen }: YesterdayProps): ReactElement {
  const [choosingHours, setChoosingHours] = useState(false);
  useTapShield(String(choosingHours));
  return (
    <>
      <WearLine wear={wear} today={today} onPress={onOpen} />
      <View style={styles.yesterday}>
        <Verdict
          wear={wear}
          choosingHours={choosingHours}
          onChooseHours={() => setChoosingHours(true)}
          onChange={(change) => {
            setChoosingHours(false);
            onChange(change);
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: 0 },
  pill: { marginLeft: 'auto' },
  yesterday: {
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingBottom: space.xs,
    marginTop: -space.sm,
  },
  // As tall as the row that it takes, so that nothing below it moves.
  hours: { paddingVertical: 6, marginLeft: -space.xs },
});
