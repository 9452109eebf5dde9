import { readFileSync } from 'node:fs';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet } from './support/controls';
import { startDownload } from './support/files';
import { balance } from './support/fragrance-steps';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test('two houses become one, and Undo parts them after a reload', async ({ page }) => {
  const { records, add } = newRecords();
  add('Dior', 'Homme', { rating: 5 });
  add('Christian Dior', 'Homme', { rating: 3, format: 'decant' });
  await seed(page, records, '/settings');
  await button(page, /^Tidy up/).click();
  await button(page, 'Rename Christian Dior, 1 fragrance').click();
  await page.getByLabel('House', { exact: true }).fill('dior');
  await expect(page.getByText('Homme becomes one scent, rated 5 in place of 3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByTestId('label-row')).toHaveText([/Dior.*2/]);
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Undo').click();
  await expect(page.getByTestId('label-row')).toHaveCount(2);
});

test('a duplicate is merged from its menu, with its wears and notes', async ({ page }) => {
  const { records, add, wear } = newRecords();
  const kept = add('Diptyque', 'Philosykos');
  const twin = add('Diptyque', 'Philosykos', { notes: 'From Paris' });
  wear(3, { [kept]: 2 });
  wear(2, { [twin]: 5 });
  await seed(page, records, `/fragrances/${twin}`);
  await button(page, 'More actions').click();
  await button(page, /^Merge into another/).click();
  await expect(page.getByLabel('Balance that stays, from 99.80 to 99.30 ml')).toBeVisible();
  await expect(page.getByText('Notes: From Paris')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await button(page, 'Undo').click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Done')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(balance(page)).toHaveText('99.30 ml');
  await button(page, 'Back to Collection').click();
  await expect(page.getByTestId('fragrance-row')).toHaveCount(1);
});

test('chosen wears move to the decant, and back with Undo', async ({ page }) => {
  const { records, add, wear } = newRecords();
  const bottle = add('Diptyque', 'Philosykos');
  add('Diptyque', 'Philosykos', { format: 'decant', size: 1000, sprayRate: 50 });
  wear(3, { [bottle]: 2 });
  wear(2, { [bottle]: 4 });
  await seed(page, records, `/fragrances/${bottle}`);
  await button(page, 'More actions').click();
  await button(page, /^Move wears/).click();
  await page.getByRole('checkbox', { name: /4 sprays/ }).click();
  await expectAccessible(page);
  await button(page, 'Move 1 wear…').click();
  await expect(page.getByLabel(/bottle, from 99.40 to 99.80 ml/)).toBeVisible();
  await expect(page.getByLabel(/decant, from 10.00 to 9.80 ml/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await button(page, 'Back to Philosykos').click();
  await expect(balance(page)).toHaveText('99.40 ml');
});

test('likely duplicates are listed, and the list is returned to after a merge', async ({
  page,
}) => {
  const { records, add } = newRecords();
  add('Diptyque', 'Philosykos');
  add('diptyque', 'Philosykos');
  await seed(page, records, '/settings/tidy');
  await choice(page, 'Duplicates').click();
  await page.getByText('2 bottles alike').click();
  await button(page, 'Merge').click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
});

test('the selection is shared as a plain list, without notes', async ({ page }) => {
  const { records, add } = newRecords();
  add('Le Labo', 'Santal 33', {
    format: 'decant',
    size: 1000,
    initialAmount: 450,
    notes: 'Secret',
  });
  add('Diptyque', 'Philosykos', { size: null, tags: ['private'] });
  await seed(page, records);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Share list').click();
  const lines = [
    'Diptyque – Philosykos (EDP, Bottle)',
    'Le Labo – Santal 33 (EDP, Decant): 4.50 ml left of 10 ml',
  ];
  for (const line of lines) await expect(sheet(page).getByText(line)).toBeVisible();
  await expectAccessible(page);
  const file = await (await startDownload(page, 'Share')).path();
  expect(readFileSync(file, 'utf8')).toBe(`${lines.join('\n')}\n`);
});
