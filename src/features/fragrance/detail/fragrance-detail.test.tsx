import { fireEvent, screen } from '@testing-library/react-native';

import { decant } from '@/store/fragrances/decant';
import { addCorrection } from '@/store/ledger/commands';
import { changeSetting } from '@/store/settings/commands';
import { editWear, logWear } from '@/store/wears/commands';
import { DAY, prepareApp, wearDraft } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';
import { expectBalance, fillDisk, FULL_DISK, openDetail } from '@test/fragrance-steps';
import { renderApp } from '@test/render-app';
import { press, type } from '@test/steps';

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
  expect(await screen.findByLabelText(/6 sprays, Today, −0\.60 ml, reversed$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Reverse' })).toHaveLength(1);
});

test('reversing a Set balance previews the balance without it', async () => {
  await openDetail(async ({ add, store, newId, clock }) => {
    const fragranceId = await add();
    await addCorrection(store, newId(), { fragranceId, setBalance: 8000, reason: '' });
    const day = new Date(clock.now - 2 * DAY).toISOString().slice(0, 10);
    const draft = wearDraft({ [fragranceId]: 4 }, { when: { day, time: '08:00' } });
    await logWear(store, newId(), draft, { [fragranceId]: 'keep' });
    return fragranceId;
  });
  await fireEvent.press(await screen.findByHintText('Set to 80.00 ml, −19.60 ml'));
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
  expect(queryPlan(firstPage).join()).not.toMatch(
    /SCAN (?!chain|CONSTANT)|TEMP B-TREE FOR ORDER BY/,
  );
});
