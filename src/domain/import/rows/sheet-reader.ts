import { unguardFormula } from '@/domain/export/formula-guard';
import type { Day } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { cleanText } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { optionsOf } from '@/lib/options';
import { flatMapped, mapped, type Work } from '@/lib/work';

import type { CellReader } from '../cells/cell';
import { quoted, type Problem } from '../problems';
import type { Ask } from '../questions';
import type { Row } from '../row';
import { columnName, columnTexts } from '../table/table';
import { readHeading, type Heading } from '../vocabulary/headings';
import type { Role } from '../vocabulary/roles';
import { isDitto, isFormulaError, isPlaceholder } from '../vocabulary/value-words';
import type { ImportDraft } from './draft';

const ASIDE_REASONS: Record<NonNullable<Row['aside']>, string> = {
  title: 'This is a title, not a record.',
  headings: 'This belongs to the headings.',
  totals: 'This is a row of totals.',
  group: 'This is a heading for the rows beneath it.',
};
const DASHES = /^[-–—]*$/;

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
  /** The notes columns, then what was kept. So read it last. */
  notes(): string;
}

export interface SheetReader {
  ask: Ask;
  today: Day;
  ownExport: boolean;
  rows: Row[];
  problems: Problem[];
  columnsOf(role: Role): number[];
  columnName(column: number): string;
  heading(role: Role): Heading;
  /** Every filled cell of a role's columns. */
  texts(role: Role): string[];
  /** A row for which `read` throws a RuleError is listed with that reason. */
  readRows<Result>(read: (row: RowReader) => Result[]): Work<Result[]>;
}

/** A row with the person's mends, and without the formula guards of an export. */
export function mendedRow({ layout, mends }: ImportDraft, row: Row): Row {
  const mended = mends[row.number];
  if (mended) return { number: row.number, group: row.group, cells: mended.map(cleanText) };
  return layout.ownExport
    ? { ...row, cells: row.cells.map(unguardFormula), aside: undefined, group: undefined }
    : row;
}

function withCell(row: Row, column: number, text: string): Row {
  return { ...row, cells: row.cells.map((cell, index) => (index === column ? text : cell)) };
}

function withoutDittos(rows: Row[], column: number): Work<Row[]> {
  const repeats = remembered((text) => /^("|''|[”„〃])$/.test(text) || isDitto(text));
  let above = '';
  return mapped(rows, (row) => {
    const text = row.cells[column];
    if (row.aside || !text) return row;
    if (above && repeats(text)) return withCell(row, column, above);
    above = text;
    return row;
  });
}

/** Merged cells, and the habit of naming a house or a day once, leave blanks that mean "the same". */
function* fillDown(rows: Row[], column: number, name: string, ask: Ask): Work<Row[]> {
  const records = rows.filter(({ aside }) => !aside);
  const texts = columnTexts(records, column);
  const blanks = records.length - texts.length;
  const neverRepeats = texts.every((text, index) => text !== texts[index - 1]);
  const many = blanks * 5 >= records.length;
  if (!records[0]?.cells[column] || !neverRepeats || !(many || blanks > 1)) return rows;
  const meaning = ask({
    id: `blank:${column}`,
    text: `Some rows have nothing under ${quoted(name)}. What does that mean?`,
    options: optionsOf({ above: 'The same as above', unknown: 'It is not known' }),
    assumed: many && blanks > 1 ? 'above' : 'unknown',
  });
  if (meaning === 'unknown') return rows;
  let above = '';
  return yield* mapped(rows, (row) => {
    if (row.aside) return row;
    above = row.cells[column] || above;
    return withCell(row, column, above);
  });
}

export function* sheetReader(draft: ImportDraft, today: Day, ask: Ask): Work<SheetReader> {
  const { table, layout, mends } = draft;
  const problems: Problem[] = [];
  const columnsOf = remembered((role) =>
    layout.roles.flatMap((given, column) => (given === role ? [column] : [])),
  );
  const nameOf = (column: number): string => columnName(table, column);
  const [grouped] = columnsOf(layout.kind === 'wears' ? 'day' : 'house');
  const mended = yield* mapped(table.rows, (row) => mendedRow(draft, row));
  const rows =
    grouped === undefined || layout.ownExport
      ? mended
      : yield* fillDown(yield* withoutDittos(mended, grouped), grouped, nameOf(grouped), ask);
  // A column that the person added to the notes needs its heading there to make sense.
  const noteLabels = columnsOf('notes').map((column) => {
    const heading = table.headings[column]!;
    return !heading || readHeading(heading).roles.includes('notes') ? '' : `${heading}: `;
  });

  function rowReader({ number, group, cells: typed }: Row, reports: string[]): RowReader {
    const cells = typed.map((cell, column) => {
      if (layout.ownExport || !layout.roles[column] || !isFormulaError(cell)) return cell;
      reports.push(`${nameOf(column)}: ${quoted(cell)} is a formula’s error, so it is left blank.`);
      return '';
    });
    const kept: string[] = [];
    const text: RowReader['text'] = (role, nth = 0) => {
      const cell = cells[columnsOf(role)[nth] ?? -1] ?? '';
      return !layout.ownExport && DASHES.test(cell) ? '' : cell;
    };
    const doubt: RowReader['doubt'] = (role, message, nth = 0) => {
      const [name, cell] = [nameOf(columnsOf(role)[nth]!), text(role, nth)];
      const keep = !isPlaceholder(cell);
      if (keep) kept.push(`${name}: ${cell}`);
      reports.push(`${name}: ${quoted(cell)} ${message}${keep ? ' It is kept in the notes.' : ''}`);
    };
    return {
      number,
      group,
      text,
      doubt,
      report: (message) => void reports.push(message),
      read(role, reader, nth) {
        const cell = text(role, nth) ? reader(text(role, nth)) : null;
        if (cell?.doubt) doubt(role, cell.doubt, nth);
        return cell?.value ?? null;
      },
      notes() {
        const written = noteLabels.map(
          (label, nth) => text('notes', nth) && label + text('notes', nth),
        );
        return [...written, ...kept].filter(Boolean).join('\n');
      },
    };
  }

  function refusalOf(row: Row): string | null {
    if (mends[row.number] === null) return 'You left this row out.';
    if (row.aside) return ASIDE_REASONS[row.aside];
    const spillsIntoNotes = layout.roles.at(-1) === 'notes';
    return row.overflows && !spillsIntoNotes ? 'It has more cells than there are columns.' : null;
  }

  return {
    ask,
    today,
    rows,
    problems,
    columnsOf,
    ownExport: layout.ownExport,
    columnName: nameOf,
    heading: (role) => readHeading(table.headings[columnsOf(role)[0] ?? -1] ?? ''),
    texts: (role) => columnsOf(role).flatMap((column) => columnTexts(rows, column)),
    readRows: (read) =>
      flatMapped(rows, (row) => {
        const reports = row.overflows ? ['Its extra cells were added to the notes.'] : [];
        try {
          const refusal = refusalOf(row);
          if (refusal) throw new RuleError(refusal);
          const result = read(rowReader(row, reports));
          for (const message of reports)
            problems.push({ row: row.number, outcome: 'changed', message });
          return result;
        } catch (error) {
          if (!(error instanceof RuleError)) throw error;
          problems.push({ row: row.number, outcome: 'skipped', message: error.message });
          return [];
        }
      }),
  };
}
