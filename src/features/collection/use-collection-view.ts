import { useState } from 'react';

import type { Paging } from '@/lib/paging';
import type { Found } from '@/store/db/reading/search';
import {
  countCollection,
  listCollection,
  type CollectionCounts,
  type CollectionFilter,
} from '@/store/fragrances/collection';
import { SORT_KEY, type CollectionOrder } from '@/store/fragrances/collection-view';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useAnswer } from '@/store/react/use-live-query';
import { usePagedQuery } from '@/store/react/use-paged-query';

import { useRemember } from './use-remember';

export interface CollectionItems {
  rows: (FragranceSummary & Found)[] | undefined;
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
  const { rows, outdated, paging } = usePagedQuery(listCollection, { ...filter, sort });
  // Counted once the rows are in, so that a keystroke waits for one query and not two.
  const [counted, setCounted] = useState<CollectionFilter>();
  if (rows && !outdated && counted !== filter) setCounted(filter);
  const counts = useAnswer(countCollection, [counted ?? filter], {
    trailing: true,
    enabled: counted !== undefined,
  })?.result;
  const [shownSort, setShownSort] = useState(sort);
  if (!outdated && shownSort !== sort) setShownSort(sort);
  useRemember(SORT_KEY, shownSort);

  return { rows, shownSort, counts, paging };
}
