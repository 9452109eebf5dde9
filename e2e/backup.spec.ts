import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { expectAccessible } from './support/accessibility';
import { chooseBackup, createBackup, replaceEverything } from './support/backup';
import { button } from './support/controls';
import { newRecords } from './support/records';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const SCREEN = '/settings/backup';
const fileNamed = (name: string) => test.info().outputPath(name);

function smallCollection() {
  const { records, add, wear } = newRecords();
  const terre = add('Hermès', 'Terre d’Hermès');
  const santal = add('Le Labo', 'Santal 33', { format: 'decant', size: 1000 });
  wear(3, { [terre]: 4, [santal]: 2 }, { rating: 5 });
  wear(1, { [terre]: 3 });
  return { records, wear, terre };
}

/** Everything that the app holds, as a backup has it. */
async function dataOf(page: Page) {
  await page.goto(SCREEN);
  await createBackup(page, fileNamed('now.json'));
  return JSON.parse(readFileSync(fileNamed('now.json'), 'utf8')).data;
}

async function expectBalances(page: Page, balances: string[]) {
  await page.goto('/');
  const rows = page.getByTestId('fragrance-row');
  await expect(rows).toHaveCount(balances.length);
  for (const balance of balances) await expect(rows.filter({ hasText: balance })).toBeVisible();
}

test('Check 10: a backup brings everything to a fresh install', async ({ page, newDevice }) => {
  await seed(page, smallCollection().records, SCREEN);
  await expect(page.getByText('No backup yet')).toBeVisible();
  const file = fileNamed('backup.json');
  expect(await createBackup(page, file)).toMatch(/^fragrance-backup-\d{4}-\d\d-\d\d-\d{6}\.json$/);
  await expect(page.getByText('Did you save the file?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Yes').click();
  await expect(page.getByText('Backed up today')).toBeVisible();

  const fresh = await newDevice();
  await fresh.goto('/');
  await chooseBackup(fresh, file);
  await expect(fresh.getByText('Checksum matches')).toBeVisible();
  await expect(fresh.getByText('3 (current)')).toBeVisible();
  await expect(fresh.getByLabel('Wear layers: 3 in backup, 3 new, 0 in conflict')).toBeVisible();
  await button(fresh, 'Replace').click();
  await expect(button(fresh, 'Replace everything')).toBeDisabled();
  await fresh.getByLabel('Type REPLACE to confirm').fill('REPLACE');
  await button(fresh, 'Replace everything').click();

  await expect(fresh.getByText('Restore complete')).toBeVisible();
  await expect(fresh.getByText('Added 2 fragrances, 2 wears and 5 ledger entries.')).toBeVisible();
  await expectBalances(fresh, ['99.30', '9.80']);
  expect(await dataOf(fresh)).toEqual(await dataOf(page));
});

test('Check 11: a tampered, foreign or huge file is refused and changes nothing', async ({
  page,
}) => {
  await seed(page, smallCollection().records, SCREEN);
  const before = await dataOf(page);
  const text = readFileSync(fileNamed('now.json'), 'utf8');
  const file = fileNamed('bad.json');

  writeFileSync(file, text.replace('Santal 33', 'Santal 34'));
  await chooseBackup(page, file);
  await expect(page.getByText('Backup is damaged or altered; nothing was changed.')).toBeVisible();

  writeFileSync(file, 'House,Name\nDior,Homme\n');
  await chooseBackup(page, file);
  await expect(page.getByText(/not a Fragrance Wear Log backup/)).toBeVisible();

  truncateSync(file, 200_000_001);
  await chooseBackup(page, file);
  await expect(page.getByText(/over 200 MB/)).toBeVisible();
  expect(await dataOf(page)).toEqual(before);
});

test('a refusal is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  writeFileSync(fileNamed('empty.json'), '');
  await chooseBackup(page, fileNamed('empty.json'));
  await expect(page.getByText(/This file is empty/)).toBeInViewport({ ratio: 1 });
});

