import Papa from 'papaparse';

import { RuleError } from '@/domain/rule-error';

import { hasHouse, readName, withoutBullet } from '../cells/names';
import {
  checkRowCount,
  checkRowWidth,
  HEADING_SEARCH_ROWS,
  LONGEST_LINE,
  LONGEST_VALUE,
} from '../limits';
import { shareOf, type Row } from '../row';
import { headingScore, headsLists } from '../vocabulary/headings';

const SEPARATORS = ['\t', ';', '|', ','];
/** Excel's `sep=;`, and a code fence around the text. Their lines stay, for the row numbers. */
const WRAPPING = /^(?:"?sep=."?|```\w*) *(?=\n)|```(?=\s*$)/gi;
const UNCLOSED =
  'has a quotation mark that is not closed at the end of its cell. Mend it, or save the file again from a spreadsheet app.';
const MARKDOWN_RULE = /^(\s*\|.*\n)\|[-:| ]+\|/;

/** Typed cells are quoted loosely: after a space, or in part, as in `"Beast mode" they say`. */
function requoted(text: string, separator: string): string {
  const cell = `(^|[${separator}]) *("[^"]*(?:""[^"]*){0,9999}")([^${separator}\\n]*)`;
  return text.replace(new RegExp(cell, 'gm'), (_, before, start: string, rest: string) => {
    if (start.length > LONGEST_LINE || (start.length > 20_000 && rest.startsWith('"'))) {
      throw new RuleError('A cell has a million characters or 10,000 quotation marks. Delete it.');
    }
    const isQuotation = rest.trim() && !start.includes('\n') && rest.split('"').length % 2;
    return before + (isQuotation ? `"${(start + rest).replace(/"/g, '""')}"` : start + rest);
  });
}

/** In "Kilian - Love, Don't Be Shy", "Dior: Dune, Jules" and "Dune, EDT" commas part no columns. */
function isListLine(cells: string[]): boolean {
  const line = cells.join(',').slice(0, LONGEST_VALUE).trim();
  const isMarked = / [-–—] |: /.test(cells[0]!) || withoutBullet(line) !== line;
  const namesTwo = cells.length > 1 && cells.slice(0, 2).every((cell) => hasHouse(cell.trim()));
  const isOneName = cells.length < 2 || !readName(line).name.includes(',');
  return namesTwo || isOneName || (isMarked && !/,\S/.test(line));
}

/** That of the headings, which titles can't mislead, or else of most lines. None for a list. */
function separatorOf(text: string): string | undefined {
  const tries = SEPARATORS.map((delimiter) => {
    const options = { delimiter, preview: 2 * HEADING_SEARCH_ROWS, skipEmptyLines: true };
    const rows = Papa.parse<string[]>(requoted(text.slice(0, 32_000), delimiter), options).data;
    const scores = rows.slice(0, HEADING_SEARCH_ROWS).map(headingScore);
    const parted = shareOf(rows, (cells) =>
      /[,;]/.test(delimiter) ? !isListLine(cells) : cells.filter((cell) => cell.trim()).length > 1,
    );
    return { delimiter, parted, score: Math.max(headsLists(rows[0], rows[1]) ? 2 : 1, ...scores) };
  });
  const [best] = tries.sort((a, b) => b.score - a.score || b.parted - a.parted);
  return best!.score > 1 || best!.parted > 0.5 ? best!.delimiter : undefined;
}

function lineText(line: string): string {
  if (!/[^,;|\s]/.test(line)) return '';
  const inner = /^"(.*)"$/.exec(line)?.[1];
  return inner && !inner.replace(/""/g, '').includes('"') ? inner.replace(/""/g, '"') : line;
}

export function splitRows(original: string): Row[] {
  const text = original.replace(/\r\n?/g, '\n').replace(WRAPPING, '').replace(MARKDOWN_RULE, '$1');
  let lines = 0;
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    checkRowWidth(++lines, 0, end - start);
    // A sheet can be saved with all its empty rows, of which a spreadsheet has a million.
    checkRowCount(lines / 11);
    start = end;
  }
  const rows: Row[] = [];
  let number = 0;
  function add(cells: string[]): void {
    const width = cells.findLastIndex((cell) => cell.trim()) + 1;
    checkRowWidth(++number, width);
    if (width) rows.push({ number, cells: cells.slice(0, width), width: cells.length });
    checkRowCount(rows.length - HEADING_SEARCH_ROWS);
  }
  function step({ data, errors }: Papa.ParseStepResult<string[]>): void {
    // The parser would take the rows that follow for part of that cell.
    if (errors.length) throw new RuleError(`Row ${number + 1} ${UNCLOSED}`);
    add(data);
  }
  const delimiter = separatorOf(text);
  if (!delimiter) for (const line of text.split('\n')) add([lineText(line)]);
  else Papa.parse(requoted(text, delimiter), { delimiter, newline: '\n', step });
  return rows;
}
