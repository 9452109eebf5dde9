import canonicalize from 'canonicalize';

export type JsonObject = Record<string, unknown>;

/** A backup is five levels deep. */
const MAX_DEPTH = 32;
/** Everything up to and including the next bracket that is not inside a string. */
const NEXT_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*[[\]{}]/y;

/** Checked before parsing, which deep nesting can bring to the end of the stack or the memory. */
function isTooDeep(text: string): boolean {
  NEXT_BRACKET.lastIndex = 0;
  for (let depth = 0; NEXT_BRACKET.test(text);) {
    depth += '[{'.includes(text[NEXT_BRACKET.lastIndex - 1]!) ? 1 : -1;
    if (depth > MAX_DEPTH) return true;
  }
  return false;
}

export function parseObject(text: string): JsonObject | null {
  try {
    return /^\s*\{/.test(text) && !isTooDeep(text) ? (JSON.parse(text) as JsonObject) : null;
  } catch {
    return null;
  }
}

function isInCanonicalOrder(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  if (Array.isArray(value)) return value.every(isInCanonicalOrder);
  let previous: string | undefined;
  for (const key in value) {
    if (previous !== undefined && key <= previous) return false;
    if (!isInCanonicalOrder((value as Record<string, unknown>)[key])) return false;
    previous = key;
  }
  return true;
}

/**
 * The RFC 8785 form. Where the keys are already sorted, as in the app's own files, the engine's
 * serializer gives the same text many times faster.
 */
export function canonicalJson(value: unknown): string {
  return isInCanonicalOrder(value) ? JSON.stringify(value) : canonicalize(value)!;
}

/** Equality of plain JSON values, whatever the order of their keys. */
export function sameContent(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) && a.length !== (b as unknown[]).length) return false;
  for (const key in a) {
    const left: unknown = a[key as keyof object];
    const right: unknown = b[key as keyof object];
    if (left !== right && !sameContent(left, right)) return false;
  }
  return true;
}
