import type { Db } from '../driver';

export interface Prepared<Row> {
  all(placeholders?: Record<string, unknown>): Promise<Row[]>;
}

/** For a query that every change runs: drizzle takes longer to build it than SQLite to answer. */
export function prepared<Query>(build: (db: Db) => { prepare(): Query }): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db).prepare());
    return built.get(db)!;
  };
}
