import type { ImportDraft } from '@/domain/import/draft';
import { tallyOf, type Tally } from '@/domain/import/plan';
import { planImport } from '@/domain/import/plan-import';
import { changesOf } from '@/domain/import/records';
import type { OnProgress } from '@/domain/progress';
import { RuleError } from '@/domain/rule-error';

import type { Store } from '../store';
import { changeWithUndo } from './undo';

/** Within the stretch of the progress that `changeWithUndo` leaves to its plan. */
const ROWS_READ = 0.25;

export interface ImportOutcome {
  /** The copy of the data as it was before. */
  copyId: number;
  tally: Tally;
}

interface ImportOptions {
  /** The fragrances whose measured level is not to be kept. */
  changedLevels?: ReadonlySet<string>;
  onProgress?: OnProgress;
}

/** Plans again inside the transaction, so that nothing saved since the preview is added twice. */
export async function importSheet(
  store: Store,
  draft: ImportDraft,
  { changedLevels = new Set(), onProgress }: ImportOptions = {},
): Promise<ImportOutcome> {
  let tally!: Tally;
  const copyId = await changeWithUndo(store, {
    action: 'import',
    onProgress,
    async plan(current, moment) {
      const plan = planImport(draft, current, moment);
      tally = tallyOf(plan, draft.answers);
      if (tally.unanswered) throw new RuleError('Answer the questions in the preview first.');
      if (!tally.changes) throw new RuleError('There is nothing new to import.');
      await onProgress?.(ROWS_READ);
      return changesOf(plan, changedLevels, current, moment);
    },
  });
  return { copyId, tally };
}
