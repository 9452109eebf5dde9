import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import type { Page } from '@playwright/test';
import type { Changes } from '@/domain/model';
import { bundleForBrowser, bundleForNode } from '../../scripts/bundle';

type Writer = typeof import('@test/write-database');

let writer: Promise<Writer> | undefined;

async function loadWriter() {
  const code = await bundleForNode(`export * from '@test/write-database';`);
  const loaded = { exports: {} };
  compileFunction(code, ['module', 'require'])(loaded, require);
  return loaded.exports as Writer;
}

/** Writes the app's database, holding `records`, into `folder`. Returns the file. */
export async function buildDatabase(records: Changes, folder: string) {
  const { writeDatabase, DATABASE_NAME } = await (writer ??= loadWriter());
  const file = path.join(folder, DATABASE_NAME);
  await writeDatabase(records, file);
  return file;
}

/** Leaves the app and replaces its database in this browser profile with `file`. */
export async function installDatabase(page: Page, file: string) {
  // Any document of the app's origin that is not the app.
  await page.goto('/manifest.json');
  await page.evaluate(`document.body.innerHTML = '<input type="file">'`);
  const input = page.locator('input');
  await input.setInputFiles(file);
  const failure = await input.evaluate(
    ({ files }: HTMLInputElement, script) =>
      new Promise((resolve) => {
        const worker = new Worker(URL.createObjectURL(new Blob([script])));
        worker.addEventListener('message', ({ data }) => resolve(data));
        worker.addEventListener('error', ({ message }) => resolve(message));
        worker.postMessage(files![0]);
      }),
    await bundleForBrowser(path.join(__dirname, 'seed-worker.ts')),
  );
  if (failure) throw new Error(`Seeding failed: ${failure}`);
}

/** Makes `records` all the data of the app, and opens it at `url`. */
export async function seed(page: Page, records: Changes, url = '/') {
  const folder = mkdtempSync(path.join(tmpdir(), 'wear-log-seed-'));
  try {
    await installDatabase(page, await buildDatabase(records, folder));
  } finally {
    rmSync(folder, { recursive: true });
  }
  await page.goto(url);
}
