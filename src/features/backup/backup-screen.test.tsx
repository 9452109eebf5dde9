import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { occasionId } from '@/domain/ids';
import { localTime } from '@/domain/time/days';
import * as restore from '@/store/backup/restore';
import { deleteFragrance } from '@/store/fragrances/delete';
import { addCorrection } from '@/store/ledger/commands';
import { changeSetting, moveOccasion, renameOccasion } from '@/store/settings/commands';
import { deleteWear, editWear } from '@/store/wears/commands';
import { read, write } from '@test/backups';
import { expectLogged } from '@test/console';
import { HOUR, openDevice, prepareApp } from '@test/device';
import { deviceFiles, filesIn, PICKED_FOLDER, willPick } from '@test/fakes/files';
import { failStatement } from '@test/fakes/sqlite';
import { balances } from '@test/invariants';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

// A press waits for its handler, which would wait for a frame that fake timers never bring.
jest.mock('@/platform/time/next-paint', () => ({ nextPaint: async () => {} }));

const SCREEN = '/settings/backup';
const shown = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** The balances in a backup that is made now. */
async function backedUpBalances() {
  deviceFiles.shared = [];
  await press('Create backup');
  await press('No');
  return Object.values(balances((await read(deviceFiles.shared[0].text)).data));
}

async function strangersFile() {
  const other = await openDevice();
  await other.wear({ [await other.add({ name: 'Tam Dao', size: 5000 })]: 2 });
  return write(await other.data());
}

async function replaceEverything() {
  await press('Replace');
  await fireEvent.changeText(await screen.findByLabelText('Type REPLACE to confirm'), 'REPLACE');
  await press('Replace everything');
}

const wornBottle = () => prepareApp(async (device) => device.wear({ [await device.add()]: 4 }));

test('a shared backup counts only after a Yes', async () => {
  await wornBottle();
  await renderApp(SCREEN);
  await shown('2 changes');
  expect(await backedUpBalances()).toEqual([9960]);
  expect(deviceFiles.shared[0].mimeType).toBe('application/json');
  await shown('No backup yet');

  await press('Create backup');
  await press('Yes');
  await shown('Backed up today');
  await shown('Nothing has changed since.');
});

test('a save to a folder counts once it reads back whole', async () => {
  await wornBottle();
  await renderApp(SCREEN);
  expectLogged(/read back differs/);
  deviceFiles.writeFault = 'short';
  await press('Save to a folder');
  await shown(/couldn’t be saved there/);
  await press('Create backup');
  await shown(/couldn’t be written/);
  await shown('No backup yet');
  expect([...deviceFiles.shared, ...filesIn(PICKED_FOLDER)]).toEqual([]);

  deviceFiles.writeFault = null;
  await press('Save to a folder');
  await shown('Backed up today');
  expect(filesIn(PICKED_FOLDER)).toHaveLength(1);
});

test('the empty Collection restores a backup', async () => {
  willPick('backup.json', await strangersFile());
  await renderApp('/');
  await press('Restore');
  await shown('Checksum matches');
  expect(screen.getByLabelText('Wears: 1 in backup, 1 new, 0 in conflict')).toBeOnTheScreen();
  await replaceEverything();
  await shown('Restore complete');
  expect(filesIn()).toEqual([]);
  expect(await backedUpBalances()).toEqual([4980]);
  await press('View collection');
  expect(await screen.findByTestId('fragrance-row')).toBeOnTheScreen();
});

test('a damaged or oversized file is refused', async () => {
  await wornBottle();
  const file = await strangersFile();
  await renderApp(SCREEN);
  willPick('backup.json', file.replace('Tam Dao', 'Tam Dai'));
  await press('Restore');
  await shown('Backup is damaged or altered; nothing was changed.');

  deviceFiles.reads = [];
  willPick('backup.json', file, 200_000_001);
  await press('Choose another file');
  await shown(/over 200 MB/);
  expect(deviceFiles.reads).toEqual([]);
  expect(await backedUpBalances()).toEqual([9960]);
});

test('a Replace that fails keeps the preview, and one that works can be undone', async () => {
  await wornBottle();
  willPick('backup.json', await strangersFile());
  await renderApp(SCREEN);
  await press('Restore');
  failStatement(1, { matching: /insert into "wears"/ });
  await replaceEverything();
  await shown(/storage is full, so nothing was changed/);
  await waitFor(() => expect(screen.queryByText('Replace all data?')).toBeNull());

  await replaceEverything();
  await shown(/Removed 1 fragrance, 1 wear and 2 ledger entries/);
  await press('Undo');
  await shown('1 fragrance, 1 wear and 2 ledger entries will come back.');
  await shown('Diptyque – Tam Dao');
  await press('Bring it back');
  await shown('Undone');
  expect(await backedUpBalances()).toEqual([9960]);
});

