import type { FileChooser, Page } from '@playwright/test';

/** On the Import screen. */
export async function chooseSpreadsheet(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(file);
}
