import { preview } from '@test/imports';

/** The fragrance from a row that has `text` under `heading`, beside a row with a usual value. */
async function fragranceWith(heading: string, usual: string, text: string) {
  const size = heading.startsWith('Size') ? ['', ''] : [';Size', ';100'];
  const file = `House;Name;${heading}${size[0]}\nDior;Dune;${usual}${size[1]}\nDior;Homme;${text}${size[1]}`;
  const { fragrances, problems, questions } = await preview(file);
  return { ...fragrances[1], reported: problems.some(({ row }) => row === 3), questions };
}

async function wearWith(heading: string, usual: string, text: string) {
  const file = `Date;Name;${heading}\n2026-01-01;Dior - Dune;${usual}\n2026-01-02;Dior - Homme;${text}`;
  const { wears, problems } = await preview(file);
  return { ...wears[1], reported: problems.some(({ row }) => row === 3) };
}

it.each<[string, number | null, boolean?]>([
  ['7,5', 7.5],
  ['.7ml', 0.7],
  ['100 mL', 100],
  ['１００', 100],
  ['1.00E+02', 100],
  ['3.4 fl. oz.', 100],
  ['1,7oz', 50],
  ['2 oz', 59.15],
  ['1/2 oz', 14.79],
  ['1½ oz', 44.36],
  ['5 cl', 50],
  ['3.3 oz / 100 ml', 100],
  ['1,000.00', 1000],
  ['-', null],
  ['about 30', 30, true],
  ['50ml (x2 refills)', null, true],
  ['5 sprays', null, true],
  ['15 g', null, true],
  ['-5', null, true],
  ['2000', null, true],
  ['n/a', null, true],
])('reads the size %s as %s ml', async (text, sizeMl, reported = false) => {
  expect(await fragranceWith('Size', '50', text)).toMatchObject({
    sizeMl,
    reported,
    questions: [],
  });
});

it('takes the unit from the heading, and more than a size from a cell', async () => {
  expect(await fragranceWith('Size (oz)', '1', '4.2')).toMatchObject({ sizeMl: 125 });
  expect(await fragranceWith('Size', '50', '30/125 ml')).toMatchObject({ sizeMl: 125, leftMl: 30 });
  expect(await fragranceWith('Size', '50', '30ml decant')).toMatchObject({
    sizeMl: 30,
    format: 'decant',
  });
  expect((await preview('House,Name,Size\nDior,Dune,2 x 10ml')).fragrances).toHaveLength(2);
});

it.each([
  ['1.5', 'sample'],
  ['10', 'decant'],
  ['30', 'bottle'],
])('guesses that %s ml is a %s', async (size, format) => {
  expect(await fragranceWith('Size', '50', size)).toMatchObject({ format });
});

it.each<[string, number | null, boolean?]>([
  ['62,4', 62.4],
  ['20 ml left', 20],
  ['75 %', 75],
  ['¾', 75],
  ['1/3', 33.33],
  ['half', 50],
  ['Full', 100],
  ['0', 0],
  ['~40ml', 40, true],
  ['120%', null, true],
  ['30/0', null, true],
  ['10 sprays', null, true],
])('reads %s left of 100 ml as %s ml', async (text, leftMl, reported = false) => {
  expect(await fragranceWith('Left', '30', text)).toMatchObject({ leftMl, reported });
});

it.each<[string, string, boolean?]>([
  ['E.d.P.', 'edp'],
  ['eau de toilette', 'edt'],
  ['Extrait de Parfum', 'extrait'],
  ['Pure Perfume', 'parfum'],
  ['Attar', 'oil'],
  ['Eau de Parfum Intense', 'edp', true],
  ['Body mist', 'other', true],
])('reads the concentration %s as %s', async (text, concentration, reported = false) => {
  expect(await fragranceWith('Concentration', 'EDT', text)).toMatchObject({
    concentration,
    reported,
  });
});

