import { expect, test } from '@playwright/test';
import { launch } from 'puppeteer-core';
import { findFirefox } from '../scripts/browser';
import { PHONE } from './support/viewports';

const firefox = findFirefox();
test.skip(!firefox, 'Firefox is not installed.');

// Playwright drives only its own build of Firefox. Puppeteer drives any, over WebDriver BiDi.
test('in Firefox a bottle is added and worn, and is there after a reload', async ({ baseURL }) => {
  test.slow();
  const browser = await launch({
    browser: 'firefox',
    executablePath: firefox,
    defaultViewport: PHONE,
  });
  try {
    const page = await browser.newPage();
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error)));
    await page.evaluateOnNewDocument(() =>
      document.addEventListener('securitypolicyviolation', ({ blockedURI }) =>
        reportError(new Error(`The policy blocked ${blockedURI}`)),
      ),
    );
    const named = (role: string, name: string) =>
      page.locator(`::-p-aria([name="${name}"][role="${role}"])`);
    const see = (text: string) =>
      expect
        .poll(() => page.evaluate(() => document.body.innerText), { timeout: 30_000 })
        .toContain(text);

    await page.goto(baseURL!);
    await named('button', 'Add fragrance').click();
    await named('textbox', 'House').fill('Diptyque');
    await named('textbox', 'Name').fill('Philosykos');
    await named('textbox', 'Size (ml)').fill('100');
    await named('button', 'Save').click();
    await see('100.00');
    await named('button', 'Log wear').click();
    await named('spinbutton', 'Sprays').fill('7');
    await named('button', 'Save').click();
    await page.waitForFunction(() => location.pathname.startsWith('/fragrances/'));

    await page.goto(baseURL!);
    await see('99.30 ml');
    // The other screens load now, and Firefox reports a load that is cut short as an error.
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/parts-')),
    );
    await page.goto(`${baseURL}/settings/backup`);
    await see('No backup yet');
    expect(faults).toEqual([]);
  } finally {
    await browser.close();
  }
});
