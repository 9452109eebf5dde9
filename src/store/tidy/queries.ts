import { sql } from 'drizzle-orm';

import type { Day, Fragrance } from '@/domain/model';
import type { Listed } from '@/domain/tidy/plain-list';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { fragrances } from '../db/schema';
import { balance, tracked } from '../ledger/summary';
import type { LabelKind } from './rename';

export interface LabelUse {
  label: string;
  /** How many containers have it. */
  count: number;
}

/** In alphabetical order, which puts most misspellings beside the real thing. */
export function listLabels(db: Db, kind: LabelKind): Promise<LabelUse[]> {
  const grouped =
    kind === 'house'
      ? sql`select min(house) as label, count(*) as count from fragrances
          group by houseKey order by houseKey`
      : sql`select min(tag.value) as label, count(*) as count from fragrances f, json_each(f.tags) tag
          group by f.tagKeys->>tag.key order by f.tagKeys->>tag.key`;
  return readJson(
    db,
    sql`select json_group_array(json_object('label', label, 'count', count)) from (${grouped})`,
  );
}

export interface Lookalikes extends Pick<Fragrance, 'house' | 'name' | 'format'> {
  /** The oldest first. */
  ids: string[];
}

/** Owned containers that share a scent and a format, and whose sizes don't differ. */
export function listLookalikes(db: Db): Promise<Lookalikes[]> {
  return readJson(
    db,
    sql`
    select json_group_array(
      json_object('house', house, 'name', name, 'format', format, 'ids', json(ids))) from (
      select house, name, format, json_group_array(id order by createdAt) as ids from (
        select f.*, coalesce(size, max(size) over (partition by scentKey, format)) as likelySize
        from fragrances f where status = 'owned')
      group by scentKey, format, likelySize having count(*) > 1 order by scentKey)`,
  );
}

export interface MovableWear {
  id: string;
  day: Day;
  sprays: number;
  occasion: string | null;
}

/** All of a container's wears, newest first. */
export function listMovableWears(db: Db, fragranceId: string): Promise<MovableWear[]> {
  return readJson(
    db,
    sql`
    select json_group_array(
      json_object('id', w.id, 'day', l.day, 'sprays', l.sprays, 'occasion', w.occasion)
      order by l.day desc, l.wornAt desc)
    from wear_layers l join wears w on w.id = l.wearId where l.fragranceId = ${fragranceId}`,
  );
}

/** By house and name. */
export async function listForSharing(db: Db, ids: string[]): Promise<Listed[]> {
  const { house, name, concentration, format, size, status } = fragrances;
  return db
    .select({ house, name, concentration, format, size, status, balance, tracked })
    .from(fragrances)
    .where(isAmong(fragrances.id, ids))
    .orderBy(fragrances.houseKey, fragrances.nameKey, fragrances.createdAt);
}
