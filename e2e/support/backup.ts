import type { Page } from '@playwright/test';
import { button } from './controls';
import { pickBy, startDownload } from './files';

/** On Backup & Restore: downloads a backup to `file`, and returns the name it was offered under. */
export async function createBackup(page: Page, file: string) {
  const download = await startDownload(page, 'Create backup');
  await download.saveAs(file);
  return download.suggestedFilename();
}

/** On Backup & Restore or the empty Collection. */
export const chooseBackup = (page: Page, file: string) => pickBy(page, 'Restore', file);

/** On the preview. */
export async function replaceEverything(page: Page) {
  await button(page, 'Replace').click();
  await page.getByLabel('Type REPLACE to confirm').fill('REPLACE');
  await button(page, 'Replace everything').click();
}
