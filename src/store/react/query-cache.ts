import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Store } from '../db/store';

/** The reading again after the latest change, while it lasts. */
let catchingUp: Promise<void> | undefined;

// The default waits for a timer, which can cost a frame. After a change, screens hear of all their
// answers at once: they are drawn once, and never show a new balance beside an old ledger.
notifyManager.setScheduler((notify) => void caughtUp().then(notify));

/** Resolves once the open screens have read what was last changed. What follows is drawn with it. */
export function caughtUp(): Promise<void> {
  return catchingUp ?? Promise.resolve();
}

export function createQueryCache(store: Store): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 10_000,
        throwOnError: true,
      },
    },
  });
  store.subscribe(() => {
    // Dropped, not just marked stale, so that a form never opens on an outdated record.
    queries.removeQueries({ type: 'inactive' });
    const reading = queries.invalidateQueries().then(() => {
      if (catchingUp === reading) catchingUp = undefined;
    });
    catchingUp = reading;
  });
  return queries;
}
