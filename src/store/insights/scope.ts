import { and, sql, type SQL } from 'drizzle-orm';

import type { Scent, ShownScent } from '@/domain/insights/figures';
import type { DayRange, Scope } from '@/domain/insights/period';
import { DAY, dayAsUtc } from '@/domain/time/days';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { listSummaries } from '../fragrances/collection';

// What the figures share. In their SQL `w` is a wear, `l` a layer and `f` a fragrance.

export function dayIn(day: SQL, { from, to }: DayRange): SQL {
  return (
    and(from ? sql`${day} >= ${from}` : undefined, to ? sql`${day} <= ${to}` : undefined) ?? sql`1`
  );
}

export function wearIn(range: DayRange): SQL {
  return dayIn(sql`w.day`, range);
}

/** Layers are indexed by instant, and a local day is never more than a day off its instant. */
export function layerIn({ from, to }: DayRange): SQL {
  return (
    and(
      from ? sql`l.wornAt >= ${dayAsUtc(from).getTime() - DAY} and l.day >= ${from}` : undefined,
      to ? sql`l.wornAt < ${dayAsUtc(to).getTime() + 2 * DAY} and l.day <= ${to}` : undefined,
    ) ?? sql`1`
  );
}

/**
 * The table `siblings(id, scentId)`: each container that is counted with others, and the one that
 * stands for them, an owned bottle if there is one.
 */
export function siblings({ together }: Scope): SQL {
  if (!together) return sql`siblings(id, scentId) as (select null, null where 0)`;
  return sql`siblings as materialized (
    select id, first_value(id) over (partition by scentKey
      order by status <> 'owned', format <> 'bottle', format <> 'decant', createdAt, id) as scentId
    from (select scentKey from fragrances group by 1 having count(*) > 1)
    cross join fragrances using (scentKey))`;
}

/** A row as the SQL gives it: its figures, and only the id of its container. */
export type Bare<Row> = Omit<Row, keyof ShownScent> & Pick<Scent, 'id' | 'containers'>;

/** The fields of a Bare row with the id `r.id`, for json_object. It needs `siblings`. */
export const bareFields = sql`
  'id', r.id, 'containers', max(1, (select count(*) from siblings where scentId = r.id))`;

/** The first rows of a query `r`, as a JSON list of objects with these fields. */
export function firstRows(rows: SQL, order: SQL, fields: SQL, limit: number): SQL {
  return sql`json((
    select json_group_array(json_object(${fields}) order by ${order})
    from (select * from ${rows} order by ${order} limit ${limit}) r))`;
}

type Complete = <Row extends Bare<ShownScent>>(row: Row) => Row & ShownScent;

/** Reads the containers of all these rows at once. */
export async function readContainers(db: Db, rows: { id: string }[]): Promise<Complete> {
  const ids = rows.map(({ id }) => id);
  const summaries = ids.length > 0 ? await listSummaries(db, ids) : [];
  const byId = new Map(summaries.map((summary) => [summary.id, summary]));
  return (row) => ({ ...byId.get(row.id)!, ...row });
}

/** Runs a query whose value is a JSON list of Bare rows. */
export async function readScents<Row extends ShownScent>(db: Db, query: SQL): Promise<Row[]> {
  const rows = await readJson<Bare<Row>[]>(db, query);
  return rows.map(await readContainers(db, rows)) as Row[];
}
