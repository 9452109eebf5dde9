import type { Backup } from '@/domain/backup/backup-file';
import { withNearerBackup, type BackupLog } from '@/domain/backup/backup-log';
import {
  areIdentical,
  countEdits,
  differencesBetween,
  type Differences,
} from '@/domain/backup/merge/differences';
import {
  outcomeOfPlan,
  planMerge,
  type MergeChoices,
  type MergePlan,
} from '@/domain/backup/merge/plan';
import type { Dataset, Instant } from '@/domain/model';
import { counter, progressBetween, unwatched, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';

import { countRecords, eraseDataset, writeRecords } from '../db/apply-changes';
import { noteEffects } from '../db/effects';
import type { Store } from '../db/store';
import { addUnsavedChanges } from '../db/unsaved-changes';
import { forgetStep } from '../tidy/last-step';
import { updateBackupLog } from './backup-log';
import { readSnapshot, type Snapshot } from './dataset';
import { refuseIfTooLarge } from './size-limit';
import { keepCopy, writeInBulk, type OpenedCopy, type UndoableAction } from './undo-copies';

type BackupFile = Pick<Backup, 'createdAt' | 'data'>;

export interface RestoreOutcome {
  /** The copy of the data as it was before. Null where there is nothing to undo. */
  copyId: number | null;
  differences: Differences;
}

interface RestoreOptions<Preview = object> {
  /** What a preview has read and worked out. It is used unless something was written since. */
  previewed?: Preview & { snapshot: Snapshot };
  onProgress?: OnProgress;
}

/** What came from a backup file is backed up in that file. `unsaved` is what the file lacks. */
function countingFrom(file: BackupFile, unsaved: number, now: Instant, log: BackupLog): BackupLog {
  const lastBackupAt = Math.min(file.createdAt, now);
  return withNearerBackup(log, { lastBackupAt, unsaved, unsavedSince: log.unsavedSince });
}

/** `previewed.plan` must have been made for the same `deleted`. */
export function mergeBackup(
  store: Store,
  backup: BackupFile,
  { deleted, keepLevels }: MergeChoices,
  { previewed, onProgress = unwatched }: RestoreOptions<{ plan: MergePlan }> = {},
): Promise<RestoreOutcome> {
  return writeInBulk(store, async (tx, context) => {
    const share = (from: number, to: number): OnProgress => progressBetween(onProgress, from, to);
    const snapshot = await readSnapshot(tx, share(0, 0.05), previewed?.snapshot);
    const device = snapshot.data;
    const planning = planMerge({ device, backup: backup.data }, deleted, context);
    const plan =
      snapshot === previewed?.snapshot ? previewed.plan : await paced(planning, share(0.05, 0.1));
    const comparing = outcomeOfPlan(plan, { device, backup: backup.data }, keepLevels, context);
    const { changes, differences, edits, beyondBackup } = await paced(comparing, share(0.1, 0.2));

    // A tombstone for a record that this device never had leaves nothing to undo.
    const undoable = edits > 0 || countRecords(changes) > changes.tombstones.length;
    const stamp = { action: 'merge', createdAt: context.now } as const;
    const copyId = undoable ? await keepCopy(tx, device, stamp, share(0.2, 0.4)) : null;
    await writeRecords(tx, changes, counter(share(0.4, 1), countRecords(changes)));
    if (copyId !== null) await refuseIfTooLarge(tx, 'merge', copyId, changes);
    await addUnsavedChanges(tx, edits);
    // An old file that brought nothing doesn't take the place of the last backup.
    if (edits > 0 || beyondBackup === 0) {
      await updateBackupLog(tx, (log) => countingFrom(backup, beyondBackup, context.now, log));
    }
    return { copyId, differences };
  });
}

interface Replacement {
  action: UndoableAction;
  data: Dataset;
  /** Says how well `data` is backed up, given a log that counts each difference as a change. */
  recount(log: BackupLog, now: Instant): BackupLog;
}

/** Keeps a copy of the data and puts other data in its place, in one transaction. */
function replace(
  store: Store,
  { action, data, recount }: Replacement,
  { previewed, onProgress = unwatched }: RestoreOptions,
): Promise<RestoreOutcome> {
  return writeInBulk(store, async (tx, { now }) => {
    const share = (from: number, to: number): OnProgress => progressBetween(onProgress, from, to);
    const { data: current } = await readSnapshot(tx, share(0, 0.1), previewed?.snapshot);
    const comparing = share(0.1, 0.1);
    const differences = await paced(differencesBetween(current, data), comparing);
    noteEffects(tx, { replacedAll: true });
    await forgetStep(tx);
    let copyId = null;
    if (!(await paced(areIdentical(current, data), comparing))) {
      copyId = await keepCopy(tx, current, { action, createdAt: now }, share(0.1, 0.3));
      await eraseDataset(tx);
      await writeRecords(tx, data, counter(share(0.35, 1), countRecords(data)));
      await addUnsavedChanges(tx, countEdits(differences));
    }
    // The import that the reminder speaks of may be what was just undone.
    await updateBackupLog(tx, (log) => ({ ...recount(log, now), importedChanges: 0 }));
    return { copyId, differences };
  });
}

export function replaceWithBackup(
  store: Store,
  backup: BackupFile,
  options: RestoreOptions = {},
): Promise<RestoreOutcome> {
  const recount: Replacement['recount'] = (log, now) => countingFrom(backup, 0, now, log);
  return replace(store, { action: 'replace', data: backup.data, recount }, options);
}

/** The present data is copied first, so this can be undone too. */
export function bringBackCopy(
  store: Store,
  { data, standing, createdAt }: OpenedCopy,
  options: RestoreOptions = {},
): Promise<RestoreOutcome> {
  // The data is as well backed up as it was then, but a backup made since stays the last one.
  const recount: Replacement['recount'] = (log) =>
    standing && (log.lastBackupAt ?? 0) <= createdAt ? withNearerBackup(log, standing) : log;
  return replace(store, { action: 'undo', data, recount }, options);
}
