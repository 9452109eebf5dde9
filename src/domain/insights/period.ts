import type { Day } from '../model';
import { addDays, yearOf } from '../time/days';

export const DAY_COUNTS = [7, 30, 90] as const;

export type Period =
  | { kind: 'days'; count: (typeof DAY_COUNTS)[number] }
  | { kind: 'year'; year: number }
  | { kind: 'all' };

/** Everything that a figure of Insights depends on, apart from the records. */
export interface Scope {
  period: Period;
  today: Day;
  /** Counts the containers of one scent as one. */
  together: boolean;
}

/** Both ends are included, and null leaves one open. */
export interface DayRange {
  from: Day | null;
  to: Day | null;
}

export function newYearsDay(year: number): Day {
  return `${String(year).padStart(4, '0')}-01-01`;
}

/** A period that holds today has no end: after a flight west, a wear's day can be tomorrow. */
export function rangeOf({ period, today }: Scope): DayRange {
  switch (period.kind) {
    case 'days':
      return { from: addDays(today, 1 - period.count), to: null };
    case 'year': {
      const to = period.year < yearOf(today) ? addDays(newYearsDay(period.year + 1), -1) : null;
      return { from: newYearsDay(period.year), to };
    }
    case 'all':
      return { from: null, to: null };
  }
}

/** The days that a period is compared with. An unfinished year meets the same days of the last. */
export function rangeBefore({ period, today }: Scope): { from: Day; to: Day } | null {
  switch (period.kind) {
    case 'days':
      return { from: addDays(today, 1 - 2 * period.count), to: addDays(today, -period.count) };
    case 'year': {
      const from = newYearsDay(period.year - 1);
      const last = period.year < yearOf(today) ? '12-31' : today.slice(5).replace('02-29', '02-28');
      return { from, to: from.slice(0, 5) + last };
    }
    case 'all':
      return null;
  }
}

/** "30", "2025" or "all", as a link holds it. */
export function periodKey(period: Period): string {
  if (period.kind === 'all') return 'all';
  return period.kind === 'days' ? String(period.count) : newYearsDay(period.year).slice(0, 4);
}

/** Anything unknown, a year to come included, is all time. */
export function periodFromKey(key: string | undefined, today: Day): Period {
  const count = DAY_COUNTS.find((days) => String(days) === key);
  if (count) return { kind: 'days', count };
  const isYear = /^\d{4}$/.test(key ?? '') && Number(key) <= yearOf(today);
  return isYear ? { kind: 'year', year: Number(key) } : { kind: 'all' };
}
