import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

// A layer may import only the layers that follow it.
const MOBILE_LAYERS = ['App.tsx', 'navigators', 'screens', 'hooks', 'store', 'services', 'domain'];

const toMobilePaths = (names) => names.map((name) => `mobile/src/${name}`);
const forbidMobileImports = (importers, imported) => ({
  target: toMobilePaths(importers),
  from: toMobilePaths(imported),
});

const RESTRICTED_IMPORT_ZONES = [
  ...MOBILE_LAYERS.slice(1).map((layer, index) =>
    forbidMobileImports([layer], MOBILE_LAYERS.slice(0, index + 1)),
  ),
  forbidMobileImports([...MOBILE_LAYERS, 'components', 'theme'], ['platform']),
  forbidMobileImports(
    ['components', 'platform', 'theme'],
    ['App.tsx', 'navigators', 'screens', 'hooks', 'store'],
  ),
  forbidMobileImports(['store', 'services', 'domain'], ['components', 'theme']),
  { target: 'mobile', from: ['backend', 'dev', 'e2e', 'bench', 'mobile/test'] },
  { target: 'backend', from: ['mobile', 'dev', 'e2e', 'bench', 'backend/test'] },
  { target: 'contract', from: ['mobile', 'backend', 'dev', 'e2e', 'bench'] },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  importPlugin.flatConfigs.typescript,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{thereby,test}/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: RESTRICTED_IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/src/components/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react-redux', '@react-navigation/*'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