test('a file that was restored counts as backed up, and merging it again leaves no copy', async () => {
  const file = await strangersFile();
  await renderApp(SCREEN);
  for (const result of [/Added 1 fragrance/, /already had everything/]) {
    willPick('backup.json', file);
    await press('Restore');
    await press('Merge');
    await shown(result);
    await shown('Nothing has changed since.');
  }
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(screen.getAllByText('Before the merge')).toHaveLength(1);
});

test('a merge waits for an answer about deletions, and keeps a measured level unless told', async () => {
  const backup = await prepareApp(async (device) => {
    const bottle = await device.add();
    const wear = await device.wear({ [bottle]: 4 });
    const other = await openDevice({ now: device.clock.now });
    await other.load(await device.data());
    await other.wear({ [bottle]: 10 }, { when: localTime(device.clock.now - HOUR, 0) });
    await deleteWear(device.store, wear);
    const correction = { fragranceId: bottle, reason: '', setBalance: 8000 };
    await addCorrection(device.store, device.newId(), correction);
    return other.data();
  });
  willPick('backup.json', await write(backup));
  await renderApp(SCREEN);
  await press('Restore');
  await shown('The backup still has 1 wear:');
  await press('Merge');
  await shown(/choose what happens to the deleted records/);

  await press('Keep them');
  await shown(
    '1 container was measured after some of these records. Those won’t change its balance.',
  );
  await press(/Keep measured levels/, 'switch');
  expect(screen.getByLabelText(/from 80.00 ml to 78.60 ml/)).toBeOnTheScreen();
  await act(() => router.back());
  await press('Keep editing');
  await press('Merge');
  await shown('Restore complete');
  expect(await backedUpBalances()).toEqual([7860]);

  await press('Undo');
  expect(await screen.findByLabelText(/from 78.60 ml to 80.00 ml/)).toBeOnTheScreen();
});

test('Back leaves the preview for Backup & Restore, but not during a merge', async () => {
  const file = await strangersFile();
  await renderApp(SCREEN);
  willPick('backup.json', file);
  await press('Restore');
  await shown('Checksum matches');
  await act(() => router.back());
  await shown('No backup yet');

  const { promise: held, resolve: release } = Promise.withResolvers();
  const { mergeBackup } = restore;
  jest
    .spyOn(restore, 'mergeBackup')
    .mockImplementationOnce((...args) => held.then(() => mergeBackup(...args)));
  willPick('backup.json', file);
  await press('Restore');
  await userEvent.press(await screen.findByRole('button', { name: 'Merge' }));
  await shown('Merging…');
  await act(() => router.back());
  await shown('Merging…');
  release();
  await shown('Restore complete');
});

test('a merge asks about what would come back, and names the settings that change', async () => {
  const backup = await prepareApp(async (device) => {
    const [bottle, spare] = [await device.add(), await device.add({ name: 'Tam Dao' })];
    const wear = await device.wear({ [bottle]: 4 });
    const other = await openDevice({ now: device.clock.now + HOUR });
    await other.load(await device.data());
    await deleteWear(device.store, wear);
    await deleteFragrance(device.store, spare);
    await editWear(other.store, wear, () => ({ notes: 'Green' }));
    await other.wear({ [spare]: 2 });
    await renameOccasion(other.store, occasionId('Work'), 'Office');
    await moveOccasion(other.store, occasionId('Testing'), -1);
    await changeSetting(other.store, 'appearance', 'dark');
    return other.data();
  });
  willPick('backup.json', await write(backup));
  await renderApp(SCREEN);
  await press('Restore');
  await shown('The backup has later changes to 1 fragrance and 2 wears:');
  expect(screen.getByLabelText('Fragrances: 2 in backup, 0 new, 1 in conflict')).toBeOnTheScreen();
  await shown('Appearance changes from System to Dark.');
  await shown('The occasion “Work” is removed.');
  await shown('The occasion “Office” is added.');
  await shown('The occasions’ order becomes Office, Casual, Evening, Testing, Date.');
  await press('Merge');
  await shown(/choose what happens to the deleted records/);

  await press('Delete them');
  await press('Merge');
  await shown('Restore complete');
  expect(await backedUpBalances()).toEqual([10000]);
});

test('Replace counts the edits that it loses, and nothing says that they stay', async () => {
  const backup = await prepareApp(async (device) => {
    const wear = await device.wear({ [await device.add()]: 4 });
    const before = await device.data();
    await editWear(device.store, wear, () => ({ notes: 'Green' }));
    await changeSetting(device.store, 'volumeUnit', 'floz');
    return before;
  });
  willPick('backup.json', await write(backup));
  await renderApp(SCREEN);
  await press('Restore');
  await shown(/edited later on this device/);
  await press('Replace');
  await shown(/Your later edits to 1 wear will be lost/);
  await shown('Volume unit changes from fl oz to ml.');
  expect(screen.queryByText(/stays/, { includeHiddenElements: true })).toBeNull();
});
