export interface Pairing<Item, Existing> {
  keyOfItem(item: Item): string;
  keyOfExisting(existing: Existing): string;
  /** From the strictest to the loosest. Each is tried on all items before the next. */
  tests: ((item: Item, existing: Existing) => boolean)[];
}

export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/**
 * Finds the record that each item already has. A record stands for one item only, so a second
 * import of a file adds nothing, while two identical rows stay two.
 */
export function pairOff<Item, Existing>(
  items: readonly Item[],
  existing: readonly Existing[],
  { keyOfItem, keyOfExisting, tests }: Pairing<Item, Existing>,
): Map<Item, Existing> {
  const pairs = new Map<Item, Existing>();
  if (!existing.length) return pairs;
  const free = groupBy(existing, keyOfExisting);
  const candidates = items.map((item) => ({ item, records: free.get(keyOfItem(item)) ?? [] }));
  for (const test of tests) {
    for (const { item, records } of candidates) {
      const index = pairs.has(item) ? -1 : records.findIndex((record) => test(item, record));
      if (index >= 0) pairs.set(item, records.splice(index, 1)[0]!);
    }
  }
  return pairs;
}
