import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

/** Imports point down: no file under `target` may import a file under `from`. */
const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './server'] },
  {
    target: [
      './src/App.js',
      './src/activityFiles',
      './src/components',
      './src/data',
      './src/i18n',
      './src/navigation',
      './src/screens',
      './src/theme',
    ],
    from: './src/platform',
  },
  {
    target: ['./src/activityFiles', './src/components', './src/data', './src/i18n', './src/theme'],
    from: ['./src/screens', './src/navigation'],
  },
  { target: ['./server/src', './server/scripts'], from: ['./server/dev', './server/test'] },
  { target: './server/src/services', from: ['./server/src/routes', './server/src/middleware'] },
  { target: './server/src/repositories', from: ['./server/src/routes', './server/src/services'] },
  {
    target: './server/src/domain',
    from: ['./server/src/routes', './server/src/services', './server/src/repositories'],
  },
];

const HERMES_MESSAGE = 'Node and Chromium have this API, but Hermes or React Native may not.';
const UNPORTABLE_GLOBALS = [
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];
const UNPORTABLE_METHODS = ['isWellFormed', 'throwIfAborted', 'toSorted', 'toWellFormed'];
const UNPORTABLE_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};

export default [
  { ignores: ['android/', 'ios/', 'dist/', 'src/data/generated/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    // The import rules check the project's own modules; their resolver cannot read package exports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['index.js', '{src,dev,test}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...UNPORTABLE_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNPORTABLE_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(UNPORTABLE_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import each icon from its own module.' },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  { files: ['dev/**/*.js', 'e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**/*.test.js', 'scripts/**/*.test.js', 'test/**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];
