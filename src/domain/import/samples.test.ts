import { draftFrom, planFor, preview, sampleFile } from '@test/imports';

const sample = (name: string, said = {}) => preview(sampleFile(name), said);
const about = (row: number | null, text: string | RegExp) =>
  expect.objectContaining({ row, message: expect.stringMatching(text) });

it('reads a German Excel file with a title and empty rows', async () => {
  const { fragrances, questions } = await sample('german-excel.csv');
  expect(fragrances).toMatchObject([
    {
      house: 'Hermès',
      name: 'Terre d’Hermès',
      concentration: 'edt',
      sizeMl: 100,
      acquiredOn: '2024-08-21',
    },
    {
      house: 'Lancôme',
      name: 'Trésor',
      concentration: 'edp',
      sizeMl: 7.5,
      acquiredOn: '2025-02-03',
    },
    {
      house: '4711',
      name: 'Echt Kölnisch Wasser',
      concentration: 'edc',
      sizeMl: 200,
      acquiredOn: null,
    },
  ]);
  expect(questions).toEqual([]);
});

describe('typed sizes', () => {
  it('reads what it can and reports the rest', async () => {
    const { fragrances, problems } = await sample('typed-sizes.csv');
    expect(fragrances.map(({ sizeMl }) => sizeMl)).toEqual([100, 0.7, 10, null, null, null, 30]);
    expect(fragrances[0]).toMatchObject({
      notes: '- green, milky\nacquired: Airport shop',
      acquiredOn: null,
    });
    expect(fragrances[2]).toMatchObject({ status: 'sold', format: 'decant' });
    expect(fragrances[3].notes).toContain('a few sprays');
    expect(fragrances[4].house).toBe('Unknown house');
    expect(fragrances[6]).toMatchObject({ name: '02', status: 'owned' });
    expect(problems).toEqual([
      about(null, 'format of 4 fragrances is guessed'),
      about(5, 'a few sprays'),
      about(6, 'Unknown house'),
    ]);
  });

  it('asks once about each unknown status, and follows the answers', async () => {
    const answers = { 'status:want': 'skip' };
    const { fragrances, questions, problems } = await sample('typed-sizes.csv', { answers });
    expect(questions.map(({ id }) => id)).toEqual(Object.keys(answers));
    expect(fragrances.filter(({ format }) => format === 'sample')).toHaveLength(2);
    expect(fragrances.map(({ name }) => name)).not.toContain('Oud Wood');
    expect(problems).toContainEqual(about(7, 'skip the status “want”'));
  });
});

it('reads Parfumo’s export', async () => {
  const { fragrances } = await sample('parfumo-export.csv');
  expect(fragrances).toMatchObject([
    {
      house: 'Dior',
      name: 'Eau Sauvage',
      concentration: 'edt',
      sizeMl: 100,
      tags: ['Men'],
      notes: 'Summer\nYear: 1966\nPaid: € 90,00',
    },
    { name: 'Shalimar', concentration: 'extrait', sizeMl: 30 },
    { name: 'Shalimar', concentration: 'extrait', sizeMl: 30 },
    { name: 'Gold (Bold)', concentration: null, sizeMl: null },
  ]);
});

it('reads a wide sheet with line breaks in its cells', async () => {
  const { fragrances, problems } = await sample('wide-sheet.csv');
  expect(fragrances).toMatchObject([
    {
      name: 'N°5',
      leftMl: 62.4,
      concentration: 'edp',
      openedOn: '2025-07-01',
      tags: ['classic', 'evening'],
    },
    { house: 'Al Haramain / الحرمين', leftMl: null, concentration: 'oil', openedOn: null },
    { name: 'No. 89', leftMl: 50, concentration: 'other' },
  ]);
  expect(problems).toEqual(expect.arrayContaining([about(2, '07/2025'), about(3, 'UNKNOWN')]));
});

it('reads a wear log whose one 3/19 shows that months come first', async () => {
  const { wears, questions, problems } = await sample('wear-log.csv');
  expect(wears).toMatchObject([
    {
      day: '2026-03-04',
      layers: [{ name: 'Philosykos', sprays: 4 }],
      occasion: 'Work',
      rating: 4,
      longevityHours: 6,
    },
    { day: '2026-03-05', layers: [{ name: "terre d'hermes", sprays: 3 }], rating: null },
    { day: '2026-03-05', rating: 5, notes: 'Warm, sweet\nrating_today: 4.5' },
    { day: '2026-03-19', layers: [{ name: 'Philosykos', sprays: 4 }] },
  ]);
  expect(questions.map(({ id }) => id)).toEqual(['names']);
  expect(problems).toEqual([about(null, 'usual dose'), about(4, '“4.5” became 5')]);
});

it.each([
  ['dmy', ['2026-04-03', '2026-04-05']],
  ['mdy', ['2026-03-04', '2026-05-04']],
])('asks once for the order of ambiguous dates, and takes %s', async (dateOrder, days) => {
  const { wears, questions } = await sample('ambiguous-dates.csv', { answers: { dateOrder } });
  expect(questions.filter(({ id }) => id === 'dateOrder')).toHaveLength(1);
  expect(wears.map(({ day }) => day)).toEqual(days);
});

