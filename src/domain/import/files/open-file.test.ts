import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { fragranceDraft } from '@/domain/fragrances';
import { RuleError } from '@/domain/rule-error';
import { wearContent } from '@/domain/wears/wears';
import { atOnce } from '@test/at-once';
import { draftFrom, planFor, preview, reportFor, sampleFile } from '@test/imports';

import { draftOf } from '../rows/draft';
import { tellingWords } from './encoding';
import { openFile } from './open-file';

// As on Hermes, there is no Worker.
jest.mock('worker_threads', () => ({}));

const CLEAN = 'Brand,Name,Size,Notes\nHermès,Terre,100,"Warm, dry"\nLancôme,Trésor,7.5,\n';
const SEMICOLONS = 'Brand;Name;Size;Notes\nHermès;Terre;100;Warm, dry\nLancôme;Trésor;7,5;\n';

describe('a file as people save it', () => {
  it.each<[string, string | Uint8Array]>([
    ['semicolons and decimal commas', SEMICOLONS],
    ['tabs', SEMICOLONS.replaceAll(';', '\t')],
    ['a sep line', `sep=;\r\n${SEMICOLONS}`],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['a space after each comma', CLEAN.replace(/,(?! )/g, ', ')],
    ['titles without separators', `My perfumes\nExported 2026-01-02, 10:00\n\n${SEMICOLONS}`],
    ['headings in capitals', CLEAN.replace(/^.*/, (line) => line.toUpperCase())],
    ['a row of units', CLEAN.replace('\n', '\n,,ml,\n')],
    ['a row of totals', `${CLEAN}Total,,107.5,\n`],
    ['headings repeated', CLEAN.replace('Lancôme', 'Brand,Name,Size,Notes\nLancôme')],
    ['rows of bare separators', `${CLEAN},,,\n  \n,,,\n`],
    [
      'a Markdown table',
      `\`\`\`\n${SEMICOLONS.replace(/^.+$/gm, (line) => `| ${line.replaceAll(';', ' | ')} |`).replace('\n', '\n|---|---|---|---|\n')}\`\`\``,
    ],
  ])('with %s gives the same records', async (_, file) => {
    const { fragrances, questions } = await preview(file);
    expect(fragrances).toMatchObject([
      { house: 'Hermès', name: 'Terre', sizeMl: 100, notes: 'Warm, dry' },
      { house: 'Lancôme', name: 'Trésor', sizeMl: 7.5, notes: '' },
    ]);
    expect(questions).toEqual([]);
  });

  it('shows a word to check the encoding by, and takes another encoding', async () => {
    const macRoman = Buffer.from('Brand,Name\nHerm\x8Fs,Terre\n', 'latin1');
    expect(tellingWords((await openFile(macRoman)).encoding!)).toBe('Herm\x8Fs');
    const { encoding, sheets } = await openFile(macRoman, 'macintosh');
    expect([tellingWords(encoding!), sheets[0]!.rows[1]!.cells[0]]).toEqual(['Hermès', 'Hermès']);
    expect((await openFile(Buffer.from('Hermès - Terre'))).encoding).toBeNull();
  });

  it.each([
    ['windows-1251', 'c4e8eef0', 'Диор'],
    ['shift_jis', '8356 8383 836c 838b', 'シャネル'],
    ['windows-1250', '52f3bf61', 'Róża'],
    ['gb18030', 'b5cfb0c2', '迪奥'],
  ])('waits for the person’s choice of %s', async (name, hex, word) => {
    const house = Buffer.from(hex.replaceAll(' ', ''), 'hex');
    const file = Buffer.concat([Buffer.from('Brand,Name\n'), house, Buffer.from(',Dune')]);
    expect((await openFile(file)).encoding!.unsure).toBe(true);
    const { encoding } = await openFile(file, name);
    expect([encoding!.unsure, tellingWords(encoding!)]).toEqual([false, word]);
  });
});

describe('a workbook saved by LibreOffice', () => {
  it('starts with the collection, and reads percent, date and merged cells', async () => {
    const answers = { 'blank:0': 'above' };
    expect((await preview(sampleFile('workbook.xlsx'), { answers })).fragrances).toMatchObject([
      { house: 'Diptyque', name: 'Philosykos', leftMl: 62.5, acquiredOn: '2025-03-04' },
      { house: 'Diptyque', name: 'Tam Dao', leftMl: 37.5, acquiredOn: '2025-04-03' },
      { house: 'Hermès', leftMl: 12.3 },
      { house: '4711', sizeMl: 170 },
    ]);
  });

  it('has its other sheets too', async () => {
    const { sheets } = await openFile(sampleFile('workbook.xlsx'));
    expect(sheets.map(({ name }) => name)).toEqual(['Wishlist', 'Collection', 'Wears']);
    expect(sheets[2]!.rows[1]!.cells).toEqual([
      '2026-01-02',
      '08:10',
      'Philosykos + Tam Dao',
      '3+2',
      '4',
    ]);
    expect(reportFor(atOnce(draftOf(sheets[2]!))).wears).toHaveLength(3);
  });
});

