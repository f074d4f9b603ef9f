import { dropFirstResponse, getButton } from './support/appControls';
import { createRivals } from './support/battles';
import { createChallenge } from './support/challenges';
import { expect, test } from './support/fixtures';
import { MS_PER_DAY, publishRide } from './support/rides';

test.describe('a stale form', () => {
  test("keeps another curator's changes to a route", async ({ signInDemoRider, openApp }) => {
    const curator = await signInDemoRider('curator', { language: 'en' });
    const { id: routeId } = await curator.post('/v1/admin/curated-routes', {
      isPublished: true,
      difficulty: 1,
      texts: { en: { name: 'Cape road' }, ja: { name: '岬の道' } },
      line: { coordinates: [45.3, 45.4].map(lat => ({ lat, lon: 141.9 })) },
    });
    const path = `/v1/admin/curated-routes/${routeId}`;
    const page = await openApp(curator, { screen: 'AdminRouteForm', params: { routeId } });
    await page.getByLabel('Name', { exact: true }).fill('Cape loop');
    await curator.patch(path, { isPublished: false, texts: { en: { tagline: 'Closed.' } } });

    await getButton(page, 'Save').click();

    await expect(page.getByText('Route saved')).toBeVisible();
    expect(await curator.get(path)).toMatchObject({
      isPublished: false,
      texts: { en: { name: 'Cape loop', tagline: 'Closed.' } },
    });
  });

  test("keeps another curator's target of a challenge", async ({ signInDemoRider, openApp }) => {
    const curator = await signInDemoRider('curator', { language: 'en' });
    const { id: challengeId } = await createChallenge(curator, { title: 'May', month: '2090-05' });
    const path = `/v1/admin/challenges/${challengeId}`;
    const page = await openApp(curator, { screen: 'AdminChallengeForm', params: { challengeId } });
    await page.getByLabel('Title', { exact: true }).fill('May miles');
    await curator.patch(path, { target: 300 });

    await getButton(page, 'Save').click();

    await expect(page.getByText('Challenge saved')).toBeVisible();
    expect(await curator.get(path)).toMatchObject({ title: 'May miles', target: 300 });
  });
});

test.describe('after a lost response', () => {
  test('Retry opens the one battle', async ({ backend, createRider, openApp }) => {
    const { opponent: rider } = await createRivals(
      { backend, createRider },
      { opponentPoints: 112 },
    );
    const page = await openApp(rider, { screen: 'NewBattle' });
    await dropFirstResponse(page, 'createBattle');
    await page.getByRole('textbox', { name: 'Stake' }).fill('70');
    await getButton(page, 'Send invitation').click();

    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'Cancel battle')).toBeVisible();
    expect((await rider.get('/v1/me')).pointsBalance).toBe(42);
  });

  test('Edit ride saves the old time again', async ({ createRider, openApp }) => {
    const organiser = await createRider();
    // 08:00 in Tokyo.
    const startMs = new Date(Date.now() + 6 * MS_PER_DAY).setUTCHours(23, 0, 0, 0);
    const ride = await publishRide(organiser, { startAt: new Date(startMs).toISOString() });
    const page = await openApp(organiser, {
      screen: 'RideWizard',
      params: { editRideId: ride.id },
    });
    async function saveTime(time) {
      for (const name of [/^Date and time/, time, 'Done', 'Save changes']) {
        await getButton(page, name).click();
      }
    }
    await dropFirstResponse(page, 'updateRide');
    await saveTime(/^0?9:00/);
    await expect(page.getByText(/can't reach Ashinami/)).toBeVisible();

    await saveTime(/^0?8:00/);

    await expect(page.getByText('Ride updated')).toBeVisible();
    expect((await organiser.get(`/v1/rides/${ride.id}`)).startAt).toBe(ride.startAt);
  });

  test('a joined ride shows no Retry', async ({ createRider, openApp }) => {
    const { id: rideId } = await publishRide(await createRider());
    const page = await openApp(await createRider(), { screen: 'RideDetail', params: { rideId } });
    await dropFirstResponse(page, 'joinRide');

    await getButton(page, /^Join/).click();

    await expect(page.getByText(/You're going/).filter({ visible: true })).toBeVisible();
    // An assertion that waits would also pass when the toast expires.
    expect(await getButton(page, 'Retry').count()).toBe(0);
  });
});
