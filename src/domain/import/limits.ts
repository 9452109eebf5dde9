import { RuleError } from '@/domain/rule-error';

const MB = 1024 * 1024;

export const MAX_FILE_BYTES = 20 * MB;
export const MAX_UNPACKED_BYTES = 200 * MB;
const MAX_ROWS = 100_000;
const MAX_CELLS = 5_000_000;
const MAX_COLUMNS = 200;
/** In characters. A spreadsheet's cell holds 32,767. */
export const LONGEST_LINE = 1_000_000;
/** No number, date or name is longer, so no pattern is tried on more. */
export const LONGEST_VALUE = 200;
/** How far down a sheet the headings may stand, under titles and empty rows. */
export const HEADING_SEARCH_ROWS = 30;

export const EMPTY_FILE = 'This file is empty. Export it again, or choose another.';
export const SPLIT_IT = 'Split it into smaller files and import them one after the other.';
export const FILE_TOO_LARGE = `This file is larger than 20 MB. ${SPLIT_IT}`;

export function checkRowCount(count: number, columns = 1): void {
  if (count <= MAX_ROWS && count * columns <= MAX_CELLS) return;
  throw new RuleError(`This file has more than 100,000 rows or 5 million cells. ${SPLIT_IT}`);
}

export function checkRowWidth(row: number, columns: number, length = 0): void {
  if (columns <= MAX_COLUMNS && length <= LONGEST_LINE) return;
  throw new RuleError(
    `Row ${row} has more than 200 columns or a million characters. Delete what you don’t need.`,
  );
}
