import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { startDownload } from './files';

/** Presses a button that makes a file, and reads the download. */
export async function downloadBy(page: Page, name: string) {
  const download = await startDownload(page, name);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
