import { useState } from 'react';

import type { LongJob } from '@/components/jobs/use-long-job';
import { idsOfDropped, type Dropped } from '@/domain/backup/merge/deletions';
import { KEEP_EVERYTHING, type MergePlan, type Side } from '@/domain/backup/merge/plan';
import { planAgain, type RestorePreview } from '@/store/backup/jobs';

export type DeletionAnswer = 'keep' | 'delete';

export interface Deletions {
  key: string;
  /** The side that still has the records. */
  side: Side;
  /** What was used after its deletion is asked about apart: there is more to lose. */
  kind: 'dropped' | 'revived';
  records: Dropped;
}

function questionsOf(plan: MergePlan): Deletions[] {
  return (['device', 'backup'] as const)
    .flatMap((side) =>
      (['dropped', 'revived'] as const).map((kind) => ({
        key: `${side} ${kind}`,
        side,
        kind,
        records: plan[kind][side],
      })),
    )
    .filter(({ records }) => idsOfDropped(records).length > 0);
}

interface DeletionChoices {
  /** Follows the answers. Until there is one, it keeps the records. */
  plan: MergePlan;
  questions: Deletions[];
  /** By a question's key. */
  answers: Partial<Record<string, DeletionAnswer>>;
  deleted: ReadonlySet<string>;
  answer(key: string, answer: DeletionAnswer): Promise<void>;
}

export function useDeletionChoices(preview: RestorePreview, job: LongJob): DeletionChoices {
  const questions = questionsOf(preview.plan);
  const [state, setState] = useState<Pick<DeletionChoices, 'plan' | 'answers' | 'deleted'>>({
    plan: preview.plan,
    answers: {},
    deleted: KEEP_EVERYTHING.deleted,
  });

  async function answer(key: string, given: DeletionAnswer): Promise<void> {
    const answers = { ...state.answers, [key]: given };
    if (given === (state.answers[key] ?? 'keep')) return setState({ ...state, answers });
    const deleting = questions.filter((question) => answers[question.key] === 'delete');
    const deleted = new Set(deleting.flatMap(({ records }) => idsOfDropped(records)));
    const plan = await job.run('Working out the balances…', (_, onProgress) =>
      planAgain(preview, deleted, onProgress),
    );
    if (plan) setState({ plan, answers, deleted });
  }

  return { ...state, questions, answer };
}
