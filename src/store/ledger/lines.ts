import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { chainsOf, type Chain } from '@/domain/ledger/ledger';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Amount, LedgerEntry } from '@/domain/model';
import type { Page } from '@/lib/paging';

import type { Db } from '../db/driver';
import { fragrances, ledgerEntries, wearLayers, wears } from '../db/schema';
import { readChain } from './chain';
import { balance, fragranceSummary, type FragranceSummary } from './summary';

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

export interface OtherSide {
  fragrance: FragranceSummary;
  /** The entry to reverse there. */
  entry: LedgerEntry;
}

async function chainAt(db: Db, id: string, end: 'root' | 'tip'): Promise<Chain | undefined> {
  return chainsOf(await readChain(db, id)).find((chain) => chain[end].id === id);
}

/** The other container of a decant, if reversing this entry alone would leave the two at odds. */
export async function getOtherSide(db: Db, entryId: string): Promise<OtherSide | null> {
  const chain = await chainAt(db, entryId, 'tip');
  if (chain?.root.cause !== 'decant' || !chain.root.linkedEntryId) return null;
  const other = await chainAt(db, chain.root.linkedEntryId, 'root');
  if (!other || other.counts !== chain.counts) return null;
  const fragrance = await db
    .select(fragranceSummary)
    .from(fragrances)
    .where(eq(fragrances.id, other.root.fragranceId))
    .get();
  return { fragrance: fragrance!, entry: other.tip };
}
