import type { Day } from '@/domain/model';
import { yearOf } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { each, mapped, type Work } from '@/lib/work';

import { optionsFor, quoted, type Ask } from '../findings';
import { shareOf, unreadable, type Cell } from '../row';
import { dayOf, spellDate, type Clock, type DateParts, type Order } from './date-spellings';

interface DateCell {
  day: Day;
  clock: Clock | null;
  /** Only a month or a year was typed. */
  partial: boolean;
}

const ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const YEARS_OFFERED = 6;

/** For dates in order, how many New Years lie between each and the latest. */
function yearsBack(months: (number | undefined)[]): number[] {
  let [last, years] = [0, 0];
  const steps: number[] = [];
  const turns = months.map((month = last) => {
    const step = last && month - last;
    const turn = Math.abs(step) > 6 ? -Math.sign(step) : 0;
    if (step) steps.push(turn || Math.sign(step));
    last = month;
    return (years += turn);
  });
  const inOrder = Math.abs(shareOf(steps, (step) => step > 0) - 0.5) > 0.3;
  const latest = turns.reduce((a, b) => Math.max(a, b), 0);
  return turns.map((turn) => (inOrder ? latest - turn : 0));
}

/**
 * `texts` are all the dates of the file, in order: a single 3/19 settles the order of the rest. The
 * reader takes a date's place among them, which tells the year of one that has none.
 */
export function* dateReader(
  texts: readonly string[],
  today: Day,
  ask: Ask,
): Work<(text: string, place?: number) => Cell<DateCell>> {
  const spell = remembered(spellDate);
  const thisYear = yearOf(today);
  let fileOrders = Object.keys(ORDER_LABELS) as Order[];
  yield* each([...new Set(texts)], (text) => {
    const { orders } = spell(text);
    if (orders.size) fileOrders = fileOrders.filter((order) => orders.has(order));
  });

  function partsOf(text: string): DateParts | undefined {
    const { orders: readings } = spell(text);
    const orders = [...readings.keys()].filter((one) => !fileOrders[0] || fileOrders.includes(one));
    const dayIn = (order: Order, year?: number): string =>
      dayOf(readings.get(order)!, readings.get(order)!.year ?? year) ?? '';
    if (new Set(orders.map((order) => dayIn(order))).size < 2) return readings.get(orders[0]!);
    const order = ask({
      id: 'dateOrder',
      text: `In dates such as ${quoted(text)}, does the day or the month come first?`,
      options: optionsFor(orders, (order) => [ORDER_LABELS[order], dayIn(order, thisYear)]),
      assumed: orders[0]!,
    });
    return readings.get(order);
  }

  const yearless = remembered((text) =>
    [...spell(text).orders.values()][0]?.year === null ? partsOf(text) : undefined,
  );
  const dates = yield* mapped(texts, yearless);
  const back = yearsBack(dates.map((parts) => parts?.month ?? undefined));
  const isPast = dates.every(
    (parts, at) => !parts || back[at] || (dayOf(parts, thisYear) ?? '') <= today,
  );

  function fullYear(text: string, parts: DateParts, earlier: number): number {
    const { year } = parts;
    if (year !== null) return year >= 100 ? year : year + (year > thisYear - 1999 ? 1900 : 2000);
    const years = Array.from({ length: YEARS_OFFERED }, (_, before) => String(thisYear - before));
    const latest = ask({
      id: 'year',
      text: `Dates such as ${quoted(text)} have no year. In which year do they end?`,
      options: optionsFor(years, (latest) => [latest, dayOf(parts, +latest - earlier) ?? '']),
      assumed: years[isPast ? 0 : 1]!,
    });
    return +latest - earlier;
  }

  const read = remembered((key): Cell<DateCell> => {
    const text = key.slice(key.indexOf(' ') + 1);
    const parts = partsOf(text);
    const day = parts && dayOf(parts, fullYear(text, parts, parseInt(key, 10)));
    if (!day) return unreadable('is not a date.');
    const value = { day, clock: spell(text).clock, partial: parts.day === null };
    return { value, doubt: value.partial ? `became ${day}.` : undefined };
  });
  return (text, place = -1) => read(`${back[place] ?? 0} ${text}`);
}
