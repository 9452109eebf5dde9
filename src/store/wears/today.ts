import { and, desc, eq, notInArray, sql } from 'drizzle-orm';

import type { Day, Wear, WearLayer } from '@/domain/model';
import { addDays } from '@/domain/time/days';
import { MAX_RECENTS, recentsOf, type PastLayer, type Recent } from '@/domain/wears/recents';

import type { Db } from '../db/driver';
import { prepared } from '../db/prepared';
import { parsed, wearRecord } from '../db/records';
import { fragrances, wears } from '../db/schema';
import { usualSprays, type FragranceSummary } from '../ledger/summary';
import { getDeviceState } from '../settings/queries';
import { newestWearFirst, wornIn } from './queries';

// Each read takes a fixed number of rows off the end of an index, so it costs the same at any size.
const WEARS_ON_CARD = 8;
const WEARS_FOR_RECENTS = 60;

export const COLLAPSED_KEY = 'collapsedWear';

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
  recents: Recent[];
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

/** Fills the places that recent wears leave, so that a first wear is one tap too. */
async function listNewest(db: Db, recents: Recent[]): Promise<Recent[]> {
  const { id, house, name, format, status, createdAt } = fragrances;
  const offered = recents.flatMap(({ layers }) => layers.map((layer) => layer.fragranceId));
  const rows = await db
    .select({ fragranceId: id, house, name, format, sprays: usualSprays })
    .from(fragrances)
    .where(and(eq(status, 'owned'), notInArray(id, offered)))
    .orderBy(desc(createdAt), desc(id))
    .limit(MAX_RECENTS - recents.length);
  return rows.map((layer) => ({ key: layer.fragranceId, layers: [layer] }));
}

const recentLayers = prepared((db) =>
  db
    .select({
      layers: parsed<PastLayer[]>(sql`(
        select json_group_array(json_object('fragranceId', fragrances.id, 'house', house,
          'name', name, 'format', format, 'status', status, 'sprays', worn.sprays,
          'usualSprays', ${usualSprays}) order by worn.position)
        from wear_layers worn join fragrances on fragrances.id = worn.fragranceId
        where worn.wearId = wears.id)`),
    })
    .from(wears)
    .orderBy(...newestWearFirst)
    .limit(WEARS_FOR_RECENTS),
);

async function listRecents(db: Db): Promise<Recent[]> {
  const rows = await recentLayers(db).all();
  const recents = recentsOf(rows.map((row) => row.layers));
  return recents.length < MAX_RECENTS ? [...recents, ...(await listNewest(db, recents))] : recents;
}

export async function getToday(db: Db, today: Day): Promise<Today> {
  const [latest, recents, collapsedId] = await Promise.all([
    listLatestWears(db, addDays(today, -1)),
    listRecents(db),
    getDeviceState(db, COLLAPSED_KEY),
  ]);
  return { wears: latest, recents, collapsedId };
}
