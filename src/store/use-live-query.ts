import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { Db } from './driver';
import type { Page } from './queries/page';
import { useStore } from './store-provider';

/** Enough for the first screen; later pages are read ahead of the scroll. */
const FIRST_PAGE = 30;
const LATER_PAGES = 120;

// Minifying renames functions, so a query is told apart by identity.
const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query)!;
}

/**
 * Runs a module-level query, and again after each change while the screen is in front. The result
 * is undefined at first, and the previous one while new arguments load.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: (db: Db, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const store = useStore();
  const { data } = useQuery({
    queryKey: [idOf(query), args],
    queryFn: () => store.read(async (db) => ({ result: await query(db, ...args) })),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return data?.result;
}

export interface PagedRows<Row> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  /** The rows belong to the previous filter. */
  outdated: boolean;
  complete: boolean;
  loadMore(): void;
}

export function usePagedQuery<Filter, Row>(
  query: (db: Db, filter: Filter, page: Page<Row>) => Promise<Row[]>,
  filter: Filter,
): PagedRows<Row> {
  const store = useStore();
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [idOf(query), 'paged', filter],
    queryFn: ({ pageParam }) => store.read((db) => query(db, filter, pageParam as Page<Row>)),
    initialPageParam: { limit: FIRST_PAGE, offset: 0, last: null } as Page<Row>,
    getNextPageParam: (rows, _, { limit, offset }) =>
      rows.length < limit
        ? undefined
        : { limit: LATER_PAGES, offset: offset + rows.length, last: rows.at(-1)! },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);
  return {
    rows,
    outdated: isPlaceholderData,
    complete: rows !== undefined && !isPlaceholderData && !hasNextPage,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
