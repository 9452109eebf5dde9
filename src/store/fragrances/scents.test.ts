import fc from 'fast-check';

import { LIQUID_COLORS } from '@/domain/model';
import { scentKeys, tintOf } from '@/domain/scents';
import { mergeInto, read, sealed, sorted, tools, write } from '@test/backups';
import { DAY, openDevice, type TestDevice } from '@test/device';
import { draftFrom } from '@test/imports';

import { bringBackCopy } from '../backup/restore';
import { readUndoCopy } from '../backup/undo-copies';
import { fragrances } from '../db/schema';
import { importSheet } from '../import/commands';
import { changeStatus, editFragrance, readFragrances } from './commands';
import { deleteFragrance } from './delete';
import { decant } from './decant';
import { colorScent, rateScent } from './scent-commands';

const recordOf = async ({ store }: TestDevice, id: string) =>
  (await store.read((db) => readFragrances(db, [id])))[0];
const ratingsOf = (device: TestDevice, ...ids: string[]) =>
  Promise.all(ids.map(async (id) => (await recordOf(device, id)).rating));
const edit = async (device: TestDevice, id: string, change: object) =>
  editFragrance(device.store, id, { ...(await recordOf(device, id)), ...change });

async function twoDevices() {
  const [a, b] = [await openDevice(), await openDevice({ seed: 2 })];
  const id = await a.add();
  await b.load(await a.data());
  b.clock.now += DAY;
  async function exchange() {
    const [ofA, ofB] = [await a.data(), await b.data()];
    const outcome = await mergeInto(a, ofB);
    await mergeInto(b, ofA);
    expect(sorted(await a.data())).toEqual(sorted(await b.data()));
    return outcome;
  }
  return { a, b, id, exchange };
}

test('a rating and a color reach every container of the scent, and no other', async () => {
  const device = await openDevice();
  const bottle = await device.add({ house: 'Hermès', name: 'Terre' });
  const sample = await device.add({ house: 'HERMES', name: 'terre', format: 'sample' });
  const toilette = await device.add({ house: 'Hermès', name: 'Terre', concentration: 'edt' });
  const plus = await device.add({ house: 'Hermès', name: 'Terre+' });
  await rateScent(device.store, sample, 4.5);
  await colorScent(device.store, bottle, 'rose');
  expect(await ratingsOf(device, bottle, sample, toilette, plus)).toEqual([4.5, 4.5, null, null]);
  expect((await recordOf(device, sample)).color).toBe('rose');

  await rateScent(device.store, bottle, null);
  expect(await ratingsOf(device, bottle, sample)).toEqual([null, null]);
});

test.each([0, 5.5, 3.25, NaN])('a rating of %d is refused', async (rating) => {
  const { store, add } = await openDevice();
  await expect(rateScent(store, await add(), rating)).rejects.toThrow('0.5 to 5 stars, in halves');
});

test('a new container takes them, whether added, decanted or imported', async () => {
  const device = await openDevice();
  const { store, newId } = device;
  const sourceId = await device.add({ house: 'Dior', name: 'Dune' });
  await rateScent(store, sourceId, 4);
  await colorScent(store, sourceId, 'straw');
  await device.add({ house: 'Dior', name: 'Dune', concentration: null, rating: 5 });
  const into = { type: 'new', id: newId(), format: 'decant' } as const;
  await decant(store, newId(), { sourceId, amount: 500, into });
  await importSheet(store, await draftFrom('House,Name,Format,Size\nDior,Dune,Sample,2 ml'));
  expect((await device.data()).fragrances).toMatchObject(
    Array(4).fill({ rating: 4, color: 'straw' }),
  );
});

test('a renamed container takes what its new scent has, and brings what that lacks', async () => {
  const device = await openDevice();
  const [known, mistyped] = [
    await device.add({ name: 'Dune' }),
    await device.add({ name: 'Dunne' }),
  ];
  await rateScent(device.store, known, 3);
  await rateScent(device.store, mistyped, 5);
  await colorScent(device.store, mistyped, 'iris');
  await edit(device, mistyped, { name: 'Dune' });
  expect((await device.data()).fragrances).toMatchObject(
    Array(2).fill({ rating: 3, color: 'iris' }),
  );
});

test('a container without a concentration joins its namesakes only while they agree', async () => {
  const device = await openDevice();
  const [parfum, toilette] = [await device.add(), await device.add({ concentration: 'edt' })];
  const unknown = await device.add({ concentration: null });
  await rateScent(device.store, parfum, 4);
  expect(await ratingsOf(device, unknown)).toEqual([null]);
  await deleteFragrance(device.store, toilette);
  expect(await ratingsOf(device, unknown)).toEqual([4]);
});

