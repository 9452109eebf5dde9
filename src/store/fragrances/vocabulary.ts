import { sql } from 'drizzle-orm';

import { startKey } from '@/domain/text/text';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';

// The person's own words, the most used first, in one spelling each.

/** Those of the whole collection, or of the fragrances in `ids`. */
export function listTags(db: Db, ids?: string[]): Promise<string[]> {
  return readJson(
    db,
    sql`
    select json_group_array(tag) from (
      select min(tag.value) as tag from fragrances f, json_each(f.tags) tag
      where ${ids ? isAmong(sql`f.id`, ids) : sql`true`}
      group by f.tagKeys->>tag.key order by count(*) desc, 1)`,
  );
}

/** Houses that hold the typed text, those that start with it first. */
export async function suggestHouses(db: Db, typed: string, limit: number): Promise<string[]> {
  const key = startKey(typed);
  const rows = await db.values<[string]>(sql`
    select (select house from fragrances f where f.houseKey = houses.houseKey limit 1) from (
      select houseKey from fragrances where instr(houseKey, ${key}) group by houseKey
      order by instr(houseKey, ${key}) > 1, count(*) desc, houseKey limit ${limit}) houses`);
  return rows.flat();
}
