import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet, sprays, tab } from './support/controls';
import { addBottle } from './support/fragrance-steps';
import { settle } from './support/idle';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';
import { PHONE, TABLET } from './support/viewports';
import { expectLeft, pick, wearRows } from './support/wear-steps';

const NOW = Date.parse('2025-10-17T20:15:00Z');
const years = sampleData({ fragrances: 14, wears: 1500, now: NOW });
const dayOf = (wear: { wornAt: number }) => new Date(wear.wornAt).toISOString().slice(0, 10);
const spokenDay = (day: string) =>
  new Date(day).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });

async function scrollPastCalendar(page: Page) {
  await wearRows(page).first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(button(page, 'October 2025')).not.toBeInViewport();
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('Log a missed day: 4 taps from Wear Log', async ({ page }) => {
  await addBottle(page);
  await page.goto('/wears');
  const taps = await countTaps(page);

  await page.getByRole('button', { name: /^Wednesday, October 15.*nothing logged/ }).click();
  await pick(page, 'Philosykos');
  await button(page, 'Save').click();

  await expect(wearRows(page)).toHaveAccessibleName(/^Philosykos, Wednesday, October 15/);
  await expect(button(page, 'Wednesday, October 15, 2025, 1 wear')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(4);
});

test('a wear is edited and then deleted, and the balance follows', async ({ page }) => {
  await addBottle(page);
  await page.goto('/wears');
  await button(page, 'Log wear').click();
  await pick(page, 'Philosykos');
  await button(page, 'Save').click();

  await wearRows(page).click();
  await button(page, 'Edit').click();
  await sprays(page).fill('6');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /6 sprays, −0.60 ml, 99.40 ml left$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete wear').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('No wears logged')).toBeVisible();
  await expectLeft(page, 'Philosykos', '100.00 ml');
});

test('the calendar opens to a month, jumps years back, and returns to today', async ({ page }) => {
  const september = years.wears.map(dayOf).find((day) => day >= '2025-09-03')!;
  const longAgo = dayOf(years.wears[20]!);
  const rowOf = (day: string) =>
    wearRows(page)
      .and(page.getByLabel(spokenDay(day)))
      .first();
  await seed(page, years, '/wears');

  await button(page, 'October 2025').click();
  await button(page, 'Previous month').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: new RegExp(`^${spokenDay(september)}`) }).click();
  await expect(rowOf(september)).toBeInViewport();

  await button(page, 'September 2025').click();
  await button(page, 'Go to date').click();
  await page.getByLabel('Date', { exact: true }).fill(longAgo);
  await button(page, 'Go').click();
  await expect(rowOf(longAgo)).toBeInViewport();

  await button(page, 'Today').click();
  await expect(rowOf(dayOf(years.wears.at(-1)!))).toBeInViewport();
});

test('a date range and a rating leave exactly the wears that match', async ({ page }) => {
  const matching = years.wears.filter(
    (wear) => dayOf(wear).startsWith('2024-02-1') && wear.rating === 5,
  );
  expect(matching.length).toBeGreaterThan(0);
  await seed(page, years, '/wears');

  await button(page, 'Filter').click();
  await page.getByLabel('From', { exact: true }).fill('2024-02-10');
  await page.getByLabel('To', { exact: true }).fill('2024-02-19');
  await choice(page, '5').click();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(wearRows(page)).toHaveCount(matching.length);
  await expect(button(page, 'Remove Feb 10, 2024 – Feb 19, 2024')).toBeVisible();
});

