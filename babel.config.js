module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which must be transformed before the worklets plugin runs.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
