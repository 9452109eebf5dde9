import type { Page } from '@playwright/test';
import { pickBy, type PickedFile } from './files';

/** On the Import screen. */
export const chooseSpreadsheet = (page: Page, file: PickedFile) =>
  pickBy(page, 'Choose a file', file);
