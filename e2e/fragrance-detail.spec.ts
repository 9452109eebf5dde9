import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet } from './support/controls';
import { addBottle, balance, ledger, wearFromDetail } from './support/fragrance-steps';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

const entry = (page: Page, hasText: string | RegExp) => ledger(page).filter({ hasText });

async function chooseAction(page: Page, name: string) {
  await button(page, 'More actions').click();
  await button(page, name).click();
}

test('Check 4: a reversed deduction restores the balance, once', async ({ page }) => {
  await addBottle(page);
  await wearFromDetail(page, 4);
  await expect(balance(page)).toHaveText('99.60 ml');

  await button(entry(page, '−0.40'), 'Reverse').click();
  await expectAccessible(page);
  await button(page, 'Reverse entry').click();

  await expect(entry(page, 'Reversal')).toContainText('+0.40');
  await expect(balance(page)).toHaveText('100.00 ml');
  await expect(entry(page, '−0.40')).toContainText('Reversed');
  await expect(button(entry(page, '−0.40'), 'Reverse')).toHaveCount(0);
  await expect(button(entry(page, 'Initial amount'), 'Reverse')).toHaveCount(0);
});

test('Check 5: setting 99.60 to 80 records −19.60 with its reason', async ({ page }) => {
  await addBottle(page);
  await wearFromDetail(page, 4);

  await button(page, 'Add correction').click();
  await choice(page, 'Set balance').click();
  await page.getByLabel('New balance (ml)').fill('80');
  await page.getByLabel('Reason').fill('Weighed it');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(entry(page, 'Set to 80.00 ml')).toHaveText(/Weighed it.*−19\.60.*80\.00/);
  await page.reload();
  await expect(balance(page)).toHaveText('80.00 ml');
  await expectAccessible(page);
});

test('Check 6: a worn fragrance can’t be deleted, but can be finished', async ({ page }) => {
  await addBottle(page);
  await wearFromDetail(page, 4);

  await chooseAction(page, 'Delete fragrance');
  await expect(sheet(page)).toContainText('can’t be deleted');
  await expect(sheet(page)).toContainText('set its status to finished');
  await expect(button(page, 'Delete')).toHaveCount(0);
  await button(page, 'Mark finished').click();

  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  await expect(page.getByTestId('wear-count')).toHaveText('1');
});

test('an unworn fragrance is deleted, and its links then say so', async ({ page }) => {
  await addBottle(page);
  const link = page.url();
  await chooseAction(page, 'Delete fragrance');
  await button(page, 'Delete').click();
  await expect(page.getByText('No fragrances yet')).toBeVisible();
  for (const url of [link, `${link}/edit`]) {
    await page.goto(url);
    await expect(page.getByText('It has been deleted')).toBeVisible();
  }
  await button(page, 'Go to Collection').click();
  await expect(page.getByText('No fragrances yet')).toBeVisible();
});

test('a level is set by eye in 3 taps', async ({ page }) => {
  await addBottle(page);
  const taps = await countTaps(page);
  await button(page, 'Add correction').click();
  await choice(page, '½').click();
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('50.00 ml');
  expect(await taps()).toBe(3);
});

