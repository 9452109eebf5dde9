import { and, eq, inArray, isNotNull, max, sql, sum } from 'drizzle-orm';

import type { LedgerHead } from '@/domain/ledger/corrections';
import type { History } from '@/domain/ledger/ledger';
import type { Instant, LedgerEntry } from '@/domain/model';
import type { SavedWear } from '@/domain/wears/wears';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { prepared } from '../db/prepared';
import { wearRecord } from '../db/records';
import { ledgerEntries, wearLayers, wears } from '../db/schema';

// What commands read before they apply the ledger's rules.

export async function findEntry(db: Db, id: string): Promise<LedgerEntry | undefined> {
  return db.select().from(ledgerEntries).where(eq(ledgerEntries.id, id)).get();
}

export async function getHistory(db: Db, fragranceId: string): Promise<History> {
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.fragranceId, fragranceId));
  const layers = await db
    .select({ id: wearLayers.id, wornAt: wearLayers.wornAt })
    .from(wearLayers)
    .where(eq(wearLayers.fragranceId, fragranceId));
  return { entries, layerTimes: new Map(layers.map(({ id, wornAt }) => [id, wornAt])) };
}

/** Null if the fragrance is gone. */
export async function getLedgerHead(db: Db, fragranceId: string): Promise<LedgerHead | null> {
  const { at, kind, delta } = ledgerEntries;
  const head = await db
    .select({
      balance: sum(delta).mapWith(Number),
      lastCorrectionAt: sql<Instant | null>`${max(at)} filter (where ${inArray(kind, ['initial', 'correction'])})`,
    })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.fragranceId, fragranceId))
    .get();
  if (!head || head.lastCorrectionAt === null) return null;
  return { fragranceId, balance: head.balance, lastCorrectionAt: head.lastCorrectionAt };
}

const wearId = sql.placeholder('id');
const wearById = prepared((db) => db.select(wearRecord).from(wears).where(eq(wears.id, wearId)));
const entriesOfWear = prepared((db) => {
  const layerIds = sql`(select id from ${wearLayers} where wearId = ${wearId})`;
  return db.select().from(ledgerEntries).where(inArray(ledgerEntries.wearLayerId, layerIds));
});

export async function getSavedWear(db: Db, id: string): Promise<SavedWear | null> {
  const [wear, entries] = await Promise.all([
    wearById(db).get({ id }),
    entriesOfWear(db).all({ id }),
  ]);
  return wear ? { wear, entries } : null;
}

/** Those of the fragrances with a measurement that a wear at this time would come before. */
export async function listMeasuredAfter(
  db: Db,
  fragranceIds: string[],
  wornAt: Instant,
): Promise<string[]> {
  const { fragranceId, level, measuredAt } = ledgerEntries;
  const rows = await db
    .selectDistinct({ fragranceId })
    .from(ledgerEntries)
    .where(
      and(isAmong(fragranceId, fragranceIds), isNotNull(level), sql`${measuredAt} > ${wornAt}`),
    );
  return rows.map((row) => row.fragranceId);
}
