import { mergeInto } from '@test/backups';
import { openDevice, type TestDevice } from '@test/device';

import { changeTags, editFragrance } from '../fragrances/commands';
import { colorScent, rateScent } from '../fragrances/scent-commands';
import { getDeviceState, rememberOnDevice } from '../settings/device-state';
import { OFFER_KEY } from '../today/today';
import { listWears } from '../wears/queries';
import { getStepSummary } from './last-step';
import { listLabels, listLookalikes } from './queries';
import { previewRename, renameLabel } from './rename';
import { undoTidying } from './undo';

let device: TestDevice;
beforeEach(async () => void (device = await openDevice()));

const record = async (id: string) => (await device.data()).fragrances.find((f) => f.id === id)!;
const pinned = () => device.store.read((db) => getDeviceState(db, OFFER_KEY));
const pin = (tag: string) => rememberOnDevice(device.store, OFFER_KEY, { kind: 'tag', tag });

test('a house is renamed in every spelling, and its wears are found by the new name', async () => {
  const first = await device.add({ house: 'MFK', name: 'Grand Soir' });
  await device.add({ house: 'mfk', name: 'Oud' });
  await device.add({ house: 'Dior' });
  await device.wear({ [first]: 2 });
  await renameLabel(device.store, { kind: 'house', from: 'MFK', to: ' Kurkdjian ' });

  expect(await device.store.read((db) => listLabels(db, 'house'))).toEqual([
    { label: 'Dior', count: 1 },
    { label: 'Kurkdjian', count: 2 },
  ]);
  const found = device.store.read((db) => listWears(db, { search: 'kurk' }, { limit: 5 }));
  expect(await found).toHaveLength(1);
  expect(await device.store.read(getStepSummary)).toBe('Renamed “MFK” to “Kurkdjian”.');
});

test('scents that join share a rating and a color, and Undo gives each its own again', async () => {
  const { store } = device;
  const resident = await device.add({ house: 'Dior', name: 'Homme' });
  const moving = await device.add({ house: 'Christian Dior', name: 'Homme' });
  await rateScent(store, resident, 5);
  await rateScent(store, moving, 3);
  await colorScent(store, moving, 'iris');
  const rename = { kind: 'house', from: 'Christian Dior', to: 'dior' } as const;
  expect(await store.read((db) => previewRename(db, rename))).toEqual({
    to: 'Dior',
    count: 1,
    residents: 1,
    joining: [{ id: moving, name: 'Homme', rating: 5, lostRating: 3, color: 'iris' }],
  });
  await renameLabel(store, rename);
  for (const id of [resident, moving]) {
    expect(await record(id)).toMatchObject({ house: 'Dior', rating: 5, color: 'iris' });
  }

  const between = await device.data();
  await editFragrance(store, moving, { ...(await record(moving)), notes: 'Since' });
  await undoTidying(store);
  await mergeInto(device, between);
  expect(await record(resident)).toMatchObject({ house: 'Dior', rating: 5, color: null });
  expect(await record(moving)).toMatchObject({
    house: 'Christian Dior',
    rating: 3,
    color: 'iris',
    notes: 'Since',
  });
  expect(await store.read(getStepSummary)).toBeNull();
});

test('merged tags leave one on each fragrance, and Undo keeps the tags changed since', async () => {
  const { store } = device;
  const both = await device.add({ tags: ['office', 'fig', 'work'] });
  const one = await device.add({ tags: ['Office'] });
  const untagged = await device.add({ tags: ['office'] });
  await pin('office');
  await renameLabel(store, { kind: 'tag', from: 'office', to: 'Work' });
  expect((await record(both)).tags).toEqual(['work', 'fig']);
  expect(await pinned()).toEqual({ kind: 'tag', tag: 'work' });

  await changeTags(store, [one], { add: ['winter'], remove: [] });
  await changeTags(store, [untagged], { add: [], remove: ['work'] });
  await undoTidying(store);
  expect((await record(both)).tags).toEqual(['office', 'fig', 'work']);
  expect((await record(one)).tags).toEqual(['winter', 'Office']);
  expect((await record(untagged)).tags).toEqual([]);
  expect(await pinned()).toEqual({ kind: 'tag', tag: 'office' });
});

test('Undo leaves the pin on a tag that another was merged into', async () => {
  await device.add({ tags: ['office', 'work'] });
  await pin('work');
  await renameLabel(device.store, { kind: 'tag', from: 'office', to: 'work' });
  await undoTidying(device.store);
  expect(await pinned()).toEqual({ kind: 'tag', tag: 'work' });
});

test.each([
  ['house', 'Diptyque', ' ', 'Enter the house.'],
  ['house', 'Diptyque', 'x'.repeat(81), 'House can have 80 characters at most.'],
  ['house', 'Gone', 'Dior', 'No fragrance has this house any more.'],
  ['tag', 'fig', '', 'Enter the tag.'],
  ['tag', 'fig', 'a;b', 'A tag can’t hold a semicolon.'],
] as const)('renaming the %s %s to “%s” is refused', async (kind, from, to, message) => {
  await device.add({ tags: ['fig'] });
  expect(await device.store.read((db) => previewRename(db, { kind, from, to }))).toBe(message);
  await expect(renameLabel(device.store, { kind, from, to })).rejects.toThrow(message);
});

test('likely duplicates are owned, and alike in scent, format and size', async () => {
  const ids = [await device.add(), await device.add({ house: 'diptyque', size: null })];
  await device.add({ size: 5000 });
  await device.add({ format: 'decant' });
  await device.add({ status: 'finished' });
  expect(await device.store.read(listLookalikes)).toMatchObject([{ ids }]);
});
