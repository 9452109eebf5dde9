import {
  afterBackup,
  afterDismissal,
  readBackupLog,
  reminderReason,
  type BackupLog,
  type BackupMark,
  type ReminderReason,
} from '@/domain/backup/backup-log';
import { now } from '@/platform/time/clock';

import type { Db } from '../db/driver';
import type { Store } from '../db/store';
import { BACKUP_LOG } from '../db/unsaved-changes';
import { getDeviceState, putDeviceState } from '../settings/device-state';

export async function getBackupLog(db: Db): Promise<BackupLog> {
  return readBackupLog(await getDeviceState(db, BACKUP_LOG));
}

/** It takes the day only so that a screen left open asks again on the next one. */
export async function getReminder(
  db: Db,
  _today: string,
  atRisk: boolean,
): Promise<ReminderReason | null> {
  return reminderReason(await getBackupLog(db), now(), atRisk);
}

export async function updateBackupLog(
  tx: Db,
  update: (log: BackupLog) => BackupLog,
): Promise<void> {
  await putDeviceState(tx, BACKUP_LOG, update(await getBackupLog(tx)));
}

/** Only for a file that was verified in its folder, or that the person says they saved. */
export function recordBackup(store: Store, mark: BackupMark): Promise<void> {
  return store.write((tx) => updateBackupLog(tx, (log) => afterBackup(log, mark)));
}

export function dismissReminder(store: Store): Promise<void> {
  return store.write((tx, { now }) => updateBackupLog(tx, (log) => afterDismissal(log, now)));
}
