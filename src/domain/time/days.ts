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

/** The only way to a `Date` from one value. Hermes would parse text without checking its ranges. */
export function dateAt(instant: Instant): Date {
  // eslint-disable-next-line no-restricted-syntax
  return new Date(instant);
}

/** The calendar repeats after 400 years. */
const CYCLE = 146_097 * DAY;

/** Midnight UTC. A month or a day past the last one runs on into the next. */
export function utcMidnight(year: number, month: number, dayOfMonth: number): Instant {
  // Date.UTC reads a year under 100 as 19xx.
  return Date.UTC(year + 400, month - 1, dayOfMonth) - CYCLE;
}

export function isOnCalendar(year: number, month: number, dayOfMonth: number): boolean {
  if (month < 1 || month > 12 || dayOfMonth < 1) return false;
  return dayOfMonth <= 28 || utcMidnight(year, month, dayOfMonth) < utcMidnight(year, month + 1, 1);
}

const DAY_FORM = /^\d{4}-\d\d-\d\d$/;

export function dayParts(day: Day): [year: number, month: number, dayOfMonth: number] {
  return [yearOf(day), Number(day.slice(5, 7)), Number(day.slice(8, 10))];
}

export function timeParts(time: string): [hours: number, minutes: number] {
  return [Number(time.slice(0, 2)), Number(time.slice(3, 5))];
}

export function localTime(instant: Instant, utcOffset: number): LocalTime {
  const text = instantText(instant + utcOffset * MINUTE);
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function localTimeIn(zone: Zone, instant: Instant): LocalTime {
  return localTime(instant, zone.offsetAt(instant));
}

export function instantAtOffset({ day, time }: LocalTime, utcOffset: number): Instant {
  const [hours, minutes] = timeParts(time);
  return utcMidnight(...dayParts(day)) + (hours * 60 + minutes - utcOffset) * MINUTE;
}

export function instantText(instant: Instant): string {
  return dateAt(instant).toISOString();
}

/** "2026-03-10T08:00:00.000+09:00". UTC is "+00:00", since `Z` would mean the reader's zone. */
export function zonedInstantText(instant: Instant, offset: number): string {
  const clock = instantText(instant + offset * MINUTE).slice(0, -1);
  const size = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `${clock}${offset < 0 ? '-' : '+'}${size.map((n) => String(n).padStart(2, '0')).join(':')}`;
}

/** Midnight UTC, where every day has 24 hours. Read it with UTC getters only. */
export function dayAsUtc(day: Day): Date {
  return dateAt(utcMidnight(...dayParts(day)));
}

export function isDay(text: string): boolean {
  return DAY_FORM.test(text) && isOnCalendar(...dayParts(text));
}

/**
 * On phones, database 1 and backup 2 could take any number for a month, as an import read
 * "3/19/2024" with the day first. Such a day becomes the one that was meant, or failing that the one
 * that the phone showed. Any other text is returned as it is.
 */
export function mendedDay(text: string): string {
  if (!DAY_FORM.test(text) || isDay(text)) return text;
  const swapped = `${text.slice(0, 4)}-${text.slice(8)}-${text.slice(5, 7)}`;
  if (isDay(swapped)) return swapped;
  const shown = addDays(text, 0);
  return shown.slice(8) === text.slice(8) ? shown : text;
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
