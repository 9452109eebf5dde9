import { deviceFiles, filesIn, PICKED_FOLDER, willPick } from '@test/fakes/files';

import { chooseDestination, pickFile, shareFile, sweepCachedFiles } from './files';

const limit = { maxBytes: 10, tooLarge: 'Too large.' };
const label = { name: 'wears.csv', mimeType: 'text/csv' };
const file = { ...label, bytes: new TextEncoder().encode('\uFEFFHermès') };

test('a picked file is read and its cached copy deleted', async () => {
  willPick('list.txt', 'abc');
  expect(await pickFile(limit)).toEqual({ name: 'list.txt', bytes: Uint8Array.of(97, 98, 99) });
  expect(filesIn()).toEqual([]);
});

test('a file over the limit is refused unread', async () => {
  willPick('video.mov', 'abc', 11);
  await expect(pickFile(limit)).rejects.toThrow('Too large.');
  expect(deviceFiles.reads).toEqual([]);
  expect(filesIn()).toEqual([]);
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
