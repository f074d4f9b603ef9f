import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it starts a page with about half the work.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default {
  testDir: path.join(__dirname, 'e2e'),
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  // Each worker runs a browser, an API server and a database.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // The preview's map needs WebGL, which a machine without a GPU renders in software.
      args: ['--enable-unsafe-swiftshader'],
    },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-JP',
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
  },
};
