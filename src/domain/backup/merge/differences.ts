import { idOf } from '@/domain/ids';
import { fullName } from '@/domain/labels';
import type { Dataset, Day, Wear, WearLayer } from '@/domain/model';
import { localTime } from '@/domain/time/days';
import { each, flatMapped, keyedBy, type Work } from '@/lib/work';

import { sameContent } from '../json';

export const ENTITIES = [
  'fragrances',
  'wears',
  'layers',
  'entries',
  'occasions',
  'settings',
] as const;
export type Entity = (typeof ENTITIES)[number];

/** The ids of the records that one data set has added, edited and deleted against another. */
export interface Difference {
  added: string[];
  edited: string[];
  deleted: string[];
}

export type Differences = Record<Entity, Difference>;

function* differenceOf<Item>(
  before: Item[],
  after: Item[],
  keyOf: (item: Item) => string,
  looksAlike: (a: Item, b: Item) => boolean,
): Work<Difference> {
  const unmatched = yield* keyedBy(before, keyOf);
  const difference: Difference = { added: [], edited: [], deleted: [] };
  yield* each(after, (item) => {
    const key = keyOf(item);
    const old = unmatched.get(key);
    if (old) unmatched.delete(key);
    if (!old) difference.added.push(key);
    else if (old !== item && !looksAlike(old, item)) difference.edited.push(key);
  });
  return { ...difference, deleted: [...unmatched.keys()] };
}

const NO_STAMPS = { createdAt: 0, updatedAt: 0, ratedAt: 0, coloredAt: 0, sortedAt: 0 };
const unstamped = (record: object): object => ({ ...record, ...NO_STAMPS });
const shownOfWear = (wear: Wear): object => ({
  ...unstamped(wear),
  layers: wear.layers.map(({ fragranceId, sprays }) => [fragranceId, sprays]),
});
const sameRecord = (a: object, b: object): boolean =>
  sameContent(a, b) || sameContent(unstamped(a), unstamped(b));
const sameWear = (a: Wear, b: Wear): boolean =>
  sameContent(a, b) || sameContent(shownOfWear(a), shownOfWear(b));

/** Every save gives a layer a new id, so it is known by its wear and its fragrance. */
function* layerDifference(before: Wear[], after: Wear[]): Work<Difference> {
  const difference: Difference = { added: [], edited: [], deleted: [] };
  const unmatched = yield* keyedBy(before, idOf);
  const layerOf = ({ layers }: Wear, fragranceId: string): WearLayer | undefined =>
    layers.find((layer) => layer.fragranceId === fragranceId);
  yield* each(after, (wear) => {
    const old = unmatched.get(wear.id);
    unmatched.delete(wear.id);
    for (const { id, fragranceId, sprays } of wear.layers) {
      const oldLayer = old && layerOf(old, fragranceId);
      if (oldLayer?.sprays !== sprays) difference[oldLayer ? 'edited' : 'added'].push(id);
    }
    for (const { id, fragranceId } of old?.layers ?? []) {
      if (!layerOf(wear, fragranceId)) difference.deleted.push(id);
    }
  });
  const gone = yield* flatMapped([...unmatched.values()], ({ layers }) => layers.map(idOf));
  return { ...difference, deleted: difference.deleted.concat(gone) };
}

/** A record counts as edited only if a person could see the difference. */
export function* differencesBetween(before: Dataset, after: Dataset): Work<Differences> {
  return {
    fragrances: yield* differenceOf(before.fragrances, after.fragrances, idOf, sameRecord),
    wears: yield* differenceOf(before.wears, after.wears, idOf, sameWear),
    layers: yield* layerDifference(before.wears, after.wears),
    entries: yield* differenceOf(
      before.entries,
      after.entries,
      idOf,
      (a, b) => a.delta === b.delta,
    ),
    occasions: yield* differenceOf(before.occasions, after.occasions, idOf, sameRecord),
    settings: yield* differenceOf(before.settings, after.settings, ({ key }) => key, sameRecord),
  };
}

/** Whether both hold the very same records, stamps and tombstones included, in any order. */
export function* areIdentical(a: Dataset, b: Dataset): Work<boolean> {
  const lists = Object.keys(a) as (keyof Dataset)[];
  if (lists.some((list) => a[list].length !== b[list].length)) return false;
  const keyOf = (record: Dataset[keyof Dataset][number]): string =>
    'id' in record ? record.id : record.key;
  for (const list of lists) {
    const { added, edited } = yield* differenceOf(a[list], b[list], keyOf, sameContent);
    if (added.length + edited.length > 0) return false;
  }
  return true;
}

/** A wear's layers and entries are part of it, so they count only where nothing else changed. */
export function countEdits({ layers: _, entries, ...records }: Differences): number {
  const sizeOf = ({ added, edited, deleted }: Difference): number =>
    added.length + edited.length + deleted.length;
  return Object.values(records).reduce((sum, one) => sum + sizeOf(one), 0) || sizeOf(entries);
}

/** How a person knows a fragrance or a wear. */
export interface RecordName {
  /** One for each layer of a wear. */
  names: string[];
  /** The day of a wear. */
  day: Day | null;
}

/** Names fragrances and wears by id, from the first of these data sets that has them. */
export function* namerOf(...datasets: Dataset[]): Work<(id: string) => RecordName> {
  const lastFirst = [...datasets].reverse();
  const fragrances = yield* keyedBy(
    lastFirst.flatMap((data) => data.fragrances),
    idOf,
  );
  const wears = yield* keyedBy(
    lastFirst.flatMap((data) => data.wears),
    idOf,
  );
  return (id) => {
    const wear = wears.get(id);
    if (!wear) return { names: [fullName(fragrances.get(id)!)], day: null };
    const names = wear.layers.map(({ fragranceId }) => fragrances.get(fragranceId)!.name);
    return { names, day: localTime(wear.wornAt, wear.utcOffset).day };
  };
}
