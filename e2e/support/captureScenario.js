import { expect } from '@playwright/test';
import { i18n } from '../../src/i18n/i18n';
import { interceptOperation, openScreen, setOffline } from './appControls';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];
const BROWSER_LOCALES = { en: 'en-JP', ja: 'ja-JP' };
// The time for a response or a resize to be rendered, and for dependent requests to start.
const RENDER_DELAY_MS = 150;

/**
 * @typedef {object} Scenario One state of one screen.
 * @property {string} name
 * @property {string | null | Function} [login] A test login, null for signed out, or a function of
 *   the fixtures that returns a rider. The default is 'regular'.
 * @property {string} [screen]
 * @property {object | Function} [params] A function is called before the app opens.
 * @property {string[]} [loading] Operation ids whose requests are never answered.
 * @property {string[]} [failing] Operation ids whose requests get status 500.
 * @property {boolean} [isOffline] Goes offline once the screen has loaded.
 * @property {Function} [steps] Called last, with the fixtures and {page, rider, language, t}.
 * @property {boolean} [isFullHeight] Extends the viewport to the whole scrollable content.
 */

export function listVariants(language) {
  return VIEWPORTS.flatMap(viewport =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  );
}

function signInScenarioRider(login, fixtures) {
  if (typeof login === 'function') {
    return login(fixtures);
  }
  return login && fixtures.signInDemoRider(login);
}

async function interceptRequests(page, { loading = [], failing = [] }, pendingRequests) {
  page.on('request', request => request.resourceType() === 'xhr' && pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  for (const operationId of loading) {
    await interceptOperation(page, operationId, route => pendingRequests.delete(route.request()));
  }
  for (const operationId of failing) {
    await interceptOperation(page, operationId, route => route.fulfill({ status: 500, json: {} }));
  }
}

async function waitUntilRendered(page, pendingRequests) {
  do {
    await expect.poll(() => [...pendingRequests].map(request => request.url())).toEqual([]);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(
      () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 1000 })),
    );
  } while (pendingRequests.size > 0);
  await page.evaluate(() => document.fonts.ready);
  await expect(page.locator('[data-testid=map][aria-busy=true]:visible')).toHaveCount(0);
}

function measureScrollOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(document.documentElement.scrollHeight - window.innerHeight, ...overflows);
}

/** Reaches the scenario's state once, then switches theme and width within that page load. */
export async function captureScenario({ scenario, language, variants, outputPrefix, fixtures }) {
  const { login = 'regular', screen, params, steps, isOffline, isFullHeight } = scenario;
  const pendingRequests = new Set();
  const rider = await signInScenarioRider(login, fixtures);
  await rider?.patch('/v1/me', { language });
  const context = { ...fixtures, rider, language, t: i18n.getFixedT(language) };
  const screenParams = typeof params === 'function' ? await params(context) : params;

  const page = await fixtures.openApp(rider, {
    locale: BROWSER_LOCALES[language],
    beforeLoad: newPage => interceptRequests(newPage, scenario, pendingRequests),
  });
  await page.addStyleTag({ content: '.test-login-menu { display: none }' });
  if (screen) {
    await openScreen(page, screen, screenParams);
  }
  if (isOffline) {
    await waitUntilRendered(page, pendingRequests);
    await setOffline(page, true);
  }
  await steps?.({ ...context, page });
  // A component that is still mounting would miss the change of colour scheme.
  await waitUntilRendered(page, pendingRequests);

  for (const { name, colorScheme, viewport } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilRendered(page, pendingRequests);
    if (isFullHeight) {
      const height = viewport.height + (await page.evaluate(measureScrollOverflow));
      await page.setViewportSize({ ...viewport, height });
      await waitUntilRendered(page, pendingRequests);
    }
    await page.screenshot({ path: `${outputPrefix}.${name}.png` });
  }
}
