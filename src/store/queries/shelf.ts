import { sql } from 'drizzle-orm';

import { isAmong } from '../bulk';
import type { Db } from '../driver';
import { fragrances } from '../schema';
import { getDeviceState } from './preferences';

export const SORT_KEY = 'collectionSort';
export const SHELF_SORTS = ['house', 'recent', 'lowest', 'unworn'] as const;
export type ShelfSort = (typeof SHELF_SORTS)[number];

/** What Collection must know before it asks for rows. */
export interface Shelf {
  empty: boolean;
  sort: ShelfSort;
}

export async function getShelf(db: Db): Promise<Shelf> {
  const any = await db
    .select({ one: sql`1` })
    .from(fragrances)
    .limit(1);
  const stored = await getDeviceState(db, SORT_KEY);
  return { empty: any.length === 0, sort: SHELF_SORTS.find((sort) => sort === stored) ?? 'recent' };
}

/** The tags that any of these fragrances carry, in one spelling each. */
export async function listTagsOf(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select min(tag.value) from fragrances, json_each(fragrances.tags) tag
    where ${isAmong(fragrances.id, ids)} group by fragrances.tagKeys->>tag.key`);
  return rows.flat();
}
