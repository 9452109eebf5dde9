import { each, groupedBy, LEDGER_BATCH, type Work } from '@/lib/work';

import { derivedId } from '../ids';
import type { Amount, EntryCause, Fragrance, Instant, LedgerEntry } from '../model';
import { balanceOf } from './ledger';
import { isLevel, reckon, restatement } from './levels';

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

/** One side's ledger of a container in a merge, with the stamp of its record. */
export interface SideLedger {
  entries: Entries;
  updatedAt: Instant;
}

function count(entries: Entries, ...causes: EntryCause[]): number {
  return entries.filter(({ cause }) => cause && causes.includes(cause)).length;
}

function initialOf(entries: Entries): LedgerEntry {
  return entries.find(({ kind }) => kind === 'initial')!;
}

/**
 * An old backup is upgraded as it is read, to hold the balance that it had then. That must not move
 * the balance of a side which knows all that the backup does, and is the later of the two.
 */
export function heldThroughMerge(merged: Entries, sides: readonly SideLedger[]): LedgerEntry[] {
  const upgradedOtherwise = ({ entries }: SideLedger): boolean =>
    count(entries, 'upgrade') < count(merged, 'upgrade') ||
    isLevel(initialOf(entries)) !== isLevel(initialOf(merged));
  if (!sides.some(upgradedOtherwise)) return [];

  const facts = (entries: Entries): number =>
    entries.length - count(entries, 'levelFix', 'upgrade');
  const lead = (a: SideLedger, b: SideLedger): number =>
    count(a.entries, 'levelFix') - count(b.entries, 'levelFix') || a.updatedAt - b.updatedAt;
  const [later, other] = sides
    // A side that began as a CSV's copy lacks the real start, however many facts it has.
    .filter(({ entries }) => initialOf(entries).id === initialOf(merged).id)
    .filter(({ entries }) => facts(entries) === facts(merged))
    .sort((a, b) => lead(b, a));
  const stands = later && (!other || lead(later, other) > 0) && upgradedOtherwise(later);
  return stands ? holdingAt(merged, reckon(later.entries).balance) : [];
}
