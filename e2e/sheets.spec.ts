import type { Locator, Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { button, sheet } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { settle } from './support/idle';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { PHONE } from './support/viewports';
import { pick, wearRows } from './support/wear-steps';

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

test('a double tap on Save presses nothing on the screen that it leads back to', async ({
  page,
}) => {
  await page.clock.install();
  await addBottle(page);
  await page.goto('/wears');
  await button(page, 'Log wear').click();
  await pick(page, 'Philosykos');
  await expect(sheet(page)).toBeHidden();
  // The tab of Insights lies under the middle of Save.
  await doubleTap(page, button(page, 'Save'), () => expect(button(page, 'Save')).toBeHidden());
  await expect(page).toHaveURL('/wears');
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
    await expect(button(page, 'Close')).toBeVisible();
    for (const height of [300, 500, 300, 500]) {
      await page.setViewportSize({ width: PHONE.width, height });
      await settle(page);
      expect((await button(page, 'Close').boundingBox())!.y).toBe(32);
    }
  });
}

test('Save rises above the keyboard where measuring answers at once, as on a phone', async ({
  page,
}) => {
  // react-native-web measures in a timer.
  await page.addInitScript(() => {
    const later = window.setTimeout;
    window.setTimeout = ((run: () => void, ms?: number) =>
      ms === 0 && /isConnected/.test(String(run)) ? run() : later(run, ms)) as typeof later;
  });
  await addBottle(page);
  await button(page, 'Add correction').click();
  await settle(page);
  for (const height of [490, PHONE.height, 490]) {
    await page.setViewportSize({ width: PHONE.width, height });
    await settle(page);
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  }
});

test('a sheet is dragged away by its handle, and comes back if it has a question', async ({
  page,
}) => {
  async function dragAway() {
    await settle(page);
    const { y } = (await button(page, 'Close').boundingBox())!;
    await page.mouse.move(PHONE.width / 2, y - 10);
    await page.mouse.down();
    await page.mouse.move(PHONE.width / 2, PHONE.height - 2, { steps: 8 });
    await page.mouse.up();
  }
  await page.goto('/settings/occasions');
  await button(page, 'Add occasion').click();
  await dragAway();
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Add occasion').click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Opera');
  await dragAway();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue('Opera');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a sheet over a sheet hands the focus back, and leads to a new fragrance', async ({
  page,
}) => {
  await seed(page, sampleData({ fragrances: 3, wears: 5 }), '/wears');
  await button(page, 'Filter').click();
  await button(page, 'Choose a fragrance').press('Enter');
  await expect(sheet(page)).toHaveAccessibleName('Choose a fragrance');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Choose a fragrance')).toBeFocused();

  await page.keyboard.press('Enter');
  await sheet(page).getByRole('textbox', { name: 'Search' }).fill('Unheard of');
  await button(page, 'Add fragrance').click();
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await expect(page.getByLabel('House', { exact: true })).toBeFocused();
  await page.keyboard.type('Nobody');
  await button(page, 'Save').click();
  await expect(sheet(page).getByText('Unheard of')).toBeVisible();
  await expect(sheet(page)).toHaveAccessibleName('Filter');
});

test('the page takes typing, and another sheet, while a sheet is still leaving', async ({
  page,
}) => {
  await page.clock.install();
  await seed(page, sampleData({ fragrances: 9, wears: 0 }));
  const search = page.getByRole('textbox', { name: 'Search' });
  await button(page, 'Filter').click();
  await expect(button(page, 'Close')).toBeFocused();
  await settle(page);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.keyboard.press('Escape');
  await expect(button(page, 'Filter')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await search.fill('o');
  await page.clock.resume();
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await expect(search).toBeFocused();
  await expect(search).toHaveValue('o');
});

test('a toast keeps clear of a sheet for as long as that is open', async ({ page }) => {
  const toast = page.locator('[data-sonner-toast]');
  const lowerEdge = () => toast.evaluate((pill) => pill.getBoundingClientRect().bottom);
  await page.clock.install();
  await addBottle(page, { size: '' });
  await button(page, 'Enter size').click();
  await page.getByLabel('Size (ml)').fill('50');
  await expect(toast).toHaveCount(0);
  // The toast lasts while time stands still.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await button(page, 'Save').click();
  await expect(button(page, 'Close')).toBeAttached();
  await page.clock.runFor(500);
  await expect.poll(lowerEdge).toBeLessThan(80);

  await page.keyboard.press('Escape');
  await expect.poll(lowerEdge).toBe(PHONE.height - 144);
});
