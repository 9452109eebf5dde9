import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type Db = SqliteRemoteDatabase;

const MAX_PREPARED = 200;

/** Finalizing a statement that failed throws its error once more. */
function discard(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/**
 * drizzle over expo-sqlite's async API. Its Expo driver is synchronous, and commits an async
 * transaction before it has ended.
 */
export function createDriver(connection: SQLiteDatabase): Db {
  /** Least recently used first. One that is running is out of here, as it has only one cursor. */
  const idle: { source: string; statement: SQLiteStatement }[] = [];

  async function borrow(source: string): Promise<SQLiteStatement> {
    const at = idle.findLastIndex((prepared) => prepared.source === source);
    return at < 0 ? connection.prepareAsync(source) : idle.splice(at, 1)[0]!.statement;
  }

  async function giveBack(source: string, statement: SQLiteStatement): Promise<void> {
    idle.push({ source, statement });
    if (idle.length > MAX_PREPARED) await discard(idle.shift()!.statement);
  }

  return drizzle(async (source, params: SQLiteBindValue[], method) => {
    const statement = await borrow(source);
    try {
      const result = await statement.executeForRawResultAsync(params);
      const rows = await result.getAllAsync();
      await giveBack(source, statement);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    } catch (error) {
      await discard(statement);
      throw error;
    }
  });
}
