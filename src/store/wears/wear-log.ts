import { sql } from 'drizzle-orm';

import type { Named } from '@/domain/labels';
import type { ContainerFormat, Day } from '@/domain/model';
import { distinctLabels } from '@/domain/text/text';
import { placeInLog, type LogPlace } from '@/domain/wears/log-lines';
import type { Page } from '@/lib/paging';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { qualifier, scentQualifier } from '../db/qualifier';
import { fragrances } from '../db/schema';
import { listOccasions } from '../settings/queries';
import { countWearsByDay, listWears, type WearFilter, type WearSummary } from './queries';

export type LogEntry = WearSummary & LogPlace;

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
  const { filter, today, jumpedTo, withGaps } = view;
  const frame = { start: jumpedTo ?? today, withGaps };
  const wears = await listWears(db, within(filter, null, jumpedTo), page);
  return wears.map((wear, index) => ({
    ...wear,
    ...placeInLog(wear.day, wears[index - 1]?.day, frame),
  }));
}

/** It names its days, so that a calendar can tell an empty day from one that is not read yet. */
export interface Marks {
  first: Day;
  last: Day;
  counts: Record<Day, number>;
}

export async function readMarks(db: Db, filter: WearFilter, first: Day, last: Day): Promise<Marks> {
  return { first, last, counts: await countWearsByDay(db, within(filter, first, last)) };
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
