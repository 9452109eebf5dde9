import type { Page } from '@playwright/test';
import { button, sheet } from './support/controls';
import { addBottle } from './support/fragrance-steps';
import { expect, test } from './support/test';

async function searchAndAdd(page: Page, text: string) {
  await sheet(page).getByLabel('Search').fill(text);
  await button(sheet(page), 'Add fragrance').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(text.trim());
}

async function saveAs(page: Page, house: string) {
  await page.getByLabel('House', { exact: true }).fill(house);
  await button(page, 'Save').click();
}

test('a fragrance added from the picker joins the wear that was being written', async ({
  page,
}) => {
  await addBottle(page);
  await button(page, 'Log wear').click();
  await page.getByLabel('Notes').fill('Rain');
  await button(page, 'Add layer').click();
  await searchAndAdd(page, 'Tam');
  await button(page, 'Cancel').click();
  await searchAndAdd(page, 'Tam Dao ');
  await saveAs(page, 'Diptyque');

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Rain');
  await button(page, 'Save').click();
  await expect(page.getByTestId('wear-count')).toHaveText('1');
  await page.waitForURL('/fragrances/*');
  await page.goto('/wears');
  await expect(page.getByTestId('wear-row')).toHaveText([/Philosykos.*Tam Dao/]);
});

test('a fragrance added from Today is logged, and the next form starts blank', async ({ page }) => {
  await addBottle(page);
  await page.goto('/');
  await button(page, 'Find…').click();
  await searchAndAdd(page, 'Santal 33');
  await saveAs(page, 'Le Labo');
  await expect(page.getByRole('button', { name: /^Undo/ })).toBeVisible();

  await button(page, 'Add fragrance').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  await page.goto('/wears');
  await expect(page.getByTestId('wear-row')).toHaveText([/Santal 33/]);
});

test('Enter picks the first match that can be chosen', async ({ page }) => {
  await addBottle(page, { name: 'Tam Dao' });
  await addBottle(page);
  await button(page, 'Log wear').click();
  await button(page, 'Add layer').click();
  await sheet(page).getByLabel('Search').fill('dipt');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, 'Change fragrance: Diptyque, Tam Dao, Bottle')).toBeVisible();
});
