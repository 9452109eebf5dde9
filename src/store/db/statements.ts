import { sql } from 'drizzle-orm';

import type { LedgerEntry } from '@/domain/model';

import type { Db } from './driver';
import { prepared } from './reading/prepared';
import { ledgerEntries } from './schema';

const statementsOf = prepared((db) => {
  const ids = sql`
    with recursive chain(id) as (
      select e.id from json_each(${sql.placeholder('ids')}) f
      cross join ledger_entries e on e.fragranceId = f.value and e.level is not null
      union all select r.id from chain join ledger_entries r on r.reversesEntryId = chain.id)
    select id from chain`;
  return db
    .select()
    .from(ledgerEntries)
    .where(sql`${ledgerEntries.id} in (${ids})`);
});

/** The entries that state an amount (a start, a level, a restatement), with their reversals. */
export function readStatements(db: Db, fragranceIds: string[]): Promise<LedgerEntry[]> {
  return statementsOf(db).all({ ids: JSON.stringify(fragranceIds) });
}
