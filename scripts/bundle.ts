import path from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';

const ROOT = path.join(__dirname, '..');

/** Swaps the native halves of the app's libraries for Node's own. */
const deviceOnNode: Plugin = {
  name: 'device-on-node',
  setup(bundler) {
    bundler.onResolve({ filter: /^\.\/ExpoSQLite$/ }, () => ({
      path: path.join(ROOT, 'test/node-sqlite.ts'),
    }));
    bundler.onResolve({ filter: /^expo-crypto$/ }, () => ({
      path: path.join(ROOT, 'test/node-crypto.ts'),
    }));
    bundler.onResolve({ filter: /^(react-native|expo-asset|expo\/devtools)$/ }, (module) => ({
      path: module.path,
      namespace: 'absent',
    }));
    bundler.onLoad({ filter: /./, namespace: 'absent' }, () => ({
      contents: 'exports.Platform = { OS: "ios" };',
    }));
  },
};

async function bundle(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({ ...options, bundle: true, write: false });
  return outputFiles[0]!.text;
}

/** One script for a page or a worker. */
export function bundleForBrowser(
  entry: string,
  define: Record<string, string> = {},
): Promise<string> {
  return bundle({ entryPoints: [entry], minify: true, define });
}

/** One CommonJS module in which the app's rules and store run on plain Node. */
export function bundleForNode(source: string): Promise<string> {
  return bundle({
    stdin: { contents: source, resolveDir: ROOT, loader: 'ts' },
    tsconfig: path.join(ROOT, 'tsconfig.json'),
    platform: 'node',
    loader: { '.sql': 'text' },
    define: { __DEV__: 'false' },
    plugins: [deviceOnNode],
  });
}
