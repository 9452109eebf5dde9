import { longDay } from '@/components/wear/wear-words';
import type { Day } from '@/domain/model';
import { sameMonth, turnPage, weeksOf, type CalendarSpan } from '@/domain/time/calendar';
import { useRegion } from '@/platform/region';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { readMarks, type DayMarks } from '@/store/wears/wear-log';

import { countFilters } from '../log-filters';
import type { LogControls } from '../use-log-controls';

export interface PageDay extends DayMarks {
  day: Day;
  label: string;
  isToday: boolean;
  chosen: boolean;
  /** Nothing is logged, and a press starts a wear. */
  missed: boolean;
  /** In the future, or outside the filter's dates. */
  disabled: boolean;
}

export interface CalendarPage {
  span: CalendarSpan;
  /** The day that the log starts at. Turning a page moves it too. */
  chosen: Day;
  /** Today, or the end of the filter's dates. */
  latest: Day;
  /** A day of each column. */
  weekdays: Day[];
  /** Null where a week reaches into another month. */
  weeks: (PageDay | null)[][];
  /** False until this page's wears have been read. */
  read: boolean;
  /** The day that a turn leads to, if there is one. */
  previous: Day | null;
  next: Day | null;
}

const UNWORN: DayMarks = { wears: 0, scents: [] };

export function useCalendarPage(
  { today, filters, jumpedTo }: Pick<LogControls, 'today' | 'filters' | 'jumpedTo'>,
  span: CalendarSpan,
): CalendarPage {
  const format = useFormat();
  const { firstWeekday } = useRegion();
  const { from, to } = filters;
  // The log starts at the end of a date range, and so must the calendar.
  const latest = to && to < today ? to : today;
  const chosen = jumpedTo && jumpedTo < latest ? jumpedTo : latest;
  const weeks = weeksOf(chosen, span, firstWeekday);
  const first = weeks[0]![0]!;
  const last = weeks.at(-1)!.at(-1)!;
  const marks = useLiveQuery(readMarks, filters, first, last);
  const read = marks?.first === first && marks.last === last;
  const filtered = countFilters(filters) > 0;

  function describe(day: Day): PageDay | null {
    if (span === 'month' && !sameMonth(day, chosen)) return null;
    const { wears, scents } = (read && marks.days[day]) || UNWORN;
    const isToday = day === today;
    const missed = read && wears === 0 && !filtered && day <= today;
    const state = missed ? 'nothing logged, add a wear' : wears && format.count(wears, 'wear');
    return {
      ...{ day, wears, scents, isToday, missed },
      label: [isToday && 'Today', longDay(day, format), state].filter(Boolean).join(', '),
      chosen: day === chosen,
      // After a flight west, a day later than today can hold a wear.
      disabled: wears === 0 && (day > latest || day < (from ?? day)),
    };
  }

  const previous = turnPage(chosen, span, -1, firstWeekday);
  const showsLatest = span === 'week' ? latest <= last : sameMonth(chosen, latest);
  return {
    ...{ span, chosen, latest, read },
    weekdays: weeks[0]!,
    weeks: weeks.map((week) => week.map(describe)),
    previous: from !== null && previous < from ? null : previous,
    next: showsLatest ? null : turnPage(chosen, span, 1, firstWeekday),
  };
}
