import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import type { Region } from '@/domain/format';

export interface DeviceRegion extends Region {
  /** 0 is Sunday, as in `Date`. */
  firstWeekday: number;
}

export function useRegion(): DeviceRegion {
  const [{ languageTag: locale }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  return useMemo(
    () => ({ locale, uses24HourClock: uses24hourClock, firstWeekday: (firstWeekday ?? 2) - 1 }),
    [locale, uses24hourClock, firstWeekday],
  );
}