it('reads a workbook with a large part, though there is no Worker', async () => {
  const parts = unzipSync(sampleFile('workbook.xlsx'));
  const sheet = 'xl/worksheets/sheet2.xml';
  parts[sheet] = Buffer.concat([parts[sheet]!, Buffer.alloc(600_000, ' ')]);
  const bytes = zipSync(parts);
  expect((await preview(bytes)).fragrances).toHaveLength(4);
});

describe('a refusal says what to do', () => {
  const claiming = (size: number) => {
    const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1000) }, { level: 0 }));
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return zip;
  };

  it.each<[string, () => string | Uint8Array, RegExp]>([
    ['an empty file', () => '', /is empty/],
    ['bare separators', () => ';;;\n;;;\n', /is empty/],
    ['headings alone', () => 'Brand,Name\n', /headings but no rows/],
    ['a PDF', () => '%PDF-1.7\n', /PDF.*paste/],
    ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls.*save it as \.xlsx/],
    ['a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex'), /not a spreadsheet/],
    ['a backup', () => '{"format":"fragrance-ledger-backup","data":{}}', /backup.*Use Restore/],
    ['another zip', () => zipSync({ 'content.xml': new Uint8Array(9) }), /OpenDocument.*save it/],
    ['half a workbook', () => sampleFile('workbook.xlsx').subarray(0, 3000), /damaged/],
    ['an open quote', () => 'Brand,Name\nKilian,"Love\nDior,Dune\n', /Row 2 has a quotation mark/],
    ['over 20 MB', () => new Uint8Array(20 * 1024 * 1024 + 1), /larger than 20 MB/],
    ['over 200 MB unpacked', () => claiming(201 * 1024 * 1024), /more than 200 MB/],
    ['over 100,000 rows', () => `Brand,Name\n${'a,b\n'.repeat(100_001)}`, /100,000 rows/],
    ['over 200 columns', () => `Brand,Name${',x'.repeat(200)}\na,b\n`, /200 columns/],
  ])('for %s', async (_, file, message) => {
    await expect(preview(file())).rejects.toThrow(message);
  });
});

it('reads or refuses any file, and accounts for every row', async () => {
  const headings = [
    'Brand',
    'Name',
    'Size',
    'Left',
    'Date',
    'Time',
    'Opened',
    'Sprays',
    'Rating',
    'Longevity',
    'Status',
    'Tags',
    'Notes',
  ];
  const pieces = [
    ...'0123456789/.-:+%() ½★x',
    '2025',
    'ml',
    'oz',
    'e9',
    'May',
    'EDP',
    'Dior',
    ' - ',
    ' by ',
  ];
  const cell = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 7 });
  const rows = fc.array(fc.array(cell, { minLength: 13, maxLength: 13 }), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(headings.slice(2)), rows, async (chosen, body) => {
      const names = ['Brand', 'Name', ...chosen];
      const filled = body
        .map((cells) => cells.slice(0, names.length))
        .filter((cells) => cells.join('').trim());
      const file = [names, ...filled].map((cells) => cells.join(';')).join('\n');
      const plan = await draftFrom(file)
        .then((draft) => planFor(draft))
        .catch((error) => void expect(error).toBeInstanceOf(RuleError));
      if (!plan) return;
      const skipped = plan.problems.filter(({ outcome, row }) => row && outcome !== 'changed');
      const rowsSeen = new Set(
        [...plan.fragrances, ...plan.wears, ...skipped].map(({ row }) => row),
      );
      expect(rowsSeen.size).toBe(filled.length);
      for (const { draft } of plan.fragrances) expect(fragranceDraft.parse(draft)).toEqual(draft);
      for (const wear of plan.wears) {
        const layers = wear.layers.map(({ sprays }, nth) => ({ fragranceId: `${nth}`, sprays }));
        expect({ ...wear, layers }).toMatchObject(wearContent.parse({ ...wear, layers }));
      }
    }),
    { seed: 6, numRuns: 1500 },
  );
});
