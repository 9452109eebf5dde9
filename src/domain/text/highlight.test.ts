import { excerpt, markMatches, type Run } from './highlight';

const shown = (runs: Run[]) => runs.map(({ text, hit }) => (hit ? `[${text}]` : text)).join('');

test.each([
  ['Flinty in the rain.', 'RAIN', 'Flinty in the [rain].'],
  ['Terre d’Hermès, again', 'hermes', 'Terre [d’Hermès], again'],
  ['More tobacco than sugar', 'sug tob', 'More [tobacco] than [sugar]'],
  ['“Süß”, she said', 'suss', '“[Süß]”, she said'],
  ['下雨天的桂花很香', '桂花', '下雨天的[桂花]很香'],
  ['عطر الورد جميل', 'ورد', 'عطر [الورد] جميل'],
  ['Nothing here', 'rain', 'Nothing here'],
  ['Nothing asked', '  ', 'Nothing asked'],
])('in “%s”, “%s” marks %s', (text, search, marked) => {
  expect(shown(markMatches(text, search))).toBe(marked);
});

test('an excerpt reaches a hit deep in a long note, and leaves an early one in its place', () => {
  const note = `Bright at first. ${'Then more of the same. '.repeat(20)}At last a little leather.`;
  expect(shown(excerpt(note, 'leather', 60))).toBe('…same. At last a little [leather].');
  expect(shown(excerpt(note, 'first', 21))).toBe('Bright at [first]. Then…');
  expect(shown(excerpt('Two\n\nlines', 'oud', 60))).toBe('Two lines');
});
