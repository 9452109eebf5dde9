import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { RuleError } from '@/domain/rule-error';
import { preview, sampleFile, workbookOf } from '@test/imports';

import { bundleForNode } from '../../../scripts/bundle';

describe('with a heap of 256 MB', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'import-'));
  const [script, input] = [path.join(folder, 'preview.js'), path.join(folder, 'input')];
  beforeAll(async () =>
    writeFileSync(script, await bundleForNode("require('./scripts/preview-import')")),
  );
  afterAll(() => rmSync(folder, { recursive: true }));
  const gap = ' '.repeat(100_000);
  const text = (value: string) => `<c t="str"><v>${value}</v></c>`;

  it.each<[string, () => string | Uint8Array, RegExp]>([
    ['a far cell', () => sampleFile('far-cell.xlsx'), /^Row 1048576 has more than 200 columns/],
    ['a far cell with prefixes', () => sampleFile('far-cell-prefixed.xlsx'), /^Row 1048576 has/],
    ['far cells on five sheets', () => sampleFile('far-cells-five-sheets.xlsx'), /"name": "Dune"/],
    [
      'a row of ten million cells',
      () => `House,Name\n${'a,'.repeat(1e7)}`,
      /^Row 2 has more than 200/,
    ],
    ['a quoted line of 19 MB', () => `"${'a'.repeat(19e6)}"`, /^Row 1 .* a million characters/],
    [
      '100,000 spaces in a time and in sprays',
      () =>
        `Date,Name,Time,Sprays\n2026-01-01,Dune,8:00${gap}pm,4${gap}sprays\n2026-01-02,Dune,8:00,2`,
      /"sprays": 4/,
    ],
    [
      '300,000 spaces in the house of a wear',
      () => `Date,House,Name,Sprays\n2026-01-01,Le${gap.repeat(3)}Labo,Santal 33,4`,
      /"house": "Le Labo"/,
    ],
    [
      'a far column in every row',
      () => workbookOf(`<row>${text('a')}<c r="GR1"><v>1</v></c></row>`.repeat(26_000)),
      /5 million cells/,
    ],
    [
      'a cell of two million characters',
      () => workbookOf(`<row>${text('a'.repeat(2e6))}</row>`),
      /a million characters/,
    ],
    [
      'a cell of 19 MB of doubled quotes on many lines',
      () => `House,Name,Notes\nDior,Dune,"${`${'""'.repeat(5000)}\n`.repeat(1900)}"`,
      /10,000 quotation marks/,
    ],
    [
      '400,000 marks on a letter',
      () => `House,Name\nDior,a${'\u0323\u0301'.repeat(2e5)}`,
      /"name": "ạ/,
    ],
    [
      '90,000 remarks on one line',
      () => `Dior - Dune\n${'  so warm\n'.repeat(9e4)}`,
      /Notes are cut/,
    ],
    ['elements nested without end', () => workbookOf('<a>'.repeat(1e5)), /damaged/],
  ])('%s is read or refused', (_, file, said) => {
    writeFileSync(input, file());
    const args = ['--max-old-space-size=256', script, input];
    const { stdout, stderr } = spawnSync(process.execPath, args, {
      encoding: 'utf8',
      timeout: 30_000,
      maxBuffer: 2 ** 25,
    });
    expect(stderr || stdout).toMatch(said);
  });
});

describe('work grows with a text’s length, not with its square', () => {
  const LENGTH = 30_000;
  const pieces = [
    ...' \t,;:.-+/()[]"*#_=1ax★½',
    ', ',
    ' - ',
    ' by ',
    'ml',
    'Dior ',
    '8:00',
    '\u0323\u0301',
    ' (a',
    'A',
  ];
  const piece = (maxLength: number) => fc.string({ unit: fc.constantFrom(...pieces), maxLength });
  const pumped = fc
    .tuple(piece(2), piece(2).filter(Boolean), piece(2))
    .map(([start, unit, end]) => start + unit.repeat(LENGTH / unit.length) + end);

  const inEveryColumn = (headings: string, usual: string) => (text: string) => {
    const cells = usual.split(',');
    const quoted = `"${text.replaceAll('"', '""')}"`;
    const odd = cells.map((_, at) => cells.map((cell, column) => (column === at ? quoted : cell)));
    return [headings, ...cells.map(() => usual), ...odd].join('\n');
  };

  /** In this process's own processor time, which a busy machine doesn't stretch. */
  async function cost(file: string) {
    const before = process.cpuUsage();
    await preview(file).catch((error) => expect(error).toBeInstanceOf(RuleError));
    return process.cpuUsage(before).user;
  }

  it.each<[string, (text: string) => string]>([
    [
      'a collection',
      inEveryColumn(
        'House,Name,Type,Format,Size,Left,Status,Qty,Bought,Rating,Tags,Per spray,Shop',
        'Dior,Dune,EDT,Bottle,50,40,Owned,1,2025-01-02,4,Warm,0.1,Here',
      ),
    ],
    [
      'a wear log',
      inEveryColumn(
        'Date,Time,House,Name,Sprays,Occasion,Hours',
        '2026-01-02,8:00,Dior,Dune,3,Work,6',
      ),
    ],
    ['a list', (text) => `Dior:\n- Dune\n- ${text}\n\n${text}\nChanel: ${text}\n  Coco`],
    ['a bare text', (text) => `${text}\nHouse,Name\nDior,${text}`],
  ])(
    'in %s',
    async (_, fileWith) => {
      const plain = await cost(fileWith('ab '.repeat(LENGTH / 3)));
      await fc.assert(
        fc.asyncProperty(pumped, async (text) => {
          // The square would be thousands of times as much.
          expect(await cost(fileWith(text))).toBeLessThan(30 * Math.max(plain, 20_000));
        }),
        { seed: 14, numRuns: 25, endOnFailure: true },
      );
    },
    60_000,
  );
});
