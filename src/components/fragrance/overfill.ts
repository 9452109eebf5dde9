import type { Amount } from '@/domain/model';

/** Why a container can't hold this much, or null. The limit is that of the initial amount. */
export function overfillMessage(level: Amount, size: Amount | null): string | null {
  if (size === null || level <= 3 * size) return null;
  return 'A container can hold three times its size at most. If it is bigger, edit its size first.';
}
