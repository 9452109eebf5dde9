import { each, groupedBy, LEDGER_BATCH, type Work } from '@/lib/work';

import { derivedId } from '../ids';
import type { Amount, Fragrance, LedgerEntry } from '../model';
import { balanceOf } from './ledger';
import { reckon, restatement } from './levels';

// Database 1 and backups 1 and 2 were written before the rule in levels.ts.

type Entries = readonly LedgerEntry[];

/** The restatement that makes this amount the right balance, if it isn't already. */
function holdingAt(entries: Entries, balance: Amount): LedgerEntry[] {
  const { basis, balance: right } = reckon(entries);
  if (!basis || right === balance) return [];
  const level = basis.amount + balance - right;
  const { id, at } = basis.statement;
  const reason = 'Kept the balance through an update';
  const fields = { id: derivedId('upgrade', id, level), at: at + 1, level, reason };
  return [restatement(basis, { ...fields, cause: 'upgrade' })];
}

/** Only its reason said what the size became. */
function asResize(entry: LedgerEntry): LedgerEntry {
  if (entry.kind !== 'correction' || entry.cause || !entry.linkedEntryId) return entry;
  const size = /^Size changed from [\d.]+ ml to (\d+(?:\.\d+)?) ml$/.exec(entry.reason ?? '')?.[1];
  if (!size) return { ...entry, linkedEntryId: null };
  return { ...entry, cause: 'resize', level: Math.round(Number(size) * 100), measuredAt: entry.at };
}

function upgraded(old: Entries, size: Amount | null): LedgerEntry[] {
  const named = old.map(asResize);
  const startedFull = named.some(({ cause }) => cause === 'resize');
  const filledByDecant = named.some(({ cause, delta }) => cause === 'decant' && delta > 0);
  const camePartUsed = ({ kind, level }: LedgerEntry): boolean =>
    kind === 'initial' &&
    level !== null &&
    level < (size ?? Infinity) &&
    !startedFull &&
    !(level === 0 && filledByDecant);
  const entries = named.map((entry) =>
    camePartUsed(entry) ? { ...entry, measuredAt: entry.at } : entry,
  );
  return [...entries, ...holdingAt(entries, balanceOf(old))];
}

/** The entries to save over the old ones or beside them. No amount and no balance changes. */
export function* upgradeLedgers(
  fragrances: readonly Pick<Fragrance, 'id' | 'size'>[],
  entries: Entries,
): Work<LedgerEntry[]> {
  const ledgers = yield* groupedBy(entries, ({ fragranceId }) => fragranceId);
  const changed: LedgerEntry[] = [];
  yield* each(
    fragrances,
    ({ id, size }) => {
      const old = ledgers.get(id) ?? [];
      changed.push(...upgraded(old, size).filter((entry, index) => entry !== old[index]));
    },
    LEDGER_BATCH,
  );
  return changed;
}

function countFacts(entries: Entries): number {
  return entries.filter(({ cause }) => cause !== 'levelFix' && cause !== 'upgrade').length;
}

/**
 * An old backup is upgraded as it is read, to hold the balance that it had then. That must not move
 * the balance of a side which already knows all that the backup does, and more.
 */
export function heldThroughMerge(merged: Entries, sides: readonly Entries[]): LedgerEntry[] {
  const mayBeUpgraded = ({ kind, cause, measuredAt }: LedgerEntry): boolean =>
    cause === 'upgrade' || (kind === 'initial' && measuredAt !== null);
  if (sides.length < 2 || !merged.some(mayBeUpgraded)) return [];
  const facts = countFacts(merged);
  const complete = sides.filter((side) => countFacts(side) === facts);
  return complete.length === 1 ? holdingAt(merged, reckon(complete[0]!).balance) : [];
}
