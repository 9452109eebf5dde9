import { deduction, fillFraction, stockState } from './amounts';

test.each([
  [3, 75, -23],
  [1, 145, -15],
  [10, 100, -100],
  [1, 14, -1],
])('%d sprays at %d thousandths take %d hundredths', (sprays, rate, expected) => {
  expect(deduction(sprays, rate)).toBe(expected);
});

test.each([
  [{ balance: -40, capacity: 0, tracked: false }, 'untracked', null],
  [{ balance: -40, capacity: 200, tracked: true }, 'negative', 0],
  [{ balance: 0, capacity: 0, tracked: true }, 'empty', null],
  [{ balance: 30, capacity: 200, tracked: true }, 'low', 0.15],
  [{ balance: 31, capacity: 200, tracked: true }, 'fine', 0.155],
  [{ balance: 300, capacity: 200, tracked: true }, 'fine', 1],
])('%j is %s, filled to %s', (stock, state, fraction) => {
  expect([stockState(stock), fillFraction(stock)]).toEqual([state, fraction]);
});
