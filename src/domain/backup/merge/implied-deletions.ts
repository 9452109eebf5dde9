import { idOf } from '@/domain/ids';
import type { Dataset, Tombstone } from '@/domain/model';
import { byLayer } from '@/domain/wears/by-layer';
import { each, filtered, keyedBy, type Work } from '@/lib/work';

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
