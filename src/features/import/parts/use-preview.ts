import { useEffect, useState } from 'react';

import type { ImportDraft } from '@/domain/import/draft';
import type { ImportPlan } from '@/domain/import/plan';
import { planImport } from '@/domain/import/plan-import';
import { driftsOf, type NamedDrift } from '@/domain/import/records';
import { RuleError } from '@/domain/rule-error';
import { deviceZone, now } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { nextPaint } from '@/platform/next-paint';
import { readDatasetWatched } from '@/store/queries/backup';
import type { Store } from '@/store/store';
import { useStore } from '@/store/store-provider';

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
  store: Store,
  draft: ImportDraft,
  onProgress: (fraction: number) => void,
): Promise<Preview> {
  const data = await store.read((db) =>
    readDatasetWatched(db, async (fraction) => onProgress(fraction / 2)),
  );
  onProgress(0.5);
  await nextPaint();
  const moment = { now: now(), zone: deviceZone, newId };
  const plan = planImport(draft, data, moment);
  return { draft, plan, drifts: driftsOf(plan, data, moment) };
}

export function usePreview(draft: ImportDraft): PreviewState {
  const store = useStore();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [fraction, setFraction] = useState(0);
  const [failed, setFailed] = useState<{ draft: ImportDraft; message: string }>();

  useEffect(() => {
    let wanted = true;
    previewOf(store, draft, setFraction).then(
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
  }, [store, draft]);

  const failure = failed?.draft === draft ? failed.message : null;
  return { preview, failure, progress: preview?.draft === draft || failure ? null : fraction };
}
