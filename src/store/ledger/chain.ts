import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';

import { chainsOf, type History } from '@/domain/ledger/ledger';
import type { LedgerEntry } from '@/domain/model';

import type { Db } from '../db/driver';
import { ledgerEntries, wearLayers } from '../db/schema';
import { getHistory, listMeasuredAfter } from './history';

/** An entry with all that it reverses and all that reverses it. */
export function readChain(db: Db, id: string): Promise<LedgerEntry[]> {
  const ids = sql`
    with recursive chain(id) as (
      select ${id}
      union select e.reversesEntryId from chain join ledger_entries e on e.id = chain.id
      union select e.id from chain join ledger_entries e on e.reversesEntryId = chain.id)
    select id from chain`;
  return db
    .select()
    .from(ledgerEntries)
    .where(sql`${ledgerEntries.id} in (${ids})`);
}

/** Whether a correction is a measurement, a fix to one, or came before one. */
async function bearsOnLevel(db: Db, root: LedgerEntry): Promise<boolean> {
  if (root.cause === 'levelFix') return true;
  const { fragranceId, level, at } = ledgerEntries;
  const since = and(eq(fragranceId, root.fragranceId), isNotNull(level), gte(at, root.at));
  return (await db.$count(ledgerEntries, since)) > 0;
}

/** What reversing an entry needs: its chain, or everything if a measured level can be affected. */
export async function getReversalHistory(
  db: Db,
  { id, fragranceId, wearLayerId }: LedgerEntry,
): Promise<History> {
  const entries = await readChain(db, id);
  if (!wearLayerId) {
    const [chain] = chainsOf(entries);
    const whole = chain && (await bearsOnLevel(db, chain.root));
    return whole ? getHistory(db, fragranceId) : { entries, layerTimes: new Map() };
  }
  const layer = await db
    .select({ wornAt: wearLayers.wornAt })
    .from(wearLayers)
    .where(eq(wearLayers.id, wearLayerId))
    .get();
  if (!layer) return { entries, layerTimes: new Map() };
  const measured = await listMeasuredAfter(db, [fragranceId], layer.wornAt);
  if (measured.length > 0) return getHistory(db, fragranceId);
  return { entries, layerTimes: new Map([[wearLayerId, layer.wornAt]]) };
}
