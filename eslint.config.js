const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_FILES = ['{app,domain,phone,src}/**'];

/** A layer imports only the layers after it. */
const APP_LAYERS = ['phone', 'app', 'src/screens', 'src/data', 'src/sync', 'src/api'];

function listFeatureDirectories() {
  const screensDirectory = path.join(__dirname, 'src/screens');
  if (!existsSync(screensDirectory)) return [];
  return readdirSync(screensDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => `src/screens/${entry.name}`);
}

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
}));

const featureZones = listFeatureDirectories().map((feature, _index, features) => ({
  target: ['app', ...features.filter((other) => other !== feature)],
  from: `${feature}/*/**`,
  message: `The subdirectories of ${feature} are private. Import one of its top-level files.`,
}));

const boundaryZones = [
  {
    target: ['app', 'domain', 'phone', 'server', 'src'],
    from: ['bench', 'dev', 'test'],
    message: 'Shipped code imports no development or test code.',
  },
  { target: 'src', from: ['app', 'phone'], message: 'src/ does not import the shell.' },
  {
    target: [
      'src/auth',
      'src/components',
      'src/device',
      'src/files',
      'src/notifications',
      'src/themes',
    ],
    from: 'src/screens',
    message: 'Shared modules do not import screens.',
  },
  {
    target: ['app', 'domain', 'phone', 'src'],
    from: 'server',
    message: 'The app reaches the server over HTTP. Shared code belongs in domain/.',
  },
  {
    target: ['domain', 'server'],
    from: ['app', 'phone', 'src'],
    message: 'Shared code belongs in domain/.',
  },
];

const hermesMessage = 'Hermes does not implement this on both iOS and Android.';
const hermesGlobals = ['crypto', 'Buffer'].map((name) => ({ name, message: hermesMessage }));
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'globalThis', property: 'crypto' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map((restriction) => ({ ...restriction, message: hermesMessage }));
const nodeModulePattern = { group: ['node:*'], message: hermesMessage };

const purityMessage = 'domain/ is pure: no React and no I/O.';
const ioGlobals = ['console', 'document', 'fetch', 'localStorage', 'process', 'window'].map(
  (name) => ({ name, message: purityMessage }),
);
const ioModulePattern = {
  regex: '^(@?react|@?expo|@tanstack/|axios|drizzle-orm|express|formik|pg$|zustand)',
  message: purityMessage,
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    // A workspace import resolves to its real directory, so that the zones apply to it.
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      // These rules parse every imported package, and tsc already reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Its packages are installed only by those who benchmark against the peer.
    files: ['bench/peer/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-imports': ['error', { patterns: [nodeModulePattern] }],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Alert', message: "Use the design system's dialog." },
        {
          object: 'StyleSheet',
          property: 'absoluteFillObject',
          message: 'React Native removed it. Use StyleSheet.absoluteFill.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(NewExpression, CallExpression)[callee.property.name=/^(NumberFormat|toLocaleString)$/] Property[key.name=/^(notation|signDisplay)$/]',
          message: hermesMessage,
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...hermesGlobals, ...ioGlobals],
      'no-restricted-imports': ['error', { patterns: [nodeModulePattern, ioModulePattern] }],
    },
  },
  {
    files: TEST_FILES,
    // A `jest.mock` factory runs before the imports, so it has to call `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
