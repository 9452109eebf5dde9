import { sql } from 'drizzle-orm';

import type { Db } from '../db/driver';
import { fragrances } from '../db/schema';
import { getDeviceState } from '../settings/device-state';
import { SHELF_KEY, type ShelfGrouping } from './shelf';

export const SORT_KEY = 'collectionSort';
export const COLLECTION_SORTS = [
  'recent',
  'house',
  'name',
  'rating',
  'mostWorn',
  'unworn',
  'lowest',
] as const;
export type CollectionOrder = (typeof COLLECTION_SORTS)[number];

/** What Collection must know before it asks for rows. */
export interface Collection {
  empty: boolean;
  sort: CollectionOrder;
  shelfGrouping: ShelfGrouping;
}

export async function getCollectionView(db: Db): Promise<Collection> {
  const [any, stored, grouping] = await Promise.all([
    db
      .select({ one: sql`1` })
      .from(fragrances)
      .limit(1),
    getDeviceState(db, SORT_KEY),
    getDeviceState(db, SHELF_KEY),
  ]);
  return {
    empty: any.length === 0,
    sort: COLLECTION_SORTS.find((sort) => sort === stored) ?? 'recent',
    shelfGrouping: grouping === 'house' ? 'house' : 'format',
  };
}
