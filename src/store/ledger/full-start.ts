import { and, eq, isNull } from 'drizzle-orm';

import { fullStartOf, type FullStart } from '@/domain/ledger/corrections';
import type { Amount } from '@/domain/model';

import type { Db } from '../db/driver';
import { ledgerEntries } from '../db/schema';

/** Null unless the container started with all of this size in it. */
export async function getFullStart(
  db: Db,
  fragranceId: string,
  size: Amount | null,
): Promise<FullStart | null> {
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.fragranceId, fragranceId), isNull(ledgerEntries.wearLayerId)));
  return fullStartOf(entries, size);
}
