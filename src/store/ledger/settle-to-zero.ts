import { and } from 'drizzle-orm';

import { LEVEL_REASONS, measuredLevel } from '@/domain/ledger/corrections';
import type { CommandContext } from '@/domain/time/command-context';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { fragrances } from '../db/schema';
import { commit } from './commit';
import { readContainers } from './history';
import { tracked } from './summary';

/** Gives containers that were just finished a level of zero. An amount that isn't tracked stays so. */
export async function settleToZero(tx: Db, ids: string[], context: CommandContext): Promise<void> {
  if (ids.length === 0) return;
  const known = await tx
    .select({ id: fragrances.id })
    .from(fragrances)
    .where(and(isAmong(fragrances.id, ids), tracked));
  const found = await readContainers(
    tx,
    known.map(({ id }) => id),
  );
  const containers = found.filter(({ head }) => head.balance !== 0);
  const entries = containers.map(({ head }) =>
    measuredLevel(head, 0, LEVEL_REASONS.finished, context),
  );
  await commit(tx, { containers, changes: { entries } }, {}, context);
}
