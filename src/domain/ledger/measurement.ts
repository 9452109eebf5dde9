import { levelAnswerId } from '../ids';
import type { Amount, Instant, LedgerEntry } from '../model';
import { balanceOf, chainsOf, newEntry, type Chain, type History } from './ledger';

export type Measurement = LedgerEntry & { level: Amount; measuredAt: Instant };

/** A change has moved a balance away from what was seen in the container. */
export interface Drift {
  fragranceId: string;
  measurement: Measurement;
  /** The balance that agrees with the measurement. */
  keptBalance: Amount;
  /** The balance if the change stands as it is. */
  changedBalance: Amount;
}

export type LevelChoice = 'keep' | 'change';

function isMeasurement(entry: LedgerEntry): entry is Measurement {
  return entry.kind === 'correction' && entry.level !== null && entry.measuredAt !== null;
}

function newestMeasurement(chains: Chain[]): Measurement | undefined {
  let newest: Measurement | undefined;
  for (const { root, counts } of chains) {
    if (!counts || !isMeasurement(root)) continue;
    if (!newest || root.at > newest.at || (root.at === newest.at && root.id > newest.id)) {
      newest = root;
    }
  }
  return newest;
}

export function measurementOf(entries: readonly LedgerEntry[]): Measurement | undefined {
  return newestMeasurement(chainsOf(entries));
}

function comesAfter(entry: LedgerEntry, measurement: Measurement, history: History): boolean {
  if (entry.kind === 'wear') {
    const wornAt = history.layerTimes.get(entry.wearLayerId ?? '') ?? entry.at;
    return wornAt >= measurement.measuredAt;
  }
  return entry.kind === 'correction' && entry.cause !== 'levelFix' && entry.at > measurement.at;
}

/** What the measurement says is in the container now, less what the ledger says. */
function gapFrom(measurement: Measurement, history: History, chains: Chain[]): Amount {
  const since = chains
    .filter(({ root, counts }) => counts && comesAfter(root, measurement, history))
    .map(({ root }) => root);
  return measurement.level + balanceOf(since) - balanceOf(history.entries);
}

interface DriftOptions {
  now: Instant;
  /** Stands in where the ledger has no Set balance, such as the amount a used bottle came with. */
  fallback?: Measurement;
}

/**
 * Only the gap that this change opens is reported. One that was there before comes from a clock
 * that was wrong, and closing it would take the same liquid out twice.
 */
export function findDrift(before: History, after: History, options: DriftOptions): Drift | null {
  const chains = chainsOf(after.entries);
  const measurement = newestMeasurement(chains) ?? options.fallback;
  if (!measurement || measurement.measuredAt > options.now) return null;

  const chainsBefore = chainsOf(before.entries);
  const measuredBefore = newestMeasurement(chainsBefore) ?? options.fallback;
  const oldGap =
    measuredBefore?.id === measurement.id ? gapFrom(measurement, before, chainsBefore) : 0;
  const gap = gapFrom(measurement, after, chains);
  if (gap === oldGap) return null;

  const changedBalance = balanceOf(after.entries);
  const keptBalance = changedBalance + gap - oldGap;
  return { fragranceId: measurement.fragranceId, measurement, keptBalance, changedBalance };
}

/** The correction that records the person's answer, so that no later merge asks again. */
export function answerDrift(drift: Drift, choice: LevelChoice, after: History): LedgerEntry {
  const { measurement, fragranceId } = drift;
  const gap = drift.keptBalance - drift.changedBalance;
  const entryIds = after.entries.map((entry) => entry.id);
  const shared = {
    fragranceId,
    kind: 'correction',
    linkedEntryId: measurement.linkedEntryId ?? measurement.id,
  } as const;

  if (choice === 'keep') {
    return newEntry({
      ...shared,
      id: levelAnswerId('levelFix', gap, entryIds),
      delta: gap,
      at: measurement.at,
      cause: 'levelFix',
      reason: 'Kept the measured level',
    });
  }

  const accepted = { ...measurement, at: measurement.at + 1 };
  // A correction in that same millisecond is no longer after the measurement, so the level takes it in.
  const chains = chainsOf(after.entries);
  const takenIn = gapFrom(measurement, after, chains) - gapFrom(accepted, after, chains);
  const level = measurement.level - gap + takenIn;
  return newEntry({
    ...shared,
    id: levelAnswerId('levelAccepted', level, entryIds),
    delta: 0,
    at: accepted.at,
    level,
    measuredAt: measurement.measuredAt,
    cause: 'levelAccepted',
    reason: 'Accepted a changed level',
  });
}
