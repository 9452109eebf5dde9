import { createContext } from 'react';

import type { Day, Instant } from '@/domain/model';
import type { LocalTime } from '@/domain/time/days';
import type { UndoneWear } from '@/store/wears/commands';

import type { Choice } from './card-view';

/** What took a wear off the card, with all that it takes to bring it back. */
export type Step = { wearId: string; message: string; at: Instant } & (
  { undone: UndoneWear } | { movedFrom: LocalTime }
);

/** Where the person has got to on one day's card. */
export interface CardState {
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
