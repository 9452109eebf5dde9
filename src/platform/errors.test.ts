import { RuleError } from '@/domain/rule-error';

import { describeFailure, lastErrorLine, reportError } from './errors';

const wrapped = (cause) =>
  new Error('Failed query: insert into "fragrances"\nparams: Secret, quota', { cause });

test.each([
  ['iOS and the web', 'Error code 13: database or disk is full'],
  ['Android', 'Call to function rejected.\n→ Caused by: Error code \r: database or disk is full'],
  ['Chromium', 'No space available for this operation'],
])('a full disk is named as %s reports it', (_, message) => {
  expect(describeFailure(wrapped(new Error(message)))).toMatch(/^This device’s storage is full/);
});

test('any other failure says nothing of space, and shows its cause', () => {
  const cause = new Error('Error code 19: UNIQUE constraint failed: fragrances.id');
  expect(describeFailure(wrapped(cause))).toBe(
    'The change couldn’t be saved, so nothing was changed. Try again.\nDetail: Error: UNIQUE constraint failed',
  );
  expect(lastErrorLine()).toBe('Error: UNIQUE constraint failed');
});

test('a rule’s refusal is shown as it is, and is no error to report', () => {
  reportError('earlier');
  expect(describeFailure(new RuleError('Give it a name.'))).toBe('Give it a name.');
  expect(lastErrorLine()).toBe('Error');
});

test.each([
  [new TypeError('Cannot read "Secret" of\n    at Secret:2024:19'), /^TypeError at \d+:\d+$/],
  [{ code: 'ERR_UNABLE_TO_READ', message: 'file:///Secret.csv' }, /^ERR_UNABLE_TO_READ$/],
  [{ name: 'Secret', code: 'Secret', message: 'Secret' }, /^Error$/],
  [undefined, /^Error$/],
])('the technical line holds none of the person’s text (%#)', (error, line) => {
  expect(reportError(error)).toMatch(line);
  expect(reportError(error)).not.toContain('2024');
});

test('only a development build logs the whole error', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = wrapped(new Error('no such table: wears'));
  reportError(error);
  expect(log).not.toHaveBeenCalled();
  jest.replaceProperty(globalThis, '__DEV__', true);
  reportError(error);
  expect(log).toHaveBeenCalledWith(error);
  jest.restoreAllMocks();
});
