import { useMemo, useState } from 'react';

import type { Paging } from '@/lib/paging';

const STEP = 300;

/** A list places every row that it is given, so it gets more of them only as it is scrolled. */
export function useFirstRows<Row>(all: Row[] | undefined): { rows: Row[]; paging: Paging } {
  const [limit, setLimit] = useState(STEP);
  const rows = useMemo(() => all?.slice(0, limit) ?? [], [all, limit]);
  const readMore = limit < (all?.length ?? 0) ? () => setLimit(limit + STEP) : undefined;
  return { rows, paging: { readMore } };
}
