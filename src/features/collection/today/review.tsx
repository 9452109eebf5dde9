import { useRef, type ReactElement } from 'react';

import { LongevityChips } from '@/components/wear/longevity-chips';
import type { WearCommands } from '@/components/wear/use-wear-commands';
import type { Wear } from '@/domain/model';
import { now } from '@/platform/clock';
import { StarsInput } from '@/ui/controls/stars';

const SECOND_TAP_MS = 1000;

type Verdict = 'rating' | 'longevityHours';

export interface ReviewProps {
  wear: Pick<Wear, 'id' | Verdict>;
  edit: WearCommands['edit'];
  onReview: () => void;
}

/** Stars and hours, saved at each tap. */
export function Review({
  wear,
  edit,
  onReview,
  starsOnly,
}: ReviewProps & { starsOnly?: boolean }): ReactElement {
  const lastSet = useRef({ rating: 0, longevityHours: 0 });

  function save(verdict: Verdict, value: number | null): void {
    // Pressing the chosen star or chip clears it, which a double tap must not do.
    if (value === null && now() - lastSet.current[verdict] < SECOND_TAP_MS) return;
    lastSet.current[verdict] = now();
    onReview();
    void edit(wear.id, () => ({ [verdict]: value }));
  }

  return (
    <>
      <StarsInput value={wear.rating} onChange={(rating) => save('rating', rating)} />
      {!starsOnly && (
        <LongevityChips
          value={wear.longevityHours}
          onChange={(hours) => save('longevityHours', hours)}
        />
      )}
    </>
  );
}
