import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { seed } from './support/seed';
import { expect, test } from './support/test';

/** As a reload during the first launch leaves SQLite's pool of files: with only the first made. */
async function keepOneFile(page: Page) {
  await page.goto('/manifest.json');
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
      const files = await Promise.all(
        (await Array.fromAsync(pool.values())).map((entry) => entry.getFile()),
      );
      const [, ...spare] = files.sort((a, b) => b.size - a.size);
      for (const { name } of spare) await pool.removeEntry(name);
      if (files.length === 0) await pool.getFileHandle('first', { create: true });
    }),
  ).toPass();
}

test('a first launch that was cut short is made good, and a database beside it is kept', async ({
  page,
}) => {
  await keepOneFile(page);
  await addBottle(page);
  await page.reload();
  await expect(balance(page)).toHaveText('100.00 ml');

  await seed(page, sampleData({ fragrances: 3, wears: 5 }), '/manifest.json');
  await keepOneFile(page);
  await page.goto('/wears');
  await expect(page.getByTestId('wear-row')).toHaveCount(5);
});

test.describe('a browser that refuses to keep the storage', () => {
  test.use({ keepsStorage: false });

  test('is named in an early reminder, which leads to advice to install', async ({ page }) => {
    await addBottle(page);
    await page.goto('/');
    const reminder = button(page, /This browser may erase your data/);
    await expect(page.getByTestId('fragrance-row')).toHaveCount(1);
    await expect(reminder).toBeHidden();

    await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
    await page.reload();
    await reminder.click();
    await expect(page.getByText(/Install or Add to Home Screen/)).toBeVisible();
    await expectAccessible(page);
  });
});

test('a browser that keeps the storage is not warned of', async ({ page }) => {
  await page.goto('/settings/backup');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await expect(page.getByText('This browser may erase your data')).toBeHidden();
});
