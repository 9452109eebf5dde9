import Papa from 'papaparse';
import { button } from './support/controls';
import { downloadBy } from './support/exports';
import { addBottle, wearFromDetail } from './support/fragrance-steps';
import { expect, test } from './support/test';

function readCsv(file: Buffer) {
  const { data, errors } = Papa.parse(file.toString(), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

test('Check 9: a name with a comma and a quote stays in its column', async ({ page }) => {
  await addBottle(page, { house: 'Hermès', name: 'Terre, "Intense"' });
  await page.goto('/settings');
  await button(page, 'Export').click();
  const { name, buffer } = await downloadBy(page, 'Fragrances CSV');

  expect(name).toMatch(/^fragrances-\d{4}-\d\d-\d\d\.csv$/);
  expect([...buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(buffer.toString()).toContain('\r\nHermès,"Terre, ""Intense""",');
  expect(readCsv(buffer)).toMatchObject([
    {
      House: 'Hermès',
      Name: 'Terre, "Intense"',
      Format: 'Bottle',
      'Balance (ml)': '100.00',
    },
  ]);
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the files keep text as text, numbers as numbers and the local time', async ({ page }) => {
    await addBottle(page, { house: '@home', name: '=1+1', size: '0.1' });
    await wearFromDetail(page, 5);
    await page.goto('/settings/export');

    expect(readCsv((await downloadBy(page, 'Fragrances CSV')).buffer)).toMatchObject([
      { House: "'@home", Name: "'=1+1", 'Balance (ml)': '-0.40' },
    ]);
    expect(readCsv((await downloadBy(page, 'Wears CSV')).buffer)).toMatchObject([
      { 'Layer 1': "'@home – =1+1 (5 sprays)", 'Worn at': expect.stringMatching(/\+09:00$/) },
    ]);
    const summary = await downloadBy(page, 'Text summary');
    expect(summary.buffer.toString()).toContain('1 wear of 1 scent: 5 sprays, 0.50 ml.');
  });
});
