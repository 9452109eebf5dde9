/** Packages that ship ES modules, JSX or Flow, which Jest must compile. */
const uncompiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'burnt',
  '@gorhom',
  '@legendapp',
  'lucide-react-native',
  'victory-native',
  '@shopify/react-native-skia',
  'd3-',
  'internmap',
  'its-fine',
  'saxen',
  'uuid',
  'canonicalize',
  '@exodus/bytes',
  '@noble',
];

/** Compiles as Metro does for a phone, React Compiler included. */
const compileFor = (platform) => ({
  '\\.([jt]sx?|mjs|sql)$': [
    'babel-jest',
    {
      // Jest can't run import() in a CommonJS module.
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: {
        name: 'metro',
        bundler: 'jest',
        platform,
        engine: 'hermes',
        supportsReactCompiler: true,
      },
    },
  ],
});

const shared = {
  roots: ['src', 'test', 'bin', 'scripts', 'plugins', 'bench'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // It exports nothing under the condition that Jest resolves by.
    '^canonicalize$': '<rootDir>/node_modules/canonicalize/lib/canonicalize.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${uncompiled.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Rules and the store, in plain Node. */
const core = {
  ...shared,
  displayName: 'core',
  testMatch: ['**/*.test.ts'],
  transform: compileFor('ios'),
  setupFilesAfterEnv: ['<rootDir>/test/setup-core.ts'],
  // Looking a global up in Jest's sandbox is slow enough to double a property test's time.
  sandboxInjectedGlobals:
    'Array JSON Map Math Number Object Promise Reflect Set String Symbol Uint8Array'.split(' '),
};

/** Screens, under React Native's preset for one platform. */
const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  transform: compileFor(platform),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup-screens.ts'],
});

module.exports = {
  projects: [core, screens('ios'), screens('android')],
  // The first test of a run also compiles every screen.
  testTimeout: 240_000,
  // Jest's default leaves one of two cores idle.
  maxWorkers: '100%',
  // A worker ends with a gigabyte of heap, and freeing that can outlast the default half second.
  workerGracefulExitTimeout: 5000,
};
