import { turnPage, weeksOf } from './calendar';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

test.each([
  [MONDAY, '2025-10-13', '2025-10-19'],
  [SUNDAY, '2025-10-19', '2025-10-25'],
  [SATURDAY, '2025-10-18', '2025-10-24'],
])('a week that starts on weekday %i runs from %s to %s', (firstWeekday, first, last) => {
  const [week, ...others] = weeksOf('2025-10-19', 'week', firstWeekday);
  expect([week![0], week![6], others]).toEqual([first, last, []]);
});

test.each([
  ['2027-02-14', 4, '2027-02-01'],
  ['2024-02-29', 5, '2024-01-29'],
  ['2026-03-31', 6, '2026-02-23'],
])('the month of %s takes %i weeks from %s', (day, count, first) => {
  const weeks = weeksOf(day, 'month', MONDAY);
  expect([weeks.length, weeks[0]![0]]).toEqual([count, first]);
});

test('turning a page lands on its last day, over short months and the new year', () => {
  expect(turnPage('2024-03-31', 'month', -1, MONDAY)).toBe('2024-02-29');
  expect(turnPage('2025-01-31', 'month', 1, MONDAY)).toBe('2025-02-28');
  expect(turnPage('2026-01-15', 'month', -1, MONDAY)).toBe('2025-12-31');
  expect(turnPage('2026-01-01', 'week', -1, MONDAY)).toBe('2025-12-28');
  expect(turnPage('2025-12-28', 'week', 1, MONDAY)).toBe('2026-01-04');
});
