import type { Formatter } from '@/domain/formatter';
import type { Day } from '@/domain/model';
import { localTime, type ZonedInstant } from '@/domain/time/days';
import { deviceZone } from '@/platform/time/clock';

export function wornTime({ wornAt, utcOffset }: ZonedInstant, format: Formatter): string {
  return format.time(localTime(wornAt, utcOffset).time);
}

/** "UTC+9" for a wear logged in another time zone than the device is in now. */
export function foreignZone({ wornAt, utcOffset }: ZonedInstant): string | null {
  if (utcOffset === deviceZone.offsetAt(wornAt)) return null;
  if (utcOffset === 0) return 'UTC';
  const offset = localTime(0, Math.abs(utcOffset)).time.replace(/^0|:00$/g, '');
  return `UTC${utcOffset < 0 ? '−' : '+'}${offset}`;
}

/** "Friday, 17 October 2025" */
export function longDay(day: Day, format: Formatter): string {
  return format.date(day, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
}

export function monthName(day: Day, format: Formatter): string {
  return format.date(day, { month: 'long', year: 'numeric' });
}

/** Without the word or dot that some locales write after the day of the month. */
export function dayNumber(day: Day, format: Formatter): string {
  return format.number(Number(day.slice(8)));
}

export function totalSprays(layers: readonly { sprays: number }[], format: Formatter): string {
  return format.count(
    layers.reduce((sum, layer) => sum + layer.sprays, 0),
    'spray',
  );
}
