import type { Stock } from '../amounts';
import { balanceOf, chainsOf, type History } from '../ledger';
import { answerDrift, findDrift, measurementOf, type Drift } from '../measurement';
import type { Amount, Dataset, Fragrance, Instant, LedgerEntry } from '../model';
import { layerTimesOf } from '../wears';

/** A balance that a merge would move. */
export interface BalanceChange {
  fragrance: Fragrance;
  /** The balance on this device, or in the backup for a fragrance that only it has. */
  before: Amount;
  /** If no measured level is kept. */
  after: Stock;
}

/** A measured level that a merge would move, with the entry that each answer writes. */
export interface LevelDrift extends Drift {
  name: string;
  answer(keep: boolean): LedgerEntry;
}

function historiesOf({ entries, wears }: Dataset): Map<string, History> {
  const layerTimes = layerTimesOf(wears);
  const histories = new Map<string, History & { entries: LedgerEntry[] }>();
  for (const entry of entries) {
    const history = histories.get(entry.fragranceId);
    if (history) history.entries.push(entry);
    else histories.set(entry.fragranceId, { entries: [entry], layerTimes });
  }
  return histories;
}

function stockOf({ size }: Fragrance, { entries }: History): Stock {
  const initial = entries.find(({ kind }) => kind === 'initial')!;
  const hasLevel = (): boolean => chainsOf(entries).some((c) => c.counts && c.root.level !== null);
  return {
    balance: balanceOf(entries),
    capacity: Math.max(size ?? 0, initial.level ?? 0),
    tracked: size !== null && (initial.level !== null || hasLevel()),
  };
}

/** How far a ledger is from its own measurement. Only a wrong clock leaves it anywhere but 0. */
function gapOf(history: History): Amount {
  const drift = findDrift({ ...history, entries: [] }, history, { now: Infinity });
  return drift ? drift.keptBalance - drift.changedBalance : 0;
}

/**
 * Against the side that holds the winning measurement. If both do, it is the one that is truer to
 * it: two devices that each kept their own gap would undo each other's level fixes for ever.
 */
function driftOf(sides: History[], after: History, now: Instant): Drift | null {
  if (!after.entries.some(({ measuredAt }) => measuredAt !== null)) return null;
  const measurementId = measurementOf(after.entries)?.id;
  const [holder] = sides
    .filter(({ entries }) => measurementOf(entries)?.id === measurementId)
    .map((history) => ({ history, gap: gapOf(history) }))
    .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap) || a.gap - b.gap);
  return findDrift(holder?.history ?? { ...after, entries: [] }, after, { now });
}

export function compareBalances(
  { device, backup, merged }: Record<'device' | 'backup' | 'merged', Dataset>,
  now: Instant,
): { balances: BalanceChange[]; drifts: LevelDrift[] } {
  const sidesHistories = [historiesOf(device), historiesOf(backup)];
  const mergedHistories = historiesOf(merged);
  const balances: BalanceChange[] = [];
  const drifts: LevelDrift[] = [];

  for (const fragrance of merged.fragrances) {
    const history = mergedHistories.get(fragrance.id)!;
    const sides = sidesHistories.flatMap((histories) => histories.get(fragrance.id) ?? []);
    const drift = driftOf(sides, history, now);
    if (drift) {
      const answer = (keep: boolean): LedgerEntry =>
        answerDrift(drift, keep ? 'keep' : 'change', history);
      drifts.push({ ...drift, name: fragrance.name, answer });
    }
    const before = balanceOf(sides[0]!.entries);
    const after = stockOf(fragrance, history);
    if (after.tracked && (drift || after.balance !== before)) {
      balances.push({ fragrance, before, after });
    }
  }
  return { balances, drifts };
}

/** The balances that move when `next` takes the place of `present`. */
export function balancesBetween(present: Dataset, next: Dataset): BalanceChange[] {
  const [old, fresh] = [historiesOf(present), historiesOf(next)];
  return next.fragrances.flatMap((fragrance) => {
    const history = old.get(fragrance.id);
    if (!history) return [];
    const before = balanceOf(history.entries);
    const after = stockOf(fragrance, fresh.get(fragrance.id)!);
    return after.tracked && after.balance !== before ? { fragrance, before, after } : [];
  });
}

/** The balances that will really move, once the measured levels are kept or not. */
export function balancesAfter(
  { balances, drifts }: { balances: BalanceChange[]; drifts: LevelDrift[] },
  changedLevels: ReadonlySet<string>,
): BalanceChange[] {
  const kept = new Map(drifts.map(({ fragranceId, keptBalance }) => [fragranceId, keptBalance]));
  for (const id of changedLevels) kept.delete(id);
  return balances
    .map(({ fragrance, before, after }) => {
      const balance = kept.get(fragrance.id) ?? after.balance;
      return { fragrance, before, after: { ...after, balance } };
    })
    .filter(({ before, after }) => after.balance !== before);
}
