import type { Page } from '@playwright/test';

/** Waits until the open app is stored for offline use. Needs `serviceWorkers: 'allow'`. */
export async function waitUntilInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}

/** Airplane mode, after the first visit. */
export async function goOffline(page: Page) {
  await waitUntilInstalled(page);
  // Only the service worker's copy may answer.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}
