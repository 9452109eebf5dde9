import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

const FINDERS = [
  'getByLabel',
  'getByPlaceholder',
  'getByRole',
  'getByTestId',
  'getByText',
] as const;

/**
 * Makes `scope` find only what a person can reach. A hidden tab, a covered screen and a sheet that
 * is covered or sliding away stay in the page as inert, which Playwright takes no notice of.
 */
export function skipInert<Within extends Scope>(scope: Within): Within {
  for (const name of FINDERS) {
    const find = scope[name].bind(scope) as (...args: unknown[]) => Locator;
    scope[name] = (...args: unknown[]) =>
      find(...args).locator('xpath=self::*[not(ancestor::*[@inert])]');
  }
  return scope;
}

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const choice = (scope: Scope, name: string) =>
  scope.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const sheet = (page: Page) => skipInert(page.getByRole('dialog'));
export const sprays = (page: Page) => page.getByRole('spinbutton', { name: 'Sprays' });
