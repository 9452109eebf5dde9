import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button, choice } from './support/controls';
import { addBottle, balance } from './support/fragrance-steps';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';
import { DAY } from '@/domain/time/days';

const section = (page: Page, name: string) => page.getByRole('group', { name });
const chart = (page: Page) => page.getByRole('slider', { name: /^Wears per/ });

async function wearDaysAgo(page: Page, days: number) {
  await button(page, 'Log wear').click();
  await page
    .getByLabel('Date worn')
    .fill(new Date(Date.now() - days * DAY).toISOString().slice(0, 10));
  await button(page, 'Save').click();
  await expect(balance(page)).toBeVisible();
}

test('Check 7: five wears this week and one 40 days ago count as 5, 5 and 6', async ({ page }) => {
  await addBottle(page, { name: 'Philosykos' });
  for (const days of [0, 1, 1, 3, 5]) await wearDaysAgo(page, days);
  await addBottle(page, { name: 'Tam Dao' });
  await wearDaysAgo(page, 40);
  await addBottle(page, { name: 'Do Son' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Insights' }).click();
  const unworn = section(page, 'Unworn').getByRole('button');

  for (const period of ['7 days', '30 days']) {
    await choice(page, period).click();
    await expect(chart(page)).toHaveAccessibleName(new RegExp(`4 of ${period} had a wear`));
    await expect(page.getByTestId('wear-count')).toHaveText('5');
    await expect(unworn).toHaveText([/^Do Son.*Never worn/, /^Tam Dao.*days ago/]);
  }

  await choice(page, '90 days').click();
  await expect(page.getByTestId('wear-count')).toHaveText('6');
  await expect(unworn).toHaveText([/^Do Son/]);

  await unworn.click();
  await expect(page.getByRole('heading', { name: 'Do Son' })).toBeVisible();
});

test('with no wears, Insights offers to log one', async ({ page }) => {
  await page.goto('/insights');
  await expect(page.getByText('Log wears to see insights')).toBeVisible();
  await button(page, 'Log wear').click();
  await expect(page).toHaveURL('/wears/new');
});

test('Skia loads only with Insights, and the figures do not wait for it', async ({ page }) => {
  const scripts: string[] = [];
  page.on('request', (request) => scripts.push(request.url()));
  const held = Promise.withResolvers<void>();
  await page.route('**/canvaskit.wasm', (route) => held.promise.then(() => route.continue()));
  await seed(page, sampleData({ fragrances: 12, wears: 60 }));
  await expect(page.getByTestId('fragrance-row').first()).toBeVisible();
  expect(scripts.filter((url) => /canvaskit|skia|html2canvas/i.test(url))).toEqual([]);

  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('switch', { name: 'Count scents together' })).toBeVisible();
  await expect(chart(page).locator('svg')).toBeVisible();
  held.resolve();
  await expect(chart(page).locator('canvas')).toBeVisible();
  await expectAccessible(page);
});

test('a browser without WebGL still shows the bars', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await seed(page, sampleData({ fragrances: 12, wears: 60 }), '/insights');
  await choice(page, '7 days').click();
  await expect(chart(page)).toHaveAccessibleName(/of 7 days/);
  await expect(chart(page).locator('path').first()).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a bar tells its value to a finger and to the keyboard', async ({ page }) => {
    const data = sampleData({ fragrances: 12, wears: 60 });
    const wearsOn = (daysAgo: number) => {
      const day = Math.floor(Date.now() / DAY) - daysAgo;
      return data.wears.filter((wear) => Math.floor(wear.wornAt / DAY) === day).length;
    };
    await seed(page, data, '/insights');
    await choice(page, '7 days').tap();
    await expect(chart(page)).toHaveAccessibleName(/of 7 days/);

    await chart(page).tap({ position: { x: 20, y: 50 } });
    await expect(chart(page)).toHaveAttribute('aria-valuenow', '0');
    await expect(
      page.getByText(new RegExp(`: ${wearsOn(6)} wears?, \\d+ the week before$`)),
    ).toBeVisible();
    await chart(page).press('ArrowRight');
    await expect(chart(page)).toHaveAttribute('aria-valuetext', new RegExp(`: ${wearsOn(5)} wear`));
    await chart(page).press('End');
    await expect(page.getByText('Today: 0 wears')).toBeVisible();
  });
});

test('See all holds a long list a few rows at a time, to its end', async ({ page }) => {
  const data = sampleData({ fragrances: 300, wears: 1 });
  const worn = data.wears[0]!.layers.map((layer) => layer.fragranceId);
  // The sample's fragrances get older down the list, so the first to wait is shown last.
  const newest = data.fragrances.find(({ id }) => !worn.includes(id))!;
  await seed(page, data, '/insights');
  await button(page, /^See all \d+ unworn/).click();
  await expect(page).toHaveURL('/insights/unworn?period=30');

  const rows = page.getByTestId('insight-row');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(rows.filter({ hasText: newest.name }).first()).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(80);
});

test('each top five opens in full, and a combination opens the wears that it counts', async ({
  page,
}) => {
  await seed(page, sampleData({ fragrances: 30, wears: 400 }), '/insights');
  await choice(page, '90 days').click();
  await expect(chart(page)).toHaveAccessibleName(/of 90 days/);
  for (const [title, heading] of [
    ['Top five', 'Most worn'],
    ['Top houses', 'Houses'],
  ] as const) {
    await section(page, title)
      .getByRole('button', { name: /^See all/ })
      .click();
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await expect(page.getByTestId(/insight-row|tally-row/).nth(5)).toBeVisible();
    await button(page, 'Back to Insights').click();
  }
  const first = page.getByTestId('combination-row').first();
  const wears = Number(/(\d+) wears?/.exec((await first.getAttribute('aria-label'))!)![1]);
  await first.click();
  await expect(page.getByTestId('wear-row')).toHaveCount(wears);
});

test('a tablet has two columns, and keeps the period when it turns', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await seed(page, sampleData({ fragrances: 12, wears: 60 }), '/insights');
  const topOf = async (name: string) => (await section(page, name).boundingBox())!.y;
  await choice(page, 'All time').click();
  await expect(page.getByTestId('wear-count')).toHaveText('60');
  await expect(section(page, 'Finished')).toBeVisible();
  expect(await topOf('Finished')).toBe(await topOf('First tries'));

  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect
    .poll(async () => (await topOf('Finished')) > (await topOf('First tries')))
    .toBe(true);
  await expect(choice(page, 'All time')).toBeChecked();
});
