import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readPort, serve } from './server';

const root = mkdtempSync(path.join(tmpdir(), 'wear-log-server-'));
const build = path.join(root, 'dist');
let server;

beforeAll(async () => {
  mkdirSync(path.join(build, '_expo'), { recursive: true });
  writeFileSync(path.join(build, 'index.html'), 'the app');
  writeFileSync(path.join(build, '_expo/entry-1.js'), 'the code');
  writeFileSync(path.join(root, 'beside.txt'), 'not part of the build');
  server = await serve(build, 0);
});

afterAll(() => {
  server.close();
  rmSync(root, { recursive: true });
});

test('a deep link gets the app, which is checked for updates each time', async () => {
  const response = await fetch(`${server.url}/settings/backup`);
  expect(await response.text()).toBe('the app');
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

test('fingerprinted files are cached for good', async () => {
  const response = await fetch(`${server.url}/_expo/entry-1.js`);
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('a missing file is not found', async () => {
  expect((await fetch(`${server.url}/_expo/missing.js`)).status).toBe(404);
});

test('only the build is served', async () => {
  expect(await (await fetch(`${server.url}/..%2Fbeside.txt`)).text()).toBe('the app');
});

test('a busy port is an error', async () => {
  const { port } = new URL(server.url);
  await expect(serve(build, Number(port))).rejects.toThrow(`Port ${port} is in use`);
});

test('a missing build says how to make one', async () => {
  await expect(serve(root, 0)).rejects.toThrow('npm run build:web');
});

test('the port is fixed unless PORT names another', () => {
  expect(readPort(undefined)).toBe(8471);
  expect(readPort('9000')).toBe(9000);
  for (const bad of ['0', 'web', '80.5', '70000']) expect(() => readPort(bad)).toThrow(bad);
});
