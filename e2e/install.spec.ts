import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { sampleData } from '@test/sample-data';
import { serve } from '../bin/server';
import { writeServiceWorker } from '../scripts/service-worker';
import { waitUntilInstalled } from './support/offline';
import { seed } from './support/seed';
import { test as base, expect } from './support/test';

/** A copy of the build on a server of the test's own, which it can stop or release to. */
const test = base.extend<{ site: { url: string; close(): void; release(): Promise<void> } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('dist', folder, { recursive: true });
    const server = await serve(folder, 0);
    async function release() {
      const index = path.join(folder, 'index.html');
      writeFileSync(index, readFileSync(index, 'utf8').replace('<html', '<html data-release="2"'));
      await writeServiceWorker(folder);
    }
    await provide({ ...server, release });
    server.close();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ serviceWorkers: 'allow' });

const data = sampleData({ fragrances: 3, wears: 5 });
const newRelease = (page: Page) => page.locator('html[data-release="2"]');

async function downloadUpdate(page: Page) {
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    while (!registration.waiting) await new Promise((resolve) => setTimeout(resolve, 50));
  });
}

test('the browser can install the app, and is asked to keep its storage', async ({
  launchOnDisk,
}) => {
  const page = await launchOnDisk();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.asked = 'yes'));
  });
  await page.goto('/');
  await waitUntilInstalled(page);

  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await expect(page.locator('body')).toHaveAttribute('data-asked', 'yes');
});

test('after one visit it starts with no server, from a deep link too', async ({
  launchOnDisk,
  site,
}) => {
  const firstVisit = await launchOnDisk();
  await seed(firstVisit, data);
  await waitUntilInstalled(firstVisit);
  await (await firstVisit.context().newCDPSession(firstVisit)).send('Network.clearBrowserCache');
  await firstVisit.context().close();
  site.close();

  const page = await launchOnDisk();
  await page.goto('/wears');
  await expect(page.getByTestId('wear-row')).toHaveCount(5);
  await page.goto('/');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(3);
});

test('an update waits for a reload, and loses no draft or record', async ({ page, site }) => {
  await seed(page, data, '/fragrances/new');
  await waitUntilInstalled(page);
  await page.getByLabel('House', { exact: true }).fill('Kitchen Table');

  await site.release();
  await downloadUpdate(page);
  // Reloading a second window must not swap the code under the first.
  const second = await page.context().newPage();
  await second.goto('/');
  await second.reload();
  await expect(second.locator('#root')).toContainText(/tab/);
  await expect(newRelease(second)).toHaveCount(0);
  await second.close();

  await page.getByLabel('Name', { exact: true }).fill('Trial Blend');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(newRelease(page)).toHaveCount(0);

  await page.reload();
  await expect(newRelease(page)).toHaveCount(1);
  await page.goto('/');
  await expect(page.getByTestId('fragrance-row')).toHaveCount(4);
  await expect(page.getByTestId('fragrance-row').filter({ hasText: 'Trial Blend' })).toContainText(
    'Kitchen Table',
  );
});

test('the content security policy stops a request to another origin', async ({
  page,
  site,
  faults,
}) => {
  // The same server under another name, so that nothing could leave this machine.
  const otherOrigin = site.url.replace('127.0.0.1', 'localhost');
  await page.goto('/');

  const outcome = await page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'refused',
      ),
    otherOrigin,
  );

  expect(outcome).toBe('refused');
  await expect.poll(() => faults).toEqual([expect.stringContaining('connect-src blocked')]);
  faults.length = 0;
});
