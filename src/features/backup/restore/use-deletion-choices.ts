import { useState } from 'react';

import { planAgain, type RestorePreview } from '@/components/jobs/jobs';
import type { LongJob } from '@/components/jobs/use-long-job';
import { idsOfDropped } from '@/domain/backup/merge/keep';
import { KEEP_EVERYTHING, type MergePlan, type Side } from '@/domain/backup/merge/plan';

import type { DeletionAnswer } from './deletion-question';

const SIDES: Side[] = ['device', 'backup'];

interface DeletionChoices {
  /** Follows the answers. Until there is one, it keeps the records. */
  plan: MergePlan;
  /** The sides that have something to ask about. */
  questions: Side[];
  answers: Partial<Record<Side, DeletionAnswer>>;
  deleted: ReadonlySet<string>;
  answer(side: Side, answer: DeletionAnswer): Promise<void>;
}

export function useDeletionChoices(preview: RestorePreview, job: LongJob): DeletionChoices {
  const { dropped } = preview.plan;
  const [state, setState] = useState<Pick<DeletionChoices, 'plan' | 'answers' | 'deleted'>>({
    plan: preview.plan,
    answers: {},
    deleted: KEEP_EVERYTHING.deleted,
  });

  async function answer(side: Side, given: DeletionAnswer): Promise<void> {
    const answers = { ...state.answers, [side]: given };
    if (given === (state.answers[side] ?? 'keep')) return setState({ ...state, answers });
    const deleting = SIDES.filter((one) => answers[one] === 'delete');
    const deleted = new Set(deleting.flatMap((one) => idsOfDropped(dropped[one])));
    const plan = await job.run('Working out the balances…', (_, onProgress) =>
      planAgain(preview, deleted, onProgress),
    );
    if (plan) setState({ plan, answers, deleted });
  }

  const questions = SIDES.filter((side) => idsOfDropped(dropped[side]).length > 0);
  return { ...state, questions, answer };
}
