import { explainFailure } from '@/platform/errors';
import type { PickedFile, SizeLimit } from '@/platform/file-types';
import { pickFile } from '@/platform/files';

/** For an import and a restore alike. Null if the person cancels. */
export function chooseFile(limit: SizeLimit): Promise<PickedFile | null> {
  return explainFailure(
    pickFile(limit),
    'The file couldn’t be opened. If it is in a cloud folder, download it first.',
  );
}

/** Waits for a picker to close. A failure is left for the job that follows to report. */
export function isCancelled(picking: Promise<unknown>): Promise<boolean> {
  return picking.then(
    (picked) => picked === null,
    () => false,
  );
}
