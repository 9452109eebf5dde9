import { eq } from 'drizzle-orm';

import { checked } from '@/domain/fields';
import type { Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import {
  timeOfWear,
  wearDraft,
  writeWear,
  type SavedWear,
  type WearDraft,
} from '@/domain/wears/wears';

import type { Db } from '../db/driver';
import { wears } from '../db/schema';
import type { Store } from '../db/store';
import { getSavedWear } from '../ledger/history';
import {
  applyWearChange,
  markFinished,
  planDelete,
  ratesOf,
  readWorn,
  type LevelChoices,
  type WearChange,
  type WearOutcome,
} from './wear-change';

async function planSave(
  tx: Db,
  id: string,
  draft: WearDraft,
  saved: SavedWear | null,
  context: CommandContext,
): Promise<WearChange> {
  const { when, finished = [], ...content } = checked(wearDraft, draft);
  const time = timeOfWear(when, context, saved?.wear);
  const worn = await readWorn(tx, content.layers);
  const { wear, entries } = writeWear({ ...content, ...time, id }, saved, ratesOf(worn), context);
  const fragrances = markFinished(worn, finished, context);
  return { old: saved?.wear ?? null, changes: { wears: [wear], entries, fragrances } };
}

/** A repeat with the same id writes nothing. */
export function logWear(
  store: Store,
  id: string,
  draft: WearDraft,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, context) => {
    if (await tx.$count(wears, eq(wears.id, id))) return { question: null };
    return applyWearChange(tx, await planSave(tx, id, draft, null, context), choices, context);
  });
}

/** `change` gets the wear as it is stored then, so that quick taps build on one another. */
export function editWear(
  store: Store,
  id: string,
  change: (saved: Wear) => Partial<WearDraft>,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) throw new RuleError('This wear has been deleted.');
    const draft = { ...saved.wear, when: null, ...change(saved.wear) };
    return applyWearChange(tx, await planSave(tx, id, draft, saved, context), choices, context);
  });
}

export function deleteWear(
  store: Store,
  id: string,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return { question: null };
    return applyWearChange(tx, planDelete(saved, context), choices, context);
  });
}
