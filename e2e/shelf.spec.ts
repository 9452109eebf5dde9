import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { rowOf } from './support/collection-steps';
import { button, choice, sprays, tab } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';

const UPRIGHT = { width: TABLET.height, height: TABLET.width };
const items = (page: Page) => page.getByTestId('shelf-item');
const item = (page: Page, name: string) => items(page).filter({ hasText: name });

test.use({ viewport: TABLET });

function fewBottles() {
  const { records, add, wear } = newRecords();
  wear(3, { [add('Diptyque', 'Philosykos')]: 4 });
  add('Chanel', 'Sycomore', { size: 3000 });
  add('Chanel', 'Coromandel', { status: 'sold' });
  return records;
}

test('a tablet opens on Today and the shelf, where a tap opens and never logs', async ({
  page,
}) => {
  await seed(page, fewBottles());
  await expect(items(page)).toHaveText(['Sycomore', 'Philosykos']);
  const heightOf = async (name: string) =>
    (await item(page, name).locator('svg').boundingBox())!.height;
  expect(await heightOf('Philosykos')).toBeGreaterThan(await heightOf('Sycomore'));
  await expectAccessible(page);

  await item(page, 'Philosykos').click();
  await expect(page.getByTestId('balance')).toContainText('99.60');
  await button(page, 'Back to Today').click();

  await choice(page, 'Untried').click();
  await expect(page.getByTestId('quick-log')).toHaveCount(1);
  await page.getByTestId('quick-log').click();
  await expect(item(page, 'Sycomore')).toHaveAccessibleName(/29.70 ml/);

  await choice(page, 'By house').click();
  await expect(page.getByRole('heading', { name: 'Chanel' })).toBeVisible();
  // Reads queue behind writes, so once a search is answered the choice has been stored.
  await page.getByLabel('Search').fill('syc');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(1);
  await page.reload();
  await expect(choice(page, 'By house')).toBeChecked();
});

test('See all opens in place, and of 2,000 containers only those in view are drawn', async ({
  page,
}) => {
  await seed(page, sampleData({ fragrances: 2000, wears: 0 }));
  const seeAll = button(page, /^See all .*, Decants$/);
  const { y } = (await seeAll.boundingBox())!;
  await seeAll.click();
  expect((await button(page, 'Show fewer, Decants').boundingBox())!.y).toBeCloseTo(y, 0);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^See all .*, Samples$/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await items(page).count()).toBeLessThan(200);
});

test('turning the device keeps a note and a sheet of the Today card', async ({ page }) => {
  await seed(page, fewBottles());
  await page.getByTestId('quick-log').first().click();
  const note = page.getByLabel('Note', { exact: true });
  await note.fill('Fig leaf');
  await page.setViewportSize(UPRIGHT);
  await expect(items(page)).toHaveCount(0);
  await expect(note).toHaveValue('Fig leaf');

  await button(page, 'Hours').click();
  await choice(page, 'Other').click();
  await page.getByLabel('Longevity (hours)').fill('7.5');
  await page.setViewportSize(TABLET);
  await expect(items(page)).toHaveCount(2);
  await button(page, 'Done').click();
  await expect(button(page, 'Hours, 7.5 h')).toBeVisible();
  await expect(sprays(page)).toHaveCount(1);
});

test('a fragrance opened upright joins the list when the device is turned', async ({ page }) => {
  await page.setViewportSize(UPRIGHT);
  await seed(page, fewBottles());
  await page.getByLabel('Search').fill('chanel');
  await rowOf(page, 'Sycomore').click();
  await expect(page).toHaveURL(/\/fragrances\//);
  await button(page, 'Add correction').click();
  await page.getByLabel('Reason').fill('Spilled');

  await page.setViewportSize(TABLET);
  await expect(page.getByLabel('Reason')).toHaveValue('Spilled');
  await page.getByLabel('Reason').fill('');
  await button(page, 'Close').click();

  await expect(rowOf(page, 'Sycomore')).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('heading', { name: 'Sycomore' })).toBeVisible();
  await expect(page.getByLabel('Search')).toHaveValue('chanel');
});

test('one opened from another tab keeps its way back', async ({ page }) => {
  await page.setViewportSize(UPRIGHT);
  await seed(page, fewBottles());
  await tab(page, 'Insights').click();
  await button(page, /Sycomore/).click();
  await expect(page).toHaveURL(/\/fragrances\//);
  await page.setViewportSize(TABLET);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/insights/);
});
