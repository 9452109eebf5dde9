import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { RuleError } from '@/domain/rule-error';
import type { Bytes } from '@/lib/bytes';

import type { FileLabel, OutgoingFile, PickedFile, SaveFile, SizeLimit } from './file-types';
import { sha256 } from './hash';

const OUTGOING_FOLDER = 'outgoing';
/** Where expo-document-picker left copies for earlier releases. */
const PICKED_FOLDER = 'DocumentPicker';
/** From Android and from iOS. */
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Null if the person cancels. */
export async function pickFile({ maxBytes, tooLarge }: SizeLimit): Promise<PickedFile | null> {
  // A narrower type greys out good files on some versions of Android, and in Expo Go there a copy
  // in the cache lies where the app may not read.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    if (file.size > maxBytes) throw new RuleError(tooLarge);
    const bytes = await file.bytes();
    // Android's file providers need not report a size.
    if (bytes.length > maxBytes) throw new RuleError(tooLarge);
    return { name: asset.name, bytes };
  } finally {
    // iOS hands over a temporary copy. Android hands over the person's own file.
    if (Platform.OS === 'ios') discard(file);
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

/** Hands the text to the share sheet as a message. A browser saves it as a file of this name. */
export async function shareText(_name: string, text: string): Promise<void> {
  await Share.share({ message: text });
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

/** iOS's picker copies into the app's tmp/<bundle id>-Inbox. */
function pickerInboxes(): (File | Directory)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp');
  try {
    return temporary.list().filter(({ name }) => name.endsWith('-Inbox'));
  } catch {
    // Expo Go keeps the cache elsewhere.
    return [];
  }
}

/** Deletes the exports, backups and picked copies that the app still holds. */
export function sweepCachedFiles(): void {
  for (const name of [OUTGOING_FOLDER, PICKED_FOLDER]) discard(new Directory(Paths.cache, name));
  pickerInboxes().forEach(discard);
}

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // Tidying up must not fail the job that it follows, or hide that job's own error.
  }
}
