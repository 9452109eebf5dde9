import { createContext, use, useEffect, useState } from 'react';

import type { Day, Instant } from '@/domain/model';
import { MINUTE, type LocalTime } from '@/domain/time/days';
import { now } from '@/platform/time/clock';
import { useClock } from '@/platform/time/use-clock';
import type { TodayWear } from '@/store/today/today';
import type { UndoneWear } from '@/store/wears/commands';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';

import { cardView, type CardView, type Choice } from './card-view';

/** What took a wear off the card, with all that it takes to bring it back. */
export type Step = { wearId: string; message: string; at: Instant } & (
  { undone: UndoneWear } | { movedFrom: LocalTime }
);

/** Where the person has got to on one day's card. */
interface CardState {
  day: Day;
  choice?: Choice;
  ratedIds: string[];
  lastStep?: Step;
  /** The wear that was open at midnight, for as long as it is being worked on. */
  lateId?: string;
}

interface Memory {
  /** By wear. */
  unsavedNotes: Map<string, string>;
  recall(): CardState | undefined;
  keep(state: CardState): void;
}

export function newCardMemory(): Memory {
  let kept: CardState | undefined;
  return { unsavedNotes: new Map(), recall: () => kept, keep: (state) => void (kept = state) };
}

/** Held above the card, which a search, a fragrance in its pane or a turn of the device takes away. */
export const CardMemory = createContext(newCardMemory());

const isFresh = (at: Instant): boolean => now() - at < 5 * MINUTE;

interface Card extends CardView<TodayWear>, Pick<CardState, 'lastStep'> {
  update: (change: (state: CardState) => Partial<CardState>) => void;
}

/** Each day starts afresh, but midnight takes nothing from under the hand. */
export function useCardState(wears: TodayWear[], today: Day): Card {
  const memory = use(CardMemory);
  const [state, setState] = useState(() => memory.recall() ?? { day: today, ratedIds: [] });
  useEffect(() => memory.keep(state), [memory, state]);
  const morning = useSheetHold(useClock(({ time }) => time < '12:00'));
  const inUse = (id: string | undefined): boolean =>
    wears.some(
      (wear) => wear.id === id && (memory.unsavedNotes.has(id) || isFresh(wear.updatedAt)),
    );
  const lapsed = useSheetHold(useClock(() => state.lateId !== undefined && !inUse(state.lateId)));
  const view = cardView(wears, { ...state, today: state.day, morning });

  if (state.day !== today) {
    const { lastStep } = state;
    setState({
      day: today,
      ratedIds: [],
      lastStep: lastStep && isFresh(lastStep.at) ? lastStep : undefined,
      lateId: inUse(view.open?.id) ? view.open?.id : undefined,
    });
  } else if (lapsed && state.lateId) setState({ ...state, lateId: undefined });

  return {
    ...view,
    lastStep: state.lastStep,
    update: (change) => setState((before) => ({ ...before, ...change(before) })),
  };
}
