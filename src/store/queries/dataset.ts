import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Dataset } from '@/domain/model';

import { jsonObject, readRows, type OnRows } from '../bulk';
import type { Db } from '../driver';
import { fragranceRecord, wearRecord } from '../records';
import { fragrances, ledgerEntries, occasions, settings, tombstones, wears } from '../schema';

/** A consistent snapshot, as no write can come between the statements of one `read`. */
export async function readDataset(db: Db, onRows?: OnRows): Promise<Dataset> {
  const whole = <Row>(table: SQLiteTable): Promise<Row[]> =>
    readRows(db, table, jsonObject(getTableColumns(table)), onRows);
  return {
    fragrances: await readRows(db, fragrances, jsonObject(fragranceRecord), onRows),
    entries: await whole(ledgerEntries),
    wears: await readRows(db, wears, jsonObject(wearRecord), onRows),
    occasions: await whole(occasions),
    settings: await whole(settings),
    tombstones: await whole(tombstones),
  };
}
