import { derivedId, idOf } from '@/domain/ids';
import type { Dataset } from '@/domain/model';
import { remembered } from '@/lib/memoize';
import { each, keyedBy, mapped, type Work } from '@/lib/work';

import type { ImportDraft } from '../rows/draft';
import { pairOff, type Comparison } from './pair-off';

/** A container or a wear of the sheet. */
export interface Claim {
  row: number;
  /** What the file said of it. Its id follows from this, alike on every device. */
  said: string;
  /** From the app's own export. */
  id: string | null;
  /** Having been left out counts only while this stays the same. */
  proviso?: string;
}

export interface Memory {
  /** Rows that the person wants added, whatever is here. */
  anyway: ReadonlySet<number>;
  /** Whether an earlier import's mends settled the row that these parts describe. */
  settled(...parts: string[]): boolean;
}

export function markOf(...parts: string[]): string {
  return derivedId('settled row', ...parts);
}

export function memoryOf({ tombstones }: Dataset, { anyway, layout }: ImportDraft): Memory {
  // An old export must not undo a deletion.
  const deleted = new Set(
    tombstones.filter(({ kind }) => layout.ownExport && kind === 'fragrance').map(idOf),
  );
  const marks = new Set(tombstones.filter(({ kind }) => kind === 'row').map(idOf));
  return {
    anyway: new Set(anyway),
    settled: (...parts) =>
      deleted.has(parts[0]!) || (marks.size > 0 && marks.has(markOf(...parts))),
  };
}

export interface Recognition<Item, Existing> {
  /** Each with an id that is free. */
  added: (Item & { id: string })[];
  /** Without a record if an earlier import settled it. */
  present: [Item, Existing | undefined][];
  /** Those that only their content ties to a record. */
  alike: Item[];
}

/** Gives each item the next id of its description, so that equal rows stay apart. */
function numbering(derive: (text: string) => string): (item: Claim) => string {
  const counts = new Map<string, number>();
  return ({ said, id }) => {
    const nth = (counts.get(id ?? said) ?? 0) + 1;
    counts.set(id ?? said, nth);
    return (nth === 1 && id) || derive(`${id ?? said}\n${nth}`);
  };
}

/**
 * An item is known by its content, by the id that an import gave it, which finds a record that has
 * been edited since, or by a mark on that id. `asMeant` may give the rest another spelling, under
 * which they are compared once more.
 */
export function* recognise<Item extends Claim, Existing extends { id: string }>(
  items: Item[],
  records: Existing[],
  comparing: (idOfItem: (item: Item) => string) => Comparison<Item, Existing>[],
  { anyway, settled }: Memory,
  asMeant?: (unknown: Item[]) => Work<Item[]>,
): Work<Recognition<Item, Existing>> {
  const derive = remembered(derivedId);
  const given = numbering(derive);
  const firstIds = new Map(yield* mapped(items, (item) => [item, given(item)] as const));
  const comparisons = comparing((item) => firstIds.get(item) ?? '');
  const pairs = yield* pairOff(items, records, comparisons);
  const held = yield* keyedBy(records, idOf);
  const claimed = new Set([...pairs.values()].map(idOf));
  const next = numbering(derive);
  function nextId(item: Item, isTaken: (id: string) => boolean): string {
    for (;;) {
      const id = next(item);
      if (!isTaken(id)) return id;
    }
  }
  const present: Recognition<Item, Existing>['present'] = [];
  const [unknown, ids]: [Item[], string[]] = [[], []];
  const isWanted = ({ row }: Item): boolean => anyway.has(row);
  yield* each([...items.filter((item) => !isWanted(item)), ...items.filter(isWanted)], (item) => {
    const id = isWanted(item)
      ? nextId(item, (id) => held.has(id))
      : (pairs.get(item)?.id ?? nextId(item, (id) => claimed.has(id)));
    if (!isWanted(item) && (held.has(id) || settled(id, item.proviso ?? ''))) {
      claimed.add(id);
      present.push([item, held.get(id)]);
    } else ids[unknown.push(item) - 1] = id;
  });

  const meant = asMeant ? yield* asMeant(unknown) : unknown;
  const respelled = meant.filter((item, nth) => item !== unknown[nth] && !isWanted(item));
  const late = yield* pairOff(
    respelled,
    records.filter(({ id }) => !claimed.has(id)),
    comparisons,
  );
  return {
    added: meant.flatMap((item, nth) => (late.has(item) ? [] : [{ ...item, id: ids[nth]! }])),
    present: [...present, ...late].sort(([a], [b]) => a.row - b.row),
    alike: items.filter((item) => pairs.has(item) && !held.has(firstIds.get(item)!)),
  };
}
