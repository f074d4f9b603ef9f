const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NON_APP_DIRECTORIES = ['dist', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NON_APP_DIRECTORIES.map(createDirectoryPattern) },
  // The default is an absolute path and part of the cache key, so each checkout would start cold.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
