import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { chooseSpreadsheet } from './support/import';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

type File = string | { name: string; mimeType: string; buffer: Buffer };

const csv = (text: string) => ({
  name: 'sheet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});
const tap = (page: Page, name: string | RegExp) => button(page, name).click();
const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();

function chooseFile(page: Page, file: File) {
  const fixture = (name: string) => path.join(__dirname, '../test/fixtures/import', name);
  return chooseSpreadsheet(page, typeof file === 'string' ? fixture(file) : file);
}

async function previewFile(page: Page, file: File) {
  await page.goto('/import');
  await chooseFile(page, file);
  await tap(page, 'Preview');
}

test('a tidy file is imported in five taps, and only once', async ({ page }) => {
  await page.goto('/');
  const taps = await countTaps(page);
  await tap(page, 'Import a spreadsheet');
  await chooseFile(page, 'german-excel.csv');
  await expect(page.getByRole('button', { name: 'Gekauft: Acquired date' })).toBeVisible();
  await tap(page, 'Preview');
  await tap(page, 'Import 3 fragrances');
  await expect(page.getByText('Import complete')).toBeVisible();
  // The fifth is on the file, in the system's picker.
  expect(await taps()).toBe(4);

  await tap(page, 'Open Collection');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(3);
  await expect(page.getByTestId('fragrance-row').filter({ hasText: 'Trésor' })).toContainText(
    '7.50 ml',
  );

  await previewFile(page, 'german-excel.csv');
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test('a workbook brings its collection, then its wears, and measured levels stay', async ({
  page,
}) => {
  await previewFile(page, 'workbook.xlsx');
  await tap(page, 'Import 4 fragrances');
  await expect(page.getByText('Answer 1 question above first.')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'The same as above');
  await expect(page.getByTestId('import-row').filter({ hasText: 'Tam Dao' })).toContainText(
    'Diptyque',
  );
  await tap(page, 'Import 4 fragrances');

  await tap(page, 'Wears');
  await expectAccessible(page);
  await tap(page, 'Preview');
  await expect(page.getByRole('switch', { name: 'Keep measured levels' })).toBeChecked();
  await tap(page, '1 name to match');
  await expectAccessible(page);
  await tap(page, /Santal 33/);
  await choose(page, 'Skip 1 wear');
  await tap(page, 'Done');
  await tap(page, 'Import 2 wears');
  await tap(page, 'Open Wear Log');
  await expect(page.getByTestId('wear-row')).toHaveCount(2);

  await page.getByRole('tab', { name: 'Collection' }).click();
  const rows = page.getByTestId('fragrance-row');
  await expect(rows.filter({ hasText: 'Philosykos' })).toContainText('62.50 ml');
  await expect(rows.filter({ hasText: 'Tam Dao' })).toContainText('37.50 ml');
});

test('a column is given another use, and a row is mended in the preview', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, csv('House,Name,Size,Shop\nDior,Dune,50,Airport\nCaron,,30,Market\n'));
  await tap(page, 'Shop: Notes');
  await expectAccessible(page);
  await choose(page, 'Tags');
  await expect(button(page, 'Shop: Tags')).toBeVisible();
  await tap(page, 'Preview');
  await choose(page, /To check/);
  await tap(page, /Row 3 · Left out.*It has no name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Yatagan');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Import 2 fragrances');
  await tap(page, 'Open Collection');
  await page.getByLabel('Search').fill('market');
  await expect(page.getByTestId('fragrance-row')).toHaveText([/Yatagan/]);
});

test('a long preview scrolls to its last row', async ({ page }) => {
  const lines = Array.from({ length: 700 }, (_, index) => `Dior,Essai ${index + 1}a`);
  await previewFile(page, csv(`House,Name\n${lines.join('\n')}`));
  await page.getByTestId('import-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Essai 700a')).toBeVisible({ timeout: 300 });
  }).toPass();
  await expect(button(page, 'Import 700 fragrances')).toBeEnabled();
});

test('a pasted list is imported, and undone', async ({ page }) => {
  await page.goto('/settings');
  await tap(page, /^Import/);
  await tap(page, 'Paste a list');
  await page
    .getByRole('textbox', { name: 'Your list' })
    .fill('Dior - Dune EDT 50ml\nCreed - Aventus');
  await tap(page, 'Continue');
  await tap(page, 'Preview');
  await tap(page, 'Import 2 fragrances');
  await tap(page, 'Undo');
  await tap(page, 'Bring it back');
  await expect(page.getByText('Your data is as it was before.')).toBeVisible();
  await tap(page, 'Open Collection');
  await expect(page.getByText('No fragrances yet')).toBeVisible();
});

test('a file of another kind is refused with what to do instead', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, csv('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('A PDF can’t be imported');
  await expectAccessible(page);
});

test('the browser’s Back takes one step, keeps the mends, and asks before they are lost', async ({
  page,
}) => {
  await page.goto('/settings');
  await tap(page, /^Import/);
  await chooseFile(page, csv('House,Name\nDior,Dune\nCaron,\n'));
  await tap(page, 'Preview');
  await choose(page, /To check/);
  await tap(page, /Row 3 · Left out/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Yatagan');
  await tap(page, 'Save');
  await expect(button(page, 'Import 2 fragrances')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Check the columns' })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Not imported yet')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await tap(page, 'Keep editing');
  await chooseFile(page, 'german-excel.csv');
  await tap(page, 'Keep them');
  await tap(page, 'Continue');
  await tap(page, 'Preview');
  await tap(page, 'Import 2 fragrances');
  await expect(page.getByText('Import complete')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a reload in the middle of an import leads to its first step', async ({ page }) => {
  await previewFile(page, 'german-excel.csv');
  await expect(page).toHaveURL('/import/preview');
  await page.reload();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expect(page).toHaveURL('/import');
});
