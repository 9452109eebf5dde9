import { useQuery } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/domain/format';
import type { Settings } from '@/domain/settings';
import { useRegion } from '@/platform/region';

import { getSettings } from './queries/preferences';
import { useStore } from './store-provider';

const SettingsContext = createContext<Settings | null>(null);
const FormatContext = createContext<Formatter | null>(null);

/** Shows nothing until the settings are read, so that no screen starts in the wrong unit or theme. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const region = useRegion();
  const { data } = useQuery({ queryKey: ['settings'], queryFn: () => store.read(getSettings) });
  const unit = data?.volumeUnit ?? 'ml';
  const format = createFormatter(region, unit);
  if (!data) return null;
  return (
    <SettingsContext value={data}>
      <FormatContext value={format}>{children}</FormatContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return use(SettingsContext)!;
}

/** Numbers, amounts and dates in the device's locale and the chosen unit. */
export function useFormat(): Formatter {
  return use(FormatContext)!;
}