test('a merge asks about deletions, shows its balances, and is undone after a restart', async ({
  page,
}) => {
  const { records, wear, terre } = smallCollection();
  const device = structuredClone(records);
  const [deleted] = records.wears.splice(1);
  records.entries.pop();
  wear(2, { [terre]: 10 });
  const tombstones = [{ id: deleted!.id, kind: 'wear' as const, deletedAt: Date.now() }];
  await seed(page, { ...records, tombstones }, SCREEN);
  await createBackup(page, fileNamed('other.json'));

  await seed(page, device, SCREEN);
  await chooseBackup(page, fileNamed('other.json'));
  await expect(page.getByLabel(/Terre d’Hermès.* from 99.30 ml to 98.30 ml/)).toBeVisible();
  await button(page, 'Merge').click();
  await expect(page.getByText(/choose what happens to the deleted records/)).toBeVisible();
  await button(page, 'Delete them').click();
  await expect(page.getByLabel(/Terre d’Hermès.* from 99.30 ml to 98.60 ml/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(page.getByText('Restore complete')).toBeVisible();
  await expectBalances(page, ['98.60', '9.80']);

  await page.goto(SCREEN);
  await page.getByRole('button', { name: /^Before the merge/ }).click();
  await expect(page.getByText('1 wear will come back.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Bring it back').click();
  await expect(page.getByText('Undone')).toBeVisible();
  await expectBalances(page, ['99.30', '9.80']);
});

test('a save to a folder is verified and counts at once', async ({ page }) => {
  // The browser's own dialog can't be driven, so it answers with a file in private storage.
  await page.addInitScript(`showSaveFilePicker = async ({ suggestedName }) =>
    (await navigator.storage.getDirectory()).getFileHandle(suggestedName, { create: true })`);
  await seed(page, smallCollection().records, SCREEN);
  await button(page, 'Save to a folder').click();
  await expect(page.getByText('Saved and verified')).toBeVisible();
  await expect(page.getByText('Backed up today')).toBeVisible();
});

test('Collection reminds of a backup after 30 days, until it is dismissed', async ({ page }) => {
  await seed(page, smallCollection().records);
  const reminder = page.getByText('Over 30 days without a backup.');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(2);
  await expect(reminder).toBeHidden();

  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await page.reload();
  await expect(reminder).toBeVisible();
  await button(page, 'Dismiss backup reminder').click();
  await expect(reminder).toBeHidden();
});

/** Returns what ends this browser at once, as a phone ends an app: nothing gets to tidy up. */
async function prepareKill(page: Page) {
  const session = await page.context().browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return async () => {
    const closed = page.context().waitForEvent('close');
    for (const { id } of processInfo) process.kill(id, 'SIGKILL');
    await closed;
  };
}

test('killing the browser during a large Replace leaves the old data or the new', async ({
  launchOnDisk,
}) => {
  test.slow();
  let page = await launchOnDisk();
  await seed(page, sampleData({ fragrances: 2000, wears: 10_000, seed: 2 }), SCREEN);
  const file = fileNamed('large.json');
  await createBackup(page, file);
  const fresh = JSON.stringify(JSON.parse(readFileSync(file, 'utf8')).data);
  await seed(page, sampleData({ fragrances: 1000, wears: 5000, seed: 3 }), SCREEN);
  const old = JSON.stringify(await dataOf(page));

  const outcomes: string[] = [];
  // While the old rows are being copied, while the new ones are written, and at the commit.
  for (const percent of [25, 60, 90, 100]) {
    await chooseBackup(page, file);
    await expect(page.getByText('Checksum matches')).toBeVisible({ timeout: 30_000 });
    const kill = await prepareKill(page);
    await replaceEverything(page);
    await page.waitForFunction(
      (least) =>
        document.body.innerText.includes('Restore complete') ||
        Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= least,
      percent,
    );
    await kill();

    page = await launchOnDisk();
    const found = JSON.stringify(await dataOf(page));
    outcomes.push(found === old ? 'old' : found === fresh ? 'new' : 'a mix');
  }
  expect(outcomes).not.toContain('a mix');
  expect(outcomes[0]).toBe('old');
});
