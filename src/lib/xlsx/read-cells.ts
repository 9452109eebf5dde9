import { remembered } from '../memoize';
import type { Work } from '../work';
import { builtInFormat, shownAs, type Show } from './shown-values';
import {
  LONGEST_TEXT,
  openZip,
  type Attributes,
  type Listener,
  type ReadPart,
  XlsxError,
} from './zipped-xml';

/** Rows and columns count from 1, and come in order. */
export type OnCell = (sheet: string, row: number, column: number, text: string) => void;

/** Empty cells can have a style up to here. */
const LAST_COLUMN = 16_384;

/** The attributes of a small part's elements, by "parent/name". */
function* elementsOf(
  read: ReadPart,
  path?: string,
): Work<Record<string, Attributes[] | undefined>> {
  const found: Record<string, Attributes[]> = Object.create(null);
  const parents: string[] = [];
  yield* read(path, {
    open(name, attributes, decode) {
      const values = Object.entries(attributes()).map(([key, value]) => [
        key.slice(key.indexOf(':') + 1),
        decode(value!),
      ]);
      (found[`${parents.at(-1)}/${name}`] ??= []).push(Object.fromEntries(values));
      parents.push(name);
    },
    close: () => parents.pop(),
  });
  return found;
}

/** Hears the text of each `element`, which can stand in several runs, without reading aids. */
function textsOf(element: string, hear: (text: string) => void): Listener['close'] {
  let [whole, run] = ['', ''];
  return (name, text) => {
    if (name === 't' || name === 'v') {
      whole += run;
      run = text;
      if (whole.length > LONGEST_TEXT) throw new XlsxError('longText');
    } else if (name === 'rPh') run = '';
    else if (name === element) {
      const escaped = whole + run;
      whole = run = '';
      hear(escaped.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(+`0x${code}`)));
    }
  };
}

const isHidden = ({ state = 'visible' }: Attributes): boolean => state !== 'visible';

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++)
    column = 26 * column + address.charCodeAt(at) - 64;
  return column;
}

function cellListener(sheet: string, strings: string[], styles: Show[], onCell: OnCell): Listener {
  const plain = shownAs('', false);
  let [row, column] = [0, 0];
  let cell: Attributes = {};
  function shown(stored: string): string {
    const { t: type = 'n', s: style = 0 } = cell;
    if (type === 's') return strings[+stored] ?? '';
    if (type === 'b') return String(stored === '1');
    return type === 'n' && Number.isFinite(+stored) ? (styles[+style] ?? plain)(+stored) : stored;
  }
  return {
    open(name, attributes) {
      if (name === 'row') [row, column] = [Math.max(Number(attributes().r) || 0, row + 1), 0];
      if (name !== 'c') return;
      cell = attributes();
      column = Math.max(columnOf(cell.r ?? ''), column + 1);
      if (column > LAST_COLUMN) throw new XlsxError('damaged');
    },
    close: textsOf('c', (stored) => {
      const text = stored && shown(stored);
      if (text.trim()) onCell(sheet, row, column, text);
    }),
  };
}

/**
 * Streams the filled cells of an xlsx file, so a cell far out costs no more than any other. A formula
 * gives its saved result. A damaged file can throw any error.
 */
export function* readCells(bytes: Uint8Array, maxUnpacked: number, onCell: OnCell): Work {
  const read = yield* openZip(bytes, maxUnpacked);
  const book = yield* elementsOf(read, 'xl/workbook.xml');
  if (!book['sheets/sheet']) throw new XlsxError('noWorkbook');
  const links = yield* elementsOf(read, 'xl/_rels/workbook.xml.rels');
  // By id, and by the last word of the type.
  const paths = new Map<string | undefined, string>();
  for (const { Id, Type = '', Target = '' } of links['Relationships/Relationship'] ?? []) {
    const path = Target.replace(/^(\/?xl\/)?/, 'xl/');
    paths.set(Id, path).set(Type.slice(Type.lastIndexOf('/')), path);
  }

  const strings: string[] = [];
  let length = 0;
  // One long text can be shared by every cell.
  const onCountedCell: OnCell = (sheet, row, column, text) => {
    if ((length += text.length) > maxUnpacked) throw new XlsxError('tooLarge');
    onCell(sheet, row, column, text);
  };
  yield* read(paths.get('/sharedStrings'), { close: textsOf('si', (text) => strings.push(text)) });
  const formats = yield* elementsOf(read, paths.get('/styles'));
  const codes = new Map(formats['numFmts/numFmt']?.map((one) => [one.numFmtId, one.formatCode]));
  const from1904 = /1|true/.test(book['workbook/workbookPr']?.[0]?.date1904 ?? '');
  const showOf = remembered((id) =>
    shownAs(codes.get(id)?.slice(0, 255) ?? builtInFormat(id), from1904),
  );
  const styles = (formats['cellXfs/xf'] ?? []).map(({ numFmtId = '' }) => showOf(numFmtId));
  const hiddenLast = book['sheets/sheet'].sort((a, b) => +isHidden(a) - +isHidden(b));
  for (const { name = '', id } of hiddenLast) {
    yield* read(paths.get(id), cellListener(name, strings, styles, onCountedCell));
  }
}
