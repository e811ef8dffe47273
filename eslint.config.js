import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

import { importBoundaries } from './eslint.boundaries.js';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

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
  { files: TYPESCRIPT_FILES, ignores: TEST_FILES, extends: importBoundaries },
]);
