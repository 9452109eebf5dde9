import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LongevityChips } from '@/components/wear/longevity-chips';
import type { Wear } from '@/domain/model';
import { now } from '@/platform/time/clock';
import { useFormat } from '@/store/react/settings-provider';
import { StarsInput } from '@/ui/controls/stars';
import { Row } from '@/ui/layout/layout';
import { space } from '@/ui/theme/tokens';

import { Pill } from './pill';

const SECOND_TAP_MS = 1000;

export type Judged = Pick<Wear, 'rating' | 'longevityHours'>;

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

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: 0 },
  pill: { marginLeft: 'auto' },
  // As tall as the row that it takes, so that nothing below it moves.
  hours: { paddingVertical: 6, marginLeft: -space.xs },
});
