import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './controls';

/** Presses a button that makes a file, and reads the download. */
export async function downloadBy(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const download = await started;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
