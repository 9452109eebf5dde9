import { cleanText } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { mapped, type Work } from '@/lib/work';

import { detailsOf, hasHouse } from '../cells/names';
import { findingsOf } from '../findings';
import { checkRowCount, HEADING_SEARCH_ROWS } from '../limits';
import { filled, shareOf, type Row } from '../row';
import {
  headingScore,
  headsLists,
  isTagWord,
  isTotalsWord,
  readHeading,
  unitsOfWord,
} from '../vocabulary/headings';
import { groupIn, groupOf, isWellKnownHouse } from '../vocabulary/value-words';
import { shapeList } from './lists';

export interface Table {
  /** One for each column, and blank where there is none. */
  headings: string[];
  hasHeadings: boolean;
  /** Its columns were made from the lines of a list. */
  isList: boolean;
  /** Those lines, if they raised a question. They are shaped again with the answers. */
  lines?: Row[];
  /** Every row that isn't empty, but for the headings. */
  rows: Row[];
}

const SAMPLE_ROWS = 200;
const isFigure = (text: string): boolean => /^\W*\d/.test(text);

/** Headings in a language that we don't know still stand as words above columns of figures. */
function standsOut([first, ...others]: Row[]): boolean {
  if (!first || first.cells.some((cell) => isFigure(cell) || isWellKnownHouse(cell))) return false;
  return first.cells.some((cell, column) => {
    const texts = columnTexts(others, column);
    if (!cell || texts.includes(cell)) return false;
    const { whole, roles } = readHeading(cell);
    return (
      (whole && roles.includes('name')) || (texts.length > 1 && shareOf(texts, isFigure) > 0.8)
    );
  });
}

/** The index of the row that names most columns, or -1. */
function headingIndex(rows: Row[]): number {
  const top = rows.slice(0, HEADING_SEARCH_ROWS);
  // "Chanel, No. 5, Parfum, Bottle, Owned" has three words that could be headings.
  const scores = top.map(({ cells }) =>
    cells.some(isWellKnownHouse) || shareOf(filled(cells), isFigure) > 0.7
      ? 0
      : headingScore(cells),
  );
  const best = Math.max(...scores);
  if (best > 1) return scores.indexOf(best);
  const width = Math.max(...top.map(({ cells }) => filled(cells).length));
  const first = top.findIndex(({ cells }) => filled(cells).length * 2 > width);
  return standsOut(rows.slice(first, SAMPLE_ROWS)) ? first : -1;
}

function isUnitsRow({ cells }: Row): boolean {
  const isUnit = (cell: string): boolean => unitsOfWord(cell).length > 0;
  const isHint = (cell: string): boolean =>
    /^([^\p{L}\d]*|\(.*\)|\[.*\]|[dmyjt./-]+)$/iu.test(cell);
  return cells.some(isUnit) && cells.every((cell) => isUnit(cell) || isHint(cell));
}

function isTotalsRow(cells: string[]): boolean {
  const labels = cells.filter((cell) => cell.length > 1 && !isFigure(cell));
  return labels.length === 1 && isTotalsWord(labels[0]!.replace(/[\d(].*/, ''));
}

function fitted(row: Row, width: number): Row {
  const cells = Array.from({ length: width }, (_, column) => row.cells[column] ?? '');
  const rest = filled(row.cells.slice(width));
  if (!rest.length) return { ...row, cells };
  cells[width - 1] = filled([cells[width - 1]!, ...rest]).join(', ');
  return { ...row, cells, overflows: true };
}

/** Marks totals and repeated headings. A second table may have its columns in another order. */
function withAsides(rows: Row[], headings: string[]): Work<Row[]> {
  const names = headings.map((heading) => heading.toLowerCase());
  const isHeading = (cell: string): boolean => !cell || names.includes(cell.toLowerCase());
  let order: number[] | null = null;
  return mapped(rows, (row): Row => {
    if (row.aside) return row;
    if (row.cells.every(isHeading) && (names.length < 2 || filled(row.cells).length > 1)) {
      const again = row.cells.map((cell) => cell.toLowerCase());
      const moved = again.some((name, column) => name && name !== names[column]);
      const found = names.map((name) => again.indexOf(name));
      order = moved && new Set([-1, ...found]).size > found.length ? found : null;
      return { ...row, aside: 'headings' };
    }
    const cells = order?.map((column) => row.cells[column]!) ?? row.cells;
    return { ...row, cells, aside: isTotalsRow(cells) ? 'totals' : undefined };
  });
}

/** Lists that stand side by side become one, whose lines are numbered anew. */
function stacked([heads, ...rows]: Row[]): Row[] {
  return heads!.cells
    .flatMap((head, column) => (head ? [`${head}:`, ...columnTexts(rows, column)] : []))
    .map((text, index) => ({ number: index + 1, cells: [text] }));
}

function detailKind(cell: string): string {
  const details = cell.length < 40 && detailsOf(cell.replace(/^(30|50|75|100|125|200)$/, '$& ml'));
  return Object.keys(details || {})[0] ?? '';
}

/** Typed rows leave out what they don't know, so a size can stand in any column after the name. */
function aligned(rows: Row[]): Row[] {
  const kindOf = remembered(detailKind);
  const top = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.slice(2).map(kindOf));
  const kinds = filled([...new Set(top.flat())]);
  const places = (kind: string): number[] =>
    top.map((row) => row.indexOf(kind)).filter((at) => at >= 0);
  // Two sizes in a row are a size and an amount left, each in its own column.
  const hasTwo = top.map(filled).some((row) => new Set(row).size < row.length);
  if (hasTwo || kinds.every((kind) => new Set(places(kind)).size === 1)) return rows;
  return rows.map(({ number, cells: [first = '', second = '', ...rest] }) => {
    const details = kinds.map((kind) => rest.find((cell) => kindOf(cell) === kind) ?? '');
    const others = rest.filter((cell) => !details.includes(cell));
    return { number, cells: [first, second, ...details, ...others] };
  });
}

