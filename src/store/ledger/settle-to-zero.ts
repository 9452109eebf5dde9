import { LEVEL_REASONS, measuredLevel } from '@/domain/ledger/corrections';
import type { CommandContext } from '@/domain/time/command-context';

import type { Db } from '../db/driver';
import { commit } from './commit';
import { readContainers } from './history';

/** Gives containers that were just finished a level of zero, unless they are at zero already. */
export async function settleToZero(tx: Db, ids: string[], context: CommandContext): Promise<void> {
  if (ids.length === 0) return;
  const containers = (await readContainers(tx, ids)).filter(({ head }) => head.balance !== 0);
  const entries = containers.map(({ head }) =>
    measuredLevel(head, 0, LEVEL_REASONS.finished, context),
  );
  await commit(tx, { containers, changes: { entries } }, {}, context);
}
