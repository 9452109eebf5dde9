import type { Period, Scope } from '@/domain/insights/period';
import { useToday } from '@/platform/use-clock';
import { useSettings } from '@/store/react/settings-provider';

export function useScope(period: Period): Scope {
  return { period, today: useToday(), together: useSettings().countScentsTogether };
}
