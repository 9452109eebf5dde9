import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform, Share } from 'react-native';

import { expectLogged } from '@test/console';
import { prepareApp } from '@test/device';
import { deviceFiles } from '@test/fakes/files';
import { camera } from '@test/fakes/snapshot';
import { renderApp } from '@test/render-app';
import { press } from '@test/steps';

const hidden = { includeHiddenElements: true };

async function open(period = 'all') {
  await prepareApp(async (device) => {
    await device.wear({ [await device.add({ notes: 'Secret' })]: 2 }, { notes: 'Secret' });
  });
  await renderApp(`/insights/share?period=${period}`);
}

async function layOut() {
  await fireEvent(await screen.findByTestId('easel', hidden), 'layout', { nativeEvent: {} });
}

it('shows the picture first, then hands it over at 1080 by 1350 pixels', async () => {
  await open();
  await screen.findByTestId('easel', hidden);
  expect(screen.getByRole('button', { name: 'Share picture' })).toBeDisabled();
  expect(screen.queryByText(/Secret/, hidden)).toBeNull();
  await layOut();
  await screen.findByLabelText(/^The picture to share/);
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect(camera.options).toMatchObject([{ width: 1080 / scale, height: 1350 / scale }]);
  expect(deviceFiles.shared).toEqual([]);

  await press('Share picture');
  await waitFor(() =>
    expect(deviceFiles.shared).toMatchObject([{ name: 'in-scent-all.png', mimeType: 'image/png' }]),
  );
});

it('says when the picture can’t be drawn, still shares the text, and tries again', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  camera.fails = true;
  await open();
  await layOut();
  expect(await screen.findByText('The picture couldn’t be drawn')).toBeOnTheScreen();
  expectLogged(/Failed to capture/);
  await press('Share as text');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('1. Philosykos (Diptyque): 1 wear'),
  });

  camera.fails = false;
  await press('Try again');
  await layOut();
  expect(await screen.findByLabelText(/^The picture to share/)).toBeOnTheScreen();
});

it('has nothing to share of a year without wears', async () => {
  await open('2001');
  expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
});
