import type { Day } from '../model';
import { addDays, dayAsUtc, daysBetween, startOfMonth } from './days';

export type CalendarSpan = 'week' | 'month';

const WEEK = 7;

export function sameMonth(a: Day, b: Day): boolean {
  return a.slice(0, 7) === b.slice(0, 7);
}

/** `firstWeekday` is 0 for Sunday. */
function startOfWeek(day: Day, firstWeekday: number): Day {
  return addDays(day, -((dayAsUtc(day).getUTCDay() - firstWeekday + WEEK) % WEEK));
}

/** The whole weeks that cover the week or month of `day`. */
export function weeksOf(day: Day, span: CalendarSpan, firstWeekday: number): Day[][] {
  const first = startOfWeek(span === 'week' ? day : startOfMonth(day), firstWeekday);
  const weeks = span === 'week' ? 1 : Math.ceil(daysBetween(first, startOfMonth(day, 1)) / WEEK);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: WEEK }, (__, weekday) => addDays(first, week * WEEK + weekday)),
  );
}

/** The last day of the week or month before or after that of `day`. */
export function turnPage(day: Day, span: CalendarSpan, by: 1 | -1, firstWeekday: number): Day {
  const following =
    span === 'week'
      ? addDays(startOfWeek(day, firstWeekday), (by + 1) * WEEK)
      : startOfMonth(day, by + 1);
  return addDays(following, -1);
}
