/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the build, filled in by scripts/build-web.ts. */
declare const BUILD_FILES: PrecacheEntry[];

const TAKE_OVER = 'take-over';
/** A page that loads again only after the handover, since a request made during it can hang. */
const HAND_OVER = `<script>
  navigator.serviceWorker.oncontrollerchange = () => location.reload();
  navigator.serviceWorker.ready.then(({ waiting }) =>
    waiting ? waiting.postMessage('${TAKE_OVER}') : location.reload());
</script>`;
const NAMES_A_FILE = /^[^?]*\.\w+(\?|$)/;

/**
 * A new version waits until every window has closed, so it never pulls the code from under an
 * open form. A reload of the only window is as good as that, but browsers don't count it.
 */
async function updateOnReload(request: Request): Promise<Response | undefined> {
  const { waiting } = self.registration;
  const isReload = request.cache === 'no-cache';
  if (!waiting || !isReload || (await self.clients.matchAll()).length > 1) return undefined;
  // The refresh is for a browser in which the new version never takes over.
  return new Response(HAND_OVER, { headers: { 'Content-Type': 'text/html', Refresh: '5' } });
}

self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
});

clientsClaim();
precacheAndRoute(BUILD_FILES, { directoryIndex: '', cleanURLs: false });

const app = createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(
    async (navigation) => (await updateOnReload(navigation.request)) ?? app(navigation),
    { denylist: [NAMES_A_FILE] },
  ),
);
