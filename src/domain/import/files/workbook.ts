import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { RuleError } from '../../rule-error';
import {
  checkRowCount,
  HEADING_SEARCH_ROWS,
  MAX_UNPACKED_BYTES,
  SAVE_AGAIN,
  WORKBOOK_TOO_LARGE,
} from '../limits';
import { numberText, shownValues } from './shown-values';

const SHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
/** A filled cell from column HA or from row 200,000 on. */
const FAR_CELL = /<c r="((?:[A-Z]{3}|[H-Z][A-Z])\d+|[A-Z]+(?:[2-9]\d{5}|\d{7}))"[^>/]*><[vif]/;

function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new RuleError(WORKBOOK_TOO_LARGE);
  const parts = unzipSync(bytes, { filter: ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name) });
  if (!parts['xl/workbook.xml']) {
    throw new RuleError(`Numbers, OpenDocument, Word and zip files can’t be read. ${SAVE_AGAIN}`);
  }
  return parts;
}

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  if (Number.isNaN(cell.getTime())) return '#####';
  const text = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const [day, time] = [text.slice(0, 10), text.slice(11, 16)];
  // A time of day alone is stored on the calendar's day zero.
  if (day < '1904-01-03') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** The reader fills every gap up to the last cell, so one far out would exhaust the memory. */
function checkExtent(sheet: string): void {
  const filledRows = sheet.match(/<\/(?:v|is)><\/c>(?:<c [^>]*\/>)*<\/row>/g)?.length ?? 0;
  checkRowCount(filledRows - HEADING_SEARCH_ROWS);
  const [, address] = FAR_CELL.exec(sheet) ?? [];
  if (address) {
    throw new RuleError(
      `Cell ${address} lies beyond 100,000 rows or 200 columns. Delete it, and save the file again.`,
    );
  }
}

function prepared(parts: Unzipped): Uint8Array {
  const asShown = shownValues(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts).filter((part) => SHEET_PART.test(part))) {
    const sheet = strFromU8(parts[name]!);
    checkExtent(sheet);
    const shown = asShown(sheet);
    if (shown !== sheet) parts[name] = strToU8(shown);
  }
  // The reader inflates a large part in a Worker, which Hermes lacks. A stored part needs none.
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; rows: string[][] }[]> {
  try {
    const stored = prepared(unpack(bytes)).buffer as ArrayBuffer;
    const sheets = await readXlsxFile(stored, { parseNumber: (text) => numberText(text) });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellText)),
    }));
  } catch (error) {
    if (error instanceof RuleError) throw error;
    throw new RuleError(`This workbook is damaged or incomplete. ${SAVE_AGAIN}`);
  }
}
