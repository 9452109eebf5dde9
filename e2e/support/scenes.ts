import path from 'node:path';
import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { chooseBackup } from './backup';
import { startDownload } from './files';
import { chooseSpreadsheet } from './import';
import { seed } from './seed';
import { expect, test } from './test';

/** A screen or sheet in one state. Without a `url` it goes on from the scene before it. */
interface Scene {
  name: string;
  url?: string;
  steps?: Step[];
  /** Text that shows the scene has arrived. */
  shows: string | RegExp;
}

type Step = (page: Page) => Promise<unknown>;

const press =
  (name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button'): Step =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();
const type =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
const tap =
  (testId: string, nth = 0): Step =>
  (page) =>
    page.getByTestId(testId).nth(nth).click();
const scrollTo =
  (name: string): Step =>
  (page) =>
    page.getByRole('heading', { name, exact: true }).evaluate((title) => title.scrollIntoView());
const close = press('Close');

let backupFile = '';
const createBackup: Step = async (page) => {
  backupFile = await (await startDownload(page, 'Create backup')).path();
};

const data = sampleData({ fragrances: 36, wears: 160 });
const fragrance = (name: string) => data.fragrances.find((f) => f.name.startsWith(name))!.id;
const sold = data.fragrances.find(({ status }) => status === 'sold')!;
const philosykos = `/fragrances/${fragrance('Philosykos')}`;
const { id: layeredWear, layers } = data.wears.findLast(
  (wear) => wear.layers.length === 3 && wear.notes,
)!;
const [twin, sibling] = data.fragrances.filter(({ name }) => name.startsWith('Terre'));
const spreadsheet = path.join(__dirname, '../../test/fixtures/import/workbook.xlsx');

// prettier-ignore
export const TOURS: Record<string, Scene[]> = {
  empty: [
    { name: 'collection', url: '/', shows: 'No fragrances yet' },
    { name: 'wear-log', url: '/wears', shows: 'No wears logged' },
    { name: 'insights', url: '/insights', shows: 'Log wears to see insights' },
    { name: 'not-found', url: '/nowhere', shows: 'Nothing here' },
    { name: 'fragrance-gone', url: '/fragrances/gone', shows: 'This fragrance isn’t here' },
    { name: 'wear-gone', url: '/wears/gone', shows: 'Wear not found' },
  ],
  collection: [
    { name: 'list', url: '/', shows: /^Log \d/ },
    { name: 'sort', steps: [press(/^Sort, /)], shows: 'Sort by' },
    { name: 'filter', steps: [close, press('Filter'), press('Bottle', 'checkbox')], shows: 'Clear all' },
    { name: 'filtered', steps: [close, type('Search', 'o')], shows: 'Philosykos' },
    { name: 'no-match', steps: [type('Search', 'zzz')], shows: 'No matches' },
    { name: 'selecting', url: '/', steps: [press('Select'), tap('fragrance-row')], shows: 'Change status' },
    { name: 'bulk-status', steps: [press('Change status')], shows: /^Status of/ },
    { name: 'bulk-tags', steps: [close, press('Change tags')], shows: /^Tags of/ },
    { name: 'selected', url: `/?selected=${fragrance('Philosykos')}`, shows: 'Add correction' },
  ],
  today: [
    { name: 'find', url: '/', steps: [press('Find…')], shows: 'What are you wearing?' },
    { name: 'offers', steps: [close, press('Offer me…')], shows: 'Fewest wears left' },
    { name: 'nothing-offered', steps: [press('In season', 'radio')], shows: /^Nothing on your shelf/ },
    { name: 'pin', steps: [press('Offer me…'), press('Pin a tag', 'radio')], shows: /^Today will offer/ },
    { name: 'pinned', steps: [press('office', 'checkbox')], shows: /^Log \d/ },
    { name: 'logged', steps: [tap('quick-log'), press('4 stars', 'radio'), type('Note', 'Salty ink, then cold incense. Better after dark.')], shows: 'Undo' },
    { name: 'occasion', steps: [press('Occasion')], shows: 'Evening' },
    { name: 'menu', steps: [press('More for this wear')], shows: 'Re-spray' },
    { name: 'longevity', steps: [close, press('Hours'), press('Other', 'radio')], shows: 'How long did it last?' },
  ],
  fragrance: [
    { name: 'new', url: '/fragrances/new', shows: 'New fragrance' },
    { name: 'refused', steps: [type('House', 'Di'), type('Size (ml)', '5000'), press('Save')], shows: 'Enter the name.' },
    { name: 'discard', steps: [press('Cancel')], shows: 'Discard changes?' },
    { name: 'edit', url: `${philosykos}/edit`, shows: 'Concentration' },
    { name: 'long-name', url: `/fragrances/${fragrance('Eau Triple')}`, shows: 'Add correction' },
    { name: 'arabic', url: `/fragrances/${fragrance('عود')}`, shows: 'Add correction' },
    { name: 'chinese', url: `/fragrances/${fragrance('昆仑')}`, shows: 'Add correction' },
    { name: 'detail', url: philosykos, shows: 'Add correction' },
    { name: 'correction', steps: [press('Add correction'), press('Set balance', 'radio')], shows: 'Reason' },
    { name: 'decant', steps: [close, press('Decant')], shows: 'Given away' },
    { name: 'reverse', steps: [close, scrollTo('Ledger'), press(/^Reverse/)], shows: 'Reverse this entry?' },
    { name: 'menu', steps: [close, press('More actions')], shows: 'Delete fragrance' },
    { name: 'spray-rate', steps: [press('Change spray rate')], shows: 'Dab' },
    { name: 'delete', steps: [close, press('More actions'), press('Delete fragrance')], shows: 'Mark finished' },
    { name: 'settle', steps: [(page) => page.getByRole('switch').click()], shows: /→ 0\.00/ },
  ],
  journal: [
    { name: 'rated', url: philosykos, steps: [press('2 stars', 'radio'), press('2 stars', 'radio')], shows: '1.5 of 5' },
    { name: 'entries', steps: [scrollTo('Journal')], shows: /^See all/ },
    { name: 'partners', steps: [press(/^See all \d+ scents/)], shows: 'Layered with' },
    { name: 'color', steps: [close, press(/^Color/)], shows: 'Liquid color' },
    { name: 'all-wears', steps: [close, press(/^See all \d+ wears/)], shows: 'Wear Log' },
    { name: 'search-hit', url: '/wears', steps: [type('Search', 'diptyque')], shows: 'Diptyque' },
    { name: 'gone-day', url: `/fragrances/${sold.id}`, steps: [press(/^Sold on/)], shows: 'Save' },
    { name: 'rename', url: `/fragrances/${fragrance('Terre')}/edit`, steps: [type('Name', 'Terre')], shows: /^Rename its other/ },
    { name: 'odd-date', steps: [(page) => page.getByLabel('Acquired', { exact: true }).fill('1925-03-01'), press('Save')], shows: 'Keep this date' },
  ],
  wears: [
    { name: 'log', url: '/wears', shows: /sprays/ },
    { name: 'month', steps: [(page) => page.getByRole('button', { expanded: false }).click()], shows: /sprays/ },
    { name: 'filter', url: '/wears', steps: [press('Filter')], shows: 'Minimum rating' },
    { name: 'selected', url: `/wears?selected=${layeredWear}`, shows: 'Wear again' },
    { name: 'detail', url: `/wears/${layeredWear}`, shows: 'Wear again' },
    { name: 'delete', steps: [press('Delete wear')], shows: 'Delete this wear?' },
    { name: 'edit', url: `/wears/${layeredWear}/edit`, shows: '3 of 3' },
    { name: 'new', url: '/wears/new', shows: 'Choose a fragrance' },
    { name: 'picker', steps: [press('Choose a fragrance')], shows: /Bottle/ },
    { name: 'measured', url: `/fragrances/${layers[0]!.fragranceId}`, steps: [press('Add correction'), press('Set balance', 'radio'), type('New balance (ml)', '1'), press('Save')], shows: /^1\.00/ },
    { name: 'keep-level', url: `/wears/${layeredWear}`, steps: [press('Delete wear'), press('Delete')], shows: 'Keep the measured level?' },
  ],
  insights: [
    { name: 'month', url: '/insights', steps: [press('30 days', 'radio')], shows: 'Top five' },
    { name: 'all-time', steps: [press('All time', 'radio')], shows: 'Top five' },
    { name: 'year', steps: [press('Year', 'radio'), press('Previous year')], shows: 'Wears per month' },
    { name: 'share', steps: [press('Share')], shows: 'Drawn on this device' },
    { name: 'most-worn', url: '/insights/most-worn', shows: 'Most worn' },
    { name: 'first-tries', url: '/insights/first-tries', shows: 'First tries' },
    { name: 'finished', url: '/insights/finished', shows: 'Finished' },
    { name: 'houses', url: '/insights/houses', shows: 'Houses' },
    { name: 'unworn', url: '/insights/unworn?period=7', shows: 'Unworn' },
    { name: 'favorites', url: '/insights/favorites', shows: 'Favorites' },
    { name: 'combinations', url: '/insights/combinations', shows: 'Combinations' },
  ],
  settings: [
    { name: 'list', url: '/settings', shows: 'Appearance' },
    { name: 'default-spray', steps: [press(/^Default ml per spray/)], shows: 'Default spray' },
    { name: 'erase', steps: [close, press('Erase all data')], shows: 'Type ERASE to confirm' },
    { name: 'occasions', url: '/settings/occasions', shows: 'Evening' },
    { name: 'rename-occasion', steps: [press('Rename Work')], shows: 'Rename occasion' },
    { name: 'remove-occasion', steps: [close, press('Remove Work')], shows: 'It is no longer offered' },
    { name: 'about', url: '/settings/about', shows: 'Everything stays here' },
    { name: 'export', url: '/settings/export', shows: 'Wears CSV' },
    { name: 'feedback', url: '/settings/feedback', steps: [type('Your feedback', 'A widget would be lovely.'), press('Include app version', 'checkbox')], shows: /App version/ },
  ],
  tidy: [
    { name: 'houses', url: '/settings/tidy', shows: 'Diptyque' },
    { name: 'rename', steps: [press(/^Rename Chanel/), type('House', 'Diptyque')], shows: /will join/ },
    { name: 'renamed', steps: [press('Merge')], shows: /^Merged/ },
    { name: 'duplicates', steps: [press('Undo'), press('Duplicates', 'radio')], shows: /alike|No likely duplicates/ },
    { name: 'merge', url: `/fragrances/${twin!.id}/merge?into=${sibling!.id}`, shows: 'Balance that stays' },
    { name: 'merged', steps: [press('Merge')], shows: /^You can also undo/ },
    { name: 'merge-undone', steps: [press('Undo')], shows: 'This one goes' },
    { name: 'move', url: `/fragrances/${twin!.id}/move`, steps: [press('Select all')], shows: /^Move \d/ },
    { name: 'move-preview', steps: [press(/^Move \d/)], shows: /^To the / },
    { name: 'moved', steps: [press('Move')], shows: /^Moved/ },
    { name: 'selection', url: '/', steps: [press('Select'), press('Select all')], shows: 'Change tags' },
    { name: 'share-list', steps: [press('Share list')], shows: /^Only these lines/ },
  ],
  backup: [
    { name: 'start', url: '/settings/backup', shows: 'Not backed up' },
    { name: 'created', steps: [createBackup], shows: 'Did you save the file?' },
    { name: 'after-a-change', url: `/wears/${layeredWear}`, steps: [press('Delete wear'), press('Delete')], shows: 'Wear Log' },
    { name: 'preview', url: '/settings/backup', steps: [(page) => chooseBackup(page, backupFile)], shows: 'Checksum matches' },
    { name: 'replace', steps: [press('Replace'), type('Type REPLACE to confirm', 'REPLACE')], shows: 'Replace all data?' },
    { name: 'restored', steps: [press('Replace everything')], shows: 'Restore complete' },
    { name: 'undo', steps: [press(/^Undo/)], shows: 'Go back to this copy?' },
  ],
  import: [
    { name: 'paste', url: '/import', steps: [press('Paste a list')], shows: 'Your list' },
    { name: 'start', url: '/import', shows: 'Choose a file' },
    { name: 'columns', steps: [(page) => chooseSpreadsheet(page, spreadsheet)], shows: 'Check the columns' },
    { name: 'column', steps: [press(/: House$/)], shows: 'Leave out' },
    { name: 'preview', steps: [close, press('Preview')], shows: /^Import \d/ },
    { name: 'mend', steps: [press(/^The same as above/, 'radio'), tap('import-row')], shows: /^Row \d+$/ },
    { name: 'mend-more', steps: [press('More fields')], shows: 'Per spray' },
    { name: 'done', steps: [close, press(/^Import \d/)], shows: 'Import complete' },
    { name: 'wears', steps: [press('Wears'), press('Preview')], shows: /to match/ },
    { name: 'names', steps: [press(/to match/)], shows: 'Match names' },
    { name: 'other-columns', url: '/import', steps: [(page) => chooseSpreadsheet(page, spreadsheet.replace('workbook.xlsx', 'own-columns.csv'))], shows: 'Other columns' },
  ],
};

/** What a browser's own text size setting does. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate(
    (percent) => (document.documentElement.style.fontSize = percent),
    `${scale * 100}%`,
  );
}

/** Walks through a tour's scenes and calls `look` at each. */
export async function walk(page: Page, tour: string, look: (scene: string) => Promise<void>) {
  const scenes = TOURS[tour]!;
  test.setTimeout(60_000 * scenes.length);
  if (tour !== 'empty') await seed(page, data, '/manifest.json');
  for (const { name, url, steps = [], shows } of scenes) {
    await test.step(name, async () => {
      if (url) await page.goto(url);
      for (const step of steps) await step(page);
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
      await page.mouse.move(0, 0);
      await expect(page.locator('[data-sonner-toast]')).toHaveCount(0);
      await look(`${tour}-${name}`);
    });
  }
}
