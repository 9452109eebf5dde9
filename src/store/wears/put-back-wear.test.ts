import { balanceOf } from '@/domain/ledger/ledger';
import { namedZone, openDevice, wearDraft } from '@test/device';

import { changeSprayRate, changeStatus } from '../fragrances/commands';
import { reverseEntry } from '../ledger/commands';
import { deleteWear, logWear, putWearBack } from './commands';

test('a wear comes back with its instant, offset, amounts and hand reversal', async () => {
  const device = await openDevice({ now: Date.parse('2026-03-10T08:00:42.123Z') });
  const { store } = device;
  const [fig, iso] = [await device.add(), await device.add({ name: 'Molecule 01' })];
  const id = await device.wear({ [fig]: 4, [iso]: 2 }, { rating: 4, notes: 'Rain' });
  await reverseEntry(store, (await device.data()).entries.find((e) => e.sprays === 4)!.id);
  for (const bottle of [fig, iso]) await changeSprayRate(store, bottle, 150);
  const [before] = (await device.data()).wears;

  const { undone } = await deleteWear(store, id);
  const [{ deletedAt }] = (await device.data()).tombstones;
  device.clock.zone = namedZone('Asia/Tokyo');
  device.clock.now -= 60_000;
  await Promise.all([putWearBack(store, undone!), putWearBack(store, undone!)]);

  const { wears, entries, tombstones } = await device.data();
  const layers = before.layers.map((layer) => ({ ...layer, id: expect.any(String) }));
  expect(wears).toEqual([{ ...before, layers, updatedAt: deletedAt + 1 }]);
  expect(tombstones).toEqual([]);
  const left = (bottle) => balanceOf(entries.filter((entry) => entry.fragranceId === bottle));
  expect([left(fig), left(iso)]).toEqual([10000, 9980]);
  expect(entries.filter((entry) => entry.cause === 'delete')).toHaveLength(1);
});

test('Undo reopens only what the wear finished, and putting back finishes it again', async () => {
  const device = await openDevice();
  const { store } = device;
  const ids = [];
  for (const initialAmount of [40, 40, 5000]) ids.push(await device.add({ initialAmount }));
  const [emptied, finishedBefore, halfFull] = ids;
  const statuses = async () => {
    const { fragrances } = await device.data();
    return ids.map((id) => fragrances.find((fragrance) => fragrance.id === id)!.status);
  };
  await changeStatus(store, [finishedBefore], 'finished');
  device.clock.now += 60_000;
  const id = device.newId();
  const doses = { [emptied]: 4, [finishedBefore]: 4, [halfFull]: 4 };
  await logWear(store, id, wearDraft(doses, { finished: [emptied, halfFull] }));

  const { undone } = await deleteWear(store, id);
  expect(await statuses()).toEqual(['owned', 'finished', 'finished']);
  await putWearBack(store, undone!);
  expect(await statuses()).toEqual(['finished', 'finished', 'finished']);
});
