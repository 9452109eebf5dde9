import { useEffect, useEffectEvent } from 'react';

import { FIRST_PAGE } from '@/lib/paging';
import { useToday } from '@/platform/time/use-clock';
import { listCollection } from '@/store/fragrances/collection';
import { getCollectionView } from '@/store/fragrances/collection-view';
import { useReadAhead } from '@/store/react/use-live-query';
import { getOffered, getToday } from '@/store/today/today';

import { NO_FILTERS } from './filters';

/** Reads the first screen while the shell is being drawn around it. */
export function ReadCollectionAhead(): null {
  const readAhead = useReadAhead();
  const today = useToday();
  const read = useEffectEvent(async () => {
    const view = readAhead(getCollectionView);
    void readAhead(getToday, today);
    void readAhead(getOffered, today, undefined);
    const { sort } = (await view) ?? {};
    if (sort) await readAhead(listCollection, { ...NO_FILTERS, search: '', sort }, FIRST_PAGE);
  });
  useEffect(() => void read(), []);
  return null;
}
