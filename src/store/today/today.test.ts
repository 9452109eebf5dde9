import { openDevice } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';
import { sampleData } from '@test/sample-data';

import { rememberOnDevice } from '../settings/device-state';
import { getOffered, getToday, OFFER_KEY } from './today';

const on = (day: string, time: string) => ({ when: { day, time } });

test('the card gets the wears from yesterday on, with what is left, and the usual doses', async () => {
  const device = await openDevice({ now: Date.parse('2026-03-10T12:00:00Z') });
  const fig = await device.add();
  const iso = await device.add({ name: 'Molecule 01' });
  await device.wear({ [fig]: 4 }, on('2026-03-07', '08:00'));
  await device.wear({ [fig]: 4 }, on('2026-03-08', '23:59'));
  await device.wear({ [iso]: 2, [fig]: 1 }, on('2026-03-09', '00:00'));
  await device.wear({ [fig]: 7 }, on('2026-03-10', '08:00'));

  const { wears } = await device.store.read((db) => getToday(db, '2026-03-10'));
  const { suggestions } = await device.store.read((db) => getOffered(db, '2026-03-10'));

  expect(wears).toMatchObject([
    {
      day: '2026-03-10',
      layers: [{ sprays: 7, fragrance: { name: 'Philosykos', balance: 9840 } }],
    },
    { day: '2026-03-09', layers: [{ fragrance: { name: 'Molecule 01' } }, { sprays: 1 }] },
  ]);
  expect(suggestions).toMatchObject([
    {
      layers: [
        { fragrance: { id: iso }, sprays: 2 },
        { fragrance: { id: fig }, sprays: 1 },
      ],
      lastWornDay: '2026-03-09',
    },
    { layers: [{ fragrance: { id: fig }, sprays: 4 }], lastWornDay: '2026-03-10' },
  ]);
});

test('the newest owned fragrances fill up the recents', async () => {
  const device = await openDevice();
  const ids = [];
  for (let n = 0; n < 10; n++) {
    device.clock.now += 1000;
    ids.push(await device.add({ name: `No. ${n}`, status: n === 8 ? 'sold' : 'owned' }));
  }
  await device.wear({ [ids[7]]: 5 });

  const { suggestions } = await device.store.read((db) => getOffered(db, '2026-03-11'));

  expect(suggestions.map(({ layers }) => layers)).toMatchObject(
    [7, 9, 6, 5, 4, 3, 2, 1].map((n) => [{ fragrance: { id: ids[n] }, sprays: n === 7 ? 5 : 3 }]),
  );
});

test('the device remembers the offer, and takes Recent for one that it doesn’t know', async () => {
  const { store } = await openDevice();
  const offer = async () => (await store.read((db) => getOffered(db, '2026-03-10'))).offer;
  await rememberOnDevice(store, OFFER_KEY, { kind: 'useUp', tag: 'trip' });
  expect(await offer()).toEqual({ kind: 'useUp', tag: 'trip' });
  await rememberOnDevice(store, OFFER_KEY, { kind: 'random' });
  expect(await offer()).toEqual({ kind: 'recent', tag: null });
});

test('it takes six statements, and none reads or sorts a whole table', async () => {
  const device = await openDevice();
  await device.load(sampleData({ fragrances: 50, wears: 300, now: device.clock.now }));
  const statements = recordStatements();

  await device.store.read((db) => getToday(db, '2026-03-09'));
  await device.store.read((db) => getOffered(db, '2026-03-09'));

  expect(statements).toHaveLength(6);
  const steps = [...statements].flatMap((statement) => queryPlan(statement));
  const scans = steps.filter((step) => /^SCAN (?!recent|chain|json_each|\()/.test(step));
  expect(scans).toEqual([]);
});
