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
  const idle = new Map<string, SQLiteStatement>();

  async function borrow(source: string): Promise<SQLiteStatement> {
    const statement = idle.get(source);
    idle.delete(source);
    return statement ?? connection.prepareAsync(source);
  }

  async function giveBack(source: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(source)) return discard(statement);
    idle.set(source, statement);
    if (idle.size > MAX_PREPARED) await discard(await borrow(idle.keys().next().value!));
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
