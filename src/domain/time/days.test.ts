import { parseInstant } from './instants';
import { addDays, instantAtOffset, isDay, mendedDay } from './days';

const UTC = { offsetAt: () => 0, instantAt: (day, time) => instantAtOffset({ day, time }, 0) };

test('the tests’ Date is as lenient as a phone’s', () => {
  expect(new Date('2025-13-01').toISOString()).toBe('2026-01-01T00:00:00.000Z');
  expect(Date.parse('2025-01-01T25:61:00+01:00')).toBe(Date.UTC(2025, 0, 2, 1, 1));
});

test('a day must be on the calendar', () => {
  const real = ['2024-02-29', '2000-02-29', '2024-12-31', '0000-02-29', '0099-01-01', '9999-12-31'];
  const unreal = ['2024-19-03', '2024-00-10', '2024-13-01', '2024-04-31', '2024-01-00'];
  expect([...real, ...unreal, '1900-02-29', '2023-02-29', '2024-1-1'].filter(isDay)).toEqual(real);
  expect(addDays('0099-12-31', 1)).toBe('0100-01-01');
});

test.each([
  '2025-13-01T10:00:00.000Z',
  '2025-00-01T10:00:00.000Z',
  '2025-01-00T10:00:00.000Z',
  '2025-02-30T10:00:00.000Z',
  '2025-01-01T25:00:00.000Z',
  '2025-01-01T24:00:01.000Z',
  '2025-01-01T10:60:00.000Z',
  '2025-01-01T10:00:60.000Z',
  '2025-01-01 25:61',
])('%s is no instant', (text) => expect(parseInstant(text, UTC)).toBeNull());

test.each([
  '2025-01-28T23:59:59.999Z',
  '2025-01-31T00:00:00.5+05:45',
  '0050-06-01T08:00:00.000Z',
  '2025-01-01T24:00:00Z',
])('%s is one', (text) => expect(parseInstant(text, UTC).instant).toBe(Date.parse(text)));

test.each([
  ['2024-03-19', '2024-03-19'],
  ['2024-19-03', '2024-03-19'],
  ['2024-14-25', '2025-02-25'],
  ['2024-02-30', '2024-02-30'],
  ['soon', 'soon'],
])('%s from a phone’s first release becomes %s', (stored, day) =>
  expect(mendedDay(stored)).toBe(day),
);
