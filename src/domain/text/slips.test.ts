import fc from 'fast-check';

import { seededRandom } from '@test/random';

import { oneSlipApart, slipFinder } from './slips';

it.each([
  ['maroccain', 'marocain', true],
  ['aventis', 'aventus', true],
  ['sauvgae', 'sauvage', true],
  ['santall33', 'santal33', true],
  ['aventus', 'aventus', false],
  ['avintis', 'aventus', false],
  ['rose31', 'rose13', false],
  ['santal3', 'santal33', false],
  ['oud', 'old', false],
])('%s and %s: %s', (a, b, apart) => {
  expect([oneSlipApart(a, b), oneSlipApart(b, a)]).toEqual([apart, apart]);
});

it('agrees with trying every slip', () => {
  const { below, pick } = seededRandom(1);
  const word = () => Array.from({ length: 4 + below(3) }, () => pick(['a', 'b'])).join('');
  const slipsOf = (text: string) =>
    [...text, ''].flatMap((letter, at) => {
      const [before, after] = [text.slice(0, at), text.slice(at + 1)];
      return [
        before + after,
        before + after.slice(0, 1) + letter + after.slice(1),
        ...['a', 'b'].flatMap((typed) => [before + typed + after, before + typed + letter + after]),
      ];
    });
  for (let round = 0; round < 2000; round++) {
    const [a, b] = [word(), word()];
    expect([a, b, oneSlipApart(a, b)]).toEqual([a, b, a !== b && slipsOf(a).includes(b)]);
  }
});

test('the finder gives exactly the texts that are one slip away', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1'), minLength: 3, maxLength: 7 });
  fc.assert(
    fc.property(fc.array(text, { minLength: 60, maxLength: 60 }), text, (texts, typed) => {
      const numbers = (of: string) => `${of.match(/\d+/g)}`;
      const near = texts.filter(
        (one) => oneSlipApart(typed, one) && numbers(one) === numbers(typed),
      );
      expect(slipFinder(texts, String)(typed)).toEqual(near);
    }),
    { seed: 14, numRuns: 300 },
  );
});
