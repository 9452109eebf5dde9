import { sql } from 'drizzle-orm';

import type { Db } from '../db/driver';
import { fragrances } from '../db/schema';
import { getDeviceState } from '../settings/queries';

export const SORT_KEY = 'collectionSort';
export const SHELF_SORTS = ['house', 'recent', 'lowest', 'unworn'] as const;
export type ShelfSort = (typeof SHELF_SORTS)[number];

/** What Collection must know before it asks for rows. */
export interface Shelf {
  empty: boolean;
  sort: ShelfSort;
}

export async function getShelf(db: Db): Promise<Shelf> {
  const [any, stored] = await Promise.all([
    db
      .select({ one: sql`1` })
      .from(fragrances)
      .limit(1),
    getDeviceState(db, SORT_KEY),
  ]);
  return { empty: any.length === 0, sort: SHELF_SORTS.find((sort) => sort === stored) ?? 'recent' };
}
