import { idOf } from '@/domain/ids';
import { changedLevel, levelFix } from '@/domain/ledger/levels';
import type { Fragrance } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { dosesOf, transferred, usageKey, withDoses, type Dose } from '@/domain/tidy/doses';
import { setCounting } from '@/domain/tidy/duplicate';
import { reverted } from '@/domain/tidy/edits';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import type { SavedWear } from '@/domain/wears/wears';

import { applyChanges } from '../db/apply-changes';
import type { Db } from '../db/driver';
import { noteEffects } from '../db/effects';
import type { Store } from '../db/store';
import { readFragrances } from '../fragrances/commands';
import { commit, foresee, type Act } from '../ledger/commit';
import { readContainers, readLedger, readSavedWears, type Container } from '../ledger/history';
import { forgetStep, readStep, type Moved, type MovedWear } from './last-step';
import { repin } from './rename';

// Undo is a new change with later stamps, so it wins over a backup that holds what it takes back.

/** A merge with another device may have brought it back already, without this one's corrections. */
async function bringBack(
  tx: Db,
  { fragrance, ledger, deletedAt }: NonNullable<Moved['duplicate']>,
  { now }: CommandContext,
): Promise<void> {
  const present = await readLedger(tx, fragrance.id);
  if (present.length === 0) {
    const record = { ...fragrance, updatedAt: nextStamp(now, deletedAt) };
    return applyChanges(tx, { fragrances: [record], entries: ledger });
  }
  const known = new Set(present.map(idOf));
  const missing = ledger.filter((e) => !known.has(e.id) && !e.wearLayerId && e.kind !== 'initial');
  await applyChanges(tx, { entries: [...missing, ...levelFix([...present, ...missing])] });
}

/** Null where later edits leave no telling which sprays were moved. */
function dosesBack(
  saved: SavedWear,
  { before, after }: MovedWear,
  { head, statements }: Container,
  toId: string,
): Dose[] | null {
  const present = dosesOf(saved);
  if (usageKey(present) === after) return before;
  const doseOf = (doses: Dose[], id: string): Dose | undefined =>
    doses.find(({ fragranceId }) => fragranceId === id);
  const homeId = head.fragranceId;
  if (doseOf(before, toId) || !doseOf(present, toId) || doseOf(present, homeId)) return null;
  const rate = doseOf(before, homeId)!.parts[0]!.sprayRate;
  return transferred(saved, { fromId: toId, toId: homeId, levels: statements, rate });
}

/** Returns how many wears stay as they are. */
async function moveBack(
  tx: Db,
  { fromId, toId, at, wears, restated, duplicate }: Moved,
  records: Fragrance[],
  context: CommandContext,
): Promise<number> {
  if (duplicate) await bringBack(tx, duplicate, context);
  const [containers, saved, toLedger] = await Promise.all([
    readContainers(tx, [fromId, toId]),
    readSavedWears(tx, wears.map(idOf)),
    duplicate?.facts.length ? readLedger(tx, toId) : [],
  ]);
  const home = containers.find(({ fragrance }) => fragrance.id === fromId);
  if (!home) throw new RuleError('The container that these wears came from has been deleted.');
  const moves = new Map(wears.map((move) => [move.id, move]));
  const written = saved.flatMap((one) => {
    const doses = dosesBack(one, moves.get(one.wear.id)!, home, toId);
    return doses ? withDoses(one, doses, context) : [];
  });
  const entries = [
    ...written.flatMap((one) => one.entries),
    ...setCounting(toLedger, duplicate?.facts ?? [], false, context.now),
  ];
  const act: Act = {
    containers,
    changes: { fragrances: records, wears: written.map(({ wear }) => wear), entries },
    chains: [...saved.flatMap((one) => one.entries), ...toLedger.filter((e) => !e.wearLayerId)],
    since: at + 1,
  };
  // A level that followed the move follows it back, no further than it went. A newer one stands.
  for (const container of restated.length > 0 ? containers : []) {
    const { reach } = await foresee(tx, container, act);
    const went = restated.find(({ levelId }) => levelId === reach?.basis.entry.id)?.shift;
    if (!reach || !went) continue;
    const shift = Math.abs(reach.shift) > Math.abs(went) ? -went : reach.shift;
    entries.push(changedLevel({ ...reach, shift }, context));
  }
  await commit(tx, act, { [fromId]: 'keep', [toId]: 'keep' }, context);
  return saved.length - written.length;
}

/** Takes back the last step of tidying. `staying` counts the wears that were changed too much since. */
export function undoTidying(store: Store): Promise<{ staying: number }> {
  return store.write(async (tx, context) => {
    const step = await readStep(tx);
    if (!step) return { staying: 0 };
    await forgetStep(tx);
    noteEffects(tx, { removedText: true });

    const { tag, moved } = step;
    const edits = new Map(step.edits.map((edit) => [edit.id, edit]));
    const records = (await readFragrances(tx, [...edits.keys()])).flatMap((saved) => {
      const record = reverted(saved, edits.get(saved.id)!, context);
      return record === saved ? [] : record;
    });
    if (moved) return { staying: await moveBack(tx, moved, records, context) };

    await applyChanges(tx, { fragrances: records });
    if (tag) {
      const { from, to, merged, pinned } = tag;
      if (pinned || !merged) await repin(tx, to, from);
      // A tag that another was merged into is still there, so a filter on it stays.
      noteEffects(tx, { retagged: { from: to, to: merged ? to : from } });
    }
    return { staying: 0 };
  });
}
