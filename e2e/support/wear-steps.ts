import { expect, type Page } from '@playwright/test';
import { button, sheet, tab } from './controls';

/** In no particular order, as the list recycles its rows. */
export const wearRows = (page: Page) => page.getByTestId('wear-row');

/** Opens the picker with the `opener` button, and chooses the fragrance of this name. */
export async function pick(page: Page, name: string, opener = 'Choose a fragrance') {
  await button(page, opener).click();
  await sheet(page).getByTestId('picker-row').filter({ hasText: name }).click();
}

export async function expectLeft(page: Page, name: string, amount: string) {
  await tab(page, 'Collection').click();
  await expect(page.getByTestId('fragrance-row').filter({ hasText: name })).toContainText(amount);
}
