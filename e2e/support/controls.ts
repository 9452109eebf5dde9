import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const choice = (scope: Scope, name: string) =>
  scope.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const sheet = (page: Page) => page.getByRole('dialog');
export const sprays = (page: Page) => page.getByRole('spinbutton', { name: 'Sprays' });
