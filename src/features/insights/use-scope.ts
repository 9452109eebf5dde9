import { useLocalSearchParams } from 'expo-router';

import { periodFromKey, type Period, type Scope } from '@/domain/insights/period';
import { useToday } from '@/platform/time/use-clock';
import { useSettings } from '@/store/react/settings-provider';

export function useScope(period: Period): Scope {
  return { period, today: useToday(), together: useSettings().countScentsTogether };
}

/** For a screen that Insights opens on its period. */
export function useLinkedScope(): Scope {
  const { period } = useLocalSearchParams<{ period?: string }>();
  return useScope(periodFromKey(period, useToday()));
}
