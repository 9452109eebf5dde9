import { expectLogged } from '@test/console';
import { prepareApp } from '@test/device';
import { renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform, Share } from 'react-native';

import * as appInfo from '@/platform/app-info';
import { reportError } from '@/platform/errors';

const TEXT = 'Terre d’Hermès & <b>100%</b>\nshows twice';
const SUBJECT = 'Fragrance Wear Log feedback';

const field = () => screen.getByLabelText('Your feedback');
const preview = () => screen.getByTestId('feedback-preview').props.children;
const send = () => fireEvent.press(screen.getByRole('button', { name: 'Send' }));

async function write(text = TEXT) {
  await renderApp('/settings/feedback');
  await fireEvent.changeText(await screen.findByLabelText('Your feedback'), text);
}

beforeEach(() => jest.mocked(composeAsync).mockClear());

test('by default only the text is sent, to nobody in particular', async () => {
  await write();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
  expect(preview()).toBe(TEXT);
  await send();
  expect(composeAsync).toHaveBeenCalledWith({ recipients: [], subject: SUBJECT, body: TEXT });
  // Android's "sent" may hide a cancel.
  expect(field()).toHaveDisplayValue(Platform.OS === 'ios' ? '' : /shows twice/);
});

test('what is ticked is added, and the mail equals the preview', async () => {
  jest.spyOn(appInfo, 'appVersion').mockReturnValue('1.2.3');
  jest.spyOn(appInfo, 'deviceModel').mockReturnValue('Phone 9');
  jest.spyOn(appInfo, 'feedbackRecipient').mockReturnValue('team@example.org');
  await prepareApp(({ add }) => add());
  await write();
  for (const box of screen.getAllByRole('checkbox')) await fireEvent.press(box);
  await screen.findByText(/Fragrances: 1/);
  const body = preview();
  expect(body).toBe(
    `${TEXT}\n\nApp version: 1.2.3\nDevice model: Phone 9\nFragrances: 1\nWears: 0`,
  );
  await send();
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['team@example.org'],
    subject: SUBJECT,
    body,
  });
});

test.each([
  ['a cancel', async () => ({ status: 'cancelled' }), /Nothing was sent/, undefined],
  [
    'a failure',
    () => Promise.reject(new Error('No composer')),
    /couldn’t be opened or sent/,
    /No composer/,
  ],
])('%s keeps the text', async (_, answer, message, logged) => {
  if (logged) expectLogged(logged);
  jest.mocked(composeAsync).mockImplementationOnce(answer);
  await write('Lovely');
  await send();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('Lovely');
});

test('without a mail account the share sheet gets the same text', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await write();
  await send();
  expect(share.mock.calls[0][0].message).toBe(preview());
  expect(composeAsync).not.toHaveBeenCalled();
});

test.each([
  [' ', 'Write your feedback first.'],
  ['x'.repeat(2001), 'Feedback can have 2,000 characters at most.'],
])('text outside the limits is refused beside the field (%#)', async (text, message) => {
  await write(text);
  await send();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(composeAsync).not.toHaveBeenCalled();
});

test('the last error is added only when ticked, and without the person’s text', async () => {
  expectLogged(/Aventus/);
  reportError(new Error('params: Aventus', { cause: new Error('Error code 10: disk I/O error') }));
  await write('It failed');
  expect(preview()).toBe('It failed');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Include the last error' }));
  expect(preview()).toBe('It failed\n\nLast error: Error: disk I/O error');
});
