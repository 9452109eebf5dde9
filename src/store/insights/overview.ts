import { sql, type SQL } from 'drizzle-orm';

import { barStart, barUnit, fillBars } from '@/domain/insights/bars';
import {
  FAVORITE_RATING,
  FAVORITE_WEARS,
  TOP_COUNT,
  type Overview,
  type WornScent,
} from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { readJson } from '../db/read-json';
import { layerInPeriod, scentFields, siblings, wearInPeriod } from './scope';

const AFTER_ANY_DAY = '9999-99-99';

/** The table `worn`: a row for each scent worn in the period. */
function worn(scope: Scope): SQL {
  // Layers are read from their index alone, already in the order of the groups.
  const containers = sql`
    select f.houseKey, f.nameKey, f.id, count(*) as wears, sum(l.sprays) as sprays,
      total(l.rating) as stars, count(l.rating) as ratings
    from fragrances f cross join wear_layers l on l.fragranceId = f.id and ${layerInPeriod(scope)}
    group by f.id`;
  if (!scope.together) return sql`${siblings(scope)}, worn as materialized (${containers})`;

  // A bottle layered over its own decant is one wear of the scent.
  const repeats = sql`
    select s.scentId, count(*) as wears, total(l.rating) as stars, count(l.rating) as ratings
    from siblings s cross join wear_layers l on l.fragranceId = s.id and ${layerInPeriod(scope)}
    where s.id <> s.scentId and exists (
      select 1 from wear_layers other cross join siblings o on o.id = other.fragranceId
      where other.wearId = l.wearId and o.scentId = s.scentId and (o.id = o.scentId or o.id < s.id))
    group by s.scentId`;
  return sql`${siblings(scope)}, worn as materialized (
    select c.houseKey, c.nameKey, coalesce(s.scentId, c.id) as id, sum(c.sprays) as sprays,
      sum(c.wears) - coalesce(r.wears, 0) as wears, sum(c.stars) - coalesce(r.stars, 0) as stars,
      sum(c.ratings) - coalesce(r.ratings, 0) as ratings
    from (${containers}) c left join siblings s using (id) left join (${repeats}) r using (scentId)
    group by 3)`;
}

function wornScents(where: SQL, order: SQL, limit: number, offset = 0): SQL {
  return sql`(
    select json_group_array(
      json_object(${scentFields}, 'wears', wears, 'averageRating', stars / ratings)
      order by ${order}, houseKey, nameKey, id)
    from (select * from worn where ${where}
      order by ${order}, houseKey, nameKey, id limit ${limit} offset ${offset})
    cross join fragrances f using (houseKey, nameKey, id))`;
}

function favorites(limit: number, offset?: number): SQL {
  const liked = sql`wears >= ${FAVORITE_WEARS} and stars / ratings >= ${FAVORITE_RATING}`;
  return wornScents(liked, sql`stars / ratings desc, wears desc`, limit, offset);
}

/**
 * A reversal names its deduction's layer, so one made by hand cancels out, and so does every entry
 * of a layer that is gone. Corrections and decants have no layer.
 */
function used(scope: Scope): SQL {
  if (scope.period.kind === 'all') {
    return sql`(select 0 - total(delta) from ledger_entries where wearLayerId is not null)`;
  }
  return sql`(
    select 0 - total(e.delta) from wears w
    cross join wear_layers l on l.wearId = w.id
    cross join ledger_entries e on e.wearLayerId = l.id
    where ${wearInPeriod(scope)})`;
}

/** Counts a range of the index for each bar, which is quicker than sorting the wears into groups. */
function wearsByBar(scope: Scope): SQL {
  const unit = barUnit(scope.period);
  const { from, to } = rangeOf(scope);
  const last = barStart(to ?? scope.today, unit);
  const first = from ?? sql`min(${last}, (select substr(min(day), 1, 8) || '01' from wears))`;
  const next = sql`date(start, ${`+1 ${unit}`})`;
  // Today's bar has no end.
  const end = to ? next : sql`iif(start < ${last}, ${next}, ${AFTER_ANY_DAY})`;
  return sql`(
    with recursive bars(start) as (
      select ${first} union all select ${next} from bars where start < ${last})
    select json_group_object(start, (select count(*) from wears w where w.day >= start and w.day < ${end}))
    from bars where start is not null)`;
}

type OverviewRow = Omit<Overview, 'scope' | 'wears' | 'bars'> & { byBar: Record<Day, number> };

export async function readOverview(db: Db, scope: Scope): Promise<Overview> {
  const { byBar, ...figures } = await readJson<OverviewRow>(
    db,
    sql`with ${worn(scope)} select json_object(
      'firstDay', (select min(day) from wears),
      'sprays', total(sprays),
      'scents', count(*),
      'used', ${used(scope)},
      'byBar', json(${wearsByBar(scope)}),
      'top', json(${wornScents(sql`1`, sql`wears desc`, TOP_COUNT)}),
      'favorites', json(${favorites(TOP_COUNT + 1)})) from worn`,
  );
  const bars = fillBars(scope, byBar);
  return { scope, ...figures, bars, wears: bars.reduce((sum, bar) => sum + bar.wears, 0) };
}

export function listFavorites(db: Db, scope: Scope, page: Page): Promise<WornScent[]> {
  return readJson(db, sql`with ${worn(scope)} select ${favorites(page.limit)}`);
}
