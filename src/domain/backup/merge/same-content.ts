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
