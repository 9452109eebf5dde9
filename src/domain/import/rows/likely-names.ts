import { fullName } from '@/domain/labels';
import { oneSlipApart, slipFinder } from '@/domain/text/slips';
import { matchKey, searchTerms } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

import { readName, UNKNOWN_HOUSE, type Spelling } from '../cells/names';
import { quoted, type Ask } from '../findings';

/** Ids of the questions about what a name means start with this. */
export const NAME_QUESTION = 'name:';
/** Past so many houses with one name, only the row's own house is looked at. */
const MOST_NAMESAKES = 20;

export function labelOf({ house, name }: Spelling): string {
  return house && house !== UNKNOWN_HOUSE ? fullName({ house, name }) : name;
}

/** "Christian Dior" for "Dior", "YSL" for "Yves Saint Laurent", "Guerlian" for "Guerlain". */
function mayBeOneHouse(a: string, b: string): boolean {
  const [few, many] = [a, b].map(searchTerms).sort((x, y) => x.length - y.length);
  const initials = many!.map(([letter]) => letter).join('');
  const isShortFor = few!.every((word) => many!.includes(word)) || few!.join('') === initials;
  return isShortFor || oneSlipApart(matchKey(a), matchKey(b));
}

/**
 * Asks whether a new name means one that it nearly is, and gives that one's spelling if so. That is
 * one of the collection, or an earlier one of the names that the file adds.
 */
export function respeller<Known extends Spelling>(
  collection: readonly Known[],
  ask: Ask,
  added: readonly Known[] = [],
): (typed: Spelling, row: number) => Pick<Known, 'house' | 'name'> | null {
  const nameKey = remembered((name) => matchKey(readName(name).name));
  const houseKey = remembered((house) => (house === UNKNOWN_HOUSE ? '' : matchKey(house)));
  const houses = new Map<string, Map<string, number>>();
  const known = [...collection, ...added];
  known.forEach((one, nth) => {
    const [name, house] = [nameKey(one.name), houseKey(one.house ?? '')];
    if (!houses.has(name)) houses.set(name, new Map());
    if (!houses.get(name)!.has(house)) houses.get(name)!.set(house, nth);
  });
  const owned = new Set(collection.map(({ house }) => houseKey(house ?? '')));
  const slipsOf = remembered(slipFinder([...houses.keys()], String));

  return (typed, row) => {
    const [name, house] = [nameKey(typed.name), houseKey(typed.house ?? '')];
    const own =
      (house ? houses.get(name)?.get(house) : houses.get(name)?.values().next().value) ?? Infinity;
    if (own < collection.length) return null;
    // A house of the collection is no misspelling of another.
    const most = house && owned.has(house) ? 0 : MOST_NAMESAKES;
    const likely = [name, ...slipsOf(name)]
      .map((near) => houses.get(near) ?? new Map<string, number>())
      .flatMap((of) => [of.get(house) ?? own, ...(of.size > most ? [] : of.values())])
      .flatMap((nth) => (nth < own ? [known[nth]!] : []))
      .find((one) => !house || mayBeOneHouse(typed.house!, one.house ?? UNKNOWN_HOUSE));
    if (!likely) return null;
    // Another way to write a house is asked about once.
    const about = nameKey(likely.name) === name ? houseKey(likely.house ?? '') : name;
    const meaning = ask({
      id: `${NAME_QUESTION}${house} ${about}`,
      row,
      text: `Does ${quoted(labelOf(typed))} mean ${quoted(labelOf(likely))}?`,
      options: { same: ['Yes', labelOf(likely)], other: ['No', 'Another fragrance'] },
      assumed: 'other',
    });
    return meaning === 'same' ? { house: likely.house, name: readName(likely.name).name } : null;
  };
}
