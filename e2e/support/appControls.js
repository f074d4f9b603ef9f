import { getOperation, matchOperation } from '../../test/standIn/contract';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens a screen of the current stack by name, as `navigation.navigate` does. */
export async function openScreen(page, name, params) {
  await page.evaluate(
    route => {
      const { routeNames } = window.navigationRef.getRootState();
      if (routeNames.includes(route.screen)) {
        window.navigationRef.navigate(route.screen, route.params);
      } else {
        window.navigationRef.navigate('Tabs', route, { pop: true });
      }
    },
    { screen: name, params },
  );
  await page.waitForFunction(
    screenName => window.navigationRef.getCurrentRoute().name === screenName,
    name,
  );
}

export async function waitForApp(page) {
  await page.waitForFunction(() => window.navigationRef?.isReady());
}

export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** Waits until the app has persisted `text`, so that it survives `restartApp`. */
export function waitUntilStored(page, text) {
  return page.waitForFunction(
    expected => Object.values(localStorage).some(value => value.includes(expected)),
    text,
  );
}

async function forwardAppFile(route) {
  try {
    await route.fulfill({ response: await route.fetch() });
  } catch {
    // A font can still be loading when its test ends, and the error would fail the next test.
  }
}

/** Airplane mode. The app's own files stay available, as on a phone, so `restartApp` works. */
export async function setOffline(page, isOffline) {
  const appFiles = `${new URL(page.url()).origin}/{,configuration.json,preview.css,dev/**,fonts/**}`;
  if (isOffline) {
    // Chromium treats a fulfilled page as a public site, which needs this to reach a loopback API.
    await page.context().grantPermissions(['local-network-access']);
    await page.route(appFiles, forwardAppFile);
  } else {
    await page.unroute(appFiles);
  }
  await page.context().setOffline(isOffline);
}

/** Handles the page's requests to one API operation with a Playwright route handler. */
export async function interceptOperation(page, operationId, handleRoute) {
  const operation = getOperation(operationId);
  await page.route(
    url => matchOperation(operation.method, url.pathname) === operation,
    route =>
      route.request().method() === operation.method ? handleRoute(route) : route.fallback(),
  );
}

/** The server handles every request, but the first response is lost. Returns a request counter. */
export async function dropFirstResponse(page, operationId) {
  let requestCount = 0;
  await interceptOperation(page, operationId, async route => {
    const response = await route.fetch();
    requestCount += 1;
    await (requestCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  return () => requestCount;
}
