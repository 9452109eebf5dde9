import { getDocumentAsync } from 'expo-document-picker';

import { RuleError } from '@/domain/rule-error';
import { utf8, type Bytes } from '@/lib/bytes';

import type { FileLabel, OutgoingFile, PickedFile, SaveFile, SizeLimit } from './file-types';
import { sha256 } from './hash';

/** The File System Access API, which only Chromium's browsers have. */
declare function showSaveFilePicker(options: {
  suggestedName: string;
}): Promise<FileSystemFileHandle>;

/** Safari reads a download's address some time after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

export async function pickFile({ maxBytes, tooLarge }: SizeLimit): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  if (asset.file.size > maxBytes) throw new RuleError(tooLarge);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}

export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

export function shareText(name: string, text: string): Promise<void> {
  return shareFile({ name: `${name}.txt`, mimeType: 'text/plain', bytes: utf8(`${text}\n`) });
}

export function canSaveToFolder(): boolean {
  return typeof showSaveFilePicker === 'function';
}

async function writeVerified(handle: FileSystemFileHandle, bytes: Bytes): Promise<void> {
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
  const written = new Uint8Array(await (await handle.getFile()).arrayBuffer());
  if ((await sha256(written)) !== (await sha256(bytes))) {
    throw new Error('The file read back differs from what was written.');
  }
}

export async function chooseDestination({ name }: FileLabel): Promise<SaveFile | null> {
  try {
    const handle = await showSaveFilePicker({ suggestedName: name });
    return (bytes) => writeVerified(handle, bytes);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

/** A browser keeps no copy of what was picked or downloaded. */
export function sweepCachedFiles(): void {}
