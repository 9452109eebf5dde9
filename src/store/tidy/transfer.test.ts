import { mergeInto } from '@test/backups';
import { openDevice, type TestDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { draftFrom } from '@test/imports';
import { balances, expectConsistent } from '@test/invariants';

import { editFragrance, markFinished } from '../fragrances/commands';
import { decant } from '../fragrances/decant';
import { deleteFragrance } from '../fragrances/delete';
import { rateScent } from '../fragrances/scent-commands';
import { importSheet } from '../import/commands';
import { addCorrection, reverseEntry } from '../ledger/commands';
import { deleteWear, editWear, resprayWear } from '../wears/commands';
import { renameLabel } from './rename';
import { previewTransfer, transfer, type Merge, type Move } from './transfer';
import { undoTidying } from './undo';

let device: TestDevice;
beforeEach(async () => void (device = await openDevice()));
afterEach(async () => expectConsistent(await device.data()));

const left = (...ids: string[]) => Promise.all(ids.map(device.balance));
const record = async (id: string) => (await device.data()).fragrances.find((f) => f.id === id);
const wearOf = async (id: string) => (await device.data()).wears.find((w) => w.id === id)!;
const correct = (fragranceId: string, amount: { change: number } | { setBalance: number }) =>
  addCorrection(device.store, device.newId(), { fragranceId, reason: '', ...amount });
const undo = () => undoTidying(device.store);

/** Does it after a preview, which must come true. */
async function tidy(request: Move | Merge, keepLevels = true) {
  const preview = await device.store.read((db) => previewTransfer(db, request));
  await transfer(device.store, request, keepLevels);
  if (typeof preview === 'string') throw new Error(preview);
  const sides = 'wearIds' in request ? [preview.from, preview.to] : [preview.to];
  for (const { fragrance, after, shift } of sides) {
    expect(await device.balance(fragrance.id)).toBe(after + (keepLevels ? 0 : shift));
  }
}
const move = (fromId: string, toId: string, wearIds: string[], keepLevels = true) =>
  tidy({ fromId, toId, wearIds }, keepLevels);
const merge = (fromId: string, toId: string, withAmounts: boolean | null = null) =>
  tidy({ fromId, toId, withAmounts });

describe('moving wears', () => {
  let [bottle, atomizer] = ['', ''];
  beforeEach(async () => {
    bottle = await device.add();
    atomizer = await device.add({ format: 'decant', size: 1000, sprayRate: 50 });
  });

  test('chosen sprays count at the other container’s rate, and Undo gives their amounts back', async () => {
    const moved = await device.wear({ [bottle]: 4 });
    await device.wear({ [bottle]: 1 });
    await move(bottle, atomizer, [moved]);
    expect(await left(bottle, atomizer)).toEqual([9990, 980]);
    const between = await device.data();
    await undo();
    await mergeInto(device, between);
    expect(await left(bottle, atomizer)).toEqual([9950, 1000]);
  });

  test('a re-spray keeps its time, and a hand reversal stays', async () => {
    const [resprayed, reversed] = [
      await device.wear({ [bottle]: 4 }),
      await device.wear({ [bottle]: 3 }),
    ];
    await reverseEntry(device.store, (await device.data()).entries.find((e) => e.sprays === 3)!.id);
    await correct(atomizer, { setBalance: 500 });
    await resprayWear(device.store, resprayed);
    await move(bottle, atomizer, [resprayed, reversed]);
    expect(await left(bottle, atomizer)).toEqual([10000, 495]);
    await undo();
    expect(await left(bottle, atomizer)).toEqual([9950, 500]);
  });

  test('a wear with both gets one layer, and Undo parts them', async () => {
    const other = await device.add({ name: 'Molecule 01' });
    const wear = await device.wear({ [bottle]: 4, [other]: 1, [atomizer]: 2 });
    await resprayWear(device.store, wear);
    await move(bottle, atomizer, [wear]);
    expect((await wearOf(wear)).layers.map(({ sprays }) => sprays)).toEqual([2, 8]);
    expect(await left(bottle, other, atomizer)).toEqual([10000, 9980, 960]);
    await undo();
    expect((await wearOf(wear)).layers.map(({ sprays }) => sprays)).toEqual([5, 2, 3]);
    expect(await left(bottle, other, atomizer)).toEqual([9950, 9980, 985]);
  });

  test('layers that would join past 50 sprays are refused', async () => {
    const wear = await device.wear({ [bottle]: 30, [atomizer]: 21 });
    await expect(move(bottle, atomizer, [wear])).rejects.toThrow(/2026-03-10 has both containers/);
  });

  test.each([
    [true, [5000, 500]],
    [false, [5100, 450]],
  ])('behind two levels, keeping them: %s', async (keep, expected) => {
    const wear = await device.wear({ [bottle]: 10 });
    await correct(bottle, { setBalance: 5000 });
    await correct(atomizer, { setBalance: 500 });
    await move(bottle, atomizer, [wear], keep);
    expect(await left(bottle, atomizer)).toEqual(expected);
    await correct(atomizer, { setBalance: 300 });
    await undo();
    expect(await left(bottle, atomizer)).toEqual([5000, 300]);
  });

  test('an overdrawn container that is owned again is finished at zero after Undo', async () => {
    const wears = [await device.wear({ [atomizer]: 50 })];
    await correct(atomizer, { change: -800 });
    await markFinished(device.store, atomizer, true);
    await move(atomizer, bottle, wears, false);
    expect(await left(atomizer)).toEqual([200]);
    expect(await record(atomizer)).toMatchObject({ status: 'owned' });
    await undo();
    expect(await left(atomizer, bottle)).toEqual([0, 10000]);
    expect(await record(atomizer)).toMatchObject({ status: 'finished', goneOn: '2026-03-10' });
  });

  test('Undo keeps the notes, re-sprays, deletions and wears that came since', async () => {
    const { store } = device;
    const ids: string[] = [];
    for (let count = 0; count < 3; count++) ids.push(await device.wear({ [bottle]: 2 }));
    const joined = await device.wear({ [bottle]: 2, [atomizer]: 2 });
    await move(bottle, atomizer, [...ids, joined]);
    await editWear(store, ids[0], () => ({ notes: 'Since' }));
    await resprayWear(store, ids[1]);
    await deleteWear(store, ids[2]);
    await resprayWear(store, joined);
    await device.wear({ [atomizer]: 2 });
    expect(await undo()).toEqual({ staying: 1 });
    expect(await wearOf(ids[0])).toMatchObject({
      notes: 'Since',
      layers: [{ fragranceId: bottle }],
    });
    expect(await left(bottle, atomizer)).toEqual([9950, 965]);
  });

  test('Undo says so if the first container has been deleted', async () => {
    await move(bottle, atomizer, [await device.wear({ [bottle]: 2 })]);
    await deleteFragrance(device.store, bottle);
    await expect(undo()).rejects.toThrow('came from has been deleted');
  });
});

describe('merging a duplicate', () => {
  test('its wears keep their amounts, and its tags, notes and missing details come along', async () => {
    const kept = await device.add({ tags: ['fig'], notes: 'Gift', concentration: null });
    const twin = await device.add({
      name: 'Filosykos',
      tags: ['Fig', 'summer'],
      notes: 'Batch 7',
      sprayRate: 200,
      acquiredOn: '2025-01-02',
    });
    await rateScent(device.store, twin, 4);
    await device.wear({ [kept]: 1 });
    await device.wear({ [twin]: 5 });
    await correct(twin, { change: -500 });
    await merge(twin, kept);
    expect(await record(twin)).toBeUndefined();
    expect(await left(kept)).toEqual([9390]);
    expect(await record(kept)).toMatchObject({
      name: 'Philosykos',
      tags: ['fig', 'summer'],
      notes: 'Gift\n\nBatch 7',
      concentration: 'edp',
      acquiredOn: '2025-01-02',
      rating: 4,
    });

    const between = await device.data();
    await editFragrance(device.store, kept, {
      ...(await record(kept))!,
      notes: 'Gift\n\nBatch 7\nSince',
    });
    await device.wear({ [kept]: 2 });
    await undo();
    await mergeInto(device, between);
    expect(await left(kept, twin)).toEqual([9970, 9400]);
    expect(await record(kept)).toMatchObject({
      tags: ['fig'],
      notes: 'Gift\nSince',
      concentration: null,
      acquiredOn: null,
      rating: null,
    });
    expect(await record(twin)).toMatchObject({ notes: 'Batch 7', rating: 4 });

    await merge(twin, kept);
    expect(await left(kept)).toEqual([9370]);
  });

  test.each([
    ['duplicate', null, 3980],
    ['duplicate', false, 5960],
    ['kept', null, 3980],
  ])(
    'the %s has the newest level; counting the duplicate’s: %s',
    async (newest, counted, balance) => {
      const [kept, twin] = [await device.add(), await device.add()];
      const [first, second] = newest === 'kept' ? [twin, kept] : [kept, twin];
      await correct(first, { setBalance: 6000 });
      await device.wear({ [first]: 2 });
      await correct(second, { setBalance: 4000 });
      await device.wear({ [kept]: 1 });
      await device.wear({ [twin]: 1 });
      const before = balances(await device.data());
      await merge(twin, kept, counted);
      expect(await left(kept)).toEqual([balance]);
      await undo();
      expect(balances(await device.data())).toEqual(before);
    },
  );

  test('a duplicate that was marked finished to hide it does not empty the bottle', async () => {
    const [kept, twin] = [await device.add(), await device.add()];
    await device.wear({ [twin]: 3 });
    await markFinished(device.store, twin, true);
    await merge(twin, kept);
    expect(await left(kept)).toEqual([9970]);
  });

  test('a finished record that a newer level fills is owned again', async () => {
    const kept = await device.add();
    await markFinished(device.store, kept, true);
    await merge(await device.add({ initialAmount: 5000 }), kept);
    expect([await left(kept), (await record(kept))!.status]).toEqual([[5000], 'owned']);
    await undo();
    expect([await left(kept), (await record(kept))!.status]).toEqual([[0], 'finished']);
  });

  test('a record without a size takes the duplicate’s size and start', async () => {
    const [kept, twin] = [await device.add({ size: null }), await device.add()];
    await device.wear({ [kept]: 3 });
    await merge(twin, kept);
    expect([await left(kept), (await record(kept))!.size]).toEqual([[9970], 10000]);
    await undo();
    expect([await left(kept), (await record(kept))!.size]).toEqual([[-30], null]);
  });

  test('a decant fills a container once, and one between the two cancels out', async () => {
    const [bottle, byHand] = [
      await device.add(),
      await device.add({ format: 'decant', size: 1000 }),
    ];
    const [poured, back] = [device.newId(), device.newId()];
    for (const id of [poured, back]) {
      const into = { type: 'new', id, format: 'decant' } as const;
      await decant(device.store, device.newId(), { sourceId: bottle, amount: 1000, into });
      await device.wear({ [id]: 2 });
    }
    await merge(poured, byHand);
    await merge(back, bottle);
    expect(await left(byHand, bottle)).toEqual([980, 8980]);
  });

  test('notes that don’t fit together are refused, not cut', async () => {
    const [a, b] = [
      await device.add({ notes: 'a'.repeat(1500) }),
      await device.add({ notes: 'b'.repeat(600) }),
    ];
    await expect(merge(a, b)).rejects.toThrow('Shorten one of them first.');
  });

  test('importing its sheet again does not bring it back', async () => {
    const sheet =
      'House,Name,Size\nCreed,Aventus,100\nKreed,Aventus Green,100\nDior,Homme,50\nDior,Homme,50';
    const bringIn = async () =>
      importSheet(device.store, await draftFrom(sheet), { keepLevels: true });
    await bringIn();
    const ids = (await device.data()).fragrances.map(({ id }) => id);
    await merge(ids[1], ids[0]);
    await merge(ids[2], ids[3]);
    await renameLabel(device.store, { kind: 'house', from: 'Dior', to: 'Maison CD' });
    await expect(bringIn()).rejects.toThrow(/nothing new/i);
  });

  test('a failure halfway changes nothing', async () => {
    const [kept, twin] = [await device.add(), await device.add()];
    await device.wear({ [twin]: 3 });
    const before = await device.data();
    failStatement(1, { matching: /^insert into "device_state"/i });
    await expect(merge(twin, kept)).rejects.toThrow();
    expect(await device.data()).toEqual(before);
  });

  describe('with a second device', () => {
    let [kept, twin] = ['', ''];
    let other: TestDevice;
    beforeEach(async () => {
      [kept, twin] = [await device.add(), await device.add()];
      await device.wear({ [twin]: 3 });
      await correct(twin, { change: -500 });
      other = await openDevice({ now: device.clock.now + 60_000 });
      await other.load(await device.data());
      await merge(twin, kept);
    });

    test.each([true, false])(
      'that wore it, it comes back with that wear and merges again (same way: %s)',
      async (same) => {
        await other.wear({ [twin]: 2 });
        await mergeInto(device, await other.data());
        expect(await left(kept, twin)).toEqual([9470, 9480]);
        const [fromId, toId] = same ? [twin, kept] : [kept, twin];
        await merge(fromId, toId);
        expect(await left(toId)).toEqual([9450]);
      },
    );

    test('that wore it, Undo gives it all its wears', async () => {
      await other.wear({ [twin]: 2 });
      await mergeInto(device, await other.data());
      await undo();
      expect(await left(kept, twin)).toEqual([10000, 9450]);
    });

    test('that merged it too, everything counts once', async () => {
      await transfer(other.store, { fromId: twin, toId: kept, withAmounts: null });
      await mergeInto(device, await other.data());
      expect(balances(await device.data())).toEqual({ [kept]: 9470 });
    });
  });
});
