import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './driver';

// Rows cross to SQLite as one JSON value per batch. A statement's text then never varies, and
// neither drizzle nor the bridge does work for each row.

/** Rows that are parsed at once, and rows that are built at once: a few milliseconds of each. */
const READ_BATCH = 2000;
const BUILD_BATCH = 100;
/** Characters. A statement first copies every index page that it changes, so few large ones win. */
const STATEMENT_LENGTH = 2_000_000;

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
  for (let next = 0; next < items.length;) {
    const start = next;
    let rows = '';
    for (; next < items.length && rows.length < STATEMENT_LENGTH; next += BUILD_BATCH) {
      const batch = JSON.stringify(items.slice(next, next + BUILD_BATCH).map(valuesOf));
      rows += (rows && ',') + batch.slice(1, -1);
      await onRows?.(0);
    }
    await db.run(sql`${head} from jsonb_each(${`[${rows}]`}) ${tail}`);
    await onRows?.(Math.min(next, items.length) - start);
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
        where rowid > ${after} order by rowid limit ${READ_BATCH})`);
    const batch = JSON.parse(json) as Row[];
    rows.push(...batch);
    await onRows?.(batch.length);
    if (batch.length < READ_BATCH) return rows;
    after = last;
  }
}
