import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { TOKEN_KEY } from '../../dev/adapters/deviceAdapters';
import { createApiClient, signInRider } from './apiClient';
import { startApiProcess } from './apiProcess';
import { openScreen, waitForApp } from './appControls';
import { withBackend } from './backend';

export const DEFAULT_PROFILE = {
  displayName: 'Test Rider',
  countryCode: 'JP',
  area: 'Tokyo',
  timeZone: 'Asia/Tokyo',
  units: 'metric',
  language: 'en',
  isOnboarded: true,
};

function withDemoBackend(callback) {
  const templateName = process.env.TEMPLATE_DATABASE_NAME;
  return withBackend({ templateName, startApi: startApiProcess }, callback);
}

export { expect };

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from the pattern, so it cannot be omitted.
  // eslint-disable-next-line no-empty-pattern
  backend: [({}, use) => withDemoBackend(use), { scope: 'worker', timeout: 120_000 }],

  anonymousClient: ({ backend }, use) => use(createApiClient(backend.apiUrl)),

  createRider: ({ backend }, use) =>
    use(settings => signInRider(backend.apiUrl, randomUUID(), { ...DEFAULT_PROFILE, ...settings })),

  signInDemoRider: ({ backend }, use) =>
    use((loginKey, settings) => signInRider(backend.apiUrl, loginKey, settings)),

  /** Each call is another phone. An uncaught error in any of them fails the test. */
  openApp: async ({ backend, browser }, use) => {
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (rider, { screen, params, link = '', beforeLoad, ...contextOptions } = {}) => {
      const localStorage = rider ? [{ name: TOKEN_KEY, value: rider.token }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: backend.previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      await beforeLoad?.(page);
      await page.goto(`${backend.previewUrl}/#${link}`);
      await waitForApp(page);
      if (screen) {
        await openScreen(page, screen, params);
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
