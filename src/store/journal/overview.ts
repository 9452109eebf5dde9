import { eq, sql } from 'drizzle-orm';

import { PACE_DAYS, type Pace } from '@/domain/forecast';
import type { Day } from '@/domain/model';
import { addDays } from '@/domain/time/days';

import type { Db } from '../db/driver';
import { wearLayers } from '../db/schema';
import {
  getFragrance,
  listOtherContainers,
  type FragranceDetail,
  type Namesake,
} from '../fragrances/detail';
import { listWears, wearsOfScent, type WearSummary } from '../wears/queries';
import { listPartners, type Partner } from './partners';
import { getRateOffer, type RateOffer } from './rate-offer';

/** Rows that a section of the detail shows before See all. */
export const SECTION_ROWS = 3;

interface Usage extends Pace {
  /** Of all the scent's containers. A wear that layers two of them counts once. */
  scentWears: number;
}

async function getUsage(db: Db, id: string, today: Day): Promise<Usage> {
  const recent = sql`filter (where ${wearLayers.day} > ${addDays(today, -PACE_DAYS)})`;
  const [usage] = await db
    .select({
      wears: sql<number>`count(*) ${recent}`,
      sprays: sql<number>`total(${wearLayers.sprays}) ${recent}`,
      firstWornDay: sql<Day | null>`min(${wearLayers.day})`,
      scentWears: sql<number>`(select count(distinct wearId) from (${wearsOfScent(id)}))`,
    })
    .from(wearLayers)
    .where(eq(wearLayers.fragranceId, id));
  return usage!;
}

export interface Containers {
  fragrance: FragranceDetail;
  /** The other bottles, decants and samples with its house and name. */
  others: Namesake[];
}

/** All that stands above a container's ledger. */
export interface Overview extends Containers {
  usage: Usage;
  latestWears: WearSummary[];
  partners: Partner[];
  rateOffer: RateOffer | null;
}

/** Read together, so that a detail paints once and nothing on it moves afterwards. */
export async function getOverview(db: Db, id: string, today: Day): Promise<Overview | null> {
  const reading = getFragrance(db, id);
  const [fragrance, rateOffer, others, usage, latestWears, partners] = await Promise.all([
    reading,
    reading.then((found) => found && getRateOffer(db, found, today)),
    listOtherContainers(db, id),
    getUsage(db, id, today),
    listWears(db, { scentOf: id }, { limit: SECTION_ROWS }),
    listPartners(db, id, { limit: SECTION_ROWS }),
  ]);
  return fragrance && { fragrance, others, usage, latestWears, partners, rateOffer };
}
