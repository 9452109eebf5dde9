import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCorrection } from '@/store/ledger/commands';
import { prepareApp, type TestDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const on = (day: string) => ({ when: { day, time: '19:00' } });
const rating = () => screen.getByRole('adjustable', { name: 'Rating' });

async function start<Result>(prepare: (device: TestDevice) => Promise<Result>) {
  jest.useFakeTimers({ now: new Date('2026-03-10T09:00:00') });
  await prepareApp(prepare);
  await renderApp('/');
}

const wornLastWeek =
  (initialAmount: number | null = null) =>
  async (device: TestDevice) => {
    const id = await device.add({ initialAmount });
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
  await screen.findByText(/^Yesterday · /);
  expect(screen.getByTestId('quick-log')).toBeOnTheScreen();

  jest.setSystemTime(new Date('2026-03-10T11:59:30'));
  await wait(61_000);
  expect(screen.queryByText(/^Yesterday · /)).toBeNull();
});

test('a wear that empties a container offers Mark finished, and one more spray warns', async () => {
  await start(wornLastWeek(80));
  await press(/^Log Philosykos/);
  await screen.findByText('This wear empties Philosykos.');
  await press('One more');
  await screen.findByText('This wear takes Philosykos below zero.');
  await press('Mark finished');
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

test('a bottle and its decant are told apart', async () => {
  await start(async (device) => {
    await device.wear({ [await device.add()]: 4 }, on('2026-03-03'));
    await device.wear({ [await device.add({ format: 'decant' })]: 2 }, on('2026-03-04'));
  });
  await screen.findByRole('button', { name: 'Log Philosykos, Decant, 2 sprays' });
  expect(
    screen.getByRole('button', { name: 'Log Philosykos, Bottle, 4 sprays' }),
  ).toBeOnTheScreen();
});

test('midnight waits for an open sheet, and what was typed in it is saved', async () => {
  await start(wornLastWeek());
  await press(/^Log Philosykos/);
  await press('Other', 'radio');
  await fireEvent.changeText(await screen.findByLabelText('Longevity (hours)'), '7.5');

  jest.setSystemTime(new Date('2026-03-10T23:59:30'));
  await wait(61_000);
  await press('Done');

  await press(/^Philosykos, Yesterday/);
  expect(await screen.findByRole('radio', { name: 'Other, 7.5 h' })).toBeOnTheScreen();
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
