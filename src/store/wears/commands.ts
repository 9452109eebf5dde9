import { eq } from 'drizzle-orm';

import { checked } from '@/domain/fields';
import type { Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import {
  timeOfWear,
  wearDraft,
  withDetails,
  writeWear,
  type SavedWear,
  type WearDraft,
} from '@/domain/wears/wears';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import { wears } from '../db/schema';
import type { Store } from '../db/store';
import { commit, DONE, type LevelChoices, type Outcome } from '../ledger/commit';
import { getSavedWear } from '../ledger/history';
import { settleToZero } from '../ledger/settle-to-zero';
import { finishedBy, planDelete, ratesOf, readWorn, statementsOf } from './wear-change';

interface Save {
  id: string;
  draft: WearDraft;
  saved: SavedWear | null;
  usedNow: boolean;
  choices: LevelChoices;
}

async function save(
  tx: Db,
  { id, draft, saved, usedNow, choices }: Save,
  context: CommandContext,
): Promise<Outcome> {
  const { when, finished = [], settled = [], ...content } = checked(wearDraft, draft);
  const values = { ...content, ...timeOfWear(when, context, saved?.wear), id };
  const detailed = saved && withDetails(values, saved.wear, context.now);
  if (detailed && finished.length === 0) {
    await applyChanges(tx, { wears: [detailed] });
    return DONE;
  }

  const worn = await readWorn(tx, [...content.layers, ...(saved?.wear.layers ?? [])]);
  const options = { levelsOf: statementsOf(worn), usedNow };
  const { wear, entries } = detailed
    ? { wear: detailed, entries: [] }
    : writeWear(values, saved, ratesOf(worn), context, options);
  const changes = { wears: [wear], entries, fragrances: finishedBy(wear, worn, finished, context) };
  const act = { containers: worn, changes, chains: saved?.entries, since: wear.createdAt };
  const { question } = await commit(tx, act, choices, context);
  if (!question) await settleToZero(tx, settled, context);
  return { question };
}

/** A repeat with the same id writes nothing. */
export function logWear(
  store: Store,
  id: string,
  draft: WearDraft,
  choices: LevelChoices = {},
): Promise<Outcome> {
  return store.write(async (tx, context) => {
    if (await tx.$count(wears, eq(wears.id, id))) return DONE;
    return save(tx, { id, draft, saved: null, usedNow: draft.when === null, choices }, context);
  });
}

/** `change` gets the wear as it is stored then, so that quick taps build on one another. */
function revise(
  store: Store,
  id: string,
  change: (saved: Wear) => Partial<WearDraft>,
  how: Pick<Save, 'usedNow' | 'choices'>,
): Promise<Outcome> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) throw new RuleError('This wear has been deleted.');
    const draft = { ...saved.wear, when: null, ...change(saved.wear) };
    return save(tx, { id, draft, saved, ...how }, context);
  });
}

export function editWear(
  store: Store,
  id: string,
  change: (saved: Wear) => Partial<WearDraft>,
  choices: LevelChoices = {},
): Promise<Outcome> {
  return revise(store, id, change, { usedNow: false, choices });
}

/** One more spray of each layer. It is used now, so it comes off whatever was measured since. */
export function resprayWear(store: Store, id: string): Promise<Outcome> {
  const oneMore = ({ layers }: Wear): Partial<WearDraft> => ({
    layers: layers.map((layer) => ({ ...layer, sprays: layer.sprays + 1 })),
  });
  return revise(store, id, oneMore, { usedNow: true, choices: {} });
}

export function deleteWear(store: Store, id: string, choices: LevelChoices = {}): Promise<Outcome> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return DONE;
    const { question } = await commit(tx, await planDelete(tx, saved, context), choices, context);
    return { question };
  });
}
