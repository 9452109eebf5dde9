import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { addDays, localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/time/clock';
import { changeSetting } from '@/store/settings/commands';
import { prepareApp, type TestDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';

const today = () => localTimeIn(deviceZone, Date.now()).day;
const on = (day: string) => ({ when: { day, time: '00:00' } });
const daysAgo = (days: number) => on(addDays(today(), -days));
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const section = async (title: string) => within(await screen.findByLabelText(title));
const expectWears = (count: number) =>
  waitFor(() => expect(screen.getByTestId('wear-count')).toHaveTextContent(String(count)));

async function open(prepare: (device: TestDevice) => Promise<unknown>, url = '/insights') {
  await prepareApp(prepare);
  await renderApp(url);
}

it('asks for wears while there are none', async () => {
  await open((device) => device.add());
  expect(await screen.findByText('Log wears to see insights')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log wear' })).toBeOnTheScreen();
});

it('shows the figures of each period, and opens a fragrance', async () => {
  await open(async (device) => {
    const fig = await device.add();
    const santal = await device.add({ house: 'Le Labo', name: 'Santal 33', notes: 'A gift' });
    await device.wear({ [fig]: 4 }, { ...daysAgo(2), rating: 4, occasion: 'Work' });
    await device.wear({ [fig]: 3 }, { ...daysAgo(3), rating: 5 });
    await device.wear({ [santal]: 2, [fig]: 1 }, daysAgo(40));
  });
  await expectWears(2);
  for (const text of [
    '1 more than in the 30 days before',
    '1 scent',
    '1 fewer',
    '7 sprays',
    '4 more',
    '0.70 ml',
    '0.40 ml more',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect((await section('Favorites')).getByLabelText(/^Philosykos.*4.5 stars/)).toBeOnTheScreen();
  expect((await section('Unworn')).getByText('40 days ago')).toBeOnTheScreen();
  expect((await section('Occasions')).getByText('Work')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await choose('90 days');
  await expectWears(3);
  expect(await screen.findByText('100%')).toBeOnTheScreen();
  await fireEvent.press((await section('Top five')).getByLabelText(/^Santal 33/));
  expect(await screen.findByText('A gift')).toBeOnTheScreen();
});

it('lists first tries and what was finished, and opens a combination’s wears', async () => {
  await open(async (device) => {
    const fig = await device.add({ status: 'finished', goneOn: today() });
    const moth = await device.add({ house: 'Zoologist', name: 'Moth', rating: 3.5 });
    await device.wear({ [fig]: 1 }, daysAgo(50));
    await device.wear({ [fig]: 1, [moth]: 1 }, { ...daysAgo(1), rating: 4 });
    await device.wear({ [moth]: 1, [fig]: 1 }, { ...daysAgo(0), rating: 5 });
  });
  expect((await section('First tries')).getByRole('button')).toHaveAccessibleName(
    /^Moth, .*3.5 stars$/,
  );
  expect((await section('Finished')).getByRole('button')).toHaveAccessibleName(
    /^Philosykos, .*3 wears$/,
  );
  await fireEvent.press(
    (await section('Combinations')).getByLabelText('Philosykos with Moth, 2 wears, 4.5 stars'),
  );
  expect(await screen.findAllByTestId('wear-row')).toHaveLength(2);
});

it('goes back through the years as far as the first wear', async () => {
  const lastYear = Number(today().slice(0, 4)) - 1;
  await open(async (device) => device.wear({ [await device.add()]: 1 }, on(`${lastYear}-12-31`)));
  await screen.findByTestId('wear-count');
  await choose('Year');
  await expectWears(0);
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  await fireEvent.press(screen.getByRole('button', { name: 'Previous year' }));
  await expectWears(1);
  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    `Wears per month. ${lastYear}: 1 of 12 months had a wear. The most was December ${lastYear}: 1 wear.`,
  );
});

it('gives a bar’s value to a finger and to a screen reader', async () => {
  await open(async (device) => device.wear({ [await device.add()]: 1 }, daysAgo(2)));
  const chart = await screen.findByRole('adjustable');
  expect(chart).toHaveAccessibilityValue({ text: 'Today: 0 wears' });

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 275 } });
  expect(screen.getByText(/: 1 wear$/)).toBeOnTheScreen();

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /\d.*: 0 wears$/ });
});

it('counts containers together by a switch, and says when that can’t be saved', async () => {
  await open(async (device) => {
    await device.wear({ [await device.add()]: 1 });
    await device.wear({ [await device.add({ format: 'decant' })]: 1 });
  });
  const together = await screen.findByRole('switch', { name: 'Count scents together' });
  expect((await section('Top five')).getAllByRole('button')).toHaveLength(2);

  failStatement(1, { matching: /^insert/ });
  await fireEvent.press(together);
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(together).not.toBeChecked();

  await fireEvent.press(together);
  expect(await screen.findByLabelText(/2 containers, 2 wears$/)).toBeOnTheScreen();
});

it('shows five unworn scents, then all of them', async () => {
  await open(async (device) => {
    await device.wear({ [await device.add()]: 1 });
    for (let n = 1; n <= 7; n++) await device.add({ name: `Sample ${n}` });
  });
  expect((await section('Unworn')).getAllByText('Never worn')).toHaveLength(5);
  await fireEvent.press(screen.getByRole('button', { name: 'See all 7 unworn' }));
  expect(await screen.findByText('Sample 7')).toBeOnTheScreen();
  expect(screen.getByText(/^Last 30 days/)).toBeOnTheScreen();
});

it('shows the amount used in the chosen unit', async () => {
  await open(async (device) => {
    await device.wear({ [await device.add()]: 30 });
    await changeSetting(device.store, 'volumeUnit', 'floz');
  });
  expect(await screen.findByText('0.101 fl oz')).toBeOnTheScreen();
});
