import { eq } from 'drizzle-orm';

import { settingText, type SettingKey, type Settings } from '@/domain/settings';
import { nextStamp } from '@/domain/time/command-context';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import { deviceState, settings } from '../db/schema';
import type { Store } from '../db/store';

export function changeSetting<Key extends SettingKey>(
  store: Store,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return store.write(async (tx, { now }) => {
    const saved = await tx.select().from(settings).where(eq(settings.key, key)).get();
    const updatedAt = nextStamp(now, saved?.updatedAt);
    await applyChanges(tx, { settings: [{ key, value: settingText(key, value), updatedAt }] });
  });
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
