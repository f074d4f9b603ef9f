const reactNativePreset = require('@react-native/jest-preset');

/** Packages that are published as ES modules, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'cheap-ruler',
  'd3-array',
  'gifted-charts-core',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  // React Native loads its modules lazily, so the first test of a run also compiles them.
  testTimeout: 60_000,
  // A worker would grow past 1 GB, and freeing that can exceed the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '512MB',
};
