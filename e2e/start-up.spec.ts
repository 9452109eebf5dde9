import { sampleData } from '@test/sample-data';
import { button, sheet, tab } from './support/controls';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const LATER = '**/parts-*.js';

test('the first rows need under 2.8 MB of script, and a tap waits for the rest', async ({
  page,
}) => {
  const held = Promise.withResolvers<void>();
  await page.route(LATER, (route) => held.promise.then(() => route.continue()));
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (reply) => reply.url().endsWith('.js') && scripts.push(reply.body()));
  await seed(page, sampleData({ fragrances: 12, wears: 60 }));
  await expect(page.getByTestId('fragrance-row').first()).toBeVisible();
  expect(Buffer.concat(await Promise.all(scripts)).length).toBeLessThan(2_800_000);

  await button(page, 'Filter').click();
  held.resolve();
  await expect(sheet(page).getByRole('heading', { name: 'Filter' })).toBeVisible();
});

test('a screen whose code did not arrive can be tried again', async ({ page }) => {
  await page.route(LATER, (route) => route.abort());
  await page.goto('/settings');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(LATER);
  await button(page, 'Try again').click();
  await tab(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
