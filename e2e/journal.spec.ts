import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, choice, sheet, tab } from './support/controls';
import { balance, ledger } from './support/fragrance-steps';
import { cherguiJournal } from './support/journal';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';
import { wearRows } from './support/wear-steps';

const { records, notes, chergui, decant, prada } = cherguiJournal();
const row = (page: Page, name: RegExp) =>
  page.getByTestId('fragrance-row').and(page.getByLabel(name));

test('Re-read a scent: no tap for its last three wears, and 1 for all', async ({ page }) => {
  await seed(page, records, `/fragrances/${chergui}`);
  const taps = await countTaps(page);

  const entries = page.getByTestId('journal-entry');
  await expect(entries).toContainText(notes.slice(0, 3));
  await expect(entries.nth(0)).toContainText('with Grand Soir');
  await expect(entries.nth(1)).toContainText('from the decant');
  expect(await taps()).toBe(0);
  await expectAccessible(page);

  await button(page, 'See all 23 wears').click();
  await wearRows(page).first().hover();
  for (const note of notes) {
    await expect(async () => {
      const found = wearRows(page).getByText(note, { exact: true });
      if (!(await found.count())) await page.mouse.wheel(0, 200);
      await expect(found).toBeVisible({ timeout: 250 });
    }).toPass({ intervals: [0] });
  }
  expect(await taps()).toBe(1);
});

test('Give a scent my own rating: 1 tap, again for a half, and again for none', async ({
  page,
}) => {
  await seed(page, records, `/fragrances/${chergui}`);
  const taps = await countTaps(page);
  const rating = page.getByTestId('own-rating');

  await choice(page, '4 stars').click();
  await expect(rating).toHaveText('4 of 5');
  expect(await taps()).toBe(1);
  await choice(page, '4 stars').click();
  await expect(choice(page, '3.5 stars')).toBeChecked();
  await choice(page, '3.5 stars').click();
  await expect(rating).toHaveText('Not rated');

  await choice(page, '5 stars').dblclick();
  await expect(rating).toHaveText('4.5 of 5');
  await page.keyboard.press('ArrowDown');
  await page.getByTestId('container-row').click();
  await expect(page).toHaveURL(`/fragrances/${decant}`);
  await expect(rating).toHaveText('4 of 5');
});

test('a color is chosen for the scent, and its decant shares it', async ({ page }) => {
  await seed(page, records, `/fragrances/${chergui}`);
  await button(page, 'Color Amber').click();
  await expect(choice(page, 'Amber')).toBeChecked();
  await expectAccessible(page);
  await choice(page, 'Garnet').click();
  await expect(button(page, 'Color Garnet')).toBeVisible();
  await page.goto(`/fragrances/${decant}`);
  await expect(button(page, 'Color Garnet')).toBeVisible();
});

test('the detail goes on through its partners and containers to the ledger', async ({ page }) => {
  await seed(page, records, `/fragrances/${chergui}`);
  await expect(page.getByTestId('forecast')).toHaveText(/^Empty .* at\sthis\space$/);
  await expect(page.getByTestId('partner-row')).toContainText([
    /Grand Soir.*6 wears/,
    /Molecule 01.*3 wears/,
  ]);
  await expect(page.getByTestId('container-row')).toContainText(/Decant.*2 wears2\.90 ml/);
  await page.getByRole('heading', { name: 'Ledger' }).scrollIntoViewIfNeeded();
  await expect(ledger(page).first()).toBeVisible();

  await page
    .getByTestId('journal-entry')
    .first()
    .click({ position: { x: 150, y: 70 } });
  await expect(page.getByTestId('wear-notes')).toHaveText(notes[0]!);
});

test('a long note is folded in the journal, and whole among its scent’s wears', async ({
  page,
}) => {
  await seed(page, records, `/fragrances/${prada}`);
  const entry = page.getByTestId('journal-entry');
  await expect(entry).toContainText('Pencil shavings');
  await expect(entry).not.toContainText('Leather at last.');
  await button(page, 'Read more').click();
  await expect(entry).toContainText('Leather at last.');
  await button(page, 'See all 1 wear').click();
  await expect(wearRows(page)).toContainText('Leather at last.');
});

test('a link to a scent’s wears drops the search, filter and jump that the log was left on', async ({
  page,
}) => {
  await seed(page, records, '/wears');
  async function leaveLogAndOpenPrada() {
    await button(page, 'Previous week').click();
    await button(page, /^Filter/)
      .last()
      .click();
    await choice(page, '5').click();
    await button(sheet(page), 'Done').click();
    await button(page, 'Previous week').click();
    await page.getByPlaceholder('Names and notes').fill('tobacco');
    await tab(page, 'Collection').click();
    await row(page, /^Prada/).click();
  }

  await leaveLogAndOpenPrada();
  await button(page, 'See all 1 wear').click();
  await expect(wearRows(page)).toHaveAccessibleName(/^L’Homme \(Prada\)/);

  await leaveLogAndOpenPrada();
  await button(page, 'More actions').click();
  await button(page, 'Show its wears').click();
  await expect(wearRows(page)).toHaveAccessibleName(/^L’Homme \(Prada\)/);
  await button(page, 'Remove L’Homme (Prada)').click();
  await expect(wearRows(page).filter({ hasText: 'Yves Saint Laurent' })).toBeVisible();
});

