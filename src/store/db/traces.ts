import { sql } from 'drizzle-orm';

import type { Db } from './driver';

// SQLite overwrites a deleted row, but not the copies that it left on other pages as it moved the
// row about. Those go only when the table is written afresh, which is too slow to follow each edit.

const KEY = 'mayHoldTraces';

/** The tables with a person's own words. VACUUM would copy the far larger undo copies too. */
const TABLES = ['wears', 'fragrances', 'ledger_entries'];

export async function rememberTraces(tx: Db): Promise<void> {
  await tx.run(sql`insert or ignore into device_state (key, value) values (${KEY}, 'true')`);
}

export async function mayHoldTraces(db: Db): Promise<boolean> {
  return (await db.values(sql`select 1 from device_state where key = ${KEY}`)).length > 0;
}

/** For one transaction, with foreign keys off so that nothing cascades. */
export const REWRITE_TABLES = [
  ...TABLES.map(
    (table) => `
      create temp table rewritten as select * from ${table} order by rowid;
      delete from ${table};
      insert into ${table} select * from rewritten order by rowid;
      drop table rewritten;`,
  ),
  `delete from device_state where key = '${KEY}';`,
].join('');
