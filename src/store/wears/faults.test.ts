// Every command, with each of its statements failing in turn.
import type { DatabaseSync } from 'node:sqlite';
import { sql } from 'drizzle-orm';

import { fragranceDraft, HOUR, openDevice, wearDraft, type TestDevice } from '@test/device';
import { failStatement, recordStatements } from '@test/fakes/sqlite';
import { draftFrom } from '@test/imports';
import { localTime } from '@/domain/time/days';
import { occasionId } from '@/domain/ids';
import { KEEP_EVERYTHING } from '@/domain/backup/merge/plan';

import { dismissReminder, recordBackup } from '../backup/backup-log';
import { decant } from '../fragrances/decant';
import { rememberOnDevice } from '../settings/device-state';
import { eraseAllData } from '../backup/erase';
import * as fragrances from '../fragrances/commands';
import { importSheet } from '../import/commands';
import { deleteFragrance } from '../fragrances/delete';
import { addCorrection, reverseEntry } from '../ledger/commands';
import {
  addOccasion,
  changeSetting,
  moveOccasion,
  removeOccasion,
  renameOccasion,
} from '../settings/commands';
import { bringBackCopy, mergeBackup, replaceWithBackup } from '../backup/restore';
import { keepCopy } from '../backup/undo-copies';
import { deleteWear, editWear, logWear, putWearBack, resprayWear } from './commands';

/** A worn and measured bottle, an unworn sample, five undo copies, and another device's backup. */
async function prepare(device: TestDevice) {
  const { store, newId } = device;
  const bottle = await device.add();
  const sample = await device.add({ format: 'sample', size: 200 });
  const wear = await device.wear({ [bottle]: 4 });

  const other = await openDevice({ now: device.clock.now + HOUR });
  await other.load(await device.data());
  await editWear(other.store, wear, () => ({ layers: [{ fragranceId: bottle, sprays: 2 }] }));
  await deleteFragrance(other.store, sample);
  await other.wear({ [await other.add()]: 3 });
  await changeSetting(other.store, 'volumeUnit', 'floz');
  await removeOccasion(other.store, work);
  const backup = { data: await other.data(), createdAt: other.clock.now };
  await other.store.close();

  const { undone } = await deleteWear(store, await device.wear({ [bottle]: 1 }));
  const measurement = newId();
  await addCorrection(store, measurement, { fragranceId: bottle, reason: '', setBalance: 8000 });
  for (let n = 0; n < 5; n++) {
    await store.write((tx) =>
      keepCopy(tx, backup.data, { action: 'import', createdAt: n }, () => {}),
    );
  }
  const earlier = localTime(device.clock.now - HOUR, 0);
  return { store, id: newId(), bottle, sample, wear, undone, measurement, backup, earlier };
}

type Scene = Awaited<ReturnType<typeof prepare>>;
const work = occasionId('Work');
const keep = ({ bottle }: Scene) => ({ [bottle]: 'keep' as const });

