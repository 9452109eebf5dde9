import { idOf } from '@/domain/ids';
import type { Dataset, Tombstone, Wear } from '@/domain/model';
import type { CommandContext } from '@/domain/time/command-context';
import { filtered, keyedBy, type Work } from '@/lib/work';

import { savedAgain, type Dropped } from './keep';

function wearsAnyOf(ids: { has(id: string): boolean }): (wear: Wear) => boolean {
  return ({ layers }) => layers.some(({ fragranceId }) => ids.has(fragranceId));
}

/**
 * The records that `deleter` has deleted and that outlive it in `merged`, because the other side
 * edited or wore them later. With them come the wears that can't stay without such a fragrance.
 */
export function* revivedFor(deleter: Dataset, merged: Dataset): Work<Dropped> {
  const deleted = new Map(deleter.tombstones.map(({ id, kind }) => [id, kind]));
  const fragrances = yield* filtered(
    merged.fragrances,
    ({ id }) => deleted.get(id) === 'fragrance',
  );
  const needsOne = wearsAnyOf(new Set(fragrances.map(idOf)));
  const own = yield* keyedBy(fragrances.length > 0 ? deleter.wears : [], idOf);
  const wears = yield* filtered(
    merged.wears,
    (wear) => deleted.get(wear.id) === 'wear' || (needsOne(wear) && !own.has(wear.id)),
  );
  return { fragrances, wears };
}

/**
 * `deleter` with those of `revived` that are in `ids` deleted again, later than their edits. Where
 * the other side has changed one of its wears to such a fragrance, its own version is saved again.
 */
export function* deletedAgain(
  deleter: Dataset,
  revived: Dropped,
  ids: ReadonlySet<string>,
  merged: Dataset,
  context: CommandContext,
): Work<Dataset> {
  const stonesFor = (kind: 'fragrance' | 'wear', records: Dropped[keyof Dropped]): Tombstone[] =>
    records.map(({ id, updatedAt }) => ({ id, kind, deletedAt: updatedAt }));
  const stones = [
    ...stonesFor('fragrance', revived.fragrances),
    ...stonesFor('wear', revived.wears),
  ].filter(({ id }) => ids.has(id));
  if (stones.length === 0) return deleter;

  const going = new Set(stones.map(idOf));
  const changed = yield* filtered(merged.wears, wearsAnyOf(going));
  const outranked = { ...merged, tombstones: stonesFor('wear', changed) };
  const saved = yield* savedAgain(deleter, new Set(changed.map(idOf)), outranked, context);
  return {
    ...saved,
    tombstones: [...deleter.tombstones.filter(({ id }) => !going.has(id)), ...stones],
  };
}
