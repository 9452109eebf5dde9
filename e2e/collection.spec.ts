import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { expectRows, rowOf, sortBy } from './support/collection-steps';
import { button } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { PHONE, TABLET } from './support/viewports';

function fourBottles() {
  const { records, add, wear } = newRecords();
  wear(3, { [add('Diptyque', 'Philosykos', { tags: ['fig'] })]: 4 });
  wear(30, { [add('Hermès', 'Terre d’Hermès', { initialAmount: 500, rating: 5 })]: 4 });
  add('Chanel', 'Sycomore', { size: 5000, rating: 4.5 });
  add('Chanel', 'Coromandel', { size: 7500, status: 'sold' });
  return records;
}

test('Check 8: filtering ten fragrances by a tag leaves the two that have it', async ({ page }) => {
  const { records, add } = newRecords();
  add('Guerlain', 'Shalimar', { tags: ['evening', 'winter'] });
  add('Serge Lutens', 'Chergui', { tags: ['Winter'] });
  add('Diptyque', 'Philosykos', { tags: ['summer'], notes: 'Not for winter.' });
  add('Diptyque', 'Tam Dao', { tags: ['wintergreen'] });
  for (const name of ['Sycomore', 'Coromandel', 'N°5', 'N°19', 'Égoïste', 'Antaeus'])
    add('Chanel', name);
  await seed(page, records);
  await expect(page.getByText('10 bottles · 1,000 ml')).toBeVisible();

  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: /^winter$/i }).click();
  await button(page, 'Show 2 fragrances').click();

  await expectRows(page, 'Chergui', 'Shalimar');
  await button(page, /^Remove winter$/i).click();
  await expect(page.getByText('10 bottles · 1,000 ml')).toBeVisible();
});

test('search ignores case, accents, punctuation and word order, in any script', async ({
  page,
}) => {
  const { records, add } = newRecords();
  add('Hermès', 'Terre d’Hermès');
  add('Etat Libre', '100% Love');
  add('Lab', 'Batch_7', { tags: ['office'] });
  add('Новая Заря', 'Красная Москва');
  add('الحرمين', 'عود العنبر');
  add('观夏', '昆仑煮雪', { notes: 'Cedar in the snow' });
  await seed(page, records);

  for (const [typed, found] of [
    ['hermes terre', 'Terre d’Hermès'],
    ['%', '100% Love'],
    ['d’Hermès', 'Terre d’Hermès'],
    ['_', 'Batch_7'],
    ["D'HERMES", 'Terre d’Hermès'],
    ['москва', 'Красная Москва'],
    ['عود', 'عود العنبر'],
    ['煮雪', '昆仑煮雪'],
    ['office', 'Batch_7'],
    ['snow cedar', '昆仑煮雪'],
  ] as const) {
    await page.getByLabel('Search').fill(typed);
    await expectRows(page, found);
  }
  await expect(page.getByRole('region', { name: 'Today' })).toBeHidden();

  await page.getByLabel('Search').fill('t%e');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('there are seven orders, and the last one chosen is remembered', async ({ page }) => {
  await seed(page, fourBottles());
  await expectRows(page, 'Coromandel', 'Sycomore', 'Terre d’Hermès', 'Philosykos');
  await sortBy(page, 'Lowest balance');
  await expectRows(page, 'Terre d’Hermès', 'Sycomore', 'Philosykos', 'Coromandel');
  await sortBy(page, 'Name A–Z');
  await expectRows(page, 'Coromandel', 'Philosykos', 'Sycomore', 'Terre d’Hermès');
  await sortBy(page, 'Highest rated');
  await expectRows(page, 'Terre d’Hermès', 'Sycomore', 'Philosykos', 'Coromandel');
  await sortBy(page, 'Most worn');
  await expectRows(page, 'Philosykos', 'Terre d’Hermès', 'Sycomore', 'Coromandel');
  await sortBy(page, 'Longest unworn');
  await expectRows(page, 'Sycomore', 'Terre d’Hermès', 'Philosykos', 'Coromandel');
  await sortBy(page, 'House A–Z');
  await expectRows(page, 'Coromandel', 'Sycomore', 'Philosykos', 'Terre d’Hermès');
  // Reads queue behind writes, so once a search is answered the order has been stored.
  await page.getByLabel('Search').fill('fig');
  await expectRows(page, 'Philosykos');

  await page.reload();
  await expectRows(page, 'Coromandel', 'Sycomore', 'Philosykos', 'Terre d’Hermès');
  await expect(page.getByRole('heading', { name: 'Chanel' })).toHaveCount(1);
});

test('several are selected to change their tags, then their status', async ({ page }) => {
  await seed(page, fourBottles());
  await button(page, 'Select').click();
  await rowOf(page, 'Philosykos').click();
  await rowOf(page, 'Sycomore').click();
  await expectAccessible(page);
  await button(page, 'Change tags').click();
  await page.getByLabel('Add tags').fill('green');
  await page.getByRole('checkbox', { name: 'fig', exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();

  await page.getByLabel('Search').fill('fig');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.getByLabel('Search').fill('green');
  await expectRows(page, 'Sycomore', 'Philosykos');

  await rowOf(page, 'Sycomore').click({ delay: 700 });
  await expect(page.getByText('1 selected')).toBeVisible();
  await button(page, 'Select all').click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await button(page, 'Change status').click();
  await page.getByRole('radio', { name: 'Gifted' }).click();
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Gifted')).toHaveCount(2);
});

test('a long collection scrolls to its last row, and a search starts from the top', async ({
  page,
}) => {
  const data = sampleData({ fragrances: 200, wears: 0 });
  await seed(page, data);
  await rowOf(page, 'Philosykos').hover();
  const last = data.fragrances.at(-1)!;
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(button(page, new RegExp(`^${last.house}, ${last.name},`))).toBeInViewport({
      timeout: 300,
    });
  }).toPass();

  await page.getByLabel('Search').fill('e');
  await expect(rowOf(page, 'Philosykos')).toBeInViewport();
});

test('a tablet shows list and detail, and rotating keeps selection, search and draft', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await seed(page, fourBottles());
  await page.getByLabel('Search').fill('chanel');
  await rowOf(page, 'Sycomore').click();
  await expect(page).toHaveURL(/\/\?selected=/);
  await expect(page.getByRole('heading', { name: 'Sycomore' })).toBeVisible();
  await expect(rowOf(page, 'Sycomore')).toHaveAttribute('aria-current', 'true');
  await button(page, 'Add correction').click();
  await page.getByLabel('Reason').fill('Spilled a little');

  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect(page.getByLabel('Reason')).toHaveValue('Spilled a little');
  await page.setViewportSize(TABLET);
  await expect(page.getByLabel('Reason')).toHaveValue('Spilled a little');
  await expect(page.getByLabel('Search')).toHaveValue('chanel');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sycomore' })).toBeVisible();
  await page.setViewportSize(PHONE);
  await button(page, 'Back to Collection').click();
  await expectRows(page, 'Coromandel', 'Sycomore', 'Terre d’Hermès', 'Philosykos');
});
