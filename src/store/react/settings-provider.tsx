import { createContext, use, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/domain/formatter';
import type { Occasion } from '@/domain/model';
import type { Settings } from '@/domain/settings';
import { useRegion } from '@/platform/region';

import { getSettings, listOccasions } from '../settings/queries';
import { useLiveQuery } from './use-live-query';

const SettingsContext = createContext<Settings | null>(null);
const OccasionsContext = createContext<Occasion[]>([]);
const FormatContext = createContext<Formatter | null>(null);

/** Shows nothing until the settings are read, so that no screen starts in the wrong unit or theme. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const region = useRegion();
  const settings = useLiveQuery(getSettings);
  const occasions = useLiveQuery(listOccasions);
  if (!settings || !occasions) return null;
  return (
    <SettingsContext value={settings}>
      <OccasionsContext value={occasions}>
        <FormatContext value={createFormatter(region, settings.volumeUnit)}>
          {children}
        </FormatContext>
      </OccasionsContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return use(SettingsContext)!;
}

export function useOccasions(): Occasion[] {
  return use(OccasionsContext);
}

/** Numbers, amounts and dates in the device's locale and the chosen unit. */
export function useFormat(): Formatter {
  return use(FormatContext)!;
}
