import type { WearFilter } from '@/store/wears/queries';

export type LogFilters = Required<Omit<WearFilter, 'search'>>;

export const NO_FILTERS: LogFilters = {
  from: null,
  to: null,
  occasions: [],
  minRating: null,
  fragranceId: null,
};

export function countFilters({ from, to, occasions, minRating, fragranceId }: LogFilters): number {
  return [from ?? to, ...occasions, minRating, fragranceId].filter(Boolean).length;
}
