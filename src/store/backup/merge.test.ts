import { balancesAfter } from '@/domain/backup/merge/balances';
import { differencesBetween } from '@/domain/backup/merge/differences';
import { planMerge } from '@/domain/backup/merge/plan';
import type { Dataset } from '@/domain/model';
import { localTime } from '@/domain/time/days';
import { atOnce } from '@test/at-once';
import { mergeInto, sorted } from '@test/backups';
import { DAY, fragranceDraft, HOUR, openDevice, type TestDevice } from '@test/device';
import { expectConsistent } from '@test/invariants';

import { changeStatus, editFragrance } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { addCorrection, reverseEntry } from '../ledger/commands';
import { deleteWear, editWear } from '../wears/commands';

// Two devices that both hold a 100 ml bottle at 0.10 ml a spray, and one wear of 4 sprays.
let a: TestDevice;
let b: TestDevice;
let bottle: string;
let wear: string;

beforeEach(async () => {
  a = await openDevice();
  bottle = await a.add();
  wear = await a.wear({ [bottle]: 4 });
  b = await openDevice({ now: a.clock.now + HOUR });
  await b.load(await a.data());
});

const spray = (device: TestDevice, sprays: number) =>
  editWear(device.store, wear, () => ({ layers: [{ fragranceId: bottle, sprays }] }));
const setBalance = (device: TestDevice, level: number) =>
  addCorrection(device.store, device.newId(), {
    fragranceId: bottle,
    reason: '',
    setBalance: level,
  });

async function plan(device: TestDevice, backup: Dataset, deleted: string[] = []) {
  const context = { ...device.clock, newId: device.newId };
  return atOnce(planMerge({ device: await device.data(), backup }, new Set(deleted), context));
}

/** Each merges the other's backup at the same time, and then once more. */
async function expectBothReach(balance: number, sprays: number[][]) {
  a.clock.now = b.clock.now += DAY;
  for (let round = 0; round < 2; round++) {
    const [fromA, fromB] = [await a.data(), await b.data()];
    await mergeInto(a, fromB);
    await mergeInto(b, fromA);
    expect([await a.balance(bottle), await b.balance(bottle)]).toEqual([balance, balance]);
  }
  const data = await a.data();
  expectConsistent(data);
  expect(data.wears.map(({ layers }) => layers.map((layer) => layer.sprays))).toEqual(sprays);
  expect(sorted(await b.data())).toEqual(sorted(data));
}

test('an edit wins over the backup from before it', async () => {
  await spray(a, 2);
  await expectBothReach(9980, [[2]]);
});

test('a wear deleted on two devices is given back once', async () => {
  await deleteWear(a.store, wear);
  await deleteWear(b.store, wear);
  await expectBothReach(10000, []);
});

test('of two edits the later wins', async () => {
  await spray(a, 1);
  await spray(b, 6);
  await expectBothReach(9940, [[6]]);
});

test('a balance set to 80 on two devices is 80', async () => {
  await setBalance(a, 8000);
  await setBalance(b, 8000);
  await expectBothReach(8000, [[4]]);
});

test('the result counts the entries that the preview did, not those that settle them', async () => {
  await setBalance(a, 8000);
  await setBalance(b, 7000);
  const [before, backup] = [await a.data(), await b.data()];
  const previewed = atOnce(differencesBetween(before, backup)).entries.added;
  const { differences } = await mergeInto(a, backup);
  expect(previewed).toHaveLength(1);
  expect(differences.entries.added).toEqual(previewed);
  expect((await a.data()).entries).toHaveLength(before.entries.length + 2);
});

test('two fresh installs have one set of occasions', async () => {
  const [first, second] = [await openDevice(), await openDevice()];
  const before = await first.data();
  await mergeInto(first, await second.data());
  expect(await first.data()).toEqual(before);
});

