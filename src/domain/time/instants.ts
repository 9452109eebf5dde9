import type { Instant } from '../model';
import type { Zone } from './command-context';
import { DAY, isOnCalendar, localTime, MINUTE, utcMidnight } from './days';

/**
 * An edit is stamped after the stamp before it, so one that came from the end of the year 9999 runs
 * on into a form with six digits for the year.
 */
const ISO_8601 =
  /^(\d{4}|\+01\d{4}(?=.*Z))-(\d\d)-(\d\d)[T ](\d\d):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?(?:(Z)|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)?$/i;
/** Later ones are read as this, which leaves room to count on from any file. */
const LATEST = Date.UTC(10_001, 0);

export interface WrittenInstant {
  instant: Instant;
  /** Minutes east of UTC, if the text has an offset. `Z` is none. */
  offset: number | null;
}

/**
 * Null unless the text is an ISO 8601 date and time. One that names no zone is read in `zone`, or
 * refused without it.
 */
export function parseInstant(text: string, zone?: Zone): WrittenInstant | null {
  const match = ISO_8601.exec(text);
  if (!match) return null;
  // Read by position, since destructuring is slow without a JIT and a backup holds many instants.
  const year = Number(match[1]);
  const month = Number(match[2]);
  const dayOfMonth = Number(match[3]);
  const milliseconds = Number(match[6] ?? 0) * 1000 + Number(`${match[7] ?? ''}000`.slice(0, 3));
  const sinceMidnight = (Number(match[4]) * 60 + Number(match[5])) * MINUTE + milliseconds;
  if (!isOnCalendar(year, month, dayOfMonth) || sinceMidnight > DAY) return null;
  const clock = utcMidnight(year, month, dayOfMonth) + sinceMidnight;

  if (match[8]) return { instant: Math.min(clock, LATEST), offset: null };
  if (!match[9]) {
    const { day, time } = localTime(clock, 0);
    return zone ? { instant: zone.instantAt(day, time) + milliseconds, offset: null } : null;
  }
  const size = Number(match[10]) * 60 + Number(match[11] ?? 0);
  const offset = match[9] === '-' ? 0 - size : size;
  return { instant: clock - offset * MINUTE, offset };
}
