import { correctionForm, readAdjustment } from './correction-schema';

test.each([
  [null, '80', { setBalance: 8000 }],
  [null, '0', { setBalance: 0 }],
  [null, '-5', { change: -500 }],
  [null, ' + 7,5 ', { change: 750 }],
  ['add', '.7', { change: 70 }],
  ['add', '−0.4', { change: -40 }],
  ['remove', '5', { change: -500 }],
  ['remove', '-5', { change: -500 }],
  ['remove', '+5', { change: 500 }],
  ['set', '+5', { setBalance: 500 }],
] as const)('with %s picked, "%s" is %j', (picked, typed, adjustment) => {
  expect(readAdjustment(picked, typed).data).toEqual(adjustment);
});

test.each([
  [null, ' ', 'Enter the amount.'],
  ['add', '0', 'Enter more than 0 ml.'],
  ['remove', '--5', 'Enter a number, such as 7.5.'],
  ['remove', '0.005', 'Use 2 decimals at most.'],
  ['set', '-5', 'A balance can’t be set below 0. To take some out, choose Remove.'],
  ['set', '1000.01', 'The amount can be 1,000 ml at most.'],
  ['set', '1.000', '1.000 could mean 1 or 1000. Type one of those.'],
] as const)('with %s picked, "%s" is refused', (picked, typed, message) => {
  expect(readAdjustment(picked, typed).error?.issues[0]?.message).toBe(message);
});

test.each([
  ['set', '1.5', { size: 50, balance: 50 }, true],
  ['set', '1.51', { size: 50, balance: 50 }, false],
  ['add', '1.01', { size: 50, balance: 50 }, false],
  ['remove', '1', { size: 50, balance: 50_000 }, true],
  ['set', '500', { size: null, balance: 0 }, true],
] as const)('%s %s with %j fits: %s', (picked, amount, container, fits) => {
  const { error } = correctionForm(container).safeParse({ picked, amount, reason: '' });
  expect(error?.issues[0]?.message).toEqual(
    fits ? undefined : expect.stringContaining('edit its size'),
  );
});
