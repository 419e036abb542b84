import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NO_DEV_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench|server)/|^@rondel/domain/testing$',
  message: 'Shipped code imports nothing from dev/, the tests or the server.',
};
const NO_NATIVE_LIBRARIES = {
  group: [
    '**/platform/native/*',
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-vision-camera',
  ],
  message: 'Only src/platform/native/ uses device libraries. Use the adapter passed to <App>.',
};
const NO_DATA_ACCESS = {
  group: ['@/database/*', '@/services/*', '@rondel/api-client', 'axios', 'drizzle-orm'],
  allowTypeImports: true,
  message: 'Screens and components reach data through @/hooks.',
};
const NO_USER_INTERFACE = {
  group: ['@/screens/*', '@/components/*', '@/hooks/*', '@/navigation/*'],
  message: 'Dependencies point from screens to hooks to services to the database.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    'server',
    'android',
    'ios',
    'api-client/generated',
    '**/dist',
    'build',
    'coverage',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    // Drizzle infers a table's row type from its column builders.
    ignores: [...TEST_FILES, 'src/database/*Tables.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,console,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
        'Buffer',
      ],
    },
  },
  restrictImports(
    ['domain/src/**'],
    [{ regex: '^[^.]', message: 'The domain has no dependencies.' }, NO_DEV_CODE],
  ),
  restrictImports(['index.js', 'console/src/**'], [NO_DEV_CODE]),
  restrictImports(['src/**/*.{ts,tsx}'], [NO_DEV_CODE, NO_NATIVE_LIBRARIES]),
  restrictImports(
    ['src/{screens,components,navigation}/**'],
    [NO_DEV_CODE, NO_NATIVE_LIBRARIES, NO_DATA_ACCESS],
  ),
  restrictImports(
    ['src/{services,database,stores}/**/*.ts'],
    [NO_DEV_CODE, NO_NATIVE_LIBRARIES, NO_USER_INTERFACE],
  ),
  restrictImports(['src/platform/native/**'], [NO_DEV_CODE, NO_USER_INTERFACE]),
);
