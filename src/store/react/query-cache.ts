import { notifyManager, QueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useReducer } from 'react';

import type { Store } from '../db/store';

/** The reading again after the latest change, while it lasts. */
let catchingUp: Promise<void> | undefined;
const unheard: (() => void)[] = [];
let askForRender = tellScreens;

// The default waits for a timer, which can cost a frame. After a change, screens hear of all their
// answers at once: they are drawn once, and never show a new balance beside an old ledger.
notifyManager.setScheduler((notify) => {
  if (!catchingUp) return void Promise.resolve().then(notify);
  unheard.push(notify);
  void catchingUp.then(() => askForRender());
});

function tellScreens(): void {
  for (const notify of unheard.splice(0)) notify();
}

/**
 * Lets the screens hear of a change in the render that holds the step after it. Heard any sooner, a
 * closing sheet would keep a preview made from the new figures.
 */
export function ChangeTeller(): null {
  const [renders, render] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    tellScreens();
    askForRender = render;
    return () => void (askForRender = tellScreens);
  }, [renders]);
  return null;
}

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
