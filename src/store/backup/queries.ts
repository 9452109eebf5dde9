import { asc, desc, eq } from 'drizzle-orm';

import {
  readBackupLog,
  reminderReason,
  type BackupLog,
  type ReminderReason,
  type Standing,
} from '@/domain/backup/backup-log';
import type { Instant } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { utf8, type Bytes } from '@/lib/bytes';
import { now } from '@/platform/time/clock';

import type { Db } from '../db/driver';
import { undoCopies, undoCopyParts } from '../db/schema';
import { BACKUP_LOG } from '../db/unsaved-changes';
import { getDeviceState } from '../settings/queries';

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

export type UndoableAction = 'merge' | 'replace' | 'import' | 'undo';

export interface CopySummary {
  /** What was about to be done. */
  action: UndoableAction;
  fragrances: number;
  wears: number;
  /** How well the data was backed up. Copies from before this was noted lack it. */
  standing?: Standing;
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
export async function readCopyParts(db: Db, copyId: number): Promise<Bytes[]> {
  const { id, content } = undoCopyParts;
  const parts = await db
    .select({ id })
    .from(undoCopyParts)
    .where(eq(undoCopyParts.copyId, copyId))
    .orderBy(asc(id));
  if (parts.length === 0) throw new RuleError('This copy is no longer kept. Nothing was changed.');
  const pieces: Bytes[] = [];
  for (const part of parts) {
    const row = await db.select({ content }).from(undoCopyParts).where(eq(id, part.id)).get();
    pieces.push(utf8(row!.content));
  }
  return pieces;
}
