import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/__tests__/**', 'test/**'];

const workspaces = (...names) => ({
  regex: `^(@fivefold|\\.\\.(/\\.\\.)*)/(${names.join('|')})(/|$)`,
  message: 'Imports run one way: mobile and server import core; dev and test import those three.',
});

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and allows a schema and its type to share a name.
      '@typescript-eslint/no-redeclare': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    settings: { 'import/internal-regex': '^@fivefold/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  forbid(['core/**'], workspaces('mobile', 'server', 'dev', 'test'), {
    group: ['node:*'],
    message: 'core does no I/O.',
  }),
  forbid(['server/**'], workspaces('mobile', 'dev', 'test')),
  forbid(['dev/**'], workspaces('test')),
  forbid(['mobile/**'], workspaces('server', 'dev', 'test')),
  forbid(
    ['mobile/{components,hooks,navigation,screens,stores}/**'],
    workspaces('server', 'dev', 'test'),
    {
      group: ['axios', '@react-native-async-storage/*', 'expo-secure-store', 'expo-notifications'],
      message: 'Only services touch the network, storage or the operating system.',
    },
  ),
);
