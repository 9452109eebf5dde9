import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { findClipped } from './support/clipping';
import { settle } from './support/idle';
import { setTextScale, TOURS, walk } from './support/scenes';
import { expect, test } from './support/test';
import { PHONE, SMALL_PHONE, TABLET } from './support/viewports';

/** Goes on after a violation, so that one run reports them all. */
async function checkWithAxe(page: Page, scene: string) {
  await expect.soft(expectAccessible(page), scene).resolves.toBeUndefined();
}

for (const tour of Object.keys(TOURS)) {
  test(`${tour}: WCAG 2.2 AA in light and dark, and nothing clipped at 320 pt and 200%`, ({
    page,
  }) =>
    walk(page, tour, async (scene) => {
      await checkWithAxe(page, `${scene}, light`);
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.setViewportSize(TABLET);
      await checkWithAxe(page, `${scene}, dark, tablet`);
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(SMALL_PHONE);
      for (const scale of [2, 1]) {
        await setTextScale(page, scale);
        await settle(page);
        expect.soft(await findClipped(page), `${scene}, text at ${scale * 100}%`).toEqual([]);
      }
      await page.setViewportSize(PHONE);
    }));
}

test('the check for clipping notices a cut-off text', async ({ page }) => {
  await page.setContent('<p style="width: 40px; overflow: hidden">Philosykos</p><p>Santal 33</p>');
  expect(await findClipped(page)).toEqual(['Philosykos']);
});

test.describe('a sheet', () => {
  const opener = (page: Page) => page.getByRole('button', { name: 'Erase all data' });

  test('takes the focus, holds it, closes by Escape and gives it back', async ({ page }) => {
    await page.goto('/settings');
    await opener(page).press('Enter');
    const sheet = page.getByRole('dialog', { name: 'Erase all data?' });
    await expect(page.getByRole('tab')).toHaveCount(0);

    const close = sheet.getByRole('button', { name: 'Close' });
    const cancel = sheet.getByRole('button', { name: 'Cancel' });
    await expect(close).toBeFocused();
    for (const stop of [sheet.getByRole('textbox'), cancel, close]) {
      await page.keyboard.press('Tab');
      await expect(stop).toBeFocused();
    }
    await page.keyboard.press('Shift+Tab');
    await expect(cancel).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(opener(page)).toBeFocused();
  });

  test('lets Tab pass through a message that scrolls', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 200 });
    await page.goto('/settings/occasions');
    await page.getByRole('button', { name: 'Remove Work' }).press('Enter');
    const remove = page.getByRole('dialog').getByRole('button', { name: 'Remove' });
    await expect(remove).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(remove).toBeFocused({ timeout: 100 });
    }).toPass({ timeout: 15_000 });
  });

  test('closes by its button, the backdrop and a drag', async ({ page }) => {
    await page.goto('/settings');
    const title = page.getByRole('heading', { name: 'Erase all data?' });
    const drag = async () => {
      const y = (await title.boundingBox())!.y - 20;
      await page.mouse.move(PHONE.width / 2, y);
      await page.mouse.down();
      await page.mouse.move(PHONE.width / 2, PHONE.height - 10, { steps: 8 });
      await page.mouse.up();
    };
    const ways = [
      () => page.getByRole('button', { name: 'Close' }).click(),
      () => page.mouse.click(20, 20),
      drag,
    ];
    for (const close of ways) {
      await opener(page).click();
      await expect(title).toBeInViewport();
      await settle(page);
      await close();
      await expect(page.locator('[aria-modal]')).toHaveCount(0);
    }
  });

  test('appears without sliding under Reduce Motion', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto('/settings');
    await opener(page).focus();
    const watching = page.evaluate(async () => {
      const places = new Set<number>();
      for (let frames = 0; frames < 30; frames += Math.min(1, places.size)) {
        await new Promise(requestAnimationFrame);
        const top = document.querySelector('[role=dialog] h2')?.getBoundingClientRect().top;
        if (top !== undefined && top < innerHeight) places.add(top);
      }
      return places.size;
    });
    await page.keyboard.press('Enter');
    expect(await watching).toBe(1);
  });
});

test('choices, stars and steppers work by keyboard', async ({ page }) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House', { exact: true }).fill('Diptyque');
  await page.getByLabel('Name', { exact: true }).fill('Philosykos');
  await page.getByRole('radio', { name: 'Decant' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Decant' })).toBeChecked();
  await page.getByRole('button', { name: 'Save', exact: true }).press('Enter');
  await page.getByRole('button', { name: 'Log wear' }).press('Enter');

  const sprays = page.getByRole('spinbutton', { name: 'Sprays' });
  await sprays.fill('4');
  await sprays.press('ArrowUp');
  await expect(sprays).toHaveValue('5');
  await page.getByRole('radio', { name: '3 stars' }).press('Enter');
  await page.keyboard.press('ArrowUp');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('a control answers the mouse, shows the keyboard’s focus, and takes the space bar', async ({
  page,
}) => {
  await page.goto('/fragrances/new');
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await save.hover();
  await expect(save).toHaveCSS('opacity', '0.9');

  const decant = page.getByRole('radio', { name: 'Decant' });
  await decant.press('Space');
  await expect(decant).toBeChecked();
  await expect(decant).toHaveCSS('outline-style', 'auto');
  await save.focus();
  await expect(save).toHaveCSS('outline-offset', '2px');
});
