import { LEDGER_BATCH, mapped, type Work } from '@/lib/work';

import type { Amount, LedgerEntry } from '../model';
import type { CommandContext } from '../time/command-context';
import { changedLevel, levelFix, reachOf, reckon, type LevelReach } from './levels';

/** A container's ledger as an import or a merge leaves it, before the last step. */
export interface Settlement {
  entries: readonly LedgerEntry[];
  /** With its level kept. */
  balance: Amount;
  fix: LedgerEntry[];
  reach: LevelReach | null;
}

/** `earlier` are the ledgers that `entries` grew from. The one that states the level is compared. */
export function settlementOf(
  entries: readonly LedgerEntry[],
  earlier: readonly (readonly LedgerEntry[])[],
): Settlement {
  const after = reckon(entries);
  const statementId = after.basis?.statement.id;
  const before = earlier.find((ledger) => ledger.some(({ id }) => id === statementId));
  const grown = before && before.length < entries.length && after.basis!.place > -Infinity;
  return {
    entries,
    balance: after.balance,
    fix: levelFix(entries, after),
    reach: grown ? reachOf(reckon(before), after) : null,
  };
}

/** How many levels the switch in a preview is about. */
export function countReached(settlements: readonly Settlement[]): number {
  return settlements.filter(({ reach }) => reach).length;
}

export function settledBalance({ balance, reach }: Settlement, keepLevels: boolean): Amount {
  return keepLevels || !reach ? balance : balance + reach.shift;
}

/** The entries that end an import or a merge. */
export function* settleAll(
  settlements: readonly Settlement[],
  keepLevels: boolean,
  context: CommandContext,
): Work<LedgerEntry[]> {
  const settle = ({ entries, fix, reach }: Settlement): LedgerEntry[] => {
    if (keepLevels || !reach) return fix;
    const changed = changedLevel(reach, context);
    return [changed, ...levelFix([...entries, changed])];
  };
  return (yield* mapped(settlements, settle, LEDGER_BATCH)).flat();
}
