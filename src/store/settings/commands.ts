import { eq } from 'drizzle-orm';

import type { Changes } from '@/domain/model';
import {
  planAdding,
  planMoving,
  planRemoving,
  planRenaming,
  type OccasionList,
} from '@/domain/occasions';
import { settingText, type SettingKey, type Settings } from '@/domain/settings';
import { nextStamp } from '@/domain/time/command-context';

import { applyChanges } from '../db/apply-changes';
import { occasions, settings, tombstones } from '../db/schema';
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

function changeOccasions(store: Store, plan: (list: OccasionList) => Changes): Promise<void> {
  return store.write(async (tx, { now }) => {
    const stored = await tx.select().from(occasions);
    const removed = await tx.select().from(tombstones).where(eq(tombstones.kind, 'occasion'));
    await applyChanges(tx, plan({ occasions: stored, tombstones: removed, now }));
  });
}

export function addOccasion(store: Store, label: string): Promise<void> {
  return changeOccasions(store, (list) => planAdding(list, label));
}

export function renameOccasion(store: Store, id: string, label: string): Promise<void> {
  return changeOccasions(store, (list) => planRenaming(list, id, label));
}

export function moveOccasion(store: Store, id: string, by: 1 | -1): Promise<void> {
  return changeOccasions(store, (list) => planMoving(list, id, by));
}

export function removeOccasion(store: Store, id: string): Promise<void> {
  return changeOccasions(store, (list) => planRemoving(list, id));
}
