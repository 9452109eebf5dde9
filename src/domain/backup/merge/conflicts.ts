import { idOf } from '@/domain/ids';
import type { Dataset } from '@/domain/model';
import { filtered, type Work } from '@/lib/work';

import { differencesBetween, ENTITIES, type Differences, type Entity } from './differences';
import type { MergePlan, Side } from './plan';

/** Whose edits a merge keeps of a record. Both, where one side rated what the other edited. */
export type LaterSide = Side | 'both';

export interface Conflicts {
  /** A record conflicts if the sides differ on it, or one of them has deleted it. */
  counts: Record<Entity, { fresh: number; conflicting: number }>;
  /** For each fragrance and wear that differs between the sides, or that a merge changes. */
  later: ReadonlyMap<string, LaterSide>;
}

function* laterSides(
  sides: Record<Side, Dataset>,
  merged: Dataset,
  differing: string[],
): Work<Map<string, LaterSide>> {
  const wanted = new Set(differing);
  function* narrowed({ fragrances, wears }: Dataset): Work<Dataset> {
    const some = yield* filtered(wears, ({ id }) => wanted.has(id));
    return { fragrances, wears: some, entries: [], occasions: [], settings: [], tombstones: [] };
  }
  function* changedFor(side: Side): Work<Set<string>> {
    const changes = yield* differencesBetween(
      yield* narrowed(sides[side]),
      yield* narrowed(merged),
    );
    return new Set([...changes.fragrances.edited, ...changes.wears.edited]);
  }
  const [onDevice, inBackup] = [yield* changedFor('device'), yield* changedFor('backup')];
  const laterOf = (id: string): LaterSide =>
    !onDevice.has(id) ? 'device' : wanted.has(id) && inBackup.has(id) ? 'both' : 'backup';
  // A container also changes when the backup rates or colors another of its scent.
  return new Map([...differing, ...onDevice].map((id) => [id, laterOf(id)]));
}

/** `differences` is the backup against the device. */
export function* conflictsOf(
  sides: Record<Side, Dataset>,
  { merged, dropped }: MergePlan,
  differences: Differences,
): Work<Conflicts> {
  // A version 1 file has no tombstones, so the wears that it deleted show only in the plan.
  const deleted = new Set(
    [...sides.device.tombstones, ...sides.backup.tombstones, ...dropped.device.wears].map(idOf),
  );
  for (const { id } of dropped.backup.wears) deleted.add(id);
  for (const { wears } of Object.values(sides)) {
    for (const { layers } of yield* filtered(wears, ({ id }) => deleted.has(id))) {
      for (const { id } of layers) deleted.add(id);
    }
  }
  const amongDeleted = (ids: string[]): number => ids.filter((id) => deleted.has(id)).length;
  const counts = ENTITIES.map((entity) => {
    const { added, edited, deleted: lacking } = differences[entity];
    const returning = amongDeleted(added);
    const conflicting = edited.length + returning + amongDeleted(lacking);
    return [entity, { fresh: added.length - returning, conflicting }];
  });
  const differing = [...differences.fragrances.edited, ...differences.wears.edited];
  return { counts: Object.fromEntries(counts), later: yield* laterSides(sides, merged, differing) };
}
