import type { Dataset, Fragrance, LedgerEntry, Wear } from '@/domain/model';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { writeWear } from '@/domain/wears/wears';
import { each, filtered, mapped, type Work } from '@/lib/work';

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
