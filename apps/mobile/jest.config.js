/** Dependencies that ship ES modules or Flow, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'image-meta',
  'kdbush',
  'milsymbol',
  'supercluster',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  // The first test of a run fills the transform cache.
  testTimeout: 600_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/support/mock-native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  })),
};
