import { fillBars, wholeTicks } from './bars';
import { periodFromKey, periodKey, type Period } from './period';

const today = '2024-03-02';
const barsOf = (period: Period, counts = {}) =>
  fillBars({ period, today, together: false }, counts);

it('has a bar for each day, the leap day and empty days included', () => {
  const bars = barsOf({ kind: 'days', count: 7 }, { '2024-02-29': 2 });
  expect(bars[0]!.start).toBe('2024-02-25');
  expect(bars.map((bar) => bar.wears)).toEqual([0, 0, 0, 0, 2, 0, 0]);
});

it.each<[Period, object, number, string, string]>([
  [{ kind: 'year', year: 2023 }, {}, 12, '2023-01-01', '2023-12-01'],
  [{ kind: 'all' }, { '2024-03-01': 1 }, 12, '2023-04-01', '2024-03-01'],
  [{ kind: 'all' }, { '2024-01-01': 1, '2021-12-01': 1 }, 28, '2021-12-01', '2024-03-01'],
])('has a bar for each month of %j', (period, counts, length, first, last) => {
  const starts = barsOf(period, counts).map((bar) => bar.start);
  expect([starts.length, starts[0], starts.at(-1)]).toEqual([length, first, last]);
});

it('marks the axis with two to four whole numbers that hold the tallest bar', () => {
  expect([0, 3, 5, 41].map(wholeTicks)).toEqual([
    [1, 2],
    [1, 2, 3],
    [2, 4, 6],
    [20, 40, 60],
  ]);
  for (let greatest = 0; greatest < 3000; greatest++) {
    const ticks = wholeTicks(greatest);
    expect([2, 3, 4]).toContain(ticks.length);
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(greatest);
  }
});

it('reads a period from a link, and anything else as all time', () => {
  const read = (key?: string) => periodKey(periodFromKey(key, today));
  expect(['7', '2023', 'all'].map(read)).toEqual(['7', '2023', 'all']);
  expect(['8', '2025', '-1', undefined].map(read)).toEqual(['all', 'all', 'all', 'all']);
});
