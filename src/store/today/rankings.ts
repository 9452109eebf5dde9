import { desc, lt, sql, type SQL } from 'drizzle-orm';

import { usualDose, wearsLeft } from '@/domain/amounts';
import type { Amount, Day, SprayRate } from '@/domain/model';
import { compareText } from '@/domain/text/text';
import { addDays } from '@/domain/time/days';
import { MOST_OFFERED, NEGLECTED_DAYS, SEASON_DAYS, type OfferKind } from '@/domain/wears/offers';
import { recentsOf, type PastLayer, type Recent } from '@/domain/wears/recents';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { readJson } from '../db/reading/read-json';
import { parsed } from '../db/reading/records';
import { wears } from '../db/schema';
import { hasTags } from '../fragrances/collection';
import { balance, lastDoses, lastWornDay, tracked, wearable } from '../ledger/summary';
import { newestWearFirst } from '../wears/queries';

// Which scents each offer holds, best first. Today's own wears move none of them, so the order
// holds all day; they only end a scent's being neglected or untried.

export interface Ranked extends Pick<Recent, 'layers'> {
  /** The containers that it may draw on, if not all of the scent's. */
  among?: string[];
  /** When a combination was last worn as one. */
  lastWornDay?: Day;
  wearsInSeason?: number;
}

type Ranking = (db: Db, today: Day, tag: string | null) => Promise<Ranked[]>;

const WEARS_FOR_RECENTS = 60;

const alone = (scentKey: string): Ranked => ({ layers: [{ scentKey }] });

/** Of the scent of the container `twin`. */
const someIsLeft = sql`exists (
  select 1 from fragrances where fragrances.scentKey = twin.scentKey and ${wearable})`;

/** Both arguments may aggregate over the containers of a scent. */
async function listScents(db: Db, having: SQL, order: SQL): Promise<Ranked[]> {
  // Ordered first, so that balances are summed only until enough scents are found. The inner limit
  // keeps SQLite from merging the two steps.
  const rows = await db.values<[string]>(sql`
    select scentKey from (
      select scentKey from fragrances group by scentKey having ${having}
      order by ${order}, scentKey limit -1) twin
    where ${someIsLeft} limit ${MOST_OFFERED}`);
  return rows.flat().map(alone);
}

const newestFirst = desc(sql`max(createdAt)`);

const latestWears = prepared((db) =>
  db
    .select({
      day: wears.day,
      layers: parsed<(PastLayer & { left: number })[]>(sql`(
        select json_group_array(json_object(
          'scentKey', twin.scentKey, 'sprays', worn.sprays, 'left', ${someIsLeft})
          order by worn.position)
        from wear_layers worn join fragrances twin on twin.id = worn.fragranceId
        where worn.wearId = wears.id)`),
    })
    .from(wears)
    .where(lt(wears.day, sql.placeholder('today')))
    .orderBy(...newestWearFirst)
    .limit(WEARS_FOR_RECENTS),
);

async function recent(db: Db, today: Day): Promise<Ranked[]> {
  const latest = await latestWears(db).all({ today });
  const repeatable = latest.filter(({ layers }) => layers.every(({ left }) => left));
  const recents = recentsOf(repeatable.map(({ layers }) => layers)).map(({ layers, latest: at }) =>
    layers.length > 1 ? { layers, lastWornDay: repeatable[at]!.day } : { layers },
  );
  if (recents.length >= MOST_OFFERED) return recents;
  // The newest fill the places that are left, so that a first wear is one tap too.
  const offered = recents.flatMap(({ layers }) => layers.map(({ scentKey }) => scentKey));
  const notOffered = sql`not ${isAmong(sql`scentKey`, offered)}`;
  return [...recents, ...(await listScents(db, notOffered, newestFirst))];
}

function neglected(db: Db, today: Day): Promise<Ranked[]> {
  const lastWorn = sql`max(${lastWornDay})`;
  return listScents(db, sql`${lastWorn} <= ${addDays(today, -NEGLECTED_DAYS)}`, lastWorn);
}

function untried(db: Db): Promise<Ranked[]> {
  return listScents(db, sql`max(${lastWornDay}) is null`, newestFirst);
}

async function inSeason(db: Db, today: Day): Promise<Ranked[]> {
  const edge = (days: number): SQL => sql`date(${today}, -back || ' years', ${`${days} days`})`;
  const rows = await db.values<[string, number]>(sql`
    with recursive years(back) as (
      select 1 union all
      select back + 1 from years where ${edge(-SEASON_DAYS)} > (select min(day) from wears))
    select twin.scentKey, count(distinct w.id) as worn
    from years
      cross join wears w on w.day between ${edge(-SEASON_DAYS)} and ${edge(SEASON_DAYS)}
      join wear_layers l on l.wearId = w.id
      join fragrances twin on twin.id = l.fragranceId
    group by twin.scentKey having ${someIsLeft}
    order by worn desc, max(w.day) desc, twin.scentKey limit ${MOST_OFFERED}`);
  return rows.map(([scentKey, wearsInSeason]) => ({ ...alone(scentKey), wearsInSeason }));
}

type Stocked = [
  id: string,
  scentKey: string,
  holds: Amount,
  changeToday: Amount,
  rate: SprayRate,
  doses: number[],
];

async function nearlyEmpty(db: Db, today: Day): Promise<Ranked[]> {
  const stocked = await readJson<Stocked[]>(
    db,
    sql`
    with worn(container, change) as materialized (
      select l.fragranceId, sum(e.delta) from wears w
        cross join wear_layers l on l.wearId = w.id
        cross join ledger_entries e on e.wearLayerId = l.id
      where w.day >= ${today} group by l.fragranceId)
    select json_group_array(json_array(id, scentKey, ${balance}, coalesce(change, 0), sprayRate,
      json(${lastDoses(sql`l.day < ${today}`)})))
    from fragrances left join worn on container = id where status = 'owned' and ${tracked}`,
  );
  const emptiestFirst = stocked
    .filter(([, , holds]) => holds > 0)
    .map(([id, scentKey, holds, changeToday, rate, doses]) => {
      const atDawn = holds - changeToday;
      return { id, scentKey, atDawn, left: wearsLeft(atDawn, usualDose(doses), rate) };
    })
    .sort((a, b) => a.left - b.left || a.atDawn - b.atDawn || compareText(a.id, b.id));
  const byScent = new Map<string, Ranked>();
  for (const { id, scentKey } of emptiestFirst) {
    if (!byScent.has(scentKey)) byScent.set(scentKey, { ...alone(scentKey), among: [id] });
    if (byScent.size === MOST_OFFERED) break;
  }
  return [...byScent.values()];
}

/** The longest unworn first, so that a week's tray goes round. */
async function tagged(db: Db, today: Day, tag: string | null): Promise<Ranked[]> {
  if (tag === null) return [];
  const rows = await db.values<[string, string]>(sql`
    select scentKey, json_group_array(id) from fragrances
    where ${hasTags([tag])} and ${wearable} group by scentKey
    order by (
      select max(l.day) from fragrances twin join wear_layers l on l.fragranceId = twin.id
      where twin.scentKey = fragrances.scentKey and l.day < ${today}), scentKey
    limit ${MOST_OFFERED}`);
  return rows.map(([scentKey, ids]) => ({
    ...alone(scentKey),
    among: JSON.parse(ids) as string[],
  }));
}

export const RANKINGS: Record<OfferKind, Ranking> = {
  recent,
  neglected,
  inSeason,
  untried,
  useUp: nearlyEmpty,
  tag: tagged,
};
