import type { WearFilter } from '@/store/wears/queries';

export type LogFilters = Required<Omit<WearFilter, 'search' | 'meant'>>;

/** Whose wears are shown. These filters live in the address, so that other screens can link to them. */
export type Subject = Pick<LogFilters, 'fragranceId' | 'scentOf' | 'combination' | 'byScent'>;

export const NO_SUBJECT: Subject = {
  fragranceId: null,
  scentOf: null,
  combination: null,
  byScent: false,
};

export const NO_FILTERS: LogFilters = {
  from: null,
  to: null,
  occasions: [],
  minRating: null,
  ...NO_SUBJECT,
};

export function subjectIds({ fragranceId, scentOf, combination }: Subject): string[] {
  const id = fragranceId ?? scentOf;
  return id ? [id] : (combination ?? []);
}

export function countFilters(filters: LogFilters): number {
  const { from, to, occasions, minRating } = filters;
  return [from ?? to, ...occasions, minRating, subjectIds(filters)[0]].filter(Boolean).length;
}
