import { existsSync, readFileSync } from 'node:fs';

import { shareFile } from '@/platform/files';
import { openDevice } from '@test/device';
import { filesIn } from '@test/fakes/files';
import { databaseFile } from '@test/node-sqlite';

import { deviceState, undoCopies, undoCopyParts } from '../db/schema';
import { changeSetting, removeOccasion } from '../settings/commands';
import { putDeviceState } from '../settings/device-state';
import { eraseAllData } from './erase';

test('erasing leaves a fresh install, with no trace in the files', async () => {
  const { store, add, wear, data } = await openDevice({ name: 'erased.db' });
  const fresh = await data();
  await wear({ [await add({ name: 'Secret scent' })]: 3 }, { notes: 'Secret evening' });
  await removeOccasion(store, fresh.occasions[0].id);
  await changeSetting(store, 'volumeUnit', 'floz');
  await store.write(async (tx) => {
    await putDeviceState(tx, 'search', 'Secret');
    await tx.insert(undoCopies).values({ id: 1, createdAt: 0, summary: {} });
    await tx.insert(undoCopyParts).values({ copyId: 1, content: 'Secret copy' });
  });
  await shareFile({ name: 'wears.csv', mimeType: 'text/csv', bytes: Buffer.from('Secret export') });
  const files = [databaseFile('erased.db'), `${databaseFile('erased.db')}-wal`];
  const onDisk = () =>
    files.filter(existsSync).some((file) => readFileSync(file).includes('Secret'));
  expect(onDisk()).toBe(true);

  await eraseAllData(store);

  expect((await data()).occasions).toEqual(expect.arrayContaining(fresh.occasions));
  expect({ ...(await data()), occasions: [] }).toEqual({ ...fresh, occasions: [] });
  for (const table of [deviceState, undoCopies, undoCopyParts]) {
    expect(await store.read((db) => db.select().from(table).all())).toEqual([]);
  }
  expect(filesIn()).toEqual([]);
  expect(onDisk()).toBe(false);
});
