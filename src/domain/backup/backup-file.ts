import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { cancelOrphans } from '../merge/merge';
import type { Dataset, Instant } from '../model';
import type { Zone } from '../moment';
import { share, unwatched, type OnProgress } from '../progress';
import { RuleError } from '../rule-error';
import { decodeData } from './decode';
import { encodeData } from './encode';
import { seal, unseal } from './envelope';
import { BACKUP_VERSION, InconsistentData, MAX_BACKUP_BYTES, type Sha256 } from './format';
import { parseInstant } from './instants';
import { checkIntegrity, checkLedger } from './integrity';
import { normalEntries } from './normalise';
import { migrateVersion1 } from './version-1';

export interface BackupTools {
  sha256: Sha256;
  zone: Zone;
  onProgress?: OnProgress;
}

export interface Backup {
  createdAt: Instant;
  /** The version that the file was written in. `data` has been migrated. */
  schemaVersion: number;
  data: Dataset;
  /** Deductions that had no wear in the file, and have been cancelled. */
  mended: number;
}

/** Throws a `RuleError` that says why a file can't be restored. */
export async function readBackup(file: Uint8Array | string, tools: BackupTools): Promise<Backup> {
  const { sha256, zone, onProgress = unwatched } = tools;
  const envelope = await unseal(typeof file === 'string' ? file : legacyHookDecode(file), sha256);
  const { schemaVersion } = envelope;
  const created = typeof envelope.createdAt === 'string' && parseInstant(envelope.createdAt, zone);
  if (!created) throw new InconsistentData('The backup’s date', 'Not an ISO 8601 date and time.');

  const data = await decodeData(envelope, zone, share(onProgress, 0.3, 0.8));
  if (schemaVersion === 1) {
    checkLedger(data);
    migrateVersion1(data);
  }
  checkIntegrity(data);
  const entries = await normalEntries(data, share(onProgress, 0.85, 1));
  const cancelled = cancelOrphans(entries, data.wears);
  return {
    createdAt: created.instant,
    schemaVersion,
    data: { ...data, entries: entries.concat(cancelled) },
    mended: cancelled.length,
  };
}

function isTooLarge(text: string): boolean {
  // UTF-8 takes three bytes at most for each UTF-16 unit.
  if (text.length * 3 <= MAX_BACKUP_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
}

/** The text of a backup file. It has been through the checks that a restore would make. */
export async function writeBackup(
  dataset: Dataset,
  createdAt: Instant,
  { sha256, zone, onProgress = unwatched }: BackupTools,
): Promise<string> {
  const { data, json } = await encodeData(dataset, share(onProgress, 0, 0.4));
  try {
    const envelope = { data, schemaVersion: BACKUP_VERSION };
    checkIntegrity(await decodeData(envelope, zone, share(onProgress, 0.4, 0.9)));
  } catch (error) {
    if (!(error instanceof InconsistentData)) throw error;
    throw new RuleError(`No backup was made, because it could not be restored. ${error.detail}`);
  }
  const text = await seal(json, createdAt, sha256);
  if (isTooLarge(text)) {
    throw new RuleError('No backup was made: it would be over the 200 MB that can be restored.');
  }
  return text;
}