test('10 ml is decanted into a new container in 3 taps, and reversed in both', async ({ page }) => {
  await addBottle(page);
  const taps = await countTaps(page);
  await button(page, 'Decant').click();
  await page.getByRole('checkbox', { name: '10 ml' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('90.00 ml');
  expect(await taps()).toBe(3);
  await expect(page.getByTestId('wear-count')).toHaveText('0');

  await page.getByRole('button', { name: /Philosykos, Decant, Owned, 10\.00 ml/ }).click();
  await button(entry(page, 'Decanted from Philosykos (100 ml bottle)'), 'Reverse').click();
  await expect(page.getByRole('switch', { name: 'Correct the other container too' })).toBeChecked();
  await expect(sheet(page)).toContainText(/10\.00 → 0\.00 ml.*90\.00 → 100\.00 ml/);
  await button(page, 'Reverse entry').click();
  await expect(balance(page)).toHaveText('100.00 ml');
  await expect(page.getByRole('button', { name: /Philosykos, Decant/ })).toHaveCount(0);
});

test('a decant goes into an existing container, or is given away', async ({ page }) => {
  await addBottle(page, { name: 'Travel spray', size: '10' });
  await addBottle(page);
  await button(page, 'Decant').click();
  await page.getByLabel('Amount (ml)').fill('2,5');
  await choice(page, 'Existing').click();
  await sheet(page)
    .getByRole('button', { name: /Travel spray/ })
    .click();
  await expect(sheet(page)).toContainText('10.00 → 12.50 ml');
  await button(page, 'Save').click();
  await expect(entry(page, 'Decanted into Travel spray (10 ml bottle)')).toContainText('−2.50');

  await button(page, 'Decant').click();
  await choice(page, 'Given away').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the amount.');
  await page.getByLabel('Amount (ml)').fill('5');
  await button(page, 'Save').dblclick();
  await expect(entry(page, 'given away')).toHaveCount(1);
  await expect(balance(page)).toHaveText('92.50 ml');
});

test('a typed sign picks Add or Remove, and closing the sheet keeps the text', async ({ page }) => {
  await addBottle(page, { size: '5' });
  await button(page, 'Add correction').click();
  await page.getByLabel('New balance (ml)').fill('-5,4');
  await expect(choice(page, 'Remove')).toBeChecked();
  await page.keyboard.press('Escape');
  await button(page, 'Add correction').click();
  await expect(page.getByLabel('Amount (ml)')).toHaveValue('-5,4');
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('−0.40 ml');

  const suggestion = page.getByRole('status').filter({ hasText: 'below zero' });
  await button(suggestion, 'Add correction').click();
  await choice(page, 'Add').click();
  await page.getByLabel('Amount (ml)').fill('.4');
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('0.00 ml');
  await button(page, 'Mark finished').click();
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
});

test('the new balance stays in view on a phone held sideways', async ({ page }) => {
  await addBottle(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Add correction').click();
  await page.getByLabel('New balance (ml)').fill('80');
  await expect(page.getByText('100.00 → 80.00 ml')).toBeInViewport({ ratio: 1 });
});

test('on a narrow phone the facts fill the width in two columns', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await addBottle(page);
  const second = await page.getByText('Last worn', { exact: true }).boundingBox();
  expect(second!.x).toBeCloseTo(160, 0);
});

test('a new spray rate applies to later wears only', async ({ page }) => {
  await addBottle(page);
  await wearFromDetail(page, 4);
  await chooseAction(page, 'Change spray rate');
  await page.getByLabel('Per spray (ml)').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('A spray must be 0.01 to 1 ml.');
  await page.getByLabel('Per spray (ml)').fill('0,075');
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(balance(page)).toHaveText('99.60 ml');
  await wearFromDetail(page, 3);
  await expect(balance(page)).toHaveText('99.37 ml');
});

test('a detail leads to its wears, singly and in the log', async ({ page }) => {
  await addBottle(page, { name: 'Tam Dao' });
  await wearFromDetail(page, 2);
  await addBottle(page);
  await wearFromDetail(page, 4);
  await page.getByRole('button', { name: /^Wear, 4 sprays, Today/ }).click();
  await expect(page).toHaveURL(/\/wears\/./);
  await button(page, 'Back').click();
  await chooseAction(page, 'Show its wears');
  await expect(page.getByTestId('wear-row')).toHaveText([/Philosykos/]);
});

test('a long ledger is read as it is scrolled, down to the initial entry', async ({ page }) => {
  const data = sampleData({ fragrances: 1, wears: 200 });
  await seed(page, data, `/fragrances/${data.fragrances[0]!.id}`);
  await expect(page.getByTestId('wear-count')).toHaveText('200');
  await balance(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(entry(page, 'Initial amount')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await ledger(page).count()).toBeLessThan(80);
});
