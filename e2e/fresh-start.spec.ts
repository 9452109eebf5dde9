import type { Page } from '@playwright/test';
import { chooseBackup, createBackup, replaceEverything } from './support/backup';
import { rowOf } from './support/collection-steps';
import { button, sheet, tab } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';
import { wearRows } from './support/wear-steps';

test.use({ viewport: TABLET });

const search = (page: Page) => page.getByPlaceholder('Search');

async function leaveStateOnEachTab(page: Page) {
  const { records, add, wear } = newRecords();
  const [terre, santal] = [add('Hermès', 'Terre'), add('Le Labo', 'Santal 33')];
  wear(3, { [terre]: 4 });
  wear(2, { [santal]: 4 });
  wear(0, { [santal]: 2 });
  await seed(page, records, '/settings/backup');
  await createBackup(page, test.info().outputPath('backup.json'));

  await page.goto(`/wears?scentOf=${santal}`);
  await wearRows(page).first().click();
  await expect(page).toHaveURL(/selected=/);
  await tab(page, 'Collection').click();
  await button(page, /^Undo/).click();
  await expect(button(page, 'Put it back')).toBeVisible();
  await search(page).fill('terre');
  await rowOf(page, 'Terre').click();
  await expect(page).toHaveURL(/selected=/);
  await tab(page, 'Settings').click();
}

async function replaceWithBackup(page: Page) {
  await button(page, /^Backup & Restore/).click();
  await chooseBackup(page, test.info().outputPath('backup.json'));
  await replaceEverything(page);
  await expect(page.getByText('Restore complete')).toBeVisible();
  await button(page, /Settings/).click();
}

async function expectFreshTabs(page: Page) {
  await tab(page, 'Collection').click();
  await expect(page).toHaveURL('/');
  await expect(search(page)).toHaveValue('');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(2);
  await expect(button(page, 'Put it back')).toBeHidden();
  await tab(page, 'Wear Log').click();
  await expect(page).toHaveURL('/wears');
  await expect(wearRows(page)).toHaveCount(3);
}

test('after Replace no search, filter, selection or notice remains', async ({ page }) => {
  await leaveStateOnEachTab(page);
  await replaceWithBackup(page);
  await expectFreshTabs(page);
});

test('nor after Erase', async ({ page }) => {
  await leaveStateOnEachTab(page);
  await button(page, 'Erase all data').click();
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await button(page, 'Erase everything').click();
  await expect(page.getByText('All data erased')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await tab(page, 'Wear Log').click();
  await expect(page).toHaveURL('/wears');
  await tab(page, 'Collection').click();
  await expect(page).toHaveURL('/');
  await chooseBackup(page, test.info().outputPath('backup.json'));
  await button(page, 'Merge').click();
  await button(page, 'View collection').click();
  await expectFreshTabs(page);
});
