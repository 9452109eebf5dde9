import type { Instant } from '@/domain/model';
import type { Zone } from '@/domain/time/command-context';

import { travellingZone } from './travelling-zone';

export function now(): Instant {
  return Date.now();
}

const dateZone: Zone = {
  // Zones of the distant past are off by seconds, which an ISO offset can't hold.
  offsetAt: (instant) => 0 - Math.round(new Date(instant).getTimezoneOffset()),
  instantAt: (day, time) => new Date(`${day}T${time}:00`).getTime(),
};

export const deviceZone: Zone =
  'HermesInternal' in globalThis ? travellingZone(dateZone) : dateZone;
