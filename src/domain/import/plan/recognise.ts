import { derivedId, idOf } from '@/domain/ids';
import { remembered } from '@/lib/memoize';
import { each, filtered, groupedBy, keyedBy, mapped, type Work } from '@/lib/work';

import type { SheetReader } from '../rows/sheet-reader';

/** A container or a wear of the sheet. */
export interface Claim {
  row: number;
  /** What the file said of it. Its id follows from this, alike on every device. */
  said: string;
  /** From the app's own export. */
  id: string | null;
  /** Having been left out counts only while this stays the same. */
  proviso?: string;
  /** While it is being compared: the id that it gets in an empty collection. */
  firstId?: string;
}

type Ids = { has(id: string): boolean };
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

/** The id of a tombstone by which an import remembers something of a row. */
export function markOf(...parts: string[]): string {
  return derivedId('settled row', ...parts);
}

// A link is a mark whose id starts as that of a row, and ends as that of the record it found.
const startOf = (id: string): string => id.slice(0, 19);
const endOf = (id: string): string => id.slice(19);

/** Gives each item the next free id of its description, so that equal rows stay apart. */
export function numbering(derive = derivedId): (item: Claim, taken?: Ids) => string {
  const counts = new Map<string, number>();
  return ({ said, id }, taken) => {
    for (;;) {
      const nth = (counts.get(id ?? said) ?? 0) + 1;
      counts.set(id ?? said, nth);
      const next = (nth === 1 && id) || derive(`${id ?? said}\n${nth}`);
      if (!taken?.has(next)) return next;
    }
  };
}

interface Recognition<Item, Existing> {
  /** Each with an id that is free. */
  added: (Item & { id: string })[];
  /** Without a record if an earlier import settled it. */
  present: [Item, Existing | undefined][];
  /** For those that only their content ties to a record, which may be edited later. */
  links: string[];
}

/**
 * An item is known by its content, by the id that an import gave it or a link, which find a record
 * that has been edited since, or by a mark on that id. `asMeant` may read the rest in another way,
 * in which they are compared once more with the records that are still free.
 */
export function* recognise<Item extends Claim, Existing extends { id: string }>(
  { draft, marks }: SheetReader,
  claims: Item[],
  records: Existing[],
  comparisons: Comparison<Item, Existing>[],
  asMeant: (unknown: Item[], free: Existing[]) => Work<Item[]>,
): Work<Recognition<Item, Existing>> {
  const derive = remembered(derivedId) as typeof derivedId;
  const [first, next] = [numbering(derive), numbering(derive)];
  const items = yield* mapped(claims, (claim): Item => ({ ...claim, firstId: first(claim) }));
  const ends = new Set(records.map(({ id }) => endOf(id)));
  const links = yield* keyedBy(yield* filtered([...marks], (id) => ends.has(endOf(id))), startOf);
  const pairs = yield* pairOff(items, records, [
    ...comparisons,
    [({ firstId }) => [endOf(links.get(startOf(firstId!)) ?? '')], ({ id }) => [endOf(id)]],
  ]);
  const held = yield* keyedBy(records, idOf);
  const claimed = new Set([...pairs.values()].map(idOf));
  const anyway = new Set(draft.anyway);
  const isWanted = ({ row }: Item): boolean => anyway.has(row);
  const present: [Item, Existing | undefined][] = [];
  const [unknown, ids]: [Item[], string[]] = [[], []];
  yield* each([...items.filter((item) => !isWanted(item)), ...items.filter(isWanted)], (item) => {
    const id = isWanted(item) ? next(item, held) : (pairs.get(item)?.id ?? next(item, claimed));
    const isHere = held.has(id) || marks.has(id);
    if (!isWanted(item) && (isHere || (marks.size && marks.has(markOf(id, item.proviso ?? ''))))) {
      claimed.add(id);
      present.push([item, held.get(id)]);
    } else ids[unknown.push(item) - 1] = id;
  });

  const free = records.filter(({ id }) => !claimed.has(id));
  const meant = yield* asMeant(unknown, free);
  const reread = meant.filter((item, nth) => item !== unknown[nth] && !isWanted(item));
  const late = yield* pairOff(reread, free, comparisons);
  return {
    added: meant.flatMap((item, nth) => (late.has(item) ? [] : [{ ...item, id: ids[nth]! }])),
    present: [...present, ...late].sort(([a], [b]) => a.row - b.row),
    links: [...pairs, ...late].flatMap(([{ firstId }, { id }]) =>
      held.has(firstId!) ? [] : startOf(firstId!) + endOf(id),
    ),
  };
}
