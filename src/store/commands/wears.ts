import { checked } from '@/domain/fields';
import { answerDrift, findDrift, type Drift, type LevelChoice } from '@/domain/measurement';
import type { Changes, LedgerEntry, SprayRate, Wear } from '@/domain/model';
import { nextStamp, type Moment } from '@/domain/moment';
import { RuleError } from '@/domain/rule-error';
import {
  cancelWear,
  layerTimesOf,
  timeOfWear,
  wearDraft,
  writeWear,
  type SavedWear,
  type WearDraft,
} from '@/domain/wears';

import { applyChanges } from '../apply-changes';
import type { Db } from '../driver';
import { getHistory, getSavedWear, listMeasuredAfter } from '../queries/history';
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

async function planSave(
  tx: Db,
  id: string,
  draft: WearDraft,
  saved: SavedWear | null,
  moment: Moment,
): Promise<WearChange> {
  const { when, ...content } = checked(wearDraft, draft);
  const time = timeOfWear(when, moment, saved?.wear);
  const fragranceIds = content.layers.map((layer) => layer.fragranceId);
  const worn = await readFragrances(tx, fragranceIds);
  const rateOf = (fragranceId: string): SprayRate => {
    const fragrance = worn.find((record) => record.id === fragranceId);
    if (!fragrance) throw new RuleError('One of these fragrances has been deleted.', 'layers');
    return fragrance.sprayRate;
  };
  const { wear, entries } = writeWear({ ...content, ...time, id }, saved, rateOf, moment);
  return { old: saved?.wear ?? null, changes: { wears: [wear], entries } };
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
    const deletedAt = nextStamp(moment.now, saved.wear.updatedAt);
    const changes = {
      entries: cancelWear(saved, moment.now),
      tombstones: [{ id, kind: 'wear' as const, deletedAt }],
    };
    return applyWearChange(tx, { old: saved.wear, changes }, choices, moment);
  });
}
