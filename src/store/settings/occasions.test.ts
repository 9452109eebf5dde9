import { occasionId } from '@/domain/ids';
import { defaultOccasions, offeredWith } from '@/domain/occasions';
import { openDevice } from '@test/device';

import { applyChanges } from '../db/apply-changes';
import { addOccasion, moveOccasion, removeOccasion, renameOccasion } from './commands';
import { listOccasions } from './queries';

async function setUp() {
  const device = await openDevice();
  const labels = async () => (await device.store.read(listOccasions)).map(({ label }) => label);
  return { ...device, labels };
}

test('a new occasion comes last, trimmed', async () => {
  const { store, labels } = await setUp();
  await addOccasion(store, '  Opéra ');
  expect(await labels()).toEqual(['Work', 'Casual', 'Evening', 'Date', 'Testing', 'Opéra']);
});

test.each([
  ['WORK', '“Work” is already in the list.'],
  ['  ', 'Enter the occasion.'],
  ['x'.repeat(81), 'An occasion can have 80 characters at most.'],
])('%j is refused, as a new name and as a rename', async (label, message) => {
  const { store, data } = await setUp();
  const before = await data();
  await expect(addOccasion(store, label)).rejects.toThrow(message);
  await expect(renameOccasion(store, occasionId('Date'), label)).rejects.toThrow(message);
  expect(await data()).toEqual(before);
});

test('a rename keeps the place, leaves a tombstone, and leaves wears alone', async () => {
  const { store, labels, data, add, wear } = await setUp();
  await wear({ [await add()]: 2 }, { occasion: 'Casual' });
  await renameOccasion(store, occasionId('Casual'), 'Weekend');
  expect(await labels()).toEqual(['Work', 'Weekend', 'Evening', 'Date', 'Testing']);
  expect(await data()).toMatchObject({
    wears: [{ occasion: 'Casual' }],
    tombstones: [{ id: occasionId('Casual'), kind: 'occasion' }],
  });
});

test('a change of case is an edit, not a removal', async () => {
  const { store, labels, data } = await setUp();
  await renameOccasion(store, occasionId('Work'), 'WORK');
  expect((await labels())[0]).toBe('WORK');
  expect((await data()).tombstones).toEqual([]);
});

test('an occasion added again outranks its tombstone, though the clock went back', async () => {
  const { store, clock, data } = await setUp();
  await removeOccasion(store, occasionId('Work'));
  const { deletedAt } = (await data()).tombstones[0];
  clock.now -= 86_400_000;
  await addOccasion(store, 'work');
  const { occasions, tombstones } = await data();
  expect(tombstones).toEqual([]);
  expect(occasions.find(({ label }) => label === 'work').updatedAt).toBe(deletedAt + 1);
});

test('moving works where a merge left equal numbers, and stops at the ends', async () => {
  const { store, labels, data } = await setUp();
  const tied = (await data()).occasions.map((occasion) => ({ ...occasion, sort: 0 }));
  await store.write((tx) => applyChanges(tx, { occasions: tied }));
  await moveOccasion(store, occasionId('Testing'), -1);
  await moveOccasion(store, occasionId('Casual'), -1);
  await moveOccasion(store, occasionId('Work'), 1);
  expect(await labels()).toEqual(['Casual', 'Date', 'Testing', 'Evening', 'Work']);
});

test('a wear’s own occasion is offered once, in its own spelling, listed or not', () => {
  const occasions = defaultOccasions().slice(0, 2);
  expect(offeredWith(occasions, null)).toEqual(['Work', 'Casual']);
  expect(offeredWith(occasions, 'work')).toEqual(['work', 'Casual']);
  expect(offeredWith(occasions, 'Opéra')).toEqual(['Work', 'Casual', 'Opéra']);
});
