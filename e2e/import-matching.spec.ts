import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { downloadBy } from './support/exports';
import { chooseSpreadsheet } from './support/import';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const tap = (page: Page, name: string | RegExp) => button(page, name).click();
const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const rows = (page: Page) => page.getByTestId('import-row');

async function preview(page: Page, text: string) {
  await page.goto('/import');
  const file = { name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await chooseSpreadsheet(page, file);
  await tap(page, 'Preview');
}

test('rows mended in any field or left out are known again, and can be added anyway', async ({
  page,
}) => {
  const sheet = 'Name,Size\nAventis,50\nDune,50\nInfini,30\nJules,100';
  await preview(page, sheet);
  await tap(page, /4 rows are like row 2. It has no house/);
  await expect(rows(page)).toHaveCount(4);
  await tap(page, /Aventis/);
  await field(page, 'House').fill('Creed');
  await field(page, 'Name').fill('Aventus');
  await tap(page, 'More fields');
  await field(page, 'Concentration').fill('EDP');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(rows(page).first()).toContainText(/Creed.*Aventus.*EDP/);
  await tap(page, 'Show all rows');
  await tap(page, /Dune/);
  await tap(page, 'Leave out');
  await tap(page, 'Import 3 fragrances');
  await expect(page.getByText('Import complete')).toBeVisible();

  await preview(page, sheet);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await expect(rows(page).filter({ hasText: 'left it out before' })).toHaveCount(2);
  await expectAccessible(page);
  await tap(page, /Dune/);
  await tap(page, 'Add anyway');
  await tap(page, 'Import 1 fragrance');
  await tap(page, 'Open Collection');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(4);
});

test('a misspelt name is asked about, and wears of namesakes show their container', async ({
  page,
}) => {
  const { records, add } = newRecords();
  add('Le Labo', 'Santal 33');
  add('Dior', 'Sauvage', { concentration: 'edt' });
  add('Dior', 'Sauvage', { format: 'decant', size: 1000 });
  await seed(page, records, '/');
  await preview(page, 'Date,Name,Sprays\n2026-01-05,Santall 33,2\n2026-01-06,Sauvage EDP,3');
  await expect(rows(page).last()).toContainText('Dior · EDP · Decant · 10 ml');
  await tap(page, 'Import 2 wears and 1 fragrance');
  await expect(page.getByText('Answer 1 question above first.')).toBeVisible();
  await expectAccessible(page);
  await choose(page, /^Yes/);
  await tap(page, 'Import 2 wears');
  await tap(page, 'Open Wear Log');
  await expect(page.getByTestId('wear-row').last()).toContainText('Santal 33');
});

test('our own CSV, edited, gives a Changed list that is applied and undone', async ({ page }) => {
  const { records, add, wear } = newRecords();
  wear(3, { [add('Diptyque', 'Philosykos', { tags: ['Fig'] })]: 4 });
  add('Diptyque', 'Tam Dao');
  await seed(page, records, '/settings/export');
  const exported = (await downloadBy(page, 'Fragrances CSV')).buffer.toString();
  await preview(page, exported);
  await expect(page.getByText('Nothing new to import')).toBeVisible();

  await preview(page, exported.replace(',Fig,', ',Fig;Summer,').replace(',99.60,', ',62.5,'));
  await expect(page.getByRole('radio', { name: 'Changed (1)' })).toBeChecked();
  await expect(rows(page)).toHaveText([/Tags: Fig → Fig, Summer.*Left: 99.60 ml → 62.50 ml/]);
  await expectAccessible(page);
  await tap(page, 'Change 1 fragrance');
  await expect(page.getByText('1 fragrance changed')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'Bring it back');
  await tap(page, 'Open Collection');
  await expect(button(page, /Philosykos.*99\.60 ml/)).toBeVisible();
});

test('a line of several fragrances is left out whole, and that alone is remembered', async ({
  page,
}) => {
  const { records, add } = newRecords();
  add('Creed', 'Aventus');
  await seed(page, records, '/');
  const list = 'Dior: Sauvage, Fahrenheit, Dune\nCreed: Aventus';
  await preview(page, list);
  await choose(page, /^Yes/);
  await tap(page, /^Dior Fahrenheit/);
  await tap(page, 'Leave all 3 out');
  await tap(page, 'Remember my choices');
  await expect(page.getByText('Import complete')).toBeVisible();

  await preview(page, list);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await tap(page, /Dior – Dune/);
  await expect(button(page, 'Add all 3 anyway')).toBeVisible();
});
