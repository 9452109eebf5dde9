import { searchTerms } from '@/domain/text/text';

import {
  isFillerWord,
  isForeignWord,
  isFullnessWord,
  isPartOfDay,
  isTagWord,
  rolesOfHeading,
  unitsOfWord,
  type Unit,
} from './heading-words';
import { isWellKnownHouse } from './house-names';
import type { Role } from './roles';
import { groupOf } from './value-words';

export interface Heading {
  /** The roles that the heading may name. */
  roles: readonly Role[];
  /** False where only some of its words name them. */
  whole: boolean;
  /** It names something that the app doesn't keep, such as a price. */
  foreign: boolean;
  unit: Unit | null;
  /** It speaks of how full a container is. */
  level: boolean;
  /** The top of a rating's scale, as in "Score (1-10)". */
  scale: number | null;
}

const LONGEST_HEADING = 60;
const SCALE = /(?:\/|of|von|sur|de|su|[01]\s*(?:-|–|to))\s*([3-9]|[12]\d|100)\b/i;
const ROLES_OF_UNIT: Partial<Record<Unit, Role[]>> = {
  ml: ['size'],
  oz: ['size'],
  percent: ['left'],
};
/** As one word among others these say too little: "Fragrance type", "Bottle design". */
const WHOLE_ONLY: readonly Role[] = ['name', 'house', 'format', 'quantity', 'time', 'initial'];
/** "Sprays left" are not ml, and a "Longevity score" is neither hours nor the wear's rating. */
const OTHER_MEASURES: readonly Role[][] = [
  ['sprays', 'left'],
  ['longevity', 'rating'],
];

function wordsOf(text: string): string[] {
  const spaced = text
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .replace(/[_#\d]+/g, ' ')
    .replace(/%/g, ' % ');
  return searchTerms(spaced);
}

export function readHeading(original: string): Heading {
  const text = original.length > LONGEST_HEADING ? '' : original.normalize('NFKC');
  const allWords = wordsOf(text);
  const unit = allWords.flatMap(unitsOfWord)[0] ?? null;
  const words = wordsOf(text.replace(/\(.*?\)|\[.*?\]/gs, ' ').replace(SCALE, ' '));
  // A lone letter is a prefix, as in "v_ml".
  const telling = words.filter(
    (word) => !isFillerWord(word) && !unitsOfWord(word).length && !/^[a-z]$/.test(word),
  );
  const facts = {
    unit,
    level: words.some(isFullnessWord),
    scale: Number(SCALE.exec(text)?.[1]) || null,
  };

  const whole = [
    rolesOfHeading(words.filter((word) => !isFillerWord(word)).join(' ') || '-'),
    telling.length ? rolesOfHeading(telling.join(' ')) : ((unit && ROLES_OF_UNIT[unit]) ?? []),
  ].find((roles) => roles.length);
  if (whole) return { ...facts, roles: whole, whole: true, foreign: false };

  // A "Production date" is not when it was bought, nor a "Bottle score" a size.
  const named = telling
    .map((word) => (word === 'bottle' ? [] : rolesOfHeading(word)))
    .flatMap((roles) => (roles.includes('day') ? (['day'] as const) : roles))
    .filter((role) => !WHOLE_ONLY.includes(role));
  const partial = named.length || !unit ? named : (ROLES_OF_UNIT[unit] ?? []);
  const foreign =
    allWords.some(isForeignWord) ||
    OTHER_MEASURES.some((pair) => pair.every((role) => partial.includes(role)));
  // "Fragrance notes" are the accords, and "Size left" is not the size.
  const roles = partial.filter((role) => role !== (partial.includes('left') ? 'size' : 'notes'));
  return { ...facts, roles: foreign ? [] : roles, whole: false, foreign };
}

/** "AM" or "Evening scent": such a column holds a wear of its own, not a layer. */
export function namesPartOfDay(heading: string): boolean {
  const words = wordsOf(heading.slice(0, LONGEST_HEADING));
  const others = words.filter((word) => !isPartOfDay(word));
  return (
    others.length < words.length && others.every((word) => rolesOfHeading(word).includes('name'))
  );
}

/** How many different things a row names, if it is read as headings. */
export function headingScore(cells: readonly string[]): number {
  const headings = cells.slice(0, 60).map((cell) => readHeading(cell.trim()));
  // "100 ml" would pass for a heading with a unit.
  const named = headings.filter(({ whole }, column) => whole && !/^\W*\d/.test(cells[column]!));
  const roles = named.map((heading) => heading.roles[0]);
  return new Set(cells.slice(0, 60).some(namesPartOfDay) ? [...roles, 'name'] : roles).size;
}

/** "Owned, Wishlist", "Summer, Winter" or "Dior, Chanel", each above a list of its own. */
export function headsLists(
  cells: readonly string[] = [],
  beneath: readonly string[] = [],
): boolean {
  const heads = cells.filter(Boolean);
  const areAlike = [groupOf, isTagWord, isWellKnownHouse].some((test) =>
    heads.every((head) => test(head)),
  );
  return (
    new Set(heads).size > 1 && areAlike && beneath.length > 0 && !beneath.some(isWellKnownHouse)
  );
}
