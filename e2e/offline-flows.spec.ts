import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { chooseBackup, createBackup, replaceEverything } from './support/backup';
import { button, choice, sheet, sprays, tab } from './support/controls';
import { downloadBy } from './support/exports';
import { addBottle, balance, ledger } from './support/fragrance-steps';
import { goOffline } from './support/offline';
import { expect, test } from './support/test';
import { expectLeft, pick, wearRows } from './support/wear-steps';

test.use({ serviceWorkers: 'allow' });

const rows = (page: Page) => page.getByTestId('fragrance-row');

async function openSetting(page: Page, name: string) {
  await page.goto('/settings');
  await page.getByRole('button', { name }).click();
}

async function previewImport(page: Page, file: { name: string; buffer: Buffer }) {
  await openSetting(page, 'Import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ ...file, mimeType: 'application/octet-stream' });
  await button(page, 'Preview').click();
}

// Any request to another origin fails every browser test: see support/test.ts.
test('Check 12: every flow works in airplane mode', async ({ page, context }, testInfo) => {
  test.slow();
  await page.goto('/');
  await goOffline(page);
  const unanswered: string[] = [];
  context.on('requestfailed', (request) => {
    // Leaving a page cancels what it was still loading.
    if (request.failure()!.errorText !== 'net::ERR_ABORTED') unanswered.push(request.url());
  });

  await test.step('add fragrances, correct, reverse and decant', async () => {
    await addBottle(page, { house: 'Le Labo', name: 'Santal 33', size: '50', tag: 'winter' });
    await button(page, 'Add correction').click();
    await choice(page, '½').click();
    await button(page, 'Save').click();
    await expect(balance(page)).toHaveText('25.00 ml');
    await button(ledger(page), 'Reverse').click();
    await button(page, 'Reverse entry').click();
    await expect(balance(page)).toHaveText('50.00 ml');

    await addBottle(page);
    await button(page, 'Decant').click();
    await page.getByLabel('Amount (ml)').fill('10');
    await choice(page, 'Given away').click();
    await button(page, 'Save').click();
    await expect(balance(page)).toHaveText('90.00 ml');
  });

  await test.step('log a layered wear and edit it', async () => {
    await page.goto('/wears');
    await button(page, 'Log wear').click();
    await pick(page, 'Philosykos');
    await pick(page, 'Santal 33', 'Add layer');
    await button(page, 'Save').click();
    await wearRows(page).click();
    await button(page, 'Edit').click();
    await sprays(page).first().fill('4');
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name: /89.60 ml left$/ })).toBeVisible();
  });

  await test.step('rate it from the Today card, search and filter', async () => {
    await page.goto('/');
    await choice(page, '4 stars').click();
    await expect(choice(page, '4 stars')).toBeChecked();
    await page.getByLabel('Search').fill('philo');
    await expect(rows(page)).toHaveText([/Philosykos/]);
    await page.getByLabel('Search').fill('');
    await button(page, 'Filter').click();
    await page.getByRole('checkbox', { name: 'winter' }).click();
    await button(page, 'Show 1 fragrance').click();
    await expect(rows(page)).toHaveText([/Santal 33/]);
  });

  await test.step('see Insights, with the chart', async () => {
    await tab(page, 'Insights').click();
    await expect(page.getByTestId('wear-count')).toHaveText('1');
    await expect(page.getByRole('slider').locator('canvas')).toBeVisible();
    await choice(page, 'All time').click();
    await expect(page.getByText('Wears per month')).toBeVisible();
  });

  const fragrancesCsv = await test.step('export', async () => {
    await openSetting(page, 'Export');
    expect(`${(await downloadBy(page, 'Wears CSV')).buffer}`).toContain('Philosykos (4 sprays)');
    expect(`${(await downloadBy(page, 'Text summary')).buffer}`).toContain('89.60 ml of 100 ml');
    return downloadBy(page, 'Fragrances CSV');
  });

  const backup = testInfo.outputPath('backup.json');
  await test.step('back up, then delete the wear and erase everything', async () => {
    await openSetting(page, 'Backup & Restore');
    await createBackup(page, backup);
    await page.goto('/wears');
    await wearRows(page).click();
    await button(page, 'Delete wear').click();
    await button(sheet(page), 'Delete').click();
    await expect(page.getByText('No wears logged')).toBeVisible();
    await openSetting(page, 'Erase all data');
    await page.getByLabel('Type ERASE to confirm').fill('ERASE');
    await button(page, 'Erase everything').click();
    await expect(page.getByText('All data erased')).toBeVisible();
  });

  await test.step('import a CSV and a workbook', async () => {
    await previewImport(page, fragrancesCsv);
    await button(page, 'Import 2 fragrances').click();
    await button(page, 'Open Collection').click();
    await expectLeft(page, 'Philosykos', '89.60 ml');

    const workbook = path.join(__dirname, '../test/fixtures/import/workbook.xlsx');
    await previewImport(page, { name: 'workbook.xlsx', buffer: readFileSync(workbook) });
    await page.getByRole('radio', { name: 'The same as above' }).click();
    await page.getByRole('button', { name: /^Import \d fragrances/ }).click();
    await expect(page.getByText('Import complete')).toBeVisible();
  });

  await test.step('restore by Merge and by Replace', async () => {
    await openSetting(page, 'Backup & Restore');
    await chooseBackup(page, backup);
    await button(page, 'Merge').click();
    await expect(page.getByText('Restore complete')).toBeVisible();

    await openSetting(page, 'Backup & Restore');
    await chooseBackup(page, backup);
    await replaceEverything(page);
    await expect(page.getByText('Restore complete')).toBeVisible();
    await page.goto('/wears');
    await expect(wearRows(page)).toHaveCount(1);
    await expectLeft(page, 'Philosykos', '89.60 ml');
    await expect(rows(page)).toHaveCount(2);
  });

  await test.step('change settings, and write feedback without sending it', async () => {
    await tab(page, 'Settings').click();
    await choice(page, 'fl oz').click();
    await expectLeft(page, 'Philosykos', '3.03 fl oz');
    await openSetting(page, 'Occasions');
    await expect(button(page, 'Add occasion')).toBeVisible();
    await openSetting(page, 'About and privacy');
    await expect(page.getByRole('heading', { name: 'About and privacy' })).toBeVisible();
    await openSetting(page, 'Send feedback');
    await page.getByLabel('Your feedback').fill('Works on a plane');
    await expect(page.getByTestId('feedback-preview')).toHaveText('Works on a plane');
  });

  expect(unanswered).toEqual([]);
  // The server is still out of reach, so it can't have answered for the app.
  await expect(page.evaluate(() => fetch('/not-stored.txt'))).rejects.toThrow('Failed to fetch');
});
