import { execFileSync } from 'node:child_process';

const CASES = [
  ['features/wears', "fetch('/')", 'no network request'],
  ['features/wears', 'new globalThis.WebSocket(url)', 'no network request'],
  ['platform', 'navigator.sendBeacon(url)', 'no network request'],
  ['platform', 'File.downloadFileAsync(url)', 'no network request'],
  ['store', 'rows.toSorted()', 'Hermes lacks this'],
  ['domain', 'new Intl.PluralRules()', 'Hermes lacks this'],
  ['domain', 'export const letters = /\\p{L}/v', 'Hermes lacks this'],
  ['domain', 'Date.parse(text)', 'month 19'],
  ['features/wears', 'new Date(day)', 'month 19'],
  ['platform', 'new Date(`${day}T12:00`)', 'month 19'],
  ['domain', 'Date.now()', 'as arguments'],
  ['domain', "import 'react'", 'plain TypeScript'],
  ['ui', "import '@/store/db/store'", 'ui may not import store'],
  ['features/wears', "import 'drizzle-orm'", 'Only store imports'],
  ['features/wears', "import('expo-sharing')", 'Only platform imports'],
  ['features/wears', "import '@/features/export/export-screen'", 'No feature imports another'],
  ['features/wears', "import '@test/sample-data'", 'no test code'],
];

// In a process of its own, since ESLint can't load its configuration inside Jest.
const LINT_EACH = `
  const eslint = new (require('eslint').ESLint)();
  const lint = ([folder, code]) => eslint.lintText(code, { filePath: 'src/' + folder + '/x.ts' });
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((results) =>
    console.log(JSON.stringify(results.map(([file]) => file.messages.map((m) => m.message)))));`;

let messages;

beforeAll(() => {
  const args = ['--eval', LINT_EACH, JSON.stringify(CASES)];
  messages = JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
});

test.each(CASES.map(([folder, code, reason], index) => [folder, code, reason, index]))(
  'in %s, %s is refused',
  (_folder, _code, reason, index) => {
    expect(messages[index]).toContainEqual(expect.stringContaining(reason));
  },
);
