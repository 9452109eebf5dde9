import { groupedBy, type Work } from '@/lib/work';

export interface Problem {
  /** As a spreadsheet numbers it. Null for a note about the whole file. */
  row: number | null;
  /** A `skipped` row is not imported. A `changed` one is, but not quite as it was typed. */
  outcome: 'skipped' | 'changed' | 'note';
  message: string;
  /** For what is said once of many rows. */
  rows?: number[];
}

export function fileNote(message: string, rows?: number[]): Problem {
  return { row: null, outcome: 'note', message, ...(rows && { rows }) };
}

/** What three rows or more have in common becomes one note. A row that is left out stays listed. */
export function* saidOnce(problems: Problem[]): Work<Problem[]> {
  const kinds = yield* groupedBy(problems, (problem) =>
    problem.row === null || problem.outcome === 'skipped'
      ? problem
      : problem.message.replace(/“.*”|(?<= )[\d.+ -]+(?!:)/g, ''),
  );
  return [...kinds.values()].flatMap((alike) => {
    const rows = [...new Set(alike.map(({ row }) => row!))];
    const message = `${rows.length} rows are like row ${rows[0]}. ${alike[0]!.message}`;
    return rows.length < 3 ? alike : [fileNote(message, rows)];
  });
}

const LONGEST_QUOTE = 60;

/** On one line, and cut between code points. */
export function excerpt(text: string, length = LONGEST_QUOTE): string {
  const letters = [...text.slice(0, 4 * length).replace(/\s+/g, ' ')];
  return letters.slice(0, length).join('') + (letters.length > length ? '…' : '');
}

export function quoted(text: string): string {
  return `“${excerpt(text)}”`;
}

/** "1 row", "2 rows" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
