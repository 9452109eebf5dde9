import { eq } from 'drizzle-orm';

import { containerName, handReversal } from '@/domain/ledger/corrections';
import type { Amount, Instant, Tombstone } from '@/domain/model';
import { FRAGRANCE_GONE, orRefusal, RuleError } from '@/domain/rule-error';
import { tombstoneOf } from '@/domain/time/command-context';
import { capacityOf } from '@/domain/ledger/size';

import type { Db } from '../db/driver';
import { ledgerEntries, wearLayers } from '../db/schema';
import { foresee, type Act } from './commit';
import { getContainer, readChain, type Container, type ReadChain } from './history';

/** The other side of a decant, if reversing this chain alone would leave the two at odds. */
async function otherSideOf(db: Db, { root, counts }: ReadChain): Promise<ReadChain[]> {
  if (root.cause !== 'decant' || !root.linkedEntryId) return [];
  const other = await readChain(db, root.linkedEntryId);
  return other?.counts === counts ? [other] : [];
}

/** Whether this decant made the container, and nothing has happened to it since. */
async function madeOnlyBy(db: Db, { root }: ReadChain, container: Container): Promise<boolean> {
  const { fragrance, head } = container;
  const madeByIt = root.cause === 'decant' && root.at - fragrance.createdAt <= 1;
  if (!madeByIt || head.balance !== root.delta) return false;
  return (await db.$count(ledgerEntries, eq(ledgerEntries.fragranceId, fragrance.id))) === 2;
}

/** Its first container is that of the entry. An atomizer that only the decant made goes with it. */
export async function planReversal(
  db: Db,
  id: string,
  withOtherSide: boolean,
  now: Instant,
): Promise<Act> {
  const chain = await readChain(db, id);
  if (!chain) throw new RuleError(FRAGRANCE_GONE);
  const { kind, wearLayerId } = chain.root;
  const layerGone =
    kind === 'wear' && !(await db.$count(wearLayers, eq(wearLayers.id, wearLayerId ?? '')));
  const others = withOtherSide ? await otherSideOf(db, chain) : [];
  const entries = [
    handReversal(chain, id, layerGone, now),
    ...others.map((other) => handReversal(other, other.tip.id, false, now)),
  ];

  const containers: Container[] = [];
  const tombstones: Tombstone[] = [];
  for (const side of [chain, ...others]) {
    const container = await getContainer(db, side.root.fragranceId);
    containers.push(container);
    if (await madeOnlyBy(db, side, container)) {
      tombstones.push(tombstoneOf('fragrance', container.fragrance, now));
    }
  }
  const chains = [chain, ...others].flatMap((side) => side.entries);
  return { containers, chains, changes: { entries, tombstones } };
}

export interface ReversedSide {
  fragranceId: string;
  name: string;
  tracked: boolean;
  before: Amount;
  /** With its level kept. */
  after: Amount;
  /** The entry lies behind a level, so the person will be asked. */
  asks: boolean;
  removed: boolean;
}

/** The entry's container, then the other side of a decant. Null if it can't be reversed any more. */
export async function previewReversal(db: Db, id: string): Promise<ReversedSide[] | null> {
  const act = await orRefusal(planReversal(db, id, true, 0));
  if (typeof act === 'string') return null;
  const { tombstones = [] } = act.changes;
  const sideOf = async (container: Container): Promise<ReversedSide> => {
    const { fragrance, head, statements } = container;
    const { balance, reach } = await foresee(db, container, act);
    return {
      fragranceId: fragrance.id,
      name: containerName(fragrance),
      tracked: capacityOf(fragrance.size, statements).tracked,
      before: head.balance,
      after: balance,
      asks: reach !== null,
      removed: tombstones.some((stone) => stone.id === fragrance.id),
    };
  };
  return Promise.all(act.containers.map(sideOf));
}
