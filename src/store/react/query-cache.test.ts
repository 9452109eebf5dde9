import { notifyManager, QueryObserver } from '@tanstack/react-query';

import { openDevice } from '@test/device';

import { changeSetting } from '../settings/commands';
import { getSettings } from '../settings/queries';
import { caughtUp, createQueryCache } from './query-cache';

// Node draws no frames.
globalThis.requestAnimationFrame = setImmediate;

test('after a change, no screen hears of its answer until every screen has one', async () => {
  const { store } = await openDevice();
  const queries = createQueryCache(store);
  const heard = {};
  let slowRead = Promise.resolve();
  const watch = (name, wait) =>
    new QueryObserver(queries, {
      queryKey: [name],
      queryFn: () => wait().then(() => store.read(getSettings)),
    }).subscribe(notifyManager.batchCalls(({ data }) => (heard[name] = data?.volumeUnit)));
  const stops = [watch('quick', async () => undefined), watch('slow', () => slowRead)];
  const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
  await queries.refetchQueries();

  let finishSlowRead;
  slowRead = new Promise((resolve) => (finishSlowRead = resolve));
  await changeSetting(store, 'volumeUnit', 'floz');
  await queries.refetchQueries({ queryKey: ['quick'] }, { cancelRefetch: false });
  await settle();
  expect(heard).toEqual({ quick: 'ml', slow: 'ml' });

  finishSlowRead();
  await caughtUp();
  await settle();
  expect(heard).toEqual({ quick: 'floz', slow: 'floz' });
  for (const stop of stops) stop();
  queries.clear();
});

test('a change does not wait for a trailing query, which still reads it', async () => {
  const { store } = await openDevice();
  const queries = createQueryCache(store);
  let gate = Promise.resolve();
  const trailing = new QueryObserver(queries, {
    queryKey: ['totals'],
    meta: { trailing: true },
    queryFn: () => gate.then(() => store.read(getSettings)),
  });
  let hear = () => undefined;
  const stop = trailing.subscribe((result) => hear(result));
  await trailing.refetch();

  let open;
  gate = new Promise((resolve) => (open = resolve));
  await changeSetting(store, 'volumeUnit', 'floz');
  await caughtUp();
  expect(trailing.getCurrentResult().data.volumeUnit).toBe('ml');

  open();
  const answered = await new Promise((resolve) => {
    hear = ({ isStale, data }) => isStale || resolve(data);
  });
  expect(answered.volumeUnit).toBe('floz');
  stop();
  queries.clear();
});
