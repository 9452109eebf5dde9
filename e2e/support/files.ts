import type { FileChooser, Page } from '@playwright/test';
import { button } from './controls';

export type PickedFile = Parameters<FileChooser['setFiles']>[0];

/** Presses a button that opens the file picker, and picks `file`. */
export async function pickBy(page: Page, name: string, file: PickedFile) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(file);
}

/** Presses a button that makes a file. */
export async function startDownload(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return download;
}
