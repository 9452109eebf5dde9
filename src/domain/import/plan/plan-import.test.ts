import { draftFrom, preview, reportFor } from '@test/imports';

import { withRole } from '../vocabulary/roles';

describe('columns', () => {
  it.each([
    ['Marque;Parfum;Contenance;Date d’achat;Note', ['house', 'name', 'size', 'acquired', 'rating']],
    [
      'Marca;Nombre;Cantidad;Fecha de compra;Precio',
      ['house', 'name', 'size', 'acquired', 'notes'],
    ],
    ['Casa;Profumo;Formato;Data;Voto', ['house', 'name', 'size', 'acquired', 'rating']],
    [
      'brandName;perfume_name;ML;Purchased on;Qty',
      ['house', 'name', 'size', 'acquired', 'quantity'],
    ],
    ['Designer;Cologne;Bottle;Last worn;Times worn', ['house', 'name', 'size', 'notes', 'notes']],
    ['Producent;Zapach;Pojemność;Kupiono;Ocena', ['house', 'name', 'size', 'acquired', 'notes']],
  ])('are guessed from %s', async (headings, roles) => {
    const { layout } = await draftFrom(
      `${headings}\nCaron;Yatagan;125;2024-01-02;4\nCaron;Aimez-Moi;50;2024-02-03;5`,
    );
    expect(layout).toMatchObject({ kind: 'fragrances', roles });
  });

  it('are guessed from the values where there are no headings', async () => {
    const { layout, table } = await draftFrom(
      'No 5\tChanel\tParfum\tSample\t2 ml\nDune\tDior\tEDT\tBottle\t50 ml',
    );
    expect(table.hasHeadings).toBe(false);
    expect(layout.roles).toEqual(['name', 'house', 'concentration', 'format', 'size']);
  });

  it('keep in the notes what only looks like an amount or a rating', async () => {
    const collection = await draftFrom('House,Name,Sprays left,Wears left\nDior,Dune,40,10');
    const log = await draftFrom('Date,Name,Longevity score,Longevity (1-10)\n2026-01-02,Dune,4,8');
    expect(collection.layout.roles).toEqual(['house', 'name', 'notes', 'notes']);
    expect(log.layout.roles).toEqual(['day', 'name', 'notes', 'notes']);
  });

  it.each([
    ['fragrances', 10],
    ['wears', 3],
  ])('make the rows %s where a dated sheet has %i different names', async (kind, names) => {
    const rows = Array.from({ length: 10 }, (_, n) => `2026-01-02,No. ${n % names},50,Work,6`);
    const { layout } = await draftFrom(`Date,Name,Size,Occasion,Longevity\n${rows.join('\n')}`);
    expect(layout.kind).toBe(kind);
  });

  it('take a size column that mostly names formats', async () => {
    const { fragrances } = await preview('House,Name,Size\nA,B,Sample\nA,C,Decant\nA,D,50ml');
    expect(fragrances).toMatchObject([{ format: 'sample' }, { format: 'decant' }, { sizeMl: 50 }]);
  });

  it('can be added to the notes or the tags', async () => {
    const draft = await draftFrom(
      'House,Name,Shop,Season,Office\nDior,Dune,Airport,"Spring, fall",x',
    );
    const layout = withRole(withRole(withRole(draft.layout, 2, 'notes'), 3, 'tags'), 4, 'tags');
    expect(reportFor({ ...draft, layout }).fragrances).toMatchObject([
      { notes: 'Shop: Airport', tags: ['Spring', 'fall', 'Office'] },
    ]);
  });
});

describe('what is ambiguous is asked once', () => {
  it.each<[string, string, string, string, object]>([
    [
      'sizeUnit',
      'House,Name,Size\nDior,Dune,3.4\nDior,Homme,1.7',
      'oz',
      'ml',
      { sizeMl: [100, 3.4] },
    ],
    [
      'thousands',
      'House;Name;Size\nDior;Dune;1.000\nDior;Homme;1.000',
      'decimal',
      'thousands',
      { sizeMl: [1, 1000] },
    ],
    [
      'levelUnit',
      'House,Name,Size,Left\nDior,Dune,50,40\nDior,Homme,50,80',
      'percent',
      'ml',
      { leftMl: [20, 40] },
    ],
    [
      'levelUnit',
      'House,Name,Size,Left\nDior,Dune,50,0.5\nDior,Homme,50,1',
      'fraction',
      'ml',
      { leftMl: [25, 0.5] },
    ],
    [
      'houseOrder',
      'Aventus - Creed\nDune - Dior',
      'name',
      'house',
      { house: ['Creed', 'Aventus'] },
    ],
    [
      'dateOrder',
      'House,Name,Bought\nDior,Dune,24-08-21',
      'dmy',
      'ymd',
      { acquiredOn: ['2021-08-24', '2024-08-21'] },
    ],
    [
      'dateOrder',
      'House,Name,Bought\nA,B,1/2/2024\nA,C,13/1/2024\nA,D,1/13/2024',
      'dmy',
      'mdy',
      { acquiredOn: ['2024-02-01', '2024-01-02'] },
    ],
    [
      'year',
      'House,Name,Bought\nDior,Dune,4 July',
      '2025',
      '2023',
      { acquiredOn: ['2025-07-04', '2023-07-04'] },
    ],
  ])('%s, in %j', async (id, file, assumed, other, outcomes) => {
    const [[field, values]] = Object.entries(outcomes) as [[string, unknown[]]];
    const first = await preview(file);
    const second = await preview(file, { answers: { [id]: other } });
    expect(first.questions).toMatchObject([{ id, assumed }]);
    expect([first.fragrances[0][field], second.fragrances[0][field]]).toEqual(values);
  });

  it('whether a blank house is the one above', async () => {
    const { fragrances, questions } = await preview(
      'House,Name\nDior,Dune\n,Homme\nCaron,Yatagan\n,Infini',
    );
    expect(questions).toMatchObject([{ id: 'blank:0', assumed: 'above' }]);
    expect(fragrances.map(({ house }) => house)).toEqual(['Dior', 'Dior', 'Caron', 'Caron']);
  });

  it('whether one high rating makes the scale 10', async () => {
    const file = `Date,Name,Rating\n${[4, 2, 4, 8].map((rating) => `2026-01-01,Dune,${rating}`).join('\n')}`;
    const { wears, questions } = await preview(file, { answers: { ratingScale: '5' } });
    expect(questions[0].id).toBe('ratingScale');
    expect(wears.map(({ rating }) => rating)).toEqual([4, 2, 4, null]);
  });
});

