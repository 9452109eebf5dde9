import { sql, type SQL } from 'drizzle-orm';

import {
  TOP_COUNT,
  type Combination,
  type Rotation,
  type UnwornScent,
} from '@/domain/insights/figures';
import type { Scope } from '@/domain/insights/period';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { readJson } from '../db/read-json';
import { layerInPeriod, scentFields, siblings, wearInPeriod } from './scope';

/** The table `owned`: a row for each scent that has an owned container. */
function owned(scope: Scope): SQL {
  const containers = sql`
    select f.id, f.houseKey, f.nameKey, f.createdAt, f.status,
      exists (select 1 from wear_layers l where l.fragranceId = f.id and ${layerInPeriod(scope)})
        as worn,
      (select max(l.wornAt) from wear_layers l where l.fragranceId = f.id) as lastWornAt
    from fragrances f`;
  if (!scope.together) {
    return sql`owned as materialized (
      select *, id as lastWornId from (${containers}) where status = 'owned')`;
  }
  // Beside a lone max(), a plain column comes from the row that has the greatest value.
  return sql`owned as materialized (
    select f.id, f.houseKey, f.nameKey, f.createdAt, worn, lastWornAt, lastWornId from (
      select coalesce(s.scentId, c.id) as scentId, sum(worn) > 0 as worn,
        max(lastWornAt) as lastWornAt, c.id as lastWornId
      from (${containers}) c left join siblings s using (id) group by 1)
    cross join fragrances f on f.id = scentId where f.status = 'owned')`;
}

/** Those never worn come first, the one that has waited longest at the top. */
function unworn(limit: number, offset = 0): SQL {
  const order = sql`lastWornAt nulls first, createdAt, houseKey, nameKey, id`;
  return sql`(
    select json_group_array(json_object(${scentFields}, 'lastWornDay', (
      select l.day from wear_layers l where l.fragranceId = lastWornId and l.wornAt = lastWornAt))
      order by ${order})
    from (select * from owned where not worn order by ${order} limit ${limit} offset ${offset})
    cross join fragrances f using (createdAt, houseKey, nameKey, id))`;
}

/** Of those worn equally often, the one worn last comes first. */
function combinations(scope: Scope, limit: number, offset = 0): SQL {
  const order = sql`wears desc, latest desc, combination`;
  const ofContainers = sql`
    select w.combination, count(*) as wears, max(w.wornAt) as latest, w.id as wearId from wears w
    where ${wearInPeriod(scope)} and instr(w.combination, ' ') group by w.combination`;
  const scentIds = sql`
    select distinct coalesce(s.scentId, l.fragranceId) as id
    from wear_layers l left join siblings s on s.id = l.fragranceId where l.wearId = c.wearId`;
  const withStandIn = sql`
    select l.wearId from siblings s cross join wear_layers l on l.fragranceId = s.id
    where s.id <> s.scentId and ${layerInPeriod(scope)}`;
  const ofScents = sql`
    select iif(wearId in (${withStandIn}),
        (select group_concat(id, ' ' order by id) from (${scentIds})), combination) as combination,
      sum(wears) as wears, max(latest) as latest, wearId
    from (${ofContainers}) c group by 1`;
  return sql`(
    select json_group_array(json_object('wears', wears, 'scents', json((
      select json_group_array(json_object(${scentFields}) order by f.houseKey, f.nameKey, f.id)
      from fragrances f where f.id in (${scentIds})))) order by ${order})
    from (select * from (${scope.together ? ofScents : ofContainers})
      where instr(combination, ' ') order by ${order} limit ${limit} offset ${offset}) c)`;
}

export async function readRotation(db: Db, scope: Scope): Promise<Rotation> {
  const figures = await readJson<Omit<Rotation, 'scope'>>(
    db,
    sql`with ${siblings(scope)}, ${owned(scope)} select json_object(
      'owned', count(*),
      'ownedWorn', total(worn),
      'unworn', json(${unworn(TOP_COUNT + 1)}),
      'combinations', json(${combinations(scope, TOP_COUNT + 1)})) from owned`,
  );
  return { scope, ...figures };
}

export function listUnworn(db: Db, scope: Scope, { limit }: Page): Promise<UnwornScent[]> {
  return readJson(db, sql`with ${siblings(scope)}, ${owned(scope)} select ${unworn(limit)}`);
}

export function listCombinations(db: Db, scope: Scope, { limit }: Page): Promise<Combination[]> {
  return readJson(db, sql`with ${siblings(scope)} select ${combinations(scope, limit)}`);
}
