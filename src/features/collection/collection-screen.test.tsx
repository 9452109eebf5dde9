import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { prepareApp } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

const labels = () =>
  screen.queryAllByTestId('fragrance-row').map((row) => row.props.accessibilityLabel as string);

/** In any order: a recycling list does not keep its rows in the order that it shows them. */
const expectRows = (...names: string[]) =>
  waitFor(() =>
    expect(
      labels()
        .map((label) => label.split(', ')[1])
        .sort(),
    ).toEqual(names.sort()),
  );

async function start() {
  await prepareApp(async (device) => {
    await device.wear({ [await device.add({ tags: ['fig'] })]: 4 });
    await device.add({
      house: 'Hermès',
      name: 'Terre d’Hermès',
      initialAmount: 500,
      tags: ['winter'],
    });
    await device.add({
      house: 'Chanel',
      name: 'Sycomore',
      size: null,
      format: 'decant',
      concentration: null,
    });
    await device.add({ house: 'Chanel', name: 'Coromandel', initialAmount: 0, status: 'finished' });
  });
  await renderApp('/');
  await expectRows('Philosykos', 'Terre d’Hermès', 'Sycomore', 'Coromandel');
}

test('a new install offers to add, import or restore', async () => {
  await renderApp('/');
  await screen.findByText('No fragrances yet');
  for (const name of ['Add fragrance', /^Import/, /^Restore/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('each row is spoken as one phrase, with its level in words', async () => {
  await start();
  expect(labels().sort()).toEqual([
    'Chanel, Coromandel, EDP, Bottle, Finished, 0.00 ml, never worn',
    'Chanel, Sycomore, Decant, Owned, Amount not tracked, never worn',
    expect.stringMatching(/^Diptyque, Philosykos, EDP, Bottle, Owned, 99.60 ml, last worn /),
    'Hermès, Terre d’Hermès, EDP, Bottle, Owned, 5.00 ml, Low, never worn',
  ]);
});

test('a search puts the Today card away, and one that finds nothing offers a way back', async () => {
  await start();
  await fireEvent.changeText(screen.getByLabelText('Search'), 'hermes terre');
  await expectRows('Terre d’Hermès');
  expect(screen.queryByLabelText('Today')).toBeNull();

  await fireEvent.changeText(screen.getByLabelText('Search'), 'oud');
  await press('Show everything');
  await screen.findByText('2 bottles · 1 decant · 105 ml');
  expect(screen.getByLabelText('Today')).toBeOnTheScreen();
});

test('filters combine, stay in view and come off one by one', async () => {
  await start();
  await press('Filter');
  await press('Never worn', 'checkbox');
  await press('Running low', 'checkbox');
  await press('Show 1 fragrance');
  await expectRows('Terre d’Hermès');

  await press('Remove Running low');
  await expectRows('Terre d’Hermès', 'Sycomore', 'Coromandel');
});

test('a rating, and all of several tags, can be asked for', async () => {
  await prepareApp(async (device) => {
    await device.add({ tags: ['fig', 'green'], rating: 4.5 });
    await device.add({ name: 'Tam Dao', tags: ['green'], rating: 4 });
    await device.add({ name: 'Do Son', tags: ['fig', 'green'], rating: 3.5 });
  });
  await renderApp('/');
  await press('Filter');
  await press('fig', 'checkbox');
  await press('green', 'checkbox');
  await press('Match all tags', 'switch');
  await screen.findByRole('button', { name: 'Show 2 fragrances' });
  await press('4+ stars', 'radio');
  await press('Show 1 fragrance');
  await screen.findByText('1 of 3 fragrances · 100 ml');
  expect(labels()).toEqual([expect.stringMatching(/^Diptyque, Philosykos, rated 4.5 of 5, /)]);

  await press('Remove Match all tags');
  await expectRows('Philosykos', 'Tam Dao');
});

test('any of many tags can be found in the filter', async () => {
  await prepareApp(async (device) => {
    await device.add({ tags: Array.from({ length: 40 }, (_, index) => `note ${index}`) });
    await device.add({ name: 'Tam Dao', tags: ['Été'] });
  });
  await renderApp('/');
  await press('Filter');
  await screen.findByText('16 of 41');
  await fireEvent.changeText(screen.getByLabelText('Find a tag'), 'ete');
  await press('Été', 'checkbox');
  await press('Show 1 fragrance');
  await expectRows('Tam Dao');
});

test('a long press starts a selection, which a failed change keeps', async () => {
  await start();
  await fireEvent(screen.getByRole('button', { name: /Chanel, Sycomore/ }), 'longPress');
  await press(/Hermès, Terre/, 'checkbox');
  await press('Change status');
  await press('Sold', 'radio');
  failStatement(1, { matching: /^insert/i });
  await press('Save');
  await screen.findByText(/nothing was changed/);

  await press('Save');
  await waitFor(() => expect(screen.queryByText('2 selected')).toBeNull());
  await waitFor(() => expect(labels().filter((label) => label.includes('Sold'))).toHaveLength(2));
});

test('a row opens its detail', async () => {
  await start();
  await press(/Hermès, Terre/);
  expect(await screen.findByText('Ledger')).toBeOnTheScreen();
});
