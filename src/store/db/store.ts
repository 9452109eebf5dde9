import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Instant } from '@/domain/model';
import { defaultOccasions } from '@/domain/occasions';
import type { CommandContext, Zone } from '@/domain/time/command-context';

import { refillDerivedColumns, upgradeEntries } from './apply-changes';
import { upsertRows } from './bulk';
import { createDriver, type Db } from './driver';
import { takeEffects, type Effects } from './effects';
import { migrate, needsMigration, schemaVersion } from './migrate';
import { createQueue } from './queue';
import { occasions } from './schema';
import { mayHoldTraces, rememberTraces, REWRITE_TABLES } from './traces';

export const DATABASE_NAME = 'fragrance-wear-log.db';

export interface Device {
  now(): Instant;
  newId(): string;
  zone: Zone;
}

/** One connection behind one queue. Pass `db` down: a nested `read` or `write` can wait for ever. */
export interface Store {
  /** Overlaps with other reads, but never with a write. */
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /** One transaction, announced once to subscribers when it has committed. */
  write<Result>(command: (tx: Db, context: CommandContext) => Promise<Result>): Promise<Result>;
  subscribe(onChange: (effects: Effects) => void): () => void;
  /** Empties the write-ahead log, in which old pages linger. If it can't, a later one will. */
  checkpoint(): Promise<void>;
  /** Clears what is left of removed text, if any can be. Slow, so for when nobody is waiting. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

// Each page is a file operation of its own, so large ones shorten a restore's commit. A
// short log is quick to replay at launch. Deleted text is overwritten, so that erasing leaves none.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 200;
  PRAGMA journal_size_limit = 0;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;`;

async function transaction<Result>(
  connection: SQLiteDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and that failure must not hide the real one.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function setUp(connection: SQLiteDatabase, db: Db): Promise<void> {
  // One connection needs no shared memory, and only so can the web build open a WAL database.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  // Read first: a newer app's database must not be touched, not even its journal mode.
  const version = await schemaVersion(connection);
  await connection.execAsync(PRAGMAS);
  if (needsMigration(version)) {
    await transaction(connection, async () => {
      await migrate(connection, version);
      if (version === 1) await upgradeEntries(db);
      if (version === 0) await upsertRows(db, occasions, defaultOccasions());
      else await refillDerivedColumns(db);
    });
  }
  await connection.execAsync('PRAGMA foreign_keys = ON');
}

async function scrub(connection: SQLiteDatabase, db: Db): Promise<void> {
  if (!(await mayHoldTraces(db))) return;
  await connection.execAsync('PRAGMA foreign_keys = OFF');
  try {
    await transaction(connection, () => connection.execAsync(REWRITE_TABLES));
  } finally {
    await connection.execAsync('PRAGMA foreign_keys = ON');
  }
}

export async function openStore(name: string, device: Device): Promise<Store> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  const db = createDriver(connection);
  try {
    await setUp(connection, db);
  } catch (error) {
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }

  const listeners = new Set<(effects: Effects) => void>();
  const queue = createQueue();
  const checkpoint = (): Promise<void> =>
    queue
      .exclusive(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'))
      .catch(() => undefined);

  return {
    read: (query) => queue.shared(() => query(db)),
    async write(command) {
      let effects: Effects = {};
      const result = await queue.exclusive(() =>
        transaction(connection, async () => {
          const context = { ...device, now: device.now() };
          const outcome = await command(db, context).finally(() => (effects = takeEffects(db)));
          if (effects.removedText) await rememberTraces(db);
          return outcome;
        }),
      );
      listeners.forEach((listener) => listener(effects));
      // Behind the reads that the screens have just asked for, so that they don't wait for it.
      if (effects.removedText) void checkpoint();
      return result;
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    checkpoint,
    scrub: () => queue.exclusive(() => scrub(connection, db)).then(checkpoint),
    close: () => queue.exclusive(() => connection.closeAsync()),
  };
}
