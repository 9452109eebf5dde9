import { mapped, type Work } from '@/lib/work';

import { filled, type Row } from '../row';
import { isTagWord } from '../vocabulary/heading-words';
import { groupOf } from '../vocabulary/value-words';

/** Hands a heading such as "Decants" or "Sold" down to the rows beneath it, as far as the next. */
export function withGroups(rows: Row[]): Work<Row[]> {
  let group: string | undefined;
  return mapped(rows, (row, index): Row => {
    const [only, another] = filled(row.cells);
    const named = another ? undefined : groupOf(only ?? '');
    const followsGap = row.number - 1 !== rows[index - 1]?.number;
    const endsGroup =
      group && !another && (followsGap || only?.endsWith(':') || isTagWord(only ?? ''));
    if (!named && !endsGroup) return group ? { ...row, group } : row;
    group = named;
    return { ...row, aside: named ? 'group' : 'title' };
  });
}