it('splits a plain list at the first spaced dash', async () => {
  expect((await sample('plain-list.txt')).fragrances).toMatchObject([
    { house: 'Maison Margiela', name: 'By the Fireplace' },
    { house: 'Frédéric Malle', name: 'Portrait of a Lady' },
    { house: 'Tauer', name: "№ 02 - L'Air du Désert Marocain" },
    { house: 'Jean-Paul Gaultier', name: 'Le Male', concentration: 'edt' },
  ]);
});

it('keeps a collector’s own columns, but for ids and pictures', async () => {
  const { fragrances, problems, questions } = await sample('own-columns.csv');
  expect(fragrances).toMatchObject([
    {
      rating: 4.5,
      tags: ['Fall', 'Winter', 'Amber'],
      notes: 'Hay and honey\nPerfumer: Sheldrake\nBatch: 7K12\nTimes worn: 57',
    },
    {
      rating: 3.5,
      tags: ['Spring', 'Summer', 'Green'],
      notes: 'Perfumer: Giacobetti\nBatch: A301\nTimes worn: 12',
    },
    { rating: 4, tags: ['Fall', 'Woody'], notes: 'Wet ink\nPerfumer: Lorson\nTimes worn: 3' },
  ]);
  expect(problems).toContainEqual(about(null, /^Columns left out: “ID”, “Picture”\.$/));
  expect(questions).toEqual([]);
});

it('takes no count for the size', async () => {
  const vial = { sizeMl: 2, format: 'sample' };
  expect(await sample('sample-order.csv')).toMatchObject({
    fragrances: [vial, vial],
    questions: [],
  });
});

it('asks which of two columns is the size, and keeps the other', async () => {
  const { fragrances, questions } = await sample('two-sizes.csv', {
    answers: { 'column:size': '4' },
  });
  expect(questions).toMatchObject([
    { id: 'column:size', row: 2, readings: ['Size: 2', 'Size: 100'] },
  ]);
  expect(fragrances).toMatchObject([
    { sizeMl: 100, notes: expect.stringContaining('s_ml: 2') },
    { sizeMl: 50 },
  ]);
});

it('keeps a factory’s dates in the notes, and says once that months became days', async () => {
  const { fragrances, problems } = await sample('factory-dates.csv');
  expect(fragrances.map(({ acquiredOn, openedOn }) => [acquiredOn, openedOn])).toEqual([
    [null, '2025-06-01'],
    [null, '2025-07-01'],
    [null, '2025-07-01'],
  ]);
  expect(fragrances[0].notes).toMatch(/^Production date: 04\/2022\nExpiration date: 04\/2027/);
  expect(problems.filter(({ message }) => message.includes('Opened'))).toMatchObject([
    { row: null, rows: [2, 3, 4] },
  ]);
  expect(problems.filter(({ row }) => row)).toEqual([]);
});

it('cuts a long note, and says so', async () => {
  const { fragrances, problems } = await sample('long-note.csv');
  expect(fragrances).toHaveLength(2);
  expect(sampleFile('long-note.csv').toString()).toContain(`,${fragrances[0].notes}`);
  expect(fragrances[0].notes.length).toBeGreaterThanOrEqual(1999);
  expect(fragrances[0].notes.length).toBeLessThanOrEqual(2000);
  expect(problems).toContainEqual(about(2, 'cut at 2,000 characters'));
});

it.each([
  [
    'house-headings.txt',
    'Dior/Sauvage, Dior/Fahrenheit, Chanel/No. 5, Papillon/Salome, Papillon/Anubis, Slumberhouse/Norne, Guerlain/Shalimar',
  ],
  [
    'house-then-names.txt',
    'Dior/Sauvage, Dior/Fahrenheit, Dior/Dune, Chanel/No 5, Chanel/Coco, Creed/Aventus',
  ],
  ['note-with-front-matter.md', 'Dior/Dune, Chanel/Coco'],
])('finds the houses in %s', async (name, expected) => {
  const { fragrances } = await sample(name);
  expect(fragrances.map(({ house, name }) => `${house}/${name}`).join(', ')).toBe(expected);
});

it('takes what follows a comma for details', async () => {
  expect((await sample('comma-lines.txt')).fragrances).toMatchObject([
    { house: 'Dior', name: 'Sauvage', concentration: 'edt', sizeMl: 100 },
    { house: 'Chanel', name: 'No 5', sizeMl: 50 },
    { house: 'Creed', name: 'Aventus' },
    { house: 'Le Labo', name: 'Santal 33', format: 'sample' },
  ]);
});

it('ends a heading at the next', async () => {
  expect((await sample('sections.txt')).fragrances).toMatchObject([
    { name: 'Sauvage', status: 'sold', tags: [] },
    { house: 'Tom Ford', status: 'owned', tags: ['Winter'] },
    { house: 'Creed', status: 'owned', tags: ['Winter'] },
  ]);
});

it('runs a diary over New Year', async () => {
  const { wears } = planFor(
    await draftFrom(sampleFile('new-year-diary.txt')),
    Date.UTC(2027, 0, 6),
  );
  expect(wears.map(({ day }) => day)).toEqual([
    '2026-12-28',
    '2026-12-30',
    '2027-01-02',
    '2027-01-04',
  ]);
});

it('reads a quotation, a span of time and ten stars', async () => {
  const { wears } = planFor(await draftFrom(sampleFile('odd-cells.csv')));
  expect(wears).toMatchObject([
    {
      wornAt: Date.UTC(2026, 2, 14, 8),
      utcOffset: 0,
      rating: 3,
      notes: expect.stringMatching(/^"Beast mode" they say/),
    },
    { rating: 4 },
  ]);
});
