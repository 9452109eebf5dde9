import { RuleError } from '@/domain/rule-error';
import { unwatched, type OnProgress } from '@/lib/progress';
import { paced, type Work } from '@/lib/work';
import { readCells } from '@/lib/xlsx/read-cells';
import { XlsxError } from '@/lib/xlsx/zipped-xml';

import {
  checkRowCount,
  checkRowWidth,
  EMPTY_FILE,
  FILE_TOO_LARGE,
  HEADING_SEARCH_ROWS,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  SPLIT_IT,
} from '../limits';
import type { Sheet } from '../row';
import { decodeText, NOT_WESTERN, unicodeText, type Encoding } from './encoding';
import { splitRows } from './separated-text';

export interface Source {
  sheets: Sheet[];
  /** The person's to choose, for text that isn't Unicode. Otherwise null. */
  encoding: Encoding | null;
}

const SAVE_AGAIN = 'Open it in your spreadsheet app and save it as .xlsx or CSV.';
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

const REFUSALS = {
  tooLarge: `This workbook unpacks to more than 200 MB. ${SPLIT_IT}`,
  longText: 'This workbook has a cell of more than a million characters. Delete it.',
  noWorkbook: `Numbers, OpenDocument, Word and zip files can’t be read. ${SAVE_AGAIN}`,
  damaged: `This workbook is damaged or incomplete. ${SAVE_AGAIN}`,
};

function* readWorkbook(bytes: Uint8Array): Work<Sheet[]> {
  const sheets: Sheet[] = [];
  try {
    yield* readCells(bytes, MAX_UNPACKED_BYTES, (name, number, column, text) => {
      checkRowWidth(number, column);
      if (sheets.at(-1)?.name !== name) sheets.push({ name, rows: [] });
      const { rows } = sheets.at(-1)!;
      if (rows.at(-1)?.number !== number) rows.push({ number, cells: [] });
      checkRowCount(rows.length - HEADING_SEARCH_ROWS, column);
      const { cells } = rows.at(-1)!;
      while (cells.length < column) cells.push(cells.length + 1 < column ? '' : text);
    });
    return sheets;
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw new RuleError(REFUSALS[error instanceof XlsxError ? error.reason : 'damaged']);
  }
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
