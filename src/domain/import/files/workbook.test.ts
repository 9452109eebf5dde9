import { unzipSync, zipSync } from 'fflate';

import { draftFrom, preview, workbookOf } from '@test/imports';

import { openFile } from './open-file';

const text = (value: string) => `t="inlineStr"><is><t>${value}</t></is>`;

/** Style 1 has the format `code`. */
function workbook(code: string, rows: string[][]) {
  const cells = (row: string[], number: number) =>
    row.map((cell, column) => `<c r="${'ABCD'[column]}${number}" ${cell}</c>`).join('');
  const body = rows.map((row, index) => `<row r="${index + 1}">${cells(row, index + 1)}</row>`);
  const styles = `<numFmts><numFmt numFmtId="164" formatCode="${code.replaceAll('"', '&quot;')}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>`;
  return workbookOf(body.join(''), { styles });
}

const firstRow = async (file: Uint8Array) => (await openFile(file)).sheets[0]!.rows[0]!.cells;

it.each([
  ['0.0" oz"', '0.5', '0.5 oz'],
  ['0.0\\ \\m\\l', '62.399999999999999', '62.4 ml'],
  ['0.0%', '0.625', '62.5%'],
  ['0"%"', '80', '80 %'],
  ['[h]:mm', '1.25', '30 h'],
  ['0000', '71', '0071'],
  ['0.0"/10"', '4', '4/10'],
  ['0.00', '7.5', '7.5'],
  ['[Red]0.0" days"', '7.5', '7.5'],
  ['[$-409]d\\-mmm\\-yy;@', '45720', '2025-03-04'],
  ['yyyy-mm-dd hh:mm', '45720.340277777', '2025-03-04 08:10'],
  ['h:mm AM/PM', '0.75', '18:00'],
])('reads a cell with the format %s as it is shown', async (code, stored, shown) => {
  const { sheets } = await openFile(workbook(code, [[`s="1" t="n"><f>B1</f><v>${stored}</v>`]]));
  expect(sheets[0]!.rows).toEqual([{ number: 1, cells: [shown] }]);
});

it('reports a formula’s error with its row', async () => {
  const { fragrances, problems } = await preview(
    workbook('0%', [
      ['House', 'Name', 'Size', 'Left'].map(text),
      [text('Dior'), text('Dune'), '><v>50</v>', 's="1" t="e"><f>1/0</f><v>#DIV/0!</v>'],
    ]),
  );
  expect(fragrances).toMatchObject([{ sizeMl: 50, leftMl: null, notes: '' }]);
  expect(problems).toContainEqual({
    row: 2,
    outcome: 'changed',
    message: expect.stringContaining('Left: “#DIV/0!”'),
  });
});

it('reads text in runs, with escapes and emoji, and without its reading aid', async () => {
  const strings =
    '<si><r><t>Du</t></r><r><t>ne &amp; &#127801;</t></r><rPh><t>aid</t></rPh></si><si><t>a_x000A_b</t></si>';
  const cells =
    '<c t="s"><v>0</v></c><c/><c t="s"><v>1</v></c><c t="b"><v>1</v></c><c><f>A1</f></c>';
  expect(await firstRow(workbookOf(`<row>${cells}</row>`, { strings }))).toEqual([
    'Dune & 🌹',
    '',
    'a\nb',
    'true',
  ]);
});

it('counts days from 1904 where the workbook does', async () => {
  const parts = {
    styles: '<cellXfs><xf numFmtId="14"/></cellXfs>',
    settings: '<workbookPr date1904="1"/>',
  };
  expect(await firstRow(workbookOf('<row><c><v>44258</v></c></row>', parts))).toEqual([
    '2025-03-04',
  ]);
});

it('reads a long sheet whole, in many steps that report progress', async () => {
  const names = Array.from({ length: 5000 }, (_, index) => `Été ${(index * 7919) % 10_007}`);
  const fractions: number[] = [];
  const file = workbookOf(names.map((name) => `<row><c ${text(name)}</c></row>`).join(''));
  const { sheets } = await openFile(file, undefined, (fraction) => void fractions.push(fraction));
  expect(sheets[0]!.rows.map(({ cells }) => cells[0])).toEqual(names);
  expect(fractions.length).toBeGreaterThan(names.length / 300);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

it('starts with neither a hidden sheet nor what is sold', async () => {
  const parts = unzipSync(workbookOf(`<row><c ${text('Dior - Dune')}</c></row>`));
  const sheets = ['name="Old" state="hidden"', 'name="Sold 2024"', 'name="Mine"'];
  const xml = sheets.map((sheet) => `<sheet ${sheet} r:id="a"/>`).join('');
  // One part is read three times, which the declared sizes must allow for.
  parts.padding = new Uint8Array(1000);
  parts['xl/workbook.xml'] = Buffer.from(`<workbook><sheets>${xml}</sheets></workbook>`);
  expect((await draftFrom(zipSync(parts))).sheetName).toBe('Mine');
});
