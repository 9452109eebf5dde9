import type { Page } from '@playwright/test';

/** Counts presses from now on, as the page receives them. Typing is not counted. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { taps: 0 };
    addEventListener('pointerdown', () => state.taps++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.taps);
}
