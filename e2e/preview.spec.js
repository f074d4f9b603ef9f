import { restartApp, setOffline } from './support/appControls';
import { expect, test } from './support/fixtures';

test('a test login opens the signed-in app', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByText('Test logins').click();
  await page.getByRole('button', { name: 'Rides every week' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a desktop window shows the app at phone width', async ({ backend, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto(backend.previewUrl);

  await expect(page.frameLocator('iframe').locator('#root')).toHaveCSS('width', '390px');
});

test('the session survives a restart without a network', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { screen: 'You' });
  await setOffline(page, true);
  await expect(page.getByText('No connection').first()).toBeAttached();

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('No connection').first()).toBeVisible();
});
