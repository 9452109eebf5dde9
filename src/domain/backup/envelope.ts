import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { utf8, type Bytes } from '@/lib/bytes';
import type { OnProgress } from '@/lib/progress';

import type { Instant } from '../model';
import { RuleError } from '../rule-error';
import { instantText } from '../time/days';
import { BACKUP_FORMAT, BACKUP_VERSION, REFUSALS, type Sha256 } from './format';
import { canonicalJson, parseObject, type JsonObject } from './json';
import { portionsOf, type Portion } from './portions';

/** A file whose hashes are right and whose version this app reads. */
export interface Envelope {
  schemaVersion: number;
  createdAt: unknown;
  /** Can be gone through once. */
  portions: Iterable<Portion>;
}

/** What `seal` puts before the data and after it. */
const OWN_HEADER = /^(\{(?:"\w+":(?:\d|"[\w:.-]+"),){5})"data":(?=\{)/;
const OWN_ENDING = '}\n';
const MAX_HEADER_BYTES = 400;
/** No less than what `seal` adds to the data. */
export const ENVELOPE_BYTES = MAX_HEADER_BYTES;

/** Whether this app reads the version, and its header has a hash of its own. */
function isSealed(version: unknown): version is number {
  return Number.isInteger(version) && Number(version) >= 2 && Number(version) <= BACKUP_VERSION;
}

function headerJson({ createdAt, format, schemaVersion, sha256 }: JsonObject): string {
  return canonicalJson({ createdAt, format, schemaVersion, sha256 });
}

/** Wraps the canonical JSON of `data` in the header and its two hashes: a file, in pieces. */
export async function seal(dataJson: Bytes, createdAt: Instant, hash: Sha256): Promise<Bytes[]> {
  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_VERSION,
    createdAt: instantText(createdAt),
    sha256: await hash(dataJson),
  };
  const headerSha256 = await hash(utf8(headerJson(header)));
  const opening = `${JSON.stringify({ ...header, headerSha256 }).slice(0, -1)},"data":`;
  return [utf8(opening), dataJson, utf8(OWN_ENDING)];
}

/**
 * In a file just as `seal` left it, the data is already canonical, so its bytes are hashed without
 * being parsed. Null for any other file.
 */
async function unsealUntouched(
  file: Uint8Array,
  hash: Sha256,
  onProgress: OnProgress,
): Promise<Envelope | null> {
  const opening = OWN_HEADER.exec(String.fromCharCode(...file.subarray(0, MAX_HEADER_BYTES)));
  const header = opening && parseObject(`${opening[1]!.slice(0, -1)}}`);
  const end = file.length - OWN_ENDING.length;
  if (header?.format !== BACKUP_FORMAT || !isSealed(header.schemaVersion)) return null;
  if (String.fromCharCode(...file.subarray(end)) !== OWN_ENDING) return null;
  const start = opening![0].length;
  const json = file.slice(start, end);
  await onProgress(0.5);
  const intact =
    header.sha256 === (await hash(json)) &&
    header.headerSha256 === (await hash(utf8(headerJson(header))));
  await onProgress(1);
  const portions = portionsOf(file.subarray(start, end));
  return intact
    ? { schemaVersion: header.schemaVersion, createdAt: header.createdAt, portions }
    : null;
}

/** Each test has two marks to go by, so that damage to one doesn't make the file a stranger. */
function beginsLikeBackup(text: string): boolean {
  return /^\s*\{\s*("|$)/.test(text) || text.slice(0, 100).includes(`"${BACKUP_FORMAT}"`);
}

function isShapedLikeBackup({ format, data }: JsonObject): boolean {
  return format === BACKUP_FORMAT || 'ledgerEntries' in Object(data);
}

async function hashesMatch(file: JsonObject, hash: Sha256): Promise<boolean> {
  let hashed: [json: string, expected: unknown][];
  try {
    hashed = [
      [headerJson(file), file.headerSha256],
      [canonicalJson(file.data ?? null), file.sha256],
    ];
  } catch {
    // What has no canonical form, such as half of a surrogate pair, was never hashed.
    return false;
  }
  for (const [json, expected] of hashed) {
    if (expected != null && expected !== (await hash(utf8(json)))) return false;
  }
  return true;
}

/** The hashes come before the version, so that an edited version number reads as damage. */
async function unsealText(text: string, hash: Sha256): Promise<Envelope> {
  if (!/\S/.test(text)) throw new RuleError(REFUSALS.empty);
  const file = parseObject(text);
  if (!file) throw new RuleError(beginsLikeBackup(text) ? REFUSALS.damaged : REFUSALS.foreign);
  if (!isShapedLikeBackup(file)) throw new RuleError(REFUSALS.foreign);

  const { format, schemaVersion: version, createdAt, data, sha256, headerSha256 } = file;
  const intact = format === BACKUP_FORMAT && (await hashesMatch(file, hash));
  if (intact && typeof version === 'number' && version > BACKUP_VERSION) {
    throw new RuleError(REFUSALS.newer);
  }
  if (intact && sha256 && (version === 1 || (isSealed(version) && headerSha256))) {
    return { schemaVersion: version, createdAt, portions: [{ data, reached: 1 }] };
  }
  throw new RuleError(REFUSALS.damaged);
}

export async function unseal(
  file: Uint8Array,
  hash: Sha256,
  onProgress: OnProgress,
): Promise<Envelope> {
  return (
    (await unsealUntouched(file, hash, onProgress)) ?? unsealText(legacyHookDecode(file), hash)
  );
}
