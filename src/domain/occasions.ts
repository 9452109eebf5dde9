import { occasionId } from './ids';
import type { Instant, Occasion } from './model';
import { compareText, matchKey } from './text/text';

/** Stamp 0 lets any edit or deletion on any device win a merge against them. */
export function defaultOccasions(): Occasion[] {
  return ['Work', 'Casual', 'Evening', 'Date', 'Testing'].map((label, sort) => ({
    id: occasionId(label),
    label,
    sort,
    sortedAt: null,
    updatedAt: 0,
  }));
}

export function sortStamp({ sortedAt, updatedAt }: Occasion): Instant {
  return sortedAt ?? updatedAt;
}

/** In their order. Two devices can each add a spelling of one label, and only one is listed. */
export function listed(occasions: readonly Occasion[]): Occasion[] {
  const byId = [...occasions].sort((a, b) => compareText(a.id, b.id));
  return [...new Map(byId.map((occasion) => [matchKey(occasion.label), occasion])).values()].sort(
    (a, b) => a.sort - b.sort || compareText(a.label, b.label),
  );
}
