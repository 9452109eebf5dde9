const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}'];

/** The layers that each layer may import. */
const MAY_IMPORT = {
  app: ['deferred', 'shell', 'features', 'components', 'ui', 'store', 'platform', 'domain', 'lib'],
  deferred: ['features', 'ui', 'platform'],
  shell: ['components', 'ui', 'store', 'platform', 'domain', 'lib'],
  features: ['components', 'ui', 'store', 'platform', 'domain', 'lib'],
  components: ['ui', 'store', 'platform', 'domain', 'lib'],
  ui: ['platform', 'domain', 'lib'],
  store: ['platform', 'domain', 'lib'],
  platform: ['domain', 'lib'],
  domain: ['lib'],
  lib: [],
};
const LAYERS = Object.keys(MAY_IMPORT);

/** The packages that only one layer may import. */
const OWNS = {
  store: ['drizzle-orm', 'expo-sqlite'],
  platform: [
    'expo-constants',
    'expo-crypto',
    'expo-device',
    'expo-document-picker',
    'expo-file-system',
    'expo-localization',
    'expo-mail-composer',
    'expo-sharing',
  ],
  ui: [
    '@gorhom/bottom-sheet',
    '@legendapp/list',
    '@shopify/react-native-skia',
    'burnt',
    'victory-native',
  ],
};

const src = (folder) => `./src/${folder}`;
const allBut = (names, ...left) => names.filter((name) => !left.includes(name));
const features = readdirSync(`${__dirname}/src/features`);

const zones = [
  ...LAYERS.flatMap((layer) =>
    allBut(LAYERS, layer, ...MAY_IMPORT[layer]).map((other) => ({
      target: src(layer),
      from: src(other),
      message: `${layer} may not import ${other}.`,
    })),
  ),
  ...Object.entries(OWNS).map(([layer, packages]) => ({
    target: allBut(LAYERS, layer).map(src),
    from: packages.map((name) => `./node_modules/${name}`),
    message: `Only ${layer} imports this package.`,
  })),
  ...features.map((feature) => ({
    target: allBut(features, feature).map((other) => src(`features/${other}`)),
    from: src(`features/${feature}`),
    message: 'No feature imports another. Share through components, or join them in a route.',
  })),
  { target: './src', from: ['./test', './e2e', './bench'], message: 'The app ships no test code.' },
];

const OFFLINE = 'The app makes no network request.';
const NETWORK = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const HERMES = 'Hermes lacks this.';

const restrictedGlobals = [
  ...NETWORK.map((name) => ({ name, message: OFFLINE })),
  ...['Temporal', 'crypto'].map((name) => ({ name, message: HERMES })),
];

const restrictedProperties = [
  ...['window', 'globalThis', 'global', 'self'].flatMap((object) =>
    restrictedGlobals.map(({ name, message }) => ({ object, property: name, message })),
  ),
  ...['sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
    (property) => ({ property, message: OFFLINE }),
  ),
  ...['toSorted', 'toReversed'].map((property) => ({ property, message: HERMES })),
  { object: 'Array', property: 'fromAsync', message: HERMES },
  { object: 'RegExp', property: 'escape', message: HERMES },
];

const restrictedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES },
  { selector: '[callee.name="RegExp"][arguments.1.value=/v/]', message: HERMES },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: HERMES,
  },
  {
    // Arithmetic gives a number. Any other single argument could be text.
    selector: [
      'MemberExpression[object.name="Date"][property.name="parse"]',
      'NewExpression[callee.name="Date"][arguments.length=1]:not([arguments.0.operator=/[-*]/], [arguments.0.right.raw=/^\\d/])',
    ].join(),
    message: 'Hermes reads month 19 as a date. Use domain/time/days: dateAt takes an instant.',
  },
  { selector: 'ExportAllDeclaration', message: 'Import from the file itself, not a barrel.' },
];

const restrictedImports = [
  ...['expo/fetch', 'expo-file-system/legacy'].map((name) => ({ name, message: OFFLINE })),
  ...['lucide-react-native', '@expo-google-fonts/newsreader'].map((name) => ({
    name,
    message: 'The root bundles the whole package. Import a subpath.',
    allowTypeImports: true,
  })),
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'src/store/db/migrations']),
  expo,
  {
    files: ['**/*.{js,ts,tsx}'],
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,scripts,bench,web}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      // React Compiler would skip the component without a word, and all of it would redraw each time.
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['src/{app,shell,features,components}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector: [
            'MemberExpression[object.name="store"][property.name=/^(read|write)$/]',
            'ImportSpecifier[imported.name="openStore"]',
          ].join(),
          message: 'A screen never opens the database itself. Call a command or a query of store.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,lib}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [
            { regex: '^@?(react|expo|tanstack)', message: 'domain and lib are plain TypeScript.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
          ].join(),
          message: 'Time and ids come into domain as arguments.',
        },
      ],
    },
  },
  {
    // A jest.mock factory can only require.
    files: [...TESTS, 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
