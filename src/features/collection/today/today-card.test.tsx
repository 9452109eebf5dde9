import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addCorrection } from '@/store/ledger/commands';
import { rememberOnDevice } from '@/store/settings/device-state';
import { OFFER_KEY } from '@/store/today/today';
import { prepareApp, type TestDevice } from '@test/device';
import { failStatement, recordStatements } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';
import { press, type } from '@test/steps';

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const on = (day: string) => ({ when: { day, time: '19:00' } });
const rating = () => screen.getByRole('adjustable', { name: 'Rating' });

async function start<Result>(prepare: (device: TestDevice) => Promise<Result>, time = '09:00') {
  jest.useFakeTimers({ now: new Date(`2026-03-10T${time}:00`) });
  await prepareApp(prepare);
  await renderApp('/');
}

const wornLastWeek =
  (size = 10000) =>
  async (device: TestDevice) => {
    const id = await device.add({ size });
    await device.wear({ [id]: 4 }, on('2026-03-03'));
  };

test('two quick taps on a recent log it once, at its usual dose', async () => {
  await start(wornLastWeek());
  const recent = await screen.findByRole('button', { name: 'Log Philosykos, 4 sprays' });
  await act(() => {
    recent.props.onClick({ currentTarget: recent, target: recent });
    recent.props.onClick({ currentTarget: recent, target: recent });
  });
  expect(await screen.findByText('99.20 ml left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('4');
});

test('the dose follows the stepper and Re-spray, and Undo can be taken back', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('One more');
  await screen.findByText('99.10 ml left');
  await press('More for this wear');
  await press('Re-spray');
  await screen.findByText('99.00 ml left');
  expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('6');
  await press('4 stars', 'radio');
  await screen.findByRole('radio', { name: '4 stars', checked: true });

  await press('Undo');
  await screen.findByText('Wear removed: Philosykos');
  await screen.findByText('99.60 ml');

  await press('Put it back');
  await screen.findByText('99.00 ml left');
  expect(rating()).toHaveAccessibilityValue({ text: '4 of 5 stars' });
});

test('a second tap on a star keeps the rating, and a later one clears it', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('4 stars', 'radio');
  await screen.findByRole('radio', { name: '4 stars', checked: true });
  await press('4 stars', 'radio');
  await wait(2000);
  expect(rating()).toHaveAccessibilityValue({ text: '4 of 5 stars' });

  await press('4 stars', 'radio');
  await waitFor(() => expect(rating()).toHaveAccessibilityValue({ text: 'Not rated' }));
});

test('yesterday’s unrated wear stays beside the recents until noon', async () => {
  await start(async (device) => device.wear({ [await device.add()]: 4 }, on('2026-03-09')));
  await screen.findByText(/^Yesterday .* sprays$/);
  expect(screen.getByTestId('quick-log')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2026-03-10T11:59:30'));
  await wait(61_000);
  expect(screen.queryByText(/^Yesterday .* sprays$/)).toBeNull();
});

test('a wear that empties a container offers Mark finished, and one more spray warns', async () => {
  await start(wornLastWeek(80));
  await press(/^Log Philosykos/);
  await screen.findByText('This wear empties Philosykos.');
  await press('One more');
  await screen.findByText('This wear takes Philosykos below zero.');
  await press('Mark finished');
  await screen.findByText('Mark Philosykos finished?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Mark finished' }).at(-1)!);
  expect(await screen.findByRole('button', { name: /Bottle, Finished/ })).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByRole('button', { name: /^Log Philosykos/ })).toBeOnTheScreen();
});

test('the measured level is asked about once for a wear', async () => {
  await start(async (device) => {
    const fragranceId = await device.add();
    await device.wear({ [fragranceId]: 4 }, { when: { day: '2026-03-10', time: '00:00' } });
    await addCorrection(device.store, device.newId(), {
      fragranceId,
      reason: '',
      setBalance: 8000,
    });
  });
  await press('One more');
  await press('Change to 79.90 ml');
  await screen.findByText('79.90 ml left');
  await press('One more');
  expect(await screen.findByText('79.80 ml left')).toBeOnTheScreen();
});

