import type { SQL } from 'drizzle-orm';

import type { Db } from '../driver';

/** Runs a query whose one value is JSON, so that a result crosses the bridge as one string. */
export async function readJson<Result>(db: Db, query: SQL): Promise<Result> {
  const [json] = await db.get<[string]>(query);
  return JSON.parse(json) as Result;
}
