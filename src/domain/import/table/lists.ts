import { cleanText } from '@/domain/text/text';
import { mapped, type Work } from '@/lib/work';

import { shareOf } from '../cells/cell';
import { looksLikeDate } from '../cells/dates';
import { dashed, hasHouse } from '../cells/houses';
import { readName, withoutBullet } from '../cells/names';
import { LONGEST_VALUE } from '../limits';
import type { Row } from '../row';
import { isTagWord, rolesOfHeading } from '../vocabulary/heading-words';
import { isWellKnownHouse } from '../vocabulary/house-names';
import { groupOf } from '../vocabulary/value-words';

interface Line {
  number: number;
  text: string;
  /** Grows with indentation and a bullet. Markdown's headings are below zero. */
  depth: number;
  bulleted: boolean;
  /** Set as a heading: with #, in bold, or with a colon at its end. */
  marked: boolean;
}

type Kind = 'title' | 'group' | 'day' | 'tag' | 'house';
type Section = Line & { kind: Kind };

const TITLE =
  /^(my|meine|ma|mes|mi|la mia) |(collection|list|log|diary|sammlung|colección|collezione)( \d{4})?$/i;
const DATE_THEN_NAME = [/^(.{3,30}?)(?::|\s[-–—])\s+(.+)$/, /^(\S{3,10})\s+(.+)$/];
const isDate = (text: string): boolean => /\D/.test(text) && looksLikeDate(text);

function lineOf({ number, cells }: Row): Line {
  const typed = cells.join('  ').replace(/\t/g, '  ');
  const [, hashes = '', rest = ''] = /^(?:(#{1,6}) )?(.*)/s.exec(cleanText(typed))!;
  const plain = withoutBullet(rest);
  const bulleted = plain !== rest;
  const text = plain.replace(/\*\*|__|\[\[|\]\]|^[=*_]{1,9} ?| ?[=*_]{1,9}$/g, '').trim();
  return {
    number,
    bulleted,
    text: text.replace(/:$/, ''),
    depth: hashes ? hashes.length - 7 : typed.search(/\S/) + +bulleted,
    marked: !!hashes || text.endsWith(':') || (!bulleted && /^(\*\*|__|==).*\1$/.test(plain)),
  };
}

/** Structure says that a line is a heading. What stands beneath it says whether it is a house. */
function kindOf(text: string, beneath: string[]): Kind {
  if (groupOf(text)) return 'group';
  if (isWellKnownHouse(text)) return 'house';
  if (isDate(text)) return 'day';
  if (TITLE.test(text) || rolesOfHeading(text).includes('name')) return 'title';
  return isTagWord(text) || shareOf(beneath, hasHouse) > 0.6 ? 'tag' : 'house';
}

/** A line that says for itself what a heading would: "Dec 28 - Dune", "Dior: Dune, Jules". */
function lead({ text }: Line, underHouse: boolean): [Kind, string, string] | undefined {
  for (const pattern of DATE_THEN_NAME) {
    const [, day, rest] = pattern.exec(text) ?? [];
    if (day && isDate(day)) return ['day', day, rest!];
  }
  const [, head, rest] = /^([^:]{1,60}): +(.+)$/.exec(text) ?? [];
  if (!head || hasHouse(head) || readName(text).name === head) return undefined;
  if (underHouse && !isWellKnownHouse(head) && !groupOf(head)) return undefined;
  return [kindOf(head, rest!.split(', ', 5)), head, rest!];
}

/** For lists whose lines go on after the name: "Dior Dune - for summer", "Dior - Dune: 8/10". */
function withRemark(row: Row): Row {
  const [day = '', house = '', text = '', tag = '', notes] = row.cells;
  const parts = readName(text).name.split(/( [-–—] |: )/, 5);
  const name = parts.slice(0, house || hasHouse(parts[0]!) ? 1 : 3).join('');
  if (row.aside || parts.join('') === name) return row;
  const remark = text.slice(name.length + 2).trim();
  return { ...row, cells: [day, house, name, tag, `${remark}\n${notes}`.trim()] };
}

/** Gives a list the columns that it has in all but form: date, house, name, tag and notes. */
export function* shapeList(rows: Row[]): Work<Row[]> {
  const lines = yield* mapped(rows, lineOf);
  const texts = lines.map(({ text }) => text);
  const follows = (at: number): boolean => lines[at - 1]?.number === (lines[at]?.number ?? 0) - 1;
  const opensBlock = (at: number): boolean =>
    !follows(at) && follows(at + 1) && !lines[at]!.bulleted && !hasHouse(texts[at]!);
  const hasBlocks = lines.slice(0, 200).filter((_, index) => opensBlock(index)).length > 1;
  const isRule = ({ text }: Line): boolean => !/[\p{L}\d]/u.test(text);
  const frontMatter = lines[0]?.text === '---' ? lines.findIndex((l, at) => at && isRule(l)) : 0;

  let above: Section[] = [];

  function isHeading(line: Line, index: number): boolean {
    const next = lines[index + 1];
    if (line.marked || (!line.bulleted && groupOf(line.text))) return true;
    if (!next || line.text.length > LONGEST_VALUE) return false;
    // Beneath a fragrance, an indented line is a remark.
    const underHouse = above.some(({ kind, depth }) => kind === 'house' && depth < line.depth);
    const isEntry = underHouse || dashed(line.text) || (line.bulleted && hasHouse(line.text));
    if (next.depth > line.depth) return !isEntry;
    if (line.bulleted) return false;
    if (isWellKnownHouse(line.text)) return !dashed(next.text);
    const isTitle = !index && kindOf(line.text, []) === 'title' && !hasHouse(line.text);
    return isTitle || isDate(line.text) || (hasBlocks && opensBlock(index));
  }

  let entry: { depth: number; cells: string[] } | null = null;
  const shaped = yield* mapped(lines, (line, index): Row => {
    const { number, text, depth } = line;
    const cells = ['', '', text, '', ''];
    if (index < frontMatter || isRule(line)) return { number, cells, aside: 'title' };
    if (isHeading(line, index)) {
      const kind = kindOf(text, texts.slice(index + 1, index + 4));
      // A heading ends at the next of its kind, or at any that isn't set deeper.
      const same = above.findIndex((section) => section.kind === kind);
      if (same >= 0) above = above.slice(0, same);
      else if (entry) above = above.filter((section) => section.depth < depth);
      above.push({ ...line, kind });
      entry = null;
      return { number, cells, aside: kind === 'title' || kind === 'house' ? kind : 'group' };
    }
    const said = Object.fromEntries(above.map((section) => [section.kind, section.text]));
    const [kind, head, name = text] = lead(line, 'house' in said) ?? [];
    if (entry && depth > entry.depth && !kind && !hasHouse(line.text)) {
      entry.cells[4] = `${entry.cells[4]}\n${text}`.trim();
      return { number, cells, aside: 'remark' };
    }
    if (isWellKnownHouse(dashed(name)?.[0] ?? '')) delete said.house;
    if (kind) said[kind] = head!;
    entry = { depth, cells: [said.day ?? '', said.house ?? '', name, said.tag ?? '', ''] };
    return { number, cells: entry.cells, group: groupOf(said.group ?? '') };
  });
  const sample = shaped.filter(({ aside }) => !aside).slice(0, 100);
  const hasRemarks = shareOf(sample, (row) => withRemark(row) !== row) > 0.5;
  return hasRemarks ? yield* mapped(shaped, withRemark) : shaped;
}
