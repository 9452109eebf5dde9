import { eq, sql } from 'drizzle-orm';

import { revised } from '@/domain/fragrances';
import { idOf } from '@/domain/ids';
import { markOf } from '@/domain/import/plan/recognise';
import { refills } from '@/domain/ledger/act';
import { containerName } from '@/domain/ledger/corrections';
import { isLevel, levelFix, type Level } from '@/domain/ledger/levels';
import { capacityOf } from '@/domain/ledger/size';
import type { Amount, Fragrance } from '@/domain/model';
import { orRefusal, RuleError } from '@/domain/rule-error';
import { dosesOf, transferred, usageKey, withDoses } from '@/domain/tidy/doses';
import { absorbing, carriedFacts, couldBeOneContainer, setCounting } from '@/domain/tidy/duplicate';
import { editsBetween } from '@/domain/tidy/edits';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { deviceZone } from '@/platform/time/clock';

import type { Db } from '../db/driver';
import { fragranceRecord } from '../db/reading/records';
import { fragrances, wearLayers } from '../db/schema';
import type { Store } from '../db/store';
import { readFragrances } from '../fragrances/commands';
import { commit, foresee, type Act, type LevelChoices } from '../ledger/commit';
import { getContainer, readLedger, readSavedWears, type Container } from '../ledger/history';
import { keepStep, type Moved } from './last-step';

interface Pair {
  fromId: string;
  toId: string;
}

/** Chosen wears came from another container. */
export interface Move extends Pair {
  wearIds: string[];
}

/** `fromId` is a second record of `toId`, and goes. */
export interface Merge extends Pair {
  /** Whether its levels and corrections count. Null leaves it to whether the two look alike. */
  withAmounts: boolean | null;
}

interface Plan {
  from: Container;
  to: Container;
  act: Act;
  moved: Omit<Moved, 'restated'>;
}

async function planWears(
  db: Db,
  { fromId, toId, wearIds }: Move,
  sameContainer: boolean,
  context: CommandContext,
): Promise<Plan> {
  if (fromId === toId) throw new RuleError('Choose another container.');
  const [from, to, found] = await Promise.all([
    getContainer(db, fromId),
    getContainer(db, toId),
    readSavedWears(db, wearIds),
  ]);
  const saved = found.filter(({ wear }) => wear.layers.some((l) => l.fragranceId === fromId));
  const rate = sameContainer ? null : to.fragrance.sprayRate;
  const doses = saved.map((one) => transferred(one, { fromId, toId, levels: to.statements, rate }));
  const written = saved.map((one, index) => withDoses(one, doses[index]!, context));
  const act = {
    containers: [from, to],
    changes: { wears: written.map(({ wear }) => wear), entries: written.flatMap((w) => w.entries) },
    chains: saved.flatMap(({ entries }) => entries),
    since: saved.reduce((first, { wear }) => Math.min(first, wear.createdAt), Infinity),
  };
  const wears = saved.map((one, index) => ({
    id: one.wear.id,
    before: dosesOf(one),
    after: usageKey(doses[index]!),
  }));
  return { from, to, act, moved: { fromId, toId, at: context.now, wears } };
}

async function planMerge(db: Db, merge: Merge, context: CommandContext): Promise<Plan> {
  const { fromId, toId } = merge;
  const [layers, fromLedger, toLedger] = await Promise.all([
    db.select({ id: wearLayers.wearId }).from(wearLayers).where(eq(wearLayers.fragranceId, fromId)),
    readLedger(db, fromId),
    readLedger(db, toId),
  ]);
  const move = { fromId, toId, wearIds: layers.map(idOf) };
  const { from, to, moved, act: moving } = await planWears(db, move, true, context);
  const [duplicate, kept] = [from.fragrance, to.fragrance];
  const facts = carriedFacts(
    { fragrance: duplicate, ledger: fromLedger },
    { fragrance: kept, ledger: toLedger },
    merge.withAmounts ?? couldBeOneContainer(duplicate, kept),
  );
  const { wears, entries } = moving.changes;
  const deletedAt = nextStamp(context.now, duplicate.updatedAt);
  const changes = {
    wears,
    fragrances: [absorbing(kept, duplicate, context)],
    entries: [
      ...entries.filter(({ fragranceId }) => fragranceId !== fromId),
      ...setCounting(toLedger, facts, true, context.now),
    ],
    tombstones: [
      { id: fromId, kind: 'fragrance' as const, deletedAt },
      // Or importing the sheet that it came from would bring it back.
      { id: markOf(fromId, ''), kind: 'row' as const, deletedAt },
    ],
  };
  const act = { containers: [to], changes, chains: toLedger };
  const { balance } = await foresee(db, to, act);
  if (kept.status === 'finished' && refills(to.head.balance, balance, [])) {
    changes.fragrances = changes.fragrances.map((f) => revised(f, { status: 'owned' }, context));
  }
  const emptied = [...fromLedger, ...entries.filter(({ fragranceId }) => fragranceId === fromId)];
  const gone = { fragrance: duplicate, ledger: [...emptied, ...levelFix(emptied)] };
  return {
    from,
    to,
    act,
    moved: { ...moved, duplicate: { ...gone, deletedAt, facts } },
  };
}

