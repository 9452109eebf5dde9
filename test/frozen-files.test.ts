// The files in fixtures/ are kept for good: every release must open each of them whole.
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BACKUP_VERSION } from '@/domain/backup/format';
import { localTime } from '@/domain/time/days';
import type { Dataset } from '@/domain/model';
import { getBackupLog, recordBackup } from '@/store/backup/backup-log';
import { decant } from '@/store/fragrances/decant';
import { changeStatus } from '@/store/fragrances/commands';
import { deleteFragrance } from '@/store/fragrances/delete';
import { colorScent, rateScent } from '@/store/fragrances/scent-commands';
import { addCorrection, reverseEntry } from '@/store/ledger/commands';
import {
  addOccasion,
  changeSetting,
  moveOccasion,
  removeOccasion,
} from '@/store/settings/commands';
import { replaceWithBackup } from '@/store/backup/restore';
import { listUndoCopies, readUndoCopy } from '@/store/backup/undo-copies';
import { deleteWear, editWear } from '@/store/wears/commands';

import { BACKUP_TIME, backupOf, read, tools, write } from './backups';
import { DAY, openDevice } from './device';
import { seedDatabase } from './fakes/sqlite';
import { balances, expectConsistent } from './invariants';
import { databaseFile } from './node-sqlite';

const fixture = (name: string) => path.join(__dirname, 'fixtures', name);
const fixtures = (pattern: RegExp) => readdirSync(fixture('')).filter((name) => pattern.test(name));
const dataIn = async (name: string) => (await read(readFileSync(fixture(name)))).data;
const fileData = (text: string | Buffer) => JSON.parse(text.toString()).data;

const migrations = readdirSync(path.join(__dirname, '../src/store/db/migrations'));
const schemaVersion = migrations.filter((name) => name.endsWith('.sql')).length;
const CURRENT_BACKUP = `backup-v${BACKUP_VERSION}.json`;
const CURRENT_DATABASE = `database-v${schemaVersion}.db`;
/** The backup that each database was made from. */
const BACKUP_IN = { 'database-v1.db': 'backup-v2.json', 'database-v2.db': 'backup-v3.json' };
const BALANCES = [6490, 962, 0, 500, 0];

/** Version 1's records, and then one of everything that the app can write. */
async function recordsOfEveryKind(): Promise<Dataset> {
  const device = await openDevice({ seed: 1 });
  const { store, newId } = device;
  await device.load(await dataIn('backup-v1.json'));
  const { fragrances, wears, occasions } = await device.data();
  const [bottle, spare] = fragrances.map(({ id }) => id);
  const when = localTime(device.clock.now - DAY, 0);

  await addCorrection(store, newId(), { fragranceId: bottle, reason: 'By eye', setBalance: 7000 });
  await device.wear({ [bottle]: 3 }, { when }, { [bottle]: 'keep' });
  await device.wear({ [bottle]: 1 }, { when }, { [bottle]: 'change' });
  const mistake = newId();
  await addCorrection(store, mistake, { fragranceId: spare, reason: '', setBalance: 100 });
  await device.wear({ [spare]: 2 }, { when }, { [spare]: 'keep' });
  await reverseEntry(store, mistake);
  const into = { type: 'new', id: newId(), format: 'decant' } as const;
  await decant(store, newId(), { sourceId: bottle, amount: 500, into });
  await editWear(store, wears[0].id, () => ({ rating: 4 }));
  await deleteWear(store, wears[2].id);
  await device.add({ name: 'Tam Dao', size: null, concentration: null });
  await deleteFragrance(store, await device.add());
  await removeOccasion(store, occasions[1].id);
  await addOccasion(store, 'Opéra');
  await moveOccasion(store, occasions[0].id, 1);
  await rateScent(store, bottle, 4.5);
  await colorScent(store, bottle, 'vetiver');
  await changeStatus(store, [into.id], 'gifted');
  await changeSetting(store, 'volumeUnit', 'floz');
  return device.data();
}

async function freezeMissingFiles() {
  if (!existsSync(fixture(CURRENT_BACKUP))) {
    writeFileSync(fixture(CURRENT_BACKUP), await write(await recordsOfEveryKind()));
  }
  if (existsSync(fixture(CURRENT_DATABASE))) return;
  const device = await openDevice({ name: 'new.db' });
  await device.load(await dataIn('backup-v1.json'));
  await replaceWithBackup(device.store, backupOf(await dataIn(CURRENT_BACKUP)));
  await recordBackup(device.store, { takenAt: BACKUP_TIME, changes: 1 });
  await device.store.close();
  copyFileSync(databaseFile('new.db'), fixture(CURRENT_DATABASE));
}

test('the present backup version and schema have their files (FREEZE=1 writes them)', async () => {
  if (process.env.FREEZE) await freezeMissingFiles();
  expect(fixtures(/./)).toEqual(expect.arrayContaining([CURRENT_BACKUP, CURRENT_DATABASE]));
});

test('the version 1 backup opens whole', async () => {
  const data = await dataIn('backup-v1.json');
  expectConsistent(data);
  expect(Object.values(balances(data))).toEqual([8000, 977, 0]);

  const lowerIds = (text: Buffer) =>
    text.toString().replace(/"[\dA-F-]{36}"/g, (id) => id.toLowerCase());
  const frozen = fileData(lowerIds(readFileSync(fixture('backup-v1.json'))));
  const again = fileData(await write(data));
  const without = (records: object[], ...keys: string[]) =>
    records.map((record) =>
      Object.fromEntries(
        Object.entries(record).filter(([key, value]) => value !== null && !keys.includes(key)),
      ),
    );
  expect(again).toMatchObject({
    fragrances: frozen.fragrances,
    wears: frozen.wears,
    wearLayers: without(frozen.wearLayers, 'id'),
    ledgerEntries: without(frozen.ledgerEntries, 'id', 'wearLayerId', 'reversesEntryId'),
    occasions: without(frozen.occasions, 'id'),
    settings: [{ key: 'defaultMlPerSpray', value: '0.12' }],
  });
});

test.each(fixtures(/^backup-v(?!1\.)/))('%s opens whole', async (name) => {
  const data = await dataIn(name);
  expectConsistent(data);
  expect(Object.values(balances(data))).toEqual(BALANCES);
  expect(fileData(await write(data))).toMatchObject(fileData(readFileSync(fixture(name))));
});

test('a backup is written byte for byte as the frozen one was', async () => {
  const frozen = readFileSync(fixture(CURRENT_BACKUP), 'utf8');
  expect(await write(await dataIn(CURRENT_BACKUP))).toBe(frozen);
});

test.each(fixtures(/^database-/))('%s opens whole, and takes a new wear', async (name) => {
  seedDatabase('frozen.db', fixture(name));
  const device = await openDevice({ name: 'frozen.db', now: BACKUP_TIME });
  const data = await device.data();
  expect(data).toEqual(await dataIn(BACKUP_IN[name]));
  expect(Object.values(balances(data))).toEqual(BALANCES);
  expect(await device.store.read(getBackupLog)).toMatchObject({ lastBackupAt: BACKUP_TIME });
  const [copy] = await device.store.read(listUndoCopies);
  expect((await readUndoCopy(device.store, copy.id, tools.zone)).data).toEqual(
    await dataIn('backup-v1.json'),
  );

  await device.wear({ [data.fragrances[0].id]: 4 });
  expect(await device.balance(data.fragrances[0].id)).toBe(6450);
});
