import { asc, desc, eq, sql } from 'drizzle-orm';

import { readBackupLog, reminderReason, type BackupLog } from '@/domain/backup/backup-log';
import type { Dataset, Instant } from '@/domain/model';
import { counter, type OnProgress } from '@/domain/progress';
import { RuleError } from '@/domain/rule-error';
import { now } from '@/platform/clock';

import type { Db } from '../driver';
import { undoCopies, undoCopyParts } from '../schema';
import { BACKUP_LOG } from '../unsaved-changes';
import { readDataset } from './dataset';
import { getDeviceState } from './preferences';

export async function getBackupLog(db: Db): Promise<BackupLog> {
  return readBackupLog(await getDeviceState(db, BACKUP_LOG));
}

/** It takes the day only so that a screen left open asks again on the next one. */
export async function getReminder(db: Db, _today: string): Promise<'import' | 'time' | null> {
  return reminderReason(await getBackupLog(db), now());
}

export async function readDatasetWatched(db: Db, onProgress: OnProgress): Promise<Dataset> {
  const [rows] = await db.get<[number]>(sql`
    select (select count(*) from fragrances) + (select count(*) from ledger_entries)
      + (select count(*) from wears)`);
  return readDataset(db, counter(onProgress, rows));
}

export type UndoableAction = 'merge' | 'replace' | 'import' | 'undo';

export interface CopySummary {
  /** What was about to be done. */
  action: UndoableAction;
  fragrances: number;
  wears: number;
}

export interface UndoCopy extends CopySummary {
  id: number;
  createdAt: Instant;
}

/** Newest first. */
export async function listUndoCopies(db: Db): Promise<UndoCopy[]> {
  const rows = await db.select().from(undoCopies).orderBy(desc(undoCopies.id));
  return rows.map(({ summary, ...copy }) => ({ ...copy, ...(summary as CopySummary) }));
}

/** A part at a time, so that no result is too large for the bridge. */
export async function readCopyText(db: Db, copyId: number): Promise<string> {
  const { id, content } = undoCopyParts;
  const parts = await db
    .select({ id })
    .from(undoCopyParts)
    .where(eq(undoCopyParts.copyId, copyId))
    .orderBy(asc(id));
  if (parts.length === 0) throw new RuleError('This copy is no longer kept. Nothing was changed.');
  const texts: string[] = [];
  for (const part of parts) {
    const row = await db.select({ content }).from(undoCopyParts).where(eq(id, part.id)).get();
    texts.push(row!.content);
  }
  return texts.join('');
}