describe('lists', () => {
  it('takes a house on a line of its own for the lines beneath', async () => {
    const { fragrances } = await preview(
      'Dior:\n- Dune\n- Homme\n\nChanel\nNo 5\n\nHouse of Sillage\nTiara',
    );
    expect(fragrances.map(({ house, name }) => `${house}/${name}`)).toEqual([
      'Dior/Dune',
      'Dior/Homme',
      'Chanel/No 5',
      'House of Sillage/Tiara',
    ]);
  });

  it('takes dated lines for wears', async () => {
    const { wears } = await preview('2026-03-04 Dior - Dune\n5 March 2026: Creed - Aventus');
    expect(wears).toMatchObject([
      { day: '2026-03-04', layers: [{ house: 'Dior', name: 'Dune' }] },
      { day: '2026-03-05', layers: [{ house: 'Creed', name: 'Aventus' }] },
    ]);
  });
});

describe('layers', () => {
  it.each([
    'Date,Fragrance,Sprays\n2026-01-01,Dior - Dune + Caron - Infini,3+2',
    'Date,Fragrance,Sprays\n2026-01-01,Dior - Dune; Caron - Infini,5',
    'Date,Fragrance\n2026-01-01,Dior - Dune (3 sprays) layered with Caron - Infini x2',
    'Date,House,Fragrance,Sprays\n2026-01-01,Dior + Caron,Dune + Infini,3/2',
    'Date,Fragrance,Sprays,Layered with\n2026-01-01,Dior Dune,5,Caron Infini',
    'Date,House 1,Name 1,Sprays 1,House 2,Name 2,Sprays 2\n2026-01-01,Dior,Dune,3,Caron,Infini,2',
  ])('are read from %j', async (file) => {
    expect((await preview(file)).wears[0].layers).toEqual([
      { house: 'Dior', name: 'Dune', sprays: 3 },
      { house: 'Caron', name: 'Infini', sprays: 2 },
    ]);
  });

  it('are not found inside a name', async () => {
    const { wears } = await preview(
      'Date,House,Name\n2026-01-01,Escentric,Molecule 01 + Iris\n2026-01-02,Jo Malone,Sage & Salt',
    );
    expect(wears.map(({ layers }) => layers.length)).toEqual([1, 1]);
  });
});

describe('a row that can’t be imported is listed', () => {
  const collection = (row: string) =>
    `House,Name,Notes,Size\nDior,Dune,,50\nDior,Homme,,50\n\n${row}`;
  const log = (row: string) =>
    `Date,Name\n2026-01-01,Dune\n2026-01-01,Dune\n2026-01-01,Dune\n${row}`;

  it.each([
    [collection('Caron,,,50'), 'no name'],
    [collection(`Caron,${'x'.repeat(81)},,50`), 'Name can have 80 characters'],
    [collection('Kilian,Love, not shy,,50'), 'more cells than there are columns'],
    [log(',Dune'), 'no date'],
    [log('03/2026,Dune'), 'not a day'],
    [log('2026-06-16,Dune'), 'in the future'],
    [log('2026-01-02,nothing'), 'names no fragrance'],
    [log('2026-01-02,A + B + C + D'), 'three layers at most'],
    [log('2026-01-02,Dune + dune'), 'in one wear twice'],
    [log(`2026-01-02,${'x'.repeat(81)}`), 'Name can have 80 characters'],
  ])('with its number and the reason (%#)', async (file, reason) => {
    expect((await preview(file)).problems.filter(({ row }) => row)).toEqual([
      { row: 5, outcome: 'skipped', message: expect.stringContaining(reason) },
    ]);
  });

  it('and can be mended, while another is left out', async () => {
    const mends = { 5: ['Caron', 'Infini', '', '30'], 2: null };
    const { fragrances } = await preview(collection('Caron,,,50'), { mends });
    expect(fragrances).toMatchObject([{ name: 'Homme' }, { name: 'Infini', sizeMl: 30 }]);
  });
});

it('keeps an opened date that is too early in the notes', async () => {
  const { fragrances } = await preview(
    'House,Name,Acquired,Opened\nDior,Dune,2025-02-01,2025-01-01',
  );
  expect(fragrances).toMatchObject([
    { acquiredOn: '2025-02-01', openedOn: null, notes: 'Opened: 2025-01-01' },
  ]);
});
