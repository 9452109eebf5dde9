import { sql, type SQL } from 'drizzle-orm';

import { TOP_COUNT, type Breakdown, type Tally } from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import { compareText, matchKey } from '@/domain/text/text';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { layerIn, wearIn } from './scope';

interface Houses {
  count: number;
  rows: Tally[];
}

/**
 * A wear counts once for a house, however many of its layers come from there. Telling that takes a
 * look at each layer's row, so it is done only for the houses that can be at the top: counting
 * layers from the index picks the leaders, and no house with fewer layers than they have wears is a rival.
 */
function topHouses(scope: Scope, limit: number): SQL {
  const layers = sql`
    fragrances f cross join wear_layers l on l.fragranceId = f.id and ${layerIn(rangeOf(scope))}`;
  const wears = sql`(select count(distinct l.wearId) from ${layers} where f.houseKey = h.houseKey)`;
  return sql`(
    with
      houses as materialized (
        select f.houseKey, count(*) as layers from ${layers} group by f.houseKey),
      leaders as materialized (
        select houseKey, ${wears} as wears
        from (select houseKey from houses order by layers desc limit ${limit}) h),
      rivals as (
        select houseKey, ${wears} as wears from houses h
        where layers >= (select min(wears) from leaders)
          and houseKey not in (select houseKey from leaders))
    select json_object('count', (select count(*) from houses), 'rows', json_group_array(
      json_object('wears', wears, 'label', (select f.house from fragrances f where f.houseKey = h.houseKey
        order by +f.createdAt, f.id limit 1))
      order by wears desc, houseKey))
    from (select * from (select * from leaders union all select * from rivals)
      order by wears desc, houseKey limit ${limit}) h)`;
}

function byWears(a: Tally, b: Tally): number {
  return b.wears - a.wears || compareText(a.label, b.label);
}

/** "Soirée" and "SOIRÉE" are one occasion, under its commoner spelling. */
function mergeSpellings(tallies: Tally[]): Tally[] {
  const merged = new Map<string, Tally>();
  for (const { label, wears } of tallies.sort(byWears)) {
    const known = merged.get(matchKey(label)) ?? { label, wears: 0 };
    merged.set(matchKey(label), { ...known, wears: known.wears + wears });
  }
  return [...merged.values()].sort(byWears);
}

export async function readBreakdown(db: Db, scope: Scope): Promise<Breakdown> {
  const { houses, occasions, withoutOccasion } = await readJson<
    Pick<Breakdown, 'occasions' | 'withoutOccasion'> & { houses: Houses }
  >(
    db,
    sql`select json_object(
      'houses', json(${topHouses(scope, TOP_COUNT)}),
      'occasions', json_group_array(json_object('label', occasion, 'wears', wears))
        filter (where occasion is not null),
      'withoutOccasion', total(wears) filter (where occasion is null))
    from (select w.occasion, count(*) as wears from wears w
      where ${wearIn(rangeOf(scope))} group by w.occasion)`,
  );
  return {
    scope,
    houses: houses.rows,
    occasions: mergeSpellings(occasions),
    withoutOccasion,
    counts: { houses: houses.count },
  };
}

export async function listHouses(db: Db, scope: Scope, { limit }: Page): Promise<Tally[]> {
  return (await readJson<Houses>(db, sql`select ${topHouses(scope, limit)}`)).rows;
}
