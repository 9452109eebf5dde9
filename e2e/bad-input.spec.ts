import { expectAccessible } from './support/accessibility';
import { button, sheet } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { expect, test } from './support/test';
import { pick, wearRows } from './support/wear-steps';

test.use({ viewport: { width: 360, height: 480 } });

test('an acquired date in the future or a lifetime ago is queried, and can be kept', async ({
  page,
}) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill('Caron');
  await page.getByLabel('Name').fill('Tabac Blond');
  await button(page, 'More details').click();
  await page.getByLabel('Acquired', { exact: true }).fill('2999-01-01');
  await expect(page.getByRole('alert')).toHaveText('That is in the future. Is the date right?');
  await page.getByLabel('Acquired', { exact: true }).fill('1925-03-01');
  await expectAccessible(page);

  await button(page, 'More details').click();
  await page.getByLabel('House').scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(page.getByText(/years ago\. Is the year right\?$/)).toBeInViewport();
  await button(page, 'Keep this date').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Mar 1, 1925')).toBeVisible();

  // A date that was kept is not asked about again.
  await button(page, 'Edit').click();
  await page.getByLabel('Name').fill('Tabac Blond Extrait');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tabac Blond Extrait' })).toBeVisible();
});

test('a wear a lifetime ago is queried, and one in the future comes into view refused', async ({
  page,
}) => {
  await page.clock.setSystemTime(Date.parse('2025-10-17T09:00:00Z'));
  await addBottle(page);
  await page.goto('/wears');
  await button(page, 'Log wear').click();
  await pick(page, 'Philosykos');
  async function saveFromBelow(message: RegExp) {
    await page.getByLabel('Notes').fill('Green');
    await expect(page.getByLabel('Date worn')).not.toBeInViewport();
    await button(page, 'Save').click();
    await expect(page.getByText(message)).toBeInViewport();
  }

  await page.getByLabel('Date worn').fill('1925-10-16');
  await saveFromBelow(/100 years ago/);
  await page.getByLabel('Date worn').fill('2025-10-18');
  await saveFromBelow(/future/);
  await page.getByLabel('Date worn').fill('2025-10-16');
  await button(page, 'Save').click();
  await expect(wearRows(page)).toContainText('Green');
});

test('Save and add another starts the next container from its level, not the last one’s amount', async ({
  page,
}) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill('Diptyque');
  await page.getByLabel('Name').fill('Philosykos');
  await page.getByLabel('Size (ml)').fill('100');
  await button(page, 'More details').click();
  await page.getByLabel('Initial amount (ml)').fill('37');
  await button(page, 'More details').click();
  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name')).toHaveValue('');
  await page.getByLabel('Name').fill('Tam Dao');
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('100.00 ml');
});

test('Feedback scrolls back to its empty field at each try', async ({ page }) => {
  await page.goto('/settings/feedback');
  for (let attempt = 0; attempt < 2; attempt++) {
    await page.getByTestId('feedback-preview').evaluate((text) => text.scrollIntoView());
    await expect(page.getByLabel('Your feedback')).not.toBeInViewport();
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toBeInViewport();
    await expect(page.getByLabel('Your feedback')).toBeInViewport({ ratio: 1 });
  }
});

test('a sheet scrolls to the error under its field', async ({ page }) => {
  await addBottle(page);
  await button(page, 'Add correction').click();
  await page.getByLabel('New balance (ml)').fill('lots');
  await page.getByLabel('Reason').fill('By eye');
  await button(sheet(page), 'Save').click();
  await expect(page.getByText('Enter a number, such as 7.5.')).toBeInViewport({ ratio: 1 });
});
