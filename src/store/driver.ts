import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type Db = SqliteRemoteDatabase;

const MAX_PREPARED = 200;

/**
 * drizzle over expo-sqlite's async API. Its Expo driver is synchronous, and commits an async
 * transaction before it has ended. Statements must be run one at a time.
 */
export function createDriver(connection: SQLiteDatabase): Db {
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(source: string): Promise<void> {
    const statement = prepared.get(source);
    prepared.delete(source);
    // Finalizing a statement that failed throws its error once more.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(source: string): Promise<SQLiteStatement> {
    if (prepared.size >= MAX_PREPARED) await discard(prepared.keys().next().value!);
    const statement = await connection.prepareAsync(source);
    prepared.set(source, statement);
    return statement;
  }

  return drizzle(async (source, params: SQLiteBindValue[], method) => {
    const statement = prepared.get(source) ?? (await prepare(source));
    try {
      const result = await statement.executeForRawResultAsync(params);
      const rows = await result.getAllAsync();
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    } catch (error) {
      await discard(source);
      throw error;
    }
  });
}
