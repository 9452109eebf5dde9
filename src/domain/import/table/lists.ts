import { cleanText } from '@/domain/text/text';
import { mapped, type Work } from '@/lib/work';

import { shareOf } from '../cells/cell';
import { looksLikeDate } from '../cells/dates';
import { dashed, hasHouse } from '../cells/houses';
import { readName, withoutBullet } from '../cells/names';
import { LONGEST_VALUE } from '../limits';
import { excerpt, quoted } from '../problems';
import { mapOf, type Ask } from '../questions';
import type { Row } from '../row';
import { isForeignWord, isTagWord, rolesOfHeading } from '../vocabulary/heading-words';
import { isWellKnownHouse } from '../vocabulary/house-names';
import { groupIn, groupOf } from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';
import { withRemarks } from './remarks';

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

function addRemark(cells: string[], text: string): void {
  cells[4] += cells[4] ? `\n${text}` : text;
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
  const known = (side: number): number =>
    shareOf(
      texts.slice(0, 200).filter((_, at) => at % 2 === side),
      isWellKnownHouse,
    );
  const housesFollow =
    texts.length > 3 &&
    texts.length % 2 === 0 &&
    !known(0) &&
    known(1) >= 0.5 &&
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
    const options = {
      ...mapOf(candidates, (line) => [excerpt(texts[line]!)] as const),
      none: ['None'] as const,
    };
    return +ask<string>({
      id: `houseAfter:${row}`,
      row,
      text: `Which house follows ${house}?`,
      options,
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
    if (index < frontMatter || isRule(line)) return { number, cells, aside: 'title' };
    const [, label = '', value = text] = /^([^:]{1,30}): +(.+)$/.exec(text) ?? [];
    const field = housesFollow && index % 2 ? 'house' : label && fieldOf(label, value);
    if (entry && field) {
      if (field === 'house') entry.cells[1] = value;
      else addRemark(entry.cells, text);
      return { number, cells, aside: 'remark' };
    }
    const heads =
      index === nextHouse
        ? 'house'
        : !housesFollow &&
          isHeading(line, index) &&
          askedKind(text, texts.slice(index + 1, index + 4), lines[index + 1]?.number);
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
    if (entry && depth > entry.depth && !kind && !hasHouse(line.text)) {
      addRemark(entry.cells, text);
      return { number, cells, aside: 'remark' };
    }
    if (isWellKnownHouse(dashed(name)?.[0] ?? '')) delete said.house;
    if (kind) said[kind] = head;
    entry = { depth, cells: [said.day ?? '', said.house ?? '', name, said.tag ?? '', ''] };
    return { number, cells: entry.cells, group: groupIn(said.group ?? '') };
  });
  return yield* withRemarks(shaped);
}
