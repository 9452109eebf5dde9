import type { Instant } from '@/domain/model';
import { restoreWear, type SavedWear } from '@/domain/wears/wears';

import type { Store } from '../db/store';
import { commit, DONE, type LevelChoices, type Outcome } from '../ledger/commit';
import { getSavedWear } from '../ledger/history';
import { finishedBy, planDelete, ratesOf, readWorn } from './wear-change';

/** All that it takes to put an undone wear back. */
export interface UndoneWear extends SavedWear {
  deletedAt: Instant;
  /** The fragrances that went from finished back to owned. */
  reopenedIds: string[];
}

/** Deletes a wear, and returns what puts it back. */
export function undoWear(
  store: Store,
  id: string,
  choices: LevelChoices = {},
): Promise<Outcome & { undone?: UndoneWear }> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return DONE;
    const act = await planDelete(tx, saved, context);
    const { question, reopenedIds } = await commit(tx, act, choices, context);
    if (question) return { question };
    return { question, undone: { ...saved, deletedAt: act.deletedAt, reopenedIds } };
  });
}

/** A repeat writes nothing. */
export function putWearBack(
  store: Store,
  undone: UndoneWear,
  choices: LevelChoices = {},
): Promise<Outcome> {
  return store.write(async (tx, context) => {
    if (await getSavedWear(tx, undone.wear.id)) return DONE;
    const worn = await readWorn(tx, undone.wear.layers);
    const { wear, entries } = restoreWear(undone, undone.deletedAt, ratesOf(worn), context);
    const fragrances = finishedBy(wear, worn, undone.reopenedIds, context);
    const changes = { wears: [wear], entries, fragrances };
    const { question } = await commit(tx, { containers: worn, changes }, choices, context);
    return { question };
  });
}
