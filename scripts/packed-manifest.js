// Expo's tools look for the app's libraries under `dependencies`. The tarball holds them already
// built, so its package.json lists only what the server needs, and installing it fetches no more.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');

const SERVER_NEEDS = ['sirv'];
const SET_ASIDE = '.expo/package.json.full';

/** @param {{ dependencies: Record<string, string> }} manifest */
function forTarball(manifest) {
  const needed = SERVER_NEEDS.map((name) => [name, manifest.dependencies[name]]);
  return { ...manifest, dependencies: Object.fromEntries(needed) };
}

/** Call it last before npm writes the tarball. `postpack` undoes it. */
function swapIn() {
  const packed = forTarball(JSON.parse(readFileSync('package.json', 'utf8')));
  mkdirSync('.expo', { recursive: true });
  renameSync('package.json', SET_ASIDE);
  writeFileSync('package.json', `${JSON.stringify(packed, null, 2)}\n`);
}

if (require.main === module && existsSync(SET_ASIDE)) renameSync(SET_ASIDE, 'package.json');

module.exports = { forTarball, swapIn };
