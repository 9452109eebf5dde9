import { expectAccessible } from './support/accessibility';
import { button, choice, sheet } from './support/controls';
import { addBottle, balance, ledger } from './support/fragrance-steps';
import { countTaps } from './support/taps';
import { expect, test } from './support/test';
import { TABLET } from './support/viewports';

test('Check 1: a new 100 ml bottle has its balance and one initial entry', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add fragrance').first().click();
  await page.getByLabel('House').fill('Diptyque');
  await page.getByLabel('Name').fill('Philosykos');
  await choice(page, 'EDP').click();
  await page.getByLabel('Size (ml)').fill('100');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Philosykos' })).toBeVisible();
  await expect(page.getByText('0.10 ml')).toBeVisible();
  await expect(ledger(page)).toHaveText([/Initial amount.*\+100\.00/]);
  await button(page, 'Back to Collection').click();
  await expect(page.getByTestId('fragrance-row')).toHaveText([/Philosykos.*100\.00 ml/]);
});

test('every field is saved, shown and can be edited', async ({ page }) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill(' Hermès ');
  await page.getByLabel('Name').fill('Terre d’Hermès');
  await choice(page, 'Oil').click();
  await choice(page, 'Decant').click();
  await page.getByLabel('Size (ml)').fill(' 7,5 ');
  await button(page, 'More details').click();
  await page.getByLabel('Acquired').fill('2025-05-02');
  await page.getByLabel('Opened').fill('2025-05-09');
  await page.getByLabel('Initial amount (ml)').fill('6.2');
  await page.getByLabel('Dab').click();
  await page.getByLabel('Tags').pressSequentially('winter, flint');
  await page.getByLabel('Notes').fill('<b>Orange</b> and stone');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(balance(page)).toHaveText('6.20 ml');
  const shown = ['Hermès', 'Oil', '83% of 7.5 ml', '0.03 ml', 'May 2, 2025', 'May 9, 2025'];
  for (const text of [...shown, 'winter', 'flint', '<b>Orange</b> and stone']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }

  await button(page, 'Edit').click();
  await expect(page.getByLabel('Size (ml)')).toHaveValue('7.5');
  await expect(page.getByLabel('Per spray (ml)')).toHaveCount(0);
  await page.getByLabel('Name').fill('Eau Givrée');
  await choice(page, 'Gifted').click();
  await button(page, 'Remove winter').click();
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Eau Givrée' })).toBeVisible();
  await expect(page.getByText('Gifted', { exact: true })).toBeVisible();
  await expect(page.getByText('winter')).toHaveCount(0);
  await expect(balance(page)).toHaveText('6.20 ml');
});

test('the next sample of a box takes its name and 1 tap', async ({ page }) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill('Frédéric Malle');
  await page.getByLabel('Name').fill('Musc Ravageur');
  await choice(page, 'Sample').click();
  await page.getByLabel('1.5 ml').click();
  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name')).toHaveValue('');

  const taps = await countTaps(page);
  await page.keyboard.type('Carnal Flower');
  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name')).toHaveValue('');
  expect(await taps()).toBe(1);

  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name')).toBeFocused();
  await expect(page.getByText('Enter the name.')).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(page.getByTestId('fragrance-row')).toHaveText([
    /1\.50 ml.*Frédéric Malle.*Sample/,
    /1\.50 ml.*Frédéric Malle.*Sample/,
  ]);
});

test('houses and tags are suggested, and a duplicate is noted but saved', async ({ page }) => {
  await addBottle(page, { house: 'Hermès', name: 'Terre', tag: 'Winter' });
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill('herme');
  await button(page, 'Hermès').click();
  await page.keyboard.type('TERRE');
  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await choice(page, 'Sample').click();
  await expect(page.getByText('Possible duplicate')).toBeHidden();
  await choice(page, 'Bottle').click();
  await button(page, 'More details').click();
  await button(page, 'Winter').click();
  await expect(button(page, 'Remove Winter')).toBeVisible();
  await page.getByLabel('Tags').fill('WINTER');
  for (const next of ['smoke', '']) {
    await page.keyboard.press('Enter');
    await page.keyboard.type(next);
  }
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveText(['Winter', 'smoke']);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Other containers' })).toBeVisible();
});

test('a level by eye follows the size, and a double tap saves once', async ({ page }) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('House').fill('Chanel');
  await page.getByLabel('Name').fill('Sycomore');
  await page.getByLabel('100 ml / 3.4 oz').click();
  await choice(page, '¾').click();
  await expect(page.getByText('Starts at 75.00 ml')).toBeVisible();
  await page.getByLabel('50 ml / 1.7 oz').click();
  await button(page, 'Save').dblclick();
  await expect(balance(page)).toHaveText('37.50 ml');
  await page.goto('/');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(1);
});

test('invalid fields say why and keep their text, also when folded away', async ({ page }) => {
  await page.goto('/fragrances/new');
  await page.getByLabel('Name').fill('x'.repeat(81));
  await page.getByLabel('Size (ml)').fill('1,000');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the house.',
    'Name can have 80 characters at most.',
    '1,000 could mean 1 or 1000. Type one of those.',
  ]);
  await expect(page.getByLabel('Size (ml)')).toHaveValue('1,000');
  await expectAccessible(page);

  await page.getByLabel('House').fill('Chanel');
  await page.getByLabel('Name').fill('Sycomore');
  await page.getByLabel('Size (ml)').fill('10');
  await button(page, 'More details').click();
  await page.getByLabel('Acquired').fill('2025-05-02');
  await page.getByLabel('Opened').fill('2025-05-01');
  await page.getByLabel('Initial amount (ml)').fill('30.01');
  await page.getByLabel('Tags').fill('unconfirmed');
  await button(page, 'More details').click();
  await button(page, 'Save').click();
  await expect(page.getByText('can’t be before the acquired date')).toBeInViewport();
  await expect(page.getByText('three times the size at most')).toBeInViewport();
  await expect(page.getByLabel('Tags')).toHaveValue('unconfirmed');

  await button(page, 'Clear acquired').click();
  await page.getByLabel('Size (ml)').fill('30');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(balance(page)).toHaveText('30.01 ml');
  await expect(page.getByText('unconfirmed')).toBeVisible();
});

test('leaving a changed form asks first', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add fragrance').first().click();
  await page.getByLabel('House').fill('Chanel');
  await button(page, 'Cancel').click();
  await button(sheet(page), 'Keep editing').click();
  await expect(page.getByLabel('House')).toHaveValue('Chanel');
  await page.goBack();
  await button(sheet(page), 'Discard').click();
  await expect(page.getByText('No fragrances yet')).toBeVisible();
});

test('giving an untracked container a size leads on to its level', async ({ page }) => {
  await addBottle(page, { size: '' });
  await expect(balance(page)).toHaveText('Amount not tracked');
  await button(page, 'Enter size').click();
  await page.getByLabel('Size (ml)').fill('50');
  await button(page, 'Save').click();
  await expect(sheet(page)).toHaveAccessibleName('How much is left?');
  await choice(page, '½').click();
  await button(sheet(page), 'Save').click();
  await expect(balance(page)).toHaveText('25.00 ml');
  await expect(balance(page)).toBeVisible();
});

test('on a tablet a fragrance is added, edited and deleted beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await addBottle(page);
  await expect(page.getByTestId('fragrance-row')).toBeVisible();
  await expect(balance(page)).toHaveText('100.00 ml');
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await page.getByLabel('Name').fill('Tam Dao');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tam Dao' })).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'Delete fragrance').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No fragrances yet')).toBeVisible();
  await expect(page.getByText('It has been deleted')).toBeHidden();
});
