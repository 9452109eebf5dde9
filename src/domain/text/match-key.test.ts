import { cleanText, fold, matchKey, startKey } from './text';

test.each([
  ['Soirée', 'SOIRÉE'],
  ['Hermès', 'hermes'],
  ['Jean-Paul Gaultier', 'jean paul  gaultier'],
  ["Terre d'Hermès", 'Terre d’Hermes'],
  ['N°5', 'No. 5'],
  ['Dolce & Gabbana', 'Dolce&Gabbana'],
  ['D.S. & Durga', 'DS Durga'],
  ['Malin+Goetz', 'Malin + Goetz'],
  ['Joop!', 'Joop'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['ΚΑΦΈΣ', 'καφες'],
  ['Ёлка', 'елка'],
  ['عُود أبيض', 'عود ابيض'],
  ['ﾊﾞﾗ', 'バラ'],
  ['Ａ＋', 'a+'],
  ['A−', 'a-'],
  ['1,5', '1.5'],
  ['9 – 5', '9-5'],
  ['❤️', '❤'],
])('%s and %s are one label', (a, b) => {
  expect(matchKey(a)).toBe(matchKey(b));
});

test.each([
  [['A+', 'A-', 'A', 'A++', 'A*']],
  [['バラ', 'パラ', 'ハラ']],
  [['काम', 'कम', 'कमी']],
  [['1.5', '15', '1/5', '1-5', '1 5', '-15']],
  [['ข้าว', 'ข่าว', 'ขาว']],
  [['мой', 'мои']],
  [['mùa', 'mưa']],
  [['<5', '>5', '5', '5%', '5+']],
  [['at -5', 'at +5', 'at 5']],
  [['buy', 'buy?']],
  [['*', '**', '!', '!!', '…']],
  [['★', '★★', '👍', '👎']],
])('%j are all different', (labels) => {
  expect(new Set(labels.map(matchKey)).size).toBe(labels.length);
});

test('each beginning of a label finds it', () => {
  for (const label of ['Jean-Paul Gaultier', 'D.S. & Durga', 'A+ list', '19-69', 'バラ']) {
    for (let end = 0; end <= label.length; end++) {
      expect(matchKey(label)).toContain(startKey(label.slice(0, end)));
    }
  }
});

it('keeps 30 of the marks piled on one letter, even with joiners between them', () => {
  const piled = `x${'\u0323\u0301'.repeat(200_000)}`;
  expect(cleanText(piled)).toHaveLength(31);
  expect(fold(piled.replaceAll('\u0301', '\u200B\u0301'))).toBe('x');
  expect(matchKey(piled)).toBe(`x${'\u0323'.repeat(15)}`);
});
