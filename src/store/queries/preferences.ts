import { asc, eq } from 'drizzle-orm';

import type { Occasion } from '@/domain/model';
import { readSettings, type Settings } from '@/domain/settings';

import type { Db } from '../driver';
import { deviceState, occasions, settings } from '../schema';

export async function getSettings(db: Db): Promise<Settings> {
  return readSettings(await db.select().from(settings));
}

export async function listOccasions(db: Db): Promise<Occasion[]> {
  return db.select().from(occasions).orderBy(asc(occasions.sort), asc(occasions.label));
}

/** Null if nothing was stored. Whoever owns the key checks the value's shape. */
export async function getDeviceState(db: Db, key: string): Promise<unknown> {
  const row = await db.select().from(deviceState).where(eq(deviceState.key, key)).get();
  return row?.value ?? null;
}
