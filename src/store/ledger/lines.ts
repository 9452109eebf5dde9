import { eq, getTableColumns, notInArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { FOLLOWS_LEVEL } from '@/domain/ledger/ledger';
import {
  turnsOf,
  withBalances,
  type LedgerRow,
  type StoredRow,
  type Turn,
} from '@/domain/ledger/ledger-view';
import type { Amount, Instant } from '@/domain/model';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { fragrances, ledgerEntries, wearLayers, wears } from '../db/schema';
import { readStatements } from '../db/statements';
import { balance } from './summary';

const reversals = alias(ledgerEntries, 'reversals');

/** A column of the first entry in the row's chain. */
function ofRoot(column: 'at' | 'cause'): SQL {
  return sql.raw(`case when ledger_entries.kind <> 'reversal' then ledger_entries.${column} else (
    with recursive chain(target, value) as (
      select ledger_entries.reversesEntryId, null
      union all select e.reversesEntryId, e.${column}
      from chain join ledger_entries e on e.id = chain.target)
    select value from chain where target is null) end`);
}

const hasRow = notInArray(sql`coalesce(${ofRoot('cause')}, '')`, FOLLOWS_LEVEL);

async function readRows(db: Db, where: SQL, { limit }: Page): Promise<StoredRow[]> {
  const { kind, cause, at } = ledgerEntries;
  return db
    .select({
      ...getTableColumns(ledgerEntries),
      rootAt: ofRoot('at').mapWith(Number),
      reversed: sql`${reversals.id} is not null`.mapWith(Boolean),
      superseded: sql`${cause} is 'edit' or ${reversals.cause} is 'edit'`.mapWith(Boolean),
      layerGone: sql`${ledgerEntries.wearLayerId} is not null and ${wears.id} is null`.mapWith(
        Boolean,
      ),
      wearId: wearLayers.wearId,
      utcOffset: wears.utcOffset,
    })
    .from(ledgerEntries)
    .leftJoin(reversals, eq(reversals.reversesEntryId, ledgerEntries.id))
    .leftJoin(wearLayers, eq(wearLayers.id, ledgerEntries.wearLayerId))
    .leftJoin(wears, eq(wears.id, wearLayers.wearId))
    .where(where)
    .orderBy(sql`${at} desc, ${kind} = 'initial', ledger_entries.rowid desc`)
    .limit(limit);
}

/** For each turn, what was used, spilled or poured between the basis before it and itself. */
async function movedBefore(db: Db, fragranceId: string, turns: Turn[]): Promise<Amount[]> {
  if (turns.length === 0) return [];
  const spans = turns.map(({ row, before }): Instant[] => [
    Math.max(before?.place ?? -Infinity, Number.MIN_SAFE_INTEGER),
    row.at,
  ]);
  const sums = await db.values<[Amount]>(sql`
    select (
      with recursive chain(id, delta) as (
        select id, delta from ledger_entries
        where fragranceId = ${fragranceId} and at > span.value->>0 and at <= span.value->>1
          and kind in ('wear', 'correction') and level is null and cause is not 'levelFix'
        union all select r.id, r.delta from chain join ledger_entries r
          on r.reversesEntryId = chain.id and r.at <= span.value->>1)
      select total(delta) from chain)
    from json_each(${JSON.stringify(spans)}) span`);
  return sums.flat();
}

/** Newest first. A starting amount comes last even where a wear is dated before it. */
export async function listLedger(db: Db, fragranceId: string, page: Page): Promise<LedgerRow[]> {
  const own = eq(ledgerEntries.fragranceId, fragranceId);
  const isStart = sql`(${ledgerEntries.kind} = 'initial' and ${ledgerEntries.measuredAt} is null)`;
  const [rows, statements, [current]] = await Promise.all([
    readRows(db, sql`${own} and not ${isStart} and ${hasRow}`, page),
    readStatements(db, [fragranceId]),
    db.get<[Amount]>(sql`select (select ${balance} from ${fragrances} where id = ${fragranceId})`),
  ]);
  const turns = turnsOf(rows, statements);
  const [start, moved] = await Promise.all([
    rows.length < page.limit ? readRows(db, sql`${own} and ${isStart}`, { limit: 1 }) : [],
    movedBefore(db, fragranceId, turns),
  ]);
  const summed = turns.map((turn, nth) => ({ ...turn, movedBefore: moved[nth]! }));
  return withBalances([...rows, ...start], current, statements, summed);
}
