/** Equality of plain JSON values, whatever the order of their keys. */
export function sameContent(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) && a.length !== (b as unknown[]).length) return false;
  for (const key in a) {
    if (!sameContent(a[key as keyof object], b[key as keyof object])) return false;
  }
  return true;
}
