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
  // The default, one less than the core count, is a single worker on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      './test/support/reduce-render-overhead.ts',
    ],
    setupFilesAfterEnv: ['./test/support/mock-native-modules.ts'],
    transform: {
      // The preset's transform, plus the `engine` that Metro passes to Babel.
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          caller: {
            name: 'metro',
            bundler: 'jest',
            engine: 'hermes',
            platform,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  })),
};
