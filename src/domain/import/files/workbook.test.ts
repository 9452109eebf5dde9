import { zipSync } from 'fflate';

import { preview } from '@test/imports';

import { openFile } from './open-file';

const text = (value: string) => `t="inlineStr"><is><t>${value}</t></is>`;

/** Style 1 has the format `code`. */
function workbook(code: string, rows: string[][]) {
  const cells = (row: string[], number: number) =>
    row.map((cell, column) => `<c r="${'ABCD'[column]}${number}" ${cell}</c>`).join('');
  const body = rows.map((row, index) => `<row r="${index + 1}">${cells(row, index + 1)}</row>`);
  const link = (id: string, target: string) =>
    `<Relationship Id="${id}" Target="${target}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${id}"/>`;
  const parts = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="A" r:id="worksheet"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>${link('worksheet', 'worksheets/a.xml')}${link('styles', 'styles.xml')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${code.replaceAll('"', '&quot;')}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/worksheets/a.xml': `<worksheet><sheetData>${body.join('')}</sheetData></worksheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)])),
  );
}

it.each([
  ['0.0" oz"', '0.5', '0.5 oz'],
  ['0.0\\ \\m\\l', '62.399999999999999', '62.4 ml'],
  ['0.0%', '0.625', '62.5%'],
  ['0"%"', '80', '80 %'],
  ['[h]:mm', '1.25', '30 h'],
  ['0.00', '7.5', '7.5'],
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
