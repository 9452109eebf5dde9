import { draftFrom, preview, reportFor } from '@test/imports';

import { withExtras } from '../vocabulary/roles';

it.each<[string, object]>([
  ['100,,Finished', { sizeMl: 100, leftMl: 0 }],
  ['100,5,Finished', { sizeMl: 100, leftMl: 5 }],
  [',40,', { sizeMl: 40, leftMl: 40, format: 'bottle' }],
  [',30/100 ml,', { sizeMl: 100, leftMl: 30 }],
  [',0,', { sizeMl: null, leftMl: null, notes: 'Left: 0' }],
  ['2/5,,', { sizeMl: 5, leftMl: 2 }],
  ['3/10,,', { sizeMl: 10, leftMl: 3 }],
  ['½ ml,,', { sizeMl: 0.5, leftMl: null }],
  [',,Sampled', { format: 'sample', status: 'owned' }],
  [',,For sale', { status: 'owned', notes: 'Status: For sale' }],
])('reads the size, amount left and status %s', async (cells, fragrance) => {
  const report = await preview(`House,Name,Size,Left,Status\nDior,Dune,${cells}`);
  expect(report).toMatchObject({ fragrances: [fragrance], questions: [] });
});

it.each([
  ['an answer', 'House,Name,Size\nDior,Dune,1\nDior,Jules,3.4\nDior,Homme,100'],
  ['a title', 'Sizes are in fl oz\nHouse,Name,Size\nDior,Dune,1'],
])('makes 1 a 30 ml bottle where %s says fl oz', async (_, file) => {
  const { fragrances } = await preview(file, { answers: { sizeUnit: 'oz' } });
  expect(fragrances[0]).toMatchObject({ sizeMl: 30, format: 'bottle' });
});

it('asks whether an amount beside a size in ounces is in ounces', async () => {
  const { fragrances, questions } = await preview('House,Name,Size,Left\nDior,Dune,3.4 oz,1.7');
  expect(questions).toMatchObject([{ id: 'levelUnit', assumed: 'oz', row: 2 }]);
  expect(fragrances[0].leftMl).toBe(50);
});

it.each([
  ['Sample order, May', 'sample'],
  ['Sampled', 'sample'],
  ['Bottles and samples', 'bottle'],
])('takes the sheet %j for %ss', async (sheetName, format) => {
  expect((await preview('House,Name\nDior,Dune', { sheetName })).fragrances).toMatchObject([
    { format },
  ]);
});

it('goes by the values where they belie the headings, and asks', async () => {
  const { fragrances, questions } = await preview('Name,Brand\nDior,Dune\nChanel,Coco');
  expect(fragrances[0]).toMatchObject({ house: 'Dior', name: 'Dune' });
  expect(questions).toMatchObject([{ id: 'column:house', row: 2 }]);
});

it('asks whether a lone "Amount" is a count or a size', async () => {
  const answers = { 'column:quantity': 'size' };
  const { fragrances } = await preview('House,Name,Amount\nDior,Dune,5\nDior,Jules,2', { answers });
  expect(fragrances).toMatchObject([{ sizeMl: 5 }, { sizeMl: 2 }]);
});

it('makes tags of short repeating words and of ticks, and can leave them out', async () => {
  const rows = ['A,Shelf,x,3', 'B,shelf,,4', 'C,Drawer,x,3', 'D,Shelf,,3'].map(
    (row) => `Dior,${row}`,
  );
  const draft = await draftFrom(`House,Name,Kept,Blind buy?,Sillage rating\n${rows.join('\n')}`);
  expect(reportFor(draft).fragrances.slice(0, 2)).toMatchObject([
    { tags: ['Shelf', 'Blind buy'], notes: 'Sillage rating: 3', rating: null },
    { tags: ['Shelf'] },
  ]);
  const { fragrances } = reportFor({ ...draft, layout: withExtras(draft.layout, false) });
  expect(fragrances[0]).toMatchObject({ tags: [], notes: '' });
});

it('drops no row for a long text, and names what doesn’t fit', async () => {
  const { fragrances, problems } = await preview(
    `House,Name,Tags,Batch,Notes\nDior,Dune,${'t'.repeat(81)},7K12,${'🌹'.repeat(1995)}`,
  );
  expect([...fragrances[0].notes]).toHaveLength(2000);
  expect(problems.map(({ message }) => message).join()).toMatch(
    /too long for a tag.*fit: Batch, Tags/,
  );
});

it('says a thing once for a column of 276 rows', async () => {
  const rows = Array.from(
    { length: 276 },
    (_, n) => `Dior,No. ${n},${(n % 12) + 1}/2024,${7 + (n % 9) / 9}`,
  );
  const { problems } = await preview(`House,Name,Bought,Score\n${rows.join('\n')}`);
  expect(problems.map(({ row }) => row)).toEqual([null, null, null, null]);
});
