import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBrowser } from './browser';

// Playwright refuses to load inside Jest.
jest.mock('@playwright/test', () => ({ chromium: { executablePath: () => 'not installed' } }));

const folder = mkdtempSync(path.join(tmpdir(), 'wear-log-browser-'));
const chrome = path.join(folder, 'google-chrome');
writeFileSync(chrome, '');

afterAll(() => rmSync(folder, { recursive: true }));

test('a browser is found on the PATH', () => {
  expect(findBrowser({ PATH: [`${folder}/empty`, folder].join(path.delimiter) })).toBe(chrome);
});

test('CHROME_PATH comes first, and must exist', () => {
  expect(findBrowser({ CHROME_PATH: __filename, PATH: folder })).toBe(__filename);
  expect(() => findBrowser({ CHROME_PATH: `${folder}/gone`, PATH: folder })).toThrow('CHROME_PATH');
});
