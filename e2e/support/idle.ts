// A tap returns before the router has drawn the next screen, and typing before the database has
// answered. A step taken then would find the old screen, so every step waits until the app is idle.
import type { Page } from '@playwright/test';

declare global {
  /** Pending while the app is busy. */
  var appIdle: Promise<void> | undefined;
}

/** Runs in the page. Busy lasts from an input or a query until a frame with nothing left to do. */
export function markBusyPage() {
  // Taken now, as a test may stop the page's clock.
  const { requestAnimationFrame, setTimeout, Worker } = window;
  const unanswered = new Set<unknown>();
  let stirred = false;

  async function rest() {
    document.documentElement.toggleAttribute('data-busy', true);
    while (stirred || unanswered.size > 0) {
      stirred = false;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await scheduler.postTask(() => {}, { priority: 'background' });
    }
    document.documentElement.toggleAttribute('data-busy', false);
    globalThis.appIdle = undefined;
  }

  function stir() {
    stirred = true;
    globalThis.appIdle ??= rest();
  }

  for (const type of ['click', 'input', 'keyup', 'popstate', 'resize', 'scroll'])
    addEventListener(type, stir, { capture: true });

  // SQLite runs in a worker, and its answer bears the id of the request.
  window.Worker = class extends Worker {
    constructor(...args: ConstructorParameters<typeof Worker>) {
      super(...args);
      this.addEventListener('message', ({ data }) => unanswered.delete(data?.id) && stir());
    }

    postMessage(message, options?) {
      super.postMessage(message, options);
      if (message?.id === undefined) return;
      unanswered.add(message.id);
      stir();
    }
  };
}

/** Playwright runs this handler before each action and assertion on a locator. */
export function waitWhileBusy(page: Page) {
  return page.addLocatorHandler(
    page.locator('html[data-busy]'),
    // The page may be left meanwhile, which ends the wait too.
    () => page.evaluate(() => globalThis.appIdle).catch(() => {}),
    { noWaitAfter: true },
  );
}

/** For measuring: waits also for fonts, and until nothing has moved or changed for a few frames. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 4) {
      await new Promise(requestAnimationFrame);
      await Promise.all([globalThis.appIdle, document.fonts.ready]);
    }
    observer.disconnect();
  });
}
