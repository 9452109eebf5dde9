import { useEffect, useState } from 'react';

import { newMeter, type Meter } from '@/components/jobs/job-progress';
import { tallyOf, type ImportPlan } from '@/domain/import/plan/plan';
import { marksFor, planImport } from '@/domain/import/plan/plan-import';
import { levelsReachedBy } from '@/domain/import/plan/records';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { progressBetween, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import { deviceZone, now } from '@/platform/time/clock';
import { describeFailure } from '@/platform/errors';
import { newId } from '@/platform/ids';
import { nextPaint } from '@/platform/time/next-paint';
import { takingTurns } from '@/platform/time/turns';
import type { Snapshot } from '@/store/backup/dataset';
import type { DatasetSource } from '@/store/import/use-dataset';

import { previewItems, type PreviewItems } from './preview-items';

export interface Preview {
  /** The draft and the data that it was worked out from. */
  draft: ImportDraft;
  snapshot: Snapshot;
  plan: ImportPlan;
  levelsReached: number;
  items: PreviewItems;
  /** There is nothing to add, but rows were mended or left out that would come back as new. */
  onlyChoices: boolean;
}

export interface PreviewState {
  /** The previous one while the draft is read again. */
  preview: Preview | null;
  /** Null once the preview is up to date. */
  progress: Meter | null;
  failure: string | null;
}

async function previewOf(
  readData: DatasetSource,
  draft: ImportDraft,
  onProgress: OnProgress,
): Promise<Preview> {
  const [snapshot] = await Promise.all([readData(), nextPaint()]);
  const context = { now: now(), zone: deviceZone, newId };
  const plan = await paced(
    planImport(draft, snapshot.data, context),
    progressBetween(onProgress, 0.1, 0.8),
  );
  const levelsReached = await paced(
    levelsReachedBy(plan, snapshot.data, context),
    progressBetween(onProgress, 0.8, 0.95),
  );
  const items = await paced(
    previewItems(plan, snapshot.data.fragrances),
    progressBetween(onProgress, 0.95, 1),
  );
  const marks = tallyOf(plan, draft.answers).changes
    ? []
    : await paced(marksFor(draft, snapshot.data, {}, context), progressBetween(onProgress, 1, 1));
  return { draft, snapshot, plan, levelsReached, items, onlyChoices: marks.length > 0 };
}

/** Without a draft it rests, and forgets its last preview. */
export function usePreview(draft: ImportDraft | null, readData: DatasetSource): PreviewState {
  const [preview, setPreview] = useState<Preview | null>(null);
  const [meter] = useState(newMeter);
  const [failed, setFailed] = useState<{ draft: ImportDraft; message: string }>();
  if (!draft && preview) setPreview(null);

  useEffect(() => {
    if (!draft) return;
    let wanted = true;
    const takeTurns = takingTurns(meter.set);
    // A newer draft stops the work on this one.
    const onProgress: OnProgress = (fraction) =>
      wanted ? takeTurns(fraction) : Promise.reject(new Error('No longer wanted.'));
    previewOf(readData, draft, onProgress).then(
      (next) => wanted && setPreview(next),
      (error: unknown) => {
        const unexpected = 'The preview couldn’t be made. Go back and try again.';
        if (wanted) setFailed({ draft, message: describeFailure(error, unexpected) });
      },
    );
    return () => {
      wanted = false;
    };
  }, [readData, draft, meter]);

  const failure = failed?.draft === draft ? failed.message : null;
  return { preview, failure, progress: preview?.draft === draft || failure ? null : meter };
}