function plan(db: Db, request: Move | Merge, context: CommandContext): Promise<Plan> {
  return 'wearIds' in request
    ? planWears(db, request, false, context)
    : planMerge(db, request, context);
}

export interface Side {
  fragrance: Fragrance;
  tracked: boolean;
  before: Amount;
  /** With its level kept. */
  after: Amount;
  /** What its level would move by, were it to follow the wears that lie behind it. */
  shift: Amount;
}

export interface TransferPreview {
  from: Side;
  /** As it will be. */
  to: Side;
  wears: number;
  /** Wears that have both containers, whose two layers become one. */
  layered: number;
  /** Of a merge: what the duplicate brings besides its wears. */
  levels: Level[];
  corrections: number;
}

/** A refusal's words where it can't be done. */
export async function previewTransfer(
  db: Db,
  request: Move | Merge,
): Promise<TransferPreview | string> {
  let count = 0;
  const rehearsal = { now: 0, zone: deviceZone, newId: (): string => `${count++}` };
  const planned = await orRefusal(plan(db, request, rehearsal));
  if (typeof planned === 'string') return planned;
  const { act, moved } = planned;
  async function sideOf(container: Container): Promise<Side> {
    const { head, statements } = container;
    const own = (id: string): boolean => id === head.fragranceId;
    const fragrance = act.changes.fragrances?.find(({ id }) => own(id)) ?? container.fragrance;
    const stated = [...statements, ...act.changes.entries.filter((e) => own(e.fragranceId))];
    const { balance, reach } = await foresee(db, container, act);
    const { tracked } = capacityOf(fragrance.size, stated);
    return { fragrance, tracked, before: head.balance, after: balance, shift: reach?.shift ?? 0 };
  }
  const facts = moved.duplicate?.facts ?? [];
  return {
    from: await sideOf(planned.from),
    to: await sideOf(planned.to),
    wears: moved.wears.length,
    layered: moved.wears.filter(({ before }) => before.some((d) => d.fragranceId === moved.toId))
      .length,
    levels: facts.filter(isLevel).sort((a, b) => b.at - a.at),
    corrections: facts.filter(({ level }) => level === null).length,
  };
}

function summaryOf({ from, to, moved }: Plan): string {
  const target = containerName(to.fragrance);
  if (moved.duplicate) return `Merged ${containerName(from.fragrance)} into ${target}.`;
  const { length } = moved.wears;
  return `Moved ${length} ${length === 1 ? 'wear' : 'wears'} to ${target}.`;
}

/** Moves wears, or merges a duplicate. `keepLevels` is the one answer for both containers. */
export function transfer(store: Store, request: Move | Merge, keepLevels = true): Promise<void> {
  return store.write(async (tx, context) => {
    const planned = await plan(tx, request, context);
    const { act, moved } = planned;
    if (!moved.duplicate && moved.wears.length === 0) {
      throw new RuleError('None of these wears is from this container any more.');
    }
    const choices: LevelChoices = {};
    const restated: Moved['restated'] = [];
    for (const container of act.containers) {
      choices[container.fragrance.id] = keepLevels ? 'keep' : 'change';
      const reach = keepLevels ? null : (await foresee(tx, container, act)).reach;
      if (reach) restated.push({ levelId: reach.basis.entry.id, shift: reach.shift });
    }
    // A rating or a color that is taken over reaches the namesakes too.
    const before = await tx.select(fragranceRecord).from(fragrances).where(sql`
      (houseKey, nameKey) in (
        select houseKey, nameKey from fragrances where id in (${moved.fromId}, ${moved.toId}))`);
    await commit(tx, act, choices, context);
    const edits = editsBetween(before, await readFragrances(tx, before.map(idOf)));
    await keepStep(tx, { summary: summaryOf(planned), edits, moved: { ...moved, restated } });
  });
}
