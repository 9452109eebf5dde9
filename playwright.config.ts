import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/viewports';
import { launchOptions } from './scripts/browser';

// Not the app's own port, so that tests can run beside it.
const port = process.env.PORT ?? '8472';
const baseURL = `http://127.0.0.1:${port}`;

const FEATURES_OFF = [
  // Each test's window would prepare the address bar's pop-ups, for about a second of CPU.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This list replaces Playwright's. Of that, these stop the browser's own calls to the network,
  'AimEnabled,DialMediaRouteProvider,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,Translate',
  // and these keep leaving a page and closing a profile as Playwright expects them.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
];
const { args = [], ...browser } = launchOptions();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: { ...browser, args: [...args, `--disable-features=${FEATURES_OFF.join()}`] },
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // A test that needs the offline cache allows it, and waits for it to fill.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'app', testIgnore: 'e2e/screens/**' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  webServer: { command: 'node bin/fragrance-wear-log.js', env: { PORT: port }, url: baseURL },
});
