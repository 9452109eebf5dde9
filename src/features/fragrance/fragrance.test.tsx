import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY, prepareApp, wearDraft } from '@test/device';
import { setDeviceLocale } from '@test/fakes/localization';
import { failStatement, queryPlan, recordStatements } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';

import { decant } from '@/store/commands/decant';
import { addCorrection } from '@/store/commands/ledger';
import { changeSetting } from '@/store/commands/preferences';
import { editWear, logWear } from '@/store/commands/wears';

const FULL_DISK = /storage is full, so nothing was changed/;

const press = async (name: string, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]!);
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const expectBalance = (text: string) =>
  waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent(text));
const fillDisk = () => failStatement(1, { matching: /^(insert|delete)/i, rollBack: true });

async function openDetail(prepare: Parameters<typeof prepareApp<string>>[0]) {
  await renderApp(`/fragrances/${await prepareApp(prepare)}`);
}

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

  test('leaves a measured balance alone, and says what the percentage goes by', async () => {
    await openDetail(async ({ add, store, newId }) => {
      const fragranceId = await add();
      await addCorrection(store, newId(), { fragranceId, setBalance: 2000, reason: '' });
      return fragranceId;
    });
    await press('Edit');
    await type('Size (ml)', '50');
    expect(await offer()).not.toBeChecked();
    expect(screen.getByText(/still go by the initial amount, 100 ml/)).toBeOnTheScreen();
    await press('Save');
    await expectBalance('20.00 ml');
  });
});

describe('the detail', () => {
  test('a decant warns of more than is left, and offers all that is', async () => {
    await openDetail(({ add }) => add({ initialAmount: 20 }));
    await press('Decant');
    await type('Amount (ml)', '10');
    await screen.findByText('That is more than is left');
    expect(screen.queryByRole('checkbox', { name: /^10 ml/ })).toBeNull();
    await press('All that’s left', 'checkbox');
    expect(screen.queryByText('That is more than is left')).toBeNull();
    await press('Save');
    await expectBalance('0.00 ml');
  });

  test('a decant is refused by a container that is far too small', async () => {
    await openDetail(async ({ add }) => {
      await add({ size: 200, format: 'sample' });
      return add();
    });
    await press('Decant');
    await type('Amount (ml)', '10');
    await press('Existing', 'radio');
    await press('Save');
    expect(await screen.findByText(/three times its size/)).toBeOnTheScreen();
  });

  test('shows the averages, and the wears left at the usual dose', async () => {
    await openDetail(async ({ add, wear }) => {
      const id = await add({ size: 1000 });
      await wear({ [id]: 4 }, { rating: 4, longevityHours: 6 });
      await wear({ [id]: 4 }, { rating: 5 });
      return id;
    });
    await expectBalance('9.20 ml');
    for (const text of ['4.5 of 5', '6 h', '92% of 10 ml', 'about 23 wears']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows fl oz where chosen, with the ledger in ml', async () => {
    await openDetail(async ({ add, store }) => {
      await changeSetting(store, 'volumeUnit', 'floz');
      return add();
    });
    await expectBalance('3.38 fl oz');
    expect(await screen.findByTestId('ledger-row')).toHaveTextContent(/\+100\.00/);
  });

  test('gives no balance or warning where the amount isn’t tracked', async () => {
    await openDetail(async ({ add, wear }) => {
      const id = await add({ size: null });
      await wear({ [id]: 4 });
      return id;
    });
    await expectBalance('Amount not tracked');
    expect(screen.queryByText(/below zero/i)).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('folds what an edit superseded into one line that opens', async () => {
    await openDetail(async ({ add, wear, store }) => {
      const id = await add();
      await editWear(store, await wear({ [id]: 6 }), () => wearDraft({ [id]: 4 }));
      return id;
    });
    const folded = await screen.findByRole('button', { name: /^Wear edited/ });
    expect(screen.getAllByTestId('ledger-row')).toHaveLength(2);
    await fireEvent.press(folded);
    expect(await screen.findByLabelText(/6 sprays, −0\.60 ml, reversed$/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Reverse' })).toHaveLength(1);
  });

  test('reversing a Set balance previews the level fixes that go with it', async () => {
    await openDetail(async ({ add, store, newId, clock }) => {
      const fragranceId = await add();
      await addCorrection(store, newId(), { fragranceId, setBalance: 8000, reason: '' });
      const day = new Date(clock.now - 2 * DAY).toISOString().slice(0, 10);
      const draft = wearDraft({ [fragranceId]: 4 }, { when: { day, time: '08:00' } });
      await logWear(store, newId(), draft, { [fragranceId]: 'keep' });
      return fragranceId;
    });
    await fireEvent.press(await screen.findByHintText('Correction of −20.00 ml'));
    await screen.findByLabelText('Balance, from 80.00 to 99.60 ml');
    await press('Reverse entry');
    await expectBalance('99.60 ml');
  });

  test('one side of a decant can be reversed alone', async () => {
    await openDetail(async ({ add, store, newId }) => {
      const sourceId = await add();
      const into = { type: 'new', id: newId(), format: 'decant' } as const;
      await decant(store, newId(), { sourceId, amount: 1000, into });
      return sourceId;
    });
    await press('Reverse');
    await press('Correct the other container too', 'switch');
    await press('Reverse entry');
    await expectBalance('100.00 ml');
    expect(screen.getByRole('button', { name: /Decant, Owned, 10\.00 ml/ })).toBeOnTheScreen();
  });

  test.each([
    ['Add correction', 'New balance (ml)', '7.00 ml'],
    ['Decant', 'Amount (ml)', '93.00 ml'],
  ])('a full disk leaves %s open, to be saved again', async (action, label, balance) => {
    await openDetail(({ add }) => add());
    await press(action);
    await type(label, '7');
    fillDisk();
    await press('Save');
    await screen.findByText(FULL_DISK);
    await expectBalance('100.00 ml');
    await press('Save');
    await expectBalance(balance);
  });

  test('a full disk leaves a fragrance undeleted, and says so', async () => {
    await openDetail(({ add }) => add());
    await press('More actions');
    await press('Delete fragrance');
    fillDisk();
    await press('Delete');
    await screen.findByText(FULL_DISK);
    await expectBalance('100.00 ml');
  });

  test('opens on one page of a long ledger, read by its index', async () => {
    const id = await prepareApp(async ({ add, wear }) => {
      const id = await add();
      for (let count = 0; count < 100; count++) await wear({ [id]: 1 });
      return id;
    });
    const statements = recordStatements();
    await renderApp(`/fragrances/${id}`);
    expect((await screen.findAllByTestId('ledger-row')).length).toBeLessThanOrEqual(30);
    const firstPage = statements.find(({ sql }) => sql.includes('"reversals"'))!;
    expect(queryPlan(firstPage).join()).not.toMatch(/SCAN|TEMP B-TREE FOR ORDER BY/);
  });
});
