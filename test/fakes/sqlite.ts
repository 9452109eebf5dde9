import { copyFileSync } from 'node:fs';
import {
  databaseFile,
  type ExecutedStatement,
  removeDatabaseFiles,
  statementListeners,
  toBindings,
} from '../node-sqlite';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../node-sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

afterEach(() => {
  statementListeners.clear();
  removeDatabaseFiles();
});

/** Makes a copy of `file` the database that `name` opens. */
export function seedDatabase(name: string, file: string) {
  copyFileSync(file, databaseFile(name));
}

/** An array that receives every statement run from now to the end of the test. */
export function recordStatements() {
  const statements: ExecutedStatement[] = [];
  statementListeners.add((statement) => statements.push(statement));
  return statements;
}

/** The lines of SQLite's plan for a recorded statement. */
export function queryPlan({ connection, sql, params }: ExecutedStatement) {
  const steps = connection.prepare(`explain query plan ${sql}`).all(...toBindings(params));
  return Array.from(steps, (step) => String(step.detail));
}

/**
 * Fails the nth statement from now (1 is the next) as a full disk does. `matching` counts only
 * some statements. With `rollBack`, SQLite abandons the transaction by itself, as it may.
 */
export function failStatement(nth: number, { matching = /^/, rollBack = false } = {}) {
  let seen = 0;
  const fault = { fired: false, cancel: () => void statementListeners.delete(listener) };
  function listener({ sql, connection }: ExecutedStatement) {
    if (!matching.test(sql) || ++seen < nth) return;
    fault.fired = true;
    fault.cancel();
    if (rollBack && connection.isTransaction) connection.exec('rollback');
    throw new Error('Error code 13: database or disk is full');
  }
  statementListeners.add(listener);
  return fault;
}
