import { globSync, readFileSync } from 'node:fs';
import { findCycles } from './cycles';

const files = globSync('{src,web,scripts,bench,e2e,test}/**/*.{ts,tsx}')
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => !/\.test\.tsx?$/.test(file));
const cycles = findCycles(
  Object.fromEntries(files.map((file) => [file, readFileSync(file, 'utf8')])),
);

for (const cycle of cycles) console.error(cycle);
if (cycles.length > 0) process.exitCode = 1;
