import { sql } from 'drizzle-orm';

import {
  measuredSpan,
  trueRate,
  type MeasuredSpan,
  type TrueRate,
} from '@/domain/ledger/true-rate';
import type { Day, LedgerEntry } from '@/domain/model';
import { addDays, dayAsUtc } from '@/domain/time/days';

import type { Db } from '../db/driver';
import { readStatements } from '../db/statements';
import type { Store } from '../db/store';
import { readEntries } from '../ledger/history';
import type { FragranceSummary } from '../ledger/summary';
import { getDeviceState, putDeviceState } from '../settings/device-state';

export interface RateOffer extends TrueRate {
  levelId: string;
}

const DECLINED = 'declinedRates';
/** An offer lapses within two days, so only the latest answers matter. */
const MAX_DECLINED = 50;

async function declinedIds(db: Db): Promise<string[]> {
  return ((await getDeviceState(db, DECLINED)) as string[] | null) ?? [];
}

async function readSpan(db: Db, id: string, { from, to }: MeasuredSpan): Promise<LedgerEntry[]> {
  const start = Math.max(from.place, Number.MIN_SAFE_INTEGER);
  const ids = sql`
    with recursive chain(id) as (
      select id from ledger_entries
      where fragranceId = ${id} and at between ${start} and ${to.place}
      union select r.id from chain join ledger_entries r on r.reversesEntryId = chain.id)
    select id from chain`;
  return readEntries(db, ids);
}

/** The rate that a Set balance of today or yesterday shows, unless it has been declined. */
export async function getRateOffer(
  db: Db,
  fragrance: FragranceSummary,
  today: Day,
): Promise<RateOffer | null> {
  if (fragrance.status !== 'owned' || !fragrance.tracked) return null;
  const span = measuredSpan(await readStatements(db, [fragrance.id]));
  if (!span || span.to.entry.measuredAt < dayAsUtc(addDays(today, -1)).getTime()) return null;
  const levelId = span.to.entry.id;
  const [declined, entries] = await Promise.all([
    declinedIds(db),
    readSpan(db, fragrance.id, span),
  ]);
  const found = declined.includes(levelId) ? null : trueRate(span, entries, fragrance);
  return found && { ...found, levelId };
}

export function declineRate(store: Store, levelId: string): Promise<void> {
  return store.write(async (tx) => {
    await putDeviceState(
      tx,
      DECLINED,
      [levelId, ...(await declinedIds(tx))].slice(0, MAX_DECLINED),
    );
  });
}
