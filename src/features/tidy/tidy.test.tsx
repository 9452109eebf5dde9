import { prepareApp } from '@test/device';
import { expectBalance, fillDisk, FULL_DISK, openDetail } from '@test/fragrance-steps';
import { renderApp } from '@test/render-app';
import { press, type } from '@test/steps';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { addCorrection } from '@/store/ledger/commands';

test('a pinned tag and an active filter follow a rename, and its Undo', async () => {
  await prepareApp(async (device) => {
    await device.add({ tags: ['office'] });
    await device.add({ name: 'Tam Dao' });
  });
  await renderApp('/');
  await press('Offer me…');
  await press('Pin a tag', 'radio');
  await press('office', 'checkbox');
  await press('Filter');
  await press('office', 'checkbox');
  await press('Close');

  async function inTidyUp(steps: () => Promise<unknown>, tag: string) {
    await act(async () => router.push('/settings/tidy'));
    await steps();
    await act(async () => router.back());
    await screen.findByRole('button', { name: new RegExp(`^Remove.*${tag}`) });
    await waitFor(() => expect(screen.getAllByTestId('fragrance-row')).toHaveLength(1));
  }
  await inTidyUp(async () => {
    await press('Tags', 'radio');
    await press('Rename office, 1 fragrance');
    await type('Tag', 'work');
    await screen.findByText('1 fragrance will have the tag “work”.');
    await press('Rename');
    await screen.findByText('Renamed “office” to “work”.');
  }, 'work');
  await inTidyUp(async () => {
    await press('Undo');
    await waitFor(() => expect(screen.queryByText(/^Renamed/)).toBeNull());
  }, 'office');
  await press(/^Remove.*office/);
  expect(await screen.findByTestId('quick-log')).toHaveTextContent(/Philosykos/);
});

test('a rename that fails keeps what was typed', async () => {
  await prepareApp((device) => device.add());
  await renderApp('/settings/tidy');
  await press('Rename Diptyque, 1 fragrance');
  await type('House', 'Diptyque Paris');
  await screen.findByText(/will have the house/);
  fillDisk();
  await press('Rename');
  expect(await screen.findByText(FULL_DISK)).toBeOnTheScreen();
  expect(screen.getByLabelText('House')).toHaveDisplayValue('Diptyque Paris');
});

test('the possible-duplicate notice leads to a merge, which shows what is not kept', async () => {
  await openDetail(async ({ add, wear, store, newId }) => {
    const kept = await add();
    const twin = await add({ size: 5000 });
    await wear({ [twin]: 5 });
    await addCorrection(store, newId(), { fragranceId: kept, reason: '', setBalance: 8000 });
    return twin;
  });
  await press('Edit');
  await press('Merge the two…');
  expect(await screen.findByText('Size: 50 ml (100 ml stays)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance that stays, from 80.00 to 80.00 ml')).toBeOnTheScreen();
  await press(/^Keep measured levels/, 'switch');
  expect(screen.getByLabelText('Balance that stays, from 80.00 to 79.50 ml')).toBeOnTheScreen();
  await press('Merge');
  await press('Done');
  await expectBalance('79.50 ml');
});

test('the selection goes to the share sheet as it was shown', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await prepareApp(async ({ add, wear }) => {
    await wear({ [await add({ format: 'sample', size: 100, notes: 'Secret' })]: 11 });
    await add({ name: 'Tam Dao', status: 'sold' });
  });
  await renderApp('/');
  await press('Select');
  await press('Select all');
  await screen.findByText('2 selected');
  await press('Share list');
  const lines = [
    'Diptyque – Philosykos (EDP, Sample): 0.00 ml left of 1 ml',
    'Diptyque – Tam Dao (EDP, Bottle): sold',
  ];
  for (const line of lines) await screen.findByText(line);
  await press('Share');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: lines.join('\n') }));
});
