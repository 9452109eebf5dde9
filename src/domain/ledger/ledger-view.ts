import type { Amount, LedgerEntry } from '../model';
import type { ReversalFacts } from './ledger';

export interface LedgerRow extends LedgerEntry, ReversalFacts {
  /** One of a pair that an edit of its wear cancelled. */
  superseded: boolean;
  balanceAfter: Amount;
  /** Set while the entry's layer exists. */
  wearId: string | null;
  utcOffset: number | null;
}

export type LedgerLine =
  | { type: 'entry'; key: string; row: LedgerRow }
  | { type: 'edits'; key: string; rows: LedgerRow[] };

/** Folds what the edits of one wear superseded into one line, however often it was edited. */
export function foldEdits(rows: readonly LedgerRow[]): LedgerLine[] {
  const lines: LedgerLine[] = [];
  for (const row of rows) {
    const previous = lines.at(-1);
    if (!row.superseded) lines.push({ type: 'entry', key: row.id, row });
    else if (previous?.type === 'edits' && previous.rows[0]?.at === row.at) previous.rows.push(row);
    else lines.push({ type: 'edits', key: row.id, rows: [row] });
  }
  return lines;
}
