import { eq, sql } from 'drizzle-orm';

import type { Amount, Instant, LedgerEntry } from '@/domain/model';
import type { Dose } from '@/domain/tidy/doses';
import type { Ledgered } from '@/domain/tidy/duplicate';
import type { Edit } from '@/domain/tidy/edits';

import type { Db } from '../db/driver';
import { deviceState } from '../db/schema';
import { getDeviceState, putDeviceState } from '../settings/device-state';

const KEY = 'lastTidying';

export interface MovedWear {
  id: string;
  before: Dose[];
  /** The `usageKey` that the move left it with. */
  after: string;
}

export interface Moved {
  fromId: string;
  toId: string;
  at: Instant;
  wears: MovedWear[];
  /** The levels that followed the move, and by how much. */
  restated: { levelId: string; shift: Amount }[];
  /** Of a merge: the record that went, as it was without its wears, and what was taken from it. */
  duplicate?: Ledgered & { deletedAt: Instant; facts: LedgerEntry[] };
}

/** All that it takes to undo one step of tidying. */
export interface TidyStep {
  /** What was done, as a sentence. */
  summary: string;
  edits: Edit[];
  tag?: { from: string; to: string; merged: boolean; pinned: boolean };
  moved?: Moved;
}

export function keepStep(tx: Db, step: TidyStep): Promise<void> {
  return putDeviceState(tx, KEY, step);
}

export async function readStep(db: Db): Promise<TidyStep | null> {
  return (await getDeviceState(db, KEY)) as TidyStep | null;
}

export async function forgetStep(tx: Db): Promise<void> {
  await tx.delete(deviceState).where(eq(deviceState.key, KEY));
}

/** Null if there is nothing to undo. */
export async function getStepSummary(db: Db): Promise<string | null> {
  const [row] = await db.values<[string]>(
    sql`select value->>'summary' from ${deviceState} where key = ${KEY}`,
  );
  return row?.[0] ?? null;
}
