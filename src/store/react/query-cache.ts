import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { createContext, useLayoutEffect, useReducer } from 'react';

import { nextPaint } from '@/platform/time/next-paint';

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

/** Given `useChangesRead()`. Each live query takes up its new answer when this changes. */
export const ChangesRead = createContext(0);

/**
 * Counts the changes whose answers are in. As state, it is drawn in the one render that also holds
 * the step after the change. Any sooner, a closing sheet would keep a preview of the new figures.
 */
export function useChangesRead(): number {
  const [changes, count] = useReducer((before: number) => before + 1, 0);
  useLayoutEffect(() => {
    tellScreens();
    askForRender = count;
    return () => void (askForRender = tellScreens);
  }, [changes]);
  return changes;
}

/** Resolves once the open screens have read what was last changed. What follows is drawn with it. */
export function caughtUp(): Promise<void> {
  return catchingUp ?? Promise.resolve();
}

const trails = (query: Query): boolean => query.meta?.trailing === true;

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
    const reading = queries.invalidateQueries({ predicate: (one) => !trails(one) }).then(() => {
      if (catchingUp === reading) catchingUp = undefined;
    });
    catchingUp = reading;
    void reading.then(nextPaint).then(() => queries.invalidateQueries({ predicate: trails }));
  });
  return queries;
}
