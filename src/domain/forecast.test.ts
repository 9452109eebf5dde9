import { daysLeft, forecastText } from './forecast';
import { createFormatter } from './formatter';

const TODAY = '2027-01-28';
const format = createFormatter({ locale: 'en-GB', uses24HourClock: true }, 'ml');

test.each([
  [5, 'Empty within a week'],
  [8, 'Empty in about 1 week'],
  [20, 'Empty in about 3 weeks'],
  [100, 'Empty around May'],
  [360, 'Empty around Jan 2028'],
  [4400, 'Lasts about 12 years'],
  [9_000_000, 'Lasts for decades'],
])('%i days read “%s”', (days, words) => {
  expect(forecastText(days, TODAY, format)).toBe(`${words} at\u00A0this\u00A0pace`);
});

test('a sample begun last week goes by that week, and two wears tell nothing', () => {
  const sample = { balance: 60, sprayRate: 100 };
  const pace = { wears: 3, sprays: 9, firstWornDay: '2027-01-20' };
  expect(daysLeft(sample, pace, TODAY)).toBe(6);
  expect(daysLeft(sample, { ...pace, firstWornDay: '2025-01-01' }, TODAY)).toBe(60);
  expect(daysLeft(sample, { ...pace, wears: 2 }, TODAY)).toBeNull();
  expect(daysLeft({ ...sample, balance: 0 }, pace, TODAY)).toBeNull();
});
