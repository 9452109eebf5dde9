import canonicalize from 'canonicalize';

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
