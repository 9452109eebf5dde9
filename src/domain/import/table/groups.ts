import { mapped, type Work } from '@/lib/work';

import { hasHouse } from '../cells/houses';
import { filled, type Row } from '../row';
import { isTagWord } from '../vocabulary/heading-words';
import { groupIn, groupOf } from '../vocabulary/value-words';

/** Hands a heading such as "Decants" or "Sold" down to the rows beneath it, as far as the next. */
export function withGroups(rows: Row[]): Work<Row[]> {
  let group: string | undefined;
  return mapped(rows, (row, index): Row => {
    const [only = '', another] = filled(row.cells);
    const followsGap = row.number - 1 !== rows[index - 1]?.number;
    const isSetOff = !another && (followsGap || only.endsWith(':') || isTagWord(only));
    // After a gap, "Dior - Wanted" is still a fragrance.
    const named = another ? undefined : isSetOff && !hasHouse(only) ? groupIn(only) : groupOf(only);
    if (!named && !(group && isSetOff)) return group ? { ...row, group } : row;
    group = named;
    return { ...row, aside: named ? 'group' : 'title' };
  });
}
