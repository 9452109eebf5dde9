import { deleteWear, editWear } from '@/store/wears/commands';
import { atOnce } from '@test/at-once';
import { mergeInto, read, sealed } from '@test/backups';
import { openDevice } from '@test/device';
import { balances, expectConsistent } from '@test/invariants';

import { occasionId, reversalId } from '../ids';
import { differencesBetween } from './merge/differences';

// Upper case and of no UUID version, as another program may write them.
const uuid = (n: number) => `ABCDEF00-0000-0000-0000-${String(n).padStart(12, '0')}`;
const [BOTTLE, WEAR, LAYER] = [uuid(1), uuid(2), uuid(3)];
const bottle = BOTTLE.toLowerCase();
const hour = (n: number) => `2025-07-01T${10 + n}:00:00Z`;

const entry = (n: number, kind: string, deltaMl: number, extra = {}) => ({
  id: uuid(100 + n),
  fragranceId: BOTTLE,
  kind,
  deltaMl,
  at: hour(n),
  ...extra,
});
const deduction = (n: number, ml: number) => entry(n, 'wear', ml, { wearLayerId: LAYER });
const reversal = (n: number, of: number, ml: number) =>
  entry(n, 'reversal', ml, { reversesEntryId: uuid(100 + of) });

/** A 100 ml bottle with these entries, and one wear of `sprays` unless that is null. */
function file(entries: object[], sprays: number | null, wear = {}, rest = {}) {
  const stamps = { createdAt: hour(0), updatedAt: hour(0) };
  const details = { house: 'Dior', name: 'Homme', concentration: 'edt', format: 'bottle' };
  const layer = { id: LAYER, wearId: WEAR, fragranceId: BOTTLE, position: 1, sprays };
  const data = {
    fragrances: [
      { id: BOTTLE, ...details, sizeMl: 100, status: 'owned', mlPerSpray: 0.1, ...stamps },
    ],
    ledgerEntries: [entry(0, 'initial', 100), ...entries],
    wears: sprays ? [{ id: WEAR, wornAt: hour(1), notes: '', ...stamps, ...wear }] : [],
    wearLayers: sprays ? [layer] : [],
    occasions: [],
    settings: [],
    ...rest,
  };
  return sealed(data, 1);
}

const worn = [deduction(1, -0.4)];
const edited = [...worn, reversal(2, 1, 0.4), deduction(3, -0.2)];
const editedTwice = [...edited, reversal(4, 3, 0.2), deduction(5, -0.6)];

test.each([
  ['a wear', worn, 4, 9960, []],
  ['an edit that kept its layer id', edited, 2, 9980, ['edit']],
  ['two edits, newest first', [...editedTwice].reverse(), 6, 9940, ['edit', 'edit']],
  ['a deleted wear', [...worn, reversal(2, 1, 0.4)], null, 10000, ['delete']],
  ['an edited, deleted wear', [...edited, reversal(4, 3, 0.2)], null, 10000, ['edit', 'delete']],
  ['a hand reversal', [...worn, reversal(2, 1, 0.4)], 4, 10000, ['hand']],
  ['an edit, then a hand reversal', [...edited, reversal(4, 3, 0.2)], 2, 10000, ['edit', 'hand']],
  [
    'a reversed reversal',
    [...worn, reversal(2, 1, 0.4), reversal(3, 2, -0.4)],
    4,
    9960,
    ['hand', 'hand'],
  ],
  ['an edit that left the old deduction', [...worn, deduction(2, -0.2)], 2, 9980, ['merge']],
  [
    'a deleted wear without layer ids',
    [entry(1, 'wear', -0.4), reversal(2, 1, 0.4)],
    null,
    10000,
    ['delete'],
  ],
  [
    'float noise',
    [entry(1, 'correction', 80 - 99.6), entry(2, 'correction', -0.145)],
    null,
    8025,
    [],
  ],
])(
  '%s is migrated, and can then be edited and deleted',
  async (_, entries, sprays, balance, causes) => {
    const { data, schemaVersion } = await read(file(entries, sprays));
    expect(schemaVersion).toBe(1);
    expectConsistent(data);
    expect(balances(data)).toEqual({ [bottle]: balance });
    const reversals = data.entries.filter(({ kind }) => kind === 'reversal');
    expect(reversals.map(({ cause }) => cause)).toEqual(causes);
    for (const { id, reversesEntryId, wearLayerId } of reversals) {
      expect(id).toBe(reversalId(reversesEntryId!));
      expect(wearLayerId).toBe(data.entries.find((e) => e.id === reversesEntryId)!.wearLayerId);
    }
    if (!sprays) return;

    const device = await openDevice();
    await device.load(data);
    await editWear(device.store, WEAR.toLowerCase(), () => ({ notes: 'Lasted well' }));
    expect(await device.balance(bottle)).toBe(balance);
    await deleteWear(device.store, WEAR.toLowerCase());
    expect(await device.balance(bottle)).toBe(10000);
  },
);

