import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Db } from '../db/driver';
import type { Store } from '../db/store';
import { ChangesRead } from './query-cache';
import { useStore } from './store-provider';

export type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

export interface Answer<Args, Result> {
  args: Args;
  result: Result;
}

/** False in a tab that is not the chosen one: its queries rest, and catch up on its return. */
export const QueriesAwake = createContext(true);

// Minifying renames functions, so a query is told apart by identity.
const queryIds = new Map<unknown, number>();

function idOf(query: unknown): number {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return queryIds.get(query)!;
}

function reading<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result>,
  args: Args,
  trailing = false,
): UseQueryOptions<Answer<Args, Result>> {
  return {
    queryKey: [idOf(query), args],
    meta: { trailing },
    queryFn: () => store.read(async (db) => ({ args, result: await query(db, ...args) })),
  };
}

/**
 * The latest answer, which belongs to the previous arguments while new ones load. A `trailing` query
 * is too slow for a change to wait for: it is read again once the others' answers are painted.
 */
export function useAnswer<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  { trailing = false, enabled = true } = {},
): Answer<Args, Result> | undefined {
  const awake = use(QueriesAwake);
  if (awake && !trailing) use(ChangesRead);
  return useQuery({
    ...reading(useStore(), query, args, trailing),
    placeholderData: keepPreviousData,
    subscribed: awake,
    enabled,
  }).data;
}

/**
 * Runs a module-level query, and again after each change. The result is undefined at first, and
 * the previous one while new arguments load.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useAnswer(query, args)?.result;
}

/** For what is slow and no part of a change's result, such as suggestions or figures far down. */
export function useTrailingQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useAnswer(query, args, { trailing: true })?.result;
}

type ReadAhead = <Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
) => Promise<Result | undefined>;

/** Starts a read that the next screen will ask for. A failure is left for that screen to show. */
export function useReadAhead(): ReadAhead {
  const store = useStore();
  const queries = useQueryClient();
  return (query, ...args) =>
    queries.fetchQuery(reading(store, query, args)).then(
      ({ result }) => result,
      () => undefined,
    );
}
