import type { Tombstone } from '@/domain/model';
import { quickHash } from '@/domain/text/text';

import type { FragranceRow } from '../rows/fragrance-rows';

// A record remembers the row that it last took in, as a mark whose id has a hash for each of four
// cells, and then the end of the record's id. That tells which cells the person has changed since.

/** Of size and amount left, notes, tags and rating. The 8s make the id a UUID of a kind of its own. */
export function cellHashes({ draft, left }: FragranceRow): string[] {
  const [amount, notes, tags, rating] = [
    [draft.size, left].join(),
    draft.notes,
    draft.tags.join().toLowerCase(),
    `${draft.rating}`,
  ].map((text) => quickHash(text).toString(16).padStart(8, '0'));
  return [amount!, notes!.slice(4), `8${tags!.slice(5)}`, `8${rating!.slice(5)}`];
}

export function lastRowMark(row: FragranceRow, recordId: string): string {
  return [...cellHashes(row), recordId.slice(24)].join('-');
}

/** Gives a record's `cellHashes`, or none if no sheet has had it. */
export function lastRows(tombstones: Tombstone[]): (recordId: string) => string[] {
  const marks = tombstones.filter(({ id, kind }) => kind === 'row' && id[14] === '8');
  marks.sort((a, b) => a.deletedAt - b.deletedAt);
  const latest = new Map(marks.map(({ id }) => [id.slice(24), id]));
  return (recordId) => latest.get(recordId.slice(24))?.split('-', 4) ?? [];
}
