import { Platform } from 'react-native';

import {
  deviceFiles,
  filesIn,
  INBOX,
  OWN_DOCUMENTS,
  PICKED_FOLDER,
  willPick,
} from '@test/fakes/files';

import { chooseDestination, pickFile, shareFile, sweepCachedFiles } from './files';

const limit = { maxBytes: 10, tooLarge: 'Too large.' };
const label = { name: 'wears.csv', mimeType: 'text/csv' };
const file = { ...label, bytes: new TextEncoder().encode('\uFEFFHermès') };

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', []],
  ['android', [`${OWN_DOCUMENTS}/list.txt`]],
])('on %s, no copy stays and the person’s own file does', (system, left) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  test('when a picked file is read', async () => {
    willPick('list.txt', 'abc');
    expect(await pickFile(limit)).toEqual({ name: 'list.txt', bytes: Uint8Array.of(97, 98, 99) });
    expect([...deviceFiles.disk.keys()]).toEqual(left);
  });

  test('when one over the limit is refused unread', async () => {
    willPick('list.txt', 'abc', 11);
    await expect(pickFile(limit)).rejects.toThrow('Too large.');
    expect(deviceFiles.reads).toEqual([]);
    expect([...deviceFiles.disk.keys()]).toEqual(left);
  });
});

test('a file whose provider reports no size is still held to the limit', async () => {
  willPick('list.txt', 'more than ten bytes', 0);
  await expect(pickFile(limit)).rejects.toThrow('Too large.');
});

test('a sweep deletes the copies that iOS’s picker left earlier, and no other temporary file', () => {
  for (const uri of [`${INBOX}/backup.json`, 'file:///app/tmp/other'])
    deviceFiles.disk.set(uri, Buffer.from('x'));
  sweepCachedFiles();
  expect(filesIn()).toEqual(['file:///app/tmp/other']);
});

test('cancelling a picker is no error', async () => {
  deviceFiles.cancelsFolderPicker = true;
  expect(await pickFile(limit)).toBeNull();
  expect(await chooseDestination(file)).toBeNull();
});

test('a shared file stays in the cache until a sweep', async () => {
  await shareFile(file);
  expect(deviceFiles.shared).toEqual([{ ...label, text: '\uFEFFHermès' }]);
  expect(filesIn()).toHaveLength(1);
  sweepCachedFiles();
  expect(filesIn()).toEqual([]);
});

test.each(['full', 'short'] as const)('a %s write fails and leaves no file', async (fault) => {
  deviceFiles.writeFault = fault;
  const save = await chooseDestination(file);
  await expect(save!(file.bytes)).rejects.toThrow();
  await expect(shareFile(file)).rejects.toThrow();
  expect([...filesIn(), ...filesIn(PICKED_FOLDER), ...deviceFiles.shared]).toEqual([]);
});
