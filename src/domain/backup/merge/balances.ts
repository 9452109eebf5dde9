import type { Stock } from '@/domain/amounts';
import { resizesOf } from '@/domain/ledger/corrections';
import { balanceOf, chainsOf, type History } from '@/domain/ledger/ledger';
import { answerDrift, findDrift, measurementOf, type Drift } from '@/domain/ledger/measurement';
import type { Amount, Dataset, Fragrance, Instant, LedgerEntry } from '@/domain/model';
import { byLayer } from '@/domain/wears/by-layer';
import { each, flatMapped, groupedBy, LEDGER_BATCH, type Work } from '@/lib/work';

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

function* historiesOf({ entries, wears }: Dataset): Work<Map<string, History>> {
  const layerTimes = yield* byLayer(wears, (_, { wornAt }) => wornAt);
  const histories = new Map<string, History>();
  const ledgers = yield* groupedBy(entries, ({ fragranceId }) => fragranceId);
  ledgers.forEach((ledger, id) => histories.set(id, { entries: ledger, layerTimes }));
  return histories;
}

function stockOf({ size }: Fragrance, { entries }: History): Stock {
  const initial = entries.find(({ kind }) => kind === 'initial')!;
  const largest = Math.max(size ?? 0, initial.level ?? 0);
  const hasLevel = (): boolean => chainsOf(entries).some((c) => c.counts && c.root.level !== null);
  return {
    balance: balanceOf(entries),
    capacity: largest === size || resizesOf(entries).length === 0 ? largest : (size ?? 0),
    tracked: size !== null && (initial.level !== null || hasLevel()),
  };
}

/** How far a ledger is from its own measurement. Only a wrong clock leaves it anywhere but 0. */
function gapOf(history: History): Amount {
  const drift = findDrift({ ...history, entries: [] }, history, { now: Infinity });
  return drift ? drift.keptBalance - drift.changedBalance : 0;
}

function truerFirst(a: History, b: History): number {
  const [gapOfA, gapOfB] = [gapOf(a), gapOf(b)];
  return Math.abs(gapOfA) - Math.abs(gapOfB) || gapOfA - gapOfB;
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
    .sort(truerFirst);
  return findDrift(holder ?? { ...after, entries: [] }, after, { now });
}

function levelDrift(drift: Drift, { name }: Fragrance, history: History): LevelDrift {
  return {
    ...drift,
    name,
    answer: (keep) => answerDrift(drift, keep ? 'keep' : 'change', history),
  };
}

export function* compareBalances(
  { device, backup, merged }: Record<'device' | 'backup' | 'merged', Dataset>,
  now: Instant,
): Work<{ balances: BalanceChange[]; drifts: LevelDrift[] }> {
  const sidesHistories = [yield* historiesOf(device), yield* historiesOf(backup)];
  const mergedHistories = yield* historiesOf(merged);
  const balances: BalanceChange[] = [];
  const drifts: LevelDrift[] = [];

  yield* each(
    merged.fragrances,
    (fragrance) => {
      const history = mergedHistories.get(fragrance.id)!;
      const sides = sidesHistories.flatMap((histories) => histories.get(fragrance.id) ?? []);
      const drift = driftOf(sides, history, now);
      if (drift) drifts.push(levelDrift(drift, fragrance, history));
      const before = balanceOf(sides[0]!.entries);
      const after = stockOf(fragrance, history);
      if (after.tracked && (drift || after.balance !== before)) {
        balances.push({ fragrance, before, after });
      }
    },
    LEDGER_BATCH,
  );
  return { balances, drifts };
}

/** The balances that move when `next` takes the place of `present`. */
export function* balancesBetween(present: Dataset, next: Dataset): Work<BalanceChange[]> {
  const [old, fresh] = [yield* historiesOf(present), yield* historiesOf(next)];
  return yield* flatMapped(next.fragrances, (fragrance) => {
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