test('the calendar opens at the end of a date range, and keeps to it', async ({ page }) => {
  const { records, add, wear } = newRecords();
  const id = add('Diptyque', 'Philosykos');
  const noon = (day: string) => (Date.now() - Date.parse(`${day}T12:00Z`)) / 86_400_000;
  for (const day of ['09', '12', '19', '21']) wear(noon(`2024-02-${day}`), { [id]: 2 });
  await seed(page, records, '/wears');
  await button(page, 'Filter').click();
  await page.getByLabel('From', { exact: true }).fill('2024-02-12');
  await page.getByLabel('To', { exact: true }).fill('2024-02-20');
  await button(page, 'Done').click();

  await expect(button(page, /February 19.*, 1 wear$/)).toBeEnabled();
  await expect(button(page, /February 21(, 2024)?$/)).toBeDisabled();
  await expect(button(page, 'Next week')).toBeDisabled();

  await button(page, 'Previous week').click();
  await expect(button(page, /February 12.*, 1 wear$/)).toBeEnabled();
  await expect(button(page, /February 11(, 2024)?$/)).toBeDisabled();
  await expect(button(page, 'Previous week')).toBeDisabled();
  await expect(wearRows(page)).toHaveCount(1);

  await button(page, 'Latest').click();
  await expect(wearRows(page)).toHaveCount(2);
  await button(page, /^Remove Feb 12/).click();
  await expect(button(page, /^Today, .*add a wear$/)).toHaveAttribute('aria-current', 'date');
});

test('a search from far down the log shows its newest match first', async ({ page }) => {
  await seed(page, years, '/wears');
  await scrollPastCalendar(page);

  const { id } = years.fragrances.find(({ name }) => name === 'Sycomore')!;
  const newest = years.wears.findLast(({ layers }) =>
    layers.some((layer) => layer.fragranceId === id),
  )!;
  await page.getByLabel('Search').fill('sycomore');
  await expect(wearRows(page).filter({ hasNotText: 'Sycomore' })).toHaveCount(0);
  await expect(
    wearRows(page)
      .and(page.getByLabel(spokenDay(dayOf(newest))))
      .first(),
  ).toBeInViewport();
});

test('layers keep their order when their names are written right to left', async ({ page }) => {
  const { records, add, wear } = newRecords();
  wear(500, { [add('Amouage', 'عود')]: 1, [add('Amouage', 'ورد')]: 1, [add('Chanel', 'No 5')]: 1 });
  await seed(page, records, `/wears/${records.wears[0]!.id}`);
  const lefts = await page.getByRole('heading', { level: 1 }).evaluate((heading) =>
    [...heading.childNodes].map((node) => {
      const range = new Range();
      range.selectNode(node);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toHaveLength(5);
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});

test('pressing the tab again brings the calendar back into view', async ({ page }) => {
  await seed(page, years, '/wears');
  await scrollPastCalendar(page);
  await tab(page, 'Wear Log').click();
  await expect(button(page, 'October 2025')).toBeInViewport();
});

test('a tablet shows the detail beside the log, and keeps it through rotation', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await seed(page, years, '/wears');
  await wearRows(page).first().click();
  await expect(page).toHaveURL(/\/wears\?selected=/);
  await expect(button(page, 'Wear again')).toBeVisible();
  await expect(wearRows(page).first()).toHaveAttribute('aria-current', 'true');

  await page.setViewportSize(PHONE);
  await expect(wearRows(page).filter({ visible: true })).toHaveCount(0);
  await expect(button(page, 'Wear again')).toBeVisible();
  await settle(page);
  expect(await wearRows(page).count()).toBeLessThan(80);

  await page.setViewportSize(TABLET);
  await expect(page.locator('[data-testid="wear-row"][aria-current]')).toBeVisible();
  await button(page, 'Delete wear').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByTestId('month-totals')).toBeVisible();
});

test('a log that was opened upright shows a wear beside it once the tablet is turned', async ({
  page,
}) => {
  await seed(page, years, '/wears');
  await expect(wearRows(page).first()).toBeVisible();
  await page.setViewportSize(TABLET);
  await expect(page.getByTestId('month-totals')).toBeVisible();
  await wearRows(page).first().click();
  await expect(page).toHaveURL(/\/wears\?selected=/);
});
