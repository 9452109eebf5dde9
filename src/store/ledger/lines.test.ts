import { openDevice } from '@test/device';
import { bottle, bring, handling, LAST_WEEK, olderWears } from '@test/level-steps';

import { deleteWear } from '../wears/commands';

// Each line is its change and its balance, oldest first.

test('a level shows its amount for ever, and its fixes fold into its change', async () => {
  const it = await bottle();
  await it.set(5000);
  await it.spray(3);
  await it.set(4000);
  await it.spray(5, LAST_WEEK, 'keep');
  expect(await it.lines()).toEqual([
    [10000, 10000],
    [-50, 9950],
    [-4950, 5000],
    [-30, 4970],
    [-970, 4000],
  ]);
  expect(await it.ledger(2)).toMatchObject([{ change: -970 }, { balanceAfter: 4970 }]);
});

test('a reversal of what lies behind a level leaves the balance as it is', async () => {
  const it = await bottle();
  const wear = await it.spray(4);
  await it.set(8000);
  await deleteWear(it.store, wear, { [it.id]: 'keep' });
  expect((await it.lines()).slice(1)).toEqual([
    [-40, 9960],
    [-1960, 8000],
    [40, 8000],
  ]);
});

test('Change moves the level’s own line', async () => {
  const it = await bottle();
  await it.set(5000);
  await it.spray(5, LAST_WEEK, 'change');
  expect(await it.ledger(1)).toMatchObject([{ level: 5000, change: -5000, balanceAfter: 4950 }]);
});

test('a reversed level still shows what was set, and its reversal what that undid', async () => {
  const it = await bottle();
  const [mistyped, newest] = [await it.set(500), await it.set(5000)];
  await it.spray(3);
  await it.reverse(mistyped);
  await it.reverse(newest);
  expect((await it.lines()).slice(1)).toEqual([
    [-9500, 500],
    [4500, 5000],
    [-30, 4970],
    [0, 4970],
    [5000, 9970],
  ]);
});

test('a container that came part-used shows earlier wears leading down to it', async () => {
  const it = await bottle({ initialAmount: 5000 });
  await bring(it, olderWears(2, 5));
  expect(await it.lines()).toEqual([
    [-50, 5050],
    [-50, 5000],
    [5000, 5000],
  ]);
});

test('a corrected size shows what it moved', async () => {
  const it = await bottle();
  await it.spray(3);
  await it.resize(5000);
  expect((await it.lines()).at(-1)).toEqual([-5000, 4970]);
});

test.each([
  [60, [[-4000, 6000]]],
  [100, []],
])('a container imported with %d ml left has these lines for it', async (left, lines) => {
  const device = await openDevice();
  await bring(device, `House,Name,Size,Left (ml)\nDiptyque,Philosykos,100,${left}`);
  const it = handling(device, (await device.data()).fragrances[0].id);
  expect(await it.lines()).toEqual([[10000, 10000], ...lines]);
});