/** A new command gets a line here. */
const COMMANDS: Record<string, (scene: Scene) => Promise<unknown>> = {
  addFragrance: (s) => fragrances.addFragrance(s.store, s.id, fragranceDraft()),
  editFragrance: (s) =>
    fragrances.editFragrance(s.store, s.bottle, fragranceDraft({ name: 'New', size: 5000 }), true),
  changeSprayRate: (s) => fragrances.changeSprayRate(s.store, s.bottle, 150),
  changeStatus: (s) => fragrances.changeStatus(s.store, [s.bottle, s.sample], 'sold'),
  changeTags: (s) => fragrances.changeTags(s.store, [s.bottle], { add: ['fig'], remove: [] }),
  deleteFragrance: (s) => deleteFragrance(s.store, s.sample),
  logWear: (s) =>
    logWear(
      s.store,
      s.id,
      wearDraft({ [s.bottle]: 2, [s.sample]: 1 }, { when: s.earlier, finished: [s.sample] }),
      keep(s),
    ),
  editWear: (s) => editWear(s.store, s.wear, () => wearDraft({ [s.sample]: 1 }), keep(s)),
  deleteWear: (s) => deleteWear(s.store, s.wear, keep(s)),
  putWearBack: (s) => putWearBack(s.store, s.undone!, keep(s)),
  addCorrection: (s) =>
    addCorrection(s.store, s.id, { fragranceId: s.bottle, reason: 'Spilt', change: -100 }),
  reverseEntry: (s) => reverseEntry(s.store, s.measurement),
  decant: (s) =>
    decant(s.store, s.id, {
      sourceId: s.bottle,
      amount: 500,
      into: { type: 'new', id: s.measurement, format: 'decant' },
    }),
  changeSetting: (s) => changeSetting(s.store, 'appearance', 'dark'),
  rememberOnDevice: (s) => rememberOnDevice(s.store, 'sort', 'lowest'),
  addOccasion: (s) => addOccasion(s.store, 'Gym'),
  renameOccasion: (s) => renameOccasion(s.store, work, 'Office'),
  moveOccasion: (s) => moveOccasion(s.store, work, 1),
  removeOccasion: (s) => removeOccasion(s.store, work),
  eraseAllData: (s) => eraseAllData(s.store),
  importSheet: async (s) =>
    importSheet(s.store, await draftFrom('House,Name,Size\nDior,Homme,100 ml')),
  resprayWear: (s) => resprayWear(s.store, s.wear),
  markFinished: (s) => fragrances.markFinished(s.store, s.bottle, true),
  recordBackup: (s) => recordBackup(s.store, { takenAt: 1, changes: 1 }),
  dismissReminder: (s) => dismissReminder(s.store),
  mergeBackup: (s) =>
    mergeBackup(s.store, s.backup, { ...KEEP_EVERYTHING, deleted: new Set([s.sample]) }),
  replaceWithBackup: (s) => replaceWithBackup(s.store, s.backup),
  bringBackCopy: (s) => bringBackCopy(s.store, s.backup),
};

/** Every row of every table, derived columns and undo copies included. */
function dump(connection: DatabaseSync) {
  const tables = connection.prepare(`select name from sqlite_schema where type = 'table'`).all();
  const rows = tables.map(({ name }) => connection.prepare(`select * from ${name}`).all());
  return JSON.stringify(rows);
}

describe.each([
  ['the statement fails', false],
  ['SQLite also abandons the transaction', true],
])('when %s', (_, rollBack) => {
  test.each(Object.keys(COMMANDS))('%s changes nothing, and then succeeds', async (name) => {
    const scene = await prepare(await openDevice({ name: 'faults.db' }));
    const statements = recordStatements();
    await scene.store.read((db) => db.run(sql`select 1`));
    const { connection } = statements[0];
    const before = dump(connection);
    const announced = jest.fn();
    scene.store.subscribe(announced);

    for (let nth = 1; ; nth++) {
      const fault = failStatement(nth, { rollBack });
      const failed = await COMMANDS[name](scene).then(
        () => false,
        () => true,
      );
      fault.cancel();
      // Tidying up after the commit may fail without failing the command.
      if (!failed) break;
      expect(fault.fired).toBe(true);
      expect(connection.isTransaction).toBe(false);
      expect(dump(connection)).toBe(before);
      expect(connection.prepare('pragma integrity_check').get()!.integrity_check).toBe('ok');
      expect(connection.prepare('pragma foreign_key_check').all()).toHaveLength(0);
      expect(announced).not.toHaveBeenCalled();
    }
    expect(announced).toHaveBeenCalledTimes(1);
    // The one that failed, the one that held, and perhaps one for tidying up.
    const commits = statements.filter(({ sql }) => sql === 'COMMIT');
    expect(commits).toHaveLength(name === 'eraseAllData' ? 3 : 2);
    expect(dump(connection)).not.toBe(before);
  });
});
