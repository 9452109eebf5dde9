import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

import { dashed, houseSplitter, readName, withoutBullet, type Named } from '../cells/names';
import { columnTexts } from '../table/table';
import { isPlaceholder } from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';
import type { SheetReader } from './sheet-reader';

/** One spelling for each house, tag or occasion: the person's own, or else the file's best. */
export function speller(own: string[], typed: string[] = []): (text: string) => string {
  const spellings = new Map<string, string>();
  const spell = remembered((text) => {
    const key = matchKey(text);
    return spellings.get(key) ?? (spellings.set(key, text) && text);
  });
  const plainness = (text: string): number =>
    text === text.toLowerCase() ? 2 : +(text === text.toUpperCase());
  const bestFirst = [...new Set(typed)].sort((a, b) => plainness(a) - plainness(b));
  for (const text of [...own, ...bestFirst]) spell(text);
  return spell;
}

export interface Scent extends Named {
  house: string | null;
  /** The name with its concentration and size still in it. */
  typedName: string;
}

function oneLine(text: string): string {
  return text.replace(/[^\S\t]+/g, ' ').trim();
}

/** "2x Dior Dune" becomes "Dior Dune x2", since a name's details are read from its end. */
function countLast(text: string): string {
  return text.replace(/^([1-9]) ?[x×] (.+)/, '$2 x$1');
}

/** Reads a name cell and the house cell beside it, which may be blank or missing. */
export function scentReader(sheet: SheetReader): (houseText: string, nameText: string) => Scent {
  const [houseColumn = -1] = sheet.columnsOf('house');
  const tidy = (text: string): string => oneLine(withoutBullet(text));
  const houseless = sheet.rows.filter(({ cells }) => !cells[houseColumn]);
  const names = sheet
    .columnsOf('name')
    .flatMap((at) => columnTexts(houseless, at, 300))
    .map(tidy);
  const [own, typed] = [sheet.data.fragrances.map(({ house }) => house), sheet.texts('house')];
  const split = houseSplitter(names, [...own, ...typed], sheet.ask);
  const spelled = speller(
    own,
    [...typed, ...names.map((name) => split(name).house ?? '')].map(oneLine),
  );

  const isNoHouse = remembered((text) => !text || isPlaceholder(text));
  const read = remembered((cells): Scent => {
    const [houseText = '', nameText = ''] = cells.split('\0').map(oneLine);
    if (isNoHouse(houseText)) {
      const { house, name } = split(tidy(nameText));
      return { ...readName(name), house: house && spelled(house), typedName: name };
    }
    // Some sheets say the house again: "Dior" beside "Dior - Sauvage". "Dior Homme" is a name.
    const [before, after = ''] = dashed(nameText) ?? [];
    const name = before && wordKey(before) === wordKey(houseText) ? after : nameText;
    return { ...readName(name), house: spelled(houseText), typedName: name };
  });
  return (houseText, nameText) => read(`${houseText}\0${countLast(nameText)}`);
}
