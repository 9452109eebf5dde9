import { mergeInto, read, tools, write } from '@test/backups';
import { DAY, openDevice, type TestDevice } from '@test/device';
import { sampleData } from '@test/sample-data';

import { reminderReason, unsavedChanges } from '@/domain/backup/backup-log';
import { differencesBetween } from '@/domain/merge/differences';

import { getBackupLog, listUndoCopies } from '../queries/backup';
import { dismissReminder, recordBackup } from './backup-log';
import { changeStatus } from './fragrances';
import { bringBackCopy, replaceWithBackup } from './restore';
import { changeWithUndo, readUndoCopy } from './undo';
import { deleteWear, editWear } from './wears';

const copyOf = (device: TestDevice, id: number) => readUndoCopy(device.store, id, tools.zone);
const copies = (device: TestDevice) => device.store.read(listUndoCopies);

describe('undo copies', () => {
  test('a Replace is undone after a restart, and so is that Undo', async () => {
    const first = await openDevice({ name: 'undo.db' });
    await first.wear({ [await first.add()]: 4 });
    const original = await first.data();
    const backup = sampleData({ fragrances: 20, wears: 50 });
    const { copyId } = await replaceWithBackup(first.store, backup);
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
      await device.add();
      ids.push((await mergeInto(device, await device.data())).copyId);
    }
    expect((await copies(device)).map(({ fragrances }) => fragrances)).toEqual([6, 5, 4, 3, 2]);
    await expect(copyOf(device, ids[0])).rejects.toThrow('no longer kept');
    await bringBackCopy(device.store, await copyOf(device, ids[1]));
    expect((await device.data()).fragrances).toHaveLength(2);
  });

  test.each(['', 'x'])('a copy in many parts keeps every emoji (after “%s”)', async (shift) => {
    const device = await openDevice();
    const data = sampleData({ fragrances: 200, wears: 0 });
    for (const fragrance of data.fragrances) fragrance.notes = '🌿'.repeat(1999);
    data.fragrances[0].notes += shift;
    await device.load(data);
    const copyId = await changeWithUndo(device.store, { action: 'import', plan: () => ({}) });
    expect(await copyOf(device, copyId)).toEqual(data);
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
    expect(differencesBetween(before, await device.data())).toMatchObject({
      fragrances: { added: [added], edited: [], deleted: [] },
      wears: { added: [], edited: [rated], deleted: [gone] },
    });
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
    await replaceWithBackup(device.store, (await read(file)).data);
    expect(await unsaved()).toBe(0);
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
    const bring = (fragrances: number) => {
      const data = sampleData({ fragrances, wears: 0, seed: fragrances });
      const plan = () => ({ fragrances: data.fragrances, entries: data.entries });
      return changeWithUndo(device.store, { action: 'import', plan });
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
