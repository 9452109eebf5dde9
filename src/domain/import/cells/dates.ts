import { isDay, yearOf } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { each, type Work } from '@/lib/work';

import type { Day } from '../../model';
import { quoted } from '../problems';
import type { Ask } from '../questions';
import { unreadable, type CellReader } from './cell';
import { spellDate, twoDigits, type Clock, type DateParts, type Order } from './date-spellings';

export interface DateCell {
  day: Day;
  clock: Clock | null;
  /** Only a month or a year was typed. */
  partial: boolean;
}

const ORDER_LABELS: Record<Order, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};
const ORDERS = Object.keys(ORDER_LABELS) as Order[];
const LEAP_YEAR = 2000;
const YEARS_OFFERED = 6;

function dayOf({ year, month, day }: DateParts, fullYear = year ?? LEAP_YEAR): Day | null {
  const text = `${fullYear < 100 ? 2000 + fullYear : fullYear}-${twoDigits(month ?? 1)}-${twoDigits(day ?? 1)}`;
  return isDay(text) && text >= '1900' ? text : null;
}

/** The orders in which a date's numbers make a real day. */
function possibleOrders(readings: Partial<Record<Order, DateParts>>): Order[] {
  return ORDERS.filter((order) => readings[order] && dayOf(readings[order]));
}

export function looksLikeDate(text: string): boolean {
  return Object.values(spellDate(text)?.readings ?? {}).some((parts) => dayOf(parts));
}

/** `texts` are all the dates of the file: a single 3/19 settles the order of the rest. */
export function* dateReader(
  texts: readonly string[],
  today: Day,
  ask: Ask,
): Work<CellReader<DateCell>> {
  const spell = remembered(spellDate);
  const thisYear = yearOf(today);
  let fileOrders = ORDERS;
  yield* each([...new Set(texts)], (text) => {
    const readings = spell(text)?.readings;
    const possible = readings && !('fixed' in readings) ? possibleOrders(readings) : [];
    if (possible.length) fileOrders = fileOrders.filter((order) => possible.includes(order));
  });

  function choose(
    text: string,
    readings: Partial<Record<Order, DateParts>>,
  ): DateParts | undefined {
    const possible = possibleOrders(readings);
    const orders = fileOrders.length ? fileOrders.filter((o) => possible.includes(o)) : possible;
    const days = new Set(orders.map((order) => dayOf(readings[order]!)));
    if (days.size < 2) return orders[0] && readings[orders[0]];
    const order = ask({
      id: 'dateOrder',
      text: `In dates such as ${quoted(text)}, does the day or the month come first?`,
      options: orders.map((value) => ({ value, label: ORDER_LABELS[value] })),
      assumed: orders[0]!,
    });
    return readings[order];
  }

  function fullYear(text: string, parts: DateParts): number {
    const { year } = parts;
    if (year !== null)
      return year >= 100 ? year : year + (2000 + year > thisYear + 1 ? 1900 : 2000);
    const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back));
    return +ask({
      id: 'year',
      text: `Dates such as ${quoted(text)} have no year. Which is it?`,
      options: years.map((value) => ({ value, label: value })),
      assumed: years[(dayOf(parts, thisYear) ?? '') > today ? 1 : 0]!,
    });
  }

  return (text) => {
    const { readings, clock = null } = spell(text) ?? {};
    const parts = readings && ('fixed' in readings ? readings.fixed : choose(text, readings));
    const day = parts && dayOf(parts) && dayOf(parts, fullYear(text, parts));
    if (!day) return unreadable('is not a date.');
    const partial = parts.day === null;
    return { value: { day, clock, partial }, doubt: partial ? `became ${day}.` : undefined };
  };
}
