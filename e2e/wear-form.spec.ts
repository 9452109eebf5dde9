import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet, sprays, tab } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { expect, test } from './support/test';
import { PHONE, TABLET } from './support/viewports';
import { expectLeft, pick, wearRows } from './support/wear-steps';

async function startWear(page: Page) {
  await page.goto('/wears');
  await button(page, 'Log wear').click();
}

test('Check 2: a layered wear takes each dose from its container, and makes one day', async ({
  page,
}) => {
  await addBottle(page);
  await addBottle(page, { house: 'Le Labo', name: 'Santal 33', size: '50' });
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: /spray rate/i }).click();
  await sheet(page).getByRole('textbox').fill('0.15');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();

  await startWear(page);
  await pick(page, 'Philosykos');
  await sprays(page).fill('4');
  await pick(page, 'Santal 33', 'Add layer');
  await sprays(page).last().fill('2');
  await button(page, 'Save').click();

  await expect(wearRows(page)).toHaveText([/Today.*Philosykos \+ Santal 33.*6 sprays/]);
  await expect(page.getByTestId('wear-day')).toHaveCount(1);
  await expectLeft(page, 'Philosykos', '99.60 ml');
  await expectLeft(page, 'Santal 33', '49.70 ml');
});

test('Check 3: Add layer is disabled at three layers', async ({ page }) => {
  for (const name of ['Philosykos', 'Tam Dao', 'Do Son', 'Orphéon'])
    await addBottle(page, { name });
  await startWear(page);
  await pick(page, 'Philosykos');
  await pick(page, 'Tam Dao', 'Add layer');
  await pick(page, 'Do Son', 'Add layer');

  await expect(sprays(page)).toHaveCount(3);
  await expect(button(page, 'Add layer')).toBeDisabled();
  await button(page, 'Remove Tam Dao').click();
  await expect(button(page, 'Add layer')).toBeEnabled();
});

test('a wear and its balance are there after a restart, and a double tap wrote it once', async ({
  launchOnDisk,
}) => {
  const before = await launchOnDisk();
  await addBottle(before);
  await button(before, 'Log wear').click();
  await sprays(before).fill('4');
  await choice(before, 'Work').click();
  await choice(before, '4 stars').click();
  await button(before, 'Save').evaluate((save: HTMLElement) => [1, 2].forEach(() => save.click()));
  await expect(balance(before)).toHaveText('99.60 ml');
  await before.context().close();

  const page = await launchOnDisk();
  await page.goto('/wears');
  await expect(wearRows(page)).toHaveAccessibleName(
    /^Philosykos, Today, .*4 sprays, Work, 4 stars$/,
  );
  await expectLeft(page, 'Philosykos', '99.60 ml');
});

for (const [answer, left] of [
  ['Keep 80.00 ml (measured Jan 3)', '80.00 ml'],
  ['Change to 79.60 ml', '79.60 ml'],
] as const) {
  test(`a wear from before a measurement asks: ${answer}`, async ({ page }) => {
    await page.clock.setSystemTime('2026-01-03T10:00:00Z');
    await addBottle(page);
    await button(page, 'Add correction').click();
    await choice(page, 'Set balance').click();
    await page.getByLabel('New balance (ml)').fill('80');
    await button(sheet(page), 'Save').click();
    await expect(balance(page)).toHaveText('80.00 ml');

    await page.clock.setSystemTime('2026-01-05T10:00:00Z');
    await startWear(page);
    await pick(page, 'Philosykos');
    await sprays(page).fill('4');
    await page.getByLabel('Date worn').fill('2026-01-02');
    await button(page, 'Save').click();
    await expect(button(page, answer)).toBeVisible();
    await expectAccessible(page);
    await button(page, answer).click();
    await expectLeft(page, 'Philosykos', left);
  });
}

test('a time in the future is refused beside the field, and can be mended', async ({ page }) => {
  await page.clock.setSystemTime('2026-01-05T10:00:00Z');
  await addBottle(page);
  await button(page, 'Log wear').click();
  await page.getByLabel('Time worn').fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('A wear can’t be in the future.');

  await page.getByLabel('Time worn').fill('08:00');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('99.70 ml');
});

test.describe('travel', () => {
  // A zone that Playwright sets can't be changed later.
  test.use({ timezoneId: '' });

  test('a morning of 10 March in Tokyo stays so in Los Angeles, even after an edit', async ({
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    const flyTo = (timezoneId: string) =>
      device.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Asia/Tokyo');
    await page.clock.setSystemTime('2026-03-10T08:00:00+09:00');
    await addBottle(page);
    await button(page, 'Log wear').click();
    await page.getByLabel('Time worn').fill('07:30');
    await button(page, 'Save').click();
    await expect(balance(page)).toHaveText('99.70 ml');

    await flyTo('America/Los_Angeles');
    await page.goto('/wears');
    await expect(page.getByRole('button', { name: /^Today, Monday, March 9/ })).toBeVisible();
    await expect(button(page, 'Tuesday, March 10, 2026, 1 wear')).toBeEnabled();
    await wearRows(page).click();
    await button(page, 'Edit').click();
    await expect(page.getByText('Local time where it was logged (UTC+9)')).toBeVisible();
    await page.getByLabel('Time worn').fill('08:00');
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(wearRows(page)).toHaveAccessibleName(/Tuesday, March 10, 2026, 8:00\sAM/);
  });
});

test('a draft outlasts a rotation, and a detour to add a fragrance', async ({ page }) => {
  await startWear(page);
  await page.getByLabel('Notes').fill('First try');
  await page.setViewportSize(TABLET);
  await page.setViewportSize(PHONE);
  await button(page, 'Choose a fragrance').click();
  await button(sheet(page), 'Add fragrance').click();
  await page.getByLabel('House').fill('Diptyque');
  await page.getByLabel('Name', { exact: true }).fill('Philosykos');
  await button(page, 'Save').click();

  await expect(page.getByLabel('Notes')).toHaveValue('First try');
  await expect(page.getByRole('button', { name: /^Change fragrance.*Philosykos/ })).toBeVisible();
  await button(page, 'Save').click();
  await tab(page, 'Wear Log').click();
  await expect(wearRows(page)).toHaveCount(1);
});
