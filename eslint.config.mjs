import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE_FILES = ['index.ts', 'src/**', 'contract/**'];
const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url));

/** Imports point one way: core → features → shared → platform → contract. */
const IMPORT_ZONES = [
  { target: 'src/features', from: 'src/core' },
  { target: 'src/shared', from: ['src/core', 'src/features'] },
  { target: 'src/platform', from: ['src/core', 'src/features', 'src/shared'] },
  { target: ['src/core', 'src/features', 'src/shared', 'web'], from: 'src/platform/native' },
  { target: ['src', 'contract'], from: ['web', 'backend'] },
  { target: ['contract', 'backend'], from: ['src', 'web'] },
  {
    target: ['index.ts', 'index.web.ts', 'src', 'web', 'contract', 'backend'],
    from: ['dev', 'test', 'bench', 'scripts'],
  },
  { target: 'backend/**/*.repository.ts', from: 'backend/**/*.{service,router,socket}.ts' },
  { target: 'backend/**/*.service.ts', from: 'backend/**/*.{router,socket}.ts' },
  { target: 'backend/**/*.{router,socket}.ts', from: 'backend/**/*.repository.ts' },
  ...FEATURE_NAMES.map(featureName => ({
    target: [
      'src/core',
      'web',
      ...FEATURE_NAMES.filter(name => name !== featureName).map(name => `src/features/${name}`),
    ],
    from: `src/features/${featureName}`,
    except: ['./index.ts', './locales'],
    message: 'Import a feature through its index.ts.',
  })),
];

/** Libraries that only `src/platform/native` may import. */
const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  'expo-*',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-share',
  'react-native-vision-camera',
];

const MISSING_ON_PHONE = 'Hermes or React Native lacks this API, or implements only part of it.';
const MISSING_GLOBALS = [
  ...['window', 'document', 'navigator', 'localStorage', 'crypto', 'structuredClone'],
  ...['Blob', 'File', 'Buffer', 'URL', 'URLSearchParams', 'TextDecoder'],
];
const MISSING_INTL_CONSTRUCTORS = [
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale', 'DurationFormat'],
];

export default defineConfig(
  globalIgnores(['**/dist/', 'android/', 'ios/', '.expo/', '.cache/', '.data/', 'test-results/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'import-x': importX },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 350],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{src,web,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, '**/*.json'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_ON_PHONE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CONSTRUCTORS.map(property => ({
          object: 'Intl',
          property,
          message: MISSING_ON_PHONE,
        })),
        { object: 'AbortSignal', message: MISSING_ON_PHONE },
        { object: 'Alert', message: "Use the app's own dialog." },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Use an adapter from src/platform.' }] },
      ],
    },
  },
);
