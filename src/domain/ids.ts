import { v5 } from 'uuid';

/** Part of the backup format: two devices must derive the same id for the same thing. */
export const ID_NAMESPACE = '7b0c5f0e-3d52-4a8c-9a47-6f1d2c8e5b93';

export function reversalId(targetId: string): string {
  return v5(targetId, ID_NAMESPACE);
}

export function occasionId(label: string): string {
  return v5(label.toLowerCase(), ID_NAMESPACE);
}

/** The id that every device gives to the thing that these parts describe. */
export function derivedId(...parts: (string | number | null)[]): string {
  return v5(parts.join(' '), ID_NAMESPACE);
}

/** Up to sixteen ids that follow from a derived one, without the cost of deriving each. */
export function idsAfter(id: string): () => string {
  let count = 0;
  return () => id.slice(0, -1) + (count++).toString(16);
}

/** The same on two devices with one ledger, and new in that ledger since it covers the other fixes. */
export function levelFixId(basisId: string, amount: number, fixIds: string[]): string {
  return derivedId('levelFix', basisId, amount, [...fixIds].sort().join(' '));
}

export function idOf({ id }: { id: string }): string {
  return id;
}
