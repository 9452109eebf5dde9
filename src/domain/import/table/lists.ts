import { cleanText } from '@/domain/text/text';
import { mapped, type Work } from '@/lib/work';

import { looksLikeDate } from '../cells/date-spellings';
import { dashed, detailsOf, hasHouse, readName, withoutBullet } from '../cells/names';
import { excerpt, optionsFor, quoted, type Ask } from '../findings';
import { LONGEST_VALUE } from '../limits';
import { filled, shareOf, type Row } from '../row';
import { isForeignWord, isTagWord, rolesOfHeading } from '../vocabulary/headings';
import { groupIn, groupOf, isWellKnownHouse } from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';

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
/** Houses are written in capitals, but for particles: "Gifts from mum" may be none. */
const PHRASE =
  /\p{Lu}.* (?!d[aeiu]s? |del |l[ae] |of |and |et |von |van )\p{Ll}{2,}\b(?!['’])|\b([Ff]rom|[Ff]or|[Gg]ifts?)\b|^\D+20\d\d$/u;
const isDate = (text: string): boolean => /\D/.test(text) && looksLikeDate(text);

function lineOf({ number, cells }: Row): Line {
  const typed = cells.join('  ').replace(/\t/g, '  ');
  const [, hashes = '', rest = ''] = /^(?:(#{1,6}) )?(.*)/s.exec(cleanText(typed))!;
  const bulleted = withoutBullet(rest) !== rest;
  // One slash can part two layers or seasons. More part a line as dashes do.
  const plain = withoutBullet(
    rest.split(' / ', 3).length > 2 ? rest.replaceAll(' / ', ' - ') : rest,
  );
  const text = plain
    .replace(/^~~(.+)~~$/, '$1 (crossed out)')
    .replace(/~~|\*\*|__|\[\[|\]\]|^[=*_]{1,9} ?| ?[=*_]{1,9}$/g, '')
    .trim();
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
  if (isWellKnownHouse(text)) return 'house';
  if (isDate(text)) return 'day';
  if (groupIn(text)) return 'group';
  if (TITLE.test(text) || rolesOfHeading(text).includes('name')) return 'title';
  return isTagWord(text) || shareOf(beneath, hasHouse) > 0.6 ? 'tag' : 'house';
}

/** A line that says for itself what a heading would: "Dec 28 - Dune", "Dior: Dune, Jules". */
function lead({ text }: Line, underHouse: boolean): [string, string] | undefined {
  for (const pattern of DATE_THEN_NAME) {
    const [, day, rest] = pattern.exec(text) ?? [];
    if (day && isDate(day)) return [day, rest!];
  }
  const [, head, rest] = /^([^:]{1,60}): +(.+)$/.exec(text) ?? [];
  if (!head || hasHouse(head) || readName(text).name === head) return undefined;
  if (underHouse && !isWellKnownHouse(head) && !groupOf(head)) return undefined;
  return [head, rest!];
}

/** What "House: Dior" or "Batch: 7" says of the line above. "Sold: Dior Dune" is a line of its own. */
function fieldOf(label: string, value: string): string | undefined {
  const [role] = label && isForeignWord(label) ? ['notes'] : rolesOfHeading(label);
  const leads = groupOf(label) || role === 'name' || role === 'day';
  return !role || leads || (role !== 'notes' && hasHouse(value)) ? undefined : role;
}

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

/** Gives a list the columns that it has in all but form: date, house, name, tag and notes. */
export function* shapeList(rows: Row[], ask: Ask): Work<Row[]> {
  const lines = yield* mapped(rows, lineOf);
  const texts = lines.map(({ text }) => text);
  const follows = (at: number): boolean => lines[at - 1]?.number === (lines[at]?.number ?? 0) - 1;
  const opensBlock = (at: number): boolean =>
    !follows(at) && follows(at + 1) && !lines[at]!.bulleted && !hasHouse(texts[at]!);
  const hasBlocks = lines.slice(0, 200).filter((_, index) => opensBlock(index)).length > 1;
  const isRule = ({ text }: Line): boolean => !/[\p{L}\d]/u.test(text);
  const frontMatter = lines[0]?.text === '---' ? lines.findIndex((l, at) => at && isRule(l)) : 0;

  const knowsHouses = texts.slice(0, 300).some((text) => isWellKnownHouse(text.split(':', 1)[0]!));
  // A wardrobe copied from a web page has each name above its house.
  const top = texts.slice(0, 200);
  const everyOther = (first: number): string[] => top.filter((_, at) => at % 2 === first);
  const housesFollow =
    texts.length > 3 &&
    texts.length % 2 === 0 &&
    !everyOther(0).some(isWellKnownHouse) &&
    shareOf(everyOther(1), isWellKnownHouse) >= 0.5 &&
    !TITLE.test(texts[0]!) &&
    lines.every(({ depth, marked }) => !depth && !marked);
  let above: Section[] = [];
  let nextHouse = -1;

  /** A heading that is no known house is asked about, unless it looks like one among others. */
  function askedKind(text: string, beneath: string[], row?: number): Kind | 'name' {
    const [head, name] = [excerpt(text), excerpt(beneath[0] ?? '')];
    const kind = kindOf(text, beneath);
    if (kind !== 'house' || isWellKnownHouse(head) || (knowsHouses && !PHRASE.test(head)))
      return kind;
    return ask({
      id: knowsHouses ? `heading:${wordKey(head)}` : 'listHeadings',
      row,
      text: knowsHouses ? `What is ${quoted(head)}?` : `What are lines such as ${quoted(head)}?`,
      options: {
        house: ['A house', `${name} by ${head}`],
        tag: ['A tag', `${name}, tagged ${head}`],
        name: ['A fragrance', `${head} and ${name}`],
      },
      assumed: knowsHouses ? 'tag' : 'house',
    });
  }

  /** Where only its name marks a house, a little-known one can stand among the lines beneath. */
  function hiddenHouse(at: number): number {
    const run: number[] = [];
    const isPlain = (line: number): boolean =>
      follows(line) && !lines[line]!.marked && !isWellKnownHouse(texts[line]!);
    for (let line = at + 1; run.length < 40 && isPlain(line); line++) run.push(line);
    const candidates = run.slice(1, -1);
    if (!candidates.length) return -1;
    const [row, house] = [lines[at]!.number, excerpt(texts[at]!)];
    const hasOthers = ask({
      id: 'otherHouses',
      row,
      text: 'Only well-known houses stand out in this list. Is any other line a house?',
      options: {
        no: ['No', `${excerpt(texts[run.at(-1)!]!)} by ${house}`],
        yes: ['Yes', 'Choose which'],
      },
      assumed: 'no',
    });
    if (hasOthers === 'no') return -1;
    return +ask<string>({
      id: `houseAfter:${row}`,
      row,
      text: `Which house follows ${house}?`,
      options: { ...optionsFor(candidates, (line) => [excerpt(texts[line]!)]), none: ['None'] },
      assumed: 'none',
    });
  }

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
    const remark = (above: string[], house = ''): Row => {
      if (house) above[1] = house;
      else above[4] += above[4] ? `\n${text}` : text;
      return { number, cells, aside: 'remark' };
    };
    if (index < frontMatter || isRule(line)) return { number, cells, aside: 'title' };
    const [, label = '', value = text] = /^([^:]{1,30}): +(.+)$/.exec(text) ?? [];
    const field = housesFollow && index % 2 ? 'house' : label && fieldOf(label, value);
    if (entry && field) return remark(entry.cells, field === 'house' ? value : '');
    const isHead = index !== nextHouse && !housesFollow && isHeading(line, index);
    const below = texts.slice(index + 1, index + 4);
    const heads = isHead
      ? askedKind(text, below, lines[index + 1]?.number)
      : index === nextHouse && 'house';
    if (heads && heads !== 'name') {
      const isBare = !line.marked && !hasBlocks && lines[index + 1]?.depth === depth;
      if (heads === 'house' && isBare) nextHouse = hiddenHouse(index);
      // A heading ends at the next of its kind, or at any that isn't set deeper.
      const same = above.findIndex((section) => section.kind === heads);
      if (same >= 0) above = above.slice(0, same);
      else if (entry) above = above.filter((section) => section.depth < depth);
      above.push({ ...line, kind: heads });
      entry = null;
      return { number, cells, aside: heads === 'title' || heads === 'house' ? heads : 'group' };
    }
    // A line that steps back out of a heading's bullets or block no longer stands under it.
    const leaves = !follows(index) || (lines[index - 1]!.bulleted && !line.bulleted);
    if (entry && leaves && depth < entry.depth) above = above.filter((of) => of.depth < depth);
    const said = Object.fromEntries(above.map((section) => [section.kind, section.text]));
    const [head = '', rest = ''] = lead(line, 'house' in said) ?? [];
    const beneath = rest.split(', ', 5);
    // "Rogue: Derviche" is a house and a name by its form alone.
    const kind =
      head && (PHRASE.test(head) ? askedKind(head, beneath, number) : kindOf(head, beneath));
    const name = kind && kind !== 'name' ? rest : text;
    if (entry && depth > entry.depth && !kind && !hasHouse(text)) return remark(entry.cells);
    if (isWellKnownHouse(dashed(name)?.[0] ?? '')) delete said.house;
    if (kind) said[kind] = head;
    entry = { depth, cells: [said.day ?? '', said.house ?? '', name, said.tag ?? '', ''] };
    return { number, cells: entry.cells, group: groupIn(said.group ?? '') };
  });
  // Where most lines go on after the name, any may.
  const sample = shaped.filter(({ aside }) => !aside).slice(0, 100);
  const goOn = shareOf(sample, (row) => nameEnd(row, true) < row.cells[2]!.length) > 0.5;
  return yield* mapped(shaped, (row) => withRemark(row, goOn));
}
