import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { mapped, paced } from '@/domain/work';

import type { Db } from './driver';

// Rows cross to SQLite as one JSON value per batch. A statement's text then never varies, and
// neither drizzle nor the bridge does work for each row.

/** Small enough that no batch holds up a frame for long. */
const BATCH_SIZE = 2000;

/** Hears how many more rows are done. The work waits for it, so a screen can draw. */
export type OnRows = (count: number) => void | Promise<void>;

export function isAmong(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** For a column that SQLite fills: its expression, given that of the value that was sent for it. */
type Computed = Record<string, (sent: string) => string>;

function buildUpsert(
  table: SQLiteTable,
  computed?: Computed,
): { keys: string[]; head: SQL; tail: SQL } {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const values = columns.map(([field], position) => {
    const sent = `jsonb_each.value->>${position}`;
    return computed?.[field]?.(sent) ?? sent;
  });
  const key = columns.find(([, column]) => column.primary)![1].name;
  const updates = names.filter((name) => name !== `"${key}"`).map((n) => `${n} = excluded.${n}`);
  return {
    keys: columns.map(([field]) => field),
    head: sql`insert into ${table} ${sql.raw(`(${names}) select ${values}`)}`,
    // SQLite's grammar needs a WHERE before ON CONFLICT.
    tail: sql.raw(`where true on conflict ("${key}") do update set ${updates}`),
  };
}

interface UpsertOptions<Item, Row> {
  /** Adds derived columns. */
  toRow?: (item: Item) => Row;
  computed?: Computed;
  onRows?: OnRows;
}

/** Saves each record over the row with the same primary key. */
export async function upsertRows<Table extends SQLiteTable, Item = Table['$inferSelect']>(
  db: Db,
  table: Table,
  items: readonly Item[],
  { toRow, computed, onRows }: UpsertOptions<Item, Table['$inferSelect']> = {},
): Promise<void> {
  if (items.length === 0) return;
  const { keys, head, tail } = buildUpsert(table, computed);
  const valuesOf = (item: Item): unknown[] => {
    const row = (toRow?.(item) ?? item) as Record<string, unknown>;
    return keys.map((key) => row[key]);
  };
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const building = mapped(items.slice(start, start + BATCH_SIZE), valuesOf);
    const batch = await paced(building, () => onRows?.(0));
    await db.run(sql`${head} from jsonb_each(${JSON.stringify(batch)}) ${tail}`);
    await onRows?.(batch.length);
  }
}

/** A JSON object of the given columns or expressions, under the given keys. */
export function jsonObject(fields: Record<string, SQLiteColumn | SQL>): SQL {
  const pairs = Object.entries(fields).map(([key, field]) => {
    const value = 'dataType' in field && field.dataType === 'json' ? sql`json(${field})` : field;
    return sql`${sql.raw(`'${key}'`)}, ${value}`;
  });
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** Every row of a table as the given JSON object, in the order of insertion. */
export async function readRows<Row>(
  db: Db,
  table: SQLiteTable,
  row: SQL,
  onRows?: OnRows,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let after = 0; ;) {
    const [json, last] = await db.get<[string, number]>(sql`
      select '[' || coalesce(group_concat(item), '') || ']', max(position) from (
        select rowid as position, ${row} as item from ${table}
        where rowid > ${after} order by rowid limit ${BATCH_SIZE})`);
    const batch = JSON.parse(json) as Row[];
    rows.push(...batch);
    await onRows?.(batch.length);
    if (batch.length < BATCH_SIZE) return rows;
    after = last;
  }
}
