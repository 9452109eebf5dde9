import type { CollectionOrder } from '@/store/fragrances/collection-view';

export const SORT_LABELS: Record<CollectionOrder, string> = {
  house: 'House A–Z',
  recent: 'Recently added',
  lowest: 'Lowest balance',
  unworn: 'Longest unworn',
};
