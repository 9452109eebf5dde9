import { createFormatter } from '../formatter';
import { fitted } from './fitting';
import type { Period } from './period';
import { creditOf, recapText, recapWords } from './recap';
import { changeWords } from './words';

const format = createFormatter({ locale: 'en-GB', uses24HourClock: null }, 'ml');
const scopeOf = (period: Period) => ({ period, today: '2026-03-02', together: false });
const recapOf = (period: Period) => ({
  scope: scopeOf(period),
  wears: 3,
  scents: 1,
  top: [{ name: 'Tam Dao', house: 'Diptyque', containers: 1, qualifier: null, wears: 3 }],
  counts: { firstTries: 1, finished: 0 },
  colors: { '2026-03-01': 'straw' },
});

it.each<[Period, number[]]>([
  [{ kind: 'days', count: 7 }, [5, 2]],
  [{ kind: 'year', year: 2026 }, [31, 28, 2]],
  [{ kind: 'year', year: 2024 }, [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]],
  [{ kind: 'all' }, [30, 31, 30, 31, 31, 30, 31, 30, 31, 31, 28, 2]],
])('draws only the days of %j', (period, days) => {
  const { months } = recapWords(recapOf(period), format);
  expect(months.map((month) => month.days.length)).toEqual(days);
});

it('names a container only where two of the five would look the same', () => {
  const scent = {
    house: 'Dior',
    name: 'Dune',
    concentration: null,
    format: 'bottle',
    containers: 1,
  };
  const top = [scent, { ...scent, format: 'decant' }, { ...scent, name: 'Poison' }];
  expect(top.map((each) => creditOf(each, top).join())).toEqual([
    'Dior,Bottle',
    'Dior,Decant',
    'Dior',
  ]);
});

it('has a text version', () => {
  expect(recapText(recapOf({ kind: 'year', year: 2026 }), format)).toBe(
    `2026 · A year in scent, so far

1. Tam Dao (Diptyque): 3 wears

3 wears · 1 scent · 1 first try · 0 finished
Worn on 1 day of 61`,
  );
});

it.each<[Period, number, string]>([
  [{ kind: 'year', year: 2025 }, 2, '3 more than in 2024'],
  [{ kind: 'year', year: 2026 }, 9, '4 fewer than by this day in 2025'],
  [{ kind: 'days', count: 7 }, 5, 'As many as in the 7 days before'],
])('compares %j with %i wears before', (period, wears, words) => {
  const now = { scope: scopeOf(period), wears: 5, scents: 2, sprays: 1500, used: 100 };
  expect(changeWords(now, { wears, scents: 2, sprays: 20, used: 150 }, format)).toEqual({
    wears: words,
    scents: 'No change',
    sprays: '1,480 more',
    used: '0.50 ml less',
  });
});

it.each([
  ['Lipstick Rose', 29, 'Lipstick Rose'],
  ['Portrait of a Lady', 29, 'Portrait of a Lady'],
  ['Sandelholzwasser', 22, 'Sandelholzwasser'],
  ['昆仑煮雪', 29, '昆仑煮雪'],
  ['雪'.repeat(80), 22, `${'雪'.repeat(22)}…`],
  ['𠮷'.repeat(80), 22, `${'𠮷'.repeat(22)}…`],
])('fits %s at %i pixels', (name, size, text) => {
  expect(fitted(name, { width: 180, sizes: [29, 25, 22], lines: 3 })).toMatchObject({ size, text });
});
