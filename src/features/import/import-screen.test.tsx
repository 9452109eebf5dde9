import { screen, userEvent } from '@testing-library/react-native';

import { prepareApp } from '@test/device';
import { deviceFiles, willPick } from '@test/fakes/files';
import { failStatement } from '@test/fakes/sqlite';
import { sampleFile } from '@test/imports';
import { renderApp } from '@test/render-app';

const tap = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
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
  await tap('The same as above', 'radio');
  await tap('Import 4 fragrances');
  expect(await see(/4 fragrances added/)).toBeOnTheScreen();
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