test('what version 1 leaves out is filled in', async () => {
  const occasions = ['Work', 'WORK', 'Gym'].map((label, sort) => ({ id: uuid(sort), label, sort }));
  const settings = [
    { key: 'volumeUnit', value: 'floz' },
    { key: 'theme', value: { unknown: true } },
  ];
  const { data } = await read(file(worn, 4, { occasion: '' }, { occasions, settings }));
  expect(data.fragrances[0]).toMatchObject({ acquiredOn: null, tags: [], notes: '' });
  expect(data.entries).toMatchObject([{ level: 10000 }, { sprays: 4, sprayRate: 100 }]);
  expect(data.wears[0]).toMatchObject({ occasion: null, layers: [{ id: LAYER.toLowerCase() }] });
  expect(data.occasions).toEqual([
    { id: occasionId('work'), label: 'Work', sort: 0, sortedAt: null, updatedAt: 1 },
    { id: occasionId('gym'), label: 'Gym', sort: 2, sortedAt: null, updatedAt: 1 },
  ]);
  expect(data.settings).toEqual([{ key: 'volumeUnit', value: 'floz', updatedAt: 1 }]);
});

test.each([
  ['2025-03-10T08:00:00+09:00', '2025-03-09T23:00:00.000Z', 540],
  ['2025-03-10T08:00-0330', '2025-03-10T11:30:00.000Z', -210],
  ['2025-03-10T08:00:00+00:00', '2025-03-10T08:00:00.000Z', 0],
  ['2025-03-10T08:00:00.123456Z', '2025-03-10T08:00:00.123Z', 60],
  ['2025-07-10T08:00:00Z', '2025-07-10T08:00:00.000Z', 120],
  ['2025-07-10T08:00:05', '2025-07-10T06:00:05.000Z', 120],
])('a wear at %s, restored in Paris', async (wornAt, instant, utcOffset) => {
  const { data } = await read(file(worn, 4, { wornAt }));
  expect(data.wears[0]).toMatchObject({ wornAt: Date.parse(instant), utcOffset });
});

test('files from before and after edits merge in any order', async () => {
  const files = [
    file(worn, 4),
    file(edited, 2, { updatedAt: hour(3) }),
    file(editedTwice, 6, { updatedAt: hour(5) }),
  ];
  for (const order of ['012', '210', '102', '021']) {
    const device = await openDevice();
    for (const index of order) await mergeInto(device, (await read(files[+index])).data);
    expectConsistent(await device.data());
    expect(await device.balance(bottle)).toBe(9940);
  }
});

describe.each([
  ['in the file', 0, 1],
  ['on the device', 1, 0],
])('a wear deleted %s, with no tombstone', (_, first, second) => {
  const files = [file(edited, 2), file([...edited, reversal(4, 3, 0.2)], null)];

  test.each([
    ['kept', [], 1, 9980],
    ['deleted', [WEAR.toLowerCase()], 0, 10000],
  ])('is %s with its deduction', async (_, deleted, wears, balance) => {
    const device = await openDevice();
    await device.load((await read(files[first])).data);
    for (const index of [second, first, second]) {
      await mergeInto(device, (await read(files[index])).data, { deleted });
      const data = await device.data();
      expectConsistent(data);
      expect(data.wears).toHaveLength(wears);
      expect(await device.balance(bottle)).toBe(balance);
    }
  });
});

test('an edited layer counts as a conflict, not as new', async () => {
  const [before, after] = await Promise.all([read(file(worn, 4)), read(file(edited, 2))]);
  const { added, edited: conflicts } = atOnce(differencesBetween(before.data, after.data)).layers;
  expect([added.length, conflicts.length]).toEqual([0, 1]);
});
