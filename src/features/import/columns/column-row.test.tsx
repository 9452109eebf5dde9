import { sampleLine } from './column-row';

it.each([
  [['Aventus', 'Sauvage Elixir', 'Layton'], 'Aventus · Sauvage Elixir'],
  [['A note that runs on for much too long'], 'A note that runs on for much…'],
  [[], ''],
])('shows whole samples of %j', (samples, line) => {
  expect(sampleLine({ index: 0, name: 'Name', role: null, samples })).toBe(line);
});
