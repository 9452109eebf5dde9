import { settle } from '../support/idle';
import { setTextScale, TOURS, walk } from '../support/scenes';
import { test } from '../support/test';
import { PHONE, SMALL_PHONE, TABLET } from '../support/viewports';

// The phone comes last, as the next scene's steps are a phone's.
const LOOKS = [
  { folder: 'large-text', viewport: SMALL_PHONE, colorScheme: 'light', textScale: 2 },
  { folder: 'tablet-dark', viewport: TABLET, colorScheme: 'dark', textScale: 1 },
  { folder: 'tablet-light', viewport: TABLET, colorScheme: 'light', textScale: 1 },
  { folder: 'phone-dark', viewport: PHONE, colorScheme: 'dark', textScale: 1 },
  { folder: 'phone-light', viewport: PHONE, colorScheme: 'light', textScale: 1 },
] as const;

for (const tour of Object.keys(TOURS)) {
  test(`capture ${tour}`, ({ page }) =>
    walk(page, tour, async (scene) => {
      for (const { folder, viewport, colorScheme, textScale } of LOOKS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await setTextScale(page, textScale);
        await settle(page);
        await page.screenshot({ path: `screenshots/${folder}/${scene}.png` });
      }
    }));
}