describe.each(['device', 'backup'] as const)('a wear that only the %s still has', (side) => {
  beforeEach(() => deleteWear((side === 'device' ? b : a).store, wear));

  test('is named, and stays unless the person says otherwise', async () => {
    const { dropped } = await plan(a, await b.data());
    expect(dropped[side].wears.map(({ id }) => id)).toEqual([wear]);
    await mergeInto(a, await b.data());
    expect(await a.balance(bottle)).toBe(9960);
    await expectBothReach(9960, [[4]]);
  });

  test('goes when they say so', async () => {
    await mergeInto(a, await b.data(), { deleted: [wear] });
    expect(await a.balance(bottle)).toBe(10000);
    expect((await a.data()).wears).toEqual([]);
  });
});

test('a kept wear that was reversed by hand stays reversed', async () => {
  await reverseEntry(a.store, (await a.data()).entries[1].id);
  await deleteWear(b.store, wear);
  await mergeInto(a, await b.data());
  await expectBothReach(10000, [[4]]);
});

test('a deleted fragrance stays if a surviving wear uses it', async () => {
  await deleteWear(b.store, wear);
  await deleteFragrance(b.store, bottle);
  await a.wear({ [bottle]: 1 });
  const { dropped } = await plan(b, await a.data());
  expect(dropped.backup.fragrances).toEqual([]);
  await mergeInto(b, await a.data(), { deleted: [wear] });
  expect(await b.balance(bottle)).toBe(9990);
});

test('a deleted fragrance that nothing uses is kept or goes with its entries', async () => {
  await deleteWear(b.store, wear);
  await deleteFragrance(b.store, bottle);
  const before = await a.data();
  await mergeInto(a, await b.data(), { deleted: [wear] });
  expect(await a.balance(bottle)).toBe(10000);

  await a.load(before);
  await mergeInto(a, await b.data(), { deleted: [wear, bottle] });
  expect(sorted(await a.data())).toEqual(sorted(await b.data()));
});

test('an edit made after a deletion brings the record back without a question', async () => {
  await deleteWear(a.store, wear);
  await spray(b, 6);
  expect((await plan(a, await b.data())).dropped.backup.wears).toEqual([]);
  await expectBothReach(9940, [[6]]);
});

describe('a wear from before a measurement', () => {
  beforeEach(async () => {
    await b.wear({ [bottle]: 5 }, { when: localTime(a.clock.now - HOUR, 0) });
    await setBalance(a, 8000);
  });

  test('is listed with both balances, and leaves the level as measured', async () => {
    const preview = await plan(a, await b.data());
    expect(preview.ledgers).toMatchObject([{ balance: 8000, reach: { shift: -50 } }]);
    expect(balancesAfter(preview, true)).toEqual([]);
    expect(balancesAfter(preview, false)).toMatchObject([
      { before: 8000, after: { balance: 7950 } },
    ]);
    await expectBothReach(8000, [[4], [5]]);
  });

  test('moves it with the switch off, and no later merge moves it back', async () => {
    await mergeInto(a, await b.data(), { keepLevels: false });
    await mergeInto(b, await a.data());
    await expectBothReach(7950, [[4], [5]]);
  });
});

test('a fragrance that two devices each gave an initial amount has it once', async () => {
  const data = await a.data();
  const initial = { ...data.entries[0], id: b.newId(), at: b.clock.now };
  await b.load({ ...data, entries: [initial], wears: [] });
  await changeStatus(b.store, [bottle], 'owned');
  await expectBothReach(9960, [[4]]);
});

test('a backup that contradicts this device is refused for merging', async () => {
  const before = await a.data();
  const entries = [before.entries[0], { ...before.entries[1], id: b.newId() }];
  await expect(mergeInto(a, { ...before, entries })).rejects.toThrow('can replace them but not');
  expect(await a.data()).toEqual(before);
});

test('the preview takes the percentage of a corrected size', async () => {
  await editFragrance(b.store, bottle, fragranceDraft({ size: 1000 }), true);
  const balances = balancesAfter(await plan(a, await b.data()), true);
  expect(balances).toMatchObject([{ before: 9960, after: { balance: 960, capacity: 1000 } }]);
});
