import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Dataset, Fragrance, LedgerEntry, Wear } from '@/domain/model';
import { counter, unwatched, type OnProgress } from '@/lib/progress';

import { jsonObject, readRows, type OnRows } from '../db/bulk';
import type { Db } from '../db/driver';
import { fragranceRecord, wearRecord } from '../db/reading/records';
import { fragrances, ledgerEntries, occasions, settings, tombstones, wears } from '../db/schema';

/** Consistent, as no write can come between the statements of one `read`. */
export async function readDataset(db: Db, onRows?: OnRows): Promise<Dataset> {
  const whole = <Row>(table: SQLiteTable): Promise<Row[]> =>
    readRows(db, table, jsonObject(getTableColumns(table)), onRows);
  // Side by side, so that one table's rows are parsed while SQLite writes out another's.
  const reading = {
    fragrances: readRows<Fragrance>(db, fragrances, jsonObject(fragranceRecord), onRows),
    entries: whole<LedgerEntry>(ledgerEntries),
    wears: readRows<Wear>(db, wears, jsonObject(wearRecord), onRows),
  };
  await Promise.allSettled(Object.values(reading));
  return {
    fragrances: await reading.fragrances,
    entries: await reading.entries,
    wears: await reading.wears,
    occasions: await whole(occasions),
    settings: await whole(settings),
    tombstones: await whole(tombstones),
  };
}

/** The data as it was at one point in the life of one connection. */
export interface Snapshot {
  data: Dataset;
  db: Db;
  rowsWritten: number;
}

/** Gives `known` back if nothing has been written since, which saves time and a second copy. */
export async function readSnapshot(
  db: Db,
  onProgress: OnProgress = unwatched,
  known?: Snapshot,
): Promise<Snapshot> {
  const [rowsWritten, rows] = await db.get<[number, number]>(sql`
    select total_changes(), (select count(*) from fragrances)
      + (select count(*) from ledger_entries) + (select count(*) from wears)`);
  if (known?.db === db && known.rowsWritten === rowsWritten) return known;
  return { data: await readDataset(db, counter(onProgress, rows)), db, rowsWritten };
}
