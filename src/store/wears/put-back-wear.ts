import { revised } from '@/domain/fragrances';
import type { Fragrance, Instant } from '@/domain/model';
import { restoreWear, type SavedWear } from '@/domain/wears/wears';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import type { Store } from '../db/store';
import { getLedgerHead, getSavedWear } from '../ledger/history';
import {
  applyWearChange,
  markFinished,
  planDelete,
  ratesOf,
  readWorn,
  type LevelChoices,
  type WearOutcome,
} from './wear-change';

/** All that it takes to put an undone wear back. */
export interface UndoneWear extends SavedWear {
  deletedAt: Instant;
  /** The fragrances that went from finished back to owned. */
  reopenedIds: string[];
}

async function emptyAmong(tx: Db, fragrances: Fragrance[]): Promise<Fragrance[]> {
  const heads = await Promise.all(fragrances.map(({ id }) => getLedgerHead(tx, id)));
  return fragrances.filter((_, index) => heads[index]!.balance <= 0);
}

/** Deletes a wear. A container that it finished, and that holds liquid again, is owned again. */
export function undoWear(
  store: Store,
  id: string,
  choices: LevelChoices = {},
): Promise<WearOutcome & { undone?: UndoneWear }> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return { question: null };
    const finishedSince = (await readWorn(tx, saved.wear.layers)).filter(
      ({ status, updatedAt }) => status === 'finished' && updatedAt >= saved.wear.createdAt,
    );
    const emptied = await emptyAmong(tx, finishedSince);
    const change = planDelete(saved, context);
    const { question } = await applyWearChange(tx, change, choices, context);
    if (question) return { question };

    const stillEmpty = await emptyAmong(tx, emptied);
    const fragrances = emptied
      .filter((fragrance) => !stillEmpty.includes(fragrance))
      .map((fragrance) => revised(fragrance, { status: 'owned' }, context));
    if (fragrances.length > 0) await applyChanges(tx, { fragrances });
    const reopenedIds = fragrances.map((fragrance) => fragrance.id);
    return { question, undone: { ...saved, deletedAt: change.deletedAt, reopenedIds } };
  });
}

/** A repeat writes nothing. */
export function putWearBack(
  store: Store,
  undone: UndoneWear,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, context) => {
    if (await getSavedWear(tx, undone.wear.id)) return { question: null };
    const worn = await readWorn(tx, undone.wear.layers);
    const { wear, entries } = restoreWear(undone, undone.deletedAt, ratesOf(worn), context);
    const fragrances = markFinished(worn, undone.reopenedIds, context);
    const changes = { wears: [wear], entries, fragrances };
    return applyWearChange(tx, { old: null, changes }, choices, context);
  });
}
