import { joinBytes, type Bytes } from '@/lib/bytes';
import { progressBetween, unwatched, type OnProgress } from '@/lib/progress';
import { keyedBy, paced, type Work } from '@/lib/work';

import { idOf } from '../ids';
import { upgradeLedgers } from '../ledger/upgrade';
import type { Dataset, Instant } from '../model';
import { RuleError } from '../rule-error';
import { shareTraits } from '../scents';
import type { Zone } from '../time/command-context';
import { decodeData, recordDecoder } from './decode';
import { encodeData } from './encode';
import { seal, unseal } from './envelope';
import { BACKUP_VERSION, InconsistentData, MAX_BACKUP_BYTES, type Sha256 } from './format';
import { parseInstant } from '../time/instants';
import { checkIntegrity, checkLedger } from './integrity';
import { cancelOrphans } from './merge/merge';
import { normaliseEntries } from './normalise';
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

/** Checks and mends `data` in place. Returns how many deductions it had to cancel. */
function* makeSound(data: Dataset, schemaVersion: number): Work<number> {
  if (schemaVersion === 1) {
    yield* checkLedger(data);
    yield* migrateVersion1(data);
  }
  yield* checkIntegrity(data);
  data.fragrances = shareTraits(data.fragrances);
  yield 0.4;
  yield* normaliseEntries(data);
  yield 0.9;
  const cancelled = yield* cancelOrphans(data.entries, data.wears);
  data.entries = data.entries.concat(cancelled);
  if (schemaVersion < 3) {
    const upgraded = yield* upgradeLedgers(data.fragrances, data.entries);
    data.entries = [...(yield* keyedBy([...data.entries, ...upgraded], idOf)).values()];
  }
  return cancelled.length;
}

/** Throws a `RuleError` that says why a file can't be restored. */
export async function readBackup(file: Uint8Array, tools: BackupTools): Promise<Backup> {
  const { sha256, zone, onProgress = unwatched } = tools;
  const envelope = await unseal(file, sha256, progressBetween(onProgress, 0, 0.05));
  const { schemaVersion } = envelope;
  const created = typeof envelope.createdAt === 'string' && parseInstant(envelope.createdAt, zone);
  if (!created) throw new InconsistentData('The backup’s date', 'Not an ISO 8601 date and time.');

  const data = await paced(decodeData(envelope, zone), progressBetween(onProgress, 0.05, 0.7));
  const mended = await paced(makeSound(data, schemaVersion), progressBetween(onProgress, 0.7, 1));
  return { createdAt: created.instant, schemaVersion, data, mended };
}

/** Encodes the data, and puts it through the checks that a restore would make. */
function* encodeRestorable(dataset: Dataset, zone: Zone): Work<Bytes> {
  const decode = recordDecoder(BACKUP_VERSION, zone);
  try {
    yield* checkIntegrity(dataset);
    return yield* encodeData(dataset, (section, records) => {
      for (const record of records) decode(section, record);
    });
  } catch (error) {
    if (!(error instanceof InconsistentData)) throw error;
    throw new RuleError(`No backup was made, because it could not be restored. ${error.detail}`);
  }
}

export async function writeBackup(
  dataset: Dataset,
  createdAt: Instant,
  { sha256, zone, onProgress = unwatched }: BackupTools,
): Promise<Bytes> {
  const json = await paced(encodeRestorable(dataset, zone), progressBetween(onProgress, 0, 0.9));
  await onProgress(0.9);
  const pieces = await seal(json, createdAt, sha256);
  await onProgress(0.95);
  const file = await paced(joinBytes(pieces), progressBetween(onProgress, 0.95, 1));
  if (file.length > MAX_BACKUP_BYTES) {
    throw new RuleError('No backup was made: it would be over the 200 MB that can be restored.');
  }
  return file;
}
