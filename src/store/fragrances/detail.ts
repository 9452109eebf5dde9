import { and, asc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';

import type { Db } from '../db/driver';
import { fragranceRecord } from '../db/reading/records';
import { fragrances } from '../db/schema';
import { fragranceSummary, goneLast, type FragranceSummary } from '../ledger/summary';

export interface Namesake extends FragranceSummary {
  wearCount: number;
}

export interface FragranceDetail extends Fragrance, Namesake {
  averageRating: number | null;
  averageLongevity: number | null;
}

const ofLayers = <Value>(aggregate: string): SQL<Value> =>
  sql`(select ${sql.raw(aggregate)} from wear_layers l where l.fragranceId = fragrances.id)`;

const namesake = { ...fragranceSummary, wearCount: ofLayers<number>('count(*)') };

const fragranceDetail = {
  ...fragranceRecord,
  ...namesake,
  averageRating: ofLayers<number | null>('avg(l.rating)'),
  averageLongevity: ofLayers<number | null>('avg(l.longevityHours)'),
};

export async function getFragrance(db: Db, id: string): Promise<FragranceDetail | null> {
  return (
    (await db.select(fragranceDetail).from(fragrances).where(eq(fragrances.id, id)).get()) ?? null
  );
}

async function listNamed(db: Db, nameKeys: SQL, exceptId: string): Promise<Namesake[]> {
  const named = sql`(${fragrances.houseKey}, ${fragrances.nameKey}) = (${nameKeys})`;
  return db
    .select(namesake)
    .from(fragrances)
    .where(and(named, ne(fragrances.id, exceptId)))
    .orderBy(goneLast, asc(fragrances.createdAt));
}

export function listOtherContainers(db: Db, id: string): Promise<Namesake[]> {
  return listNamed(db, sql`select houseKey, nameKey from ${fragrances} where id = ${id}`, id);
}

/**
 * The other containers with this house and name, however they are spelled. One that has the same
 * concentration and format too is a possible duplicate.
 */
export async function listNamesakes(
  db: Db,
  { house, name, id = '' }: { house: string; name: string; id?: string },
): Promise<FragranceSummary[]> {
  return listNamed(db, sql`${matchKey(house.trim())}, ${matchKey(name.trim())}`, id);
}
