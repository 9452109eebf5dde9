import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { button, choice } from './support/controls';
import { goOffline } from './support/offline';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';

async function saved(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  const file = await download;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

function records(notes: string, name = 'عود أبيض') {
  const data = sampleData({ fragrances: 5, wears: 200 });
  return {
    ...data,
    fragrances: data.fragrances.map((each, index) => ({
      ...each,
      notes,
      ...(index === 0 && { name }),
    })),
    wears: data.wears.map((wear) => ({ ...wear, notes })),
  };
}

test.use({ serviceWorkers: 'allow' });

test('a year is shared in 2 taps, offline, as a picture of 1080 by 1350', async ({ page }) => {
  await seed(page, records(''), '/insights');
  await goOffline(page);
  await choice(page, 'Year').click();
  const year = new Date().getFullYear() - 1;
  await button(page, 'Previous year').click();
  await expect(page.getByRole('slider')).toHaveAccessibleName(new RegExp(` ${year}:`));

  const taps = await countTaps(page);
  await button(page, 'Share').click();
  await expect(page.getByRole('img', { name: /^The picture to share/ })).toBeVisible();
  await expectAccessible(page);
  const { name, bytes } = await saved(page, 'Share picture');
  expect(await taps()).toBe(2);
  expect(name).toBe(`in-scent-${year}.png`);
  expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
});

test('the picture and the text follow the names, and never the notes or the theme', async ({
  page,
}) => {
  async function shared(data: ReturnType<typeof records>) {
    await seed(page, data, '/insights/share?period=all');
    const picture = (await saved(page, 'Share picture')).bytes;
    return { picture, text: (await saved(page, 'Share as text')).bytes.toString() };
  }
  const plain = await shared(records(''));
  expect(plain.text).toContain('عود أبيض');

  await page.emulateMedia({ colorScheme: 'dark' });
  const noted = await shared(records('A private thought'));
  expect([noted.text, noted.picture.equals(plain.picture)]).toEqual([plain.text, true]);
  // With no font for them, letters would all be the same empty box.
  const renamed = await shared(records('', 'مسك أسود'));
  expect(renamed.picture.equals(plain.picture)).toBe(false);
});
