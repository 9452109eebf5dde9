// Expo's tools look for the app's libraries under `dependencies`, but the tarball holds them already
// built. So after `npm pack` it is packed again, from a copy that lists only what the server needs.
// The checkout is only read, and a pack that is cut short leaves at worst the unslimmed tarball.
const { execSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const SERVER_NEEDS = ['sirv'];

const { scripts, devDependencies, ...manifest } = JSON.parse(readFileSync('package.json', 'utf8'));
const needed = SERVER_NEEDS.map((name) => [name, manifest.dependencies[name]]);
const slim = { ...manifest, dependencies: Object.fromEntries(needed) };

const copy = mkdtempSync(path.join(tmpdir(), 'wear-log-pack-'));
try {
  for (const name of ['README.md', 'bin', 'dist'])
    cpSync(name, path.join(copy, name), { recursive: true });
  writeFileSync(path.join(copy, 'package.json'), `${JSON.stringify(slim, null, 2)}\n`);
  // From where npm was started, and with its options, so that the same file is written.
  execSync(`npm pack "${copy}" --silent`, {
    cwd: process.env.INIT_CWD,
    stdio: ['ignore', 'ignore', 2],
  });
} finally {
  rmSync(copy, { recursive: true });
}
