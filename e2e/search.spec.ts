import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button, sheet } from './support/controls';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const data = sampleData({ fragrances: 36, wears: 400 });
const notice = (page: Page) => page.getByText('No exact match');
const search = (page: Page) => page.getByRole('textbox', { name: 'Search' });

for (const [url, testId] of [
  ['/', 'fragrance-row'],
  ['/wears', 'wear-row'],
] as const) {
  test(`search at ${url} forgives missing spaces, and says when it forgives a slip`, async ({
    page,
  }) => {
    await seed(page, data, url);
    const first = page.getByTestId(testId).first();
    await search(page).fill('maroccain');
    await expect(notice(page)).toBeVisible();
    await expect(first).toContainText('Marocain');
    await expectAccessible(page);

    await search(page).fill('lelabo santal33');
    await expect(notice(page)).toBeHidden();
    await expect(first).toContainText('Santal 33');
  });
}

test('the picker offers a near match for a tap, and still offers to add what was typed', async ({
  page,
}) => {
  await seed(page, data);
  await button(page, /^Find/).click();
  const field = sheet(page).getByRole('textbox', { name: 'Search' });
  await field.fill('maroccain');
  await page.keyboard.press('Enter');
  await expect(notice(page)).toBeVisible();
  await expect(page.getByTestId('picker-row')).toHaveText([/Marocain/]);
  await sheet(page).getByRole('button', { name: 'Add fragrance' }).click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('maroccain');
});
