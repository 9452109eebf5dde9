import { mapped, type Work } from '@/lib/work';

import type { Row } from '../row';
import { formatsOfWord, isWantWord, isWishList, statusesOfWord } from '../vocabulary/value-words';

const LONGEST_GROUP = 40;

/** The status or format that a sheet's name or a heading stands for: "My samples (12):", "SOLD". */
export function groupOf(title: string): string | undefined {
  if (title.length > LONGEST_GROUP) return undefined;
  const word = title.replace(/^[\s#*=-]*((my|meine|mes|mis) )?|(\s*\(\d+\))?[\s:?*=-]*$/gi, '');
  const known =
    formatsOfWord(word).length ||
    statusesOfWord(word).length ||
    isWishList(word) ||
    isWantWord(word);
  return known && word.length > 3 ? word : undefined;
}

/** Hands a heading such as "Decants" or "Sold" down to the rows beneath it. */
export function withGroups(rows: Row[]): Work<Row[]> {
  let group: string | undefined;
  return mapped(rows, (row): Row => {
    const [only, another] = row.cells.filter(Boolean);
    const named = only && !another && groupOf(only);
    if (!named) return group ? { ...row, group } : row;
    group = named;
    return { ...row, aside: 'group' };
  });
}
