import { expect, test } from './support/fixtures';
import { publishRide } from './support/rides';
import { getShareUrl, requestDeletionCode, submitForm } from './support/webPages';

test("a ride's shareUrl opens it in the app", async ({ backend, createRider, openApp }) => {
  const ride = await publishRide(await createRider());

  const page = await openApp(await createRider(), { link: getShareUrl(backend, ride) });

  await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
});

test("an invitation link opens the rider's page", async ({ backend, createRider, openApp }) => {
  const inviter = await createRider({ displayName: 'Zephyrine Ito' });

  const page = await openApp(await createRider(), {
    link: `${backend.apiUrl}/riders/${inviter.id}`,
  });

  await expect(page.getByRole('heading', { name: 'Zephyrine Ito' })).toBeVisible();
});

test.describe('in a browser without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test("a ride's page loads from the server alone", async ({ backend, createRider, page }) => {
    const ride = await publishRide(await createRider());
    const origins = new Set();
    page.on('request', request => origins.add(new URL(request.url()).origin));

    await page.goto(getShareUrl(backend, ride));

    await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
    expect([...origins]).toEqual([backend.apiUrl]);
  });

  test('a rider deletes their account', async ({ anonymousClient, backend, createRider, page }) => {
    const { email } = await (await createRider()).get('/v1/me');

    await submitForm(page, await requestDeletionCode({ page, backend, anonymousClient }, email));

    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  });
});
