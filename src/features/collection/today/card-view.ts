import type { Day } from '@/domain/model';

interface DatedWear {
  id: string;
  day: Day;
  rating: number | null;
}

/** What the person asked to see: a wear, or with null the offer to log another. */
export interface Choice {
  id: string | null;
  /** The wears that were there then. One logged since takes the choice's place. */
  knownIds: string[];
}

export function choose(id: string | null, wears: readonly DatedWear[]): Choice {
  return { id, knownIds: wears.map((wear) => wear.id) };
}

interface Circumstances {
  today: Day;
  morning: boolean;
  choice?: Choice;
  /** Rated on the card just now, so they stay where the finger is. */
  ratedIds: readonly string[];
  /** Yesterday's, but still open. */
  lateId?: string;
}

export interface CardView<Wear> {
  /** Shown with all its controls. Without one, the card offers to log a wear. */
  open: Wear | undefined;
  /** Yesterday's wear, offered for rating while today has none. */
  toRate: Wear | undefined;
  others: Wear[];
}

/** `wears` are those from yesterday on, newest first. After a flight west, "today" includes later days. */
export function cardView<Wear extends DatedWear>(
  wears: readonly Wear[],
  { today, morning, choice, ratedIds, lateId }: Circumstances,
): CardView<Wear> {
  const shown = wears.filter(
    ({ id, day, rating }) =>
      day >= today || id === lateId || (morning && (rating === null || ratedIds.includes(id))),
  );
  const todays = shown.filter(({ day }) => day >= today);
  const latestUnseen = todays.find(({ id }) => !choice?.knownIds.includes(id));
  const chosenId = choice ? choice.id : lateId;
  const chosen = chosenId ? (shown.find(({ id }) => id === chosenId) ?? todays[0]) : undefined;
  const open = latestUnseen ?? chosen;
  const toRate = open || todays.length > 0 ? undefined : shown[0];
  return { open, toRate, others: shown.filter((wear) => wear !== open && wear !== toRate) };
}
