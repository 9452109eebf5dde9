import { and, eq, gt } from 'drizzle-orm';

import { containerName, correction, handReversal } from '@/domain/ledger/corrections';
import { balanceOf } from '@/domain/ledger/ledger';
import type { Amount } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { tombstoneOf, type CommandContext } from '@/domain/time/command-context';

import type { Db } from '../db/driver';
import { ledgerEntries, wearLayers } from '../db/schema';
import type { Store } from '../db/store';
import { commit, DONE, type Act, type LevelChoices, type Outcome } from '../ledger/commit';
import { readChain, readContainers, type Container, type ReadChain } from '../ledger/history';

/** What was decanted into a container from others that are still there. */
interface Origin {
  /** The sources' side of each decant that counts, oldest first. */
  pours: ReadChain[];
  sources: Container[];
  poured: Amount;
  /** What is still there to return. */
  amount: Amount;
}

async function readOrigin(db: Db, { head }: Container): Promise<Origin | null> {
  const { fragranceId, cause, delta, at } = ledgerEntries;
  const received = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(fragranceId, head.fragranceId), eq(cause, 'decant'), gt(delta, 0)))
    .orderBy(at);
  const chains = await Promise.all(received.map((entry) => readChain(db, entry.linkedEntryId!)));
  const pours = chains.flatMap((chain) => (chain?.counts ? chain : []));
  const poured = -balanceOf(pours.map(({ root }) => root));
  const amount = Math.min(poured, head.balance);
  if (amount <= 0) return null;
  const used = amount < poured ? pours.slice(-1) : pours;
  const sources = await readContainers(
    db,
    used.map(({ root }) => root.fragranceId),
  );
  return { pours, sources, poured, amount };
}

/** Null unless the container holds liquid that deleting it could return. */
export async function getReturnable(
  db: Db,
  id: string,
): Promise<{ amount: Amount; sourceNames: string[] } | null> {
  const [container] = await readContainers(db, [id]);
  const origin = container && (await readOrigin(db, container));
  if (!origin) return null;
  const sourceNames = origin.sources.map(({ fragrance }) => containerName(fragrance));
  return { amount: origin.amount, sourceNames };
}

/** Takes the decants back. Where some of the liquid is gone, the rest goes into the last source. */
function returning(origin: Origin, { fragrance }: Container, context: CommandContext): Act {
  const { pours, sources, poured, amount } = origin;
  const reason = `Returned from ${containerName(fragrance)}`;
  const entries =
    amount < poured
      ? [correction(sources[0]!.head, amount, reason, context)]
      : pours.map((pour) => handReversal(pour, pour.tip.id, false, context.now));
  const chains = pours.flatMap((pour) => pour.entries);
  return { containers: sources, changes: { entries }, chains };
}

/** `returnLiquid` gives what was decanted into it back to where it came from. */
export function deleteFragrance(
  store: Store,
  id: string,
  returnLiquid = false,
  choices: LevelChoices = {},
): Promise<Outcome> {
  return store.write(async (tx, context) => {
    const [container] = await readContainers(tx, [id]);
    if (!container) return DONE;
    const worn = await tx.$count(wearLayers, eq(wearLayers.fragranceId, id));
    if (worn > 0) throw new RuleError('This fragrance is in a wear, so it can’t be deleted.');

    const origin = returnLiquid ? await readOrigin(tx, container) : null;
    const act: Act = origin
      ? returning(origin, container, context)
      : { containers: [], changes: { entries: [] } };
    act.changes.tombstones = [tombstoneOf('fragrance', container.fragrance, context.now)];
    const { question } = await commit(tx, act, choices, context);
    return { question };
  });
}
