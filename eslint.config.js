const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');

/** What each folder of src may import besides itself. Only the entries import `platform`. */
const LAYERS = {
  core: [],
  data: ['core'],
  platform: ['core', 'data/services'],
  ui: ['core'],
  screens: ['core', 'data', 'ui'],
  app: ['screens'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((folder) => `./${folder}`),
    message: 'See the table of imports in docs/architecture.md.',
  })),
  { target: './src', from: ['./dev', './test', './scripts'], message: 'The app ships without the tooling.' },
  { target: './dev', from: './test', message: 'Tests build on dev, not the other way round.' },
];

// Node and browsers have all of these, so no test would notice them.
const message = 'Hermes, the engine on phones, lacks this.';
const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'].map((property) => ({
      property,
      message,
    })),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Promise.withResolvers',
      'Intl.ListFormat',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
    ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  ],
  'no-restricted-globals': [
    'error',
    ...['Worker', 'WebAssembly', 'crypto', 'document', 'indexedDB', 'localStorage'].map((name) => ({ name, message })),
  ],
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'ios',
    '**/dist',
    'server',
    'dev/.data',
    'dev/public',
    'test-results',
    'playwright-report',
  ]),
  expo,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks what a package exports, and parsing the packages again would be most of ESLint's time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: ['**/*.web.*'], rules: hermesRules },
  // Playwright requires a destructuring pattern as the first parameter of a fixture, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
