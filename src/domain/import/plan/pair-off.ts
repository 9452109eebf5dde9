import { each, groupedBy, mapped, type Work } from '@/lib/work';

/** What is compared. Null is not known, and agrees with anything. */
export type Facts = (string | number | null)[];
/** The facts of a row, and those of a record. */
export type Comparison<Item, Existing> = [(item: Item) => Facts, (record: Existing) => Facts];

/** Groups by which facts are unknown, as a set of bits. */
function* byUnknowns<Of>(all: Of[], factsOf: (of: Of) => Facts): Work<[number, [Of, Facts][]][]> {
  const described = yield* mapped(all, (of): [Of, Facts] => [of, factsOf(of)]);
  const groups = yield* groupedBy(described, ([, facts]) =>
    facts.reduce<number>((bits, fact, nth) => (fact === null ? bits | (1 << nth) : bits), 0),
  );
  return [...groups];
}

/**
 * Finds the record that each item already has, by one comparison after another, and those that
 * know most first. A record stands for one item only, so a second import of a file adds nothing,
 * while two identical rows stay two. It is all look-ups, however many share a name.
 */
export function* pairOff<Item, Existing>(
  items: Item[],
  records: Existing[],
  comparisons: Comparison<Item, Existing>[],
): Work<Map<Item, Existing>> {
  const pairs = new Map<Item, Existing>();
  const free = new Set([...records].reverse());
  const countOf = (bits: number): number => bits.toString(2).replace(/0/g, '').length;
  for (const [ofItem, ofRecord] of comparisons) {
    const open = items.filter((item) => !pairs.has(item));
    if (!open.length || !free.size) break;
    const recordGroups = yield* byUnknowns([...free], ofRecord);
    const rounds = (yield* byUnknowns(open, ofItem)).flatMap(([a, asking]) =>
      recordGroups.map(([b, offered]) => ({ unknown: a | b, asking, offered })),
    );
    rounds.sort((a, b) => countOf(a.unknown) - countOf(b.unknown));
    for (const { unknown, asking, offered } of rounds) {
      const keyOf = (facts: Facts): string =>
        facts.filter((_, nth) => !(unknown & (1 << nth))).join('\n');
      const unclaimed = offered.filter(([record]) => free.has(record));
      const alike = yield* groupedBy(unclaimed, ([, facts]) => keyOf(facts));
      yield* each(asking, ([item, facts]) => {
        const [record] = (!pairs.has(item) && alike.get(keyOf(facts))?.pop()) || [];
        if (record && free.delete(record)) pairs.set(item, record);
      });
    }
  }
  return pairs;
}
