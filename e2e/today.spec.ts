import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { rowOf } from './support/collection-steps';
import { button, sprays } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

const card = (page: Page) => page.getByRole('region', { name: 'Today' });
const PHILOSYKOS = 'Log Philosykos, 4 sprays';

/** Philosykos has 99.60 ml, Santal 33 99.80, Molecule 01 99.90, and Sycomore was never worn. */
async function launch(page: Page) {
  const { records, add, wear } = newRecords();
  wear(3, { [add('Diptyque', 'Philosykos')]: 4 });
  wear(4, { [add('Le Labo', 'Santal 33')]: 2, [add('Escentric Molecules', 'Molecule 01')]: 1 });
  add('Chanel', 'Sycomore');
  await seed(page, records);
  await expect(page.getByTestId('quick-log')).toHaveCount(3);
  return countTaps(page);
}

test('a recent scent is logged in 1 tap from launch, at its usual dose', async ({ page }) => {
  const taps = await launch(page);
  await button(page, PHILOSYKOS).click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
  expect(await taps()).toBe(1);
  await expect(sprays(page)).toHaveValue('4');
});

test('a recent combination is logged in 1 tap from launch', async ({ page }) => {
  const taps = await launch(page);
  await button(page, 'Log Santal 33 + Molecule 01, 3 sprays').click();
  await expect(rowOf(page, 'Santal 33')).toContainText('99.60 ml');
  await expect(rowOf(page, 'Molecule 01')).toContainText('99.80 ml');
  expect(await taps()).toBe(1);
});

test('any scent is logged in 2 taps and a few letters', async ({ page }) => {
  const taps = await launch(page);
  await button(page, 'Find…').click();
  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused();
  await page.keyboard.type('syc');
  await expect(page.getByTestId('picker-row')).toHaveCount(1);
  await page.getByTestId('picker-row').click();
  await expect(rowOf(page, 'Sycomore')).toContainText('99.70 ml');
  expect(await taps()).toBe(2);
});

test('rating, longevity, one more spray and undo take 1 tap each', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await expect(sprays(page)).toBeVisible();
  await page.reload();
  await expect(sprays(page)).toBeVisible();
  const taps = await countTaps(page);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(await taps()).toBe(1);

  await page.getByRole('radio', { name: '6 h' }).click();
  await expect(page.getByRole('radio', { name: '6 h' })).toBeChecked();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
  expect(await taps()).toBe(2);

  await button(page, 'Re-spray').click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.10 ml');
  expect(await taps()).toBe(3);
  await expectAccessible(page);

  await button(page, 'Undo').click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.60 ml');
  await expect(card(page)).toContainText('Wear removed: Philosykos');
  expect(await taps()).toBe(4);
});

test('a second tap presses nothing that has come under the finger', async ({ page }) => {
  await launch(page);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, PHILOSYKOS).dblclick();
  await expect(sprays(page)).toHaveValue('4');

  await page.getByTestId('tap-shield').click({ force: true });
  await page.clock.resume();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
});

test('quick taps on the stepper all count, and a dose can be typed', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'One more').click({ clickCount: 3 });
  await expect(rowOf(page, 'Philosykos')).toContainText('98.90 ml');

  await sprays(page).fill('51');
  await sprays(page).blur();
  await expect(card(page)).toContainText('Enter 1 to 50.');
  await sprays(page).fill('2');
  await sprays(page).blur();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.40 ml');
});

test('a layer is added, another wear logged, and Undo takes only that one', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'Add layer').click();
  await page.getByTestId('picker-row').filter({ hasText: 'Sycomore' }).click();
  await expect(sprays(page)).toHaveCount(2);

  await button(page, 'Log another wear').click();
  await button(page, /^Log Santal 33/).click();
  await expect(card(page)).toContainText('99.60 ml left');
  await button(page, 'Undo').dblclick();

  await expect(card(page)).toContainText('Wear removed: Santal 33 + Molecule 01');
  await expectAccessible(page);
  await button(page, /^Philosykos \+ Sycomore, Today/).click();
  await expect(card(page)).toContainText('99.20 ml left');
  await button(page, 'Edit').click();
  await expect(page).toHaveURL(/\/wears\/.+\/edit/);
});

test('a collapsed card stays so until it is opened', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'Collapse').click();
  // Reads queue behind writes, so once a search is answered the choice has been stored.
  await page.getByLabel('Search').fill('syc');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(1);

  await page.reload();
  await button(page, /^Philosykos, Today, .+, 4 sprays/).click();
  await expect(sprays(page)).toHaveValue('4');
});

for (const [width, height] of [
  [320, 568],
  [844, 390],
  [1180, 820],
]) {
  test(`at ${width} by ${height} a name stays whole, and no stepper is covered`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const { records, add, wear } = newRecords();
    wear(3, { [add('Chanel', 'Coromandel')]: 2, [add('Le Labo', 'Rose 31')]: 1 });
    await seed(page, records);
    await page.getByTestId('quick-log').press('Enter');

    const name = (await card(page).getByText('Coromandel').boundingBox())!;
    expect(name.height).toBeLessThan(30);
    const floating = (await button(page, 'Log wear').boundingBox())!;
    const less = (await button(page, 'One less, Rose 31').boundingBox())!;
    expect(floating.x + floating.width <= less.x || floating.y >= less.y + less.height).toBe(true);
  });
}
