import { draftFrom, planFor, preview } from '@test/imports';

async function read(text: string, answers = {}) {
  const { fragrances } = await preview(text, { answers });
  return fragrances.map(({ house, name, format, status, tags, notes }) =>
    [
      `${house}/${name}`,
      format !== 'bottle' && format,
      status !== 'owned' && status,
      ...tags,
      notes,
    ]
      .filter(Boolean)
      .join(' | '),
  );
}

it.each([
  ['tabs', 'Dior\n\tDune\nRogue\n\tDerviche', ['Dior/Dune', 'Rogue/Derviche']],
  [
    'nested bullets',
    '* Guerlain\n  * Jicky\n    * old, dark\n  * Nahema\n* Rogue\n  * Derviche',
    ['Guerlain/Jicky | old, dark', 'Guerlain/Nahema', 'Rogue/Derviche'],
  ],
  [
    'Markdown headings',
    '## Decants\n### Chanel\n- **Coco**\n### Rogue\n- [[Derviche]]\n## Sold\n- Dior - Dune',
    ['Chanel/Coco | decant', 'Rogue/Derviche | decant', 'Dior/Dune | sold'],
  ],
  [
    'formats within houses',
    'Dior:\nSamples:\n- Dune\nSold:\n- Jules\nChanel:\n- Coco',
    ['Dior/Dune | sample', 'Dior/Jules | sold', 'Chanel/Coco'],
  ],
  [
    'lines that step back out of a heading',
    'Sold:\n- Dior Jules\nCreed Viking\n\nPapillon:\n  Salome\n\nChanel Coco',
    ['Dior/Jules | sold', 'Creed/Viking', 'Papillon/Salome', 'Chanel/Coco'],
  ],
  [
    'headings above lines with houses',
    'Holidays:\nDior Dune\nCreed Viking',
    ['Dior/Dune | Holidays', 'Creed/Viking | Holidays'],
  ],
  [
    'headings that lead a line',
    'Winter: Mugler Angel, Dior Poison\nSamples: Creed Viking',
    ['Mugler/Angel | Winter', 'Dior/Poison | Winter', 'Creed/Viking | sample'],
  ],
  [
    'remarks after names',
    'Dior Dune - 8/10 - for summer\nRogue - Derviche: smoky',
    ['Dior/Dune | 8/10 - for summer', 'Rogue/Derviche | smoky'],
  ],
  [
    'one line',
    'Creed Viking, Dior Dune, Salome',
    ['Creed/Viking', 'Dior/Dune', 'Unknown house/Salome'],
  ],
  [
    'a house that one line gives away',
    'Papillon - Salome\nPapillon Anubis',
    ['Papillon/Salome', 'Papillon/Anubis'],
  ],
  [
    'a house in any case',
    'dior Dune\nDIOR - Jules\nDior - Poison',
    ['Dior/Dune', 'Dior/Jules', 'Dior/Poison'],
  ],
  [
    'a name that is also a status',
    'Azzaro\n- Wanted\n- Chrome',
    ['Azzaro/Wanted', 'Azzaro/Chrome'],
  ],
  [
    'headings that say more than a status',
    'Sold or swapped:\n- Dior Dune\nUsed up in 2025:\n- Dior Jules\nWant to buy:\n- Creed Viking\nBottles and samples:\n- Dior Poison',
    ['Dior/Dune | sold', 'Dior/Jules | finished', 'Dior/Poison | Bottles and samples'],
  ],
  [
    'a few remarks',
    'Dior Dune (sold)\nDior Jules 8/10\nLe Labo Iris 39 (10ml decant, gift from Ann)\nDior Homme (Original)\nDior - Poison',
    [
      'Dior/Dune | sold | sold',
      'Dior/Jules | 8/10',
      'Le Labo/Iris 39 | decant | gift from Ann',
      'Dior/Homme (Original)',
      'Dior/Poison',
    ],
  ],
  ['details among the remarks', 'Dior - Dune - 2ml - 8/10', ['Dior/Dune | sample | 8/10']],
  [
    'columns of houses',
    'Dior,Chanel\nDune,Coco\nJules,',
    ['Dior/Dune', 'Dior/Jules', 'Chanel/Coco'],
  ],
  ['columns of statuses', 'Owned,Sold\nDior Dune,Chanel Coco', ['Dior/Dune', 'Chanel/Coco | sold']],
  [
    'labelled lines',
    'Name: Dune\nHouse: Dior\nBatch: 7\nRating: 8\n\nName: Derviche\nBrand: Rogue',
    ['Dior/Dune | Batch: 7\nRating: 8', 'Rogue/Derviche'],
  ],
  ['each name above its house', 'Derviche\nRogue\nDune\nDior', ['Rogue/Derviche', 'Dior/Dune']],
  ['slashes', 'Rogue / Derviche / 2ml', ['Rogue/Derviche | sample']],
  [
    'a status that leads a later line',
    'Dior Dune\nSold: Dior Jules',
    ['Dior/Dune', 'Dior/Jules | sold'],
  ],
  [
    'a title above one name for each house',
    'My list\nDior\nDune\nChanel\nCoco\nNo 5',
    ['Dior/Dune', 'Chanel/Coco', 'Chanel/No 5'],
  ],
])('reads a list with %s', async (_, text, expected) => {
  expect(await read(text)).toEqual(expected);
});

