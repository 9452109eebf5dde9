import type { ReactElement } from 'react';

import { useToday } from '@/platform/time/use-clock';
import { useFormat } from '@/store/react/settings-provider';
import { ActiveFilters, type ActiveFilter } from '@/ui/fields/search-bar';

import { NO_FILTERS, NO_SUBJECT, type LogFilters } from './log-filters';
import { useSubjectLabel } from './use-subject-label';

interface Props {
  filters: LogFilters;
  onChange: (filters: LogFilters) => void;
}

export function FilterChips({ filters, onChange }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { occasions, minRating } = filters;
  const subject = useSubjectLabel(filters);
  const from = filters.from && format.day(filters.from, today);
  const to = filters.to && format.day(filters.to, today);
  const range = from && to ? `${from} – ${to}` : from ? `From ${from}` : to && `Until ${to}`;

  function chip(label: string, cleared: Partial<LogFilters>): ActiveFilter {
    return { label, onRemove: () => onChange({ ...filters, ...cleared }) };
  }

  return (
    <ActiveFilters
      filters={[
        ...(range ? [chip(range, { from: null, to: null })] : []),
        ...occasions.map((label) =>
          chip(label, { occasions: occasions.filter((other) => other !== label) }),
        ),
        ...(minRating
          ? [chip(minRating === 5 ? '5 stars' : `${minRating}+ stars`, { minRating: null })]
          : []),
        ...(subject ? [chip(subject, NO_SUBJECT)] : []),
      ]}
      onClear={() => onChange(NO_FILTERS)}
    />
  );
}
