// Bundled, and on every core: under Jest the same histories take several times as long.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';

import { bundleForNode } from './bundle';

const PER_SEED = 250;

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    clocks: { type: 'string', multiple: true, default: ['true', 'wild'] },
    'first-seed': { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});

const RUN_ONE_SEED = `
  import fc from 'fast-check';
  import { trueClocks } from '@test/histories/true-clocks';
  import { wildClocks } from '@test/histories/wild-clocks';
  const [clocks, seed] = process.argv.slice(2);
  const property = { true: trueClocks, wild: wildClocks }[clocks];
  fc.assert(property, { seed: Number(seed), numRuns: ${PER_SEED} });`;

async function main(): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), 'histories-'));
  const script = path.join(folder, 'run.js');
  writeFileSync(script, await bundleForNode(RUN_ONE_SEED));
  const length = Math.ceil(Number(values.histories) / PER_SEED);
  const seeds = Array.from({ length }, (_, index) => String(Number(values['first-seed']) + index));
  const waiting = seeds.flatMap((seed) => values.clocks.map((clocks) => [clocks, seed]));
  const tally = { passed: 0, failed: 0 };

  async function work(): Promise<void> {
    for (let run = waiting.shift(); run; run = waiting.shift()) {
      const failure = await promisify(execFile)(process.execPath, [script, ...run]).then(
        () => null,
        (error: Error) => error.message,
      );
      tally[failure ? 'failed' : 'passed']++;
      console.log(`${run.join(' clocks, seed ')}: ${failure ?? `${PER_SEED} histories passed`}`);
    }
  }
  await Promise.all(Array.from({ length: Number(values.jobs) }, work));
  rmSync(folder, { recursive: true });
  console.log(`${tally.passed} passed, ${tally.failed} failed`);
  process.exitCode = tally.failed > 0 ? 1 : 0;
}

void main();
