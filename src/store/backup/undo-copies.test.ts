import { reminderReason, unsavedChanges } from '@/domain/backup/backup-log';
import { differencesBetween } from '@/domain/backup/merge/differences';
import { KEEP_EVERYTHING, planMerge } from '@/domain/backup/merge/plan';
import { atOnce } from '@test/at-once';
import { BACKUP_TIME, backupOf, mergeInto, read, tools, write } from '@test/backups';
import { DAY, openDevice, type TestDevice } from '@test/device';
import { recordStatements } from '@test/fakes/sqlite';
import { draftFrom } from '@test/imports';
import { sampleData } from '@test/sample-data';

import { changeStatus } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { importSheet } from '../import/commands';
import { deleteWear, editWear } from '../wears/commands';
import { dismissReminder, getBackupLog, recordBackup } from './backup-log';
import { readSnapshot } from './dataset';
import { bringBackCopy, mergeBackup, replaceWithBackup } from './restore';
import { listUndoCopies, readUndoCopy } from './undo-copies';

const copyOf = (device: TestDevice, id: number) => readUndoCopy(device.store, id, tools.zone);
const copies = (device: TestDevice) => device.store.read(listUndoCopies);

describe('undo copies', () => {
  test('a Replace is undone after a restart, and so is that Undo', async () => {
    const first = await openDevice({ name: 'undo.db' });
    await first.wear({ [await first.add()]: 4 });
    const original = await first.data();
    const backup = sampleData({ fragrances: 20, wears: 50 });
    const { copyId } = await replaceWithBackup(first.store, backupOf(backup));
    expect(await first.data()).toEqual(backup);
    await first.store.close();

    const device = await openDevice({ name: 'undo.db' });
    const undone = await bringBackCopy(device.store, await copyOf(device, copyId));
    expect(await device.data()).toEqual(original);
    await bringBackCopy(device.store, await copyOf(device, undone.copyId));
    expect(await device.data()).toEqual(backup);
    expect(await copies(device)).toMatchObject([
      { action: 'undo', fragrances: 1, wears: 1 },
      { action: 'undo', fragrances: 20, wears: backup.wears.length },
      { action: 'replace', fragrances: 1, wears: 1 },
    ]);
  });

  test('the last five are kept, and the oldest of them can be brought back', async () => {
    const device = await openDevice();
    const ids = [];
    for (let n = 0; n < 6; n++) {
      ids.push((await mergeInto(device, sampleData({ fragrances: 1, wears: 0, seed: n }))).copyId);
    }
    expect((await copies(device)).map(({ fragrances }) => fragrances)).toEqual([5, 4, 3, 2, 1]);
    await expect(copyOf(device, ids[0])).rejects.toThrow('no longer kept');
    await bringBackCopy(device.store, await copyOf(device, ids[1]));
    expect((await device.data()).fragrances).toHaveLength(1);
  });

  test.each(['', 'x'])('a copy in many parts keeps every emoji (after “%s”)', async (shift) => {
    const device = await openDevice();
    const data = sampleData({ fragrances: 200, wears: 0 });
    for (const fragrance of data.fragrances) fragrance.notes = '🌿'.repeat(1999);
    data.fragrances[0].notes += shift;
    await device.load(data);
    const { copyId } = await mergeInto(device, sampleData({ fragrances: 1, wears: 0, seed: 9 }));
    expect((await copyOf(device, copyId)).data).toEqual(data);
  });

  test('a Merge or Replace that changes nothing keeps none', async () => {
    const device = await openDevice();
    const data = sampleData({ fragrances: 20, wears: 50 });
    await device.load(data);
    const reordered = { ...data, entries: [...data.entries].reverse() };
    expect((await mergeInto(device, data)).copyId).toBeNull();
    expect(
      (await replaceWithBackup(device.store, await read(await write(reordered)))).copyId,
    ).toBeNull();
    await device.add();
    expect((await mergeInto(device, data)).copyId).toBeNull();
    expect(await copies(device)).toEqual([]);
  });

  test('a Merge that only learns of a deletion elsewhere notes it, and keeps none', async () => {
    const [device, other] = [await openDevice(), await openDevice()];
    const id = await other.add();
    await deleteFragrance(other.store, id);
    expect((await mergeInto(device, await other.data())).copyId).toBeNull();
    expect((await device.data()).tombstones).toMatchObject([{ id }]);
  });

  test('a Replace that changes only what no list shows still keeps one', async () => {
    const device = await openDevice();
    await device.wear({ [await device.add()]: 4 });
    const [before, backup] = [await device.data(), await device.data()];
    backup.entries[1].sprayRate = null;
    const { copyId } = await replaceWithBackup(device.store, backupOf(backup));
    expect(await device.data()).toEqual(backup);
    expect((await copyOf(device, copyId)).data).toEqual(before);
  });

  test('what was added, edited and deleted since is told apart', async () => {
    const device = await openDevice();
    const bottle = await device.add();
    const [kept, rated, gone] = [
      await device.wear({ [bottle]: 1 }),
      await device.wear({ [bottle]: 2 }),
      await device.wear({ [bottle]: 3 }),
    ];
    const before = await device.data();
    const added = await device.add();
    await editWear(device.store, kept, () => ({}));
    await editWear(device.store, rated, () => ({ rating: 4 }));
    await deleteWear(device.store, gone);
    expect(atOnce(differencesBetween(before, await device.data()))).toMatchObject({
      fragrances: { added: [added], edited: [], deleted: [] },
      wears: { added: [], edited: [rated], deleted: [gone] },
    });
  });
});

