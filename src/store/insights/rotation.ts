import { sql, type SQL } from 'drizzle-orm';

import {
  TOP_COUNT,
  type Combination,
  type Rotation,
  type ShownScent,
  type UnwornScent,
  type WornScent,
} from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { qualifier, scentQualifier } from '../db/reading/qualifier';
import { readJson } from '../db/reading/read-json';
import {
  bareFields,
  firstRows,
  layerIn,
  readContainers,
  readScents,
  siblings,
  wearIn,
  type Bare,
} from './scope';
import { favorites, liked, worn } from './worn';

/**
 * Owned, and already there when the period ended. Without an acquired date the day on which it
 * was added stands in, and a wear shows that it was there whatever the dates say.
 */
function onShelf(scope: Scope): SQL {
  const { to } = rangeOf(scope);
  if (!to) return sql`f.status = 'owned'`;
  return sql`f.status = 'owned' and (
    coalesce(f.acquiredOn, date(f.createdAt / 1000, 'unixepoch')) <= ${to} or exists (
      select 1 from wear_layers l where l.fragranceId = f.id and ${layerIn({ from: null, to })}))`;
}

/** The table `owned`: a row for each scent that has a container on the shelf. */
function owned(scope: Scope): SQL {
  const containers = sql`
    select f.id, f.houseKey, f.nameKey, f.createdAt, ${onShelf(scope)} as onShelf,
      exists (select 1 from wear_layers l where l.fragranceId = f.id and ${layerIn(rangeOf(scope))})
        as worn,
      (select max(l.wornAt) from wear_layers l where l.fragranceId = f.id) as lastWornAt
    from fragrances f`;
  if (!scope.together) {
    return sql`owned as materialized (
      select *, id as lastWornId from (${containers}) where onShelf)`;
  }
  // Beside a lone max(), a plain column comes from the row that has the greatest value.
  return sql`owned as materialized (
    select f.id, f.houseKey, f.nameKey, f.createdAt, worn, lastWornAt, lastWornId from (
      select coalesce(s.scentId, c.id) as scentId, sum(worn) > 0 as worn,
        max(lastWornAt) as lastWornAt, c.id as lastWornId
      from (${containers}) c left join siblings s using (id) group by 1 having sum(onShelf))
    cross join fragrances f on f.id = scentId)`;
}

/** Those never worn come first, the one that has waited longest at the top. */
function unworn(limit: number): SQL {
  const order = sql`lastWornAt nulls first, createdAt, houseKey, nameKey, id`;
  const fields = sql`${bareFields}, 'lastWornDay', (
    select l.day from wear_layers l where l.fragranceId = lastWornId and l.wornAt = lastWornAt)`;
  return firstRows(sql`owned where not worn`, order, fields, limit);
}

function scentIdsIn(wearId: SQL): SQL {
  return sql`select distinct coalesce(s.scentId, l.fragranceId) as id
    from wear_layers l left join siblings s on s.id = l.fragranceId where l.wearId = ${wearId}`;
}

/** The table `layered`: a row for each combination, with one of its wears. */
function layered(scope: Scope): SQL {
  const range = rangeOf(scope);
  const ofContainers = sql`
    select w.combination, count(*) as wears, total(w.rating) as stars, count(w.rating) as ratings,
      max(w.wornAt) as latest, w.id as wearId
    from wears w where ${wearIn(range)} and instr(w.combination, ' ') group by w.combination`;
  if (!scope.together) return sql`layered as materialized (${ofContainers})`;

  const withStandIn = sql`
    select l.wearId from siblings s cross join wear_layers l on l.fragranceId = s.id
    where s.id <> s.scentId and ${layerIn(range)}`;
  return sql`layered as materialized (
    select iif(wearId in (${withStandIn}),
        (select group_concat(id, ' ' order by id) from (${scentIdsIn(sql`c.wearId`)})),
        combination) as scentIds,
      combination, sum(wears) as wears, sum(stars) as stars, sum(ratings) as ratings,
      max(latest) as latest, wearId
    from (${ofContainers}) c group by 1 having instr(scentIds, ' '))`;
}

/** Of those worn equally often, the one worn last comes first. */
function combinations({ together }: Scope, limit: number): SQL {
  const scents = sql`
    select id, houseKey, nameKey, ${together ? scentQualifier : qualifier} as qualifier
    from fragrances where id in (${scentIdsIn(sql`r.wearId`)})`;
  const fields = sql`'wears', wears, 'averageRating', stars / ratings, 'scents', json((
    select json_group_array(json_object(${bareFields}, 'qualifier', qualifier)
      order by r.houseKey, r.nameKey, r.id) from (${scents}) r))`;
  return firstRows(sql`layered`, sql`wears desc, latest desc, combination`, fields, limit);
}

type BareCombination = Omit<Combination, 'scents'> & { scents: Bare<ShownScent>[] };

interface RotationRow extends Pick<Rotation, 'owned' | 'ownedWorn' | 'counts'> {
  combinations: BareCombination[];
  favorites: Bare<WornScent>[];
  unworn: Bare<UnwornScent>[];
}

export async function readRotation(db: Db, scope: Scope): Promise<Rotation> {
  const row = await readJson<RotationRow>(
    db,
    sql`with ${siblings(scope)}, ${owned(scope)}, ${worn(scope)}, ${layered(scope)}
    select json_object(
      'owned', count(*),
      'ownedWorn', total(worn),
      'combinations', ${combinations(scope, TOP_COUNT)},
      'favorites', ${favorites(TOP_COUNT)},
      'unworn', ${unworn(TOP_COUNT)},
      'counts', json_object(
        'combinations', (select count(*) from layered),
        'favorites', (select count(*) from ${liked}),
        'unworn', total(not worn))) from owned`,
  );
  const layers = row.combinations.flatMap(({ scents }) => scents);
  const complete = await readContainers(db, [...layers, ...row.favorites, ...row.unworn]);
  return {
    ...row,
    scope,
    combinations: row.combinations.map((each) => ({ ...each, scents: each.scents.map(complete) })),
    favorites: row.favorites.map(complete),
    unworn: row.unworn.map(complete),
  };
}

export function listUnworn(db: Db, scope: Scope, { limit }: Page): Promise<UnwornScent[]> {
  return readScents(db, sql`with ${siblings(scope)}, ${owned(scope)} select ${unworn(limit)}`);
}

export async function listCombinations(
  db: Db,
  scope: Scope,
  { limit }: Page,
): Promise<Combination[]> {
  const query = sql`with ${siblings(scope)}, ${layered(scope)} select ${combinations(scope, limit)}`;
  const rows = await readJson<BareCombination[]>(db, query);
  const complete = await readContainers(
    db,
    rows.flatMap(({ scents }) => scents),
  );
  return rows.map((row) => ({ ...row, scents: row.scents.map(complete) }));
}
