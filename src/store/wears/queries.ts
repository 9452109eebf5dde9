import { and, desc, eq, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';

import type { Named } from '@/domain/labels';
import type { Amount, Day, Fragrance, Wear, WearLayer } from '@/domain/model';
import { chainsOfLayer, takenBy, type SavedDose } from '@/domain/wears/dose';
import { matchKey } from '@/domain/text/text';
import type { Page } from '@/lib/paging';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { prepared, type Prepared } from '../db/reading/prepared';
import { qualifier } from '../db/reading/qualifier';
import { parsed } from '../db/reading/records';
import { fragrances, wears } from '../db/schema';
import { IN_WEARS, matchesSearch, type Searched } from '../db/reading/search';
import { getSavedWear } from '../ledger/history';
import { fragranceSummary, type FragranceSummary } from '../ledger/summary';

export interface WearFilter extends Searched {
  from?: Day | null;
  to?: Day | null;
  occasions?: string[];
  minRating?: number | null;
  fragranceId?: string | null;
  /** A container, which stands for all those of its scent. */
  scentOf?: string | null;
  /** Exactly these containers, layered. */
  combination?: string[] | null;
  /** In the combination, any container of a scent will do. */
  byScent?: boolean;
}

export interface WearSummary extends Pick<
  Wear,
  'id' | 'wornAt' | 'utcOffset' | 'occasion' | 'rating' | 'longevityHours' | 'notes'
> {
  day: Day;
  layers: (Omit<WearLayer, 'id'> &
    Named &
    Pick<Fragrance, 'house' | 'format' | 'color'> & { scentKey: string })[];
}

const wearSummary = {
  id: wears.id,
  wornAt: wears.wornAt,
  utcOffset: wears.utcOffset,
  day: wears.day,
  occasion: wears.occasion,
  rating: wears.rating,
  longevityHours: wears.longevityHours,
  notes: wears.notes,
  layers: parsed<WearSummary['layers']>(sql`(
    select json_group_array(json_object('fragranceId', l.fragranceId, 'house', house, 'name', name,
      'qualifier', ${qualifier}, 'format', format, 'color', color,
      'scentKey', scentKey, 'sprays', l.sprays) order by l.position)
    from wear_layers l join fragrances on fragrances.id = l.fragranceId where l.wearId = wears.id)`),
};

export const newestWearFirst = [desc(wears.day), desc(wears.wornAt), desc(wears.id)];

/** The ids of the wears of a container's scent. */
export function wearsOfScent(id: string): SQL {
  return sql`select l.wearId from fragrances f join wear_layers l on l.fragranceId = f.id
    where f.scentKey = (select scentKey from fragrances where id = ${id})`;
}

function layersContainers(ids: string[]): SQL {
  return eq(wears.combination, [...ids].sort().join(' '));
}

function layersScents(ids: string[]): SQL {
  const scents = sql`select json_group_array(distinct f.scentKey order by f.scentKey) from fragrances f`;
  return sql`${wears.id} in (${wearsOfScent(ids[0]!)})
    and (${scents} join wear_layers l on l.fragranceId = f.id where l.wearId = wears.id)
      = (${scents} where ${isAmong(sql`f.id`, ids)})`;
}

export function matching(filter: WearFilter): SQL | undefined {
  const { from, to, occasions = [], minRating } = filter;
  const { fragranceId, scentOf, combination, byScent } = filter;
  return and(
    matchesSearch(filter, IN_WEARS),
    from ? gte(wears.day, from) : undefined,
    to ? lte(wears.day, to) : undefined,
    occasions.length > 0 ? isAmong(wears.occasionKey, occasions.map(matchKey)) : undefined,
    minRating ? gte(wears.rating, minRating) : undefined,
    fragranceId ? sql`instr(${wears.combination}, ${fragranceId})` : undefined,
    scentOf ? sql`${wears.id} in (${wearsOfScent(scentOf)})` : undefined,
    combination ? (byScent ? layersScents : layersContainers)(combination) : undefined,
  );
}

export async function listWears(
  db: Db,
  filter: WearFilter,
  { limit }: Page,
): Promise<WearSummary[]> {
  return db
    .select(wearSummary)
    .from(wears)
    .where(matching(filter))
    .orderBy(...newestWearFirst)
    .limit(limit);
}

export interface WornLayer extends WearLayer, SavedDose {
  fragrance: FragranceSummary;
  /** What the layer takes, less what was reversed by hand. */
  delta: Amount;
  reversed: boolean;
}

export interface WearDetail extends Wear {
  layers: WornLayer[];
}

/** The query for the fragrances in these wears. */
export function wornIn(wearIds: SQL): (db: Db) => Prepared<FragranceSummary> {
  const ids = sql`(select fragranceId from wear_layers where wearId in (${wearIds}))`;
  return prepared((db) =>
    db.select(fragranceSummary).from(fragrances).where(inArray(fragrances.id, ids)),
  );
}

const wornInWear = wornIn(sql`${sql.placeholder('id')}`);

export async function getWear(db: Db, id: string): Promise<WearDetail | null> {
  const [saved, summaries] = await Promise.all([getSavedWear(db, id), wornInWear(db).all({ id })]);
  if (!saved) return null;
  const { wear, entries } = saved;
  const layers = wear.layers.map((layer) => {
    const fragrance = summaries.find((summary) => summary.id === layer.fragranceId)!;
    const chains = chainsOfLayer(layer.id, entries);
    const reversed = chains.every(({ counts }) => !counts);
    return { ...layer, fragrance, chains, delta: takenBy(chains), reversed };
  });
  return { ...wear, layers };
}
