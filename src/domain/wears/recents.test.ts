import { recentsOf } from './recents';

/** "A2+B1" is a wear of two sprays of A and one of B. */
const offered = (...wears: string[]) =>
  recentsOf(
    wears.map((wear) =>
      wear.split('+').map(([scentKey, sprays]) => ({ scentKey, sprays: Number(sprays) })),
    ),
  ).map(({ layers }) => layers.map(({ scentKey, sprays }) => scentKey + (sprays ?? '')).join('+'));

test('a scent is offered once, the latest first, and leaves its dose open', () => {
  expect(offered('A9', 'B1', 'A4')).toEqual(['A', 'B']);
});

test('a combination is one offer in any order, at its own commonest doses', () => {
  expect(offered('A6+B6', 'B1+A2', 'A2+B1')).toEqual(['B1+A2']);
});

test('the latest doses of a combination win a tie', () => {
  expect(offered('A3+B1', 'A2+B2')).toEqual(['A3+B1']);
});

test('two containers of a scent in one wear are that scent', () => {
  expect(offered('A1+A2', 'A4', 'A1+B2+A3')).toEqual(['A', 'A1+B2']);
});
