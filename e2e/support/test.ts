import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { skipInert } from './controls';
import { markBusyPage, waitWhileBusy } from './idle';

export { expect };

interface Fixtures {
  /** The browser's answer when asked to keep the storage. Its own depends on the profile's history. */
  keepsStorage: boolean;
  /** What no test may cause: an uncaught error, or any attempt to reach another origin. */
  faults: string[];
  /** A page of a new, empty profile: a reinstall or a second device. */
  newDevice: () => Promise<Page>;
  /** A page of this test's profile on disk. Close its context and call again to restart. */
  launchOnDisk: () => Promise<Page>;
}

async function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.host && url.origin !== origin) faults.push(`Request to ${url}`);
  });
  // The content security policy stops a request before it is made.
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
      reportError(new Error(`${violatedDirective} blocked ${blockedURI}`));
    });
  });
  await context.addInitScript(markBusyPage);
}

async function prepare(page: Page) {
  await waitWhileBusy(page);
  return skipInert(page);
}

export const test = base.extend<Fixtures>({
  keepsStorage: [true, { option: true }],

  faults: [
    async ({ context, baseURL, keepsStorage }, provide) => {
      const faults: string[] = [];
      await watch(context, baseURL!, faults);
      await context.addInitScript((kept) => {
        if (navigator.storage) navigator.storage.persist = async () => kept;
      }, keepsStorage);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  page: async ({ page }, provide) => provide(await prepare(page)),

  newDevice: async ({ browser, baseURL, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await watch(context, baseURL!, faults);
      return prepare(await context.newPage());
    });
    for (const context of contexts) await context.close();
  },

  launchOnDisk: async ({ playwright, launchOptions, baseURL, faults }, provide, testInfo) => {
    let context: BrowserContext | undefined;
    await provide(async () => {
      const profile = testInfo.outputPath('profile');
      context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
      await watch(context, baseURL!, faults);
      return prepare(context.pages()[0]!);
    });
    await context?.close();
  },
});
