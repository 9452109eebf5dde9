import * as z from 'zod';

import { DAY } from '../time/days';
import type { Instant } from '../model';

const REMINDER_DELAY = 30 * DAY;
/** Well inside the week after which Safari erases a site that has not been visited. */
const AT_RISK_DELAY = 3 * DAY;
const FIRST_SITTING_CHANGES = 10;
/** Fragrances and wears: about as many as a person would hate to mend a second time. */
export const LARGE_IMPORT = 25;

/** What this device knows of its backups. `changes` only ever counts up. */
const backupLog = z.object({
  changes: z.number().catch(0),
  /** What `changes` was at the last backup. */
  savedChanges: z.number().catch(0),
  unsavedSince: z.number().catch(0),
  lastBackupAt: z.number().nullable().catch(null),
  /** What `changes` was after the last large import. */
  importedChanges: z.number().catch(0),
  dismissedAt: z.number().catch(0),
});

export type BackupLog = z.output<typeof backupLog>;

/** The moment that a backup holds. */
export interface BackupMark {
  takenAt: Instant;
  changes: number;
}

export function readBackupLog(stored: unknown): BackupLog {
  return backupLog.parse(stored ?? {});
}

export function unsavedChanges({ changes, savedChanges }: BackupLog): number {
  return Math.max(0, changes - savedChanges);
}

/** What changed while the share sheet was open is still unsaved. */
export function afterBackup(log: BackupLog, { takenAt, changes }: BackupMark): BackupLog {
  return { ...log, savedChanges: changes, unsavedSince: takenAt, lastBackupAt: takenAt };
}

/** How far some data is from a backup file. */
export interface Standing {
  lastBackupAt: Instant | null;
  unsaved: number;
  unsavedSince: Instant;
}

export function standingOf(log: BackupLog): Standing {
  const { lastBackupAt, unsavedSince } = log;
  return { lastBackupAt, unsavedSince, unsaved: unsavedChanges(log) };
}

/** Counts from the other file, if the data is nearer to it than to the last backup. */
export function withNearerBackup(log: BackupLog, { unsaved, ...other }: Standing): BackupLog {
  if (unsaved >= unsavedChanges(log)) return log;
  return { ...log, ...other, savedChanges: log.changes - unsaved };
}

export function afterDismissal(log: BackupLog, now: Instant): BackupLog {
  return { ...log, importedChanges: 0, dismissedAt: now };
}

export type ReminderReason = 'import' | 'storage' | 'time';

/** `atRisk`: the browser has not agreed to keep the data. */
export function reminderReason(
  log: BackupLog,
  now: Instant,
  atRisk = false,
): ReminderReason | null {
  if (unsavedChanges(log) === 0) return null;
  if (log.importedChanges > log.savedChanges) return 'import';
  const waited = now - Math.max(log.unsavedSince, log.dismissedAt);
  if (!atRisk) return waited >= REMINDER_DELAY ? 'time' : null;
  const neverTold = log.lastBackupAt === null && log.dismissedAt === 0;
  const due = waited >= AT_RISK_DELAY || (neverTold && log.changes >= FIRST_SITTING_CHANGES);
  return due ? 'storage' : null;
}
