import { preview } from '@test/imports';

const described = ({ fragrances }: { fragrances: any[] }) =>
  fragrances.map(({ name, format, status }) => `${name}: ${format}, ${status}`);

describe('format and status', () => {
  it.each([
    [
      'headings in a list',
      'My fragrances 2026\n\nSamples (1):\n- Dior - Dune\n\nSOLD\n- Caron - Infini\n\nWishlist:\n- Creed - Viking',
    ],
    [
      'headings in a table',
      'House,Name\nSAMPLES,\nDior,Dune\nSold,\nCaron,Infini\nWish list,\nCreed,Viking',
    ],
    [
      'columns of ticks',
      'House,Name,Full bottle,Sample,Sold?,Wishlist\nDior,Dune,,x,no,\nCaron,Infini,x,,yes,\nCreed,Viking,,,,TRUE',
    ],
  ])('are read from %s, and a wish list is asked about', async (_, file) => {
    const report = await preview(file);
    expect(described(report)).toEqual(['Dune: sample, owned', 'Infini: bottle, sold']);
    expect(report.questions).toMatchObject([{ id: 'status:wishlist', assumed: 'skip' }]);
  });

  it('go by a row’s own cells before the heading above it', async () => {
    const file = 'House,Name,Format,Status\nSold,,,\nDior,Dune,Decant,Owned\nDior,Homme,,';
    expect(described(await preview(file))).toEqual(['Dune: decant, owned', 'Homme: bottle, sold']);
  });

  it('stay with a row that is mended', async () => {
    const mends = { 3: ['Dior', 'Dune'] };
    const report = await preview('House,Name\nSold,\nDior,Dnue', { mends });
    expect(described(report)).toEqual(['Dune: bottle, sold']);
  });

  it('are found among concentrations', async () => {
    const { fragrances } = await preview('House,Name,Type\nA,B,EDP\nA,C,EDT\nA,D,Decant');
    expect(fragrances[2]).toMatchObject({ concentration: null, format: 'decant' });
  });
});

it.each([
  ['90+%', 90],
  ['75% used', 25],
  ['10 ml used', null],
  ['8/10', 80],
  ['1.7/3.4 oz', 50],
  ['la moitié', 50],
])('reads %j of 100 ml as %s ml left', async (left, leftMl) => {
  const { fragrances } = await preview(`House,Name,Size,Left\nDior,Dune,100,${left}`);
  expect(fragrances).toMatchObject([{ leftMl }]);
});

it('takes a level off a line, and keeps it in the name where no size gives it meaning', async () => {
  const { fragrances } = await preview(
    'Aventus by Creed - 50ml, half left\nDior - Dune (80% full)',
  );
  expect(fragrances).toMatchObject([
    { house: 'Creed', name: 'Aventus', sizeMl: 50, leftMl: 25 },
    { house: 'Dior', name: 'Dune (80% full)', leftMl: null },
  ]);
});

it('takes a count, and an amount with its size, off a line', async () => {
  const { fragrances, problems } = await preview('Dior Dune x2\nDior Jules 50/100ml\nZara X2');
  expect(fragrances).toMatchObject([
    { name: 'Dune' },
    { name: 'Dune' },
    { name: 'Jules', sizeMl: 100, leftMl: 50 },
    { name: 'X2' },
  ]);
  expect(problems.filter(({ row }) => row)).toMatchObject([
    { row: 1 },
    { row: 2, outcome: 'changed' },
  ]);
});

it.each<[string, number, object]>([
  ['Dior Dune X2', 2, {}],
  ['Dior Dune (2x)', 2, {}],
  ['- 2 x Dior Dune', 2, {}],
  ['Dior:\n- 2x Dune', 2, {}],
  ['Dior Dune sample x12', 12, { format: 'sample' }],
  ['Dior Dune 2 x 10 ml', 2, { sizeMl: 10 }],
  ['Dior Dune EDT 50/100ml x2', 2, { concentration: 'edt', sizeMl: 100, leftMl: 50 }],
  ['Dior Dune 50 / 100 ml', 1, { sizeMl: 100, leftMl: 50 }],
  ['Dior Dune 50ml/100ml', 1, { sizeMl: 100, leftMl: 50 }],
  ['Dior Dune (50 of 100ml)', 1, { sizeMl: 100, leftMl: 50 }],
  ['Dior Dune 50/100ml left', 1, { sizeMl: 100, leftMl: 50 }],
  ['Dior Dune 100ml/3.4oz', 1, { sizeMl: 100, leftMl: null }],
  ['Dior Dune 100ml (20% used)', 1, { sizeMl: 100, leftMl: 80 }],
  ['Dior - Dune 100ml - Used: 20%', 1, { sizeMl: 100, leftMl: 80 }],
])('reads the line %j as %i of Dune', async (line, count, details) => {
  const { fragrances } = await preview(line);
  expect(fragrances).toMatchObject(Array(count).fill({ house: 'Dior', name: 'Dune', ...details }));
});