test('on a tablet See all goes from the Collection’s pane to the log and its month', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await seed(page, records, `/wears?selected=${records.wears[0]!.id}`);
  await tab(page, 'Collection').click();
  await row(page, /^Prada/).click();
  await button(page, 'See all 1 wear').click();
  await expect(wearRows(page)).toHaveCount(1);
  await expect(page.getByTestId('month-totals')).toBeVisible();
});

test('a search shows the words that it found, in a house or deep in a note', async ({ page }) => {
  await seed(page, records, '/wears');
  await page.getByLabel('Search').fill('LEATH');
  await expect(wearRows(page)).toContainText('…close to the cuff. Leather at last.');
  await expect(page.getByTestId('search-hit')).toHaveText(['Leather']);
  await page.getByLabel('Search').fill('lutens tobacco');
  await expect(page.getByTestId('search-hit')).toHaveText(['Lutens', 'tobacco']);
  await expectAccessible(page);
});

test('a tablet shows the month beside the log, and a day in it moves the log', async ({ page }) => {
  await page.clock.setSystemTime(Date.parse('2025-10-17T20:15:00Z'));
  const { records, add, wear } = newRecords();
  const [fig, oud] = [add('Diptyque', 'Philosykos'), add('Amouage', 'Interlude')];
  const noon = (day: string) => (Date.now() - Date.parse(`2025-${day}T12:00Z`)) / 86_400_000;
  wear(noon('09-30'), { [oud]: 1 });
  wear(noon('10-02'), { [fig]: 2, [oud]: 1 });
  wear(noon('10-16'), { [fig]: 2 });
  wear(noon('10-16'), { [fig]: 1 });
  await page.setViewportSize(TABLET);
  await seed(page, records, '/wears');
  await expect(page.getByTestId('month-totals')).toHaveText('3 wears of 2 scents on 2 days');
  await expectAccessible(page);

  await button(page, 'Thursday, October 2, 2025, 1 wear, Philosykos, Interlude').click();
  await expect(wearRows(page)).toHaveCount(2);
  await wearRows(page).filter({ hasText: 'Philosykos' }).click();
  await button(page, 'Back to Month').click();
  await button(page, 'Previous month').click();
  await expect(page.getByTestId('month-totals')).toHaveText('1 wear of 1 scent on 1 day');
});

test('the day on which a container left is shown, and can be corrected', async ({ page }) => {
  const { records, add } = newRecords();
  const values = { status: 'sold', acquiredOn: '2024-02-01', goneOn: '2025-06-30' } as const;
  const id = add('Creed', 'Aventus', values);
  await seed(page, records, `/fragrances/${id}`);
  await button(page, 'Sold on Jun 30, 2025').click();
  await sheet(page).getByLabel('Date', { exact: true }).fill('2023-01-01');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('can’t be before the acquired date');
  await sheet(page).getByLabel('Date', { exact: true }).fill('2025-05-02');
  await button(page, 'Save').click();
  await expect(button(page, 'Sold on May 2, 2025')).toBeVisible();
  await expect(balance(page)).toBeVisible();
});

test('renaming a bottle offers to rename its decant, which keeps the journal whole', async ({
  page,
}) => {
  await seed(page, records, `/fragrances/${chergui}/edit`);
  const offer = page.getByRole('switch', { name: /^Rename its other container too/ });
  await expect(page.getByLabel('Name')).toHaveValue('Chergui');
  await expect(offer).toHaveCount(0);
  await page.getByLabel('Name', { exact: true }).fill('Chergui 2001');
  await expect(offer).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Chergui 2001' })).toBeVisible();
  await expect(button(page, 'See all 23 wears')).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByLabel('Name', { exact: true }).fill('Fumerie Turque');
  await offer.click();
  await button(page, 'Save').click();
  await expect(button(page, 'See all 21 wears')).toBeVisible();
  await page.goto(`/fragrances/${decant}`);
  await expect(page.getByRole('heading', { name: 'Chergui 2001' })).toBeVisible();
});

test('a Set balance after many sprays offers the true rate, to decline or to use', async ({
  page,
}) => {
  const { records, add, wear } = newRecords();
  const ids = ['Philosykos', 'Tam Dao'].map((name) => add('Diptyque', name));
  for (let day = 20; day > 0; day--) wear(day, { [ids[0]!]: 5, [ids[1]!]: 5 });
  await seed(page, records);
  const offer = page.getByText('That is 0.07 ml a spray. Use it?');

  for (const [id, answer] of [
    [ids[0], 'Keep 0.10 ml'],
    [ids[1], 'Use 0.07 ml'],
  ] as const) {
    await page.goto(`/fragrances/${id}`);
    await button(page, 'Add correction').click();
    await page.getByLabel('New balance (ml)').fill('93');
    await button(page, 'Save').click();
    await expect(offer).toBeInViewport();
    await expect(sheet(page)).toHaveCount(0);
    await expectAccessible(page);
    await button(page, answer).click();
    await expect(offer).toHaveCount(0);
    await page.reload();
    await expect(page.getByText(answer.slice(-7), { exact: true })).toBeVisible();
    await expect(balance(page)).toHaveText('93.00 ml');
    await expect(offer).toHaveCount(0);
  }
});
