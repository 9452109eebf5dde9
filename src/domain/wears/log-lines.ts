import type { Day } from '../model';
import { sameMonth } from '../time/calendar';
import { addDays, daysBetween } from '../time/days';

/** So many empty days get a line each. A longer run shares one. */
const MAX_EMPTY_LINES = 3;

/** `days` without a wear, of which `day` is the latest. */
export interface Gap {
  kind: 'gap';
  day: Day;
  days: number;
}

export type LogLine = Gap | { kind: 'month'; day: Day };

export interface LogPlace {
  /** The wear is the latest of its day, so it carries the date. */
  opensDay: boolean;
  /** What the log shows between the wear above and this one. */
  lead: LogLine[];
}

export interface LogFrame {
  /** The day at the top of the log: today, or one that was jumped to. */
  start: Day;
  /** Off under a search or filter, where a day without a match need not be empty. */
  withGaps: boolean;
}

/** At the top the latest days keep their own lines, since they are the likeliest to be filled in. */
function gapsBetween(day: Day, latest: Day, atTop: boolean): Gap[] {
  const days = Math.max(0, daysBetween(day, latest));
  const single = days <= MAX_EMPTY_LINES ? days : atTop ? MAX_EMPTY_LINES - 1 : 0;
  return Array.from({ length: Math.min(days, single + 1) }, (_, back) => ({
    kind: 'gap',
    day: addDays(latest, -back),
    days: back < single ? 1 : days - single,
  }));
}

/** The log runs back in time. `dayAbove` is that of the wear above, if there is one. */
export function placeInLog(
  day: Day,
  dayAbove: Day | undefined,
  { start, withGaps }: LogFrame,
): LogPlace {
  if (day === dayAbove) return { opensDay: false, lead: [] };
  // After a flight west the wear above can be from a day later than today.
  const latestEmpty = dayAbove && dayAbove <= start ? addDays(dayAbove, -1) : start;
  const lead: LogLine[] = [];
  let shown = dayAbove ?? start;
  const reach = (next: Day): void => {
    if (!sameMonth(shown, next)) lead.push({ kind: 'month', day: next });
    shown = next;
  };
  for (const gap of withGaps ? gapsBetween(day, latestEmpty, !dayAbove) : []) {
    reach(gap.day);
    lead.push(gap);
  }
  reach(day);
  return { opensDay: true, lead };
}
