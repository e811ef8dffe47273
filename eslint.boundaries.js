import boundaries from 'eslint-plugin-boundaries';

/** A phone feature imports only features of an earlier row. */
const FEATURE_ROWS = [
  ['location', 'licence', 'settings'],
  ['account'],
  ['routes', 'tracks', 'offline-maps'],
  ['objects'],
  ['sharing', 'range-finder'],
  ['group'],
  ['menu'],
  ['map'],
];

const UI_MODULES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*'];

function allowImports(fromType, toTypes) {
  return {
    from: { element: { type: fromType } },
    allow: { to: { element: { types: toTypes } } },
  };
}

const featurePolicies = FEATURE_ROWS.slice(1).map((row, index) => ({
  from: { element: { type: 'feature', captured: { name: row } } },
  allow: {
    to: {
      element: {
        type: 'feature',
        captured: { name: FEATURE_ROWS.slice(0, index + 1).flat() },
      },
    },
  },
}));

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export const importBoundaries = [
  {
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        {
          type: 'feature',
          pattern: 'apps/mobile/src/features/*',
          capture: ['name'],
        },
        { type: 'mobile-core', pattern: 'apps/mobile/src/core' },
        { type: 'mobile', pattern: 'apps/mobile' },
        { type: 'app', pattern: 'apps/*' },
        { type: 'package', pattern: 'packages/*' },
        { type: 'tooling', pattern: '{dev,bench,test}' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            allowImports('*', ['package']),
            allowImports('feature', ['mobile-core']),
            ...featurePolicies,
            allowImports('mobile', ['mobile-core', 'feature']),
            allowImports('tooling', ['*']),
          ],
        },
      ],
    },
  },
  restrictImports(['packages/**'], [...UI_MODULES, 'node:*']),
  restrictImports(['apps/mobile/src/features/**'], ['@/features/*/data/*']),
  restrictImports(
    ['apps/mobile/src/features/*/presentation/**'],
    ['**/data/*']
  ),
  restrictImports(
    ['apps/mobile/src/features/*/domain/**'],
    [...UI_MODULES, '**/data/*', '**/presentation/*']
  ),
];
