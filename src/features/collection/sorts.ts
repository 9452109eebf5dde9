import type { ShelfSort } from '@/store/fragrances/collection-view';

export const SORT_LABELS: Record<ShelfSort, string> = {
  house: 'House A–Z',
  recent: 'Recently added',
  lowest: 'Lowest balance',
  unworn: 'Longest unworn',
};
