import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { bundleForBrowser } from './bundle';

/** Writes the service worker that keeps every file of the web build in `folder` offline. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // In place of Workbox's own list, which would drop the fonts and SQLite in assets/node_modules.
    globIgnores: ['service-worker.js', 'metadata.json', '**/*.map'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const script = await bundleForBrowser(path.join(__dirname, '../web/service-worker.ts'), {
    BUILD_FILES: JSON.stringify(manifestEntries),
  });
  writeFileSync(path.join(folder, 'service-worker.js'), script);
}
