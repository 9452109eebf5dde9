import type { Fragrance } from '@/domain/model';
import { remembered } from '@/lib/memoize';

import { houseSplitter } from '../cells/houses';
import { readName, withoutBullet, type Named } from '../cells/names';
import { isPlaceholder } from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';
import type { SheetReader } from './sheet-reader';

export interface Scent extends Named {
  house: string | null;
  /** The name with its concentration and size still in it. */
  typedName: string;
}

function oneLine(text: string): string {
  return text.replace(/[^\S\t]+/g, ' ').trim();
}

/** Reads a name cell and the house cell beside it, which may be blank or missing. */
export function scentReader(
  sheet: SheetReader,
  collection: readonly Fragrance[],
): (houseText: string, nameText: string) => Scent {
  const hasHouses = sheet.columnsOf('house').length > 0;
  const houses = [...collection.map(({ house }) => house), ...sheet.texts('house')];
  const tidy = (text: string): string => oneLine(withoutBullet(text));
  const split = houseSplitter(
    hasHouses ? [] : sheet.texts('name').slice(0, 1000).map(tidy),
    houses,
    sheet.ask,
  );

  const isNoHouse = remembered((text) => !text || isPlaceholder(text));
  const read = remembered((cells): Scent => {
    const [houseText = '', nameText = ''] = cells.split('\0').map(oneLine);
    if (isNoHouse(houseText)) {
      const { house, name } = split(tidy(nameText));
      return { ...readName(name), house, typedName: name };
    }
    // Some sheets say the house again: "Dior" beside "Dior - Sauvage". "Dior Homme" is a name.
    const [, before = '', after = ''] = /^(.+?) [-–—] (.+)$/.exec(nameText) ?? [];
    const name = before && wordKey(before) === wordKey(houseText) ? after : nameText;
    return { ...readName(name), house: houseText, typedName: name };
  });
  return (houseText, nameText) => read(`${houseText}\0${nameText}`);
}
