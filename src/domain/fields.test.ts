import { fragranceDraft as draft } from '@test/device';

import { checked, fields, numberFields, typedNumber } from './fields';
import { fragranceDraft } from './fragrances';

const read = (field, typed) => {
  const result = typedNumber(numberFields[field]).safeParse(typed);
  return result.success ? result.data : result.error.issues[0].message;
};

test.each([
  ['size', '7.5', 750],
  ['size', ' 7,5 ', 750],
  ['size', '.7', 70],
  ['size', '7.', 700],
  ['size', '٧٫٥', 750],
  ['size', '１００', 10000],
  ['size', '1000', 100000],
  ['size', '1,000.00', 100000],
  ['size', '0', 0],
  ['size', '', null],
  ['size', '1,000', '1,000 could mean 1 or 1000. Type one of those.'],
  ['size', '1.000', '1.000 could mean 1 or 1000. Type one of those.'],
  ['size', '7.555', 'Use 2 decimals at most.'],
  ['size', '1000.01', 'Size must be from 0 to 1,000 ml.'],
  ['size', '-1', 'Size must be from 0 to 1,000 ml.'],
  ['size', '1e2', 'Enter a number, such as 7.5.'],
  ['size', '1.2.3', 'Enter a number, such as 7.5.'],
  ['size', '.', 'Enter a number, such as 7.5.'],
  ['change', '−0,4', -40],
  ['change', '+ 2', 200],
  ['change', '-0', 0],
  ['sprayRate', '0.145', 145],
  ['sprayRate', '1.000', 1000],
  ['sprayRate', '0.009', 'A spray must be 0.01 to 1 ml.'],
  ['sprays', '2.5', 'Enter a whole number.'],
  ['sprays', '51', 'Sprays must be from 1 to 50.'],
])('%s typed as "%s" gives %s', (field, typed, expected) => {
  expect(read(field, typed)).toBe(expected);
});

test('text is made well-formed, and its length counts composed code points', () => {
  expect(checked(fields.name, ' a\0b\uD83C ')).toBe('ab\uFFFD');
  expect(checked(fields.name, '🌿'.repeat(80))).toHaveLength(160);
  expect(checked(fields.name, 'e\u0301'.repeat(80))).toBe('é'.repeat(80));
  expect(() => checked(fields.name, 'a'.repeat(81))).toThrow('80 characters at most');
  expect(() => checked(fields.house, '  ')).toThrow('Enter the house.');
  expect(() => checked(fields.notes, 'a'.repeat(2001))).toThrow('2,000 characters at most');
});

test('tags are split at semicolons and kept once', () => {
  expect(checked(fields.tags, ['Été', ' ete ', 'fig; green', ''])).toEqual(['Été', 'fig', 'green']);
});

test.each([
  [{ size: 200, initialAmount: 601 }, 'initialAmount'],
  [{ acquiredOn: '2026-02-02', openedOn: '2026-02-01' }, 'openedOn'],
  [{ acquiredOn: '2026-02-30' }, 'acquiredOn'],
])('%j is refused at %s', (values, field) => {
  expect(() => checked(fragranceDraft, draft(values))).toThrow(expect.objectContaining({ field }));
});

test('a wear has one to three different fragrances', () => {
  const layers = (ids) =>
    checked(
      fields.layers,
      [...ids].map((id) => ({ fragranceId: id, sprays: 1 })),
    );
  expect(layers('abc')).toHaveLength(3);
  expect(() => layers('')).toThrow('Choose a fragrance.');
  expect(() => layers('abcd')).toThrow('three layers at most');
  expect(() => layers('aba')).toThrow('in one wear twice');
});
