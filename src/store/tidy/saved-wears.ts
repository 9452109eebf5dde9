import { sql } from 'drizzle-orm';

import type { SavedWear } from '@/domain/wears/wears';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { wearRecord } from '../db/reading/records';
import { ledgerEntries, wearLayers, wears } from '../db/schema';

/** Those that still exist. */
export async function readSavedWears(db: Db, ids: string[]): Promise<SavedWear[]> {
  const layerIds = sql`select id from ${wearLayers} where ${isAmong(wearLayers.wearId, ids)}`;
  const [records, entries] = await Promise.all([
    db.select(wearRecord).from(wears).where(isAmong(wears.id, ids)),
    db
      .select()
      .from(ledgerEntries)
      .where(sql`${ledgerEntries.wearLayerId} in (${layerIds})`),
  ]);
  const saved = records.map((wear) => ({ wear, entries: entries.slice(0, 0) }));
  const byLayer = new Map(saved.flatMap((own) => own.wear.layers.map(({ id }) => [id, own])));
  for (const entry of entries) byLayer.get(entry.wearLayerId!)!.entries.push(entry);
  return saved;
}
