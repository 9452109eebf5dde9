import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

import { preview } from '@test/imports';

const DAYS = [
  [2025, 3, 14],
  [2024, 12, 1],
  [2025, 4, 5],
] as const;
const MONTHS = { 3: 'March', 4: 'April', 12: 'December' };
type Spell = (year: number, month: 3 | 4 | 12, day: number) => unknown;

const DATES: Record<string, Spell> = {
  iso: (y, m, d) => new Date(Date.UTC(y, m - 1, d)).toISOString().slice(0, 10),
  american: (y, m, d) => `${m}/${d}/${y}`,
  german: (y, m, d) => `${d}.${m}.${y - 2000}`,
  words: (y, m, d) => `${MONTHS[m]} ${d}, ${y}`,
  excel: (y, m, d) => `${d}-${MONTHS[m].slice(0, 3)}-${y - 2000}`,
  serial: (y, m, d) => Date.UTC(y, m - 1, d) / 86_400_000 + 25_569,
};
const ENCODINGS: Record<string, (text: string) => Buffer> = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'Windows-1252': (text) => Buffer.from(text, 'latin1'),
};

function sheet(spell: Spell) {
  const [first, second, third] = DAYS.map(([y, m, d]) => spell(y, m, d));
  return [
    ['Brand', 'Perfume', 'Size', 'Bought', 'Score', 'Season', 'Batch', 'Comments'],
    ['Hermès', 'Terre', 100, first, 9, 'Fall|Winter', 'A1', 'Warm, dry; "flinty"'],
    ['Lancôme', 'Trésor', 7.5, second, 7, 'Spring', 'B2', 'Two\nlines & <more>'],
    ['Dior', 'Dune', 50, third, 8, 'Summer', 'C3', 'Sand'],
  ];
}

const EXPECTED = [
  {
    house: 'Hermès',
    sizeMl: 100,
    acquiredOn: '2025-03-14',
    rating: 4.5,
    tags: ['Fall', 'Winter'],
    notes: 'Warm, dry; "flinty"\nBatch: A1',
  },
  {
    name: 'Trésor',
    sizeMl: 7.5,
    acquiredOn: '2024-12-01',
    notes: 'Two\nlines & <more>\nBatch: B2',
  },
  { acquiredOn: '2025-04-05' },
];

it.each(Object.keys(DATES))(
  'reads a sheet with %s dates alike, however it is saved',
  async (dates) => {
    for (const delimiter of [',', ';', '\t', '|']) {
      for (const encode of Object.values(ENCODINGS)) {
        const file = encode(Papa.unparse(sheet(DATES[dates]!), { delimiter }));
        expect(await preview(file)).toMatchObject({ fragrances: EXPECTED, questions: [] });
      }
    }
  },
);

it('reads it alike as a workbook with date cells', async () => {
  const cells = sheet((y, m, d) => new Date(Date.UTC(y, m - 1, d)));
  const file = await writeXlsxFile(cells as never, { dateFormat: 'mm/dd/yyyy' }).toBuffer();
  expect(await preview(file)).toMatchObject({ fragrances: EXPECTED, questions: [] });
});
