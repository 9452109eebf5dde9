import type { Instant } from '../model';
import type { Zone } from '../time/command-context';
import { isDay, MINUTE } from '../time/days';

const ISO_8601 =
  /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:(Z)|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)?$/i;
/** Nearly every instant of a file, on a day that every month has. It needs no taking apart. */
const USUAL_FORM = /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d\.\d{3}Z$/;

/**
 * An edit is stamped after the stamp before it, so one that came from the end of the year 9999 runs
 * on into a form with six digits for the year.
 */
const PAST_9999 = /^\+01\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
/** Later ones are read as this, which leaves room to count on from any file. */
const LATEST = Date.UTC(10_001, 0);

export interface WrittenInstant {
  instant: Instant;
  /** Minutes east of UTC, if the text has an offset. `Z` is none. */
  offset: number | null;
}

/** Null unless the text is an ISO 8601 date and time. One without a zone is the device's time. */
export function parseInstant(text: string, zone: Zone): WrittenInstant | null {
  const usual = USUAL_FORM.test(text) ? Date.parse(text) : NaN;
  if (!Number.isNaN(usual)) return { instant: usual, offset: null };

  const match = ISO_8601.exec(text);
  if (!match) {
    const instant = PAST_9999.test(text) ? Math.min(Date.parse(text), LATEST) : NaN;
    return Number.isNaN(instant) ? null : { instant, offset: null };
  }
  const [, day, dayOfMonth, time, seconds = '00', fraction = '', z, sign, hours, minutes] = match;
  const clock = Date.parse(`${day}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`);
  // Date.parse rolls 30 February over into March.
  if (Number.isNaN(clock) || (dayOfMonth! > '28' && !isDay(day!))) return null;
  if (z) return { instant: clock, offset: null };
  if (!sign) return { instant: zone.instantAt(day!, time!) + (clock % MINUTE), offset: null };
  const size = Number(hours) * 60 + Number(minutes ?? 0);
  const offset = sign === '-' ? 0 - size : size;
  return { instant: clock - offset * MINUTE, offset };
}
