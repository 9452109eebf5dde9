import { checked } from '@/domain/fields';
import { answerDrift, findDrift, type Drift, type LevelChoice } from '@/domain/measurement';
import type {
  Changes,
  Fragrance,
  Instant,
  LedgerEntry,
  SprayRate,
  Status,
  Wear,
} from '@/domain/model';
import { nextStamp, type Moment } from '@/domain/moment';
import { RuleError } from '@/domain/rule-error';
import {
  cancelWear,
  layerTimesOf,
  restoreWear,
  timeOfWear,
  wearDraft,
  writeWear,
  type SavedWear,
  type WearDraft,
} from '@/domain/wears';

import { applyChanges } from '../apply-changes';
import type { Db } from '../driver';
import { getHistory, getLedgerHead, getSavedWear, listMeasuredAfter } from '../queries/history';
import type { Store } from '../store';
import { readFragrances } from './fragrances';

/** Answers about measured levels, by fragrance id. */
export type LevelChoices = Record<string, LevelChoice>;

export interface LevelQuestion extends Drift {
  name: string;
}

/** With a question, nothing was written: ask it, and run the command again with the answer. */
export interface WearOutcome {
  question: LevelQuestion | null;
}

interface WearChange {
  old: Wear | null;
  changes: Changes & { entries: LedgerEntry[] };
}

async function applyWearChange(
  tx: Db,
  { old, changes }: WearChange,
  choices: LevelChoices,
  { now }: Moment,
): Promise<WearOutcome> {
  const saved = changes.wears ?? [];
  const versions = old ? [old, ...saved] : saved;
  const earliest = Math.min(...versions.map((wear) => wear.wornAt));
  const touched = changes.entries.map((entry) => entry.fragranceId);
  const answers: LedgerEntry[] = [];

  // Most wears come after every measurement, and then no history is read.
  for (const fragranceId of await listMeasuredAfter(tx, touched, earliest)) {
    const before = await getHistory(tx, fragranceId);
    const added = changes.entries.filter((entry) => entry.fragranceId === fragranceId);
    const after = {
      entries: [...before.entries, ...added],
      layerTimes: new Map([...before.layerTimes, ...layerTimesOf(saved)]),
    };
    const drift = findDrift(before, after, { now });
    if (!drift) continue;
    const choice = choices[fragranceId];
    if (!choice) {
      const [fragrance] = await readFragrances(tx, [fragranceId]);
      return { question: { ...drift, name: fragrance!.name } };
    }
    answers.push(answerDrift(drift, choice, after));
  }
  await applyChanges(tx, { ...changes, entries: [...changes.entries, ...answers] });
  return { question: null };
}

function readWorn(tx: Db, layers: WearDraft['layers']): Promise<Fragrance[]> {
  return readFragrances(
    tx,
    layers.map((layer) => layer.fragranceId),
  );
}

function ratesOf(worn: Fragrance[]): (fragranceId: string) => SprayRate {
  return (fragranceId) => {
    const fragrance = worn.find((record) => record.id === fragranceId);
    if (!fragrance) throw new RuleError('One of these fragrances has been deleted.', 'layers');
    return fragrance.sprayRate;
  };
}

function withStatus(saved: Fragrance, status: Status, { now }: Moment): Fragrance {
  return { ...saved, status, updatedAt: nextStamp(now, saved.updatedAt) };
}

function finish(worn: Fragrance[], ids: readonly string[], moment: Moment): Fragrance[] {
  return worn
    .filter(({ id, status }) => status === 'owned' && ids.includes(id))
    .map((saved) => withStatus(saved, 'finished', moment));
}

async function planSave(
  tx: Db,
  id: string,
  draft: WearDraft,
  saved: SavedWear | null,
  moment: Moment,
): Promise<WearChange> {
  const { when, finished = [], ...content } = checked(wearDraft, draft);
  const time = timeOfWear(when, moment, saved?.wear);
  const worn = await readWorn(tx, content.layers);
  const { wear, entries } = writeWear({ ...content, ...time, id }, saved, ratesOf(worn), moment);
  const fragrances = finish(worn, finished, moment);
  return { old: saved?.wear ?? null, changes: { wears: [wear], entries, fragrances } };
}

function planDelete(saved: SavedWear, { now }: Moment): WearChange & { deletedAt: Instant } {
  const { id, updatedAt } = saved.wear;
  const deletedAt = nextStamp(now, updatedAt);
  const tombstones = [{ id, kind: 'wear' as const, deletedAt }];
  return { old: saved.wear, changes: { entries: cancelWear(saved, now), tombstones }, deletedAt };
}

/** A repeat with the same id writes nothing. */
export function logWear(
  store: Store,
  id: string,
  draft: WearDraft,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, moment) => {
    if (await getSavedWear(tx, id)) return { question: null };
    return applyWearChange(tx, await planSave(tx, id, draft, null, moment), choices, moment);
  });
}

/** `change` gets the wear as it is stored then, so that quick taps build on one another. */
export function editWear(
  store: Store,
  id: string,
  change: (saved: Wear) => Partial<WearDraft>,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, moment) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) throw new RuleError('This wear has been deleted.');
    const draft = { ...saved.wear, when: null, ...change(saved.wear) };
    return applyWearChange(tx, await planSave(tx, id, draft, saved, moment), choices, moment);
  });
}

export function deleteWear(
  store: Store,
  id: string,
  choices: LevelChoices = {},
): Promise<WearOutcome> {
  return store.write(async (tx, moment) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return { question: null };
    return applyWearChange(tx, planDelete(saved, moment), choices, moment);
  });
}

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
  return store.write(async (tx, moment) => {
    const saved = await getSavedWear(tx, id);
    if (!saved) return { question: null };
    const finishedSince = (await readWorn(tx, saved.wear.layers)).filter(
      ({ status, updatedAt }) => status === 'finished' && updatedAt >= saved.wear.createdAt,
    );
    const emptied = await emptyAmong(tx, finishedSince);
    const change = planDelete(saved, moment);
    const { question } = await applyWearChange(tx, change, choices, moment);
    if (question) return { question };

    const stillEmpty = await emptyAmong(tx, emptied);
    const fragrances = emptied
      .filter((fragrance) => !stillEmpty.includes(fragrance))
      .map((fragrance) => withStatus(fragrance, 'owned', moment));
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
  return store.write(async (tx, moment) => {
    if (await getSavedWear(tx, undone.wear.id)) return { question: null };
    const worn = await readWorn(tx, undone.wear.layers);
    const { wear, entries } = restoreWear(undone, undone.deletedAt, ratesOf(worn), moment);
    const fragrances = finish(worn, undone.reopenedIds, moment);
    const changes = { wears: [wear], entries, fragrances };
    return applyWearChange(tx, { old: null, changes }, choices, moment);
  });
}
