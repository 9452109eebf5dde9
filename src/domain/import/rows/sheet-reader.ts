import { unguardFormula } from '@/domain/export/formula-guard';
import { MAX_NOTES_LENGTH } from '@/domain/fields';
import { idOf } from '@/domain/ids';
import type { Dataset, Day } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { cleanText, codePointLength } from '@/domain/text/text';
import type { CommandContext } from '@/domain/time/command-context';
import { localTimeIn } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { flatMapped, mapped, type Work } from '@/lib/work';

import { ratingReader, ratingScale } from '../cells/counts';
import { excerpt, findingsOf, quoted, type Ask, type Findings } from '../findings';
import { HEADING_SEARCH_ROWS, LONGEST_VALUE } from '../limits';
import { filled, unreadable, type CellReader, type Row } from '../row';
import { shapeList } from '../table/lists';
import { columnName, columnTexts } from '../table/table';
import { readHeading, type Heading } from '../vocabulary/headings';
import { ROLE_LABELS, ROLES_OF_KIND, type Layout, type Role } from '../vocabulary/roles';
import { isDitto, isFormulaError, isPlaceholder } from '../vocabulary/value-words';
import type { ImportDraft } from './draft';

const ASIDE_REASONS: Record<NonNullable<Row['aside']>, string> = {
  title: 'This is a title, not a record.',
  headings: 'This belongs to the headings.',
  totals: 'This is a row of totals.',
  group: 'It is a heading for the rows beneath it.',
  house: 'It is the house of the lines beneath it.',
  remark: 'It says more about the line above it.',
};
/** These rows are put to use, so they don't count as left out. */
const USED_ASIDES: readonly Row['aside'][] = ['group', 'house', 'remark'];
const TOO_MANY_CELLS = 'It has more cells than there are columns.';
const DASHES = /^[-–—]*$/;

type NotePart = [columnName: string, text: string];

/** One row being read. What its cells say beyond their values is gathered on the way. */
export interface RowReader {
  number: number;
  group: Row['group'];
  /** The cell in the `nth` column of a role, or ''. */
  text(role: Role, nth?: number): string;
  /** Null for a blank cell. A doubt is reported, and the cell's text is kept in the notes. */
  read<Value>(role: Role, reader: CellReader<Value>, nth?: number): Value | null;
  /** Reports a cell whose value is not taken as it is, and keeps its text in the notes. */
  doubt(role: Role, doubt: string, nth?: number): void;
  report(message: string): void;
  /** The comment, the other columns and what was kept, as far as they fit. So read it last. */
  notes(): string;
}

export interface SheetReader extends Findings {
  draft: ImportDraft;
  /** What the sheet is read against. */
  data: Dataset;
  context: CommandContext;
  /** What earlier imports remembered and, as an old export must not undo a deletion, what was deleted. */
  marks: ReadonlySet<string>;
  today: Day;
  ownExport: boolean;
  /** The sheet's name, and what stands above its rows. */
  titles: string[];
  rows: Row[];
  columnsOf(role: Role): number[];
  columnName(column: number): string;
  heading(role: Role): Heading;
  /** Every filled cell of a role's columns. */
  texts(role: Role): string[];
  /** A row for which `read` throws a RuleError is listed with that reason. */
  readRows<Result>(read: (row: RowReader) => Result[]): Work<Result[]>;
}

/** A row with the person's mends, and without the formula guards of an export. */
function mendedRow({ layout, mends }: ImportDraft, row: Row): Row {
  const mended = mends[row.number];
  const { number, group } = row;
  if (mended) return { number, group, cells: Array.from(mended, (cell = '') => cleanText(cell)) };
  return layout.ownExport
    ? { ...row, cells: row.cells.map(unguardFormula), aside: undefined, group: undefined }
    : row;
}

