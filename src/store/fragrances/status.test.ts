import { wearDraft } from '@test/device';
import { bottle, handling, mergeBoth, twinOf } from '@test/level-steps';

import { previewReversal } from '../ledger/reversal';
import { deleteWear, editWear } from '../wears/commands';
import { changeStatus, markFinished } from './commands';
import { decant } from './decant';
import { deleteFragrance, getReturnable } from './delete';

const OWNED = { status: 'owned', goneOn: null };

describe('a 1 ml sample finished by a mistaken wear of 12 sprays', () => {
  async function mistaken() {
    const it = await bottle({ format: 'sample', size: 100 });
    const wear = await it.spray(12, {
      finished: [it.id],
      when: { day: '2026-03-09', time: '20:00' },
    });
    const setDose = (sprays) => editWear(it.store, wear, () => wearDraft({ [it.id]: sprays }));
    return { ...it, worn: wear, setDose };
  }

  test('is gone on the day of that wear', async () => {
    expect(await (await mistaken()).stock()).toMatchObject({
      status: 'finished',
      goneOn: '2026-03-09',
    });
  });

  test('is owned again once a lower dose leaves some', async () => {
    const it = await mistaken();
    await it.setDose(10);
    expect((await it.stock()).status).toBe('finished');
    await it.setDose(2);
    expect(await it.stock()).toMatchObject({ ...OWNED, balance: 80 });
  });

  test('is owned again when the wear is deleted', async () => {
    const it = await mistaken();
    await deleteWear(it.store, it.worn);
    expect(await it.stock()).toMatchObject({ ...OWNED, balance: 100 });
  });

  test('is owned again after − and then Undo', async () => {
    const it = await mistaken();
    await it.setDose(11);
    await deleteWear(it.store, it.worn);
    expect(await it.stock()).toMatchObject({ ...OWNED, balance: 100 });
  });

  test('is owned again when another device mends the wear', async () => {
    const a = await bottle({ format: 'sample', size: 100 });
    const wear = await a.spray(12);
    const b = await twinOf(a);
    await markFinished(a.store, a.id, false);
    await editWear(b.store, wear, () => wearDraft({ [a.id]: 2 }));
    expect(await mergeBoth(a, b)).toBe(80);
    expect(await a.stock()).toMatchObject(OWNED);
    expect((await b.data()).fragrances).toEqual((await a.data()).fragrances);
  });

  test('gets back only what it held, if it was settled to zero', async () => {
    const it = await bottle({ format: 'sample', size: 100 });
    const wear = await it.spray(12);
    await markFinished(it.store, it.id, true);
    expect(await it.stock()).toMatchObject({ status: 'finished', balance: 0 });
    await deleteWear(it.store, wear, { [it.id]: 'change' });
    expect(await it.stock()).toMatchObject({ ...OWNED, balance: 100 });
  });
});

test('one finished with some left stays finished, and one that was sold stays sold', async () => {
  const it = await bottle();
  const wear = await it.spray(4);
  await markFinished(it.store, it.id, false);
  await deleteWear(it.store, wear);
  expect(await it.stock()).toMatchObject({ status: 'finished', goneOn: '2026-03-10' });
  await it.set(0);
  await changeStatus(it.store, [it.id], 'sold');
  await it.set(500);
  expect((await it.stock()).status).toBe('sold');
});

test('finishing several settles each tracked balance, and leaves an unknown one unknown', async () => {
  const it = await bottle();
  const unknown = handling(it, await it.add({ name: 'Dune', size: null }));
  await unknown.spray(4);
  await changeStatus(it.store, [it.id], 'sold', true);
  expect(await it.left()).toBe(10000);
  await changeStatus(it.store, [it.id, unknown.id], 'finished', true);
  expect(await it.stock()).toMatchObject({ status: 'finished', balance: 0 });
  expect(await unknown.stock()).toMatchObject({ status: 'finished', tracked: false });
});

describe('an atomizer filled from a bottle', () => {
  async function decanted() {
    const it = await bottle();
    const pour = (id, type, amount) =>
      decant(it.store, id, {
        sourceId: it.id,
        amount,
        into: { type, id: 'atomizer', format: 'decant' },
      });
    await pour('pour', 'new', 1000);
    const ids = async () => (await it.data()).fragrances.map(({ id }) => id);
    return { ...it, pour, ids, atomizer: handling(it, 'atomizer') };
  }

  test.each([true, false])('is owned again when refilled (settled: %s)', async (settle) => {
    const it = await decanted();
    await markFinished(it.store, 'atomizer', settle);
    await it.pour('again', 'existing', 500);
    expect(await it.atomizer.stock()).toMatchObject({ ...OWNED, balance: settle ? 500 : 1500 });
  });

  test('goes when its decant is reversed', async () => {
    const it = await decanted();
    expect(await it.store.read((db) => previewReversal(db, 'pour'))).toMatchObject([
      { before: 9000, after: 10000, removed: false },
      { before: 1000, after: 0, removed: true },
    ]);
    await it.reverse('pour');
    expect([await it.left(), await it.ids()]).toEqual([10000, [it.id]]);
  });

  test('stays once it has been worn, and the preview shows it below zero', async () => {
    const it = await decanted();
    await it.atomizer.spray(3);
    const [, other] = await it.store.read((db) => previewReversal(db, 'pour'));
    expect(other).toMatchObject({ after: -30, removed: false });
    await it.reverse('pour');
    expect(await it.atomizer.left()).toBe(-30);
  });

  test.each([
    [true, 10000],
    [false, 9000],
  ])('is deleted with its liquid returned or not (%s)', async (returning, left) => {
    const it = await decanted();
    expect(await it.store.read((db) => getReturnable(db, 'atomizer'))).toEqual({
      amount: 1000,
      sourceNames: ['Philosykos (100 ml bottle)'],
    });
    await deleteFragrance(it.store, 'atomizer', returning);
    expect([await it.left(), await it.ids()]).toEqual([left, [it.id]]);
  });

  test('returns only what it still holds', async () => {
    const it = await decanted();
    await it.atomizer.spill(400);
    await deleteFragrance(it.store, 'atomizer', true);
    expect(await it.left()).toBe(9600);
  });

  test('asks before it returns liquid to a bottle that was measured since', async () => {
    const it = await decanted();
    await it.set(9500);
    const { question } = await deleteFragrance(it.store, 'atomizer', true);
    expect(question).toMatchObject({ keptBalance: 9500, changedBalance: 10500 });
    expect(await it.ids()).toHaveLength(2);
  });
});
