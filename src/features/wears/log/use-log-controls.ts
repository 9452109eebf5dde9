import { router } from 'expo-router';
import { useState } from 'react';

import type { Day } from '@/domain/model';
import { useToday } from '@/platform/time/use-clock';
import { useSteady } from '@/ui/use-steady';

import { NO_FILTERS, subjectIds, type LogFilters, type Subject } from './log-filters';

/** What the log is narrowed to and where it starts. The list and both calendars share it. */
export interface LogControls {
  today: Day;
  search: string;
  filters: LogFilters;
  jumpedTo: Day | null;
  setSearch(search: string): void;
  setFilters(filters: LogFilters): void;
  jump(day: Day): void;
  startWear(day: Day): void;
}

function putInAddress({ fragranceId, scentOf, combination, byScent }: Subject): void {
  router.setParams({
    fragranceId: fragranceId ?? undefined,
    scentOf: scentOf ?? undefined,
    combination: combination?.join(','),
    byScent: byScent ? '1' : undefined,
    from: undefined,
    to: undefined,
  });
}

export function useLogControls(
  subject: Subject,
  firstRange: Pick<LogFilters, 'from' | 'to'>,
): LogControls {
  const today = useToday();
  const [search, setSearch] = useState('');
  const [ownFilters, setOwnFilters] = useState({ ...NO_FILTERS, ...firstRange });
  const [jumpedTo, setJumpedTo] = useState<Day | null>(null);
  const filters = { ...ownFilters, ...subject };

  function jump(day: Day): void {
    setSearch('');
    setJumpedTo(day < today ? day : null);
  }

  // Every row and day is given this, and would be redrawn with it.
  const startWear = useSteady((day: Day) => {
    // The new wear must be in the log on the way back.
    if (jumpedTo && day > jumpedTo) jump(day);
    router.navigate(day < today ? `/wears/new?day=${day}` : '/wears/new');
  });

  return {
    today,
    search,
    filters,
    jumpedTo,
    setSearch,
    jump,
    startWear,
    setFilters(next) {
      setOwnFilters(next);
      setJumpedTo(null);
      const same = subjectIds(next).join() === subjectIds(subject).join();
      if (!same || next.scentOf !== subject.scentOf) putInAddress(next);
    },
  };
}
