// npm runs `prepare` to pack the package or install it from git, and both need the web build.
// It also runs it after installing a checkout's own dependencies, where a build is wasted time.
const { execSync } = require('node:child_process');

const isOwnInstall =
  process.env.npm_config_local_prefix === process.cwd() &&
  !['pack', 'publish'].includes(process.env.npm_command);

// To standard error, so that `npm pack` still prints only the tarball's name.
if (!isOwnInstall) execSync('npm run -s build:web', { stdio: ['ignore', 2, 2] });
