import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { bundleForBrowser } from './bundle';
import { expo } from './expo';
import { writeServiceWorker } from './service-worker';

// Added here and not in public/index.html, since the development server can't work under it.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const HEAD = `
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
    <script src="/install.js" defer></script>
    <title>`;

async function buildWeb(): Promise<void> {
  expo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);
  copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dist/canvaskit.wasm');
  writeFileSync('dist/install.js', await bundleForBrowser('web/install.ts'));
  writeFileSync(
    'dist/index.html',
    readFileSync('dist/index.html', 'utf8').replace(/\s*<title>/, HEAD),
  );
  await writeServiceWorker('dist');
}

buildWeb().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
