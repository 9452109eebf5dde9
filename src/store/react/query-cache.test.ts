import { notifyManager, QueryObserver } from '@tanstack/react-query';

import { openDevice } from '@test/device';

import { changeSetting } from '../settings/commands';
import { getSettings } from '../settings/queries';
import { caughtUp, createQueryCache } from './query-cache';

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
