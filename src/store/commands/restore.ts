import { differencesBetween, type Differences } from '@/domain/merge/differences';
import { changesOfPlan, planMerge, type MergeChoices } from '@/domain/merge/plan';
import type { Dataset } from '@/domain/model';
import { share, unwatched, type OnProgress } from '@/domain/progress';

import type { Store } from '../store';
import { changeWithUndo, replaceWithUndo, type RestoreOutcome } from './undo';

/** Plans afresh, so that nothing written since the preview is lost. */
export async function mergeBackup(
  store: Store,
  backup: Dataset,
  { deleted, changedLevels }: MergeChoices,
  onProgress: OnProgress = unwatched,
): Promise<RestoreOutcome> {
  let differences!: Differences;
  const copyId = await changeWithUndo(store, {
    action: 'merge',
    onProgress,
    async plan(device, moment) {
      const plan = await planMerge(
        { device, backup },
        deleted,
        moment,
        share(onProgress, 0.2, 0.3),
      );
      const changes = changesOfPlan(plan, device, changedLevels);
      const entries = [...new Set(plan.merged.entries.concat(changes.entries))];
      differences = differencesBetween(device, { ...plan.merged, entries });
      return changes;
    },
  });
  return { copyId, differences };
}

export function replaceWithBackup(
  store: Store,
  backup: Dataset,
  onProgress?: OnProgress,
): Promise<RestoreOutcome> {
  return replaceWithUndo(store, 'replace', backup, onProgress);
}

/** `copy` is from `readUndoCopy`. The present data is copied first, so this can be undone too. */
export function bringBackCopy(
  store: Store,
  copy: Dataset,
  onProgress?: OnProgress,
): Promise<RestoreOutcome> {
  return replaceWithUndo(store, 'undo', copy, onProgress);
}
