import { sql } from 'drizzle-orm';

import type { Db } from '../db/driver';
import { fragrances } from '../db/schema';
import { getDeviceState } from '../settings/queries';

export const SORT_KEY = 'collectionSort';
export const COLLECTION_SORTS = ['house', 'recent', 'lowest', 'unworn'] as const;
export type CollectionOrder = (typeof COLLECTION_SORTS)[number];

/** What Collection must know before it asks for rows. */
export interface Collection {
  empty: boolean;
  sort: CollectionOrder;
}

export async function getCollectionView(db: Db): Promise<Collection> {
  const [any, stored] = await Promise.all([
    db
      .select({ one: sql`1` })
      .from(fragrances)
      .limit(1),
    getDeviceState(db, SORT_KEY),
  ]);
  return {
    empty: any.length === 0,
    sort: COLLECTION_SORTS.find((sort) => sort === stored) ?? 'recent',
  };
}
