import type { Concentration, ContainerFormat } from '@/domain/model';

import { quoted, type Ask } from '../findings';
import { LONGEST_VALUE } from '../limits';
import { shareOf } from '../row';
import { concentrationsOfWord, formatsOfWord, isWellKnownHouse } from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';
import { readQuantity } from './counts';

/** A fragrance as one cell names it. */
export interface Named {
  name: string;
  concentration?: Concentration;
  format?: ContainerFormat;
  /** "100ml" or "50/100ml", still to be read. */
  sizeText?: string;
  /** "half left" or "20% used", still to be read. */
  leftText?: string;
  quantity?: number;
}

export const UNKNOWN_HOUSE = 'Unknown house';

const UNIT = String.raw`\s*(?:ml|(?:fl\.? ?)?oz)\.?`;
/** Also "2 x 10ml", "1 1/2 oz", "50/100ml" and "100ml / 3.4oz". The 01 of "Molecule 01/30ml" is no amount. */
const SIZE = String.raw`(?:[1-9] ?[x×] ?|[1-4] [1-7]/(?=[2348] ?[fo])|(?!0\d)\d[\d.,]{0,5}(?:${UNIT})? ?(?:/|of) ?)?\d*[.,]?\d+${UNIT}`;
/** Two digits before an x are more likely to end a name: "Another 13 x 10ml". */
const COUNT = String.raw`[x×] ?\d\d?|\d ?[x×]`;
/** A capital X that stands alone belongs to the name: "Model X 3". */
const IS_COUNT = new RegExp(String.raw`^(?:${COUNT}|X\d|\dX)$`);
const IS_SIZE = new RegExp(`^${SIZE}$`, 'i');
const LEFT = String.raw`(?:~?\d[\d.,/]* ?(?:%|ml)?|half|[¼½¾]) (?:left|full|remaining|voll|übrig)|~?\d+ ?% used|used:? \d+ ?%`;
const IS_LEFT = new RegExp(`^(?:${LEFT})$`, 'i');
/** Set apart from the name by brackets, a dash or a comma. */
const ASIDE = /^(.*\S)\s*(?:\(([^()]*)\)|\[([^[\]]*)\]|(?:\s[-–—]|,)\s+([^()[\]]+))$/;
/** "Cologne", "Oil" and the 33 of "Santal 33 full" end real names, so they must be set apart. */
const TRAILING = new RegExp(
  String.raw`^(.*?\S)\s+(${SIZE}|(?!\d+ \S+$)(?:${LEFT})|ed[ptc]|eau de (?:parfum|toilette|cologne)|extrait(?: de parfum)?|parfum|perfume oil|sample|decant|${COUNT})$`,
  'i',
);
/** "Le Parfum" and "Voile de Parfum" are names, and "No 5/50ml" is not "No". */
const NEEDS_MORE = /(^|\s)(le|la|les|l['’]?|un|mon|de|du|the|a|by|n[o°]\.?|[-–—/]|\d+ [x×])$/i;

function detailOf(text: string): Partial<Named> | null {
  const [concentration] = text.length > 1 ? concentrationsOfWord(text) : [];
  if (concentration && concentration !== 'other') return { concentration };
  const [format] = formatsOfWord(text);
  if (format) return { format };
  const quantity = IS_COUNT.test(text) && readQuantity(text).value;
  if (quantity) return { quantity };
  if (IS_LEFT.test(text)) return { leftText: text };
  return IS_SIZE.test(text) ? { sizeText: text } : null;
}

/** Null unless all of the text is details, such as "EDT, 100 ml" or "5ml decant". */
export function detailsOf(text: string): Partial<Named> | null {
  const details = text.split(/,\s+/).flatMap((part) => {
    const [, first, last] = TRAILING.exec(part) ?? [];
    const whole = detailOf(part);
    return whole || !first ? [whole] : [detailOf(first), detailOf(last!)];
  });
  return details.includes(null) ? null : Object.assign({}, ...details);
}

/** Takes a concentration, format, size, level or count off the end of a name. "Gold (Bold)" stays whole. */
export function readName(name: string, taken: Partial<Named> = {}): Named {
  if (name.length > LONGEST_VALUE) return { name };
  const [, beforeAside, ...asides] = ASIDE.exec(name) ?? [];
  const inAside = beforeAside && detailsOf(asides.join('').trim());
  const [rest, last] = inAside ? [beforeAside] : (TRAILING.exec(name)?.slice(1) ?? []);
  const details = inAside || (rest && !NEEDS_MORE.test(rest) && detailOf(last!));
  // In "Le Male Parfum EDP" the last is the concentration and the other is the name.
  const isNew = details && Object.keys(details).every((key) => !(key in taken));
  return isNew ? readName(rest!, { ...taken, ...details }) : { ...taken, name };
}

/** Parts "Sauvage, EDT, Dune (2 ml, vial)" before "Dune". */
export function namesIn(text: string): string[] {
  const names: string[] = [];
  for (const piece of text.length > 10 * LONGEST_VALUE ? [text] : text.split(/[,;] (?![^(]*\))/)) {
    if (names.length && detailsOf(piece.slice(0, LONGEST_VALUE)))
      names.push(`${names.pop()}, ${piece}`);
    else names.push(piece);
  }
  return names;
}

const BULLET = /^(?:(?:[-+*–—]|\d{1,4}[.)]|\[[ x]?\])\s+|[•◦▪·☐☑✓]\s*){1,3}/i;

export function withoutBullet(text: string): string {
  return text.replace(BULLET, '');
}

export type Spelling = { house: string | null; name: string };

const LONGEST_HOUSE_WORDS = 5;
const DASH = /^(.+?)(?:\s+[-–—|]\s+|\t+)(.+)$/;
const COLON_OR_DASH = /^(.+?)(?::\s+|\s*[–—]\s*)(.+)$/;
const BY = /^(.+)\s+by\s+(.+)$/i;
const BRACKETED = /^(.+?)\s*\(([^()]+)\)$/;

/** The two sides of the first spaced dash, unless the second is only a detail: "Aventus - EDP". */
export function dashed(text: string): [string, string] | null {
  if (text.length > LONGEST_VALUE) return null;
  const [, first, second] = DASH.exec(text) ?? [];
  return first && readName(text).name !== first ? [first, second!] : null;
}

/** A house comes back again and again where a name doesn't, and many houses are known. */
function housesSeemLast(pairs: [string, string][], isHouse: (text: string) => boolean): boolean {
  const [first, last] = [0, 1].map((side) => {
    const texts = pairs.map((pair) => readName(pair[side]!).name);
    return shareOf(texts, isHouse) + 1 - new Set(texts).size / texts.length;
  });
  return last! > first! + 0.2;
}

/** For cells that hold both. `texts` are all such cells, and `ownHouses` the person's own. */
export function houseSplitter(
  texts: readonly string[],
  ownHouses: Iterable<string>,
  ask: Ask,
): (text: string) => Spelling {
  const houses = new Set([...new Set(ownHouses)].map(wordKey));
  const isHouse = (text: string): boolean =>
    isWellKnownHouse(text) || (houses.size > 0 && houses.has(wordKey(text)));
  const pairs = [...new Set(texts)]
    .slice(0, 300)
    .map(dashed)
    .filter((pair) => pair !== null);
  const doubtful = housesSeemLast(pairs, isHouse);

  // "Papillon - Salome" shows where "Papillon Anubis" parts.
  for (const pair of doubtful ? [] : pairs) houses.add(wordKey(pair[0]));

  function knownHouseFirst(text: string): Spelling | null {
    const words = text.split(' ');
    for (let count = Math.min(LONGEST_HOUSE_WORDS, words.length - 1); count > 0; count--) {
      const name = words.slice(count).join(' ');
      const house = text.slice(0, -name.length).replace(/[,:/ -]+$/, '');
      if (isHouse(house)) return { house, name };
    }
    return null;
  }

  /** In "Aventus by Creed (EDP)" the details follow the house, but belong to the name. */
  function houseLast(name: string, rest: string): Spelling {
    const house = readName(rest).name;
    return { house, name: name + rest.slice(house.length) };
  }

  return (text) => {
    if (text.length > LONGEST_VALUE) return { house: null, name: text };
    const pair = dashed(text);
    if (pair) {
      const [first, last] = pair;
      if (!doubtful) return { house: first, name: last };
      const order = ask({
        id: 'houseOrder',
        text: `In ${quoted(text)}, which comes first?`,
        options: {
          house: ['The house', `${last} by ${first}`],
          name: ['The name', `${first} by ${last}`],
        },
        assumed: 'name',
      });
      return order === 'name' ? houseLast(first, last) : { house: first, name: last };
    }
    const [, name, rest] = BY.exec(text) ?? [];
    const [, bare, bracketed] = BRACKETED.exec(text) ?? [];
    if (rest && isHouse(readName(rest).name)) return houseLast(name!, rest);
    if (bracketed && isHouse(bracketed)) return { house: bracketed, name: bare! };
    const known = knownHouseFirst(text);
    if (known) return known;
    if (rest) return houseLast(name!, rest);
    const [, house, after] = COLON_OR_DASH.exec(text) ?? [];
    const isParted = house && readName(text).name !== house;
    return isParted ? { house, name: after! } : { house: null, name: text };
  };
}

const splitAlone = houseSplitter([], [], ({ assumed }) => assumed);

/** It names a house and a fragrance, by its form or by a well-known house. */
export function hasHouse(text: string): boolean {
  return !isWellKnownHouse(text) && splitAlone(text).house !== null;
}
