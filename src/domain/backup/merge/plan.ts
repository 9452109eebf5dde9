import { idOf } from '@/domain/ids';
import { settleAll } from '@/domain/ledger/settle';
import type { Dataset } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import { filtered, keyedBy, type Work } from '@/lib/work';

import { InconsistentData } from '../format';
import { checkIntegrity } from '../integrity';
import {
  heldBalances,
  ledgersOf,
  settleMerge,
  withStatusFollowed,
  type MergedLedger,
} from './balances';
import {
  deletedAgain,
  droppedFrom,
  idsOfDropped,
  revivedFor,
  savedAgain,
  withImpliedDeletions,
  type Dropped,
} from './deletions';
import { countEdits, differencesBetween, type Differences } from './differences';
import { mergeDatasets } from './merge';

export type Side = 'device' | 'backup';

export interface MergeChoices {
  /** Fragrances and wears that may be deleted, as they were on the other side. The rest is kept. */
  deleted: ReadonlySet<string>;
  /** False lets each level follow the records that reach behind it. */
  keepLevels: boolean;
}

export const KEEP_EVERYTHING: MergeChoices = { deleted: new Set(), keepLevels: true };

export interface MergePlan {
  /** What each side has that the other has deleted since, whether kept or not. */
  dropped: Record<Side, Dropped>;
  /** What each side has edited or worn after the other deleted it, whether kept or not. */
  revived: Record<Side, Dropped>;
  /** Before its ledgers are settled. */
  merged: Dataset;
  ledgers: MergedLedger[];
  /** Why these two can't be merged. Only a file from another program can bring that about. */
  refusal: string | null;
}

function* refusalOf(merged: Dataset): Work<string | null> {
  try {
    yield* checkIntegrity(merged);
    return null;
  } catch (error) {
    if (!(error instanceof InconsistentData)) throw error;
    return `This backup contradicts the records on this device, so it can replace them but not be merged. ${error.detail}`;
  }
}

export function* planMerge(
  sides: Record<Side, Dataset>,
  deleted: MergeChoices['deleted'],
  context: CommandContext,
): Work<MergePlan> {
  const device = yield* withImpliedDeletions(sides.device, sides.backup);
  const backup = yield* withImpliedDeletions(sides.backup, sides.device);
  let merged = yield* mergeDatasets(device, backup);
  const sideLedgers = [yield* ledgersOf(device), yield* ledgersOf(backup)];
  const held = yield* heldBalances(merged, sideLedgers);
  yield 0.3;
  const dropped = {
    device: yield* droppedFrom(device, merged),
    backup: yield* droppedFrom(backup, merged),
  };
  const revived = {
    device: yield* revivedFor(backup, merged),
    backup: yield* revivedFor(device, merged),
  };
  function* answered(data: Dataset, own: Side, other: Side): Work<Dataset> {
    const kept = new Set(idsOfDropped(dropped[own]).filter((id) => !deleted.has(id)));
    const keeping = kept.size > 0 ? yield* savedAgain(data, kept, merged, context) : data;
    return yield* deletedAgain(keeping, revived[other], deleted, merged, context);
  }
  const mine = yield* answered(device, 'device', 'backup');
  const theirs = yield* answered(backup, 'backup', 'device');
  if (mine !== device || theirs !== backup) merged = yield* mergeDatasets(mine, theirs);
  yield 0.5;
  const refusal = yield* refusalOf(merged);
  if (refusal) return { dropped, revived, merged, ledgers: [], refusal };
  yield 0.75;
  merged = { ...merged, entries: merged.entries.concat(held) };
  const ledgers = yield* settleMerge(merged, sideLedgers);
  merged.fragrances = ledgers.map(withStatusFollowed);
  return { dropped, revived, merged, refusal, ledgers };
}

export interface MergeOutcome {
  /** What to write over the device's data. */
  changes: Dataset;
  /** The result against the device's data. Of new entries it has only the backup's, as a preview does. */
  differences: Differences;
  /** How many edits the result is away from the device's data. */
  edits: number;
  /** How many edits the result is away from the backup. */
  beyondBackup: number;
}

/** `sides` are those that the plan was made from. */
export function* outcomeOfPlan(
  { merged, ledgers, refusal }: MergePlan,
  { device, backup }: Record<Side, Dataset>,
  keepLevels: boolean,
  context: CommandContext,
): Work<MergeOutcome> {
  if (refusal) throw new RuleError(refusal);
  function* changed<Key extends keyof Dataset>(key: Key): Work<Dataset[Key]> {
    const unchanged = yield* keyedBy<object, object>(device[key], (record) => record);
    return (yield* filtered<object>(
      merged[key],
      (record) => !unchanged.has(record),
    )) as Dataset[Key];
  }
  const answers = yield* settleAll(ledgers, keepLevels, context);
  const changes = {
    fragrances: yield* changed('fragrances'),
    entries: (yield* changed('entries')).concat(answers),
    wears: yield* changed('wears'),
    occasions: yield* changed('occasions'),
    settings: yield* changed('settings'),
    tombstones: yield* changed('tombstones'),
  };
  const result = { ...merged, entries: merged.entries.concat(answers) };
  const differences = yield* differencesBetween(device, result);
  const added = new Set(differences.entries.added);
  const brought = yield* filtered(backup.entries, ({ id }) => added.has(id));
  return {
    changes,
    differences: { ...differences, entries: { ...differences.entries, added: brought.map(idOf) } },
    edits: countEdits(differences),
    beyondBackup: countEdits(yield* differencesBetween(backup, result)),
  };
}
