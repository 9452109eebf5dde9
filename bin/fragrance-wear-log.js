#!/usr/bin/env node
const path = require('node:path');
const { parseArgs } = require('node:util');
const { version } = require('../package.json');
const { readPort, serve } = require('./server');

const USAGE = `Usage: fragrance-wear-log [--help] [--version]

Serves Fragrance Wear Log to this computer only, on port ${readPort()} or the one in PORT.
Your records are kept by the browser, separately for each address.`;

/** @returns {Promise<string>} what to print */
async function main() {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return USAGE;
  if (values.version) return version;
  const { url } = await serve(path.join(__dirname, '..', 'dist'), readPort(process.env.PORT));
  return `Fragrance Wear Log is at ${url} (Ctrl+C stops it)`;
}

main().then(console.log, (error) => {
  console.error(error.message);
  process.exitCode = 1;
});
