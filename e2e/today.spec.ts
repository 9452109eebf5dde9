import type { Page } from '@playwright/test';
import { DAY } from '@/domain/time/days';
import { expectAccessible } from './support/accessibility';
import { rowOf } from './support/collection-steps';
import { button, choice, sprays } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';

const card = (page: Page) => page.getByRole('region', { name: 'Today' });
const PHILOSYKOS = 'Log Philosykos, 4 sprays';

/** Philosykos has 99.60 ml, Santal 33 99.80, Molecule 01 99.90, and Sycomore was never worn. */
async function launch(page: Page) {
  const { records, add, wear } = newRecords();
  wear(3, { [add('Diptyque', 'Philosykos')]: 4 });
  wear(4, { [add('Le Labo', 'Santal 33')]: 2, [add('Escentric Molecules', 'Molecule 01')]: 1 });
  add('Chanel', 'Sycomore');
  await seed(page, records);
  await expect(page.getByTestId('quick-log')).toHaveCount(3);
  return countTaps(page);
}

test('a recent scent is logged in 1 tap from launch, at its usual dose', async ({ page }) => {
  const taps = await launch(page);
  await button(page, PHILOSYKOS).click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
  expect(await taps()).toBe(1);
  await expect(sprays(page)).toHaveValue('4');
});

test('a recent combination is logged in 1 tap from launch', async ({ page }) => {
  const taps = await launch(page);
  await button(page, 'Log Santal 33 + Molecule 01, 3 sprays').click();
  await expect(rowOf(page, 'Santal 33')).toContainText('99.60 ml');
  await expect(rowOf(page, 'Molecule 01')).toContainText('99.80 ml');
  expect(await taps()).toBe(1);
});

test('any scent is logged in 2 taps and a few letters', async ({ page }) => {
  const taps = await launch(page);
  await button(page, 'Find…').click();
  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused();
  await page.keyboard.type('syc');
  await expect(page.getByTestId('picker-row')).toHaveCount(1);
  await page.getByTestId('picker-row').click();
  await expect(rowOf(page, 'Sycomore')).toContainText('99.70 ml');
  expect(await taps()).toBe(2);
});

test('a rating, one more spray and undo take 1 tap each', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await expect(sprays(page)).toBeVisible();
  await page.reload();
  await expect(sprays(page)).toBeVisible();
  const taps = await countTaps(page);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(await taps()).toBe(1);

  await button(page, 'One more').click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.10 ml');
  expect(await taps()).toBe(2);
  await expectAccessible(page);

  await button(page, 'Undo').click();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.60 ml');
  await expect(card(page)).toContainText('Wear removed: Philosykos');
  expect(await taps()).toBe(3);
});

for (const [offer, name, why, left] of [
  ['Neglected', 'Mitsouko', '5 months ago', '99.00 ml'],
  ['In season', 'Chergui', '1 wear around this date', '99.40 ml'],
  ['Untried', 'Sycomore', 'Never worn', '99.70 ml'],
  ['Use up', 'Squid', '2 wears left', '0.20 ml'],
] as const) {
  test(`a scent from ${offer} is logged in 3 taps, and in 1 on a later day`, async ({ page }) => {
    const { records, add, wear } = newRecords();
    wear(160, { [add('Guerlain', 'Mitsouko')]: 5 });
    const chergui = add('Serge Lutens', 'Chergui');
    for (const daysAgo of [365, 2]) wear(daysAgo, { [chergui]: 2 });
    wear(3, { [add('Zoologist', 'Squid', { format: 'sample', size: 60 })]: 2 });
    wear(150, { [add('Guerlain', 'Jicky')]: 5 });
    add('Chanel', 'Coromandel');
    add('Chanel', 'Sycomore');
    await seed(page, records);
    const first = page.getByTestId('quick-log').first();
    await first.waitFor();
    const taps = await countTaps(page);

    await button(page, 'Offer me…').click();
    await choice(page, offer).click();
    await expect(first).toContainText(name);
    await expect(first).toHaveAccessibleDescription(why);
    await first.click();
    await expect(rowOf(page, name)).toContainText(left);
    expect(await taps()).toBe(3);

    await page.clock.setFixedTime(Date.now() + 2 * DAY);
    await page.reload();
    await expect(button(page, 'Offer me…')).toHaveText(offer);
    const later = await countTaps(page);
    await first.click();
    await expect(sprays(page)).toBeVisible();
    expect(await later()).toBe(1);
  });
}

test('a note takes 1 tap and typing, an occasion 2 and the hours 2', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  const note = page.getByLabel('Note', { exact: true });
  await note.waitFor();
  const taps = await countTaps(page);

  await note.click();
  await page.keyboard.type('Green fig, then cedar.');
  expect(await taps()).toBe(1);

  await button(page, 'Occasion').click();
  await expectAccessible(page);
  await choice(page, 'Evening').click();
  await expect(button(page, 'Occasion, Evening')).toBeVisible();
  expect(await taps()).toBe(3);

  await button(page, 'Hours').click();
  await expectAccessible(page);
  await choice(page, '6 h').click();
  await expect(button(page, 'Hours, 6 h')).toBeVisible();
  expect(await taps()).toBe(5);

  await page.reload();
  await expect(note).toHaveValue('Green fig, then cedar.');
  await card(page)
    .getByRole('link', { name: /^Philosykos/ })
    .click();
  await expect(page.getByTestId('balance')).toContainText('99.20');
});

