import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Amount } from '@/domain/model';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { fragrances, ledgerEntries, wearLayers, wears } from '../db/schema';
import { balance } from './summary';

const reversals = alias(ledgerEntries, 'reversals');

type StoredRow = Omit<LedgerRow, 'balanceAfter' | 'layerGone'>;

const superseded = sql`${ledgerEntries.cause} is 'edit' or ${reversals.cause} is 'edit'`;
const isReversal = eq(reversals.reversesEntryId, ledgerEntries.id);
const newestFirst = sql`${ledgerEntries.at} desc, ledger_entries.rowid desc`;

async function readEntries(db: Db, where: SQL, { limit }: Page): Promise<StoredRow[]> {
  return db
    .select({
      ...getTableColumns(ledgerEntries),
      reversed: sql`${reversals.id} is not null`.mapWith(Boolean),
      superseded: superseded.mapWith(Boolean),
      wearId: wearLayers.wearId,
      utcOffset: wears.utcOffset,
    })
    .from(ledgerEntries)
    .leftJoin(reversals, isReversal)
    .leftJoin(wearLayers, eq(wearLayers.id, ledgerEntries.wearLayerId))
    .leftJoin(wears, eq(wears.id, wearLayers.wearId))
    .where(where)
    .orderBy(newestFirst)
    .limit(limit);
}

/** Newest first, with the initial entry last even where a wear is dated before it. */
export async function listLedger(db: Db, fragranceId: string, page: Page): Promise<LedgerRow[]> {
  const own = eq(ledgerEntries.fragranceId, fragranceId);
  const later = sql`${own} and ${ledgerEntries.kind} <> 'initial'`;
  const [entries, [current]] = await Promise.all([
    readEntries(db, later, page),
    db.get<[Amount]>(sql`select (select ${balance} from ${fragrances} where id = ${fragranceId})`),
  ]);
  if (entries.length < page.limit) {
    const initial = sql`${own} and ${ledgerEntries.kind} = 'initial'`;
    entries.push(...(await readEntries(db, initial, { limit: 1 })));
  }

  let running = current;
  return entries.map((entry) => {
    const ofWear = entry.kind === 'wear' || entry.wearLayerId !== null;
    const row = { ...entry, balanceAfter: running, layerGone: ofWear && entry.wearId === null };
    running = balanceBefore(row);
    return row;
  });
}

/** A superseded pair sums to nothing, so it is left out of the running balance. */
function balanceBefore({ balanceAfter, superseded, delta }: LedgerRow): Amount {
  return superseded ? balanceAfter : balanceAfter - delta;
}
