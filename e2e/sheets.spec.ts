import type { Locator, Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { button, sheet } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { settle } from './support/scenes';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { PHONE } from './support/viewports';
import { wearRows } from './support/wear-steps';

/** Taps twice on one spot, the second time as soon as `changed` has come about. */
async function doubleTap(page: Page, target: Locator, changed: () => Promise<void>) {
  await target.hover();
  // Time stands still, so that the taps are close together on any machine.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  const tap = () => page.mouse.down().then(() => page.mouse.up());
  await tap();
  await changed();
  await tap();
  await page.clock.resume();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

/** The browser's own button. `page.goBack()` would wait for a navigation. */
async function pressBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('a double tap presses nothing that a sheet puts under it, and saves once', async ({
  page,
}) => {
  await page.clock.install();
  await addBottle(page);
  await doubleTap(page, button(page, 'Add correction'), () => expect(sheet(page)).toBeAttached());
  await expect(sheet(page)).toBeVisible();

  await page.goto('/wears');
  await button(page, 'Log wear').click();
  await button(page, 'Choose a fragrance').click();
  await doubleTap(page, page.getByTestId('picker-row'), () =>
    expect(button(page, 'Close')).toBeHidden(),
  );
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Save').dblclick();
  await expect(button(page, 'Save')).toBeHidden();
  await page.goto('/wears');
  await expect(wearRows(page)).toHaveCount(1);
});

test('the browser’s Back closes a sheet, and only then leaves the screen', async ({ page }) => {
  await addBottle(page);
  await button(page, 'Log wear').click();
  await button(page, 'Add layer').click();
  await expect(sheet(page)).toBeVisible();

  await pressBack(page);
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL(/\/wears\/new/);

  await pressBack(page);
  await expect(balance(page)).toBeVisible();
});

for (const opener of ['Find…', 'Filter']) {
  test(`the ${opener} sheet rises again when the keyboard gives its room back`, async ({
    page,
  }) => {
    await seed(page, sampleData({ fragrances: 60, wears: 0 }));
    await button(page, opener).click();
    for (const height of [300, 500, 300, 500]) {
      await page.setViewportSize({ width: PHONE.width, height });
      await settle(page);
      expect((await button(page, 'Close').boundingBox())!.y).toBe(32);
    }
  });
}
