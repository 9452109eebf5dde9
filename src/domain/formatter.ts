import { ML_PER_FL_OZ, NOMINAL_SIZES } from './amounts';
import type { Amount, Day, SprayRate } from './model';
import type { VolumeUnit } from './settings';
import { dateAt, dayAsUtc, daysBetween, instantAtOffset } from './time/days';

export interface Region {
  locale: string;
  /** Null leaves the clock style to the locale. */
  uses24HourClock: boolean | null;
}

export interface Formatter {
  /** "1,250", "4.5" */
  number(value: number, maxDecimals?: number, minDecimals?: number): string;
  /** "1 wear", "2 wears" */
  count(value: number, noun: string, plural?: string): string;
  /** Text for a number field, from a value in units of 10^-decimals. */
  editable(value: number | null, decimals: number): string;
  /** "62.40", always in ml, as in the ledger. */
  ml(amount: Amount): string;
  /** "+0.40", "−0.40" */
  signedMl(amount: Amount): string;
  /** "62.40" in the chosen unit. */
  figure(amount: Amount): string;
  /** "ml" or "fl oz" */
  unit: string;
  /** "62.40 ml", "2.11 fl oz" */
  volume(amount: Amount): string;
  /** As on a label: "100 ml", "3.4 fl oz". */
  size(amount: Amount): string;
  /** "0.10 ml", "0.075 ml" */
  sprayRate(rate: SprayRate): string;
  /** A day in any of Intl's date styles. */
  date(day: Day, style: Intl.DateTimeFormatOptions): string;
  /** "28 Sep 2025" */
  fullDay(day: Day): string;
  /** "Today", "14 Oct", and the year too if it is another. */
  day(day: Day, today: Day): string;
  /** "Today", "Yesterday", "3 days ago", "4 months ago" */
  daysAgo(day: Day, today: Day): string;
  /** For a narrow column: "Today", "3 d ago", "4 mo ago" */
  shortAgo(day: Day, today: Day): string;
  /** "8:10" or "8:10 AM", from HH:mm. */
  time(time: string): string;
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * Keeps Arabic or Hebrew letters and digits in their place in an English line. The leading mark is
 * for browsers, which take a line's direction from its first letter even inside an isolate.
 */
export function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

const MAX_REMEMBERED = 2000;

/** Intl is slow to build and to call, above all on Hermes, and a list repeats its values. */
function cached<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (results.size >= MAX_REMEMBERED) results.clear();
    if (!results.has(key)) results.set(key, work(...args));
    return results.get(key)!;
  };
}

function roundSpan(days: number): { amount: number; unit: string; short: string } {
  if (days < 61) return { amount: days, unit: 'day', short: 'd' };
  if (days < 731) return { amount: Math.floor(days / 30.44), unit: 'month', short: 'mo' };
  return { amount: Math.floor(days / 365.25), unit: 'year', short: 'y' };
}

function buildFormatter({ locale, uses24HourClock }: Region, unit: VolumeUnit): Formatter {
  const numbers = cached((style: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, style));
  const dates = cached(
    (style: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...style, calendar: 'gregory', timeZone: 'UTC' }),
  );
  const unitLabel = unit === 'ml' ? 'ml' : 'fl oz';
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';

  const number: Formatter['number'] = cached(
    (value, maximumFractionDigits = 2, minimum = 0) =>
      (value < 0 ? '−' : '') +
      isolated(
        numbers({ maximumFractionDigits, minimumFractionDigits: minimum }).format(Math.abs(value)),
      ),
  );
  const count: Formatter['count'] = (value, noun, plural = `${noun}s`) =>
    `${number(value)} ${value === 1 ? noun : plural}`;
  const ml: Formatter['ml'] = (amount) => number(amount / 100, 2, 2);
  const figure: Formatter['figure'] = (amount) => {
    if (unit === 'ml') return ml(amount);
    const ounces = amount / 100 / ML_PER_FL_OZ;
    const decimals = Math.abs(ounces) < 1 ? 3 : 2;
    return number(Number(ounces.toFixed(decimals)), decimals, decimals);
  };
  const volume: Formatter['volume'] = (amount) => `${figure(amount)} ${unitLabel}`;
  const date: Formatter['date'] = cached((day, style) =>
    isolated(dates(style).format(dayAsUtc(day))),
  );
  const fullDay: Formatter['fullDay'] = (day) =>
    date(day, { day: 'numeric', month: 'short', year: 'numeric' });

  return {
    number,
    count,
    ml,
    figure,
    volume,
    date,
    fullDay,
    unit: unitLabel,
    editable(value, decimals) {
      if (value === null) return '';
      const text = String(value / 10 ** decimals);
      return number(0.5).includes(',') ? text.replace('.', ',') : text;
    },
    signedMl: (amount) => (amount > 0 ? '+' : '') + ml(amount),
    size(amount) {
      if (unit === 'ml') return `${number(amount / 100)} ml`;
      const nominal = NOMINAL_SIZES.find(({ size }) => size === amount);
      return nominal ? `${number(nominal.ounces)} fl oz` : volume(amount);
    },
    sprayRate: (rate) => `${number(rate / 1000, 3, 2)} ml`,
    day(day, today) {
      if (day === today) return 'Today';
      const thisYear = day.slice(0, 4) === today.slice(0, 4);
      return thisYear ? date(day, { day: 'numeric', month: 'short' }) : fullDay(day);
    },
    daysAgo(day, today) {
      const days = daysBetween(day, today);
      if (days <= 1) return days === 1 ? 'Yesterday' : 'Today';
      const { amount, unit: noun } = roundSpan(days);
      return `${count(amount, noun)} ago`;
    },
    shortAgo(day, today) {
      const { amount, short } = roundSpan(daysBetween(day, today));
      return amount > 0 ? `${number(amount)} ${short} ago` : 'Today';
    },
    time: (time) =>
      isolated(
        dates({ hour: 'numeric', minute: '2-digit', hourCycle }).format(
          dateAt(instantAtOffset({ day: '2000-01-01', time }, 0)),
        ),
      ),
  };
}

/** One for each region and unit, so that its Intl objects are built once. */
export const createFormatter = cached(buildFormatter);
