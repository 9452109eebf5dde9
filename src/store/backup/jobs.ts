import { readBackup, writeBackup, type Backup } from '@/domain/backup/backup-file';
import type { BackupMark } from '@/domain/backup/backup-log';
import { balancesBetween, type BalanceChange } from '@/domain/backup/merge/balances';
import { conflictsOf, type Conflicts } from '@/domain/backup/merge/conflicts';
import {
  differencesBetween,
  namerOf,
  type Differences,
  type RecordName,
} from '@/domain/backup/merge/differences';
import {
  KEEP_EVERYTHING,
  planMerge,
  type MergeChoices,
  type MergePlan,
} from '@/domain/backup/merge/plan';
import { zonedInstantText } from '@/domain/time/days';
import type { Bytes } from '@/lib/bytes';
import { progressBetween, type OnProgress } from '@/lib/progress';
import { paced, type Work } from '@/lib/work';
import { deviceZone as zone, now } from '@/platform/time/clock';
import type { FileLabel } from '@/platform/file-types';
import { sha256 } from '@/platform/hash';
import { newId } from '@/platform/ids';

import { getBackupLog } from './backup-log';
import { readSnapshot, type Snapshot } from './dataset';
import { readUndoCopy, type OpenedCopy } from './undo-copies';
import type { Store } from '../db/store';

/** Named to the second, because iOS won't write over a file in a chosen folder. */
export function backupFileLabel(): FileLabel {
  const clock = zonedInstantText(now(), zone.offsetAt(now())).slice(0, 19);
  const name = `fragrance-backup-${clock.replace('T', '-').replace(/:/g, '')}.json`;
  return { name, mimeType: 'application/json' };
}

export async function takeBackup(
  store: Store,
  onProgress: OnProgress,
): Promise<{ bytes: Bytes; mark: BackupMark }> {
  const { snapshot, mark } = await store.read(async (db) => ({
    mark: { takenAt: now(), changes: (await getBackupLog(db)).changes },
    snapshot: await readSnapshot(db, progressBetween(onProgress, 0, 0.4)),
  }));
  const tools = { sha256, zone, onProgress: progressBetween(onProgress, 0.4, 0.95) };
  return { bytes: await writeBackup(snapshot.data, mark.takenAt, tools), mark };
}

export interface RestorePreview {
  backup: Backup;
  /** This device's data. */
  snapshot: Snapshot;
  /** The backup against this device. */
  differences: Differences;
  plan: MergePlan;
  conflicts: Conflicts;
  nameOf(id: string): RecordName;
}

export function planAgain(
  { snapshot, backup }: Pick<RestorePreview, 'snapshot' | 'backup'>,
  deleted: MergeChoices['deleted'],
  onProgress: OnProgress,
): Promise<MergePlan> {
  const sides = { device: snapshot.data, backup: backup.data };
  return paced(planMerge(sides, deleted, { now: now(), zone, newId }), onProgress);
}

function* restorePreview(
  backup: Backup,
  snapshot: Snapshot,
  plan: MergePlan,
): Work<RestorePreview> {
  const differences = yield* differencesBetween(snapshot.data, backup.data);
  const sides = { device: snapshot.data, backup: backup.data };
  const conflicts = yield* conflictsOf(sides, plan, differences);
  const nameOf = yield* namerOf(snapshot.data, backup.data);
  return { backup, snapshot, plan, differences, conflicts, nameOf };
}

export async function previewRestore(
  store: Store,
  file: Uint8Array,
  onProgress: OnProgress,
): Promise<RestorePreview> {
  // SQLite reads on a thread of its own while the file is checked.
  const [backup, snapshot] = await Promise.all([
    readBackup(file, { sha256, zone, onProgress: progressBetween(onProgress, 0, 0.7) }),
    store.read((db) => readSnapshot(db)),
  ]);
  const { deleted } = KEEP_EVERYTHING;
  const plan = await planAgain(
    { snapshot, backup },
    deleted,
    progressBetween(onProgress, 0.7, 0.95),
  );
  return paced(restorePreview(backup, snapshot, plan), progressBetween(onProgress, 0.95, 1));
}

export interface UndoPreview {
  copy: OpenedCopy;
  /** The present data. */
  snapshot: Snapshot;
  /** The present data against the copy. */
  since: Differences;
  balances: BalanceChange[];
  nameOf(id: string): RecordName;
}

function* undoPreview(copy: OpenedCopy, snapshot: Snapshot): Work<UndoPreview> {
  return {
    copy,
    snapshot,
    since: yield* differencesBetween(copy.data, snapshot.data),
    balances: yield* balancesBetween(snapshot.data, copy.data),
    nameOf: yield* namerOf(snapshot.data, copy.data),
  };
}

export async function previewUndo(
  store: Store,
  copyId: number,
  onProgress: OnProgress,
): Promise<UndoPreview> {
  const copy = await readUndoCopy(store, copyId, zone, progressBetween(onProgress, 0, 0.6));
  const snapshot = await store.read((db) =>
    readSnapshot(db, progressBetween(onProgress, 0.6, 0.9)),
  );
  return paced(undoPreview(copy, snapshot), progressBetween(onProgress, 0.9, 1));
}
