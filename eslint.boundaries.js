import boundaries from 'eslint-plugin-boundaries';

/** A phone feature imports only features of an earlier row. */
const FEATURE_ROWS = [
  ['location', 'licence'],
  ['settings'],
  ['account', 'notifications'],
  ['routes', 'tracks', 'offline-maps'],
  ['objects'],
  ['sharing', 'range-finder'],
  ['group'],
  ['readiness'],
  ['menu'],
  ['map'],
];

/** The same rule holds for the console's features. */
const CONSOLE_FEATURE_ROWS = [
  ['account'],
  ['group', 'base-maps'],
  ['objects', 'replay'],
  ['team'],
  ['exchange'],
  ['manage', 'map'],
];

const UI_MODULES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*'];

function allowImports(fromType, toTypes) {
  return {
    from: { element: { type: fromType } },
    allow: { to: { element: { types: toTypes } } },
  };
}

function allowEarlierRows(type, rows) {
  return rows.slice(1).map((row, index) => ({
    from: { element: { type, captured: { name: row } } },
    allow: {
      to: {
        element: { type, captured: { name: rows.slice(0, index + 1).flat() } },
      },
    },
  }));
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** A feature imports its own `data/` by a path without its name. */
function listDataPatterns(rows) {
  return rows.flat().map((name) => `**/${name}/data/*`);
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
        {
          type: 'console-feature',
          pattern: 'apps/console/src/features/*',
          capture: ['name'],
        },
        { type: 'console-core', pattern: 'apps/console/src/core' },
        { type: 'console', pattern: 'apps/console' },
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
            ...allowEarlierRows('feature', FEATURE_ROWS),
            allowImports('console-feature', ['console-core']),
            ...allowEarlierRows('console-feature', CONSOLE_FEATURE_ROWS),
            allowImports('console', ['console-core', 'console-feature']),
            allowImports('mobile', ['mobile-core', 'feature']),
            allowImports('tooling', ['*']),
          ],
        },
      ],
    },
  },
  restrictImports(['packages/**'], [...UI_MODULES, 'node:*']),
  restrictImports(
    ['apps/mobile/src/features/**'],
    listDataPatterns(FEATURE_ROWS)
  ),
  restrictImports(
    ['apps/console/src/features/**'],
    listDataPatterns(CONSOLE_FEATURE_ROWS)
  ),
  restrictImports(
    ['apps/mobile/src/features/*/presentation/**'],
    ['**/data/*']
  ),
  restrictImports(
    ['apps/mobile/src/features/*/domain/**'],
    [...UI_MODULES, '**/data/*', '**/presentation/*']
  ),
];
