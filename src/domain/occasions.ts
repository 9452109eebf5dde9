import { occasionId } from './ids';
import type { Occasion } from './model';

/** Stamp 0 lets any edit or deletion on any device win a merge against them. */
export function defaultOccasions(): Occasion[] {
  return ['Work', 'Casual', 'Evening', 'Date', 'Testing'].map((label, sort) => ({
    id: occasionId(label),
    label,
    sort,
    updatedAt: 0,
  }));
}
