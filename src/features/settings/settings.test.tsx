import { prepareApp } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';
import { press, sheetGone, type } from '@test/steps';
import { screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import * as appInfo from '@/platform/app-info';

test('the default spray refuses a wrong rate, keeps it as typed, and takes a comma', async () => {
  await renderApp('/settings');
  await press('Default ml per spray, 0.10 ml');
  await type('Default ml per spray', '2');
  await press('Save');
  expect(await screen.findByText('A spray must be 0.01 to 1 ml.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Default ml per spray')).toHaveDisplayValue('2');

  await type('Default ml per spray', '0,075');
  await press('Save');
  expect(
    await screen.findByRole('button', { name: 'Default ml per spray, 0.075 ml' }),
  ).toBeOnTheScreen();
});

test.each([
  ['/settings', 'Default ml per spray, 0.10 ml', 'Default ml per spray', /^0\.10?$/],
  ['/settings/occasions', 'Rename Work', 'Occasion', 'Work'],
  ['/settings/occasions', 'Add occasion', 'Occasion', ''],
])('%s, %s: closing asks before typed text is dropped', async (url, opener, label, saved) => {
  await renderApp(url);
  await press(opener);
  await type(label, '0.25');
  await press('Close');
  await press('Keep editing');
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.getByDisplayValue('0.25')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  await sheetGone('Discard changes?');
  await press(opener);
  expect(await screen.findByLabelText(label)).toHaveDisplayValue(saved);

  // Nothing is typed now, so nothing is asked.
  await press('Close');
  await expect(screen.findByText('Discard changes?', {}, { timeout: 1000 })).rejects.toThrow();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the appearance reaches the system’s own parts too', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/settings');
  await press('Dark', 'radio');
  await waitFor(() => expect(screen.getByText('Volume unit')).toHaveStyle({ color: '#B3A798' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a setting that can’t be saved says so and stays as it was', async () => {
  await renderApp('/settings');
  await screen.findByRole('radio', { name: 'ml', checked: true });
  failStatement(1, { matching: /insert into "?settings/i });
  await press('fl oz', 'radio');
  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'ml' })).toBeChecked();
});

test('occasions are added, renamed, moved and removed', async () => {
  await renderApp('/settings/occasions');
  await press('Add occasion');
  await type('Occasion', 'Gym');
  await press('Save');
  await press('Move Gym up');
  await press('Rename Work');
  await type('Occasion', 'Office');
  await press('Save');
  await screen.findByText('Office');
  await press('Remove Date');
  await press('Remove');

  const order = () =>
    screen
      .getAllByRole('button', { name: /^Rename/ })
      .map((row) => row.props.accessibilityLabel.slice('Rename '.length));
  await waitFor(() => expect(order()).toEqual(['Office', 'Casual', 'Evening', 'Gym', 'Testing']));
});

test('erasing needs the typed word, each time', async () => {
  await prepareApp(async ({ add, wear }) => wear({ [await add()]: 2 }));
  await renderApp('/settings');
  await press('Erase all data');
  await screen.findByText(/1 fragrance and 1 wear/);
  await type('Type ERASE to confirm', 'ERAS');
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  await type('Type ERASE to confirm', 'ERASE');
  await press('Erase everything');
  await waitFor(() => expect(screen.queryByText('Erase all data?')).toBeNull());

  await press('Erase all data');
  await screen.findByText(/0 fragrances and 0 wears/);
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

test.each([
  [false, /which the app keeps out of/],
  [true, /backups may include them/],
])('the privacy text says what holds (in Expo Go: %s)', async (inExpoGo, text) => {
  jest.spyOn(appInfo, 'runsInExpoGo').mockReturnValue(inExpoGo);
  await renderApp('/settings/about');
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
