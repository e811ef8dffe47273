import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

import { importBoundaries } from './eslint.boundaries.js';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

// Node and browsers have these, so no test would fail where a phone crashes.
const APIS_MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'crypto' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map((api) => ({ ...api, message: 'React Native does not provide it.' }));

// The Expo config registers the TypeScript plugin, so only rules are taken.
const strictRules = Object.assign(
  {},
  ...typescriptConfigs.strict.map((config) => config.rules)
);

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'no-empty': 'error',
      // Only code that Node runs destructures process.env.
      'expo/no-env-var-destructuring': 'off',
      // TypeScript reports these, and the rules parse every dependency.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      ...strictRules,
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'FunctionDeclaration[params.length>2]',
          message: 'Use an options object beyond two parameters.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_ON_PHONES] },
  },
  { files: TYPESCRIPT_FILES, ignores: TEST_FILES, extends: importBoundaries },
]);