/** A ditto mark means "the same", and so may the blanks that merged cells leave. */
function filledDown(rows: Row[], column: number, name: string, ask: Ask): Work<Row[]> {
  const records = rows.filter(({ aside }) => !aside);
  const texts = columnTexts(records, column);
  const blanks = records.length - texts.length;
  const first = records.findIndex(({ cells }) => !cells[column]);
  const neverRepeats = texts.every((text, index) => text !== texts[index - 1]);
  const many = blanks * 5 >= records.length;
  const blank =
    first > 0 &&
    neverRepeats &&
    (many || blanks > 1) &&
    ask({
      id: `blank:${column}`,
      row: records[first]!.number,
      text: `Some rows have nothing under ${quoted(name)}. What does that mean?`,
      options: {
        above: ['The same as above', excerpt(texts[first - 1]!)],
        unknown: ['It is not known'],
      },
      assumed: many && blanks > 1 ? 'above' : 'unknown',
    });
  const repeats = remembered((text) => (text ? isDitto(text) : blank === 'above'));
  let above = '';
  return mapped(rows, (row) => {
    if (row.aside) return row;
    const text = row.cells[column]!;
    const isRepeat = above && repeats(text);
    if (!isRepeat) above = text || above;
    return isRepeat ? { ...row, cells: Object.assign([...row.cells], { [column]: above }) } : row;
  });
}

/** Names what doesn't fit, so that no row is lost to a long note. */
function fittedNotes(parts: NotePart[], reports: string[]): string {
  const notes = parts.map(([, text]) => text).join('\n');
  if (notes.length <= MAX_NOTES_LENGTH) return notes;
  let length = -1;
  const cut = parts.filter(([, text]) => (length += codePointLength(text) + 1) > MAX_NOTES_LENGTH);
  const names = cut.map(([name]) => name).join(', ');
  if (names) reports.push(`Notes are cut at 2,000 characters. This doesn’t all fit: ${names}.`);
  return [...notes.slice(0, 2 * MAX_NOTES_LENGTH)].slice(0, MAX_NOTES_LENGTH).join('').trim();
}

