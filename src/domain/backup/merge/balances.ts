import type { Stock } from '@/domain/amounts';
import { balanceOf } from '@/domain/ledger/ledger';
import { settledBalance, settlementOf, type Settlement } from '@/domain/ledger/settle';
import { capacityOf } from '@/domain/ledger/size';
import { heldThroughMerge, type SideLedger } from '@/domain/ledger/upgrade';
import type { Amount, Dataset, Fragrance, LedgerEntry } from '@/domain/model';
import { groupedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

/** A balance that a merge would move. */
export interface BalanceChange {
  fragrance: Fragrance;
  /** The balance on this device, or in the backup for a fragrance that only it has. */
  before: Amount;
  after: Stock;
}

export interface MergedLedger extends Settlement, Omit<BalanceChange, 'after'> {
  /** It was finished when it was empty, and the merge gives it liquid. */
  refilled: boolean;
}

type Ledgers = ReadonlyMap<string, SideLedger>;

export function* ledgersOf({ fragrances, entries }: Dataset): Work<Ledgers> {
  const byId = yield* groupedBy(entries, ({ fragranceId }) => fragranceId);
  return new Map(
    fragrances.map(({ id, updatedAt }) => [id, { entries: byId.get(id) ?? [], updatedAt }]),
  );
}

/** Visits each fragrance's merged ledger, with those of the sides that have it. */
function* byLedger<Result>(
  merged: Dataset,
  sides: Ledgers[],
  visit: (entries: readonly LedgerEntry[], sides: SideLedger[], fragrance: Fragrance) => Result[],
): Work<Result[]> {
  const ledgers = yield* ledgersOf(merged);
  const visitOne = (fragrance: Fragrance): Result[] => {
    const holders = sides.flatMap((side) => side.get(fragrance.id) ?? []);
    return visit(ledgers.get(fragrance.id)!.entries, holders, fragrance);
  };
  return (yield* mapped(merged.fragrances, visitOne, LEDGER_BATCH)).flat();
}

export function heldBalances(merged: Dataset, sides: Ledgers[]): Work<LedgerEntry[]> {
  return byLedger(merged, sides, heldThroughMerge);
}

function wasFinishedEmpty({ status, updatedAt }: Fragrance, sides: SideLedger[]): boolean {
  const finishers = sides.filter((side) => status === 'finished' && side.updatedAt === updatedAt);
  return finishers.length > 0 && finishers.every(({ entries }) => balanceOf(entries) <= 0);
}

/** `sides` are the device's ledgers, then the backup's. */
export function settleMerge(merged: Dataset, sides: Ledgers[]): Work<MergedLedger[]> {
  return byLedger(merged, sides, (entries, holders, fragrance) => {
    const earlier = holders.map((side) => side.entries);
    const settlement = settlementOf(entries, earlier);
    const refilled = settlement.balance > 0 && wasFinishedEmpty(fragrance, holders);
    return [{ ...settlement, fragrance, refilled, before: balanceOf(earlier[0]!) }];
  });
}

/** One that is owned again is stamped without the clock, so that both devices write the same. */
export function withStatusFollowed({ fragrance, refilled }: MergedLedger): Fragrance {
  if (!refilled) return fragrance;
  return { ...fragrance, status: 'owned', goneOn: null, updatedAt: fragrance.updatedAt + 1 };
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
    old ? changeOf({ fragrance, before: balanceOf(old.entries), entries }, balanceOf(entries)) : [],
  );
}

/** The balances that a merge will move. */
export function balancesAfter(
  { ledgers }: { ledgers: MergedLedger[] },
  keepLevels: boolean,
): BalanceChange[] {
  return ledgers.flatMap((ledger) => changeOf(ledger, settledBalance(ledger, keepLevels)));
}
