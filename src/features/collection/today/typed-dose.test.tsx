import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { prepareApp } from '@test/device';
import { renderApp } from '@test/render-app';
import { press, type } from '@test/steps';

// Or the listeners of an earlier test's app would be called too.
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

function leaveApp() {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') listener('background');
  }
}

// On a phone none of these blurs the field.
test.each([
  ['Another takes the field away', () => press('Log another wear')],
  ['a button that leaves the field in place is tapped', () => press('4 stars', 'radio')],
  ['the keyboard is hidden', () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}))],
  ['the app is left', () => act(leaveApp)],
])('a typed dose is saved when %s', async (_, finish) => {
  await prepareApp(async (device) => {
    await device.wear({ [await device.add()]: 4 });
  });
  await renderApp('/');
  await fireEvent(await screen.findByLabelText('Sprays'), 'focus');
  await type('Sprays', '9');
  await finish();
  expect(await screen.findByText('99.10 ml')).toBeOnTheScreen();
});
