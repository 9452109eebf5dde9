import { cardView, choose } from './card-view';

const today = '2026-03-10';
const wear = (id: string, day: string, rating: number | null = null) => ({ id, day, rating });
const evening = wear('evening', '2026-03-09');
const first = wear('first', today);
const second = wear('second', today);

function view(
  wears: ReturnType<typeof wear>[],
  more: Partial<Parameters<typeof cardView>[1]> = {},
) {
  const { open, toRate, others } = cardView(wears, {
    today,
    morning: true,
    choice: undefined,
    ratedIds: [],
    ...more,
  });
  return { open: open?.id, toRate: toRate?.id, others: others.map(({ id }) => id) };
}

test('the latest of today’s wears is open, and the rest are listed', () => {
  expect(view([second, first, evening])).toEqual({ open: 'second', others: ['first', 'evening'] });
});

test('yesterday’s wear stays only while it is unrated, and only until noon', () => {
  const rated = { ...evening, rating: 4 };
  expect(view([evening])).toEqual({ toRate: 'evening', others: [] });
  expect(view([evening], { morning: false })).toEqual({ others: [] });
  expect(view([rated])).toEqual({ others: [] });
  expect(view([rated], { ratedIds: ['evening'] })).toEqual({ toRate: 'evening', others: [] });
});

test('a wear dated tomorrow, after a flight west, is today’s', () => {
  expect(view([wear('tokyo', '2026-03-11')], { morning: false }).open).toBe('tokyo');
});

test('the offer to log another lasts until one is logged, from anywhere', () => {
  const choice = choose(null, [first]);
  expect(view([first], { choice })).toEqual({ others: ['first'] });
  expect(view([second, first], { choice })).toEqual({ open: 'second', others: ['first'] });
});

test('a chosen wear is open until it is deleted', () => {
  const choice = choose('first', [second, first]);
  expect(view([second, first], { choice }).open).toBe('first');
  expect(view([second], { choice }).open).toBe('second');
});
