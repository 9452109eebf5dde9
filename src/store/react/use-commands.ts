import { useState } from 'react';

import { RuleError } from '@/domain/rule-error';
import { describeFailure } from '@/platform/errors';

import type { Store } from '../db/store';
import { caughtUp } from './query-cache';
import { useStore } from './store-provider';
import type { Query } from './use-live-query';

export interface Failure {
  message: string;
  /** The form field at fault, if a rule names one. */
  field: string | undefined;
}

export type Attempt<Result> = { ok: true; result: Result } | ({ ok: false } & Failure);

export interface CommandRunner {
  /**
   * Resolves once the open screens have read the change, so the caller's next step is drawn with it.
   * Never rejects: a failure is returned, and kept in `failure` until the next run.
   */
  run<Args extends unknown[], Result>(
    command: (store: Store, ...args: Args) => Promise<Result>,
    ...args: Args
  ): Promise<Attempt<Result>>;
  /** As `run`, for a query that is asked once and not watched. */
  read<Args extends unknown[], Result>(
    query: Query<Args, Result>,
    ...args: Args
  ): Promise<Attempt<Result>>;
  failure: Failure | null;
}

export function useCommands(): CommandRunner {
  const store = useStore();
  const [failure, setFailure] = useState<Failure | null>(null);
  const run: CommandRunner['run'] = (command, ...args) => {
    setFailure(null);
    return command(store, ...args).then(
      (result) => caughtUp().then(() => ({ ok: true, result })),
      (error: unknown) => {
        const field = error instanceof RuleError ? error.field : undefined;
        const failed = { message: describeFailure(error), field };
        setFailure(failed);
        return { ok: false, ...failed };
      },
    );
  };
  return {
    failure,
    run,
    read: (query, ...args) => run(() => store.read((db) => query(db, ...args))),
  };
}
