import type { Stock } from '../amounts';
import type { Amount, LedgerEntry } from '../model';
import type { CommandContext } from '../time/command-context';
import { correction, plainMl, type LedgerHead } from './corrections';
import { countingOf } from './ledger';
import { basisOf, isLevel } from './levels';

// Of a ledger these need only the entries that have a `level`, and their reversals.

type Entries = readonly LedgerEntry[];

export function capacityOf(size: Amount | null, entries: Entries): Omit<Stock, 'balance'> {
  const stated = countingOf(entries).filter(({ level }) => level !== null);
  const resized = stated.some(({ cause }) => cause === 'resize');
  const initial = stated.find(({ kind }) => kind === 'initial');
  return {
    capacity: Math.max(size ?? 0, resized ? 0 : (initial?.level ?? 0)),
    tracked: size !== null && stated.some(({ cause }) => cause !== 'upgrade'),
  };
}

/** How a container began, which decides what a corrected size does. */
export interface Start {
  /** Full: a wrong size made its starting amount wrong. Part-used: the amount was seen. */
  filled: 'full' | 'partUsed' | 'other';
  amount: Amount;
  /** A level has been set since it was added, which leaves the size out of the balance. */
  measured: boolean;
  /** Its size has been corrected. */
  restated: boolean;
}

export function startOf(entries: Entries, size: Amount | null): Start {
  const initial = entries.find(({ kind }) => kind === 'initial');
  const basis = basisOf(entries);
  const measured = basis !== undefined && basis.entry !== initial && isLevel(basis.entry);
  const start = basisOf(entries.filter((entry) => !isLevel(entry)));
  const restated = start?.entry.cause === 'resize';
  if (initial && isLevel(initial)) {
    return { filled: 'partUsed', amount: initial.level, measured, restated };
  }
  const full = restated || (!!initial?.level && initial.level === (size ?? initial.level));
  return { filled: full ? 'full' : 'other', amount: start?.amount ?? 0, measured, restated };
}

/** Whether to ask how much is left, now that a container's size is no longer `from`. */
export function sizeLeavesLevelOpen(
  { filled, measured }: Start,
  from: Amount | null,
  { size, balance }: { size: Amount | null; balance: Amount },
): boolean {
  if (size === null || size === from) return false;
  // A quarter of the wrong size is the wrong amount.
  const doubtful = from === null || filled === 'partUsed';
  return measured ? balance > size : doubtful;
}

/** Restates the starting amount. It moves the balance only while the container has no level. */
export function startRestated(
  head: LedgerHead,
  entries: Entries,
  { amount, reason }: { amount: Amount; reason: string },
  context: CommandContext,
): LedgerEntry {
  const basis = basisOf(entries);
  const delta = basis && isLevel(basis.entry) ? 0 : amount - (basis?.amount ?? 0);
  const entry = correction(head, delta, reason, context);
  return { ...entry, cause: 'resize', level: amount, measuredAt: context.now };
}

/**
 * For a container that came part-used the entry moves nothing, and only stops an initial amount
 * above the new size from counting as a full container.
 */
export function sizeCorrection(
  head: LedgerHead,
  entries: Entries,
  { from, to, correctBalance }: { from: Amount | null; to: Amount | null; correctBalance: boolean },
  context: CommandContext,
): LedgerEntry[] {
  if (to === null || to === from) return [];
  const { filled, amount, measured } = startOf(entries, from);
  const restates =
    filled === 'full' && (correctBalance || measured) && (from !== null || amount !== to);
  if (!restates && !(filled === 'partUsed' && amount > to)) return [];
  const reason = `Size changed ${from === null ? '' : `from ${plainMl(from)} `}to ${plainMl(to)}`;
  return [startRestated(head, entries, { amount: to, reason }, context)];
}
