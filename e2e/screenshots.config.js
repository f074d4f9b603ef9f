import baseConfig from '../playwright.config';

export default {
  ...baseConfig,
  testMatch: 'captureScreenshots.js',
  // Each project has its own worker and database, so both languages start from the same demo data.
  projects: [
    { name: 'en', grep: /\(en\)/ },
    { name: 'ja', grep: /\(ja\)/ },
  ],
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) },
};
