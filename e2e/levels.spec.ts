import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet, sprays } from './support/controls';
import { addBottle, balance, ledger, wearFromDetail } from './support/fragrance-steps';
import { expect, test } from './support/test';

const entry = (page: Page, hasText: string) => ledger(page).filter({ hasText });

async function correct(page: Page, kind: 'Set balance' | 'Remove', amount: string) {
  await button(page, 'Add correction').click();
  await choice(page, kind).click();
  await page.getByLabel(kind === 'Remove' ? 'Amount (ml)' : 'New balance (ml)').fill(amount);
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveCount(0);
}

test('reversing a spill from before a level asks, and Change moves the level’s line', async ({
  page,
}) => {
  await addBottle(page);
  await correct(page, 'Remove', '20');
  await correct(page, 'Set balance', '50');
  await button(entry(page, '−20.00'), 'Reverse').click();
  await button(page, 'Reverse entry').click();
  await expect(button(page, 'Keep 50.00 ml (measured today)')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Change to 70.00 ml').click();

  await expect(balance(page)).toHaveText('70.00 ml');
  await expect(entry(page, 'Set to 50.00 ml')).toContainText('Changed to 70.00 ml');
  await expect(ledger(page)).toHaveCount(4);
});

test('a balance that has moved since its level is not called measured', async ({ page }) => {
  await addBottle(page);
  await correct(page, 'Remove', '20');
  await correct(page, 'Set balance', '50');
  await correct(page, 'Remove', '1');
  await button(entry(page, '−20.00'), 'Reverse').click();
  await button(page, 'Reverse entry').click();
  await expect(page.getByText(/before you measured Philosykos at 50\.00 ml/)).toBeVisible();
  await button(page, 'Keep 49.00 ml').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(balance(page)).toHaveText('49.00 ml');
});

test('Mark finished settles a balance below zero, and the warning goes', async ({ page }) => {
  await addBottle(page, { size: '1' });
  await wearFromDetail(page, 11);
  await button(page, 'Mark finished').click();
  await expect(page.getByRole('switch', { name: 'Set the balance to zero' })).toBeChecked();
  await expectAccessible(page);
  await button(sheet(page), 'Mark finished').click();

  await expect(balance(page)).toHaveText('0.00 ml');
  await expect(page.getByText('Finished', { exact: true })).toBeVisible();
  await expect(page.getByText(/below zero/i)).toHaveCount(0);
});

test('deleting a decant’s container returns its liquid', async ({ page }) => {
  await addBottle(page);
  await button(page, 'Decant').click();
  await page.getByRole('checkbox', { name: '10 ml' }).click();
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /Philosykos, Decant, Owned/ }).click();
  await expect(balance(page)).toHaveText('10.00 ml');
  await button(page, 'More actions').click();
  await button(page, 'Delete fragrance').click();
  await expect(page.getByText('Its liquid came from Philosykos (100 ml bottle).')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(balance(page)).toHaveText('100.00 ml');
});

const settleSwitch = (page: Page) => page.getByRole('switch', { name: 'Set the balance to zero' });

const WAYS_TO_FINISH: Record<string, (page: Page) => Promise<void>> = {
  async 'the detail’s menu'(page) {
    await button(page, 'More actions').click();
    await button(page, /^Mark finished/).click();
    await expect(settleSwitch(page)).toBeChecked();
    await button(page, 'Mark finished').click();
  },
  async 'the edit form'(page) {
    await button(page, 'Edit').click();
    await choice(page, 'Finished').click();
    await settleSwitch(page).click();
    await button(page, 'Save').click();
  },
  async 'the wear form'(page) {
    await button(page, 'Log wear').click();
    await sprays(page).fill('11');
    await button(page, 'Mark finished').click();
    await settleSwitch(page).click();
    await expectAccessible(page);
    await button(page, 'Save').click();
  },
  async 'Change status'(page) {
    await page.goto('/');
    await button(page, 'Select').click();
    await page.getByTestId('fragrance-row').click();
    await button(page, 'Change status').click();
    await choice(page, 'Finished').click();
    await settleSwitch(page).click();
    await button(page, 'Save').click();
    await expect(sheet(page)).toHaveCount(0);
    await page.getByTestId('fragrance-row').click();
  },
};

for (const [way, finish] of Object.entries(WAYS_TO_FINISH)) {
  test(`finishing through ${way} can set the balance to zero`, async ({ page }) => {
    await addBottle(page, { size: '1' });
    await finish(page);
    await expect(balance(page)).toHaveText('0.00 ml');
    await expect(entry(page, 'Marked finished')).toHaveCount(1);
    await expect(button(page, /^Finished on/)).toBeVisible();
  });
}
