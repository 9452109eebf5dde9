import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { chainsOf } from '@/domain/ledger';
import type { LedgerRow } from '@/domain/ledger-view';
import type { Amount, LedgerEntry } from '@/domain/model';

import type { Db } from '../driver';
import { fragrances, ledgerEntries, wearLayers, wears } from '../schema';
import { getHistory } from './history';
import type { Page } from './page';
import { balance, fragranceSummary, type FragranceSummary } from './summary';

const reversals = alias(ledgerEntries, 'reversals');

/** Newest first, with the initial entry last even where a wear is dated before it. */
export async function listLedger(
  db: Db,
  fragranceId: string,
  { limit, offset, last }: Page<LedgerRow>,
): Promise<LedgerRow[]> {
  const { kind, at, cause } = ledgerEntries;
  const select = () =>
    db
      .select({
        ...getTableColumns(ledgerEntries),
        reversed: sql`${reversals.id} is not null`.mapWith(Boolean),
        superseded: sql`${cause} is 'edit' or ${reversals.cause} is 'edit'`.mapWith(Boolean),
        wearId: wearLayers.wearId,
        utcOffset: wears.utcOffset,
      })
      .from(ledgerEntries)
      .leftJoin(reversals, eq(reversals.reversesEntryId, ledgerEntries.id))
      .leftJoin(wearLayers, eq(wearLayers.id, ledgerEntries.wearLayerId))
      .leftJoin(wears, eq(wears.id, wearLayers.wearId));
  if (last?.kind === 'initial') return [];

  const own = eq(ledgerEntries.fragranceId, fragranceId);
  const entries = await select()
    .where(and(own, ne(kind, 'initial')))
    .orderBy(sql`${at} desc, ledger_entries.rowid desc`)
    .limit(limit)
    .offset(offset);
  if (entries.length < limit)
    entries.push(...(await select().where(and(own, eq(kind, 'initial')))));

  let running = last ? last.balanceAfter - (last.superseded ? 0 : last.delta) : null;
  running ??= await currentBalance(db, fragranceId);
  return entries.map((entry) => {
    const balanceAfter = running!;
    // A superseded pair sums to nothing, so it is left out of the running balance.
    if (!entry.superseded) running = balanceAfter - entry.delta;
    const ofWear = entry.kind === 'wear' || entry.wearLayerId !== null;
    return { ...entry, balanceAfter, layerGone: ofWear && entry.wearId === null };
  });
}

async function currentBalance(db: Db, id: string): Promise<Amount> {
  const row = await db.select({ balance }).from(fragrances).where(eq(fragrances.id, id)).get();
  return row?.balance ?? 0;
}

export interface OtherSide {
  fragrance: FragranceSummary;
  /** The entry to reverse there. */
  entry: LedgerEntry;
}

/** The other container of a decant, if reversing this entry alone would leave the two at odds. */
export async function getOtherSide(db: Db, entryId: string): Promise<OtherSide | null> {
  const chainHolding = async (id: string, end: 'root' | 'tip') => {
    const entry = await db.select().from(ledgerEntries).where(eq(ledgerEntries.id, id)).get();
    if (!entry || entry.wearLayerId) return undefined;
    const { entries } = await getHistory(db, entry.fragranceId);
    return chainsOf(entries).find((chain) => chain[end].id === id);
  };
  const chain = await chainHolding(entryId, 'tip');
  if (chain?.root.cause !== 'decant' || !chain.root.linkedEntryId) return null;
  const other = await chainHolding(chain.root.linkedEntryId, 'root');
  if (!other || other.counts !== chain.counts) return null;
  const fragrance = await db
    .select(fragranceSummary)
    .from(fragrances)
    .where(eq(fragrances.id, other.root.fragranceId))
    .get();
  return { fragrance: fragrance!, entry: other.tip };
}