it.each([
  ['house', ['Papillon/Salome', 'Rogue/Derviche']],
  ['tag', ['Unknown house/Salome | Papillon', 'Unknown house/Derviche | Rogue']],
  ['name', ['Papillon', 'Salome', 'Rogue', 'Derviche'].map((name) => `Unknown house/${name}`)],
])('asks what unknown headings are, and takes %s', async (listHeadings, expected) => {
  const text = 'Papillon\nSalome\n\nRogue\nDerviche';
  expect((await preview(text)).questions).toMatchObject([{ id: 'listHeadings', row: 2 }]);
  expect(await read(text, { listHeadings })).toEqual(expected);
});

it.each(['Dior:\n- Dune\nGifts from mum:\n- Coco', 'Dior: Dune\nGifts from mum: Coco'])(
  'asks about a heading that is worded like no house in %j',
  async (text) => {
    expect((await preview(text)).questions).toMatchObject([{ id: 'heading:giftsfrommum' }]);
    expect(await read(text)).toEqual(['Dior/Dune', 'Unknown house/Coco | Gifts from mum']);
    expect((await read(text, { 'heading:giftsfrommum': 'house' }))[1]).toBe('Gifts from mum/Coco');
  },
);

it('asks which other lines of a flat list are houses', async () => {
  const text = 'Dior\nDune\nJules\nPapillon\nSalome\nRogue\nDerviche\nChanel\nCoco';
  expect((await preview(text)).questions).toMatchObject([{ id: 'otherHouses' }]);
  const answers = { otherHouses: 'yes', 'houseAfter:1': '3', 'houseAfter:4': '5' };
  expect(await read(text, answers)).toEqual([
    'Dior/Dune',
    'Dior/Jules',
    'Papillon/Salome',
    'Rogue/Derviche',
    'Chanel/Coco',
  ]);
  expect((await preview('Dior\nDune\nJules\nChanel\nCoco')).questions).toEqual([]);
});

it('asks whether a comma parts two fragrances', async () => {
  const text = 'Kilian: Love, Don’t Be Shy';
  expect((await preview(text)).questions).toMatchObject([{ id: 'commas', row: 1 }]);
  expect(await read(text, { commas: 'one' })).toEqual(['Kilian/Love, Don’t Be Shy']);
});

it.each([
  ['Dec 30\n- Dune\n- Jules\n\nJan 2\n- Dune', ['2025-12-30', '2025-12-30', '2026-01-02']],
  ['12/31 Dior Dune\n1/1 Dior Jules', ['2025-12-31', '2026-01-01']],
  ['Jan 2: Dune\nDec 30: Dune', ['2026-01-02', '2025-12-30']],
  [
    'May 1: Dune\nSep 1: Dune\nJan 1: Dune\nMay 1: Dune',
    ['2025-05-01', '2025-09-01', '2026-01-01', '2026-05-01'],
  ],
  ['Jan 5: Dune\nFeb 1: Dune\nOct 3: Dune', ['2025-01-05', '2025-02-01', '2025-10-03']],
])('finds the years of the diary %j', async (text, days) => {
  expect(planFor(await draftFrom(text)).wears.map(({ day }) => day)).toEqual(days);
});
