import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useMemo, useState } from 'react';

import type { Db } from './driver';
import type { Page } from './queries/page';
import type { Store } from './store';
import { useStore } from './store-provider';

/** Enough for a tablet's first screen; later pages are read ahead of the scroll. */
const FIRST_PAGE = 24;
const LATER_PAGES = 120;

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;
type PagedQuery<Filter, Row> = Query<[Filter, Page<Row>], Row[]>;

/** False in a tab that is not the chosen one: its queries rest, and catch up on its return. */
export const QueriesAwake = createContext(true);

// Minifying renames functions, so a query is told apart by identity.
const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query)!;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library infers it
function wholeRead<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result>,
  args: Args,
) {
  return queryOptions({
    queryKey: [idOf(query), args],
    queryFn: () => store.read(async (db) => ({ result: await query(db, ...args) })),
  });
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library infers it
function pagedRead<Filter, Row>(store: Store, query: PagedQuery<Filter, Row>, filter: Filter) {
  return infiniteQueryOptions({
    queryKey: [idOf(query), 'paged', filter],
    queryFn: ({ pageParam }) => store.read((db) => query(db, filter, pageParam as Page<Row>)),
    initialPageParam: { limit: FIRST_PAGE, offset: 0, last: null } as Page<Row>,
    getNextPageParam: (rows, _, { limit, offset }) =>
      rows.length < limit
        ? undefined
        : { limit: LATER_PAGES, offset: offset + rows.length, last: rows.at(-1)! },
    structuralSharing: false,
  });
}

/**
 * Runs a module-level query, and again after each change. The result is undefined at first, and
 * the previous one while new arguments load.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { data } = useQuery({
    ...wholeRead(useStore(), query, args),
    placeholderData: keepPreviousData,
    subscribed: use(QueriesAwake),
  });
  return data?.result;
}

/** Gives an unchanged row its old identity wherever it has moved to, so that it isn't redrawn. */
function rowKeeper<Row>(): (rows: Row[]) => Row[] {
  let known = new Map<string, Row>();
  return (rows) => {
    const contents = rows.map((row) => JSON.stringify(row));
    known = new Map(contents.map((content, at) => [content, known.get(content) ?? rows[at]!]));
    return contents.map((content) => known.get(content)!);
  };
}

export interface PagedRows<Row> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  /** The rows belong to the previous filter. */
  outdated: boolean;
  loadMore(): void;
}

export function usePagedQuery<Filter, Row>(
  query: PagedQuery<Filter, Row>,
  filter: Filter,
): PagedRows<Row> {
  const [keepRows] = useState(rowKeeper<Row>);
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...pagedRead(useStore(), query, filter),
    placeholderData: keepPreviousData,
    subscribed: use(QueriesAwake),
  });
  const pages = data?.pages;
  const rows = useMemo(
    () => pages && keepRows(pages[0]!).concat(...pages.slice(1)),
    [pages, keepRows],
  );
  return {
    rows,
    outdated: isPlaceholderData,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Starts, from a tap, the reads that the next render will ask for. */
export interface ReadAhead {
  whole<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<void>;
  paged<Filter, Row>(query: PagedQuery<Filter, Row>, filter: Filter): Promise<void>;
  /** Resolves once the open screens have read what a write has just changed. */
  caughtUp(): Promise<void>;
}

export function useReadAhead(): ReadAhead {
  const store = useStore();
  const queries = useQueryClient();
  return {
    whole: (query, ...args) => queries.prefetchQuery(wholeRead(store, query, args)),
    paged: (query, filter) => queries.prefetchInfiniteQuery(pagedRead(store, query, filter)),
    caughtUp: () => queries.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false }),
  };
}
