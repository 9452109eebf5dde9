import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const source = path.join(__dirname, '../src');
const twins = readdirSync(source, { recursive: true }).filter((file) => /\.web\.tsx?$/.test(file));

// Metro tries each extension in turn, so host.ts would be taken before host.web.tsx.
test.each(twins)('%s has the extension of the file that it stands in for', (twin) => {
  expect(existsSync(path.join(source, twin.replace('.web.', '.')))).toBe(true);
});
