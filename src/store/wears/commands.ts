import { eq } from 'drizzle-orm';

import { checked } from '@/domain/fields';
import { revised } from '@/domain/fragrances';
import type { Fragrance, Instant, LedgerEntry, SprayRate, Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { tombstoneOf, type CommandContext } from '@/domain/time/command-context';
import { localTime } from '@/domain/time/days';
import {
  cancelWear,
  restoreWear,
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
import { commit, DONE, settleToZero, type LevelChoices, type Outcome } from '../ledger/commit';
import { getSavedWear, readContainers, type Container } from '../ledger/history';

function readWorn(tx: Db, layers: WearDraft['layers']): Promise<Container[]> {
  return readContainers(
    tx,
    layers.map((layer) => layer.fragranceId),
  );
}

function containerAmong(worn: Container[], id: string): Container {
  const container = worn.find(({ fragrance }) => fragrance.id === id);
  if (!container) throw new RuleError('One of these fragrances has been deleted.', 'layers');
  return container;
}

function ratesOf(worn: Container[]): (fragranceId: string) => SprayRate {
  return (id) => containerAmong(worn, id).fragrance.sprayRate;
}

/** Those of `ids` that the wear uses, finished on its day. */
function finishedBy(
  { layers, wornAt, utcOffset }: Wear,
  worn: Container[],
  ids: readonly string[],
  context: CommandContext,
): Fragrance[] {
  const goneOn = localTime(wornAt, utcOffset).day;
  return layers
    .map(({ fragranceId }) => containerAmong(worn, fragranceId).fragrance)
    .filter(({ id, status }) => status === 'owned' && ids.includes(id))
    .map((saved) => revised(saved, { status: 'finished', goneOn }, context));
}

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
  const levelsOf = (fragranceId: string): LedgerEntry[] =>
    containerAmong(worn, fragranceId).statements;
  const { wear, entries } = detailed
    ? { wear: detailed, entries: [] }
    : writeWear(values, saved, ratesOf(worn), context, { levelsOf, usedNow });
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

/** All that it takes to put an undone wear back. */
export interface UndoneWear extends SavedWear {
  deletedAt: Instant;
  /** The fragrances that went from finished back to owned. */
  reopenedIds: string[];
}

/** Deletes a wear, and returns what puts it back. */
export function deleteWear(
  store: Store,
  id: string,
  choices: LevelChoices = {},
): Promise<Outcome & { undone?: UndoneWear }> {
  return store.write(async (tx, context) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return DONE;
    const tombstone = tombstoneOf('wear', saved.wear, context.now);
    const act = {
      containers: await readWorn(tx, saved.wear.layers),
      changes: { entries: cancelWear(saved, context.now), tombstones: [tombstone] },
      chains: saved.entries,
      since: saved.wear.createdAt,
    };
    const { question, reopenedIds } = await commit(tx, act, choices, context);
    if (question) return { question };
    return { question, undone: { ...saved, deletedAt: tombstone.deletedAt, reopenedIds } };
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
