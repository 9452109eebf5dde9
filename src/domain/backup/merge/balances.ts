import type { Stock } from '@/domain/amounts';
import { balanceOf } from '@/domain/ledger/ledger';
import { settledBalance, settlementOf, type Settlement } from '@/domain/ledger/settle';
import { capacityOf } from '@/domain/ledger/size';
import { heldThroughMerge } from '@/domain/ledger/upgrade';
import type { Amount, Dataset, Fragrance, LedgerEntry } from '@/domain/model';
import { groupedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

/** A balance that a merge would move. */
export interface BalanceChange {
  fragrance: Fragrance;
  /** The balance on this device, or in the backup for a fragrance that only it has. */
  before: Amount;
  after: Stock;
}

export type MergedLedger = Settlement & Omit<BalanceChange, 'after'>;

type Ledgers = ReadonlyMap<string, LedgerEntry[]>;

export function ledgersOf({ entries }: Dataset): Work<Ledgers> {
  return groupedBy(entries, ({ fragranceId }) => fragranceId);
}

/** Visits each fragrance's merged ledger, with those of the sides that have it. */
function* byLedger<Result>(
  merged: Dataset,
  sides: Ledgers[],
  visit: (entries: LedgerEntry[], earlier: LedgerEntry[][], fragrance: Fragrance) => Result[],
): Work<Result[]> {
  const ledgers = yield* ledgersOf(merged);
  const visitOne = (fragrance: Fragrance): Result[] => {
    const earlier = sides.map((side) => side.get(fragrance.id)).filter((side) => !!side);
    return visit(ledgers.get(fragrance.id)!, earlier, fragrance);
  };
  return (yield* mapped(merged.fragrances, visitOne, LEDGER_BATCH)).flat();
}

export function heldBalances(merged: Dataset, sides: Ledgers[]): Work<LedgerEntry[]> {
  return byLedger(merged, sides, heldThroughMerge);
}

/** `sides` are the device's ledgers, then the backup's. */
export function settleMerge(merged: Dataset, sides: Ledgers[]): Work<MergedLedger[]> {
  return byLedger(merged, sides, (entries, earlier, fragrance) => [
    { ...settlementOf(entries, earlier), fragrance, before: balanceOf(earlier[0]!) },
  ]);
}

/** The merged fragrances, each owned again if it was finished empty and now holds liquid. */
export function* withRefilledOwned(
  ledgers: MergedLedger[],
  sides: Dataset[],
  sideLedgers: Ledgers[],
): Work<Fragrance[]> {
  const stamps = sides.map(({ fragrances }) => new Map(fragrances.map((f) => [f.id, f.updatedAt])));
  return yield* mapped(ledgers, ({ fragrance, balance }) => {
    const { id, status, updatedAt } = fragrance;
    if (status !== 'finished' || balance <= 0) return fragrance;
    const finishers = sideLedgers.filter((_, nth) => stamps[nth]!.get(id) === updatedAt);
    const wasEmpty =
      finishers.length > 0 && finishers.every((side) => balanceOf(side.get(id)!) <= 0);
    // Stamped without the clock, so that both devices write the same record.
    return wasEmpty
      ? { ...fragrance, status: 'owned', goneOn: null, updatedAt: updatedAt + 1 }
      : fragrance;
  });
}

function changeOf(
  { fragrance, before, entries }: Pick<MergedLedger, 'fragrance' | 'before' | 'entries'>,
  balance: Amount,
): BalanceChange[] {
  if (balance === before) return [];
  const after = { ...capacityOf(fragrance.size, entries), balance };
  return after.tracked ? [{ fragrance, before, after }] : [];
}

/** The balances that move when `next` takes the place of `present`. */
export function* balancesBetween(present: Dataset, next: Dataset): Work<BalanceChange[]> {
  return yield* byLedger(next, [yield* ledgersOf(present)], (entries, [old], fragrance) =>
    old ? changeOf({ fragrance, before: balanceOf(old), entries }, balanceOf(entries)) : [],
  );
}

/** The balances that a merge will move. */
export function balancesAfter(
  { ledgers }: { ledgers: MergedLedger[] },
  keepLevels: boolean,
): BalanceChange[] {
  return ledgers.flatMap((ledger) => changeOf(ledger, settledBalance(ledger, keepLevels)));
}
