import { mapped, type Work } from '@/lib/work';

import { shareOf } from '../cells/cell';
import { hasHouse } from '../cells/houses';
import { detailsOf, readName } from '../cells/names';
import { LONGEST_VALUE } from '../limits';
import { filled, type Row } from '../row';
import { groupOf } from '../vocabulary/value-words';

/** What follows a name for certain: a few small words after a dash or in brackets, a status, a mark. */
const REMARK = /(?<=\p{Lu}.*)(?: [-–—] | \(|(?= \d[.,\d]*\/(?:5|10)$| [★⭐]))/gu;

/** Where the name ends in "Dior Dune - for summer" or "Dior - Dune: 8/10". */
function nameEnd({ cells: [, house, text = ''] }: Row, goesOn: boolean): number {
  if (text.length > 5 * LONGEST_VALUE || !/[-–—:(/★⭐]/.test(text)) return text.length;
  const { name } = readName(text);
  const parts = name.split(/( [-–—] |: )/, 5);
  const end = parts.slice(0, house || hasHouse(parts[0]!) ? 1 : 3).join('').length;
  if (goesOn && end < name.length) return end;
  const remark = [...name.matchAll(REMARK)].find(({ index, 0: gap }) => {
    const rest = name.slice(index + gap.length);
    const isWords = /^(\d.*, )?\p{Ll}{2}\S* \S+ /u.test(rest) || groupOf(rest);
    return !gap || (isWords && (gap === ' (' || index >= end));
  });
  return remark?.index ?? text.length;
}

/** Details such as a size stay with the name, a status is taken, and the rest goes to the notes. */
function withRemark(row: Row, goesOn: boolean): Row {
  const [day = '', house = '', text = '', tag = '', notes] = row.cells;
  const end = row.aside ? text.length : nameEnd(row, goesOn);
  if (end === text.length) return row;
  const rest = text.slice(end).replace(/^ \((.*)\)$|^( [-–—]|:)? /, '$1');
  const pieces = rest.split(/(?<=, | [-–—] )/);
  const bare = (piece: string): string => piece.replace(/(,| [-–—]) $/, '');
  const details = pieces.map(bare).filter((piece) => piece.length < 40 && detailsOf(piece));
  const remark = bare(pieces.filter((piece) => !details.includes(bare(piece))).join(''));
  const name = [text.slice(0, end), ...details].join(', ');
  const group = groupOf(remark) ?? row.group;
  return { ...row, group, cells: [day, house, name, tag, filled([remark, notes!]).join('\n')] };
}

/** Parts a list's names from what follows them. Where most lines go on, any may. */
export function withRemarks(rows: Row[]): Work<Row[]> {
  const sample = rows.filter(({ aside }) => !aside).slice(0, 100);
  const goOn = shareOf(sample, (row) => nameEnd(row, true) < row.cells[2]!.length) > 0.5;
  return mapped(rows, (row) => withRemark(row, goOn));
}
