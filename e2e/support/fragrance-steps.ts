import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export const balance = (page: Page) => page.getByTestId('balance');
/** In no particular order, as the list recycles its rows. */
export const ledger = (page: Page) => page.getByTestId('ledger-row');

/** Adds a bottle through the form, and ends on its detail. */
export async function addBottle(
  page: Page,
  { house = 'Diptyque', name = 'Philosykos', size = '100', tag = '' } = {},
) {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill(house);
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Size (ml)').fill(size);
  if (tag) {
    await button(page, 'More details').click();
    await page.getByLabel('Tags').fill(tag);
  }
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
}

/** Logs a wear from the detail that is open, and returns to it. */
export async function wearFromDetail(page: Page, sprays: number) {
  await button(page, 'Log wear').click();
  await page.getByRole('spinbutton', { name: 'Sprays' }).fill(String(sprays));
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
}
