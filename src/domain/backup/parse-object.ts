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
