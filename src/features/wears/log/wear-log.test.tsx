import { fireEvent, screen } from '@testing-library/react-native';

import { localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/time/clock';
import { addCorrection } from '@/store/ledger/commands';
import { DAY, prepareApp } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { renderApp } from '@test/render-app';
import { press, sheetGone, type } from '@test/steps';
import { expectWears, pick } from '@test/wear-steps';

const LAYERED = 'Philosykos and Terre d’Hermès';
const ALL = [LAYERED, 'Terre d’Hermès', 'Philosykos'];

const ago = (days: number) => ({
  day: localTimeIn(deviceZone, Date.now() - days * DAY).day,
  time: '08:10',
});

function prepareLog() {
  return prepareApp(async (device) => {
    const fig = await device.add();
    const terre = await device.add({ house: 'Hermès', name: 'Terre d’Hermès' });
    await device.wear({ [fig]: 3 }, { when: ago(9), occasion: 'Opera', rating: 2 });
    await device.wear({ [terre]: 5 }, { when: ago(2), notes: 'Flinty in the rain' });
    const layered = await device.wear(
      { [fig]: 4, [terre]: 2 },
      { when: ago(2), occasion: 'Work', rating: 4, longevityHours: 7.5, notes: 'Greener' },
    );
    return { fig, layered };
  });
}

test('a row is spoken as one phrase, and days without a wear offer to add one', async () => {
  await prepareLog();
  await renderApp('/wears');
  await expectWears(...ALL);
  expect(screen.getByRole('button', { name: new RegExp(`^${LAYERED}`) })).toHaveAccessibleName(
    /, 8:10( AM)?, 6 sprays, Work, 4 stars, Greener$/,
  );
  expect(screen.getAllByTestId('wear-day')).toHaveLength(2);
  expect(screen.getAllByText('Nothing logged')).toHaveLength(2);
  expect(screen.getByText('Nothing logged for 6 days')).toBeOnTheScreen();
});

test('search covers names and notes, and a search without a match has a way out', async () => {
  await prepareLog();
  await renderApp('/wears');
  await type('Search', 'hermes');
  await expectWears(LAYERED, 'Terre d’Hermès');
  expect(screen.queryByText(/Nothing logged/)).toBeNull();
  await type('Search', 'RAIN');
  await expectWears('Terre d’Hermès');
  await type('Search', '%');
  await screen.findByText('No matching wears');
  await press('Show all wears');
  await expectWears(...ALL);
});

test('filters combine, show as chips, and come off one by one', async () => {
  await prepareLog();
  await renderApp('/wears');
  await press('Filter');
  await press('Opera', 'checkbox');
  await press('Work', 'checkbox');
  await press('3+', 'radio');
  await pick('Diptyque');
  await press('Done');
  await sheetGone('Filter');
  await expectWears(LAYERED);

  await press('Remove 3+ stars');
  await expectWears(LAYERED, 'Philosykos');
  await press('Remove Work');
  await expectWears('Philosykos');
  await press('Clear all');
  await expectWears(...ALL);
});

test('a link opens the log of one fragrance', async () => {
  const { fig } = await prepareLog();
  await renderApp(`/wears?fragranceId=${fig}`);
  await expectWears(LAYERED, 'Philosykos');
  await press('Remove Philosykos · Bottle');
  await expectWears(...ALL);
});

test('a detail shows the whole wear and leads to its fragrances', async () => {
  const { layered } = await prepareLog();
  await renderApp(`/wears/${layered}`);
  await screen.findByRole('heading', { name: 'Philosykos + Terre d’Hermès' });
  for (const text of ['Work', '7.5 h', 'Greener']) expect(screen.getByText(text)).toBeOnTheScreen();
  await press('Diptyque, Philosykos, Bottle, 4 sprays, −0.40 ml, 99.30 ml left');
  expect(await screen.findByTestId('balance')).toHaveTextContent('99.30 ml');
});

test('Wear again repeats the layers and occasion today, without the rating or notes', async () => {
  await prepareLog();
  await renderApp('/wears');
  await press(new RegExp(`^${LAYERED}`));
  await press('Wear again');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  await press('Save');
  await sheetGone('Log wear');
  await press('Back');
  await screen.findByRole('button', { name: new RegExp(`^${LAYERED}, Today, .*6 sprays, Work$`) });
});

test('a delete that fails says so, and one that works leaves the log', async () => {
  await prepareLog();
  await renderApp('/wears');
  await press(new RegExp(`^${LAYERED}`));
  await press('Delete wear');
  failStatement(1, { matching: /tombstones/ });
  await press('Delete');
  await screen.findByText(/storage is full/);
  await press('Delete');
  await expectWears('Terre d’Hermès', 'Philosykos');
});

test('deleting a wear from before a measurement asks about the level', async () => {
  await prepareApp(async (device) => {
    const fragranceId = await device.add();
    await device.wear({ [fragranceId]: 4 });
    await addCorrection(device.store, device.newId(), {
      fragranceId,
      setBalance: 8000,
      reason: '',
    });
  });
  await renderApp('/wears');
  await fireEvent.press(await screen.findByTestId('wear-row'));
  await press('Delete wear');
  await press('Delete');
  await screen.findByRole('button', { name: 'Change to 80.40 ml' });
  await press(/^Keep 80\.00 ml/);
  await screen.findByText('No wears logged');
});

test.each(['/wears/gone', '/wears/gone/edit', '/wears/new?again=gone'])(
  '%s says that the wear is gone',
  async (url) => {
    await renderApp(url);
    await screen.findByText('Wear not found');
    await press('Go to Wear Log');
    await screen.findByText('No wears logged');
  },
);