test('a merge keeps an edit, a rating and a color from wherever each was made', async () => {
  const { a, b, id, exchange } = await twoDevices();
  await edit(a, id, { notes: 'Green fig' });
  await colorScent(a.store, id, 'vetiver');
  await rateScent(a.store, id, 2);
  const sample = await a.add({ format: 'sample' });
  await rateScent(b.store, id, 4.5);
  const before = await a.data();
  const { copyId } = await exchange();
  expect(await recordOf(a, id)).toMatchObject({
    notes: 'Green fig',
    color: 'vetiver',
    rating: 4.5,
  });
  expect(await ratingsOf(a, sample)).toEqual([4.5]);

  await bringBackCopy(a.store, await readUndoCopy(a.store, copyId, tools.zone));
  expect(await a.data()).toEqual(before);
});

test('a later edit on the other device keeps the rating, and a cleared one stays cleared', async () => {
  const { a, b, id, exchange } = await twoDevices();
  await rateScent(a.store, id, 4);
  await edit(b, id, { name: 'Tam Dao' });
  await exchange();
  expect(await recordOf(b, id)).toMatchObject({ name: 'Tam Dao', rating: 4 });
  await rateScent(b.store, id, null);
  await exchange();
  expect(await ratingsOf(a, id)).toEqual([null]);
});

test('containers that disagree in a file are read with one rating', async () => {
  const device = await openDevice();
  await device.add({ rating: 2 });
  await device.add();
  const { data } = JSON.parse(await write(await device.data()));
  Object.assign(data.fragrances[1], { rating: 1.5, ratedAt: '2026-01-01T00:00:00Z' });
  const ratings = async (version) =>
    (await read(sealed(data, version))).data.fragrances.map(({ rating }) => rating);
  expect(await ratings(3)).toEqual([1.5, 1.5]);
  expect(await ratings(2)).toEqual([null, null]);
});

test('whatever two devices do, a scent shows one value and they come to agree', () => {
  const scent = fc.record({
    name: fc.constantFrom('Dune', 'DUNE', 'Iris'),
    concentration: fc.constantFrom('edp', 'edt', null),
  });
  const rating = fc.constantFrom(null, 1, 2.5, 5);
  const act = fc.constantFrom('add', 'rename', 'rate', 'rate', 'delete', 'exchange');
  const step = fc.record({ onA: fc.boolean(), nth: fc.nat(5), act, scent, rating });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 14, size: 'max' }),
    async (steps) => {
      const { a, b } = await twoDevices();
      for (const { onA, nth, act, scent, rating } of steps) {
        const [device, other] = onA ? [a, b] : [b, a];
        const ids = (await device.data()).fragrances.map(({ id }) => id);
        const id = ids[nth % ids.length];
        if (act === 'add' || !id) await device.add(scent);
        else if (act === 'rename') await edit(device, id, scent);
        else if (act === 'delete') await deleteFragrance(device.store, id);
        else if (act === 'exchange') await mergeInto(device, await other.data());
        else {
          await rateScent(device.store, id, rating);
          expect(await ratingsOf(device, id)).toEqual([rating]);
        }
        const rows = await device.store.read((db) => db.select().from(fragrances).all());
        expect(rows.map((row) => row.scentKey)).toEqual(scentKeys(rows));
        for (const row of rows) {
          expect(row.rating).toBe(rows.find(({ scentKey }) => scentKey === row.scentKey).rating);
        }
      }
      await mergeInto(a, await b.data());
      await mergeInto(b, await a.data());
      expect(sorted(await b.data())).toEqual(sorted(await a.data()));
      for (const { store } of [a, b]) await store.close();
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 40 });
}, 60_000);

test('a container keeps the local day on which it first went, until it is owned again', async () => {
  const device = await openDevice({ now: Date.parse('2026-03-10T23:30:00Z') });
  device.clock.zone = tools.zone;
  const id = await device.add();
  const after = async (status) => {
    await changeStatus(device.store, [id], status);
    device.clock.now += DAY;
    return (await recordOf(device, id)).goneOn;
  };
  expect(await after('finished')).toBe('2026-03-11');
  expect(await after('gifted')).toBe('2026-03-11');
  expect((await read(await write(await device.data()))).data).toEqual(await device.data());
  expect(await after('owned')).toBe(null);
  await edit(device, id, { status: 'sold' });
  expect((await recordOf(device, id)).goneOn).toBe('2026-03-14');
  expect((await recordOf(device, await device.add({ status: 'sold' }))).goneOn).toBe(null);
});

test('the default tint follows the name in any spelling, and uses all the colors evenly', () => {
  expect(tintOf({ house: 'Hermès', name: "Terre d'Hermès" })).toBe(
    tintOf({ house: 'HERMES', name: 'terre d hermes' }),
  );
  expect(tintOf({ house: 'Hermès', name: 'Terre', color: 'smoke' })).toBe('smoke');
  const tints = Array.from({ length: 1000 }, (_, nth) => tintOf({ house: 'A', name: `No ${nth}` }));
  for (const color of LIQUID_COLORS) {
    expect(tints.filter((tint) => tint === color).length).toBeGreaterThan(60);
  }
});
