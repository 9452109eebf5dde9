import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import type { Region } from '@/domain/formatter';

import { weekStart } from './week-start';

export interface DeviceRegion extends Region {
  /** 0 is Sunday, as in `Date`. */
  firstWeekday: number;
}

export function useRegion(): DeviceRegion {
  const [{ languageTag: locale }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(
    () => ({ locale, uses24HourClock: uses24hourClock, firstWeekday: weekStart(locale) }),
    [locale, uses24hourClock],
  );
}
