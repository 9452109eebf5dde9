import type { Amount, Instant, LedgerEntry } from '../model';
import { LEVEL_REASONS } from './corrections';
import type { ReversalFacts } from './ledger';
import { basisOf, isLevel, isRestatement, type Basis } from './levels';

/** An entry as the ledger lists it. Level fixes and restatements have no row. */
export interface StoredRow extends LedgerEntry, ReversalFacts {
  /** The place of the first entry of its chain. */
  rootAt: Instant;
  /** One of a pair that an edit of its wear cancelled. */
  superseded: boolean;
  /** Set while the entry's layer exists. */
  wearId: string | null;
  utcOffset: number | null;
}

export interface LedgerRow extends StoredRow {
  /** Its amount. For a level, all that it takes to get there from the row before. */
  change: Amount;
  /** What the container held at that point. */
  balanceAfter: Amount;
  /** It reverses what lies behind a level, and so leaves the balance as it is. */
  behindLevel: boolean;
  /** An imported level that only says the container is full, or gave way to its real ledger. */
  needless: boolean;
}

/** What the balance was counted from at one place in the ledger. */
function basisAt(statements: readonly LedgerEntry[], at: Instant): Basis | undefined {
  const isStart = (entry: LedgerEntry): boolean => entry.kind === 'initial' && !isLevel(entry);
  return basisOf(statements.filter((e) => e.at <= at || isRestatement(e) || isStart(e)));
}

/** A row that states an amount or reverses such a one, with the basis that held until then. */
export interface Turn {
  row: StoredRow;
  before: Basis | undefined;
}

export function turnsOf(rows: readonly StoredRow[], statements: readonly LedgerEntry[]): Turn[] {
  return rows
    .filter((row) => row.kind !== 'initial' && statements.some(({ id }) => id === row.id))
    .map((row) => {
      const others = statements.filter(({ id }) => id !== row.id);
      return { row, before: basisAt(others, row.at) };
    });
}

/**
 * Works back from the present balance through `rows`, which are newest first. `movedBefore` is, for
 * each turn, the sum of the wears and corrections between the basis before it and its own place.
 */
export function withBalances(
  rows: readonly StoredRow[],
  balance: Amount,
  statements: readonly LedgerEntry[],
  turns: (Turn & { movedBefore: Amount })[],
): LedgerRow[] {
  const full = statements.find(({ kind }) => kind === 'initial')?.level;
  const notLevels = statements.filter((entry) => entry.kind !== 'reversal' && !isLevel(entry));
  let running = balance;
  let place = basisOf(statements)?.place ?? -Infinity;
  return rows.map((row) => {
    const turn = turns.find((candidate) => candidate.row === row);
    const stated = isLevel(row) ? basisOf([row, ...notLevels]) : undefined;
    const stands = stated?.entry === row;
    const balanceAfter = stands ? stated.amount : running;
    const behindLevel = !turn && row.kind !== 'initial' && row.rootAt <= place;
    if (turn) {
      running = (turn.before?.amount ?? 0) + turn.movedBefore;
      place = turn.before?.place ?? -Infinity;
    } else if (row.kind === 'initial') {
      // Before a container came part-used, it held that much and what was used since.
      place = -Infinity;
    } else if (!behindLevel && !row.superseded) {
      running -= row.delta;
    }
    const change = turn ? balanceAfter - running : row.delta;
    const isFull = row.level === full && change === 0 && !row.reversed;
    const needless = row.reason === LEVEL_REASONS.imported && isLevel(row) && (isFull || !stands);
    return { ...row, change, balanceAfter, behindLevel, needless };
  });
}

export type LedgerLine =
  | { type: 'entry'; key: string; row: LedgerRow }
  | { type: 'edits'; key: string; rows: LedgerRow[] };

/** Folds what the edits of one wear superseded into one line, however often it was edited. */
export function foldEdits(rows: readonly LedgerRow[]): LedgerLine[] {
  const lines: LedgerLine[] = [];
  for (const row of rows.filter(({ needless }) => !needless)) {
    const previous = lines.at(-1);
    if (!row.superseded) lines.push({ type: 'entry', key: row.id, row });
    else if (previous?.type === 'edits' && previous.rows[0]?.at === row.at) previous.rows.push(row);
    else lines.push({ type: 'edits', key: row.id, rows: [row] });
  }
  return lines;
}