export function* sheetReader(
  draft: ImportDraft,
  data: Dataset,
  context: CommandContext,
): Work<SheetReader> {
  const { layout, mends } = draft;
  const width = layout.roles.length;
  const added = ROLES_OF_KIND[layout.kind].map((role, nth) =>
    Object.values(mends).some((cells) => cells?.[width + nth]) ? role : null,
  );
  const labels = added.map((role) => (role ? ROLE_LABELS[role] : ''));
  const table = { ...draft.table, headings: [...draft.table.headings, ...labels] };
  const findings = findingsOf(draft.answers);
  let reading: number | undefined;
  const ask: Ask = (question) => findings.ask({ row: reading, ...question });
  const answered = layout.doubts.map(({ roles, ...question }) => roles[ask(question)]);
  const roles: Layout['roles'] = Object.assign([...layout.roles, ...added], ...answered);
  const columnsOf = remembered((role) =>
    roles.flatMap((given, at) => (given === role ? [at] : [])),
  );
  const nameOf = (column: number): string => excerpt(columnName(table, column), 80);
  const [grouped = width] = columnsOf(layout.kind === 'wears' ? 'day' : 'house');
  const shaped = table.lines ? yield* shapeList(table.lines, ask) : table.rows;
  const mended = yield* mapped(shaped, (row) => mendedRow(draft, row));
  const start = mended.findIndex(({ aside }) => aside !== 'title');
  const titles = mended.slice(0, Math.min(start, HEADING_SEARCH_ROWS));
  const rows =
    grouped >= width || layout.ownExport || (table.isList && layout.kind !== 'wears')
      ? mended
      : yield* filledDown(mended, grouped, nameOf(grouped), ask);
  // The person's comment comes first. Any other column needs its heading to make sense.
  const noted = columnsOf('notes')
    .map((column, nth) => {
      const heading = table.headings[column]!;
      const isComment = !heading || readHeading(heading).roles.includes('notes');
      return { nth, name: nameOf(column), label: isComment ? '' : `${nameOf(column)}: ` };
    })
    .sort((a, b) => +!!a.label - +!!b.label);

  /** By column, so that each reads a text once. */
  const readers: CellReader<unknown>[] = [];
  function rowReader({ number, group, cells: typed }: Row, reports: string[]): RowReader {
    const cells = typed.map((cell, column) => {
      if (layout.ownExport || !roles[column] || !isFormulaError(cell)) return cell;
      reports.push(`${nameOf(column)}: ${quoted(cell)} is a formula’s error, so it is left blank.`);
      return '';
    });
    const kept = new Map<number, NotePart>();
    const text: RowReader['text'] = (role, nth = 0) => {
      const cell = cells[columnsOf(role)[nth] ?? -1] ?? '';
      return !layout.ownExport && DASHES.test(cell) ? '' : cell;
    };
    const doubt: RowReader['doubt'] = (role, message, nth = 0) => {
      const column = columnsOf(role)[nth]!;
      const [name, cell] = [nameOf(column), text(role, nth)];
      const keep = !isPlaceholder(cell);
      if (keep) kept.set(column, [name, `${name}: ${cell}`]);
      reports.push(`${name}: ${quoted(cell)} ${message}${keep ? ' It is kept in the notes.' : ''}`);
    };
    return {
      number,
      group,
      text,
      doubt,
      report: (message) => void reports.push(message),
      read<Value>(role: Role, reader: CellReader<Value>, nth = 0) {
        const typed = text(role, nth);
        if (!typed) return null;
        const tight = typed.length > LONGEST_VALUE ? typed.replace(/\s+/g, ' ') : typed;
        const fits = tight.length <= LONGEST_VALUE || role === 'tags';
        const read = (readers[columnsOf(role)[nth]!] ??= remembered(reader)) as CellReader<Value>;
        const cell = fits ? read(tight) : unreadable('is too long.');
        if (cell.doubt) doubt(role, cell.doubt, nth);
        return cell.value;
      },
      notes() {
        const written = noted.flatMap(({ nth, name, label }): NotePart[] =>
          text('notes', nth) ? [[name, label + text('notes', nth)]] : [],
        );
        return fittedNotes([...written, ...kept.values()], reports);
      },
    };
  }

  // A comment takes what spills over. Elsewhere a stray separator has moved the cells.
  const spillsIntoNotes = roles[width - 1] === 'notes' && !layout.extras.at(-1);
  const kinds = layout.ownExport ? ['row', 'fragrance'] : ['row'];
  return {
    ...findings,
    draft,
    data,
    context,
    marks: new Set(data.tombstones.filter(({ kind }) => kinds.includes(kind)).map(idOf)),
    ask,
    today: localTimeIn(context.zone, context.now).day,
    rows,
    columnsOf,
    ownExport: layout.ownExport,
    titles: [draft.sheetName, ...titles.map(({ cells }) => excerpt(filled(cells).join(' '), 99))],
    columnName: nameOf,
    heading: (role) => readHeading(table.headings[columnsOf(role)[0] ?? -1] ?? ''),
    texts: (role) => columnsOf(role).flatMap((column) => columnTexts(rows, column)),
    readRows: (read) =>
      flatMapped(rows, (row) => {
        const reports = row.overflows ? ['Its extra cells were added to the notes.'] : [];
        reading = row.number;
        try {
          if (mends[row.number] === null) throw new RuleError('You left this row out.');
          if (row.aside) throw new RuleError(ASIDE_REASONS[row.aside]);
          if (row.overflows && !spillsIntoNotes) throw new RuleError(TOO_MANY_CELLS);
          const result = read(rowReader(row, reports));
          for (const message of reports) findings.tell(row.number, 'changed', message);
          return result;
        } catch (error) {
          if (!(error instanceof RuleError)) throw error;
          findings.tell(
            row.number,
            USED_ASIDES.includes(row.aside) ? 'note' : 'skipped',
            error.message,
          );
          return [];
        }
      }),
  };
}

/** Reads the sheet's ratings to the nearest `step` of a star. */
export function starsReader(sheet: SheetReader, step: number): CellReader<number> {
  const scale = ratingScale(sheet.texts('rating'), sheet.heading('rating'), sheet.ask);
  if (scale !== 5) sheet.note(`Ratings out of ${scale} become stars out of 5.`);
  return ratingReader(scale, step);
}
