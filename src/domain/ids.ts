import { v5 } from 'uuid';

/** Part of the backup format: two devices must derive the same id for the same thing. */
export const ID_NAMESPACE = '7b0c5f0e-3d52-4a8c-9a47-6f1d2c8e5b93';

export function reversalId(targetId: string): string {
  return v5(targetId, ID_NAMESPACE);
}

export function occasionId(label: string): string {
  return v5(label.toLowerCase(), ID_NAMESPACE);
}

/** The same answer about the same ledger gets one id, so that it counts once after a merge. */
export function levelAnswerId(
  cause: 'levelFix' | 'levelAccepted',
  amount: number,
  entryIds: string[],
): string {
  return v5([cause, amount, ...[...entryIds].sort()].join(' '), ID_NAMESPACE);
}

export function idOf({ id }: { id: string }): string {
  return id;
}
