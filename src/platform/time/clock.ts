import type { Instant } from '@/domain/model';
import type { Zone } from '@/domain/time/command-context';
import { dateAt, dayParts, localTimeIn, timeParts, type LocalTime } from '@/domain/time/days';

import { travellingZone } from './travelling-zone';

export function now(): Instant {
  return Date.now();
}

const dateZone: Zone = {
  // Zones of the distant past are off by seconds, which an ISO offset can't hold.
  offsetAt: (instant) => 0 - Math.round(dateAt(instant).getTimezoneOffset()),
  instantAt(day, time) {
    const [year, month, dayOfMonth] = dayParts(day);
    return new Date(year, month - 1, dayOfMonth, ...timeParts(time)).getTime();
  },
};

export const deviceZone: Zone =
  'HermesInternal' in globalThis ? travellingZone(dateZone) : dateZone;

/** What this device's calendar and clock show at an instant. */
export function deviceTime(instant: Instant = now()): LocalTime {
  return localTimeIn(deviceZone, instant);
}