it.each([
  'Model X 3',
  'Dune x40',
  'No 5/50ml',
  'Molecule 01/30ml',
  'Rouge 540/70ml',
  'Another 13 x 10ml',
  '212 / 100ml',
  'Dune (0 ml left)',
])('keeps %j whole as a name', async (name) => {
  const { fragrances, problems } = await preview(`Dior - ${name}`);
  expect(fragrances).toMatchObject([{ name, leftMl: null, notes: '' }]);
  expect(problems.filter(({ row }) => row)).toEqual([]);
});

it.each(['Chanel 5 x 50ml', 'Comme des Garçons 2 x 50ml', 'Alpha 7X', 'Dune 100ml (2 full)'])(
  'lists %j to check, as its number may mean something else',
  async (name) => {
    const { problems } = await preview(`House,Name\nAny,${name}`);
    expect(problems.filter(({ row }) => row)).toMatchObject([
      { message: expect.stringContaining(name) },
    ]);
  },
);

it.each([
  ['Diorama 1 1/2 oz', 'Diorama', '1.5 oz'],
  ['Diorama 5 1/4 oz', 'Diorama 5', '0.25 oz'],
])('reads %j as %j of %s', async (cell, name, size) => {
  const { fragrances } = await preview(`House,Name\nDior,${cell}`);
  const apart = await preview(`House,Name,Size\nDior,${name},${size}`);
  expect(fragrances).toEqual(apart.fragrances);
});

it('takes a count for sprays in a wear log', async () => {
  const { wears } = await preview(
    'Date,Name\n2026-01-02,Dior Dune x4 EDT\n2026-01-03,2x Dior Dune',
  );
  expect(wears.flatMap(({ layers }) => layers)).toMatchObject([
    { name: 'Dune', sprays: 4 },
    { name: 'Dune', sprays: 2 },
  ]);
});

describe('what was used', () => {
  it.each([
    ['Used', '20%', 80],
    ['% used', '20', 80],
    ['% consumed', '20', 80],
    ['Amount used (%)', '20', 80],
    ['Level (% used)', '20', 80],
    ['Verbrauch in %', '20', 80],
    ['Left', 'Used: 20%', 80],
    ['Used,Left', '20%,70', 70],
    ['Used', '20', null],
    ['Amount (used)', '20', null],
    ['ml used', '20', null],
    ['Usage %', '20', null],
  ])(
    'under %j, %j leaves %s ml of 100 and is kept in the notes',
    async (headings, cells, leftMl) => {
      const report = await preview(`House,Name,Size,${headings}\nDior,Dune,100,${cells}`);
      expect(report).toMatchObject({
        fragrances: [{ leftMl, notes: expect.stringContaining('20') }],
        questions: [],
      });
    },
  );

  it.each([
    ['a quarter', '100', null],
    ['10 ml', '100', null],
    ['30% left', '100', 30],
    ['40%', '', null],
  ])('%j of the size %j leaves %s ml, or else is noted once', async (cell, size, leftMl) => {
    const { fragrances } = await preview(
      `House,Name,Size,Used\nDior,Dune,100,20%\nDior,Jules,${size},${cell}`,
    );
    expect(fragrances[1]).toMatchObject({ leftMl, notes: leftMl ? '' : `Used: ${cell}` });
  });
});

it('repeats the house above a ditto mark', async () => {
  const { fragrances } = await preview('House,Name\nDior,Dune\n"""",Homme\nditto,Jules');
  expect(fragrances.map(({ house }) => house)).toEqual(['Dior', 'Dior', 'Dior']);
});

it('follows a second table whose columns are in another order', async () => {
  const { fragrances } = await preview(
    'House,Name,Size\nDior,Dune,50\n\nHOUSE,SIZE,NAME\nCaron,30,Infini',
  );
  expect(fragrances).toMatchObject([{ name: 'Dune' }, { name: 'Infini', sizeMl: 30 }]);
});

it('reports an acquired date in the future, and keeps it in the notes', async () => {
  const { fragrances } = await preview('House,Name,Bought\nDior,Dune,2062-01-01');
  expect(fragrances).toMatchObject([{ acquiredOn: null, notes: 'Bought: 2062-01-01' }]);
});

it('takes no formula’s error for a name', async () => {
  const { fragrances, problems } = await preview('House,Name\nDior,Dune\nDior,#WERT!');
  expect(fragrances).toHaveLength(1);
  expect(problems).toContainEqual(expect.objectContaining({ row: 3, outcome: 'skipped' }));
});

