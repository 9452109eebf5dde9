import { recentsOf, type PastLayer } from './recents';

const layer = (name: string, sprays: number, more: Partial<PastLayer> = {}): PastLayer => ({
  fragranceId: name,
  house: 'Diptyque',
  name,
  format: 'bottle',
  status: 'owned',
  sprays,
  usualSprays: 4,
  ...more,
});

const offered = (...wears: PastLayer[][]) =>
  recentsOf(wears).map(({ layers }) => layers.map((l) => `${l.name}${l.sprays}`).join('+'));

test('a scent is offered once, the latest first, at its usual dose', () => {
  expect(offered([layer('A', 9)], [layer('B', 1)], [layer('A', 4)])).toEqual(['A4', 'B4']);
});

test('a combination is one offer in any order, at its own commonest doses', () => {
  expect(
    offered(
      [layer('A', 6), layer('B', 6)],
      [layer('B', 1), layer('A', 2)],
      [layer('A', 2), layer('B', 1)],
    ),
  ).toEqual(['B1+A2']);
});

test('the latest doses of a combination win a tie', () => {
  expect(offered([layer('A', 3), layer('B', 1)], [layer('A', 2), layer('B', 2)])).toEqual([
    'A3+B1',
  ]);
});

test('nothing with a container that is gone is offered', () => {
  const sold = layer('B', 2, { status: 'sold' });
  expect(offered([sold], [layer('A', 2), sold], [layer('C', 4)])).toEqual(['C4']);
});

test('eight are offered at most', () => {
  expect(offered(...[...'ABCDEFGHIJ'].map((name) => [layer(name, 4)]))).toHaveLength(8);
});
