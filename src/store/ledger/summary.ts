import { sql, type SQL } from 'drizzle-orm';

import { USUAL_OF_LAST, usualDose, type Stock } from '@/domain/amounts';
import type { Amount, Day, Fragrance, Instant } from '@/domain/model';

import { qualifier } from '../db/reading/qualifier';
import { fragrances } from '../db/schema';

// Expressions about the row of `fragrances` in the query that holds them.

export const balance = sql<Amount>`(
  select sum(e.delta) from ledger_entries e where e.fragranceId = fragrances.id)`;

const enteredLevel = sql`(
  select e.level from ledger_entries e
  where e.fragranceId = fragrances.id and e.kind = 'initial' and e.level is not null)`;

const stock = (column: string): SQL =>
  sql.raw(`(select ${column} from capacities where fragranceId = fragrances.id)`);

export const capacity = sql<Amount>`${stock('capacity')}`;

export const tracked = sql`${stock('tracked')}`.mapWith(Boolean);

/** For CSV, which leaves out the ledger: without the mend, importing would bring the mistake back. */
export const initialLevel = sql`min(${enteredLevel}, ${capacity})`;

export const lastWornAt = sql<Instant | null>`(
  select max(l.wornAt) from wear_layers l where l.fragranceId = fragrances.id)`;

export const lastWornDay = sql<Day | null>`(
  select l.day from wear_layers l where l.fragranceId = fragrances.id
  order by l.wornAt desc limit 1)`;

/** As JSON, newest first: the scent's last doses, from any container, among the layers `l` given. */
export function lastDoses(among: SQL = sql`true`): SQL {
  return sql`(
    select json_group_array(recent.sprays) from (
      select l.sprays from fragrances twin join wear_layers l on l.fragranceId = twin.id
      where twin.scentKey = fragrances.scentKey and ${among}
      order by l.wornAt desc limit ${sql.raw(String(USUAL_OF_LAST))}) recent)`;
}

const usualSprays = lastDoses().mapWith((json: string) => usualDose(JSON.parse(json) as number[]));

/** Owned, and not known to be empty. */
export const wearable = sql<number>`case
  when fragrances.status <> 'owned' then 0 when ${balance} > 0 then 1 else not ${tracked} end`;

/** What a container adds to a total: nothing if it is gone, untracked or below zero. */
export const liquidOwned = sql<Amount>`case
  when fragrances.status = 'owned' and ${tracked} then max(0, ${balance}) else 0 end`;

/** As an order: what is owned comes first. */
export const goneLast = sql`${fragrances.status} <> 'owned'`;

const shown = {
  id: fragrances.id,
  house: fragrances.house,
  name: fragrances.name,
  concentration: fragrances.concentration,
  format: fragrances.format,
  size: fragrances.size,
  status: fragrances.status,
  sprayRate: fragrances.sprayRate,
  rating: fragrances.rating,
  color: fragrances.color,
  goneOn: fragrances.goneOn,
};

/** What a row shows of a fragrance. */
export interface FragranceSummary extends Pick<Fragrance, keyof typeof shown>, Stock {
  /** Equal for every spelling of one house. */
  houseKey: string;
  qualifier: string | null;
  /** Equal for the containers of one scent. */
  scentKey: string;
  lastWornDay: Day | null;
  usualSprays: number;
}

export const fragranceSummary = {
  ...shown,
  houseKey: fragrances.houseKey,
  qualifier,
  scentKey: fragrances.scentKey,
  balance,
  capacity,
  tracked,
  lastWornDay,
  usualSprays,
};
