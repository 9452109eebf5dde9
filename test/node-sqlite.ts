// expo-sqlite's native half on node:sqlite. expo-sqlite's own JavaScript runs unchanged above it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { DatabaseSync, StatementSync } from 'node:sqlite';

const sqlite = process.getBuiltinModule('node:sqlite');

export interface ExecutedStatement {
  sql: string;
  params: unknown[];
  connection: DatabaseSync;
}

/** Each is called before a statement runs, and may throw to fail it. */
export const statementListeners = new Set<(statement: ExecutedStatement) => void>();

const fileConnections = new Set<DatabaseSync>();
let folder: string | undefined;

/** The file that holds the database of this name. */
export function databaseFile(name: string) {
  folder ??= mkdtempSync(path.join(tmpdir(), 'wear-log-db-'));
  return path.join(folder, path.basename(name));
}

/** Closes and deletes every database but those in memory. */
export function removeDatabaseFiles() {
  for (const connection of fileConnections) if (connection.isOpen) connection.close();
  fileConnections.clear();
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
}

/** node:sqlite binds every number as REAL, and a BigInt as INTEGER. */
export const toBindings = (params: unknown[]) =>
  params.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value)) as [];

/** Rethrows in the native modules' words, as an Error of the caller's realm. */
function likeNative<T>(work: () => T) {
  try {
    return work();
  } catch (error) {
    const { errcode, message } = error as { errcode?: number; message: string };
    throw new Error(errcode ? `Error code ${errcode & 0xff}: ${message}` : message);
  }
}

class NativeDatabase {
  connection!: DatabaseSync;
  lastWrite!: StatementSync;

  constructor(private readonly location: string) {}

  async initAsync() {
    const inMemory = this.location === ':memory:';
    this.connection = likeNative(
      () =>
        new sqlite.DatabaseSync(inMemory ? this.location : databaseFile(this.location), {
          enableForeignKeyConstraints: false,
        }),
    );
    if (!inMemory) fileConnections.add(this.connection);
  }

  announce(sql: string, params: unknown[]) {
    for (const listener of statementListeners) {
      listener({ sql, params, connection: this.connection });
    }
  }

  async execAsync(sql: string) {
    this.announce(sql, []);
    likeNative(() => this.connection.exec(sql));
  }

  async prepareAsync(target: NativeStatement, sql: string) {
    target.sql = sql;
    target.statement = likeNative(() => this.connection.prepare(sql));
    target.statement.setReturnArrays(true);
    return target;
  }

  async isInTransactionAsync() {
    return this.connection.isTransaction;
  }

  async closeAsync() {
    if (this.connection.isOpen) this.connection.close();
    fileConnections.delete(this.connection);
  }
}

class NativeStatement {
  sql = '';
  statement?: StatementSync;
  private rows: unknown[][] = [];

  private prepared() {
    if (!this.statement) throw new Error('Access to closed resource');
    return this.statement;
  }

  async runAsync(database: NativeDatabase, values: object, blobs: object, positional: boolean) {
    const bound = { ...values, ...blobs };
    const params = positional ? Object.values(bound) : [bound];
    database.announce(this.sql, params);
    const rows = likeNative(() => this.prepared().all(...toBindings(params)));
    this.rows = Array.from(rows as unknown as unknown[][], (row) => [...row]);
    database.lastWrite ??= database.connection.prepare(
      'select last_insert_rowid() as lastInsertRowId, changes() as changes',
    );
    return { ...database.lastWrite.get(), firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async resetAsync() {
    this.rows = [];
  }

  async getColumnNamesAsync() {
    return Array.from(this.prepared().columns(), (column) => column.name);
  }

  async finalizeAsync() {
    this.statement = undefined;
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(location: string) {
    rmSync(databaseFile(location));
  },
};
