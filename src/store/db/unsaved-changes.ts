import { sql } from 'drizzle-orm';

import type { Changes } from '@/domain/model';
import { now } from '@/platform/time/clock';

import type { Db } from './driver';

/** The key in `device_state` of the `BackupLog`. */
export const BACKUP_LOG = 'backupLog';

/** Things that a person did. A record's entries, and the marks of its imported row, are part of it. */
export function countChanges({ entries = [], tombstones = [], ...records }: Changes): number {
  const deletions = tombstones.filter(({ kind }) => kind !== 'row').length;
  const count = Object.values(records).reduce((sum, list) => sum + list.length, deletions);
  return count || Math.min(entries.length + tombstones.length, 1);
}

/** Counted as they are written, since stamps say nothing of when a merged record arrived. */
export async function addUnsavedChanges(tx: Db, count: number): Promise<void> {
  if (count === 0) return;
  const at = now();
  await tx.run(sql`
    insert into device_state (key, value)
    values (${BACKUP_LOG}, ${JSON.stringify({ changes: count, savedChanges: 0, unsavedSince: at })})
    on conflict (key) do update set value = json_set(value,
      '$.changes', value->>'changes' + ${count},
      '$.unsavedSince', iif(value->>'changes' > value->>'savedChanges', value->>'unsavedSince', ${at}))`);
}
