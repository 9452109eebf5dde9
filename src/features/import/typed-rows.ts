import { excerpt } from '@/domain/import/problems';
import type { Row } from '@/domain/import/row';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { mendedRow } from '@/domain/import/rows/sheet-reader';

/** Finds a row by its number, as it stands after the person's mends. */
export function rowFinder(draft: ImportDraft): (number: number) => Row {
  const rows = new Map(draft.table.rows.map((row) => [row.number, row]));
  return (number) => mendedRow(draft, rows.get(number)!);
}

/** Enough of a row to know it by. */
export function typedName({ layout }: ImportDraft, { cells }: Row): string {
  const name = cells[layout.roles.indexOf('name')] || cells.filter(Boolean).slice(0, 3).join(', ');
  return excerpt(name);
}
