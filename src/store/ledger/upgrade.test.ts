import { readFileSync } from 'node:fs';
import path from 'node:path';

import { levelFix } from '@/domain/ledger/levels';
import { read, sealed, sorted } from '@test/backups';
import { openDevice } from '@test/device';
import { seedDatabase } from '@test/fakes/sqlite';
import { balances, expectConsistent } from '@test/invariants';
import { handling, LAST_WEEK } from '@test/level-steps';

import { mergeBackup, replaceWithBackup } from '../backup/restore';

// The release of database 1 and backup 2 wrote these files: one device, with a backup from halfway
// and one from the end. Most of their ledgers disagree with the rule for levels.

const fixture = (name) => path.join(__dirname, '../../../test/fixtures/released-levels', name);
const backup = (name) => read(readFileSync(fixture(name)));
const NOW = Date.parse('2026-03-12T12:00:00Z');

/** Each container's balance and capacity, as that release showed them. */
const RELEASED = [
  ['Sized twice', 0, 5000],
  ['Mistyped', 14500, 10000],
  ['Slow clock', 1000, 10000],
  ['Sized after a level', -1000, 5000],
  ['Sized once', 4960, 5000],
  ['Kept', 7000, 10000],
  ['Changed', 7960, 10000],
  ['Level reversed', 9960, 10000],
  ['Measured and shrunk', 900, 1000],
  ['Clock ahead', 7970, 10000],
  ['Part-used', 4900, 10000],
  ['Part-used and mended', 5000, 10000],
  ['Kept', 1000, 1000],
];

async function upgraded() {
  seedDatabase('released.db', fixture('device.db'));
  return openDevice({ name: 'released.db', now: NOW, seed: 1 });
}

async function restored(name) {
  const device = await openDevice({ now: NOW, seed: 1 });
  await replaceWithBackup(device.store, await backup(name));
  return device;
}

const containers = async (device) =>
  (await device.data()).fragrances.map(({ id }) => handling(device, id));

async function stocks(device) {
  const read = await Promise.all((await containers(device)).map((it) => it.stock()));
  return read.map(({ name, balance, capacity }) => [name, balance, capacity]);
}

async function named(device, name) {
  return handling(device, (await device.data()).fragrances.find((f) => f.name === name).id);
}

async function mergeKeepingDeletions(device, file) {
  const deleted = new Set(
    [...(await device.data()).tombstones, ...file.data.tombstones].map(({ id }) => id),
  );
  await mergeBackup(device.store, file, { deleted, keepLevels: true });
}

test.each([
  ['database', upgraded],
  ['backup', () => restored('latest.json')],
])('the %s keeps every balance, and then follows the rule', async (_, open) => {
  const device = await open();
  expect(await stocks(device)).toEqual(RELEASED);
  const data = await device.data();
  expectConsistent(data);
  for (const it of await containers(device)) {
    expect(levelFix(data.entries.filter(({ fragranceId }) => fragranceId === it.id))).toEqual([]);
    expect((await it.ledger(1))[0].balanceAfter).toBe(await it.left());
    await it.spray(1);
  }
  expect(await stocks(device)).toEqual(RELEASED.map(([name, left, of]) => [name, left - 10, of]));
});

test('a database and its backup are upgraded alike', async () => {
  const { data } = await backup('latest.json');
  expect(sorted(await (await upgraded()).data()).entries).toEqual(sorted(data).entries);
});

test.each(['earlier.json', 'latest.json'])('merging its own %s moves nothing', async (name) => {
  const device = await upgraded();
  await mergeKeepingDeletions(device, await backup(name));
  expect(await stocks(device)).toEqual(RELEASED);
});

test('a device restored from the earlier backup reaches the later one’s balances', async () => {
  const device = await restored('earlier.json');
  await mergeKeepingDeletions(device, await backup('latest.json'));
  expect(await stocks(device)).toEqual(RELEASED);
});

test('a version 1 backup keeps its balances too', async () => {
  const { data } = JSON.parse(readFileSync(fixture('latest.json'), 'utf8'));
  const ledgerEntries = data.ledgerEntries.map(
    ({ cause, levelMl, measuredAt, linkedEntryId, sprays, mlPerSpray, ...entry }) => entry,
  );
  const file = await read(sealed({ ...data, ledgerEntries }, 1));
  expect(Object.values(balances(file.data))).toEqual(RELEASED.map(([, left]) => left));
  const device = await openDevice({ now: NOW, seed: 1 });
  await mergeKeepingDeletions(device, file);
  expect(balances(await device.data())).toEqual(balances(file.data));
});

describe('what was said before the upgrade keeps its meaning:', () => {
  test('a corrected size is the starting amount', async () => {
    const it = await named(await upgraded(), 'Sized once');
    await it.resize(3000);
    expect(await it.left()).toBe(2960);
    await it.reverse((await it.ledger())[0].id);
    expect(await it.left()).toBe(4960);
  });

  test('an answer of Change comes back with its level', async () => {
    const it = await named(await upgraded(), 'Level reversed');
    await it.reverse((await it.ledger())[0].id);
    expect(await it.left()).toBe(7960);
  });

  test('a part-used start is a level, and a decant’s is none', async () => {
    const device = await upgraded();
    const [partUsed, atomizer] = [
      await named(device, 'Part-used'),
      (await containers(device)).at(-1),
    ];
    await partUsed.spray(5, LAST_WEEK, 'keep');
    await atomizer.spray(5, LAST_WEEK);
    expect([await partUsed.left(), await atomizer.left()]).toEqual([4900, 950]);
  });
});
