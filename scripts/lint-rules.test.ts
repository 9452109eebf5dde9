import { execFileSync } from 'node:child_process';

import { findCycles } from './cycles';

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
  ['lib', "import 'react-native'", 'plain TypeScript'],
  ['lib', "import type { Day } from '@/domain/model'", 'lib may not import domain'],
  ['features/wears', 'store.read(query)', 'never opens the database'],
  ['components', "import { openStore } from '@/store/db/store'", 'never opens the database'],
  ['ui', "import '@/store/db/store'", 'ui may not import store'],
  ['features/wears', "import 'drizzle-orm'", 'Only store imports'],
  ['features/wears', "import('expo-sharing')", 'Only platform imports'],
  ['features/wears', "import '@/features/export/export-screen'", 'No feature imports another'],
  ['features/wears', "import '@test/sample-data'", 'no test code'],
  ['ui', 'export function useIt(a) { useId(); return (b = a.b) => b; }', 'safely reordered'],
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

test.each([
  [
    'files',
    { 'src/ui/a.ts': "import './b'", 'src/ui/b.tsx': "import('./a')" },
    'src/ui/a → src/ui/b → src/ui/a',
  ],
  [
    'types',
    { 'src/a.ts': "import type { B } from './b'", 'src/b.ts': "export type { A } from '@/a'" },
    'src/a → src/b → src/a',
  ],
  [
    'a web twin',
    { 'src/a.web.ts': "import './b'", 'src/a.ts': '', 'src/b.ts': "import './a'" },
    'src/a → src/b → src/a',
  ],
  [
    'folders, though none of their files is in one',
    {
      'src/ui/x/one/a.ts': "import '../two/b'",
      'src/ui/x/two/b.ts': '',
      'src/ui/x/two/c.ts': "import '@/ui/x/three/deep/d'",
      'src/ui/x/three/deep/d.ts': '',
      'src/ui/x/three/e.ts': "import '../one/f'",
      'src/ui/x/one/f.ts': '',
    },
    'src/ui/x/one/ → src/ui/x/two/ → src/ui/x/three/ → src/ui/x/one/',
  ],
])('a cycle through %s is refused', (_, sources, cycle) => {
  expect(findCycles(sources)).toEqual([expect.stringContaining(cycle)]);
});

test('two ways to one file, or a twin that takes its types from the other, are no cycle', () => {
  const sources = {
    'src/a.ts': "import './b'; import './c'; import 'react'",
    'src/b.ts': "import './c'",
    'src/c.ts': '',
    'src/c.web.ts': "import type { C } from './c'",
  };
  expect(findCycles(sources)).toEqual([]);
});
