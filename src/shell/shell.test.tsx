import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { DATABASE_NAME } from '@/store/db/store';
import { expectLogged } from '@test/console';
import { prepareApp } from '@test/device';
import { failStatement, recordStatements } from '@test/fakes/sqlite';
import { databaseFile } from '@test/node-sqlite';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

test('a link to nowhere offers the way home', async () => {
  await renderApp('/no/such/page');
  await press('Go to Collection');
  expect(await screen.findByRole('tab', { name: 'Collection', selected: true })).toBeOnTheScreen();
});

test('a screen opened by a link has a way back', async () => {
  await renderApp('/settings/about');
  await press('Back to Settings');
  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
});

test('going back from a changed form asks first, every time', async () => {
  await renderApp('/settings');
  await press('Send feedback');
  await fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Half a thought');

  await act(() => router.back());
  await press('Keep editing');
  await waitFor(() => expect(screen.queryByText('Discard changes?')).toBeNull());
  expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('Half a thought');

  await press('Back to Settings');
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Your feedback')).toBeNull());
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('hidden tabs read nothing after a change', async () => {
  await prepareApp(async ({ add, wear }) => wear({ [await add()]: 2 }));
  await renderApp();
  await screen.findByTestId('fragrance-row');
  await press('Wear Log', 'tab');
  await screen.findByTestId('wear-row');
  await press('Settings', 'tab');
  const statements = recordStatements();
  await press('fl oz', 'radio');
  await screen.findByRole('radio', { name: 'fl oz', checked: true });
  expect(statements.filter(({ sql }) => /from "?(fragrances|wears)/.test(sql))).toEqual([]);
});

test('a damaged database is reported and left as it is', async () => {
  const damaged = 'not a database '.repeat(500);
  writeFileSync(databaseFile(DATABASE_NAME), damaged);
  expectLogged(/file is not a database/);
  await renderApp();
  await press('Try again');
  expect(await screen.findByText('Your data can’t be opened')).toBeOnTheScreen();
  expect(screen.getByText(/Detail: Error: file is not a database$/)).not.toHaveTextContent(/space/);
  expect(readFileSync(databaseFile(DATABASE_NAME), 'utf8')).toBe(damaged);
});

test('a newer app’s database is reported and left as it is', async () => {
  await prepareApp(({ add }) => add());
  const file = databaseFile(DATABASE_NAME);
  const database = new DatabaseSync(file);
  database.exec('pragma user_version = 999');
  database.close();
  const before = readFileSync(file);
  await renderApp();
  expect(await screen.findByText('Update the app to continue')).toBeOnTheScreen();
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a screen whose query fails says so, and can be tried again', async () => {
  expectLogged(/disk is full/);
  await renderApp('/settings');
  await screen.findByText('Occasions');
  failStatement(1, { matching: /from "undo_copies"/ });
  await press(/^Backup & Restore/);
  await screen.findByText('Something went wrong');
  await press('Try again');
  expect(await screen.findByRole('tab', { name: 'Collection' })).toBeOnTheScreen();
});
