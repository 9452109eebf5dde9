import type { Day } from '@/domain/model';
import { addDays, isDay } from '@/domain/time/days';

import { unreadable, type Cell } from '../row';
import { isDateFiller, monthsOfWord } from '../vocabulary/value-words';

export type Order = 'dmy' | 'mdy' | 'ymd';

/** A year is null where none was typed, and below 100 where it was typed with two digits. */
export type DateParts = Record<'year' | 'month' | 'day', number | null>;

export interface Clock {
  /** HH:mm */
  time: string;
  /** Minutes east of UTC, where the cell names a zone. */
  utcOffset: number | null;
}

/** What a date is in each order that its numbers could be in. */
type Readings = Partial<Record<Order, DateParts>>;

const LONGEST_DATE = 70;
const CLOCK =
  /(?:^|[\sT,])(\d\d?)(?:[:h](\d\d)(?::\d\d(?:\.\d+)?)?|(?=\s*[ap]\.?m))\s*(?:([ap])\.?m\b\.?)?\s*(z|utc|gmt)?\s*([+-]\d\d:?\d\d|[+-]\d\d?)?$/i;
/** An offset follows a "T" or seconds, so it is no span. */
const SPAN =
  /((?:^|[\s,])\d\d?(?::\d\d|(?::\d\d)? ?[ap]m)) ?(?:[-–]|to) ?\d\d?(?::\d\d)?(?: ?[ap]m)?$/i;
/** A spreadsheet counts days from here, and shows the count in a cell that lost its format. */
const SERIAL_DAY_ZERO = '1899-12-30';
const LEAP_YEAR = 2000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function dayOf({ year, month, day }: DateParts, fullYear = year ?? LEAP_YEAR): Day | null {
  const text = `${fullYear < 100 ? 2000 + fullYear : fullYear}-${twoDigits(month ?? 1)}-${twoDigits(day ?? 1)}`;
  return isDay(text) && text >= '1900' ? text : null;
}

function readOffset(text: string): number | null {
  const [, sign, hours, minutes = 0] = /^([+-])?(\d\d?)(?::?([0-5]\d))?$/.exec(text) ?? [];
  if (!hours || +hours > 18) return null;
  return 0 + (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes);
}

/** Takes a time of day off the end of a text. Of a span, such as "8:00-10:00", that is its start. */
function splitClock(typed: string): { rest: string; clock: Clock | null } {
  const text = typed.replace(SPAN, '$1');
  const match = CLOCK.exec(text);
  if (!match) return { rest: text, clock: null };
  const [, typedHour, minute = '00', half, utc, offset] = match;
  const hour = half ? (+typedHour! % 12) + (/p/i.test(half) ? 12 : 0) : +typedHour!;
  if (+typedHour! > 23 || +minute > 59) return { rest: text, clock: null };
  const utcOffset = offset ? readOffset(offset) : utc ? 0 : null;
  const clock = { time: `${twoDigits(hour)}:${minute}`, utcOffset };
  return { rest: text.slice(0, match.index), clock };
}

/** A cell that holds a time alone, where "7.30" and "19 Uhr" can mean nothing else. */
export function readTime(text: string): Cell<Clock> {
  const { clock } = splitClock(
    text
      .normalize('NFKC')
      .replace(/^(\d\d?) ?(uhr|h)$/i, '$1:00')
      .replace(/\s*uhr$/i, '')
      .replace(/^(\d\d?)\.(\d\d)\b/, '$1:$2'),
  );
  if (!clock) return unreadable('is not a time of day.');
  return SPAN.test(text) ? { value: clock, doubt: `became ${clock.time}.` } : { value: clock };
}

/** A date that reads alike in any order. */
function fixed(year: number | null, month: number | null, day: number | null): Readings {
  const parts = { year, month, day };
  return { dmy: parts, mdy: parts, ymd: parts };
}

function withMonthName(month: number, digits: string[], monthFirst: boolean): Readings | null {
  const [a, b] = digits.map(Number);
  if (a === undefined || digits.length > 2) return null;
  if (b !== undefined) return a > 31 ? fixed(a, month, b) : fixed(b, month, a);
  // Excel shows July 2025 as "Jul-25".
  return a > 31 || monthFirst ? fixed(a, month, null) : fixed(null, month, a);
}

function singleNumber(digits: string): Readings | null {
  if (/^(19|20)\d\d$/.test(digits)) return fixed(+digits, null, null);
  const day = /^[2-5]\d{4}$/.test(digits) ? addDays(SERIAL_DAY_ZERO, +digits) : digits;
  const packed = /^((?:19|20)\d\d)-?(\d\d)-?(\d\d)$/.exec(day);
  return packed && fixed(+packed[1]!, +packed[2]!, +packed[3]!);
}

function numbersOnly(digits: string[], text: string): Readings | null {
  const [a, b, c = null] = digits.map(Number) as [number, number, number?];
  const shape = digits.map(({ length }) => (length <= 2 ? 'n' : length === 4 ? 'Y' : '?')).join('');
  if (shape === 'Yn' || shape === 'Ynn') return fixed(a, b, c);
  if (shape === 'nY') return fixed(b, a, null);
  // "4.5" is a number, where "4.5." is a German date.
  if (!/^nn[nY]?$/.test(shape) || /^\d+[.,]\d+$/.test(text)) return null;
  const readings = { dmy: { year: c, month: b, day: a }, mdy: { year: c, month: a, day: b } };
  const mayBeShortIso = /^\d\d-\d\d-\d\d$/.test(text);
  return mayBeShortIso ? { ...readings, ymd: { year: a, month: b, day: c } } : readings;
}

function readingsOf(text: string): Readings | null {
  const serial = /^([2-5]\d{4})[.,]\d+$/.exec(text)?.[1];
  const tokens = (serial ?? text).match(/\d+|\p{L}+/gu) ?? [];
  const digits = tokens.filter((token) => /\d/.test(token));
  const words = tokens.filter((token) => !/\d/.test(token) && !isDateFiller(token));
  if (!words.length) {
    return digits.length === 1 ? singleNumber(digits[0]!) : numbersOnly(digits, text);
  }
  // "mar" is Tuesday too, in "mar. 3 mars 2026".
  const [month] = words.every((word) => monthsOfWord(word).length)
    ? monthsOfWord(words.at(-1)!)
    : [];
  if (!month || (words.length > 1 && !/^mar$/i.test(words[0]!))) return null;
  return withMonthName(Number(month), digits, /^\p{L}+\.?(-| ?['’])\d\d$/u.test(text));
}

/** What a text says of a date in each order that makes a real day, whatever the file's habits. */
export function spellDate(text: string): { orders: Map<Order, DateParts>; clock: Clock | null } {
  const { rest, clock } = splitClock(text.length > LONGEST_DATE ? '' : text.normalize('NFKC'));
  const readings = Object.entries(readingsOf(rest.trim()) ?? {}) as [Order, DateParts][];
  return { orders: new Map(readings.filter(([, parts]) => dayOf(parts))), clock };
}

export function looksLikeDate(text: string): boolean {
  return spellDate(text).orders.size > 0;
}
