import { eq } from 'drizzle-orm';

import { revised } from '@/domain/fragrances';
import { distinctName } from '@/domain/labels';
import { outcomeOf, refills, type ActOutcome } from '@/domain/ledger/act';
import { LEVEL_REASONS, measuredLevel } from '@/domain/ledger/corrections';
import { changedLevel, levelFix, type Level, type LevelChoice } from '@/domain/ledger/levels';
import type { Amount, Changes, Fragrance, Instant, LedgerEntry } from '@/domain/model';
import type { CommandContext } from '@/domain/time/command-context';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import { qualifier } from '../db/reading/qualifier';
import { fragrances } from '../db/schema';
import { readContainers, readLedger, type Container } from './history';

/** Answers about levels, by fragrance id. */
export type LevelChoices = Record<string, LevelChoice>;

export interface LevelQuestion {
  fragranceId: string;
  name: string;
  /** As it was entered, whatever earlier answers have made of it. */
  level: Level;
  keptBalance: Amount;
  changedBalance: Amount;
}

/** With a question, nothing was written: ask it, and run the command again with the answer. */
export interface Outcome {
  question: LevelQuestion | null;
}

export const DONE: Outcome = { question: null };

/** One thing that a person does. */
export interface Act {
  /** Those whose ledgers it adds to. */
  containers: Container[];
  changes: Changes & { entries: LedgerEntry[] };
  /** The chains that its reversals continue. */
  chains?: readonly LedgerEntry[];
  /** A container finished before this time was not finished by what the act takes back. */
  since?: Instant;
}

function addedTo({ fragrance }: Container, entries: readonly LedgerEntry[] = []): LedgerEntry[] {
  return entries.filter(({ fragranceId }) => fragranceId === fragrance.id);
}

/** What an act would make of one container, with its level kept. */
export async function foresee(db: Db, container: Container, act: Act): Promise<ActOutcome> {
  const { head, statements } = container;
  const chains = addedTo(container, act.chains).filter(
    ({ id }) => !statements.some((entry) => entry.id === id),
  );
  const added = addedTo(container, act.changes.entries);
  return (
    outcomeOf(head, [...statements, ...chains], added) ??
    outcomeOf(head, await readLedger(db, head.fragranceId), added, { whole: true })!
  );
}

async function nameOf(db: Db, id: string): Promise<string> {
  const [named] = await db
    .select({ name: fragrances.name, qualifier })
    .from(fragrances)
    .where(eq(fragrances.id, id));
  return distinctName(named!);
}

/**
 * How every command that adds to a ledger ends. It asks about a level that the act reaches behind,
 * makes each sum the right balance, and lets a finished container that holds liquid be owned again.
 */
export async function commit(
  tx: Db,
  act: Act,
  choices: LevelChoices,
  context: CommandContext,
): Promise<Outcome & { reopenedIds: string[] }> {
  const { containers, changes, since = -Infinity } = act;
  const entries = [...changes.entries];
  const reopened: Fragrance[] = [];

  for (const container of containers) {
    const { fragrance, head } = container;
    const { id } = fragrance;
    const outcome = await foresee(tx, container, act);
    const { reach, sum } = outcome;
    let { balance } = outcome;
    if (reach && !choices[id]) {
      const level = reach.basis.entry as Level;
      const amounts = { keptBalance: balance, changedBalance: balance + reach.shift };
      const question = { fragranceId: id, name: await nameOf(tx, id), level, ...amounts };
      return { question, reopenedIds: [] };
    }
    if (reach && choices[id] === 'change') {
      entries.push(changedLevel(reach, context));
      balance += reach.shift;
    }
    const added = addedTo(container, entries);
    if (sum !== balance) entries.push(...levelFix([...(await readLedger(tx, id)), ...added]));

    const statusIsSet = changes.fragrances?.some((record) => record.id === id);
    const finished = fragrance.status === 'finished' && fragrance.updatedAt >= since;
    if (finished && !statusIsSet && refills(head.balance, balance, added)) {
      reopened.push(revised(fragrance, { status: 'owned' }, context));
    }
  }
  const records = [...(changes.fragrances ?? []), ...reopened];
  await applyChanges(tx, { ...changes, entries, fragrances: records });
  return { question: null, reopenedIds: reopened.map((fragrance) => fragrance.id) };
}

/** Gives containers that were just finished a level of zero, unless they are at zero already. */
export async function settleToZero(tx: Db, ids: string[], context: CommandContext): Promise<void> {
  if (ids.length === 0) return;
  const containers = (await readContainers(tx, ids)).filter(({ head }) => head.balance !== 0);
  const entries = containers.map(({ head }) =>
    measuredLevel(head, 0, LEVEL_REASONS.finished, context),
  );
  await commit(tx, { containers, changes: { entries } }, {}, context);
}
