import { useEffect, useEffectEvent, useState } from 'react';

import type { Paging } from '@/lib/paging';
import {
  countCollection,
  listCollection,
  type CollectionCounts,
  type CollectionFilter,
} from '@/store/fragrances/collection';
import { SORT_KEY, type CollectionOrder } from '@/store/fragrances/collection-view';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { rememberOnDevice } from '@/store/settings/device-state';

export interface CollectionItems {
  rows: FragranceSummary[] | undefined;
  /** The order that `rows` are in, which follows the chosen one once they have been read. */
  shownSort: CollectionOrder;
  counts: CollectionCounts | undefined;
  paging: Paging;
}

/** Reads the rows, and remembers their order for the next launch. */
export function useCollectionView(
  filter: CollectionFilter,
  sort: CollectionOrder,
): CollectionItems {
  const { run } = useCommands();
  const { rows, outdated, paging } = usePagedQuery(listCollection, { ...filter, sort });
  // Counted once the rows are in, so that a keystroke waits for one query and not two.
  const [counted, setCounted] = useState(filter);
  if (!outdated && counted !== filter) setCounted(filter);
  const counts = useLiveQuery(countCollection, counted);
  const [shown, setShown] = useState({ sort, changed: false });
  if (!outdated && shown.sort !== sort) setShown({ sort, changed: true });

  // Written after the rows are shown, so that they never wait for the disk.
  const remember = useEffectEvent(() => void run(rememberOnDevice, SORT_KEY, shown.sort));
  useEffect(() => {
    if (shown.changed) remember();
  }, [shown]);

  return { rows, shownSort: shown.sort, counts, paging };
}
