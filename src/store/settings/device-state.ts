import { eq, sql } from 'drizzle-orm';

import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { deviceState } from '../db/schema';
import type { Store } from '../db/store';

const stateByKey = prepared((db) =>
  db
    .select()
    .from(deviceState)
    .where(eq(deviceState.key, sql.placeholder('key'))),
);

/** Null if nothing was stored. Whoever owns the key checks the value's shape. */
export async function getDeviceState(db: Db, key: string): Promise<unknown> {
  const row = await stateByKey(db).get({ key });
  return row?.value ?? null;
}

export async function putDeviceState(
  tx: Db,
  key: string,
  value: NonNullable<unknown>,
): Promise<void> {
  await tx
    .insert(deviceState)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceState.key, set: { value } });
}

/** For a choice that belongs to this device, such as a list's order. No backup holds it. */
export function rememberOnDevice(
  store: Store,
  key: string,
  value: NonNullable<unknown>,
): Promise<void> {
  return store.write((tx) => putDeviceState(tx, key, value));
}
