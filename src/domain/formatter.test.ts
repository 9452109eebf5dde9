import { createFormatter } from './formatter';

const formatter = (locale, unit = 'ml') => createFormatter({ locale, uses24HourClock: null }, unit);

test('amounts follow the locale, and zero has no sign', () => {
  expect([0, -0, -40, 40].map(formatter('en-GB').signedMl)).toEqual([
    '0.00',
    '0.00',
    '−0.40',
    '+0.40',
  ]);
  expect(formatter('de-DE').volume(6240)).toBe('62,40 ml');
  expect(formatter('de-DE').editable(75, 3)).toBe('0,075');
  expect(formatter('en-US').editable(100000, 2)).toBe('1000');
});

test('ounces have three decimals below one, and label sizes are nominal', () => {
  const format = formatter('en-US', 'floz');
  expect([10000, 1000, -1].map(format.volume)).toEqual([
    '3.38 fl oz',
    '0.338 fl oz',
    '0.000 fl oz',
  ]);
  expect([3000, 10000, 6000].map(format.size)).toEqual(['1 fl oz', '3.4 fl oz', '2.03 fl oz']);
  expect(format.ml(1000)).toBe('10.00');
});

test('days and times are shown as stored, whatever the device’s zone', () => {
  const format = formatter('en-GB');
  const days = ['2026-03-11', '2026-03-10', '2026-03-09', '2026-03-01', '2025-11-03'];
  expect(days.map((day) => format.daysAgo(day, '2026-03-10'))).toEqual([
    'Today',
    'Today',
    'Yesterday',
    '9 days ago',
    '4 months ago',
  ]);
  expect(days.slice(3).map((day) => format.day(day, '2026-03-10'))).toEqual([
    '1 Mar',
    '3 Nov 2025',
  ]);
  expect(format.time('23:30')).toBe('23:30');
  expect(formatter('en-US').time('23:30')).toMatch(/^11:30\sPM$/);
});

test('Arabic times, dates and numbers keep their place in a line, and others get no marks', () => {
  const parts = (format) => [format.time('07:11'), format.fullDay('2026-03-10'), format.ml(40)];
  for (const part of parts(formatter('ar-EG'))) expect(part).toMatch(/^\u200E\u2068.+\u2069$/);
  for (const locale of ['en-US', 'de-DE', 'ja-JP']) {
    expect(parts(formatter(locale)).join()).not.toMatch(/\p{Cf}/u);
  }
});
