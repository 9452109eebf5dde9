import { instantText } from '../days';
import type { Instant } from '../model';
import { RuleError } from '../rule-error';
import { canonicalJson } from './canonical-json';
import { BACKUP_FORMAT, BACKUP_VERSION, REFUSALS, type Sha256 } from './format';

/** A file whose hashes are right and whose version this app reads. */
export interface Envelope {
  schemaVersion: number;
  createdAt: unknown;
  data: unknown;
}

type JsonObject = Record<string, unknown>;

/** A backup is five levels deep. */
const MAX_DEPTH = 32;
/** Everything up to and including the next bracket that is not inside a string. */
const NEXT_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*[[\]{}]/y;

function headerJson({ createdAt, format, schemaVersion, sha256 }: JsonObject): string {
  return canonicalJson({ createdAt, format, schemaVersion, sha256 });
}

/** Wraps the canonical JSON of `data` in the header and its two hashes. */
export async function seal(dataJson: string, createdAt: Instant, hash: Sha256): Promise<string> {
  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_VERSION,
    createdAt: instantText(createdAt),
    sha256: await hash(dataJson),
  };
  const headerSha256 = await hash(headerJson(header));
  return `${JSON.stringify({ ...header, headerSha256 }).slice(0, -1)},"data":${dataJson}}\n`;
}

/** Checked before parsing, which deep nesting can bring to the end of the stack or the memory. */
function isTooDeep(text: string): boolean {
  NEXT_BRACKET.lastIndex = 0;
  for (let depth = 0; NEXT_BRACKET.test(text);) {
    depth += '[{'.includes(text[NEXT_BRACKET.lastIndex - 1]!) ? 1 : -1;
    if (depth > MAX_DEPTH) return true;
  }
  return false;
}

function parseObject(text: string): JsonObject | null {
  try {
    return /^\s*\{/.test(text) && !isTooDeep(text) ? (JSON.parse(text) as JsonObject) : null;
  } catch {
    return null;
  }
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
    if (expected != null && expected !== (await hash(json))) return false;
  }
  return true;
}

/** The hashes come before the version, so that an edited version number reads as damage. */
export async function unseal(text: string, hash: Sha256): Promise<Envelope> {
  if (!/\S/.test(text)) throw new RuleError(REFUSALS.empty);
  const file = parseObject(text);
  if (!file) throw new RuleError(beginsLikeBackup(text) ? REFUSALS.damaged : REFUSALS.foreign);
  if (!isShapedLikeBackup(file)) throw new RuleError(REFUSALS.foreign);

  const { format, schemaVersion: version, createdAt, data, sha256, headerSha256 } = file;
  const intact = format === BACKUP_FORMAT && (await hashesMatch(file, hash));
  if (intact && typeof version === 'number' && version > BACKUP_VERSION) {
    throw new RuleError(REFUSALS.newer);
  }
  if (intact && sha256 && (version === 1 || (version === 2 && headerSha256))) {
    return { schemaVersion: version, createdAt, data };
  }
  throw new RuleError(REFUSALS.damaged);
}