describe('what a preview has read', () => {
  async function previewing() {
    const device = await openDevice();
    const backup = backupOf(sampleData({ fragrances: 3, wears: 5 }));
    const snapshot = await device.store.read((db) => readSnapshot(db));
    const context = { ...device.clock, newId: device.newId };
    const plan = atOnce(
      planMerge({ device: snapshot.data, backup: backup.data }, new Set(), context),
    );
    return { device, backup, options: { previewed: { snapshot, plan } } };
  }
  const restores = {
    Merge: (store, backup, options) => mergeBackup(store, backup, KEEP_EVERYTHING, options),
    Replace: replaceWithBackup,
  };

  test.each(Object.keys(restores))('is not read again for a %s', async (name) => {
    const { device, backup, options } = await previewing();
    const statements = recordStatements();
    await restores[name](device.store, backup, options);
    expect(statements.filter(({ sql }) => sql.includes('order by rowid'))).toEqual([]);
    expect((await device.data()).wears).toEqual(backup.data.wears);
  });

  test.each(Object.keys(restores))('gives way to a later write in a %s', async (name) => {
    const { device, backup, options } = await previewing();
    await device.add();
    const before = await device.data();
    const { copyId, differences } = await restores[name](device.store, backup, options);
    expect((await copyOf(device, copyId)).data).toEqual(before);
    expect(differences.fragrances.deleted).toHaveLength(name === 'Merge' ? 0 : 1);
  });
});

