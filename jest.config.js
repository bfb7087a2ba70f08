const { paths } = require('./tsconfig.json').compilerOptions;

process.env.TZ = 'Asia/Kolkata';

const PATH_ALIASES = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    `^${pattern.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@iternio',
  '@?expo[^/]*',
  '@react-navigation',
  '@?firebase',
  '@gorhom',
  '@shopify/flash-list',
  'sonner-native',
  'supercluster',
  'cheap-ruler',
  '(geo)?kdbush',
  'tinyqueue',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: PATH_ALIASES,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.ts'],
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 300_000,
  // Each test file leaves a copy of the app in its worker's memory.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('android', ['**/*.test.{ts,tsx}']),
    createProject('ios', ['**/{screens,adapters}/**/*.test.{ts,tsx}']),
  ],
};
