import { readBackup, writeBackup, type Backup } from '@/domain/backup/backup-file';
import type { BackupMark } from '@/domain/backup/backup-log';
import { zonedInstantText } from '@/domain/days';
import { balancesBetween, type BalanceChange } from '@/domain/merge/balances';
import {
  differencesBetween,
  namerOf,
  type Differences,
  type RecordName,
} from '@/domain/merge/differences';
import { KEEP_EVERYTHING, planMerge, type MergeChoices, type MergePlan } from '@/domain/merge/plan';
import type { Dataset } from '@/domain/model';
import { share, type OnProgress } from '@/domain/progress';
import { RuleError } from '@/domain/rule-error';
import { deviceZone as zone, now } from '@/platform/clock';
import type { FileLabel } from '@/platform/file-types';
import { sha256 } from '@/platform/hash';
import { newId } from '@/platform/ids';
import { readUndoCopy } from '@/store/commands/undo';
import { getBackupLog, readDatasetWatched } from '@/store/queries/backup';
import type { Store } from '@/store/store';

/** Puts `message` in place of any error that was not written for the person. */
export function explainFailure<Result>(work: Promise<Result>, message: string): Promise<Result> {
  return work.catch((error: unknown) => {
    throw error instanceof RuleError ? error : new RuleError(message);
  });
}

/** Waits for a picker to close. A failure is left for the job that follows to report. */
export function isCancelled(picking: Promise<unknown>): Promise<boolean> {
  return picking.then(
    (picked) => picked === null,
    () => false,
  );
}

/** Named to the second, because iOS won't write over a file in a chosen folder. */
export function backupFileLabel(): FileLabel {
  const clock = zonedInstantText(now(), zone.offsetAt(now())).slice(0, 19);
  const name = `fragrance-backup-${clock.replace('T', '-').replace(/:/g, '')}.json`;
  return { name, mimeType: 'application/json' };
}

export async function takeBackup(
  store: Store,
  onProgress: OnProgress,
): Promise<{ text: string; mark: BackupMark }> {
  const { data, mark } = await store.read(async (db) => ({
    mark: { takenAt: now(), changes: (await getBackupLog(db)).changes },
    data: await readDatasetWatched(db, share(onProgress, 0, 0.4)),
  }));
  const tools = { sha256, zone, onProgress: share(onProgress, 0.4, 0.95) };
  return { text: await writeBackup(data, mark.takenAt, tools), mark };
}

export interface RestorePreview {
  backup: Backup;
  device: Dataset;
  /** The backup against this device. */
  differences: Differences;
  plan: MergePlan;
  nameOf(id: string): RecordName;
}

export function planAgain(
  { device, backup }: Pick<RestorePreview, 'device' | 'backup'>,
  deleted: MergeChoices['deleted'],
  onProgress: OnProgress,
): Promise<MergePlan> {
  const moment = { now: now(), zone, newId };
  return planMerge({ device, backup: backup.data }, deleted, moment, onProgress);
}

export async function previewRestore(
  store: Store,
  file: Uint8Array,
  onProgress: OnProgress,
): Promise<RestorePreview> {
  const backup = await readBackup(file, { sha256, zone, onProgress: share(onProgress, 0, 0.55) });
  const device = await store.read((db) => readDatasetWatched(db, share(onProgress, 0.55, 0.8)));
  const { deleted } = KEEP_EVERYTHING;
  const plan = await planAgain({ device, backup }, deleted, share(onProgress, 0.8, 0.95));
  await onProgress(0.95);
  const differences = differencesBetween(device, backup.data);
  return { backup, device, plan, differences, nameOf: namerOf(device, backup.data) };
}

export interface UndoPreview {
  copy: Dataset;
  /** The present data against the copy. */
  since: Differences;
  balances: BalanceChange[];
  nameOf(id: string): RecordName;
}

export async function previewUndo(
  store: Store,
  copyId: number,
  onProgress: OnProgress,
): Promise<UndoPreview> {
  const copy = await readUndoCopy(store, copyId, zone, share(onProgress, 0, 0.65));
  const present = await store.read((db) => readDatasetWatched(db, share(onProgress, 0.65, 0.95)));
  return {
    copy,
    since: differencesBetween(copy, present),
    balances: balancesBetween(present, copy),
    nameOf: namerOf(present, copy),
  };
}
