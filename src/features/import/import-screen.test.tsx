import { act, screen, userEvent } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { router } from 'expo-router';

import { expectLogged } from '@test/console';
import { prepareApp } from '@test/device';
import { deviceFiles, willPick } from '@test/fakes/files';
import { failStatement } from '@test/fakes/sqlite';
import { sampleFile } from '@test/imports';
import { renderApp } from '@test/render-app';
import { type } from '@test/steps';

const tap = async (name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') =>
  userEvent.press(
    await screen.findByRole(role, { name, busy: false, disabled: false }, { timeout: 10_000 }),
  );
const see = (text: string | RegExp) => screen.findByText(text, {}, { timeout: 10_000 });

async function previewFile(name: string) {
  await renderApp('/import');
  willPick(name, sampleFile(name));
  await tap('Choose a file');
  await tap('Preview');
}

it('imports a Windows-1252 file into the collection', async () => {
  await previewFile('german-excel.csv');
  await tap('Import 3 fragrances');
  await tap('Open Collection');
  expect(await screen.findAllByTestId('fragrance-row')).toHaveLength(3);
  expect(screen.getByRole('button', { name: /Terre d’Hermès.*100\.00 ml/ })).toBeOnTheScreen();
});

it('imports a workbook once its question is answered', async () => {
  await previewFile('workbook.xlsx');
  await tap('Import 4 fragrances');
  await see('Answer 1 question above first.');
  await tap('The same as above / Diptyque', 'radio');
  await tap('Import 4 fragrances');
  expect(await see(/4 fragrances added/)).toBeOnTheScreen();
});

it('keeps a collector’s own columns, until one switch leaves them out', async () => {
  await renderApp('/import');
  willPick('own-columns.csv', sampleFile('own-columns.csv'));
  await tap('Choose a file');
  await tap('Batch: Notes');
  await tap('Tags', 'radio');
  await tap('Keep them in notes or tags', 'switch');
  await screen.findByRole('button', { name: 'Batch: left out' });
  expect(screen.getByRole('button', { name: 'My rating: Rating' })).toBeOnTheScreen();
  await tap('Preview');
  await see(/left out: “ID”, “Seasons”, “Family”, “Perfumer”, “Batch”, “Times worn”, “Picture”/);
});

it('asks which column is the size, showing a row read each way', async () => {
  await previewFile('two-sizes.csv');
  await see('Row 2: Amouage · Memoir Man · 2 · 6 · 100 · 310');
  await tap('bottle_ml / Size: 100', 'radio');
  expect(await see('100 ml')).toBeOnTheScreen();
});

it('shows a word in each encoding, and reads the file in the chosen one', async () => {
  await renderApp('/import');
  willPick('mac.csv', Buffer.from('Brand,Name\nHerm\x8Fs,Terre\n', 'latin1'));
  await tap('Choose a file');
  await screen.findByRole('button', { name: /^Read as Western \(Windows\)/ }, { timeout: 10_000 });
  expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
  await tap('Choose the encoding');
  expect(await screen.findByHintText('Hermès')).toHaveAccessibleName('Western (Mac)');
  await tap('Western (Mac)', 'radio');
  expect(await see('Change the encoding if “Hermès” looks wrong.')).toBeOnTheScreen();
  await tap('Preview');
  await see('Import 1 fragrance');
});

it('maps a name of a wear log to a fragrance of the collection', async () => {
  await prepareApp((device) => device.add({ house: 'Lutens', name: 'Chergui' }));
  await previewFile('wear-log.csv');
  await tap('3 names to match');
  await tap('Skip all');
  await tap(/Serge Lutens – Chergui/);
  await tap('Lutens – Chergui', 'radio');
  await tap('Done');
  await tap('Import 1 wear');
  await tap('Open Wear Log');
  expect(await screen.findAllByTestId('wear-row')).toHaveLength(1);
});

it('keeps the preview when the disk is full, and imports on the next try', async () => {
  await previewFile('plain-list.txt');
  await see('By the Fireplace');
  failStatement(1, { matching: /ledger_entries.*conflict/is });
  await tap('Import 4 fragrances');
  await see(/nothing was changed/);
  await tap('Import 4 fragrances');
  expect(await see('Import complete')).toBeOnTheScreen();
});

it('refuses a file over 20 MB without reading it', async () => {
  await renderApp('/import');
  willPick('huge.csv', 'a,b', 21 * 1024 * 1024);
  await tap('Choose a file');
  await see(/larger than 20 MB/);
  expect(deviceFiles.reads).toEqual([]);
});

it('takes one step for each Back, keeps the answers, and asks before they are lost', async () => {
  const back = () => act(() => router.back());
  await renderApp('/settings');
  await tap(/^Import/);
  willPick('workbook.xlsx', sampleFile('workbook.xlsx'));
  await tap('Choose a file');
  await tap('Preview');
  await tap('The same as above / Diptyque', 'radio');
  await back();
  await see('Check the columns');
  await back();
  await see(/Not imported yet/);
  await back();
  await tap('Keep editing');

  await tap('Continue');
  await tap('Preview');
  await tap('Import 4 fragrances');
  await see('Import complete');
  await back();
  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
});

it('keeps what was set for a pasted list until its text changes', async () => {
  await renderApp('/import');
  await tap('Paste a list');
  await type('Your list', 'House\tName\tSeason\nDior\tDune\tSummer');
  await tap('Continue');
  await tap('Season: Tags');
  await tap('Notes', 'radio');
  await tap('Back to Import');
  await tap('Continue');
  await screen.findByRole('button', { name: 'Season: Notes' });

  await tap('Back to Import');
  await type('Your list', 'House\tName\tSeason\nCaron\tYatagan\tWinter');
  await tap('Continue');
  await tap('Start over');
  expect(await screen.findByRole('button', { name: 'Season: Tags' })).toBeOnTheScreen();
});

it('says of a file that can’t be read what Restore says', async () => {
  expectLogged(/Unable to open input stream/);
  jest
    .spyOn(File.prototype, 'bytes')
    .mockRejectedValueOnce(new Error('Unable to open input stream'));
  await renderApp('/import');
  willPick('list.csv', 'a,b');
  await tap('Choose a file');
  expect(await see(/^The file couldn’t be opened. If it is in a cloud folder/)).toBeOnTheScreen();
});
