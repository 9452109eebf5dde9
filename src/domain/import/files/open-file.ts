import { RuleError } from '@/domain/rule-error';
import { unwatched, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';

import { EMPTY_FILE, FILE_TOO_LARGE, MAX_FILE_BYTES, SAVE_AGAIN } from '../limits';
import type { Sheet } from '../row';
import { decodeText, NOT_WESTERN, unicodeText, type Encoding } from './encoding';
import { splitRows } from './separated-text';
import { readWorkbook } from './workbook';

export interface Source {
  sheets: Sheet[];
  /** The person's to choose, for text that isn't Unicode. Otherwise null. */
  encoding: Encoding | null;
}

const NOT_A_SPREADSHEET = 'This file is not a spreadsheet. Choose a CSV, text or .xlsx file.';
const BACKUP = 'This is a backup, not a spreadsheet. Use Restore in Settings, Backup & Restore.';

/** What other kinds of file start with, one character to a byte. */
const OTHER_FILES: [RegExp, string][] = [
  [
    /^%PDF/,
    'A PDF can’t be imported. Choose the spreadsheet that it was made from, or copy its list and paste it here.',
  ],
  [/^\xD0\xCF\x11\xE0/, `This is an old .xls file, or a workbook with a password. ${SAVE_AGAIN}`],
  [/^\{\\rtf/, 'This is a formatted document. Copy its list and paste it here.'],
  [/^(\x89PNG|\xFF\xD8\xFF|GIF8|RIFF|.{4}ftyp|SQLite format)/s, NOT_A_SPREADSHEET],
];

const OTHER_TEXTS: [RegExp, string][] = [
  [/^\s*\{[^]*"(fragrance-ledger-backup|ledgerEntries|schemaVersion)"/, BACKUP],
  [/^\s*(\[\s*)?\{\s*"/, NOT_A_SPREADSHEET],
  [/^\s*<(!doctype|html|\?xml|table)/i, `This is a web page or XML. ${SAVE_AGAIN}`],
  [/([\x01-\x08\x0E-\x1A][^]*?){8}/, NOT_A_SPREADSHEET],
];

function refuseOthers(start: string, others: [RegExp, string][]): void {
  const other = others.find(([pattern]) => pattern.test(start));
  if (other) throw new RuleError(other[1]);
}

export function openText(text: string): Source {
  if (text.length > MAX_FILE_BYTES) throw new RuleError(FILE_TOO_LARGE);
  if (!text.trim()) throw new RuleError(EMPTY_FILE);
  refuseOthers(text.slice(0, 2000), OTHER_TEXTS);
  return { sheets: [{ name: '', rows: splitRows(text) }], encoding: null };
}

/** Goes by the content, since a file's name often lies. Refuses with a RuleError. */
export async function openFile(
  bytes: Uint8Array,
  chosenEncoding?: string,
  onProgress: OnProgress = unwatched,
): Promise<Source> {
  if (bytes.length > MAX_FILE_BYTES) throw new RuleError(FILE_TOO_LARGE);
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  refuseOthers(start, OTHER_FILES);
  if (start.startsWith('PK\x03\x04')) {
    return { sheets: await paced(readWorkbook(bytes), onProgress), encoding: null };
  }
  const unicode = unicodeText(bytes);
  await onProgress(0.3);
  if (unicode !== null) return openText(unicode);
  const name = chosenEncoding ?? 'windows-1252';
  const text = decodeText(bytes, name);
  const unsure = !chosenEncoding && NOT_WESTERN.test(text);
  const at = bytes.findIndex((byte) => byte > 127);
  const sample = bytes.subarray(Math.max(0, at - 20) & ~1, at + 2000);
  return { ...openText(text), encoding: { name, sample, unsure } };
}
