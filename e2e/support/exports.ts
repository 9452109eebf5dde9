import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses a button that makes a file, and reads the download. */
export async function downloadBy(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  const download = await started;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
