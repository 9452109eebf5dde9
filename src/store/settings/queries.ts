import { eq, sql } from 'drizzle-orm';

import type { Occasion } from '@/domain/model';
import { listed } from '@/domain/occasions';
import { readSettings, type Settings } from '@/domain/settings';

import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { deviceState, occasions, settings } from '../db/schema';

const allSettings = prepared((db) => db.select().from(settings));
const allOccasions = prepared((db) => db.select().from(occasions));
const stateByKey = prepared((db) =>
  db
    .select()
    .from(deviceState)
    .where(eq(deviceState.key, sql.placeholder('key'))),
);

export async function getSettings(db: Db): Promise<Settings> {
  return readSettings(await allSettings(db).all());
}

export async function listOccasions(db: Db): Promise<Occasion[]> {
  return listed(await allOccasions(db).all());
}

/** Null if nothing was stored. Whoever owns the key checks the value's shape. */
export async function getDeviceState(db: Db, key: string): Promise<unknown> {
  const row = await stateByKey(db).get({ key });
  return row?.value ?? null;
}
