import { use, useEffect, useState } from 'react';

import type { Day, Instant } from '@/domain/model';
import { MINUTE } from '@/domain/time/days';
import { now } from '@/platform/time/clock';
import { useClock } from '@/platform/time/use-clock';
import type { TodayWear } from '@/store/today/today';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';

import { CardMemory, type CardState } from './card-memory';
import { cardView, type CardView } from './card-view';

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
