import { LARGE_IMPORT } from '@/domain/backup/backup-log';
import { idOf } from '@/domain/ids';
import { tallyOf, type ImportPlan, type Tally } from '@/domain/import/plan/plan';
import { marksFor, planImport } from '@/domain/import/plan/plan-import';
import { changesOf, tombstonesOf } from '@/domain/import/plan/records';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { RuleError } from '@/domain/rule-error';
import { counter, progressBetween, unwatched, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';

import { updateBackupLog } from '../backup/backup-log';
import { readSnapshot, type Snapshot } from '../backup/dataset';
import { refuseIfTooLarge } from '../backup/size-limit';
import { keepCopy, writeInBulk } from '../backup/undo-copies';
import { applyChanges, countRecords } from '../db/apply-changes';
import type { Store } from '../db/store';
import { countChanges } from '../db/unsaved-changes';

export interface ImportOutcome {
  /** The copy of the data as it was before. */
  copyId: number;
  tally: Tally;
}

interface ImportOptions {
  /** False lets each level follow the wears that lie behind it. */
  keepLevels?: boolean;
  previewed?: { draft: ImportDraft; snapshot: Snapshot; plan: ImportPlan };
  onProgress?: OnProgress;
}

/** Plans again if anything was saved since the preview, so that nothing is added twice. */
export function importSheet(
  store: Store,
  draft: ImportDraft,
  { keepLevels = true, previewed, onProgress = unwatched }: ImportOptions = {},
): Promise<ImportOutcome> {
  return writeInBulk(store, async (tx, context) => {
    const snapshot = await readSnapshot(
      tx,
      progressBetween(onProgress, 0, 0.05),
      previewed?.snapshot,
    );
    const { data } = snapshot;
    const plan =
      previewed?.snapshot === snapshot && previewed.draft === draft
        ? previewed.plan
        : await paced(planImport(draft, data, context), progressBetween(onProgress, 0.05, 0.1));
    const tally = tallyOf(plan, draft.answers);
    if (tally.unanswered) throw new RuleError('Answer the questions in the preview first.');

    const records = await paced(
      changesOf(plan, keepLevels, data, context),
      progressBetween(onProgress, 0.1, 0.15),
    );
    const marks = await paced(
      marksFor(draft, data, records, context),
      progressBetween(onProgress, 0.15, 0.2),
    );
    if (!tally.changes && !marks.length) throw new RuleError('There is nothing new to import.');
    const tombstones = tombstonesOf([...marks, ...records.tombstones!.map(idOf)], context.now);
    const changes = { ...records, tombstones };
    const stamp = { action: 'import', createdAt: context.now } as const;
    const copyId = await keepCopy(tx, data, stamp, progressBetween(onProgress, 0.2, 0.4));
    await applyChanges(
      tx,
      changes,
      counter(progressBetween(onProgress, 0.4, 1), countRecords(changes)),
    );
    await refuseIfTooLarge(tx, 'import', copyId, changes);
    if (countChanges(changes) >= LARGE_IMPORT) {
      await updateBackupLog(tx, (log) => ({ ...log, importedChanges: log.changes }));
    }
    return { copyId, tally };
  });
}
