import { readdirSync } from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

/** For each directory, its entries from top to bottom. An entry imports only those below it. */
const LAYERS = {
  src: [
    'platform',
    'App.js',
    'AppProviders.js',
    'navigation',
    'screens',
    'components',
    'data',
    'i18n',
    'theme',
    'activityFiles',
  ],
  'server/src': [
    'main.js',
    'runServer.js',
    'httpServer.js',
    'app.js',
    'dependencies.js',
    'pages',
    'routes',
    'realtime',
    'middleware',
    'jobs',
    'services',
    'uploads',
    'schemas',
    'gateways',
    'geodata',
    'repositories',
    'database',
    'i18n',
    'domain',
  ],
  'server/src/services': [
    'home',
    'account',
    'moderation',
    'auth',
    'matching',
    'rideResults',
    'friends',
    'chat',
    'rides',
    'routes',
    'routing',
    'locations',
    'activities',
    'points',
    'battles',
    'challenges',
    'notifications',
    'profile',
  ],
};

function listSubdirectories(directory) {
  return readdirSync(path.join(import.meta.dirname, directory), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

function buildLayerZones([directory, layers]) {
  const unlistedName = listSubdirectories(directory).find(name => !layers.includes(name));
  if (unlistedName) {
    throw new Error(`${directory}/${unlistedName} is missing from LAYERS in eslint.config.mjs`);
  }
  const layerPaths = layers.map(layer => `./${directory}/${layer}`);
  return layerPaths.slice(0, -1).map((from, index) => ({
    from,
    target: layerPaths.slice(index + 1),
    message: 'Imports point down LAYERS in eslint.config.mjs.',
  }));
}

/** No file under `target` may import a file under `from`. */
const IMPORT_ZONES = [
  ...Object.entries(LAYERS).flatMap(buildLayerZones),
  { target: './server/src/services/*.js', from: './server/src/services/*/**' },
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './scripts', './server'] },
  {
    target: ['./server/src', './server/scripts'],
    from: ['./server/dev', './server/test', './server/bench', './src'],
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
