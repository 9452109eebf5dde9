import { and, asc, count, eq, ne, sql } from 'drizzle-orm';

import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text';

import type { Db } from '../driver';
import { fragranceRecord } from '../records';
import { fragrances, wearLayers } from '../schema';
import { fragranceSummary, goneLast, type FragranceSummary } from './summary';

export interface FragranceDetail extends Fragrance, FragranceSummary {
  wearCount: number;
  averageRating: number | null;
  averageLongevity: number | null;
}

export async function getFragrance(db: Db, id: string): Promise<FragranceDetail | null> {
  const fragrance = await db
    .select({ ...fragranceRecord, ...fragranceSummary })
    .from(fragrances)
    .where(eq(fragrances.id, id))
    .get();
  if (!fragrance) return null;
  const use = await db
    .select({
      wearCount: count(),
      averageRating: sql<number | null>`avg(${wearLayers.rating})`,
      averageLongevity: sql<number | null>`avg(${wearLayers.longevityHours})`,
    })
    .from(wearLayers)
    .where(eq(wearLayers.fragranceId, id))
    .get();
  return { ...fragrance, ...use! };
}

/**
 * The other containers with this house and name, however they are spelled. One that has the same
 * concentration and format too is a possible duplicate.
 */
export async function listSameScent(
  db: Db,
  { house, name, id = '' }: { house: string; name: string; id?: string },
): Promise<FragranceSummary[]> {
  return db
    .select(fragranceSummary)
    .from(fragrances)
    .where(
      and(
        eq(fragrances.houseKey, matchKey(house.trim())),
        eq(fragrances.nameKey, matchKey(name.trim())),
        ne(fragrances.id, id),
      ),
    )
    .orderBy(goneLast, asc(fragrances.createdAt));
}
