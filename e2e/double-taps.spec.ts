import type { Locator, Page } from '@playwright/test';
import { button } from './support/controls';
import { settle } from './support/idle';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const { records, add, wear } = newRecords();
const bottle = add('Diptyque', 'Philosykos');
add('Diptyque', 'Philosykos', { format: 'decant' });
wear(3, { [bottle]: 4 });
for (const name of 'ABCDEF') add('Chanel', name);
const DETAIL = `/fragrances/${bottle}`;

const OPENERS: [name: string, url: string, find: (page: Page) => Locator][] = [
  ['Log wear', DETAIL, (page) => button(page, 'Log wear')],
  ['Edit', DETAIL, (page) => button(page, 'Edit')],
  ['a wear of the journal', DETAIL, (page) => page.getByTestId('journal-entry')],
  ['a wear of the ledger', DETAIL, (page) => page.getByText('Wear, 4 sprays')],
  ['another container', DETAIL, (page) => page.getByTestId('container-row')],
  ['See all', '/insights', (page) => button(page, /^See all.*unworn/)],
  ['Share', '/insights', (page) => button(page, /^Share/)],
];

// The second tap comes before the next screen is drawn, so no shield covers it yet.
for (const [name, url, find] of OPENERS) {
  test(`a double tap on ${name} opens one screen`, async ({ page }) => {
    await seed(page, records, url);
    await find(page).dblclick();
    await expect(page).not.toHaveURL(url);
    await settle(page);

    await button(page, /^(Back|Cancel)/).click();
    await expect(page).toHaveURL(url);
  });
}
