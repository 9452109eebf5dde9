import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { button } from './support/controls';
import { settle } from './support/idle';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { PHONE } from './support/viewports';

const insets = { top: 59, bottom: 34 };

/** The controls and titles that lie under the status bar or the home bar, and can't be scrolled. */
async function underTheBars(page: Page) {
  await settle(page);
  const parts = page.getByRole('button').or(page.getByRole('tab')).or(page.getByRole('heading'));
  return parts.evaluateAll(
    (all, [top, bottom]) =>
      all
        .filter((part) => {
          for (let around: Element | null = part; around; around = around.parentElement) {
            if (getComputedStyle(around).overflowY === 'auto') return false;
          }
          const box = part.getBoundingClientRect();
          return box.top < top! || box.bottom > bottom!;
        })
        .map((part) => part.ariaLabel ?? part.textContent),
    [insets.top, PHONE.height - insets.bottom],
  );
}

test('an installed app keeps clear of the status bar and the home bar', async ({ page }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await seed(page, sampleData({ fragrances: 20, wears: 20 }));

  for (const url of ['/', '/wears', '/insights', '/settings', '/settings/about', '/wears/new']) {
    await page.goto(url);
    await expect(page.getByRole('heading').first()).toBeVisible();
    expect(await underTheBars(page), url).toEqual([]);
  }
  await button(page, 'Choose a fragrance').click();
  expect(await underTheBars(page), 'a full sheet').toEqual([]);

  await page.goto('/wears');
  await button(page, 'Filter').click();
  expect(await underTheBars(page), 'a sheet with a footer').toEqual([]);
});
