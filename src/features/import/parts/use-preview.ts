import { useEffect, useState } from 'react';

import type { ImportDraft } from '@/domain/import/draft';
import type { ImportPlan } from '@/domain/import/plan';
import { planImport } from '@/domain/import/plan-import';
import { driftsOf, type NamedDrift } from '@/domain/import/records';
import { RuleError } from '@/domain/rule-error';
import { deviceZone, now } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { nextPaint } from '@/platform/next-paint';

import type { DatasetSource } from './use-dataset';

export interface Preview {
  /** The draft that it was worked out from. */
  draft: ImportDraft;
  plan: ImportPlan;
  drifts: NamedDrift[];
}

interface PreviewState {
  /** The previous one while the draft is read again. */
  preview: Preview | null;
  /** From 0 to 1, or null once the preview is up to date. */
  progress: number | null;
  failure: string | null;
}

async function previewOf(
  readData: DatasetSource,
  draft: ImportDraft,
  onProgress: (fraction: number) => void,
): Promise<Preview> {
  const data = await readData();
  onProgress(0.6);
  await nextPaint();
  const moment = { now: now(), zone: deviceZone, newId };
  const plan = planImport(draft, data, moment);
  return { draft, plan, drifts: driftsOf(plan, data, moment) };
}

export function usePreview(draft: ImportDraft, readData: DatasetSource): PreviewState {
  const [preview, setPreview] = useState<Preview | null>(null);
  const [fraction, setFraction] = useState(0.2);
  const [failed, setFailed] = useState<{ draft: ImportDraft; message: string }>();

  useEffect(() => {
    let wanted = true;
    previewOf(readData, draft, setFraction).then(
      (next) => wanted && setPreview(next),
      (error: unknown) => {
        const message =
          error instanceof RuleError
            ? error.message
            : 'The preview couldn’t be made. Go back and try again.';
        if (wanted) setFailed({ draft, message });
      },
    );
    return () => {
      wanted = false;
    };
  }, [readData, draft]);

  const failure = failed?.draft === draft ? failed.message : null;
  return { preview, failure, progress: preview?.draft === draft || failure ? null : fraction };
}
