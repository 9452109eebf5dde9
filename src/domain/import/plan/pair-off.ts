import { each, groupedBy, mapped, type Work } from '@/lib/work';

export interface Pairing<Item, Existing> {
  keyOfItem(item: Item): string;
  keyOfExisting(existing: Existing): string;
  /** From the strictest to the loosest. Each is tried on all items before the next. */
  tests: ((item: Item, existing: Existing) => boolean)[];
}

/**
 * Finds the record that each item already has. A record stands for one item only, so a second
 * import of a file adds nothing, while two identical rows stay two.
 */
export function* pairOff<Item, Existing>(
  items: readonly Item[],
  existing: readonly Existing[],
  { keyOfItem, keyOfExisting, tests }: Pairing<Item, Existing>,
): Work<Map<Item, Existing>> {
  const pairs = new Map<Item, Existing>();
  if (!existing.length) return pairs;
  const free = yield* groupedBy(existing, keyOfExisting);
  const candidates = yield* mapped(items, (item) => free.get(keyOfItem(item)));
  for (const test of tests) {
    yield* each(candidates, (records, nth) => {
      const item = items[nth]!;
      if (!records || pairs.has(item)) return;
      const index = records.findIndex((record) => test(item, record));
      if (index >= 0) pairs.set(item, records.splice(index, 1)[0]!);
    });
  }
  return pairs;
}
