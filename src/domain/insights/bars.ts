import { addDays } from '../days';
import type { Day } from '../model';
import { newYearsDay, yearOf, type Period, type Scope } from './period';

export type BarUnit = 'day' | 'month';

export interface WearBar {
  /** The day, or the first day of the month. */
  start: Day;
  wears: number;
}

const MONTHS = 12;

export function barUnit(period: Period): BarUnit {
  return period.kind === 'days' ? 'day' : 'month';
}

export function barStart(day: Day, unit: BarUnit): Day {
  return unit === 'day' ? day : `${day.slice(0, 8)}01`;
}

function monthNumber(day: Day): number {
  return yearOf(day) * MONTHS + Number(day.slice(5, 7)) - 1;
}

function monthStarts(first: number, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => {
    const year = newYearsDay(Math.floor((first + index) / MONTHS)).slice(0, 4);
    return `${year}-${String(((first + index) % MONTHS) + 1).padStart(2, '0')}-01`;
  });
}

function barStarts({ period, today }: Scope, firstWorn: Day): Day[] {
  switch (period.kind) {
    case 'days':
      return Array.from({ length: period.count }, (_, n) => addDays(today, n + 1 - period.count));
    case 'year':
      return monthStarts(period.year * MONTHS, MONTHS);
    case 'all': {
      // A year at least, so that a new diary is not one bar as wide as the screen.
      const count = Math.max(MONTHS, monthNumber(today) - monthNumber(firstWorn) + 1);
      return monthStarts(monthNumber(today) - count + 1, count);
    }
  }
}

/** Every bar of the period, empty ones too, from counts that may leave some out. */
export function fillBars(scope: Scope, wearsByStart: Record<Day, number>): WearBar[] {
  const firstWorn = Object.keys(wearsByStart).sort()[0] ?? scope.today;
  return barStarts(scope, firstWorn).map((start) => ({ start, wears: wearsByStart[start] ?? 0 }));
}