/** Hands a heading such as "Decants" or "Sold" down to the rows beneath it, as far as the next. */
function withGroups(rows: Row[]): Work<Row[]> {
  let group: string | undefined;
  return mapped(rows, (row, index): Row => {
    const [only = '', another] = filled(row.cells);
    const followsGap = row.number - 1 !== rows[index - 1]?.number;
    const isSetOff = !another && (followsGap || only.endsWith(':') || isTagWord(only));
    // After a gap, "Dior - Wanted" is still a fragrance.
    const named = another ? undefined : isSetOff && !hasHouse(only) ? groupIn(only) : groupOf(only);
    if (!named && !(group && isSetOff)) return group ? { ...row, group } : row;
    group = named;
    return { ...row, aside: named ? 'group' : 'title' };
  });
}

/** Finds the table in a sheet. `hasHeadings` is the person's word, where the guess was wrong. */
export function* findTable(sheet: Row[], hasHeadings?: boolean): Work<Table> {
  const isGrid = hasHeadings === undefined && headsLists(sheet[0]?.cells, sheet[1]?.cells);
  if (isGrid || (!hasHeadings && sheet.every(({ cells }) => filled(cells).length < 2))) {
    const lines = isGrid ? stacked(sheet) : sheet;
    checkRowCount(lines.length);
    const { ask, questions } = findingsOf({});
    const rows = yield* shapeList(lines, ask);
    const isDiary = columnTexts(rows, 0).length * 2 > columnTexts(rows, 2).length;
    const headings = [isDiary ? 'Date' : 'Acquired', 'House', 'Name', 'Tags', 'Notes'];
    return { headings, hasHeadings: false, isList: true, rows, ...(questions.size && { lines }) };
  }
  const rows = yield* mapped(sheet, ({ number, cells }): Row => ({
    number,
    cells: cells.map((cell) => cell && cleanText(cell)),
  }));
  const found = hasHeadings === false ? -1 : headingIndex(rows);
  const at = hasHeadings ? Math.max(0, found) : found;
  const units = at >= 0 && rows[at + 1] && isUnitsRow(rows[at + 1]!) ? rows[at + 1]!.cells : null;
  const lines = at < 0 ? aligned(rows) : rows.slice(at + 1);
  if (units) lines[0] = { ...lines[0]!, aside: 'headings' };
  yield 0.4;
  const body = yield* withGroups(lines);

  const typed = rows[at]?.cells ?? [];
  const room = sheet[at]?.width ?? Infinity;
  const widest = body.reduce((most, { cells }) => Math.max(most, cells.length), typed.length);
  // A few long rows have a stray separator. Many mean a column that has no heading.
  const isRagged = shareOf(body, ({ cells }) => cells.length > room) <= 0.5;
  const width = isRagged ? Math.min(room, widest) : widest;
  checkRowCount(body.length, width);

  const headings = Array.from({ length: width }, (_, column) => {
    // A heading that is merged over two rows stands in the upper one.
    const upper = filled(rows[at - 1]?.cells ?? []).length > 1 && rows[at - 1]!.cells[column];
    const unit = units?.[column] && unitsOfWord(units[column]).length ? units[column] : '';
    return filled([typed[column] || upper || '', unit])
      .join(' ')
      .replace(/\s+/g, ' ');
  });
  const titles = rows
    .slice(0, Math.max(0, at))
    .map((row): Row => ({ ...fitted(row, width), aside: 'title' }));
  const records = yield* withAsides(yield* mapped(body, (row) => fitted(row, width)), headings);
  return { headings, hasHeadings: at >= 0, isList: false, rows: [...titles, ...records] };
}

/** The filled cells of a column, from rows that are records. */
export function columnTexts(rows: readonly Row[], column: number, limit = Infinity): string[] {
  const texts: string[] = [];
  for (const { cells, aside } of rows) {
    if (!aside && cells[column] && texts.push(cells[column]) >= limit) break;
  }
  return texts;
}

/** The heading, or the letter that a spreadsheet gives the column. */
export function columnName({ headings }: Table, column: number): string {
  const letter = (index: number): string => String.fromCharCode(65 + (index % 26));
  return (
    headings[column] ||
    `Column ${column < 26 ? '' : letter(Math.floor(column / 26) - 1)}${letter(column)}`
  );
}
