import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import type { Changes } from '@/domain/model';
import { deviceZone } from '@/platform/time/clock';
import { applyChanges } from '@/store/db/apply-changes';
import { DATABASE_NAME, openStore } from '@/store/db/store';
import { databaseFile, removeDatabaseFiles } from './node-sqlite';

export { DATABASE_NAME };

/** Writes the database of a fresh install that has been given `records`, by the app's own code. */
export async function writeDatabase(records: Changes, target: string) {
  const name = `${randomUUID()}.db`;
  const store = await openStore(name, { now: Date.now, newId: randomUUID, zone: deviceZone });
  await store.write((tx) => applyChanges(tx, records));
  await store.close();
  copyFileSync(databaseFile(name), target);
  removeDatabaseFiles();
}
