import { groupedBy, type Work } from '@/lib/work';

// What a reading of a sheet has to say to the person: problems, and questions.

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

/** On one line, and cut between code points. */
export function excerpt(text: string, length = 60): string {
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

/** An answer's label, and what it makes of the row that raised the question. */
type Option = readonly [label: string, reading?: string];

export interface Asked<Value extends string = string> {
  id: string;
  text: string;
  /** The row that raised it. */
  row?: number;
  options: Partial<Record<Value, Option | false>>;
  /** What the preview goes by until the person answers. */
  assumed: NoInfer<Value>;
}

export interface Question extends Omit<Asked, 'options'> {
  options: { value: string; label: string; reading?: string }[];
}

/** By question id. */
export type Answers = Readonly<Record<string, string>>;

/** Gives the answer, or the assumption. However many cells ask, the person is asked once. */
export type Ask = <Value extends string>(question: Asked<Value>) => Value;

export interface Findings {
  questions: Map<string, Question>;
  problems: Problem[];
  ask: Ask;
  tell(row: number, outcome: Problem['outcome'], message: string): void;
  /** Says something of the whole file, or once of many rows. */
  note(message: string, rows?: number[]): void;
}

export function findingsOf(answers: Answers): Findings {
  const questions = new Map<string, Question>();
  const problems: Problem[] = [];
  return {
    questions,
    problems,
    tell: (row, outcome, message) => problems.push({ row, outcome, message }),
    note: (message, rows) => problems.push(fileNote(message, rows)),
    ask<Value extends string>(question: Asked<Value>) {
      const { id, assumed } = question;
      const options = Object.entries(question.options as Asked['options']).flatMap(
        ([value, said]) => (said ? [{ value, label: said[0], reading: said[1] }] : []),
      );
      if (!questions.get(id)?.row) questions.set(id, { ...question, options });
      return options.some(({ value }) => value === answers[id]) ? (answers[id] as Value) : assumed;
    },
  };
}

export function optionsFor<Value extends string | number>(
  values: readonly Value[],
  word: (value: Value) => Option,
): Record<Value, Option> {
  return Object.fromEntries(values.map((value) => [value, word(value)])) as Record<Value, Option>;
}
