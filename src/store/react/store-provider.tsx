import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { deviceZone, now } from '@/platform/time/clock';
import { claimDatabase } from '@/platform/database-lock';
import { describeFailure, reportError } from '@/platform/errors';
import { newId } from '@/platform/ids';

import { NewerDatabaseError } from '../db/migrate';
import { DATABASE_NAME, openStore, type Store } from '../db/store';
import { ChangesRead, createQueryCache, useChangesRead } from './query-cache';

export type StoreProblem = 'newer' | 'otherTab' | { unreadable: string };

const UNREADABLE =
  'Nothing has been changed or erased. In a browser, check that the window isn’t private. Reinstalling the app or clearing its storage would erase your data.';

type State = { store: Store; queries: QueryClient } | { problem: StoreProblem } | null;

const StoreContext = createContext<Store | null>(null);

/** A tab that has just closed, or the app before Android remounted it, may still hold the files. */
async function openWhenReleased(attemptsLeft = 5): Promise<Store> {
  try {
    return await openStore(DATABASE_NAME, { now, newId, zone: deviceZone });
  } catch (error) {
    if (attemptsLeft === 0 || !/access handle|database is locked/i.test(String(error))) throw error;
    await new Promise((resolve) => setTimeout(resolve, 300));
    return openWhenReleased(attemptsLeft - 1);
  }
}

interface Props {
  children: ReactNode;
  renderProblem(problem: StoreProblem, retry: () => void): ReactNode;
}

/** Shows nothing until the database is open. One that won't open is left exactly as it is. */
export function StoreProvider({ children, renderProblem }: Props): ReactNode {
  const [state, setState] = useState<State>(null);
  const [attempt, setAttempt] = useState(0);
  const changesRead = useChangesRead();

  useEffect(() => {
    const opening = claimDatabase(() => setState({ problem: 'otherTab' })).then(() =>
      openWhenReleased(),
    );
    opening.then(
      (store) => setState({ store, queries: createQueryCache(store) }),
      (error) =>
        setState({
          problem:
            error instanceof NewerDatabaseError
              ? 'newer'
              : { unreadable: describeFailure(error, UNREADABLE) },
        }),
    );
    return () => void opening.then((store) => store.close()).catch(() => undefined);
  }, [attempt]);

  const store = state && 'store' in state ? state.store : null;
  useEffect(() => {
    const leaving = AppState.addEventListener('change', (status) => {
      if (status === 'background') store?.scrub().catch(reportError);
    });
    return () => leaving.remove();
  }, [store]);

  if (!state) return null;
  if ('problem' in state) return renderProblem(state.problem, () => setAttempt(attempt + 1));
  return (
    <StoreContext value={state.store}>
      <QueryClientProvider client={state.queries}>
        <ChangesRead value={changesRead}>{children}</ChangesRead>
      </QueryClientProvider>
    </StoreContext>
  );
}

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore needs a StoreProvider above it.');
  return store;
}
