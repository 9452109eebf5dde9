import { sql } from 'drizzle-orm';

import { encodeData } from '@/domain/backup/encode';
import { ENVELOPE_BYTES } from '@/domain/backup/envelope';
import { MAX_BACKUP_BYTES } from '@/domain/backup/format';
import type { Changes } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { paced } from '@/lib/work';

import type { Db } from '../db/driver';
import { readDataset } from './dataset';

const NOTHING = {
  fragrances: [],
  entries: [],
  wears: [],
  occasions: [],
  settings: [],
  tombstones: [],
};

async function encodedSize(records: Changes): Promise<number> {
  return (await paced(encodeData({ ...NOTHING, ...records }))).length;
}

/**
 * Call it after writing `changes`, in their transaction. The copy that was kept before them says
 * how large a backup was then, so everything is encoded again only when the limit is near.
 */
export async function refuseIfTooLarge(
  tx: Db,
  action: 'import' | 'merge',
  copyId: number,
  changes: Changes,
): Promise<void> {
  const [before] = await tx.get<[number]>(sql`
    select total(octet_length(content)) from undo_copy_parts where copyId = ${copyId}`);
  if (before + (await encodedSize(changes)) <= MAX_BACKUP_BYTES) return;
  const after = ENVELOPE_BYTES + (await encodedSize(await readDataset(tx)));
  if (after <= Math.max(MAX_BACKUP_BYTES, before)) return;
  throw new RuleError(
    `After this ${action} your data would be too large to back up: ${Math.ceil(after / 1e6)} MB, where a backup holds 200 MB at most. Nothing was changed.`,
  );
}
