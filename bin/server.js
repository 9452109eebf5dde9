const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const DEFAULT_PORT = 8471;
const HOST = '127.0.0.1';
const FINGERPRINTED = /^\/(_expo|assets)\//;

/**
 * @param {string | undefined} setting
 * @returns {number}
 */
function readPort(setting) {
  if (!setting) return DEFAULT_PORT;
  const port = Number(setting);
  if (/^\d+$/.test(setting) && port >= 1 && port <= 65535) return port;
  throw new Error(`PORT must be a number from 1 to 65535, not "${setting}".`);
}

/**
 * Serves a web build on loopback. A path that names no file gets the app, which routes it.
 * @param {string} folder
 * @param {number} port
 * @returns {Promise<{ url: string, close: () => void }>}
 */
async function serve(folder, port) {
  if (!existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no web build in ${folder}. Run "npm run build:web" first.`);
  }
  const files = sirv(folder, {
    // Looks at the disk on each request, so that a new build needs no restart.
    dev: true,
    etag: true,
    single: true,
    setHeaders(response, pathname) {
      response.setHeader('X-Content-Type-Options', 'nosniff');
      response.setHeader('X-Frame-Options', 'DENY');
      if (FINGERPRINTED.test(pathname)) {
        response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      }
    },
  });
  const server = createServer(files);
  await new Promise((resolve, reject) => {
    server.once('error', (error) => reject(error.code === 'EADDRINUSE' ? busy(port) : error));
    server.listen(port, HOST, resolve);
  });
  return {
    url: `http://${HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/**
 * @param {number} port
 * @returns {Error}
 */
function busy(port) {
  return new Error(
    `Port ${port} is in use. If the app is already running, open http://${HOST}:${port}.\n` +
      'Otherwise stop the program that uses the port. PORT chooses another, but the browser ' +
      'keeps data per address, so your records would not be there.',
  );
}

module.exports = { readPort, serve };