test('a failed write says so and changes nothing, and the next try works', async () => {
  await start(wornLastWeek());
  await screen.findByTestId('quick-log');
  failStatement(1, { matching: /^insert/i });
  await press(/^Log Philosykos/);
  await screen.findByText(/nothing was changed/);
  await press(/^Log Philosykos/);
  await screen.findByText('99.20 ml left');

  failStatement(1, { matching: /^insert/i });
  await press('One more');
  await screen.findByText(/nothing was changed/);
  await waitFor(() => expect(screen.getByLabelText('Sprays')).toHaveDisplayValue('4'));
});

test('stars that can’t be saved go back, and the card says why', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('2 stars', 'radio');
  await wait(2000);

  failStatement(1, { matching: /^insert/i });
  await press('5 stars', 'radio');
  await screen.findByText(/nothing was changed/);
  await waitFor(() => expect(rating()).toHaveAccessibilityValue({ text: '2 of 5 stars' }));
});

test('a scent is one chip, which names its container and says why it is there', async () => {
  await start(async (device) => {
    await device.wear({ [await device.add()]: 4 }, on('2026-03-03'));
    await device.wear({ [await device.add({ format: 'decant' })]: 2 }, on('2026-03-04'));
  });
  const chip = await screen.findByTestId('quick-log');
  expect(chip).toHaveAccessibleName('Log Philosykos, Decant, 2 sprays');
  expect(chip).toHaveTextContent(/Decant · 6 days ago/);
});

test('two decants of a scent are told apart by their size', async () => {
  await start(async (device) => {
    await device.add({ format: 'decant', size: 1000 });
    await device.add({ format: 'decant', size: 500 });
  });
  expect(await screen.findByTestId('quick-log')).toHaveTextContent(/Decant 5 ml · Never worn/);
});

test('an offer with nothing in it says why, and a tag can be pinned and unpinned', async () => {
  await start(async (device) => {
    await device.add({ tags: ['trip'] });
    await device.add({ name: 'Tam Dao' });
  });
  await press('Offer me…');
  await press('In season', 'radio');
  await screen.findByText(/^Nothing on your shelf was worn within 21 days/);

  await press('Offer me…');
  await press('Pin a tag', 'radio');
  await press('trip', 'checkbox');
  expect(await screen.findByTestId('quick-log')).toHaveTextContent(/Philosykos/);

  await press('Offer me…');
  await press('Change');
  await press('trip', 'checkbox');
  await waitFor(() => expect(screen.getAllByTestId('quick-log')).toHaveLength(2));
});

test('a pinned tag that nothing has any more can still be unpinned', async () => {
  await start(async (device) => {
    await device.add();
    await rememberOnDevice(device.store, OFFER_KEY, { kind: 'tag', tag: 'trip' });
  });
  await screen.findByText(/^Nothing with liquid in it has the tag/);
  await press('Offer me…');
  await press('Change');
  await screen.findByText(/^Nothing has this tag any more/);
  expect(screen.queryByText('No tag has those letters.')).toBeNull();
  await press('trip', 'checkbox');
  expect(await screen.findByTestId('quick-log')).toBeOnTheScreen();
});

