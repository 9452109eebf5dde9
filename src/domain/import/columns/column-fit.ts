import { MAX_QUANTITY, readQuantity, readScore, readSprays } from '../cells/counts';
import { looksLikeDate, readTime } from '../cells/date-spellings';
import { looksLikeConcentration, tagsIn } from '../cells/kinds';
import { readMeasures } from '../cells/measures';
import { hasHouse } from '../cells/names';
import { shareOf } from '../row';
import { isTagWord, type Heading } from '../vocabulary/headings';
import type { Role } from '../vocabulary/roles';
import {
  formatsOfWord,
  groupIn,
  groupOf,
  isNo,
  isWellKnownHouse,
  isYes,
  levelsOfWord,
  statusesOfWord,
} from '../vocabulary/value-words';

export interface Column {
  /** The heading as it was typed. */
  title: string;
  heading: Heading;
  /** Some of its filled cells, without placeholders such as "n/a". */
  texts: string[];
}

type Test = (text: string) => boolean;

const MAX_STATUS_WORDS = 12;
const hasNumber: Test = (text) => readMeasures(text).measures.length > 0;
const isFormat: Test = (text) => formatsOfWord(text).length > 0;
const isStatus: Test = (text) => statusesOfWord(text).length > 0;
const isWholeDate: Test = (text) => text.length > 4 && looksLikeDate(text);
const isScore: Test = (text) => text.length < 20 && readScore(text) !== null;

/** What the cells of each role look like. A role that is missing here takes any text. */
const TESTS: Partial<Record<Role, Test>> = {
  concentration: looksLikeConcentration,
  format: isFormat,
  size: (text) => (hasNumber(text) && !text.includes('%')) || isFormat(text),
  left: (text) => hasNumber(text) || levelsOfWord(text).length > 0,
  initial: hasNumber,
  sprayRate: hasNumber,
  quantity: (text) => readQuantity(text).value !== null,
  status: (text) => isStatus(text) || isFormat(text),
  day: looksLikeDate,
  acquired: looksLikeDate,
  opened: looksLikeDate,
  time: (text) => readTime(text).value !== null,
  sprays: (text) => readSprays(text).value !== null,
  rating: isScore,
  longevity: hasNumber,
};

/** From 0 to 1: how well a column's cells suit the role that its heading may name. */
export function fitOfHeading({ title, heading, texts }: Column, role: Role): number {
  // Under "Used" only a share tells what is left: a bare 20 may be wears.
  if (heading.used && heading.unit !== 'percent') return shareOf(texts, (text) => /%$/.test(text));
  // "Longevity (1-10)" is a mark, not hours.
  if (role === 'longevity' && heading.scale) return 0;
  if (role === 'quantity' && (heading.unit || texts.some((text) => +text > MAX_QUANTITY))) return 0;
  // Parfumo's users give "Scent" and "Bottle" marks out of 10.
  const marks = texts.map((text) => +text.replace(',', '.'));
  const areMarks = marks.every((mark) => mark <= 10) && marks.some((mark) => mark > 5 && mark < 10);
  if (role === 'rating' && heading.roles.includes('name') && !areMarks) return 0;
  if (role === 'size' && /^bottle$/i.test(title) && areMarks) return 0;
  // In French, Spanish and German a "note" can be a mark.
  const isMark = heading.roles.includes('rating') && shareOf(texts, isScore) > 0.8;
  if (role === 'notes' && isMark) return 0;
  const test = TESTS[role];
  if (!test || !texts.length) return 0.6;
  const share = shareOf(texts, test);
  // Under a heading that can only mean one thing, odd cells are reported rather than left out.
  const plain = heading.whole && heading.roles[0] === role;
  const alone = plain && heading.roles.length === 1;
  if (role === 'status' && alone && new Set(texts).size <= MAX_STATUS_WORDS) return 1;
  if (role === 'concentration' && alone) return 1;
  if (role === 'day' && plain && texts.some((text) => /\d/.test(text))) return Math.max(share, 0.4);
  if (role === 'quantity') return share * 1.1;
  return share;
}

/** Cells that give their role away, with the share of a column that must do so. */
const TELLING: [Role, Test, number][] = [
  ['concentration', looksLikeConcentration, 0.7],
  ['format', isFormat, 0.7],
  ['status', (text) => !!groupOf(text) && !isYes(text) && !isFormat(text), 0.7],
  ['size', (text) => /^[\d.,]+ ?(ml|cl|(fl\.? ?)?oz)\b.{0,14}$/i.test(text), 0.7],
  ['house', isWellKnownHouse, 0.4],
];

/** With no heading to go by, a date or a label's size is taken for what it most often is. */
const LIKELY: [Role, Test, number][] = [
  ['day', isWholeDate, 0.7],
  ['size', (text) => /^(1|1[.,]5|2|5|10|15|30|50|60|75|90|100|125|200)$/.test(text), 0.7],
  ['name', hasHouse, 0.7],
  ['left', (text) => /^\d+ ?%$/.test(text), 0.7],
];

export function roleOfValues({ heading, texts }: Column, unheaded: boolean): Role | undefined {
  if (heading.foreign) return undefined;
  // A run of small numbers is a rating or a row number.
  const small = texts.every((text) => +text <= 10);
  const tests = unheaded && !small ? [...TELLING, ...LIKELY] : TELLING;
  return tests.find(([, test, share]) => shareOf(texts.slice(0, 30), test) >= share)?.[0];
}

function areTicks(texts: string[]): boolean {
  return texts.some(isYes) && texts.every((text) => isYes(text) || isNo(text));
}

/** For a column of ticks under a heading such as "Sample" or "Wishlist", or of dates under "Sold". */
export function roleOfTicks({ title, texts }: Column): Role | undefined {
  const word = groupIn(title);
  if (!word || statusesOfWord(word).includes('owned')) return undefined;
  // What was gifted on a day may as well have come as gone.
  if (!/gifted/i.test(word) && isStatus(word) && shareOf(texts, isWholeDate) === 1) return 'status';
  return groupOf(title) && areTicks(texts) ? (isFormat(word) ? 'format' : 'status') : undefined;
}

const ID = /^(#|n[or°º]\.?|row|index)$|^(?!batch)(.*[ _])?(uu)?id$/i;
const isLink: Test = (text) =>
  /^(https?:|www\.|data:)\S+$|\.(jpe?g|png|webp|gif|heic)$/i.test(text);
const isLabel: Test = (word) => /^\D{2,24}$/.test(word) && !isYes(word) && !isNo(word);

/** Where a column goes that no field is for. Null for ids, links and pictures. */
export function extraRole({ title, heading, texts }: Column): 'tags' | 'notes' | null {
  const counts = !title && texts.length > 2 && texts.every((text, at) => +text === at + 1);
  if (ID.test(title) || counts || shareOf(texts, isLink) > 0.8) return null;
  if (title && areTicks(texts)) return 'tags';
  const words = texts.flatMap((text) => tagsIn(text.toLowerCase()));
  const isFree = !heading.foreign && !heading.roles.length;
  const repeats = isFree && new Set(words).size * 2 <= words.length;
  const isNamed = [title, ...title.split(/[ _/]/)].some(isTagWord);
  return (repeats || isNamed) && shareOf(words, isLabel) > 0.9 ? 'tags' : 'notes';
}

/** Short words, as houses and names are. */
export function holdsNames({ heading, texts }: Column): boolean {
  const isName: Test = (text) => /\p{L}/u.test(text) && text.length <= 120;
  return !heading.foreign && !heading.whole && shareOf(texts, isName) >= 0.5;
}
