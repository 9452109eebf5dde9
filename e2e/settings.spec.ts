import { sampleData } from '@test/sample-data';
import { button } from './support/controls';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test('settings outlast a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'fl oz' }).click();
  await page.getByRole('button', { name: 'Default ml per spray' }).click();
  await page.getByRole('textbox', { name: 'Default ml per spray' }).fill('0,12');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Default ml per spray, 0.12 ml')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Default ml per spray, 0.12 ml')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'fl oz' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(21, 18, 16)');
});

test('the appearance follows the system until one is chosen', async ({ page }) => {
  await page.goto('/settings');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(33, 28, 24)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(242, 235, 224)');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(title).toHaveCSS('color', 'rgb(33, 28, 24)');
});

test('a collector edits the occasions', async ({ page }) => {
  await page.goto('/settings');
  await button(page, 'Occasions').click();
  await button(page, 'Add occasion').click();
  const field = page.getByRole('textbox', { name: 'Occasion' });
  await field.fill('work');
  await button(page, 'Save').click();
  await expect(page.getByText('“Work” is already in the list.')).toBeVisible();
  await field.fill('Opé');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field).toBeFocused();
  await page.keyboard.type('ra');
  await expect(field).toHaveValue('Opéra');
  await button(page, 'Save').click();
  await button(page, 'Move Opéra up').click();
  await button(page, 'Remove Casual').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('button', { name: 'Rename' })).toHaveText([
    'Work',
    'Evening',
    'Date',
    'Opéra',
    'Testing',
  ]);
});

test('erasing leaves nothing, also after a restart', async ({ page }) => {
  await seed(page, sampleData({ fragrances: 12, wears: 30 }), '/settings');
  await button(page, 'Erase all data').click();
  await expect(page.getByText('12 fragrances and 30 wears')).toBeVisible();
  await expect(button(page, 'Erase everything')).toBeDisabled();
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await button(page, 'Erase everything').click();
  await expect(page.getByText('All data erased')).toBeVisible();

  await page.reload();
  await button(page, 'Erase all data').click();
  await expect(page.getByText('0 fragrances and 0 wears')).toBeVisible();
});

test('the mail link holds the preview to the character', async ({ page }) => {
  await page.goto('/settings/feedback');
  await page.evaluate(() => {
    window.open = (url) => ((document.body.dataset.opened = String(url)), null);
  });
  const text = 'A+B & c=d?\n100% “Hermès” 香水 &bcc=x';
  await page.getByLabel('Your feedback').fill(text);
  await page.getByRole('checkbox', { name: 'Include collection counts' }).click();
  const body = `${text}\n\nFragrances: 0\nWears: 0`;
  await expect.poll(() => page.getByTestId('feedback-preview').textContent()).toBe(body);
  await button(page, 'Send').click();

  await expect(page.getByText('Your text stays here')).toBeVisible();
  const link = new URL((await page.locator('body').getAttribute('data-opened'))!);
  expect(link.protocol + link.pathname).toBe('mailto:');
  expect(Object.fromEntries(link.searchParams)).toEqual({
    subject: 'Fragrance Wear Log feedback',
    body,
  });
});
