import type { Dataset, Tombstone, Wear } from '../model';

/**
 * Version 1 has no tombstones: all that shows of a deleted wear is its cancelled deduction. Merged
 * as it is, the other side's copy of that wear would stay unasked, and take no liquid. This gives
 * `side` a tombstone for each such wear of `other`.
 */
export function withImpliedDeletions(side: Dataset, other: Dataset): Dataset {
  const known = new Set<string>();
  for (const { id } of side.wears) known.add(id);
  for (const { id } of side.tombstones) known.add(id);
  const absentByLayer = new Map<string | null, Wear>();
  for (const wear of other.wears) {
    if (!known.has(wear.id)) for (const { id } of wear.layers) absentByLayer.set(id, wear);
  }
  if (absentByLayer.size === 0) return side;

  const implied = new Map<string, Tombstone>();
  for (const { wearLayerId, at } of side.entries) {
    const wear = absentByLayer.get(wearLayerId);
    if (!wear) continue;
    const deletedAt = Math.max(at, implied.get(wear.id)?.deletedAt ?? wear.updatedAt);
    implied.set(wear.id, { id: wear.id, kind: 'wear', deletedAt });
  }
  return { ...side, tombstones: [...side.tombstones, ...implied.values()] };
}
