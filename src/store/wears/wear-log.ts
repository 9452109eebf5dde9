import { eq, sql } from 'drizzle-orm';

import type { Named } from '@/domain/labels';
import type { ContainerFormat, Day, LiquidColor } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { distinctLabels } from '@/domain/text/text';
import { placeInLog, type LogPlace } from '@/domain/wears/log-lines';
import type { Page } from '@/lib/paging';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { qualifier, scentQualifier } from '../db/reading/qualifier';
import { fragrances, wearLayers, wears } from '../db/schema';
import { asFound, forgiven, IN_WEARS, type Found } from '../db/reading/search';
import { listOccasions } from '../settings/queries';
import { listWears, matching, type WearFilter, type WearSummary } from './queries';

export interface LogEntry extends WearSummary, LogPlace, Found {
  /** The search that found it, so that a row never marks the words of another. */
  search: string;
}

export interface LogView {
  filter: WearFilter;
  today: Day;
  /** The log starts at this day, so nothing later is read. */
  jumpedTo: Day | null;
  withGaps: boolean;
}

/** Narrows the filter's own date range, and never widens it. */
function within(filter: WearFilter, first: Day | null, last: Day | null): WearFilter {
  const { from, to } = filter;
  return {
    ...filter,
    from: first && !(from && from > first) ? first : from,
    to: last && !(to && to < last) ? last : to,
  };
}

export async function listLog(db: Db, view: LogView, page: Page): Promise<LogEntry[]> {
  const { today, jumpedTo, withGaps } = view;
  const filter = await forgiven(db, view.filter, IN_WEARS);
  const frame = { start: jumpedTo ?? today, withGaps };
  const found = await listWears(db, within(filter, null, jumpedTo), page);
  return asFound(found, filter).map((wear, index) => ({
    ...wear,
    ...placeInLog(wear.day, found[index - 1]?.day, frame),
    search: filter.search ?? '',
  }));
}

export interface DayMarks {
  wears: number;
  /** In the order in which they were put on. */
  scents: (Named & { scentKey: string; tint: LiquidColor })[];
}

/** It names its days, so that a calendar can tell an empty day from one that is not read yet. */
export interface Marks {
  first: Day;
  last: Day;
  /** Days without a matching wear are left out. */
  days: Record<Day, DayMarks>;
}

export async function readMarks(db: Db, filter: WearFilter, first: Day, last: Day): Promise<Marks> {
  const { house, name, color, scentKey } = fragrances;
  const layers = await db
    .select({
      day: wears.day,
      position: wearLayers.position,
      house,
      name,
      color,
      scentKey,
      qualifier: scentQualifier,
    })
    .from(wears)
    .innerJoin(wearLayers, eq(wearLayers.wearId, wears.id))
    .innerJoin(fragrances, eq(fragrances.id, wearLayers.fragranceId))
    .where(matching(within(filter, first, last)))
    .orderBy(wears.day, wears.wornAt, wears.id, wearLayers.position);
  const days: Marks['days'] = {};
  for (const layer of layers) {
    const { name, qualifier, scentKey } = layer;
    const marks = (days[layer.day] ??= { wears: 0, scents: [] });
    if (layer.position === 1) marks.wears++;
    if (marks.scents.some((scent) => scent.scentKey === scentKey)) continue;
    marks.scents.push({ name, qualifier, scentKey, tint: tintOf(layer) });
  }
  return { first, last, days };
}

interface SubjectName extends Named {
  scentQualifier: string | null;
  format: ContainerFormat;
}

/** For naming the fragrances that the log is narrowed to. */
export async function listNames(db: Db, ids: string[]): Promise<SubjectName[]> {
  if (ids.length === 0) return [];
  return db
    .select({ name: fragrances.name, format: fragrances.format, qualifier, scentQualifier })
    .from(fragrances)
    .where(isAmong(fragrances.id, ids))
    .orderBy(fragrances.nameKey);
}

/** The occasions of Settings in their order, then those that only wears still have. */
export async function listKnownOccasions(db: Db): Promise<string[]> {
  const listed = await listOccasions(db);
  const worn = await db.values<[string]>(sql`
    select occasion from wears where occasion is not null
    group by occasion order by occasionKey, count(*) desc`);
  return distinctLabels([...listed.map(({ label }) => label), ...worn.flat()]);
}