describe('the note', () => {
  const wornToday = async (device: TestDevice) => device.wear({ [await device.add()]: 4 });
  const writesOf = (statements: { sql: string; params: unknown }[], table: string) =>
    statements.filter(({ sql }) => new RegExp(`^insert into "?${table}\\b`, 'i').test(sql));

  test('is saved at a pause, keeps its last space, and adds nothing to the ledger', async () => {
    await start(wornToday);
    await screen.findByLabelText('Note');
    const statements = recordStatements();
    for (const text of ['F', 'Fi', 'Fig ']) await type('Note', text);
    await wait(1000);
    expect(writesOf(statements, 'wears')).toHaveLength(1);
    expect(JSON.stringify(writesOf(statements, 'wears')[0].params)).toContain('Fig');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fig ', { normalizer: String });

    await press('4 stars', 'radio');
    await press('Occasion');
    await press('Work', 'radio');
    await screen.findByRole('button', { name: 'Occasion, Work' });
    expect(writesOf(statements, 'ledger_entries')).toEqual([]);
  });

  test('is part of the wear that Undo takes, however soon', async () => {
    await start(wornToday);
    await type('Note', 'Greener today');
    await press('Undo');
    await press('Put it back');
    await wait(1000);
    await press('More for this wear');
    await press('Edit');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Greener today');
  });

  test('stays on the card when its save fails, and outlasts a search', async () => {
    await start(wornToday);
    await screen.findByLabelText('Note');
    const tooLong = 'Fig leaf. '.repeat(201);
    await type('Note', tooLong);
    await screen.findByText(/^Your note isn’t saved yet.*2,000/);

    await type('Search', 'fig');
    await type('Search', '');
    expect((await screen.findByLabelText('Note')).props.value).toBe(tooLong);

    failStatement(1, { matching: /^insert/i });
    await type('Note', 'Fig leaf');
    await screen.findByText(/^Your note isn’t saved yet.*nothing was changed/);
    await press('More for this wear');
    await press('Edit');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Fig leaf');
  });

  test('is saved without a pause when the app is left', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await start(wornToday);
    await type('Note', 'Fig');
    const statements = recordStatements();
    await act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('background');
    });
    await wait(50);
    expect(JSON.stringify(writesOf(statements, 'wears'))).toContain('Fig');
  });

  test('follows the full form', async () => {
    await start(wornToday);
    await type('Note', 'Fig');
    await press('More for this wear');
    await press('Edit');
    await type('Notes', 'Fig and cedar');
    await press('Save');
    await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fig and cedar'));
  });
});

test('a wear after midnight can count for the evening before, until four', async () => {
  await start(wornLastWeek(), '00:40');
  await press(/^Log Philosykos/);
  await screen.findByText('Still Monday night?');
  await press('Count for yesterday');
  await screen.findByText('Philosykos counts for Monday');
  expect(screen.getByText(/^Yesterday (23:59|11:59\sPM)/)).toBeOnTheScreen();
  expect(screen.getByTestId('quick-log')).toBeOnTheScreen();

  await press('Undo');
  await screen.findByText(/^Today (0?0|12):40/);
  expect(screen.getByText('99.20 ml left')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2026-03-10T03:59:30'));
  await wait(61_000);
  expect(screen.queryByText('Count for yesterday')).toBeNull();
});

test('midnight waits for an open sheet, and what was typed in it is saved', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('Hours');
  await press('Other', 'radio');
  await fireEvent.changeText(await screen.findByLabelText('Longevity (hours)'), '7.5');

  jest.setSystemTime(new Date('2026-03-10T23:59:30'));
  await wait(61_000);
  await press('Done');

  await screen.findByText(/^Yesterday /);
  expect(await screen.findByRole('button', { name: 'Hours, 7.5 h' })).toBeOnTheScreen();
});

test('Put it back outlasts a search', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('Undo');
  await screen.findByText('Wear removed: Philosykos');
  await type('Search', 'fig');
  await type('Search', '');
  await press('Put it back');
  expect(await screen.findByText('99.20 ml left')).toBeOnTheScreen();
});

test('a wear stays open past midnight while it is written about, and then makes way', async () => {
  await start(wornLastWeek(), '23:58');
  await press(/^Log Philosykos/);
  await press('4 stars', 'radio');
  await type('Note', 'Fig');
  await wait(4 * 60_000);
  await screen.findByText(/^Yesterday (23:58|11:58\sPM)/);
  await type('Note', 'Fig and cedar');
  await wait(1000);
  await wait(4 * 60_000);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fig and cedar');

  await wait(6 * 60_000);
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.getByTestId('quick-log')).toHaveTextContent(/Yesterday/);
});

test('the spot of a press is covered for a moment, in a sheet’s own window too', async () => {
  await start(wornLastWeek());
  const find = await screen.findByRole('button', { name: 'Find…' });
  await fireEvent(find, 'touchEndCapture', { nativeEvent: { pageX: 300, pageY: 200 } });
  await fireEvent.press(find);

  const shields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });
  expect(shields()).toHaveLength(2);
  for (const shield of shields()) expect(shield).toHaveStyle({ left: 272, top: 172, width: 56 });
  await wait(350);
  expect(shields()).toHaveLength(0);
});
