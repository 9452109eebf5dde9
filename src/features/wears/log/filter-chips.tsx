import type { ReactElement } from 'react';

import { distinctName, FORMAT_LABELS, ratingLabel } from '@/domain/labels';
import { useToday } from '@/platform/time/use-clock';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listNames } from '@/store/wears/wear-log';
import { ActiveFilters, type ActiveFilter } from '@/ui/fields/search-bar';

import { NO_FILTERS, NO_SUBJECT, subjectIds, type LogFilters, type Subject } from './log-filters';

/** Null with no subject. One that is loading, or was deleted, gets a neutral name. */
export function useSubjectLabel(subject: Subject): string | null {
  const ids = subjectIds(subject);
  const names = useLiveQuery(listNames, ids) ?? [];
  const [first] = names;
  if (ids.length === 0) return null;
  if (!first) return ids.length > 1 ? 'One combination' : 'One fragrance';
  const scents = names.map(({ name, scentQualifier }) =>
    distinctName({ name, qualifier: scentQualifier }),
  );
  if (subject.fragranceId) return `${scents[0]} · ${FORMAT_LABELS[first.format]}`;
  return (subject.scentOf || subject.byScent ? scents : names.map(distinctName)).join(' + ');
}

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
        ...(minRating ? [chip(ratingLabel(minRating), { minRating: null })] : []),
        ...(subject ? [chip(subject, NO_SUBJECT)] : []),
      ]}
      onClear={() => onChange(NO_FILTERS)}
    />
  );
}
