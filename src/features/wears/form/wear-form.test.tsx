import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/time/clock';
import { changeSprayRate } from '@/store/fragrances/commands';
import { addCorrection, reverseEntry } from '@/store/ledger/commands';
import { DAY, prepareApp, type TestDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { expectConsistent } from '@test/invariants';
import { renderApp } from '@test/render-app';
import { press, sheetGone, type } from '@test/steps';
import { expectWears, pick } from '@test/wear-steps';

const MOLECULE = {
  house: 'Escentric Molecules',
  name: 'Molecule 01',
  format: 'decant',
  size: 1000,
  sprayRate: 75,
} as const;

const dayAgo = (days: number) => localTimeIn(deviceZone, Date.now() - days * DAY).day;

async function quit() {
  await screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** What the database holds once the app has been closed. */
async function stored() {
  await quit();
  const data = await prepareApp((device) => device.data());
  expectConsistent(data);
  return data;
}

async function measured(device: TestDevice, fragranceId: string, setBalance: number) {
  await addCorrection(device.store, device.newId(), { fragranceId, setBalance, reason: '' });
}

test('a bottle is added, a layered wear is logged, and after a restart the balances stand', async () => {
  await prepareApp((device) => device.add(MOLECULE));
  await renderApp('/fragrances/new');
  await type('House', 'Diptyque');
  await type('Name', 'Philosykos');
  await type('Size (ml)', '100');
  await press('Save');

  await press('Log wear');
  await type('Sprays', '4');
  await pick('Escentric', 'Add layer');
  await screen.findByText('−0.40 ml, 99.60 ml left');
  await screen.findByText('−0.23 ml, 9.77 ml left');
  await press('Save');
  await sheetGone('Log wear');

  await quit();
  await renderApp('/');
  await screen.findByRole('button', { name: /^Diptyque, Philosykos.*99\.60 ml/ });
  await screen.findByRole('button', { name: /^Escentric Molecules, Molecule 01.*9\.77 ml/ });
});

test('every field is saved once, however often Save is tapped, at the moment of saving', async () => {
  const id = await prepareApp((device) => device.add());
  await renderApp(`/wears/new?fragranceId=${id}`);
  await press('Evening', 'radio');
  await press('Other', 'radio');
  await type('Longevity (hours)', 'long');
  await press('Done');
  await screen.findByText('Enter a number, such as 7.5.');
  await type('Longevity (hours)', '7,5');
  await press('Done');
  await sheetGone('How long did it last?');
  await fireEvent(screen.getByRole('adjustable', { name: 'Rating' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await type('Notes', ' Green fig ');
  await act(() => jest.advanceTimersByTimeAsync(600_000));

  const savedAt = Date.now();
  const save = screen.getByRole('button', { name: 'Save' });
  const tap = { nativeEvent: {}, currentTarget: 1, target: 1 };
  await act(() => [1, 2].forEach(() => save.props.onClick(tap)));
  await expectWears('Philosykos');

  const { wears } = await stored();
  expect(wears).toMatchObject([
    { occasion: 'Evening', rating: 1, longevityHours: 7.5, notes: 'Green fig' },
  ]);
  expect(wears[0]!.wornAt).toBeGreaterThanOrEqual(savedAt);
});

test('the usual dose is offered, but never over one that was typed', async () => {
  await prepareApp(async (device) => {
    await device.wear({ [await device.add()]: 6, [await device.add(MOLECULE)]: 2 });
  });
  await renderApp('/wears/new');
  await pick('Diptyque');
  expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('6');
  await type('Sprays', '9');
  await pick('Escentric', /^Change fragrance/);
  expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('9');
});

test('the picker tells containers apart, and leaves out those already in the wear', async () => {
  await prepareApp(async (device) => {
    await device.add();
    await device.add({ format: 'decant', size: 1000 });
  });
  await renderApp('/wears/new');
  await pick('Diptyque, Philosykos, EDP, Decant');
  await press('Add layer');
  expect(await screen.findByTestId('picker-row')).toHaveAccessibleName(/Bottle, Owned, 100\.00 ml/);
  await type('Search', 'oud');
  await screen.findByText('No match');
});

test('with an empty collection the picker leads to adding a fragrance', async () => {
  await renderApp('/wears/new');
  await press('Choose a fragrance');
  await screen.findByText('No fragrances yet');
  await press('Add fragrance');
  await screen.findByRole('heading', { name: 'New fragrance' });
});

test('each invalid field says why and keeps its text, until it is mended', async () => {
  await prepareApp((device) => device.add());
  await renderApp('/wears/new');
  await type('Sprays', '51');
  await type('Notes', 'x'.repeat(2001));
  await press('Save');
  await screen.findByText('Choose a fragrance.');
  await screen.findByText('Sprays must be from 1 to 50.');
  await screen.findByText('Notes can have 2,000 characters at most.');
  expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('51');

  await pick('Diptyque');
  await type('Sprays', '5');
  await type('Notes', '');
  await waitFor(() =>
    expect(screen.queryByText(/^Choose a fragrance\.|must be|at most/)).toBeNull(),
  );
});

test('a full disk changes nothing and keeps the form, and Save works again afterwards', async () => {
  const id = await prepareApp((device) => device.add());
  await renderApp(`/wears/new?fragranceId=${id}`);
  await type('Notes', 'Rain');
  failStatement(1, { matching: /insert into "?ledger_entries/i });
  await press('Save');
  await screen.findByText(/storage is full, so nothing was changed/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain');

  await press('Save');
  await expectWears('Philosykos');
  const { wears, entries } = await stored();
  expect([wears.length, entries.length]).toEqual([1, 2]);
});

test('leaving a changed form asks first', async () => {
  await renderApp('/wears');
  await press('Log wear');
  await type('Notes', 'Rain');
  await press('Cancel');
  await press('Keep editing');
  await sheetGone('Discard changes?');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain');
  await press('Cancel');
  await press('Discard');
  await screen.findByText('No wears logged');
});

test('a wear that goes below zero warns, and a correction keeps the draft', async () => {
  const id = await prepareApp((device) => device.add({ initialAmount: 20 }));
  await renderApp(`/wears/new?fragranceId=${id}`);
  await type('Notes', 'Rain');
  await screen.findByText('This wear takes Philosykos below zero.');
  await press('Add correction');
  await press('Set balance', 'radio');
  await type('New balance (ml)', '0.3');
  await fireEvent(screen.getByLabelText('New balance (ml)'), 'submitEditing');
  await screen.findByText('This wear empties Philosykos.');
  await press('Mark finished');
  await screen.findByText(/Saving marks Philosykos as finished/);
  await press('Keep as owned');
  await press('Mark finished');
  await expect(screen.findByText(/Bottle · Finished/, {}, { timeout: 500 })).rejects.toThrow();
  await press('Save');
  await expectWears('Philosykos');
  expect(await stored()).toMatchObject({
    wears: [{ notes: 'Rain' }],
    fragrances: [{ status: 'finished' }],
  });
});

test('an edit shows kept amounts and a reversed layer, and keeps a removed occasion', async () => {
  const id = await prepareApp(async (device) => {
    const [bottle, decant] = [await device.add(), await device.add(MOLECULE)];
    const wear = await device.wear({ [bottle]: 4, [decant]: 2 }, { occasion: 'Opera' });
    const { entries } = await device.data();
    await reverseEntry(device.store, entries.find((entry) => entry.sprays === 2)!.id);
    await changeSprayRate(device.store, bottle, 150);
    return wear;
  });
  await renderApp(`/wears/${id}/edit`);
  await screen.findByText('−0.40 ml, 99.60 ml left');
  await screen.findByText('Deduction reversed, 10.00 ml left');
  await fireEvent.changeText((await screen.findAllByLabelText('Sprays'))[0]!, '6');
  await screen.findByText('−0.60 ml, 99.40 ml left');
  await press('Work', 'radio');
  await press('Opera', 'radio');
  await press('Remove Molecule 01');
  await press('Save');
  await expectWears('Philosykos');
  expect((await stored()).wears).toMatchObject([{ occasion: 'Opera', layers: [{ sprays: 6 }] }]);
});

test('each measured layer gets its question, and backing out of one writes nothing', async () => {
  await prepareApp(async (device) => {
    await measured(device, await device.add(), 8000);
    await measured(device, await device.add(MOLECULE), 500);
  });
  await renderApp(`/wears/new?day=${dayAgo(3)}`);
  await pick('Diptyque');
  await pick('Escentric', 'Add layer');
  await press('Save');
  await press(/^Keep [\d.]+ ml \(measured/);
  await screen.findByText('Keep the measured level?');
  await press('Close');
  await sheetGone('Keep the measured level?');

  await press('Save');
  // The questions come in no set order.
  const answer = /^Keep 80\.00 ml|^Change to 4\.77 ml/;
  await press(answer);
  await press(answer);
  await expectWears('Philosykos and Molecule 01');
  await press('Collection', 'tab');
  await screen.findByRole('button', { name: /^Diptyque, Philosykos.*80\.00 ml/ });
  await screen.findByRole('button', { name: /^Escentric Molecules.*4\.77 ml/ });
});

test.each(['day=2999-01-01', 'day=2026-02-30', 'fragranceId=gone'])(
  'a link with %s opens a plain form for now',
  async (query) => {
    await renderApp(`/wears/new?${query}`);
    await screen.findByRole('button', { name: 'Choose a fragrance' });
    expect(screen.getByText(/^Today, /, { includeHiddenElements: true })).toBeTruthy();
  },
);
