import type { Day, Instant } from '../model';
import type { Zone } from './command-context';

export const MINUTE = 60_000;
export const DAY = 86_400_000;

/** What the wall calendar and clock showed. `time` is HH:mm. */
export interface LocalTime {
  day: Day;
  time: string;
}

export interface ZonedInstant {
  wornAt: Instant;
  utcOffset: number;
}

export function localTime(instant: Instant, utcOffset: number): LocalTime {
  const text = new Date(instant + utcOffset * MINUTE).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function localTimeIn(zone: Zone, instant: Instant): LocalTime {
  return localTime(instant, zone.offsetAt(instant));
}

export function instantAtOffset({ day, time }: LocalTime, utcOffset: number): Instant {
  return Date.parse(`${day}T${time}:00Z`) - utcOffset * MINUTE;
}

export function instantText(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** "2026-03-10T08:00:00.000+09:00". UTC is "+00:00", since `Z` would mean the reader's zone. */
export function zonedInstantText(instant: Instant, offset: number): string {
  const clock = instantText(instant + offset * MINUTE).slice(0, -1);
  const size = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `${clock}${offset < 0 ? '-' : '+'}${size.map((n) => String(n).padStart(2, '0')).join(':')}`;
}

/** Midnight UTC, where every day has 24 hours. Read it with UTC getters only. */
export function dayAsUtc(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  return dayAsUtc(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(day: Day, count: number): Day {
  return localTime(dayAsUtc(day).getTime() + count * DAY, 0).day;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function startOfMonth(day: Day, monthsLater = 0): Day {
  const date = dayAsUtc(day);
  date.setUTCMonth(date.getUTCMonth() + monthsLater, 1);
  return date.toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (dayAsUtc(to).getTime() - dayAsUtc(from).getTime()) / DAY;
}

/**
 * The instant that a chosen date and time stand for. A wear logged in another zone keeps that
 * zone, and one whose date and time are untouched keeps its exact instant.
 */
export function resolveWornAt(chosen: LocalTime, zone: Zone, saved?: ZonedInstant): ZonedInstant {
  if (saved) {
    const { wornAt, utcOffset } = saved;
    const shown = localTime(wornAt, utcOffset);
    if (shown.day === chosen.day && shown.time === chosen.time) return { wornAt, utcOffset };
    if (utcOffset !== zone.offsetAt(wornAt)) {
      return { wornAt: instantAtOffset(chosen, utcOffset), utcOffset };
    }
  }
  const wornAt = zone.instantAt(chosen.day, chosen.time);
  return { wornAt, utcOffset: zone.offsetAt(wornAt) };
}
