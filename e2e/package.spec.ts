import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { addBottle, balance } from './support/fragrance-steps';
import { test as base, expect } from './support/test';

const run = promisify(execFile);

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Packs the build that is in dist/, and extracts it. Only what it declares can be required there. */
async function unpackInto(folder: string) {
  const options = ['--ignore-scripts', '--offline', '--silent', '--pack-destination', folder];
  const { stdout: tarball } = await run('npm', ['pack', ...options]);
  await run('npm', ['run', 'postpack', '--offline', '--pack-destination', folder]);
  await run('tar', ['-xzf', tarball.trim()], { cwd: folder });
  const root = path.join(folder, 'package');
  const { bin, dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  expect(Object.keys(dependencies)).toEqual(['sirv']);
  mkdirSync(path.join(folder, 'node_modules'));
  for (const name of Object.keys(dependencies))
    symlinkSync(path.resolve('node_modules', name), path.join(folder, 'node_modules', name));
  return { root, command: path.join(root, bin['fragrance-wear-log']) };
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, provide) => provide(`http://127.0.0.1:${await freePort()}`),
});

let folder: string;
let server: ChildProcessWithoutNullStreams | undefined;

test.afterEach(() => {
  server?.kill();
  rmSync(folder, { recursive: true });
});

test('the package holds the built app, and serves it away from the checkout', async ({
  page,
  baseURL,
}) => {
  folder = mkdtempSync(path.join(tmpdir(), 'wear-log-package-'));
  const { root, command } = await unpackInto(folder);

  const filesIn = (...at: string[]) => readdirSync(path.join(...at), { recursive: true }).sort();
  expect(readdirSync(root).sort()).toEqual(['README.md', 'bin', 'dist', 'package.json']);
  expect(filesIn(root, 'bin')).toEqual(['fragrance-wear-log.js', 'server.js']);
  expect(filesIn(root, 'dist')).toEqual(filesIn('dist'));
  expect(filesIn(root).filter((file) => /\.(tsx?|map)$/.test(String(file)))).toEqual([]);

  const { port } = new URL(baseURL!);
  const options = { cwd: folder, env: { ...process.env, PORT: port } };
  server = spawn(command, options);
  let output = '';
  for (const stream of [server.stdout, server.stderr])
    stream.on('data', (text) => (output += text));
  await expect.poll(() => output).toContain(`Fragrance Wear Log is at ${baseURL}`);

  await page.goto('/');
  await expect(page.getByText('No fragrances yet')).toBeVisible();
  await addBottle(page);
  await page.reload();
  await expect(balance(page)).toHaveText('100.00 ml');

  await expect(run(command, options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^Port ${port} is in use\\.`)),
  });
});
