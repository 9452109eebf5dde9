import { sql, type SQL } from 'drizzle-orm';

import { FAVORITE_RATING, FAVORITE_WEARS, type WornScent } from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { bareFields, firstRows, layerIn, readScents, siblings, wearIn } from './scope';

/** The table `worn`: a row for each scent worn in the period. It needs `siblings`. */
export function worn(scope: Scope): SQL {
  const range = rangeOf(scope);
  // A few days have fewer wears than there are fragrances. For more, the layers are read from
  // their index alone, already in the order of the groups.
  const layers =
    scope.period.kind === 'days'
      ? sql`wears w cross join wear_layers l on l.wearId = w.id
          cross join fragrances f on f.id = l.fragranceId where ${wearIn(range)}`
      : sql`fragrances f cross join wear_layers l on l.fragranceId = f.id and ${layerIn(range)}`;
  const containers = sql`
    select f.houseKey, f.nameKey, f.id, count(*) as wears, sum(l.sprays) as sprays,
      total(l.rating) as stars, count(l.rating) as ratings
    from ${layers} group by f.id`;
  if (!scope.together) return sql`worn as materialized (${containers})`;

  // A bottle layered over its own decant is one wear of the scent.
  const repeats = sql`
    select s.scentId, count(*) as wears, total(l.rating) as stars, count(l.rating) as ratings
    from siblings s cross join wear_layers l on l.fragranceId = s.id and ${layerIn(range)}
    where s.id <> s.scentId and exists (
      select 1 from wear_layers other cross join siblings o on o.id = other.fragranceId
      where other.wearId = l.wearId and o.scentId = s.scentId and (o.id = o.scentId or o.id < s.id))
    group by s.scentId`;
  return sql`worn as materialized (
    select c.houseKey, c.nameKey, coalesce(s.scentId, c.id) as id, sum(c.sprays) as sprays,
      sum(c.wears) - coalesce(r.wears, 0) as wears, sum(c.stars) - coalesce(r.stars, 0) as stars,
      sum(c.ratings) - coalesce(r.ratings, 0) as ratings
    from (${containers}) c left join siblings s using (id) left join (${repeats}) r using (scentId)
    group by 3)`;
}

const wornFields = sql`${bareFields}, 'wears', wears, 'averageRating', stars / ratings`;

export function mostWorn(limit: number): SQL {
  return firstRows(sql`worn`, sql`wears desc, houseKey, nameKey, id`, wornFields, limit);
}

export const liked = sql`worn
  where wears >= ${FAVORITE_WEARS} and stars / ratings >= ${FAVORITE_RATING}`;

export function favorites(limit: number): SQL {
  const order = sql`stars / ratings desc, wears desc, houseKey, nameKey, id`;
  return firstRows(liked, order, wornFields, limit);
}

function listWorn(db: Db, scope: Scope, rows: SQL): Promise<WornScent[]> {
  return readScents(db, sql`with ${siblings(scope)}, ${worn(scope)} select ${rows}`);
}

export function listMostWorn(db: Db, scope: Scope, { limit }: Page): Promise<WornScent[]> {
  return listWorn(db, scope, mostWorn(limit));
}

export function listFavorites(db: Db, scope: Scope, { limit }: Page): Promise<WornScent[]> {
  return listWorn(db, scope, favorites(limit));
}
