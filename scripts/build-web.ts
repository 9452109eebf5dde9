import { copyFileSync } from 'node:fs';
import { expo } from './expo';

expo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);
copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dist/canvaskit.wasm');
