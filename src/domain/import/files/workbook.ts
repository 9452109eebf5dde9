import { RuleError } from '@/domain/rule-error';
import type { Work } from '@/lib/work';
import { readCells } from '@/lib/xlsx/read-cells';
import { XlsxError } from '@/lib/xlsx/zipped-xml';

import {
  checkRowCount,
  checkRowWidth,
  HEADING_SEARCH_ROWS,
  MAX_UNPACKED_BYTES,
  SAVE_AGAIN,
  SPLIT_IT,
} from '../limits';
import type { Sheet } from '../row';

const REFUSALS = {
  tooLarge: `This workbook unpacks to more than 200 MB. ${SPLIT_IT}`,
  longText: 'This workbook has a cell of more than a million characters. Delete it.',
  noWorkbook: `Numbers, OpenDocument, Word and zip files can’t be read. ${SAVE_AGAIN}`,
  damaged: `This workbook is damaged or incomplete. ${SAVE_AGAIN}`,
};

export function* readWorkbook(bytes: Uint8Array): Work<Sheet[]> {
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
