import type { Instant } from '@/domain/model';
import type { Zone } from '@/domain/moment';

export function now(): Instant {
  return Date.now();
}

export const deviceZone: Zone = {
  // Zones of the distant past are off by seconds, which an ISO offset can't hold.
  offsetAt: (instant) => 0 - Math.round(new Date(instant).getTimezoneOffset()),
  instantAt: (day, time) => new Date(`${day}T${time}:00`).getTime(),
};