it.each<[string, string | null, boolean?]>([
  ['2025/3/4', '2025-03-04'],
  ['20250304', '2025-03-04'],
  ['2025-03-04T23:30:00', '2025-03-04'],
  ['14.3.25', '2025-03-14'],
  ['3/14/99', '1999-03-14'],
  ['March 4th, 2025', '2025-03-04'],
  ['Tue, 4 Mar 2025', '2025-03-04'],
  ['04-Mar-25', '2025-03-04'],
  ['4. März 2025', '2025-03-04'],
  ['1er février 2025', '2025-02-01'],
  ['4 de marzo de 2025', '2025-03-04'],
  ['4 maggio 2025', '2025-05-04'],
  ['2025年3月4日', '2025-03-04'],
  ['45720', '2025-03-04'],
  ['Jul-25', '2025-07-01', true],
  ['2021', '2021-01-01', true],
  ['31/02/2025', null, true],
  ['last spring', null, true],
])('reads the date %s as %s', async (text, acquiredOn, reported = false) => {
  expect(await fragranceWith('Bought', '2024-01-01', text)).toMatchObject({
    acquiredOn,
    reported,
    questions: [],
  });
});

it.each<[string, object]>([
  ['Dior Sauvage EDT 100ml', { house: 'Dior', name: 'Sauvage', concentration: 'edt', sizeMl: 100 }],
  [
    '2. Aventus by Creed (5ml decant)',
    { house: 'Creed', name: 'Aventus', format: 'decant', sizeMl: 5 },
  ],
  ['• Le Labo: Santal 33', { house: 'Le Labo', name: 'Santal 33' }],
  ['Tobacco Vanille (Tom Ford)', { house: 'Tom Ford', name: 'Tobacco Vanille' }],
  ['Chanel - Bleu Parfum', { name: 'Bleu', concentration: 'parfum' }],
  ['Elie Saab - Le Parfum', { name: 'Le Parfum', concentration: null }],
  ['Chanel - Eau de Cologne', { house: 'Chanel', name: 'Eau de Cologne' }],
  ['Creed - Aventus Cologne', { name: 'Aventus Cologne', concentration: null }],
  ["Kilian - Love, Don't Be Shy", { house: 'Kilian', name: "Love, Don't Be Shy" }],
  ['Aventus - EDP', { house: 'Unknown house', name: 'Aventus', concentration: 'edp' }],
])('reads the line %s', async (line, fragrance) => {
  expect((await preview(line)).fragrances).toMatchObject([fragrance]);
});

it('keeps a name whole where a column disagrees with it', async () => {
  const { fragrances } = await preview('House,Name,Concentration\nDior,Dune EDT,EDP');
  expect(fragrances).toMatchObject([{ name: 'Dune EDT', concentration: 'edp' }]);
});

it.each<[string, string, number | null, boolean?]>([
  ['Rating', '★★★★☆', 4],
  ['Rating', '8/10', 4],
  ['Rating', '4 stars', 4],
  ['Score (out of 10)', '4', 2],
  ['Rating /10', '9', 5, true],
  ['Rating', '0', null, true],
  ['Rating', 'great', null, true],
])('reads under %s that %s is %s stars', async (heading, text, rating, reported = false) => {
  expect(await wearWith(heading, '4', text)).toMatchObject({ rating, reported });
});

it.each<[string, number | null, boolean?]>([
  ['6,5 h', 6.5],
  ['6h30', 6.5],
  ['6:30', 6.5],
  ['90 min', 1.5],
  ['6-8 hours', 7, true],
  ['8+', 8, true],
  ['all day', null, true],
  ['2 days', null, true],
])('reads the longevity %s as %s hours', async (text, longevityHours, reported = false) => {
  expect(await wearWith('Longevity', '4', text)).toMatchObject({ longevityHours, reported });
});

it.each<[string, number, boolean?]>([
  ['4x', 4],
  ['5 sprays', 5],
  ['4.0', 4],
  ['4-6', 5, true],
  ['60', 3, true],
])('reads the sprays %s as %s', async (text, sprays, reported = false) => {
  expect(await wearWith('Sprays', '2', text)).toMatchObject({ layers: [{ sprays }], reported });
});
