import type { Amount, LedgerEntry } from '../model';
import type { LedgerHead } from './corrections';
import { balanceOf } from './ledger';
import { reachOf, reckon, type LevelReach } from './levels';

/** What adding some entries makes of a container. */
export interface ActOutcome {
  /** Of all the entries, before any level fix. */
  sum: Amount;
  /** The right balance, with the level kept. */
  balance: Amount;
  reach: LevelReach | null;
}

/**
 * `known` need hold only the entries that state an amount and the chains that `added` continues,
 * since the rest counts the same before and after. Null where that isn't so, because another level
 * takes over among them: then give the whole ledger.
 */
export function outcomeOf(
  head: LedgerHead,
  known: readonly LedgerEntry[],
  added: readonly LedgerEntry[],
  { whole = false } = {},
): ActOutcome | null {
  const [before, after] = [reckon(known), reckon([...known, ...added])];
  const outcome = { sum: head.balance + balanceOf(added), reach: reachOf(before, after) };
  const [from, to] = [before.basis?.place ?? -Infinity, after.basis?.place ?? -Infinity];
  if (whole || to > head.lastAt) return { ...outcome, balance: after.balance };
  return from === to
    ? { ...outcome, balance: head.balance + after.balance - before.balance }
    : null;
}

/** Whether a finished container holds liquid again: it was empty, or some has been put in. */
export function refills(before: Amount, after: Amount, added: readonly LedgerEntry[]): boolean {
  const putIn = added.filter(({ kind, delta }) => kind === 'correction' && delta > 0);
  if (putIn.some(({ cause }) => cause === 'decant')) return true;
  return after > 0 && (before <= 0 || putIn.length > 0);
}
