export interface Problem {
  /** As a spreadsheet numbers it. Null for a note about the whole file. */
  row: number | null;
  /** A `skipped` row is not imported. A `changed` one is, but not quite as it was typed. */
  outcome: 'skipped' | 'changed' | 'note';
  message: string;
}

export function fileNote(message: string): Problem {
  return { row: null, outcome: 'note', message };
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
