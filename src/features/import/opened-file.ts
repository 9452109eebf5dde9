import { openFile, openText, type Source } from '@/domain/import/files/open-file';
import { firstDraft, type ImportDraft } from '@/domain/import/rows/draft';
import { progressBetween, type OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import type { PickedFile } from '@/platform/file-types';

export interface OpenedFile {
  /** Null for a pasted list. */
  file: PickedFile | null;
  /** A pasted list, as it was when it was read. */
  text?: string;
  source: Source;
  draft: ImportDraft;
}

async function withDraft(
  file: PickedFile | null,
  source: Source,
  onProgress: OnProgress,
): Promise<OpenedFile> {
  await onProgress(0.5);
  return {
    file,
    source,
    draft: await paced(firstDraft(source), progressBetween(onProgress, 0.5, 1)),
  };
}

export async function openPicked(
  file: PickedFile,
  onProgress: OnProgress,
  encoding?: string,
): Promise<OpenedFile> {
  return withDraft(file, await openFile(file.bytes, encoding, onProgress), onProgress);
}

export async function openPasted(text: string, onProgress: OnProgress): Promise<OpenedFile> {
  return { ...(await withDraft(null, openText(text), onProgress)), text };
}
