import { revised } from '@/domain/fragrances';
import { answerDrift, findDrift, type Drift, type LevelChoice } from '@/domain/ledger/measurement';
import type { Changes, Fragrance, Instant, LedgerEntry, SprayRate, Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { cancelWear, layerTimesOf, type SavedWear, type WearDraft } from '@/domain/wears/wears';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import { readFragrances } from '../fragrances/commands';
import { getHistory, listMeasuredAfter } from '../ledger/history';

// The steps that the commands on a wear have in common.

/** Answers about measured levels, by fragrance id. */
export type LevelChoices = Record<string, LevelChoice>;

export interface LevelQuestion extends Drift {
  name: string;
}

/** With a question, nothing was written: ask it, and run the command again with the answer. */
export interface WearOutcome {
  question: LevelQuestion | null;
}

export interface WearChange {
  old: Wear | null;
  changes: Changes & { entries: LedgerEntry[] };
}

export async function applyWearChange(
  tx: Db,
  { old, changes }: WearChange,
  choices: LevelChoices,
  { now }: CommandContext,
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

export function readWorn(tx: Db, layers: WearDraft['layers']): Promise<Fragrance[]> {
  return readFragrances(
    tx,
    layers.map((layer) => layer.fragranceId),
  );
}

export function ratesOf(worn: Fragrance[]): (fragranceId: string) => SprayRate {
  return (fragranceId) => {
    const fragrance = worn.find((record) => record.id === fragranceId);
    if (!fragrance) throw new RuleError('One of these fragrances has been deleted.', 'layers');
    return fragrance.sprayRate;
  };
}

export function markFinished(
  worn: Fragrance[],
  ids: readonly string[],
  context: CommandContext,
): Fragrance[] {
  return worn
    .filter(({ id, status }) => status === 'owned' && ids.includes(id))
    .map((saved) => revised(saved, { status: 'finished' }, context));
}

export function planDelete(
  saved: SavedWear,
  { now }: CommandContext,
): WearChange & { deletedAt: Instant } {
  const { id, updatedAt } = saved.wear;
  const deletedAt = nextStamp(now, updatedAt);
  const tombstones = [{ id, kind: 'wear' as const, deletedAt }];
  return { old: saved.wear, changes: { entries: cancelWear(saved, now), tombstones }, deletedAt };
}
