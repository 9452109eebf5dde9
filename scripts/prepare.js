// npm runs `prepare` to pack the package or install it from git, and both need the web build.
// It also runs it after installing a checkout's own dependencies, where a build is wasted time.
const { execSync } = require('node:child_process');

const isOwnInstall =
  process.env.npm_config_local_prefix === process.cwd() &&
  !['pack', 'publish'].includes(process.env.npm_command);

// Before version 11, npm runs this script even for `npm pack --ignore-scripts`.
const isIgnored =
  process.env.npm_command === 'pack' && process.env.npm_config_ignore_scripts === 'true';

// To standard error, so that `npm pack` still prints only the tarball's name.
if (!isOwnInstall && !isIgnored) execSync('npm run -s build:web', { stdio: ['ignore', 2, 2] });
