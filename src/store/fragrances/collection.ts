import { and, asc, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import { LOW_PERCENT } from '@/domain/amounts';
import type { Concentration, ContainerFormat, Status } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import type { Page } from '@/lib/paging';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { parsed } from '../db/records';
import { fragrances } from '../db/schema';
import { matchesSearch } from '../db/search';
import {
  balance,
  capacity,
  fragranceSummary,
  goneLast,
  lastWornAt,
  tracked,
  type FragranceSummary,
} from '../ledger/summary';

/** Values of one filter are alternatives, and an empty list allows any. */
export interface CollectionFilter {
  search?: string;
  statuses?: Status[];
  formats?: ContainerFormat[];
  concentrations?: Concentration[];
  tags?: string[];
  neverWorn?: boolean;
  /** Owned, and low, empty or below zero. */
  runningLow?: boolean;
}

const byName = [asc(fragrances.houseKey), asc(fragrances.nameKey), asc(fragrances.id)];

const ORDERS = {
  house: byName,
  // An import adds all its rows at one instant.
  recent: [desc(fragrances.createdAt), sql`rowid desc`],
  lowest: [sql`case when ${tracked} then ${balance} end nulls last`, ...byName],
  unworn: [goneLast, sql`${lastWornAt} nulls first`, asc(fragrances.createdAt), ...byName],
  /** For choosing what to wear. */
  lastWorn: [goneLast, sql`${lastWornAt} desc nulls last`, ...byName],
} satisfies Record<string, SQL[]>;

export type CollectionSort = keyof typeof ORDERS;

export interface CollectionView extends CollectionFilter {
  sort: CollectionSort;
}

function matching(filter: CollectionFilter): SQL | undefined {
  const { search = '', statuses = [], formats = [], concentrations = [], tags = [] } = filter;
  const hasTag = sql`exists (select 1 from json_each(${fragrances.tagKeys}) tag
    where ${isAmong(sql`tag.value`, tags.map(matchKey))})`;
  const isLow = sql`${balance} * 100 <= ${capacity} * ${LOW_PERCENT} and ${tracked}`;
  return and(
    matchesSearch(search, fragrances.search),
    statuses.length > 0 ? inArray(fragrances.status, statuses) : undefined,
    formats.length > 0 ? inArray(fragrances.format, formats) : undefined,
    concentrations.length > 0 ? inArray(fragrances.concentration, concentrations) : undefined,
    tags.length > 0 ? hasTag : undefined,
    filter.neverWorn ? isNull(lastWornAt) : undefined,
    filter.runningLow ? and(eq(fragrances.status, 'owned'), isLow) : undefined,
  );
}

export async function listCollection(
  db: Db,
  view: CollectionView,
  { limit }: Page,
): Promise<FragranceSummary[]> {
  const order = ORDERS[view.sort];
  // Choosing the page first keeps SQLite from summing a balance for every row that it sorts.
  const page = db
    .select({ rowid: sql`rowid` })
    .from(fragrances)
    .where(matching(view))
    .orderBy(...order)
    .limit(limit);
  return db
    .select(fragranceSummary)
    .from(fragrances)
    .where(inArray(sql`rowid`, page))
    .orderBy(...order);
}

export interface CollectionCounts {
  /** The whole collection, whatever the filter. */
  all: number;
  matching: number;
  /** Matches by `houseKey`. */
  byHouse: Record<string, number>;
}

export async function countCollection(db: Db, filter: CollectionFilter): Promise<CollectionCounts> {
  const houses = db
    .select({ houseKey: fragrances.houseKey, size: sql<number>`count(*)`.as('matches') })
    .from(fragrances)
    .where(matching(filter))
    .groupBy(fragrances.houseKey)
    .as('houses');
  const counts = await db
    .select({
      all: sql<number>`(select count(*) from ${fragrances})`,
      matching: sql<number>`coalesce(sum(matches), 0)`,
      byHouse: parsed<Record<string, number>>(sql`json_group_object(houseKey, matches)`),
    })
    .from(houses)
    .get();
  return counts!;
}

export async function listMatchingIds(db: Db, filter: CollectionFilter): Promise<string[]> {
  const row = await db
    .select({ ids: parsed<string[]>(sql`json_group_array(id)`) })
    .from(fragrances)
    .where(matching(filter))
    .get();
  return row!.ids;
}

/** In no set order, and without those that no longer exist. */
export async function listSummaries(db: Db, ids: string[]): Promise<FragranceSummary[]> {
  return db.select(fragranceSummary).from(fragrances).where(isAmong(fragrances.id, ids));
}
