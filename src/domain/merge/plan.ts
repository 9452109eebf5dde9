import { InconsistentData } from '../backup/format';
import { checkIntegrity } from '../backup/integrity';
import type { Changes, Dataset } from '../model';
import type { Moment } from '../moment';
import { unwatched, type OnProgress } from '../progress';
import { RuleError } from '../rule-error';
import { compareBalances, type BalanceChange, type LevelDrift } from './balances';
import { withImpliedDeletions } from './implied-deletions';
import { droppedFrom, idsOfDropped, savedAgain, type Dropped } from './keep';
import { mergeDatasets } from './merge';

export type Side = 'device' | 'backup';

/** Both name what the person let go, so that whatever they were not asked about is kept. */
export interface MergeChoices {
  /** Fragrances and wears that may be deleted, as they were on the other side. */
  deleted: ReadonlySet<string>;
  /** Fragrances whose balance may move away from its measured level. */
  changedLevels: ReadonlySet<string>;
}

export const KEEP_EVERYTHING: MergeChoices = { deleted: new Set(), changedLevels: new Set() };

export interface MergePlan {
  /** What each side has that the other has deleted since, whether kept or not. */
  dropped: Record<Side, Dropped>;
  /** Before any measured level is kept or changed. */
  merged: Dataset;
  balances: BalanceChange[];
  drifts: LevelDrift[];
  /** Why these two can't be merged. Only a file from another program can bring that about. */
  refusal: string | null;
}

function refusalOf(merged: Dataset): string | null {
  try {
    checkIntegrity(merged);
    return null;
  } catch (error) {
    if (!(error instanceof InconsistentData)) throw error;
    return `This backup contradicts the records on this device, so it can replace them but not be merged. ${error.detail}`;
  }
}

export async function planMerge(
  sides: Record<Side, Dataset>,
  deleted: MergeChoices['deleted'],
  moment: Moment,
  onProgress: OnProgress = unwatched,
): Promise<MergePlan> {
  const device = withImpliedDeletions(sides.device, sides.backup);
  const backup = withImpliedDeletions(sides.backup, sides.device);
  let merged = mergeDatasets(device, backup);
  await onProgress(0.3);
  const dropped = { device: droppedFrom(device, merged), backup: droppedFrom(backup, merged) };
  const kept = (side: Side): Set<string> =>
    new Set(idsOfDropped(dropped[side]).filter((id) => !deleted.has(id)));
  if (kept('device').size + kept('backup').size > 0) {
    merged = mergeDatasets(
      savedAgain(device, kept('device'), merged, moment),
      savedAgain(backup, kept('backup'), merged, moment),
    );
  }
  await onProgress(0.5);
  const refusal = refusalOf(merged);
  if (refusal) return { dropped, merged, balances: [], drifts: [], refusal };
  await onProgress(0.75);
  return { dropped, merged, refusal, ...compareBalances({ device, backup, merged }, moment.now) };
}

/** What to write over `device`, the data set that the plan was made from. */
export function changesOfPlan(
  { merged, drifts, refusal }: MergePlan,
  device: Dataset,
  changedLevels: MergeChoices['changedLevels'],
): Required<Changes> {
  if (refusal) throw new RuleError(refusal);
  function changed<Key extends keyof Dataset>(key: Key): Dataset[Key] {
    const unchanged = new Set<object>(device[key]);
    return (merged[key] as object[]).filter((record) => !unchanged.has(record)) as Dataset[Key];
  }
  const answers = drifts.map(({ fragranceId, answer }) => answer(!changedLevels.has(fragranceId)));
  return {
    fragrances: changed('fragrances'),
    entries: changed('entries').concat(answers),
    wears: changed('wears'),
    occasions: changed('occasions'),
    settings: changed('settings'),
    tombstones: changed('tombstones'),
  };
}
