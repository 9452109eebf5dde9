import { CONCENTRATION_LABELS, FORMAT_LABELS, ratingLabel, STATUS_LABELS } from '@/domain/labels';
import type { CollectionFilter } from '@/store/fragrances/collection';

export type Filters = Required<Omit<CollectionFilter, 'search' | 'meant'>>;

export const NO_FILTERS: Filters = {
  statuses: [],
  formats: [],
  concentrations: [],
  tags: [],
  allTags: false,
  minRating: null,
  neverWorn: false,
  runningLow: false,
};

export const FLAGS = [
  { key: 'neverWorn', label: 'Never worn' },
  { key: 'runningLow', label: 'Running low' },
] as const;

export const MATCH_ALL = 'Match all tags';

export interface AppliedFilter {
  label: string;
  /** The other filters. */
  without: Filters;
}

export function appliedFilters(filters: Filters): AppliedFilter[] {
  function each<Key extends 'statuses' | 'formats' | 'concentrations' | 'tags'>(
    key: Key,
    labelOf: (value: Filters[Key][number]) => string,
  ): AppliedFilter[] {
    const values: Filters[Key][number][] = filters[key];
    return values.map((value) => ({
      label: labelOf(value),
      without: { ...filters, [key]: values.filter((other) => other !== value) },
    }));
  }
  const { minRating, tags, allTags } = filters;
  return [
    ...FLAGS.filter(({ key }) => filters[key]).map(({ key, label }) => ({
      label,
      without: { ...filters, [key]: false },
    })),
    ...each('statuses', (status) => STATUS_LABELS[status]),
    ...each('formats', (format) => FORMAT_LABELS[format]),
    ...each('concentrations', (concentration) => CONCENTRATION_LABELS[concentration]),
    ...(minRating
      ? [{ label: ratingLabel(minRating), without: { ...filters, minRating: null } }]
      : []),
    ...each('tags', (tag) => tag),
    ...(allTags && tags.length > 1
      ? [{ label: MATCH_ALL, without: { ...filters, allTags: false } }]
      : []),
  ];
}
