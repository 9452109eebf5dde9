import type { Page } from '@playwright/test';
import { button } from './controls';

/** On Backup & Restore: downloads a backup to `file`, and returns the name it was offered under. */
export async function createBackup(page: Page, file: string) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Create backup').click();
  const download = await downloading;
  await download.saveAs(file);
  return download.suggestedFilename();
}

/** On Backup & Restore or the empty Collection. */
export async function chooseBackup(page: Page, file: string) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore').click();
  await (await choosing).setFiles(file);
}

/** On the preview. */
export async function replaceEverything(page: Page) {
  await button(page, 'Replace').click();
  await page.getByLabel('Type REPLACE to confirm').fill('REPLACE');
  await button(page, 'Replace everything').click();
}
