import { sql, type SQL } from 'drizzle-orm';

import {
  LATEST_COUNT,
  type FinishedContainer,
  type FirstTry,
  type Milestones,
} from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { dayIn, firstRows, layerIn, readContainers, readScents, type Bare } from './scope';

/**
 * The table `tries`: each scent's first wear, if it is in the period. It goes by scent whatever
 * the setting, since the decant of a well-worn bottle is nothing new.
 */
function tries(scope: Scope): SQL {
  return sql`tries as materialized (
    select f.id, f.scentKey, f.rating, l.day, l.wornAt
    from fragrances f cross join wear_layers l on l.fragranceId = f.id
      and l.wornAt = (select min(wornAt) from wear_layers where fragranceId = f.id)
    where ${layerIn(rangeOf(scope))} and not exists (
      select 1 from fragrances o cross join wear_layers e on e.fragranceId = o.id
      where o.scentKey = f.scentKey and o.id <> f.id and e.wornAt <= l.wornAt
        and (e.wornAt < l.wornAt or o.id < f.id))
    group by f.id)`;
}

function latestTries(limit: number): SQL {
  const average = sql`(select avg(w.rating) from wears w where w.id in (
    select l.wearId from fragrances f cross join wear_layers l on l.fragranceId = f.id
    where f.scentKey = r.scentKey))`;
  const fields = sql`
    'id', id, 'containers', 1, 'triedOn', day, 'verdict', coalesce(r.rating, ${average})`;
  return firstRows(sql`tries`, sql`day desc, wornAt desc, id`, fields, limit);
}

/** One whose last day isn't known is in all time only. */
function finished(scope: Scope): SQL {
  return sql`finished as materialized (
    select id, goneOn, houseKey, nameKey from fragrances
    where status = 'finished' and ${dayIn(sql`goneOn`, rangeOf(scope))})`;
}

function latestFinished(limit: number): SQL {
  const fields = sql`'id', id, 'containers', 1, 'goneOn', goneOn,
    'wears', (select count(*) from wear_layers where fragranceId = r.id)`;
  return firstRows(sql`finished`, sql`goneOn desc, houseKey, nameKey, id`, fields, limit);
}

interface MilestonesRow extends Pick<Milestones, 'counts'> {
  firstTries: Bare<FirstTry>[];
  finished: Bare<FinishedContainer>[];
}

export async function readMilestones(db: Db, scope: Scope): Promise<Milestones> {
  const row = await readJson<MilestonesRow>(
    db,
    sql`with ${tries(scope)}, ${finished(scope)} select json_object(
      'firstTries', ${latestTries(LATEST_COUNT)},
      'finished', ${latestFinished(LATEST_COUNT)},
      'counts', json_object(
        'firstTries', (select count(*) from tries),
        'finished', (select count(*) from finished)))`,
  );
  const complete = await readContainers(db, [...row.firstTries, ...row.finished]);
  return {
    scope,
    firstTries: row.firstTries.map(complete),
    finished: row.finished.map(complete),
    counts: row.counts,
  };
}

export function listFirstTries(db: Db, scope: Scope, { limit }: Page): Promise<FirstTry[]> {
  return readScents(db, sql`with ${tries(scope)} select ${latestTries(limit)}`);
}

export function listFinished(db: Db, scope: Scope, { limit }: Page): Promise<FinishedContainer[]> {
  return readScents(db, sql`with ${finished(scope)} select ${latestFinished(limit)}`);
}
