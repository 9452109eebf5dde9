import { firstDraft, type ImportDraft } from '@/domain/import/draft';
import { openFile, openText, type Source } from '@/domain/import/files/open-file';
import type { PickedFile } from '@/platform/file-types';

export interface OpenedFile {
  /** Null for a pasted list. */
  file: PickedFile | null;
  source: Source;
  draft: ImportDraft;
}

export async function openPicked(file: PickedFile, encoding?: string): Promise<OpenedFile> {
  const source = await openFile(file.bytes, encoding);
  return { file, source, draft: firstDraft(source) };
}

export function openPasted(text: string): OpenedFile {
  const source = openText(text);
  return { file: null, source, draft: firstDraft(source) };
}
