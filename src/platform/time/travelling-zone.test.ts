import { localTimeIn } from '@/domain/time/days';

import { travellingZone } from './travelling-zone';

const tokyo = {
  offsetAt: () => 540,
  instantAt: (day: string, time: string) => Date.parse(`${day}T${time}:00+09:00`),
};
const instant = Date.parse('2026-07-01T07:30:45Z');
const { DateTimeFormat } = Intl;
let timeZone: string;

function flyTo(name: string) {
  timeZone = name;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
}

beforeEach(() => {
  timeZone = 'Asia/Tokyo';
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, style) => new DateTimeFormat(locale, { ...style, timeZone }));
});
afterEach(() => jest.restoreAllMocks());

test('the clock follows the device to each new zone while the app stays open', () => {
  const zone = travellingZone(tokyo);
  expect(localTimeIn(zone, instant)).toEqual({ day: '2026-07-01', time: '16:30' });
  flyTo('America/Los_Angeles');
  expect(localTimeIn(zone, instant)).toEqual({ day: '2026-07-01', time: '00:30' });
  flyTo('Pacific/Honolulu');
  expect(localTimeIn(zone, instant)).toEqual({ day: '2026-06-30', time: '21:30' });
  flyTo('Asia/Kathmandu');
  expect(zone.offsetAt(instant)).toBe(345);
});

test.each([
  ['an ordinary time', '2026-01-15', '23:30', '-08:00'],
  ['a skipped time', '2026-03-08', '02:30', '-08:00'],
  ['a time just after the clocks went forward', '2026-03-08', '03:00', '-07:00'],
  ['a repeated time', '2026-11-01', '01:30', '-07:00'],
  ['a time just after the clocks went back', '2026-11-01', '02:00', '-08:00'],
])('in the new zone, %s is read as Date reads it', (_, day, time, offset) => {
  const zone = travellingZone(tokyo);
  flyTo('America/Los_Angeles');
  expect(zone.instantAt(day, time)).toBe(Date.parse(`${day}T${time}:00${offset}`));
});

test('many offsets in a row build one formatter', () => {
  const zone = travellingZone(tokyo);
  flyTo('Europe/Paris');
  jest.mocked(Intl.DateTimeFormat).mockClear();
  for (let row = 0; row < 100; row++) zone.offsetAt(instant + row);
  expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
});
