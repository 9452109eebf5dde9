import { getCalendars } from 'expo-localization';

/** 0 is Sunday, as in `Date`. Phones count from Sunday as 1. */
export function weekStart(_locale: string): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
