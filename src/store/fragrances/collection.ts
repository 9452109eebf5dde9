import { and, asc, desc, eq, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import { LOW_PERCENT } from '@/domain/amounts';
import type { Totals } from '@/domain/feedback';
import {
  FORMATS,
  type Amount,
  type Concentration,
  type ContainerFormat,
  type Status,
} from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import type { Page } from '@/lib/paging';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { parsed } from '../db/reading/records';
import { fragrances } from '../db/schema';
import {
  asFound,
  forgiven,
  IN_FRAGRANCES,
  matchesSearch,
  type Found,
  type Searched,
} from '../db/reading/search';
import {
  balance,
  capacity,
  fragranceSummary,
  goneLast,
  lastWornAt,
  liquidOwned,
  tracked,
  type FragranceSummary,
} from '../ledger/summary';

/** Values of one filter are alternatives, and an empty list allows any. */
export interface CollectionFilter extends Searched {
  statuses?: Status[];
  formats?: ContainerFormat[];
  concentrations?: Concentration[];
  tags?: string[];
  /** Every one of `tags` must be there, and not just one. */
  allTags?: boolean;
  /** The least own rating. */
  minRating?: number | null;
  neverWorn?: boolean;
  /** Owned, and low, empty or below zero. */
  runningLow?: boolean;
}

const byName = [asc(fragrances.houseKey), asc(fragrances.nameKey), asc(fragrances.id)];

const wearCount = sql`(select count(*) from wear_layers l where l.fragranceId = fragrances.id)`;

const ORDERS = {
  house: byName,
  name: [asc(fragrances.nameKey), ...byName],
  rating: [sql`${fragrances.rating} desc nulls last`, goneLast, ...byName],
  mostWorn: [desc(wearCount), goneLast, ...byName],
  // An import adds all its rows at one instant.
  recent: [desc(fragrances.createdAt), sql`rowid desc`],
  lowest: [goneLast, sql`case when ${tracked} then ${balance} end nulls last`, ...byName],
  unworn: [goneLast, sql`${lastWornAt} nulls first`, asc(fragrances.createdAt), ...byName],
  /** For choosing what to wear. */
  lastWorn: [goneLast, sql`${lastWornAt} desc nulls last`, ...byName],
} satisfies Record<string, SQL[]>;

export type CollectionSort = keyof typeof ORDERS;

export interface CollectionView extends CollectionFilter {
  sort: CollectionSort;
}

export function hasTags(tags: string[], all = false): SQL {
  const keys = [...new Set(tags.map(matchKey))];
  return sql`(select count(distinct tag.value) from json_each(fragrances.tagKeys) tag
    where ${isAmong(sql`tag.value`, keys)}) >= ${all ? keys.length : 1}`;
}

function matching(filter: CollectionFilter): SQL | undefined {
  const { statuses = [], formats = [], concentrations = [], tags = [] } = filter;
  const isLow = sql`${balance} * 100 <= ${capacity} * ${LOW_PERCENT} and ${tracked}`;
  return and(
    matchesSearch(filter, IN_FRAGRANCES),
    statuses.length > 0 ? inArray(fragrances.status, statuses) : undefined,
    formats.length > 0 ? inArray(fragrances.format, formats) : undefined,
    concentrations.length > 0 ? inArray(fragrances.concentration, concentrations) : undefined,
    tags.length > 0 ? hasTags(tags, filter.allTags) : undefined,
    filter.minRating ? gte(fragrances.rating, filter.minRating) : undefined,
    filter.neverWorn ? isNull(lastWornAt) : undefined,
    filter.runningLow ? and(eq(fragrances.status, 'owned'), isLow) : undefined,
  );
}

export async function listCollection(
  db: Db,
  view: CollectionView,
  { limit }: Page,
): Promise<(FragranceSummary & Found)[]> {
  const filter = await forgiven(db, view, IN_FRAGRANCES);
  const order = ORDERS[view.sort];
  // Choosing the page first keeps SQLite from summing a balance for every row that it sorts.
  const page = db
    .select({ rowid: sql`rowid` })
    .from(fragrances)
    .where(matching(filter))
    .orderBy(...order)
    .limit(limit);
  const rows = await db
    .select(fragranceSummary)
    .from(fragrances)
    .where(inArray(sql`rowid`, page))
    .orderBy(...order);
  return asFound(rows, filter);
}

export interface CollectionCounts {
  /** The whole collection, whatever the filter. */
  all: number;
  matching: number;
  /** Matches by `houseKey`. */
  byHouse: Record<string, number>;
  /** The matches that are owned. */
  owned: Record<ContainerFormat, number>;
  /** What those hold. */
  volume: Amount;
}

export async function countCollection(db: Db, filter: CollectionFilter): Promise<CollectionCounts> {
  const matches = matching(await forgiven(db, filter, IN_FRAGRANCES));
  const eachFormat = (part: (format: string) => string): SQL => sql.raw(FORMATS.map(part).join());
  return readJson(
    db,
    sql`
    select json_object(
      'all', (select count(*) from fragrances),
      'matching', coalesce(sum(matches), 0),
      'byHouse', json_group_object(houseKey, matches),
      'owned', json_object(${eachFormat((format) => `'${format}', total(${format})`)}),
      'volume', total(volume))
    from (
      select houseKey, count(*) as matches, total(${liquidOwned}) as volume,
        ${eachFormat((format) => `total(status = 'owned' and format = '${format}') as ${format}`)}
      from fragrances where ${matches ?? sql`true`} group by houseKey)`,
  );
}

export async function listMatchingIds(db: Db, filter: CollectionFilter): Promise<string[]> {
  const row = await db
    .select({ ids: parsed<string[]>(sql`json_group_array(id)`) })
    .from(fragrances)
    .where(matching(await forgiven(db, filter, IN_FRAGRANCES)))
    .get();
  return row!.ids;
}

/** In no set order, and without those that no longer exist. */
export async function listSummaries(db: Db, ids: string[]): Promise<FragranceSummary[]> {
  return db.select(fragranceSummary).from(fragrances).where(isAmong(fragrances.id, ids));
}

export async function getTotals(db: Db): Promise<Totals> {
  const [fragrances, wears] = await db.get<[number, number]>(
    sql`select (select count(*) from fragrances), (select count(*) from wears)`,
  );
  return { fragrances, wears };
}
