import { sql } from 'drizzle-orm';

import { readBackup } from '@/domain/backup/backup-file';
import { LARGE_IMPORT } from '@/domain/backup/backup-log';
import { encodeData } from '@/domain/backup/encode';
import { seal } from '@/domain/backup/envelope';
import { countEdits, differencesBetween, type Differences } from '@/domain/merge/differences';
import type { Changes, Dataset, Instant } from '@/domain/model';
import type { Moment, Zone } from '@/domain/moment';
import { counter, share, unwatched, type OnProgress } from '@/domain/progress';
import { sha256 } from '@/platform/hash';

import { applyChanges, countRecords, eraseDataset } from '../apply-changes';
import type { Db } from '../driver';
import {
  readCopyText,
  readDatasetWatched,
  type CopySummary,
  type UndoableAction,
} from '../queries/backup';
import { undoCopies, undoCopyParts } from '../schema';
import type { Store } from '../store';
import { addUnsavedChanges, countChanges } from '../unsaved-changes';
import { updateBackupLog } from './backup-log';

const COPIES_KEPT = 5;
const PART_LENGTH = 250_000;

/** SQLite would spoil a part that ends in half of a surrogate pair. */
function partEnd(text: string, start: number): number {
  const end = start + PART_LENGTH;
  return /[\uD800-\uDBFF]/.test(text.charAt(end - 1)) ? end + 1 : end;
}

/**
 * A copy is the text of a backup file, which every later release can read. It skips a backup's
 * checks, because Replace must be able to rescue a database that would fail them.
 */
async function keepCopy(
  tx: Db,
  data: Dataset,
  { action, createdAt }: { action: UndoableAction; createdAt: Instant },
  onProgress: OnProgress,
): Promise<number> {
  const { json } = await encodeData(data, share(onProgress, 0, 0.6));
  const text = await seal(json, createdAt, sha256);
  await tx.delete(undoCopies).where(sql`
    id not in (select id from undo_copies order by id desc limit ${COPIES_KEPT - 1})`);
  const { fragrances, wears } = data;
  const summary: CopySummary = { action, fragrances: fragrances.length, wears: wears.length };
  const [copy] = await tx.insert(undoCopies).values({ createdAt, summary }).returning();
  for (let start = 0; start < text.length; start = partEnd(text, start)) {
    const content = text.slice(start, partEnd(text, start));
    await tx.insert(undoCopyParts).values({ copyId: copy!.id, content });
    await onProgress(0.6 + (0.4 * start) / text.length);
  }
  return copy!.id;
}

/** The log of a large write would be replayed at each launch, so it is emptied afterwards. */
async function writeInBulk<Result>(
  store: Store,
  command: (tx: Db, moment: Moment) => Promise<Result>,
): Promise<Result> {
  const result = await store.write(command);
  await store.checkpoint();
  return result;
}

export interface UndoableChange {
  action: UndoableAction;
  /** Runs inside the transaction, on the data as it is then. */
  plan(current: Dataset, moment: Moment): Changes | Promise<Changes>;
  onProgress?: OnProgress;
}

/** Keeps a copy of the data and changes it, in one transaction. Returns the copy's id. */
export function changeWithUndo(store: Store, change: UndoableChange): Promise<number> {
  const { action, plan, onProgress = unwatched } = change;
  return writeInBulk(store, async (tx, moment) => {
    const current = await readDatasetWatched(tx, share(onProgress, 0, 0.2));
    const changes = await plan(current, moment);
    const stamp = { action, createdAt: moment.now };
    const copyId = await keepCopy(tx, current, stamp, share(onProgress, 0.3, 0.5));
    await applyChanges(tx, changes, counter(share(onProgress, 0.5, 1), countRecords(changes)));
    if (action === 'import' && countChanges(changes) >= LARGE_IMPORT) {
      await updateBackupLog(tx, (log) => ({ ...log, importedChanges: log.changes }));
    }
    return copyId;
  });
}

export interface RestoreOutcome {
  /** The copy of the data as it was before. */
  copyId: number;
  differences: Differences;
}

/** Keeps a copy of the data and puts `data` in its place, in one transaction. */
export function replaceWithUndo(
  store: Store,
  action: UndoableAction,
  data: Dataset,
  onProgress: OnProgress = unwatched,
): Promise<RestoreOutcome> {
  return writeInBulk(store, async (tx, { now: createdAt }) => {
    const current = await readDatasetWatched(tx, share(onProgress, 0, 0.2));
    const differences = differencesBetween(current, data);
    const copyId = await keepCopy(tx, current, { action, createdAt }, share(onProgress, 0.2, 0.4));
    await eraseDataset(tx);
    await applyChanges(tx, data, counter(share(onProgress, 0.45, 1), countRecords(data)));
    // Every record was written and counted, but only those that differ are changes.
    await addUnsavedChanges(tx, countEdits(differences) - countChanges(data));
    // The import that the reminder speaks of may be what was just undone.
    await updateBackupLog(tx, (log) => ({ ...log, importedChanges: 0 }));
    return { copyId, differences };
  });
}

export async function readUndoCopy(
  store: Store,
  copyId: number,
  zone: Zone,
  onProgress?: OnProgress,
): Promise<Dataset> {
  const text = await store.read((db) => readCopyText(db, copyId));
  return (await readBackup(text, { sha256, zone, onProgress })).data;
}
