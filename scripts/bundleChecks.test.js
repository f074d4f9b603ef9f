import path from 'node:path';
import {
  assertBytecodeSize,
  assertNoDevelopmentModules,
  assertPackagesCredited,
} from './bundleChecks.mjs';

describe('assertNoDevelopmentModules', () => {
  it.each([
    'dev/TestLoginPicker.js',
    'test/apiServer.js',
    'node_modules/react-native-web/index.js',
  ])('rejects %s', file => {
    expect(() => assertNoDevelopmentModules([path.resolve(file)])).toThrow(file);
  });

  it("accepts a package's own dev directory", () => {
    expect(() =>
      assertNoDevelopmentModules([path.resolve('node_modules/axios/dev/index.js')]),
    ).not.toThrow();
  });
});

it('names an uncredited package that is nested in a credited one', () => {
  const file = path.resolve('node_modules/axios/node_modules/@example/uncredited/index.js');

  expect(() => assertPackagesCredited([file])).toThrow('lacks @example/uncredited');
});

it('rejects bytecode of 7 MB', () => {
  expect(() => assertBytecodeSize(7_000_000)).toThrow('must be under 7000000');
});
