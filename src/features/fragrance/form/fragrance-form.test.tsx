import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCorrection } from '@/store/ledger/commands';
import { changeSetting } from '@/store/settings/commands';
import { prepareApp } from '@test/device';
import { setDeviceLocale } from '@test/fakes/localization';
import { expectBalance, fillDisk, FULL_DISK, openDetail } from '@test/fragrance-steps';
import { renderApp } from '@test/render-app';
import { press, type } from '@test/steps';

async function fillForm() {
  await renderApp('/fragrances/new');
  await type('House', 'Diptyque');
  await type('Name', 'Philosykos');
  await type('Size (ml)', '75');
}

describe('the form', () => {
  test('a full disk keeps what was typed, and Save works once there is room', async () => {
    await fillForm();
    fillDisk();
    await press('Save');
    await screen.findByText(FULL_DISK);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Philosykos');

    await press('Save');
    await expectBalance('75.00 ml');
    expect(await screen.findAllByTestId('ledger-row')).toHaveLength(1);
  });

  test('"Save and add another" keeps all but the name and notes', async () => {
    await fillForm();
    await press('½', 'radio');
    await press('More details');
    await type('Tags', 'fig');
    await type('Notes', 'Green');
    await press('Save and add another');
    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');

    await type('Name', 'Tam Dao');
    await press('Save');
    await expectBalance('37.50 ml');
    expect(screen.getByRole('heading', { name: 'Tam Dao' })).toBeOnTheScreen();
    expect(screen.getByText('fig')).toBeOnTheScreen();
  });

  test('opened from the picker, it starts from the search and hands back what was added', async () => {
    await prepareApp(({ add }) => add());
    await renderApp('/wears/new');
    await fireEvent.press(await screen.findByRole('button', { name: /^Choose/ }));
    await type('Search', 'Tam Dao');
    await press('Add fragrance');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tam Dao');
    await type('House', 'Diptyque');
    await press('Save');
    expect(
      await screen.findByRole('button', { name: /^Change fragrance.*Tam Dao/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Notes', 'n'.repeat(2001), 'Notes can have 2,000 characters at most.'],
    ['Tags', 't'.repeat(81), 'A tag can have 80 characters at most.'],
    ['Per spray (ml)', '', 'A spray must be 0.01 to 1 ml.'],
    ['Initial amount (ml)', '-1', 'The amount must be from 0 to 1,000 ml.'],
  ])('an error in %s unfolds its section, with the text kept', async (label, text, message) => {
    await fillForm();
    await press('More details');
    await type(label, text);
    await press('More details');
    await press('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('starts from the default spray rate, in the device’s number style', async () => {
    setDeviceLocale('de-DE');
    await prepareApp(({ store }) => changeSetting(store, 'defaultMlPerSpray', 125));
    await fillForm();
    await press('More details');
    expect(screen.getByLabelText('Per spray (ml)')).toHaveDisplayValue('0,125');
    await press('Save');
    expect(await screen.findByText('0,125 ml')).toBeOnTheScreen();
  });
});

describe('a changed size', () => {
  const offer = () => screen.findByRole('switch', { name: /^Correct the balance too/ });

  test('corrects the balance of a container that started full', async () => {
    await openDetail(({ add }) => add({ size: 1000 }));
    await press('Edit');
    await type('Size (ml)', '100');
    expect(await offer()).toBeChecked();
    await press('Save');
    await expectBalance('100.00 ml');
    expect(await screen.findByText(/Size changed from 10 ml to 100 ml/)).toBeOnTheScreen();
  });

  test('leaves a full container full when it was smaller than typed', async () => {
    await openDetail(({ add }) => add());
    await press('Edit');
    await type('Size (ml)', '10');
    await fireEvent.press(await offer());
    expect(screen.getByText(/still go by the initial amount, 100 ml/)).toBeOnTheScreen();
    await fireEvent.press(await offer());
    expect(screen.queryByText(/still go by/)).toBeNull();
    await press('Save');
    await expectBalance('10.00 ml');
    expect(screen.getByText(/^100%.* of 10 ml/)).toBeOnTheScreen();
    expect(screen.queryByText('Low')).toBeNull();
  });

  test('asks for the level of a container that came part-used', async () => {
    await openDetail(({ add }) => add({ initialAmount: 7500 }));
    await press('Edit');
    await type('Size (ml)', '50');
    await press('Save');
    await screen.findByText('How much is left?');
    await press('¾', 'radio');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)!);
    await expectBalance('37.50 ml');
    expect(await screen.findByText(/^75%.* of 50 ml/)).toBeOnTheScreen();
  });

  test('leaves a measured balance alone, and takes its percentage of the new size', async () => {
    await openDetail(async ({ add, store, newId }) => {
      const fragranceId = await add();
      await addCorrection(store, newId(), { fragranceId, setBalance: 2000, reason: '' });
      return fragranceId;
    });
    await press('Edit');
    await type('Size (ml)', '50');
    expect(screen.queryByRole('switch', { name: /^Correct the balance too/ })).toBeNull();
    await press('Save');
    await expectBalance('20.00 ml');
    expect(await screen.findByText(/^40%.* of 50 ml/)).toBeOnTheScreen();
  });
});
