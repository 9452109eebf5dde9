import { localTime } from '../days';
import { idOf } from '../ids';
import { fullName } from '../labels';
import type { Dataset, Day, Fragrance, Wear } from '../model';
import { sameContent } from './same-content';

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

function differenceOf<Item>(
  before: Item[],
  after: Item[],
  keyOf: (item: Item) => string,
  looksAlike: (a: Item, b: Item) => boolean,
): Difference {
  const unmatched = new Map<string, Item>();
  for (const item of before) unmatched.set(keyOf(item), item);
  const difference: Difference = { added: [], edited: [], deleted: [] };
  for (const item of after) {
    const key = keyOf(item);
    const old = unmatched.get(key);
    unmatched.delete(key);
    if (!old) difference.added.push(key);
    else if (old !== item && !looksAlike(old, item)) difference.edited.push(key);
  }
  return { ...difference, deleted: [...unmatched.keys()] };
}

const unstamped = (record: object): object => ({ ...record, createdAt: 0, updatedAt: 0 });
const shownOfWear = (wear: Wear): object => ({
  ...unstamped(wear),
  layers: wear.layers.map(({ fragranceId, sprays }) => [fragranceId, sprays]),
});
const sameRecord = (a: object, b: object): boolean =>
  sameContent(a, b) || sameContent(unstamped(a), unstamped(b));
const sameWear = (a: Wear, b: Wear): boolean =>
  sameContent(a, b) || sameContent(shownOfWear(a), shownOfWear(b));
/** Every save gives a layer a new id, so it is known by its wear and its fragrance. */
const layersOf = ({ wears }: Dataset): { id: string; sprays: number }[] =>
  wears.flatMap(({ id, layers }) =>
    layers.map(({ fragranceId, sprays }) => ({ id: id + fragranceId, sprays })),
  );

/** A record counts as edited only if a person could see the difference. */
export function differencesBetween(before: Dataset, after: Dataset): Differences {
  return {
    fragrances: differenceOf(before.fragrances, after.fragrances, idOf, sameRecord),
    wears: differenceOf(before.wears, after.wears, idOf, sameWear),
    layers: differenceOf(layersOf(before), layersOf(after), idOf, (a, b) => a.sprays === b.sprays),
    entries: differenceOf(before.entries, after.entries, idOf, (a, b) => a.delta === b.delta),
    occasions: differenceOf(before.occasions, after.occasions, idOf, sameRecord),
    settings: differenceOf(before.settings, after.settings, ({ key }) => key, sameRecord),
  };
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
export function namerOf(...datasets: Dataset[]): (id: string) => RecordName {
  const fragrances = new Map<string, Fragrance>();
  const wears = new Map<string, Wear>();
  for (const dataset of [...datasets].reverse()) {
    for (const fragrance of dataset.fragrances) fragrances.set(fragrance.id, fragrance);
    for (const wear of dataset.wears) wears.set(wear.id, wear);
  }
  return (id) => {
    const wear = wears.get(id);
    if (!wear) return { names: [fullName(fragrances.get(id)!)], day: null };
    const names = wear.layers.map(({ fragranceId }) => fragrances.get(fragranceId)!.name);
    return { names, day: localTime(wear.wornAt, wear.utcOffset).day };
  };
}
