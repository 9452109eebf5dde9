import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expo } from './expo.mjs';

const { resolve } = createRequire(import.meta.url);

expo('export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2));
copyFileSync(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dist/canvaskit.wasm');
