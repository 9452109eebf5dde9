import { fireEvent, screen } from '@testing-library/react-native';

import { expectLogged } from '@test/console';
import { prepareApp } from '@test/device';
import { deviceFiles } from '@test/fakes/files';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

beforeEach(async () => {
  await prepareApp(async (device) => device.wear({ [await device.add()]: 4 }));
  await renderApp('/settings/export');
});

it.each([
  ['Fragrances CSV', /^fragrances-[\d-]{10}\.csv$/, 'text/csv', 'Diptyque,Philosykos,EDP'],
  ['Wears CSV', /^wears-[\d-]{10}\.csv$/, 'text/csv', 'Diptyque – Philosykos (4 sprays)'],
  ['Text summary', /^fragrance-summary-[\d-]{10}\.txt$/, 'text/plain', '99.60 ml of 100 ml'],
])('hands %s to the share sheet', async (label, name, mimeType, text) => {
  await press(label);
  await screen.findByText('File created');
  expect(deviceFiles.shared).toEqual([
    { name: expect.stringMatching(name), mimeType, text: expect.stringContaining(text) },
  ]);
});

it('opens one share sheet at a time', async () => {
  await press('Wears CSV');
  await fireEvent.press(screen.getByRole('button', { name: 'Fragrances CSV' }));
  await screen.findByText(/^wears-/);
  expect(deviceFiles.shared).toHaveLength(1);
});

it('says when the file can’t be written, and can try again', async () => {
  expectLogged(/No space left/);
  deviceFiles.writeFault = 'full';
  await press('Wears CSV');
  expect(await screen.findByText('The file couldn’t be exported')).toBeOnTheScreen();
  expect(deviceFiles.shared).toEqual([]);

  deviceFiles.writeFault = null;
  await press('Wears CSV');
  expect(await screen.findByText(/^wears-/)).toBeOnTheScreen();
});
