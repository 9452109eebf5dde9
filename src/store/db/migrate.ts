import type { SQLiteDatabase } from 'expo-sqlite';

import { mendedDay } from '@/domain/time/days';

import initial from './migrations/0000_initial.sql';
import scents from './migrations/0001_scents.sql';

/** A database's `user_version` is the number of these that it has had. */
const MIGRATIONS = [initial, scents];

export class NewerDatabaseError extends Error {
  constructor() {
    super('The database was written by a newer version of the app.');
    this.name = 'NewerDatabaseError';
  }
}

export async function schemaVersion(connection: SQLiteDatabase): Promise<number> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (row!.user_version > MIGRATIONS.length) throw new NewerDatabaseError();
  return row!.user_version;
}

async function mendDays(connection: SQLiteDatabase): Promise<void> {
  for (const column of ['acquiredOn', 'openedOn']) {
    const odd = await connection.getAllAsync<{ day: string }>(
      `select distinct ${column} as day from fragrances where date(${column}) is not ${column}`,
    );
    const mend = `update fragrances set ${column} = ? where ${column} = ?`;
    for (const { day } of odd) await connection.runAsync(mend, mendedDay(day), day);
  }
}

/** Call it inside a transaction with foreign keys off: rebuilding a table would cascade otherwise. */
export async function migrate(connection: SQLiteDatabase, from: number): Promise<void> {
  for (const statements of MIGRATIONS.slice(from)) await connection.execAsync(statements);
  if (from === 1) await mendDays(connection);
  const broken = await connection.getAllAsync('PRAGMA foreign_key_check');
  if (broken.length > 0) throw new Error('A migration left records that refer to nothing.');
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

export function needsMigration(version: number): boolean {
  return version < MIGRATIONS.length;
}
