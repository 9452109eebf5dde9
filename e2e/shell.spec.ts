import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';
import { PHONE, TABLET } from './support/viewports';

async function startFeedback(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByLabel('Your feedback').fill('Half a thought');
}

test('the browser’s Back asks before a changed form is lost', async ({ page }) => {
  await startFeedback(page);
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Your feedback')).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/settings/feedback');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('reloading asks too', async ({ page }) => {
  await startFeedback(page);
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const dialog = await asking;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect(page.getByLabel('Your feedback')).toHaveValue('Half a thought');
});

test('a changed form that a link opened asks, then leads somewhere sensible', async ({ page }) => {
  await page.goto('/settings/feedback');
  await expect(page).toHaveTitle('Send feedback · Fragrance Wear Log');
  await page.getByLabel('Your feedback').fill('Half a thought');
  await page.getByRole('button', { name: 'Back to Settings' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/settings');
});

test('a second tab waits for the first to close', async ({ page, context }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'fl oz' }).click();
  await expect(page.getByRole('radio', { name: 'fl oz' })).toBeChecked();
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await expect(second.getByRole('radio', { name: 'fl oz' })).toBeChecked();
});

test('the tabs become a rail on a tablet, and an open sheet keeps its draft', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Default ml per spray' }).click();
  const field = page.getByRole('textbox', { name: 'Default ml per spray' });
  await field.fill('0.2');
  await page.setViewportSize(TABLET);
  await expect(field).toHaveValue('0.2');
  await page.getByRole('button', { name: 'Save' }).click();
  expect((await page.getByRole('tablist').boundingBox())!.height).toBe(TABLET.height);
  await page.setViewportSize(PHONE);
  await expect
    .poll(async () => (await page.getByRole('tablist').boundingBox())!.width)
    .toBe(PHONE.width);
});

test('hidden tabs and covered screens are out of the keyboard’s reach', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Wear Log', 'Settings']) await page.getByRole('tab', { name }).click();
  const reachable = async () => {
    const names = new Set<string>();
    for (let presses = 0; presses < 25; presses++) {
      await page.keyboard.press('Tab');
      names.add(await page.evaluate(() => document.activeElement!.ariaLabel ?? ''));
    }
    return [...names].filter(Boolean);
  };
  expect(await reachable()).not.toContain('Search');
  await page.getByRole('button', { name: 'About and privacy' }).click();
  await expect(page.getByRole('heading', { name: 'About and privacy' })).toBeVisible();
  expect(await reachable()).toEqual(['Back to Settings']);
});
