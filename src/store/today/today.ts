import { sql } from 'drizzle-orm';

import type { Day, Wear, WearLayer } from '@/domain/model';
import { readOffer, type Offer } from '@/domain/wears/offers';
import { addDays } from '@/domain/time/days';

import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { wearRecord } from '../db/reading/records';
import { wears } from '../db/schema';
import type { FragranceSummary } from '../ledger/summary';
import { getDeviceState } from '../settings/device-state';
import { newestWearFirst, wornIn } from '../wears/queries';
import { listSuggestions, type Suggestion } from './suggestions';

const WEARS_ON_CARD = 8;

export const COLLAPSED_KEY = 'collapsedWear';
export const OFFER_KEY = 'todayOffer';

export interface TodayLayer extends WearLayer {
  fragrance: FragranceSummary;
}

export interface TodayWear extends Wear {
  day: Day;
  layers: TodayLayer[];
}

export interface Today {
  /** From yesterday on, newest first. */
  wears: TodayWear[];
  /** The wear that the person folded away. */
  collapsedId: unknown;
}

const onCard = sql`${wears.day} >= ${sql.placeholder('from')}
  order by ${sql.join(newestWearFirst, sql`, `)} limit ${WEARS_ON_CARD}`;
const cardWears = prepared((db) =>
  db
    .select({ ...wearRecord, day: wears.day })
    .from(wears)
    .where(onCard),
);
const cardFragrances = wornIn(sql`select id from ${wears} where ${onCard}`);

async function listLatestWears(db: Db, from: Day): Promise<TodayWear[]> {
  const [rows, summaries] = await Promise.all([
    cardWears(db).all({ from }),
    cardFragrances(db).all({ from }),
  ]);
  return rows.map((wear) => ({
    ...wear,
    layers: wear.layers.map((layer) => ({
      ...layer,
      fragrance: summaries.find(({ id }) => id === layer.fragranceId)!,
    })),
  }));
}

export async function getToday(db: Db, today: Day): Promise<Today> {
  const [latest, collapsedId] = await Promise.all([
    listLatestWears(db, addDays(today, -1)),
    getDeviceState(db, COLLAPSED_KEY),
  ]);
  return { wears: latest, collapsedId };
}

export interface Offered {
  offer: Offer;
  suggestions: Suggestion[];
}

/** Without a `chosen` offer, it is the one that the device remembers. */
export async function getOffered(db: Db, today: Day, chosen?: Offer): Promise<Offered> {
  const offer = chosen ?? readOffer(await getDeviceState(db, OFFER_KEY));
  return { offer, suggestions: await listSuggestions(db, offer, today) };
}
