import { each, filtered, keyedBy, mapped, type Work } from '@/lib/work';

import { idOf } from '../../ids';
import type { Dataset, Fragrance, LedgerEntry, Tombstone, Wear } from '../../model';
import { nextStamp, type CommandContext } from '../../time/command-context';
import { byLayer } from '../../wears/dose';
import { writeWear } from '../../wears/wears';

/**
 * Version 1 has no tombstones: all that shows of a deleted wear is its cancelled deduction. Merged
 * as it is, the other side's copy of that wear would stay unasked, and take no liquid. This gives
 * `side` a tombstone for each such wear of `other`.
 */
export function* withImpliedDeletions(side: Dataset, other: Dataset): Work<Dataset> {
  const known = yield* keyedBy([...side.wears, ...side.tombstones], idOf);
  const absent = yield* filtered(other.wears, ({ id }) => !known.has(id));
  const absentByLayer = yield* byLayer(absent, (_, wear) => wear);
  if (absentByLayer.size === 0) return side;

  const implied = new Map<string, Tombstone>();
  yield* each(side.entries, ({ wearLayerId, at }) => {
    const wear = absentByLayer.get(wearLayerId ?? '');
    if (!wear) return;
    const deletedAt = Math.max(at, implied.get(wear.id)?.deletedAt ?? wear.updatedAt);
    implied.set(wear.id, { id: wear.id, kind: 'wear', deletedAt });
  });
  return { ...side, tombstones: [...side.tombstones, ...implied.values()] };
}

/** Records that one side has and the other has deleted. */
export interface Dropped {
  fragrances: Fragrance[];
  wears: Wear[];
}

export function* droppedFrom(side: Dataset, merged: Dataset): Work<Dropped> {
  const deleted = new Map(merged.tombstones.map(({ id, kind }) => [id, kind]));
  return {
    fragrances: yield* filtered(side.fragrances, ({ id }) => deleted.get(id) === 'fragrance'),
    wears: yield* filtered(side.wears, ({ id }) => deleted.get(id) === 'wear'),
  };
}

export function idsOfDropped({ fragrances, wears }: Dropped): string[] {
  return [...fragrances, ...wears].map(({ id }) => id);
}

/** `side` with the records of these ids saved again, later than their tombstones in `merged`. */
export function* savedAgain(
  side: Dataset,
  ids: ReadonlySet<string>,
  merged: Dataset,
  context: CommandContext,
): Work<Dataset> {
  const deletedAt = new Map(merged.tombstones.map((stone) => [stone.id, stone.deletedAt]));
  const rates = new Map(side.fragrances.map(({ id, sprayRate }) => [id, sprayRate]));
  const keptLayers = new Map<string | null, LedgerEntry[]>();
  yield* each(side.wears, ({ id, layers }) => {
    if (ids.has(id)) for (const layer of layers) keptLayers.set(layer.id, []);
  });
  yield* each(side.entries, (entry) => keptLayers.get(entry.wearLayerId)?.push(entry));

  const entries = [...side.entries];
  const wears = yield* mapped(side.wears, (wear) => {
    if (!ids.has(wear.id)) return wear;
    const saved = {
      wear: { ...wear, updatedAt: deletedAt.get(wear.id)! },
      entries: wear.layers.flatMap(({ id }) => keptLayers.get(id)!),
    };
    const written = writeWear(wear, saved, (id) => rates.get(id)!, context);
    entries.push(...written.entries);
    return written.wear;
  });
  const fragrances = side.fragrances.map((fragrance) =>
    ids.has(fragrance.id)
      ? { ...fragrance, updatedAt: nextStamp(context.now, deletedAt.get(fragrance.id)) }
      : fragrance,
  );
  return { ...side, fragrances, wears, entries };
}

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
