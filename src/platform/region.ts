import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { Region } from '@/domain/format';

export interface DeviceRegion extends Region {
  /** 0 is Sunday, as in `Date`. */
  firstWeekday: number;
}

const MONDAY = 1;

/** Phones count weekdays from Sunday as 1; browsers count from Monday as 1. */
function weekdayIndex(reported: number | null): number {
  if (reported === null) return MONDAY;
  return Platform.OS === 'web' ? reported % 7 : reported - 1;
}

export function useRegion(): DeviceRegion {
  const [{ languageTag: locale }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  return useMemo(
    () => ({ locale, uses24HourClock: uses24hourClock, firstWeekday: weekdayIndex(firstWeekday) }),
    [locale, uses24hourClock, firstWeekday],
  );
}
