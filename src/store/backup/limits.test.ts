import { mergeInto, read, sealed, write } from '@test/backups';
import { openDevice } from '@test/device';
import { draftFrom } from '@test/imports';

import { changeStatus } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { rateScent } from '../fragrances/scent-commands';
import { importSheet } from '../import/commands';
import { addCorrection } from '../ledger/commands';
import { editWear } from '../wears/commands';
import { replaceWithBackup } from './restore';
import { listUndoCopies } from './undo-copies';

jest.mock('@/domain/backup/format', () => ({
  ...jest.requireActual('@/domain/backup/format'),
  MAX_BACKUP_BYTES: 20_000,
}));

const sheetOf = (from: number, count: number) =>
  draftFrom(
    `House,Name,Size\n${Array.from({ length: count }, (_, nth) => `Dior,Eau ${from + nth},50 ml`).join('\n')}`,
  );

test('imports are taken up to the size of a backup, and then refused', async () => {
  const { store, data } = await openDevice();
  await importSheet(store, await sheetOf(0, 20));
  const before = { data: await data(), copies: await store.read(listUndoCopies) };
  await expect(importSheet(store, await sheetOf(20, 40))).rejects.toThrow(
    /^After this import your data would be too large to back up.*Nothing was changed\.$/,
  );
  expect({ data: await data(), copies: await store.read(listUndoCopies) }).toEqual(before);

  for (let next = 20; await importSheet(store, await sheetOf(next++, 1)).catch(() => false);) {
    await write(await data());
  }
  expect((await write(await data())).length).toBeGreaterThan(19_000);
});

test('a merge is refused for the size of its result, not for that of its two sides', async () => {
  const [a, b, c] = await Promise.all([1, 2, 3].map((seed) => openDevice({ seed })));
  await importSheet(a.store, await sheetOf(0, 24));
  await importSheet(b.store, await sheetOf(24, 24));
  const before = await a.data();
  await expect(mergeInto(a, await b.data())).rejects.toThrow('After this merge your data');
  expect(await a.data()).toEqual(before);

  await c.load(before);
  await changeStatus(
    c.store,
    before.fragrances.map(({ id }) => id),
    'sold',
  );
  await mergeInto(a, await c.data());
  expect((await a.data()).fragrances[0].status).toBe('sold');
});

test.each(['9999-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:00', '+019999-12-31T23:59:59.999Z'])(
  'records restored with the stamp %s can be edited, backed up and merged',
  async (stamp) => {
    const [device, other] = [await openDevice(), await openDevice({ seed: 2 })];
    const [worn, spare] = [await device.add(), await device.add({ name: 'Tam Dao' })];
    const wear = await device.wear({ [worn]: 2 });
    await rateScent(device.store, worn, 3);
    const file = (await write(await device.data())).replace(
      /"(updatedAt|ratedAt|at)":"[^"]+"/g,
      `"$1":"${stamp}"`,
    );
    const backup = await read(sealed(JSON.parse(file).data, 3));
    for (const { store } of [device, other]) await replaceWithBackup(store, backup);

    await editWear(device.store, wear, () => ({ notes: 'Later' }));
    await rateScent(device.store, worn, 5);
    await deleteFragrance(device.store, spare);
    await addCorrection(device.store, device.newId(), {
      fragranceId: worn,
      reason: '',
      setBalance: 4000,
    });
    const { data } = await read(await write(await device.data()));
    expect(data).toMatchObject({ fragrances: [{ rating: 5 }], wears: [{ notes: 'Later' }] });
    if (stamp.startsWith('+')) return;
    await mergeInto(other, await device.data(), { deleted: [spare] });
    expect(await other.data()).toMatchObject({
      fragrances: [{ rating: 5 }],
      wears: [{ notes: 'Later' }],
    });
    expect(await other.balance(worn)).toBe(4000);
  },
);

test('a wear whose own day would fall after 9999 is refused, and named', async () => {
  const device = await openDevice();
  await device.wear({ [await device.add()]: 2 });
  const { data } = JSON.parse(await write(await device.data()));
  data.wears[0].wornAt = '+010000-01-01T12:00:00.000Z';
  await expect(read(sealed(data, 3))).rejects.toThrow('wornAt: Its day is out of range.');
});
