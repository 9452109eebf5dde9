import {
  afterBackup,
  afterDismissal,
  type BackupLog,
  type BackupMark,
} from '@/domain/backup/backup-log';

import type { Db } from '../db/driver';
import type { Store } from '../db/store';
import { BACKUP_LOG } from '../db/unsaved-changes';
import { putDeviceState } from '../settings/commands';
import { getBackupLog } from './queries';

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
