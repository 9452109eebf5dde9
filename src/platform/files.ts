import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { RuleError } from '@/domain/rule-error';
import type { Bytes } from '@/lib/bytes';

import type { FileLabel, OutgoingFile, PickedFile, SaveFile, SizeLimit } from './file-types';
import { sha256 } from './hash';

const OUTGOING_FOLDER = 'outgoing';
/** Where expo-document-picker puts its copies. */
const PICKED_FOLDER = 'DocumentPicker';
/** From Android and from iOS. */
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Null if the person cancels. */
export async function pickFile({ maxBytes, tooLarge }: SizeLimit): Promise<PickedFile | null> {
  // A narrower type greys out good files on some versions of Android.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    // The copy's own size, because Android's file providers need not report one.
    if (copy.size > maxBytes) throw new RuleError(tooLarge);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    discard(copy);
  }
}

async function writeVerified(file: File, bytes: Bytes): Promise<void> {
  try {
    await file.write(bytes);
    const [written, meant] = await Promise.all([file.digest('SHA-256'), sha256(bytes)]);
    if (written !== meant) throw new Error('The file read back differs from what was written.');
  } catch (error) {
    discard(file);
    throw error;
  }
}

/**
 * Resolves when the share sheet closes, whether or not the file went anywhere. The receiving app
 * may read it later still, so it stays in the cache until the next sweep.
 */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await writeVerified(file, bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function canSaveToFolder(): boolean {
  return true;
}

/** Asks where a file should go. Null if the person cancels. */
export async function chooseDestination({ name, mimeType }: FileLabel): Promise<SaveFile | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return async (bytes) => writeVerified(folder.createFile(name, mimeType), bytes);
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

/** Deletes the exports, backups and picked copies that are still in the cache. */
export function sweepCachedFiles(): void {
  for (const name of [OUTGOING_FOLDER, PICKED_FOLDER]) discard(new Directory(Paths.cache, name));
}

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // Tidying up must not fail the job that it follows, or hide that job's own error.
  }
}
