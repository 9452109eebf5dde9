import { LONGEST_VALUE } from '../limits';
import { quoted } from '../problems';
import type { Ask } from '../questions';
import { isWellKnownHouse } from '../vocabulary/house-names';
import { wordKey } from '../vocabulary/word-table';
import { shareOf } from './cell';
import { readName } from './names';

export interface HouseAndName {
  house: string | null;
  name: string;
}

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
): (text: string) => HouseAndName {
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

  function knownHouseFirst(text: string): HouseAndName | null {
    const words = text.split(' ');
    for (let count = Math.min(LONGEST_HOUSE_WORDS, words.length - 1); count > 0; count--) {
      const name = words.slice(count).join(' ');
      const house = text.slice(0, -name.length).replace(/[,:/ -]+$/, '');
      if (isHouse(house)) return { house, name };
    }
    return null;
  }

  /** In "Aventus by Creed (EDP)" the details follow the house, but belong to the name. */
  function houseLast(name: string, rest: string): HouseAndName {
    const house = readName(rest).name;
    return { house, name: name + rest.slice(house.length) };
  }

  return (text) => {
    if (text.length > LONGEST_VALUE) return { house: null, name: text };
    const pair = dashed(text);
    if (pair) {
      const [first, last] = pair;
      const options = {
        house: ['The house', `${last} by ${first}`],
        name: ['The name', `${first} by ${last}`],
      } as const;
      const question = {
        id: 'houseOrder',
        text: `In ${quoted(text)}, which comes first?`,
        options,
      };
      const isLast = doubtful && ask({ ...question, assumed: 'name' }) === 'name';
      return isLast ? houseLast(first, last) : { house: first, name: last };
    }
    const [, name, rest] = BY.exec(text) ?? [];
    const [, bare, bracketed] = BRACKETED.exec(text) ?? [];
    if (rest && isHouse(readName(rest).name)) return houseLast(name!, rest);
    if (bracketed && isHouse(bracketed)) return { house: bracketed, name: bare! };
    const known = knownHouseFirst(text);
    if (known) return known;
    if (rest) return houseLast(name!, rest);
    const [, house, after] = COLON_OR_DASH.exec(text) ?? [];
    return house && readName(text).name !== house
      ? { house, name: after! }
      : { house: null, name: text };
  };
}

const splitAlone = houseSplitter([], [], ({ assumed }) => assumed);

/** It names a house and a fragrance, by its form or by a well-known house. */
export function hasHouse(text: string): boolean {
  return !isWellKnownHouse(text) && splitAlone(text).house !== null;
}
