import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { button, tab } from './support/controls';
import { settle } from './support/idle';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { PHONE } from './support/viewports';
import { wearRows } from './support/wear-steps';

const NOW = Date.parse('2025-10-17T20:15:00Z');
const data = sampleData({ fragrances: 14, wears: 900, now: NOW });
const STEP = 300;

/** The rows in the window from the top down, each as its name and its distance from the top. */
function rowsInView(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    return [...document.querySelectorAll('[data-testid="wear-row"]')]
      .map((row) => ({ name: row.ariaLabel!, top: row.getBoundingClientRect().top }))
      .filter(({ top }) => top > 100 && top < innerHeight - 100)
      .sort((a, b) => a.top - b.top);
  });
}

function scrollBy(page: Page, distance: number) {
  return wearRows(page)
    .first()
    .evaluate((row: Element, by) => {
      while (getComputedStyle(row).overflowY !== 'auto') row = row.parentElement!;
      row.scrollTop += by;
    }, distance);
}

/** Scrolls past `count` rows, and fails if the rows ever move by more than the scroll. */
async function travel(page: Page, count: number, step: number) {
  const passed = new Set<string>();
  for (let before = await rowsInView(page); passed.size < count;) {
    await scrollBy(page, step);
    const after = await rowsInView(page);
    const witness = before.at(step > 0 ? -1 : 0)!;
    const moved = witness.top - after.find(({ name }) => name === witness.name)!.top;
    // At the end of what has been read, a scroll stops short until more arrives.
    expect(moved / step).toBeGreaterThan(-0.01);
    expect(moved / step).toBeLessThan(1.01);
    for (const { name } of after) passed.add(name);
    before = after;
  }
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await seed(page, data, '/wears');
  await expect(wearRows(page).first()).toBeVisible();
});

test('rows stay under the finger while more are read', async ({ page }) => {
  await travel(page, 300, STEP);
  await travel(page, 280, -STEP);
  await scrollBy(page, -10 * STEP);
  await expect(button(page, 'October 2025')).toBeInViewport();
});

test('far down, the log keeps its place through a change, and its tab leads to the top', async ({
  page,
}) => {
  await travel(page, 160, STEP);
  const [first] = await rowsInView(page);

  await tab(page, 'Collection').click();
  await page.getByTestId('quick-log').first().click();
  await expect(button(page, 'Undo')).toBeVisible();
  await tab(page, 'Wear Log').click();
  await settle(page);
  // A row can be a fraction of a pixel high, and a browser scrolls by whole ones.
  expect((await rowsInView(page))[0]).toEqual({ ...first, top: expect.closeTo(first!.top, 0) });
  await travel(page, 10, STEP);

  await tab(page, 'Wear Log').click();
  await expect(button(page, 'October 2025')).toBeInViewport();
  await expect.poll(async () => (await rowsInView(page))[0]?.name).toContain('Today');
});

for (const [way, goUp] of Object.entries({
  'a jump': (page: Page) => scrollBy(page, -1e6),
  'the Home key': async (page: Page) => {
    await wearRows(page)
      .last()
      .evaluate((row) => row.focus({ preventScroll: true }));
    await page.keyboard.press('Home');
  },
})) {
  test(`from far down, ${way} leads to the very top`, async ({ page }) => {
    await travel(page, 160, STEP);
    await goUp(page);
    await expect(button(page, 'October 2025')).toBeInViewport();
    await settle(page);
    await expect(button(page, 'October 2025')).toBeInViewport();
  });
}

test('a scrolled list keeps its rows through a rotation', async ({ page }) => {
  await travel(page, 40, STEP);
  const before = (await rowsInView(page)).map(({ name }) => name);
  for (const size of [{ width: PHONE.height, height: PHONE.height }, PHONE]) {
    await page.setViewportSize(size);
    await expect
      .poll(async () => (await rowsInView(page)).map(({ name }) => name))
      .toContain(before[3]);
  }
});

test('the wears of one fragrance start at the top of a log that was scrolled', async ({ page }) => {
  await travel(page, 40, STEP);
  await tab(page, 'Collection').click();
  await page.getByTestId('fragrance-row').first().click();
  await button(page, 'More actions').click();
  await button(page, 'Show its wears').click();
  await expect(button(page, 'October 2025')).toBeInViewport();
});

test('a list that changes behind a form mounts no more rows than before', async ({ page }) => {
  await seed(page, sampleData({ fragrances: 300, wears: 0, now: NOW }));
  const rows = page.getByTestId('fragrance-row');
  await button(page, 'Add fragrance').click();
  await page.getByLabel('House').fill('Aaa');
  await page.getByLabel('Name', { exact: true }).fill('Newest');
  await button(page, 'Save').click();
  await button(page, 'Back to Collection').click();
  await expect(rows.filter({ hasText: 'Newest' })).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});
