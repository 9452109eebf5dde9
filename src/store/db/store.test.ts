import { openDatabaseAsync } from 'expo-sqlite';
import { readFileSync, writeFileSync } from 'node:fs';

import { describeFailure } from '@/platform/errors';
import { openDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { databaseFile } from '@test/node-sqlite';

import { NewerDatabaseError } from './migrate';

const name = 'store.db';

test('data is there again after a restart, and the default occasions are added once', async () => {
  const first = await openDevice({ name });
  await first.wear({ [await first.add()]: 4 });
  const saved = await first.data();
  await first.store.close();
  expect(await (await openDevice({ name })).data()).toEqual(saved);
  expect(saved.occasions).toHaveLength(5);
});

test('a newer app’s database is refused and left untouched', async () => {
  const newer = await openDatabaseAsync(name);
  await newer.execAsync('CREATE TABLE later (x); PRAGMA user_version = 999');
  await newer.closeAsync();
  const bytes = readFileSync(databaseFile(name));
  await expect(openDevice({ name })).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(readFileSync(databaseFile(name)).equals(bytes)).toBe(true);
});

test('a file that is not a database is refused and left untouched', async () => {
  const text = 'not a database '.repeat(100);
  writeFileSync(databaseFile(name), text);
  await expect(openDevice({ name })).rejects.toThrow();
  expect(readFileSync(databaseFile(name), 'utf8')).toBe(text);
});

test('a first launch that fails midway starts cleanly the next time', async () => {
  failStatement(1, { matching: /insert into "occasions"/ });
  await expect(openDevice({ name })).rejects.toThrow();
  expect((await (await openDevice({ name })).data()).occasions).toHaveLength(5);
});

test('a full disk is named without the data, announces nothing and spares the next write', async () => {
  const device = await openDevice();
  const announced = jest.fn();
  device.store.subscribe(announced);
  failStatement(1, { matching: /insert into "ledger_entries"/, rollBack: true });
  const [failed] = await Promise.allSettled([
    device.add({ name: 'Secret' }),
    device.add({ name: 'Kept' }),
  ]);
  expect(describeFailure(failed.reason)).toBe(
    'This device’s storage is full, so nothing was changed. Free some space and try again.',
  );
  expect((await device.data()).fragrances.map((fragrance) => fragrance.name)).toEqual(['Kept']);
  expect(announced).toHaveBeenCalledTimes(1);
});
