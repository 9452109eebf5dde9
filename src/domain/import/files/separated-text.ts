import Papa from 'papaparse';

import { RuleError } from '../../rule-error';
import { checkRowCount, HEADING_SEARCH_ROWS, MAX_ROWS } from '../limits';
import { headingScore } from '../vocabulary/headings';

const SEPARATORS = ['\t', ';', ',', '|'];
/** Excel's `sep=;`, and a code fence around the text. Their lines stay, for the row numbers. */
const WRAPPING = /^(?:"?sep=."?|```\w*) *(?=\n)|```(?=\s*$)/gi;
const MARKDOWN_RULE = /^(\s*\|.*\n)\|[-:| ]+\|/;

function firstRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.slice(0, 32_000), {
    delimiter,
    delimitersToGuess: SEPARATORS,
    preview: HEADING_SEARCH_ROWS,
    skipEmptyLines: 'greedy',
  });
}

/** Titles above a table mislead a count of separators, but its headings never do. */
function separatorOfHeadings(text: string): string | undefined {
  const tries = SEPARATORS.map((separator) => {
    const rows = firstRows(text, separator).data;
    const scores = rows.map(headingScore);
    const score = Math.max(0, ...scores);
    const width = rows[scores.indexOf(score)]?.length;
    return { separator, score, fitting: rows.filter((row) => row.length === width).length };
  });
  const [best] = tries.sort((a, b) => b.score - a.score || b.fitting - a.fitting);
  return best!.score > 1 ? best!.separator : undefined;
}

/** Null for a list with one entry to a line. */
function separatorOf(text: string): string | null {
  const separator = separatorOfHeadings(text);
  if (separator) return separator;
  const { data, meta, errors } = firstRows(text, '');
  // In "Kilian - Love, Don't Be Shy" the comma is part of the name.
  const isList = meta.delimiter === ',' && data.every(([first]) => / [-–—] /.test(first!));
  return isList || errors.some(({ type }) => type === 'Delimiter') ? null : meta.delimiter;
}

/** People type a space after each comma, and the parser sees no quotes behind one. */
function tightened(text: string, separator: string): string {
  return text.replace(new RegExp(`([${separator}]) +"(?!")`, 'g'), '$1"');
}

function lineText(line: string): string {
  if (/^[,;|\s]*$/.test(line)) return '';
  return /^"([^"]|"")*"$/.test(line) ? line.slice(1, -1).replace(/""/g, '"') : line;
}

export function splitRows(original: string): string[][] {
  const text = original.replace(/\r\n?/g, '\n').replace(WRAPPING, '').replace(MARKDOWN_RULE, '$1');
  const delimiter = separatorOf(text);
  // Enough to tell that there are too many, without reading them all.
  const preview = 2 * MAX_ROWS + HEADING_SEARCH_ROWS;
  const { data, errors } = delimiter
    ? Papa.parse<string[]>(tightened(text, delimiter), { delimiter, newline: '\n', preview })
    : { data: text.split('\n', preview).map((line) => [lineText(line)]), errors: [] };
  if (data.length === preview) checkRowCount(preview);

  // The parser would take the rows that follow for part of that cell.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) {
    throw new RuleError(
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed at the end of its cell. Mend it, or save the file again from a spreadsheet app.`,
    );
  }
  return data;
}
