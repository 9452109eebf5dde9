import type { CollectionOrder } from '@/store/fragrances/collection-view';

/** In the menu, and in a word on the button that opens it. */
export const SORT_LABELS: Record<CollectionOrder, { full: string; short: string }> = {
  recent: { full: 'Recently added', short: 'Newest' },
  house: { full: 'House A–Z', short: 'House' },
  name: { full: 'Name A–Z', short: 'Name' },
  rating: { full: 'Highest rated', short: 'Rating' },
  mostWorn: { full: 'Most worn', short: 'Most worn' },
  unworn: { full: 'Longest unworn', short: 'Unworn' },
  lowest: { full: 'Lowest balance', short: 'Lowest' },
};