describe('the record of backups', () => {
  let device: TestDevice;
  const log = () => device.store.read(getBackupLog);
  const unsaved = async () => unsavedChanges(await log());
  const reminderAfter = async (days: number) =>
    reminderReason(await log(), Date.now() + days * DAY);
  const mark = async () => ({ takenAt: Date.now(), changes: (await log()).changes });

  beforeEach(async () => {
    device = await openDevice({ now: Date.now() });
  });

  test('counts what a person did, and what they did while the file was being saved', async () => {
    const bottle = await device.add();
    await device.wear({ [bottle]: 4 });
    expect(await unsaved()).toBe(2);
    const taken = await mark();
    await changeStatus(device.store, [bottle], 'sold');
    await recordBackup(device.store, taken);
    expect(await unsaved()).toBe(1);
    expect((await log()).lastBackupAt).toBe(taken.takenAt);
  });

  test('stays on the device, and a Replace adds only what differs', async () => {
    await device.wear({ [await device.add()]: 4 });
    const file = await write(await device.data());
    await recordBackup(device.store, await mark());
    expect(await write(await device.data())).toBe(file);
    await replaceWithBackup(device.store, await read(file));
    expect(await unsaved()).toBe(0);
  });

  test.each([
    ['Merge', (data) => mergeInto(device, data)],
    ['Replace', (data) => replaceWithBackup(device.store, backupOf(data))],
  ])(
    'after a %s on a new device, the file is the last backup and lacks nothing',
    async (_, restore) => {
      await restore(sampleData({ fragrances: 20, wears: 50 }));
      expect([await unsaved(), (await log()).lastBackupAt]).toEqual([0, BACKUP_TIME]);
      expect(await reminderAfter(400)).toBeNull();
      await device.add();
      expect([await unsaved(), await reminderAfter(1)]).toEqual([1, null]);
    },
  );

  test('after a Merge, what only this device had is still not backed up', async () => {
    await device.wear({ [await device.add()]: 4 });
    await mergeInto(device, sampleData({ fragrances: 20, wears: 50 }));
    expect(await unsaved()).toBe(2);
  });

  test('a Merge that leaves the data nearer to the last backup counts from that', async () => {
    await device.load(sampleData({ fragrances: 20, wears: 50 }));
    const taken = await mark();
    await recordBackup(device.store, taken);
    const other = await openDevice();
    await other.add();
    await deleteFragrance(other.store, await other.add());
    await mergeInto(device, await other.data());
    expect([await unsaved(), (await log()).lastBackupAt]).toEqual([1, taken.takenAt]);
  });

  test('a Merge that brings nothing leaves the count, unless the file has everything', async () => {
    const bottle = await device.add();
    const earlier = await device.data();
    await device.wear({ [bottle]: 4 });
    await mergeInto(device, earlier);
    expect([await unsaved(), (await log()).lastBackupAt]).toEqual([2, null]);
    await mergeInto(device, await device.data());
    expect(await unsaved()).toBe(0);
  });

  test('an Undo puts the count back as it was, but forgets no backup made since', async () => {
    await device.add();
    const before = await log();
    const replace = () =>
      replaceWithBackup(device.store, backupOf(sampleData({ fragrances: 20, wears: 0 })));
    const { copyId } = await replace();
    await bringBackCopy(device.store, await copyOf(device, copyId));
    expect([await unsaved(), (await log()).lastBackupAt]).toEqual([1, null]);
    expect((await log()).unsavedSince).toBe(before.unsavedSince);

    await replace();
    const taken = { ...(await mark()), takenAt: device.clock.now + DAY };
    await recordBackup(device.store, taken);
    await bringBackCopy(device.store, await copyOf(device, copyId));
    expect(await unsaved()).toBeGreaterThan(20);
    expect((await log()).lastBackupAt).toBe(taken.takenAt);
  });

  test('the reminder comes 30 days after the first unsaved change, and rests when dismissed', async () => {
    expect(await reminderAfter(400)).toBeNull();
    await device.add();
    await recordBackup(device.store, { ...(await mark()), takenAt: Date.now() - 90 * DAY });
    await device.add();
    expect([await reminderAfter(29), await reminderAfter(30)]).toEqual([null, 'time']);
    device.clock.now += 31 * DAY;
    await dismissReminder(device.store);
    expect([await reminderAfter(60), await reminderAfter(62)]).toEqual([null, 'time']);
  });

  test('a large import brings it at once, until it is undone or backed up', async () => {
    let named = 0;
    const bring = async (fragrances: number) => {
      const rows = Array.from({ length: fragrances }, () => `Dior,Homme No${++named}`);
      return (await importSheet(device.store, await draftFrom(`House,Name\n${rows.join('\n')}`)))
        .copyId;
    };
    await bring(3);
    expect(await reminderAfter(0)).toBeNull();
    const copyId = await bring(40);
    expect(await reminderAfter(0)).toBe('import');
    await bringBackCopy(device.store, await copyOf(device, copyId));
    expect(await reminderAfter(0)).toBeNull();
    await bring(40);
    await recordBackup(device.store, await mark());
    await device.add();
    expect(await reminderAfter(0)).toBeNull();
  });
});
