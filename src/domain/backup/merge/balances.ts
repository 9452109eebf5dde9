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
