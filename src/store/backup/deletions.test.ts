import { conflictsOf } from '@/domain/backup/merge/conflicts';
import { idsOfDropped } from '@/domain/backup/merge/deletions';
import { differencesBetween } from '@/domain/backup/merge/differences';
import { planMerge } from '@/domain/backup/merge/plan';
import { occasionId } from '@/domain/ids';
import { atOnce } from '@test/at-once';
import { mergeInto, sorted } from '@test/backups';
import { DAY, fragranceDraft, openDevice, type TestDevice } from '@test/device';
import { balances, expectConsistent } from '@test/invariants';

import { editFragrance } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { rateScent } from '../fragrances/scent-commands';
import { moveOccasion, renameOccasion } from '../settings/commands';
import { listOccasions } from '../settings/queries';
import { deleteWear, editWear } from '../wears/commands';

// Both hold two 100 ml bottles, and one wear of 4 sprays of the first. What B does is a day later.
let a: TestDevice, b: TestDevice, worn: string, spare: string, wear: string;

beforeEach(async () => {
  a = await openDevice();
  [worn, spare] = [await a.add(), await a.add({ name: 'Tam Dao' })];
  wear = await a.wear({ [worn]: 4 });
  b = await openDevice({ now: a.clock.now + DAY });
  await b.load(await a.data());
});

async function preview(into: TestDevice, from: TestDevice) {
  const sides = { device: await into.data(), backup: await from.data() };
  const plan = atOnce(planMerge(sides, new Set(), { ...into.clock, newId: into.newId }));
  const differences = atOnce(differencesBetween(sides.device, sides.backup));
  return { ...plan, ...atOnce(conflictsOf(sides, plan, differences)) };
}

describe.each([
  ['B into A', 'backup', () => [a, b]],
  ['A into B', 'device', () => [b, a]],
] as const)('A deletes what B then uses, and a merge of %s', (_, side, direction) => {
  async function merge(answer: 'keep' | 'delete') {
    const [into, from] = direction();
    const asked = idsOfDropped((await preview(into, from)).revived[side]);
    const deleted = answer === 'delete' ? asked : [];
    await mergeInto(into, await from.data(), { deleted });
    const data = await into.data();
    expectConsistent(data);
    await mergeInto(from, data, { deleted });
    expect(sorted(await from.data())).toEqual(sorted(data));
    expect(idsOfDropped((await preview(into, from)).revived[side])).toEqual([]);
    return { asked, wears: data.wears, left: balances(data) };
  }

  describe.each([
    ['its note', () => ({ notes: 'Green' }), 9960],
    ['its dose', () => ({ layers: [{ fragranceId: worn, sprays: 2 }] }), 9980],
  ])('after an edit of %s and a new wear', (_, edit, balance) => {
    let newWear: string;
    beforeEach(async () => {
      await deleteWear(a.store, wear);
      await deleteFragrance(a.store, spare);
      await editWear(b.store, wear, edit);
      newWear = await b.wear({ [spare]: 3 });
    });

    test('asks, and Keep brings them back with their liquid deducted', async () => {
      const { asked, wears, left } = await merge('keep');
      expect(asked.sort()).toEqual([spare, wear, newWear].sort());
      expect(wears).toHaveLength(2);
      expect(left).toEqual({ [worn]: balance, [spare]: 9970 });
    });

    test('Delete removes them for good, and gives the liquid back', async () => {
      expect(await merge('delete')).toMatchObject({ wears: [], left: { [worn]: 10000 } });
      expect((await a.data()).fragrances).toHaveLength(1);
    });
  });

  test('Delete leaves a wear that B moved to the fragrance as A has it', async () => {
    await deleteFragrance(a.store, spare);
    await editWear(b.store, wear, () => ({ layers: [{ fragranceId: spare, sprays: 1 }] }));
    const { asked, wears, left } = await merge('delete');
    expect(asked).toEqual([spare]);
    expect(wears).toMatchObject([{ layers: [{ fragranceId: worn, sprays: 4 }] }]);
    expect(left).toEqual({ [worn]: 9960 });
  });
});

test('what one side deleted counts as a conflict, never as new', async () => {
  await deleteWear(a.store, wear);
  await deleteFragrance(a.store, spare);
  await editWear(b.store, wear, () => ({ notes: 'Green' }));
  await b.wear({ [spare]: 3 });
  await renameOccasion(b.store, occasionId('Work'), 'Office');
  expect((await preview(a, b)).counts).toMatchObject({
    fragrances: { fresh: 0, conflicting: 1 },
    wears: { fresh: 1, conflicting: 1 },
    layers: { fresh: 1, conflicting: 1 },
    occasions: { fresh: 1, conflicting: 1 },
  });
});

test('each difference says which side was edited later', async () => {
  await editFragrance(a.store, worn, fragranceDraft({ notes: 'Fig' }));
  await editWear(a.store, wear, () => ({ notes: 'Green' }));
  await rateScent(b.store, worn, 4);
  await rateScent(b.store, spare, 3);
  expect(Object.fromEntries((await preview(a, b)).later)).toEqual({
    [worn]: 'both',
    [spare]: 'backup',
    [wear]: 'device',
  });
});

test('a renamed occasion does not return because the other device reordered it', async () => {
  await renameOccasion(a.store, occasionId('Work'), 'Workday');
  await renameOccasion(a.store, occasionId('Date'), 'DATE');
  await moveOccasion(b.store, occasionId('Work'), 1);
  await moveOccasion(b.store, occasionId('Date'), 1);
  const [ofA, ofB] = [await a.data(), await b.data()];
  await mergeInto(a, ofB);
  await mergeInto(b, ofA);
  for (const { store } of [a, b]) {
    const labels = (await store.read(listOccasions)).map(({ label }) => label);
    expect(labels).toEqual(['Casual', 'Workday', 'Evening', 'Testing', 'DATE']);
  }
});

test('a container is listed when only the rating of its scent changes it', async () => {
  await rateScent(b.store, await b.add({ format: 'sample' }), 4);
  const decant = await a.add({ format: 'decant' });
  expect((await preview(a, b)).later.get(decant)).toBe('backup');
});
