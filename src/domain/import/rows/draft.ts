import { RuleError } from '@/domain/rule-error';
import type { Work } from '@/lib/work';

import { guessLayout } from '../columns/guess-layout';
import type { Source } from '../files/open-file';
import type { Answers } from '../findings';
import { EMPTY_FILE, HEADING_SEARCH_ROWS } from '../limits';
import type { Mends, Sheet, Targets } from '../row';
import { findTable, type Table } from '../table/table';
import { layoutGap, type Layout } from '../vocabulary/roles';
import { groupIn, statusesOfWord } from '../vocabulary/value-words';

/** A sheet with all that the person has said about it. The preview and the import both follow from it. */
export interface ImportDraft {
  sheetName: string;
  table: Table;
  layout: Layout;
  answers: Answers;
  mends: Mends;
  targets: Targets;
  /** The rows to add though they are here already. */
  anyway: readonly number[];
}

export function* draftOf({ name, rows }: Sheet, hasHeadings?: boolean): Work<ImportDraft> {
  const table = yield* findTable(rows, hasHeadings);
  yield 0.9;
  const layout = guessLayout(table);
  return { sheetName: name, table, layout, answers: {}, mends: {}, targets: {}, anyway: [] };
}

/** A collection comes before its wears, and both before what is sold, a wish list or a cover sheet. */
function* sheetRank({ name, rows }: Sheet): Work<number> {
  const { table, layout } = yield* draftOf({ name, rows: rows.slice(0, 2 * HEADING_SEARCH_ROWS) });
  if (layoutGap(layout) || table.rows.every(({ aside }) => aside)) return 0;
  if (/wish|want|wunsch|souhait|deseo|desider/i.test(name)) return 1;
  if (statusesOfWord(groupIn(name) ?? '').some((status) => status !== 'owned')) return 1.5;
  return !table.hasHeadings ? 2 : layout.kind === 'wears' ? 3 : 4;
}

/** The draft to start from. Refuses a file that has nothing to import. */
export function* firstDraft({ sheets }: Source): Work<ImportDraft> {
  const ranks: number[] = [];
  for (const sheet of sheets) ranks.push(sheets.length > 1 ? yield* sheetRank(sheet) : 0);
  const sheet = sheets[ranks.indexOf(Math.max(...ranks))];
  if (!sheet?.rows.length) throw new RuleError(EMPTY_FILE);
  const draft = yield* draftOf(sheet);
  if (draft.table.rows.every(({ aside }) => aside)) {
    throw new RuleError('This file has headings but no rows. Export it again, or choose another.');
  }
  return draft;
}
