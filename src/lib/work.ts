import { unwatched, type OnProgress } from './progress';

/**
 * A long computation that stops now and then, so that the screen can have its turn. Nothing happens
 * until it is given to `paced`, or to `yield*` in other work. It may yield how much of it is done.
 */
export type Work<Result = void> = Generator<number | void, Result, void>;

/** A few milliseconds of the dearest work on records, which is reading a sheet's rows. */
const BATCH_SIZE = 100;
/** The batch size for work on a fragrance's whole ledger, which can hold thousands of entries. */
export const LEDGER_BATCH = 2;

export async function paced<Result>(
  work: Work<Result>,
  onProgress: OnProgress = unwatched,
): Promise<Result> {
  for (let fraction = 0; ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (typeof step.value === 'number') fraction = step.value;
    const pause = onProgress(fraction);
    if (pause) await pause;
  }
}

// Array methods in batches. Resuming a generator is slow without a JIT, so none does it per item.

export function* eachBatch<Item>(items: readonly Item[], visit: (batch: Item[]) => void): Work {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    visit(items.slice(start, start + BATCH_SIZE));
    yield;
  }
}

export function* each<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => unknown,
  batchSize = BATCH_SIZE,
): Work {
  const visitFrom = (start: number): void => {
    const end = Math.min(items.length, start + batchSize);
    for (let index = start; index < end; index++) visit(items[index]!, index);
  };
  for (let start = 0; start < items.length; start += batchSize) {
    visitFrom(start);
    yield;
  }
}

export function* mapped<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
  batchSize?: number,
): Work<Result[]> {
  const results: Result[] = [];
  yield* each(items, (item, index) => results.push(convert(item, index)), batchSize);
  return results;
}

export function* flatMapped<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result | readonly Result[],
): Work<Result[]> {
  const results: Result[] = [];
  yield* eachBatch(items, (batch) => results.push(...batch.flatMap(convert)));
  return results;
}

export function* filtered<Item>(
  items: readonly Item[],
  test: (item: Item) => unknown,
): Work<Item[]> {
  const results: Item[] = [];
  yield* eachBatch(items, (batch) => results.push(...batch.filter(test)));
  return results;
}

/** Of items with the same key, the last. */
export function* keyedBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Work<Map<Key, Item>> {
  const byKey = new Map<Key, Item>();
  yield* each(items, (item) => byKey.set(keyOf(item), item));
  return byKey;
}

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

export function* groupedBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Work<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* each(items, (item) => addToGroup(groups, keyOf(item), item));
  return groups;
}
