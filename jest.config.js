const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving time. Jest's workers inherit it.
process.env.TZ = 'Europe/London';

/** Prefixes of the packages that publish only ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  '@borewit/',
  '@exodus/bytes',
  '@tokenizer/',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'file-type',
  'htmlparser2',
  'jose',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'uuid',
];

/** Prefixes of the packages that publish source for Metro to transform. */
const METRO_PACKAGES = [
  '@expo',
  '@gorhom/',
  '@react-native',
  '@react-navigation/',
  '@shopify/',
  'd3-',
  'expo',
  'internmap',
  'react-native',
  'standard-navigation',
  'victory-native',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';
const MODULE_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // Its `exports` has no condition that Jest's `require` matches.
  '^file-type$': require.resolve('file-type'),
};

function ignorePackagesExcept(prefixes) {
  return `/node_modules/(?!(.*/node_modules/)?(${prefixes.join('|')}))`;
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/phone/'],
  transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [ignorePackagesExcept(ESM_PACKAGES)],
  moduleNameMapper: MODULE_ALIASES,
};

function definePhoneProject(platform, preset) {
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  const babelOptions = {
    // Metro sets `supportsReactCompiler` from the app config, so the tests run the code that ships.
    caller: { ...caller, supportsReactCompiler: true },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  const transform = [transformer, babelOptions];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/phone/**/*.test.ts'],
    transform: { [SOURCE_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      ignorePackagesExcept([...ESM_PACKAGES, ...METRO_PACKAGES]),
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    moduleNameMapper: MODULE_ALIASES,
    testEnvironment: '<rootDir>/test/phone/support/environment.js',
    resolver: '<rootDir>/test/phone/support/resolver.js',
    setupFiles: ['<rootDir>/test/phone/support/nativeMocks.ts'],
  };
}

module.exports = {
  // Jest's default leaves one of two cores idle. The cap keeps within PostgreSQL's connection limit.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    nodeProject,
    definePhoneProject('ios', iosPreset),
    definePhoneProject('android', androidPreset),
  ],
};
