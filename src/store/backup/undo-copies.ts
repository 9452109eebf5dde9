import { asc, desc, eq, sql } from 'drizzle-orm';

import { readBackup } from '@/domain/backup/backup-file';
import { standingOf, type Standing } from '@/domain/backup/backup-log';
import { encodeData } from '@/domain/backup/encode';
import { seal } from '@/domain/backup/envelope';
import type { Dataset, Instant } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext, Zone } from '@/domain/time/command-context';
import { joinBytes, utf8, type Bytes } from '@/lib/bytes';
import { counter, progressBetween, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import { sha256 } from '@/platform/hash';

import type { Db } from '../db/driver';
import { undoCopies, undoCopyParts } from '../db/schema';
import type { Store } from '../db/store';
import { getBackupLog } from './backup-log';

const COPIES_KEPT = 5;
const PART_BYTES = 250_000;

export type UndoableAction = 'merge' | 'replace' | 'import' | 'undo';

interface CopySummary {
  /** What was about to be done. */
  action: UndoableAction;
  fragrances: number;
  wears: number;
  /** How well the data was backed up. Copies from before this was noted lack it. */
  standing?: Standing;
}

interface UndoCopy extends CopySummary {
  id: number;
  createdAt: Instant;
}

/** Newest first. */
export async function listUndoCopies(db: Db): Promise<UndoCopy[]> {
  const rows = await db.select().from(undoCopies).orderBy(desc(undoCopies.id));
  return rows.map(({ summary, ...copy }) => ({ ...copy, ...(summary as CopySummary) }));
}

/** A part at a time, so that no result is too large for the bridge. */
async function readCopyParts(db: Db, copyId: number): Promise<Bytes[]> {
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

/** A part is stored as text, so it may not end inside a character. */
function* partsOf(pieces: Bytes[]): Generator<Bytes> {
  for (const piece of pieces) {
    for (let start = 0, end = 0; start < piece.length; start = end) {
      end = start + PART_BYTES;
      while ((piece[end] ?? 0) >> 6 === 0b10) end++;
      yield piece.slice(start, end);
    }
  }
}

/**
 * A copy is the text of a backup file, which every later release can read. It skips a backup's
 * checks, because Replace must be able to rescue a database that would fail them.
 */
export async function keepCopy(
  tx: Db,
  data: Dataset,
  { action, createdAt }: { action: UndoableAction; createdAt: Instant },
  onProgress: OnProgress,
): Promise<number> {
  const json = await paced(encodeData(data), progressBetween(onProgress, 0, 0.5));
  await onProgress(0.5);
  const pieces = await seal(json, createdAt, sha256);
  await tx.delete(undoCopies).where(sql`
    id not in (select id from undo_copies order by id desc limit ${COPIES_KEPT - 1})`);
  const summary: CopySummary = {
    action,
    fragrances: data.fragrances.length,
    wears: data.wears.length,
    standing: standingOf(await getBackupLog(tx)),
  };
  const [copy] = await tx.insert(undoCopies).values({ createdAt, summary }).returning();
  const onStored = counter(progressBetween(onProgress, 0.6, 1), json.length);
  for (const part of partsOf(pieces)) {
    await tx.run(sql`
      insert into undo_copy_parts (copyId, content) values (${copy!.id}, cast(${part} as text))`);
    await onStored(part.length);
  }
  return copy!.id;
}

/** The log of a large write would be replayed at each launch, so it is emptied afterwards. */
export async function writeInBulk<Result>(
  store: Store,
  command: (tx: Db, context: CommandContext) => Promise<Result>,
): Promise<Result> {
  const result = await store.write(command);
  await store.checkpoint();
  return result;
}

export interface OpenedCopy extends UndoCopy {
  data: Dataset;
}

export async function readUndoCopy(
  store: Store,
  copyId: number,
  zone: Zone,
  onProgress?: OnProgress,
): Promise<OpenedCopy> {
  const { parts, copies } = await store.read(async (db) => ({
    parts: await readCopyParts(db, copyId),
    copies: await listUndoCopies(db),
  }));
  const file = await paced(joinBytes(parts.splice(0)), onProgress);
  const { data } = await readBackup(file, { sha256, zone, onProgress });
  return { ...copies.find(({ id }) => id === copyId)!, data };
}