test('the hours are put away by a tap beside them', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'Hours').click();
  await choice(page, '6 h').waitFor();
  await card(page).click({ position: { x: 100, y: 5 } });
  await expect(button(page, 'Hours')).toBeVisible();
});

test('a wear at 00:40 counts for the evening before in 1 tap', async ({ page }) => {
  await page.clock.setFixedTime(new Date().setUTCHours(24, 40));
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await expect(card(page)).toContainText(/Today 12:40\sAM/);
  await expectAccessible(page);
  const taps = await countTaps(page);

  await button(page, 'Count for yesterday').click();
  await expect(card(page)).toContainText(/Yesterday 11:59\sPM/);
  expect(await taps()).toBe(1);
  await expect(button(page, PHILOSYKOS)).toContainText('Yesterday');
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
  await expectAccessible(page);
});

test('a second tap presses nothing that has come under the finger', async ({ page }) => {
  await launch(page);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, PHILOSYKOS).dblclick();
  await expect(sprays(page)).toHaveValue('4');

  await page.getByTestId('tap-shield').click({ force: true });
  await page.clock.resume();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
});

test('quick taps on the stepper all count, and a dose can be typed', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'One more').click({ clickCount: 3 });
  await expect(rowOf(page, 'Philosykos')).toContainText('98.90 ml');

  await sprays(page).fill('51');
  await sprays(page).blur();
  await expect(card(page)).toContainText('Enter 1 to 50.');
  await sprays(page).fill('2');
  await sprays(page).blur();
  await expect(rowOf(page, 'Philosykos')).toContainText('99.40 ml');
});

test('a layer is added, another wear logged, and Undo takes only that one', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'Add layer').click();
  await page.getByTestId('picker-row').filter({ hasText: 'Sycomore' }).click();
  await expect(sprays(page)).toHaveCount(2);

  await button(page, 'Log another wear').click();
  await button(page, /^Log Santal 33/).click();
  await expect(card(page)).toContainText('99.60 ml left');
  await button(page, 'Undo').dblclick();

  await expect(card(page)).toContainText('Wear removed: Santal 33 + Molecule 01');
  await expectAccessible(page);
  await button(page, /^Philosykos \+ Sycomore, Today/).click();
  await expect(card(page)).toContainText('99.20 ml left');
  await button(page, 'More for this wear').click();
  await button(page, 'Edit').click();
  await expect(page).toHaveURL(/\/wears\/.+\/edit/);
});

test('a collapsed card stays so until it is opened', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await button(page, 'More for this wear').click();
  await button(page, 'Collapse').click();
  // Reads queue behind writes, so once a search is answered the choice has been stored.
  await page.getByLabel('Search').fill('syc');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(1);

  await page.reload();
  await button(page, /^Philosykos, Today .+, 4 sprays/).click();
  await expect(sprays(page)).toHaveValue('4');
});

for (const [width, height] of [
  [320, 568],
  [844, 390],
  [1180, 820],
]) {
  test(`at ${width} by ${height} a name stays whole beside its stepper`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    const { records, add, wear } = newRecords();
    wear(3, { [add('Chanel', 'Coromandel')]: 2, [add('Le Labo', 'Rose 31')]: 1 });
    await seed(page, records);
    await page.getByTestId('quick-log').press('Enter');

    const name = (await card(page).getByText('Coromandel').boundingBox())!;
    expect(name.height).toBeLessThan(30);
  });
}

test('at 360 wide the stars keep their targets, clear of the hours', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await launch(page);
  await button(page, PHILOSYKOS).click();
  const star = (await choice(page, '5 stars').boundingBox())!;
  const hours = (await button(page, 'Hours').boundingBox())!;
  expect(Math.round(star.width)).toBe(48);
  expect(hours.y).toBe(star.y);
  expect(hours.x).toBeGreaterThanOrEqual(Math.floor(star.x + star.width));
});

test('Put it back outlasts a turn of the device and a look at a fragrance', async ({ page }) => {
  await launch(page);
  await button(page, PHILOSYKOS).click();
  await page.getByLabel('Note', { exact: true }).fill('Greener today');
  await button(page, 'Undo').click();
  await button(page, 'Put it back').waitFor();

  await page.setViewportSize(TABLET);
  await page.getByRole('heading', { name: 'Shelf' }).waitFor();
  await rowOf(page, 'Sycomore').click();
  await button(page, /Today$/).click();
  await button(page, 'Put it back').click();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Greener today');
  await expect(rowOf(page, 'Philosykos')).toContainText('99.20 ml');
});
