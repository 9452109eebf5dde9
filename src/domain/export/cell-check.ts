import { quickHash } from '../text/text';
import type { ExportedFragrance } from './records';

// The Fragrances CSV's last column holds a short hash of each of these, as it was exported. That
// tells a cell edited in a spreadsheet from one that the app has changed since. The hashes are of
// values, because a spreadsheet writes dates and numbers in its own way.

/** The order is part of the file format. */
export const CHECKED_FIELDS = [
  'house',
  'name',
  'concentration',
  'format',
  'size',
  'status',
  'acquiredOn',
  'openedOn',
  'goneOn',
  'tags',
  'notes',
  'sprayRate',
  'rating',
  'color',
  'balance',
  'initialAmount',
] as const;

export type CheckedField = (typeof CHECKED_FIELDS)[number];
export type CheckedValues = Partial<Pick<ExportedFragrance, CheckedField>>;

const WIDTH = 4;
/** With a letter first, no spreadsheet takes the cell for a number. */
const PREFIX = 'c';

function textOf(value: CheckedValues[CheckedField]): string {
  return Array.isArray(value) ? value.join(';') : `${value ?? ''}`.replace(/\r\n?/g, '\n');
}

function hashOf(value: CheckedValues[CheckedField]): string {
  return (quickHash(textOf(value)) % 36 ** WIDTH).toString(36).padStart(WIDTH, '0');
}

export function checkOf(values: CheckedValues): string {
  return PREFIX + CHECKED_FIELDS.map((field) => hashOf(values[field])).join('');
}

export function differingFields(a: CheckedValues, b: CheckedValues): CheckedField[] {
  return CHECKED_FIELDS.filter((field) => textOf(a[field]) !== textOf(b[field]));
}

/** The fields that are no longer as they were exported. Null if `check` is not one. */
export function editedFields(values: CheckedValues, check: string): CheckedField[] | null {
  const now = checkOf(values);
  if (check.length !== now.length) return null;
  const part = (text: string, nth: number): string =>
    text.slice(PREFIX.length + nth * WIDTH).slice(0, WIDTH);
  return CHECKED_FIELDS.filter((_, nth) => part(now, nth) !== part(check, nth));
}
