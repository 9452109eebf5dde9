import type { Page } from '@playwright/test';
import { button } from './controls';
import { expect } from './test';

export const rowOf = (page: Page, name: string) =>
  page.getByTestId('fragrance-row').filter({ hasText: name });

/** From top to bottom, which is not the order in which a recycling list keeps them. */
export async function expectRows(page: Page, ...names: string[]) {
  const shown = () =>
    page
      .getByTestId('fragrance-row')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel!.split(', ')[1]),
      );
  await expect.poll(shown).toEqual(names);
}

export async function sortBy(page: Page, order: string) {
  await button(page, /^Sort, /).click();
  await page.getByRole('radio', { name: order }).click();
}