it.each<[string, string, object[]]>([
  [
    'typed rows of differing length',
    'Dior,Dune,EDT,100ml,warm\nRogue,Derviche,50ml\nCreed,Viking',
    [
      { concentration: 'edt', sizeMl: 100, notes: 'warm' },
      { concentration: null, sizeMl: 50, notes: '' },
      { sizeMl: null },
    ],
  ],
  [
    'sections under wordy headings',
    'House,Name\nDior,Dune\n\nSold / swapped,\nDior,Jules\n\nWish list 2026,\nDior,Poison',
    [{ status: 'owned' }, { status: 'sold' }],
  ],
  [
    'a date of sale',
    'House,Name,Date sold\nDior,Dune,\nDior,Jules,2024-03-04',
    [{ status: 'owned' }, { status: 'sold', notes: 'Date sold: 2024-03-04' }],
  ],
  [
    'Parfumo’s marks and collections',
    'Name;Brand;Collection;Scent;Bottle\nDune;Dior;I have;8;9\nJules;Dior;Wish list;7;7,5',
    [{ rating: 4, sizeMl: null, notes: 'Bottle: 9' }],
  ],
  [
    'a count of votes and a program’s list',
    `Brand,Name,Rating Count,Accords\nDior,Dune,4,"['woody', 'amber']"`,
    [{ rating: null, tags: ['woody', 'amber'] }],
  ],
  [
    'marks out of 20',
    'Marque;Nom;Note\nDior;Dune;16\nDior;Jules;12',
    [{ rating: 4 }, { rating: 3 }],
  ],
  ['marks out of 3', 'House,Name,Rating (1-3)\nDior,Dune,3', [{ rating: 5 }]],
  ['a weight', 'House,Name,Size,Weight left (g)\nDior,Dune,50,110', [{ leftMl: null }]],
  [
    'dated purchases',
    'Date,House,Name,Price\n2024-03-04,Dior,Dune,80',
    [{ acquiredOn: '2024-03-04' }],
  ],
])('reads a sheet with %s', async (_, file, fragrances) => {
  expect((await preview(file)).fragrances).toMatchObject(fragrances);
});

it.each([
  ['a title that mentions sales', 'Bought and sold\nHouse,Name\nDior,Dune', 'status:boughtandsold'],
  ['a wordy heading', 'Sold to Ann:\n- Dior Dune', 'status:soldtoann'],
  ['a line that is crossed out', '- ~~Dior Dune~~', 'status:crossedout'],
])('asks what %s means for the status', async (_, file, id) => {
  expect(await preview(file)).toMatchObject({
    fragrances: [{ name: 'Dune', status: 'owned' }],
    questions: [{ id }],
  });
});

it.each([
  ['Chanel,Chloé\nDior,Dune', ['Chloé', 'Dune']],
  ['Brand,Scent\nRabanne,1 Million\nHerrera,212', ['1 Million', '212']],
  ['Name,Size\nDior Dune,50\n\nTravel Diary,\nDior Jules,50', ['Dune', 'Travel Diary', 'Jules']],
])('takes no name for a heading or a mark in %j', async (file, names) => {
  expect(described(await preview(file))).toEqual(names.map((name) => `${name}: bottle, owned`));
});

it('asks about a bare 4 among ratings out of 10', async () => {
  const { questions } = await preview('House,Name,Rating\nDior,Dune,8/10\nDior,Jules,4');
  expect(questions).toMatchObject([{ id: 'ratingScale', assumed: '10' }]);
});

describe('a wear log', () => {
  const worn = ({ wears }: { wears: any[] }) =>
    wears.map(({ layers }) => layers.map(({ name }: any) => name).join(' | '));

  it.each(['AM,PM', 'SOTD,SOTE', 'Morning scent,Evening scent'])(
    'has a wear under each of %s',
    async (headings) => {
      const report = await preview(
        `Date,${headings},Sprays,Rating\n2026-01-05,Dior Dune,Creed Viking,5,4\n2026-01-06,Dior Homme,,,`,
      );
      expect(worn(report)).toEqual(['Dune', 'Viking', 'Homme']);
      expect(report.wears.slice(0, 2)).toMatchObject([
        { rating: 4, layers: [{ sprays: 5 }] },
        { rating: null, layers: [{ sprays: 3 }] },
      ]);
    },
  );

  it('has its names found by their houses, under any heading', async () => {
    const file =
      'Timestamp,What did you wear?,Again?\n2026-01-05,Dior Dune,Yes\n2026-01-06,Dior Dune,No';
    expect(worn(await preview(file))).toEqual(['Dune', 'Dune']);
  });

  it('takes no evening’s plans for a scent', async () => {
    expect(worn(await preview('Date,Fragrance,Evening\n2026-01-05,Dune,Dinner'))).toEqual(['Dune']);
  });

  it('keeps a name with a plus whole where layers have columns', async () => {
    const file = 'Date,Scent 1,Scent 2\n2026-01-05,Escentric - Molecule 01 + Iris,Dior - Dune';
    expect(worn(await preview(file))).toEqual(['Molecule 01 + Iris | Dune']);
  });

  it('has its times read as Germans write them', async () => {
    const { problems } = await preview(
      'Datum;Uhrzeit;Duft;Sprüher\n13.03.2026;7.30 Uhr;Dune;2\n14.03.2026;19 Uhr;Dune;2',
    );
    expect(problems).toEqual([]);
  });

  it('reports no change to a row that is not imported', async () => {
    const { problems } = await preview('Date,Name,Rating\n2026-01-05,Dune + Dune,4.5');
    expect(problems).toMatchObject([{ row: 2, outcome: 'skipped' }]);
  });
});
