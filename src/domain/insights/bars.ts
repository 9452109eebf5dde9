import type { Day } from '../model';
import { addDays, startOfMonth, yearOf } from '../time/days';
import { newYearsDay, type Period, type Scope } from './period';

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
  return unit === 'day' ? day : startOfMonth(day);
}

function monthNumber(day: Day): number {
  return yearOf(day) * MONTHS + Number(day.slice(5, 7)) - 1;
}

function monthStarts(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => startOfMonth(first, index));
}

function barStarts({ period, today }: Scope, firstWorn: Day): Day[] {
  switch (period.kind) {
    case 'days':
      return Array.from({ length: period.count }, (_, n) => addDays(today, n + 1 - period.count));
    case 'year':
      return monthStarts(newYearsDay(period.year), MONTHS);
    case 'all': {
      // A year at least, so that a new log is not one bar as wide as the screen.
      const count = Math.max(MONTHS, monthNumber(today) - monthNumber(firstWorn) + 1);
      return monthStarts(startOfMonth(today, 1 - count), count);
    }
  }
}

/** Up to this many bars each have a letter under them, and room for the period before. */
export const MOST_WIDE_BARS = MONTHS;

/** The bar of the period before that stands beside the one that starts on `start`. */
export function startBefore(period: Period, start: Day): Day {
  return period.kind === 'days' ? addDays(start, -period.count) : startOfMonth(start, -MONTHS);
}

/** Every bar of the period, empty ones too, from counts that may leave some out. */
export function fillBars(scope: Scope, wearsByStart: Record<Day, number>): WearBar[] {
  const firstWorn = Object.keys(wearsByStart).sort()[0] ?? scope.today;
  return barStarts(scope, firstWorn).map((start) => ({ start, wears: wearsByStart[start] ?? 0 }));
}

const MOST_TICKS = 4;
const LEAST_TOP = 2;

/** Evenly spaced whole numbers above 0. The last is the top of the axis, and holds `greatest`. */
export function wholeTicks(greatest: number): number[] {
  const top = Math.max(LEAST_TOP, greatest);
  const magnitude = 10 ** (String(Math.ceil(top / MOST_TICKS)).length - 1);
  const step = [1, 2, 5, 10].map((n) => n * magnitude).find((n) => n * MOST_TICKS >= top)!;
  return Array.from({ length: Math.ceil(top / step) }, (_, index) => (index + 1) * step);
}
