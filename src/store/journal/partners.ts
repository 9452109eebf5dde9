import { asc, desc, eq, sql } from 'drizzle-orm';

import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { scentQualifier } from '../db/reading/qualifier';
import { fragrances } from '../db/schema';
import { fragranceSummary, type FragranceSummary } from '../ledger/summary';
import { wearsOfScent } from '../wears/queries';

/** A scent that was layered with another, shown by the oldest of its containers that is owned. */
export interface Partner extends FragranceSummary {
  wears: number;
  averageRating: number | null;
  /** How many partners there are in all. */
  of: number;
}

/** The most often layered first. */
export async function listPartners(db: Db, id: string, { limit }: Page): Promise<Partner[]> {
  const partners = sql`(
    select scent, count(*) as shared, avg(stars) as average, count(*) over () as total from (
      select p.scentKey as scent, together.rating as stars
      from wear_layers together join fragrances p on p.id = together.fragranceId
      where together.wearId in (${wearsOfScent(id)})
        and p.scentKey <> (select scentKey from fragrances where id = ${id})
      group by p.scentKey, together.wearId)
    group by scent order by shared desc, average desc, scent limit ${limit}) partners`;
  const shown = sql`(
    select c.id from fragrances c where c.scentKey = partners.scent
    order by c.status <> 'owned', c.createdAt, c.id limit 1)`;
  return db
    .select({
      ...fragranceSummary,
      qualifier: scentQualifier,
      wears: sql<number>`partners.shared`,
      averageRating: sql<number | null>`partners.average`,
      of: sql<number>`partners.total`,
    })
    .from(partners)
    .innerJoin(fragrances, eq(fragrances.id, shown))
    .orderBy(desc(sql`partners.shared`), desc(sql`partners.average`), asc(sql`partners.scent`));
}
