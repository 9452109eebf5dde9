import { sql } from 'drizzle-orm';

import { chainsOf, type Chain } from '@/domain/ledger/ledger';
import type { LedgerEntry } from '@/domain/model';

import type { Db } from '../db/driver';
import { ledgerEntries } from '../db/schema';

export interface ReadChain extends Chain {
  entries: LedgerEntry[];
}

/** The chain that an entry is in: all that it reverses and all that reverses it. */
export async function readChain(db: Db, id: string): Promise<ReadChain | undefined> {
  const ids = sql`
    with recursive chain(id) as (
      select ${id}
      union select e.reversesEntryId from chain join ledger_entries e on e.id = chain.id
      union select e.id from chain join ledger_entries e on e.reversesEntryId = chain.id)
    select id from chain`;
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(sql`${ledgerEntries.id} in (${ids})`);
  const [chain] = chainsOf(entries);
  return chain && { ...chain, entries };
}
