import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { BRING_ITEMS, RIDE_TAGS } from '../../src/domain/rideLabels.js';
import { STOP_KINDS } from '../../src/domain/rideStops.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';
import { extractPageText, getPage } from '../support/webPages.js';

const STOP = { kind: 'food', name: 'Tuna bowls', distanceKm: 25, durationMinutes: 30 };

setUpTestServer();

async function readPageText(url, headers) {
  return extractPageText(await getPage(url, headers));
}

async function readOpenGraph(url) {
  const { text } = await getPage(url);
  const tags = [...text.matchAll(/property="og:([\w:]+)" content="(.*?)"/g)];
  return Object.fromEntries(tags.map(([, name, content]) => [name, content]));
}

describe('the page of an open ride', () => {
  it('shows the date, the organiser and the seats left', async () => {
    const organiser = await createRider({ displayName: 'Kenji Mori' });
    const ride = await createRide({ organiser, capacity: 5, participants: [await createRider()] });

    expect(await readPageText(ride.shareUrl)).toMatch(
      /Sat,? 16 Jan led by Kenji Mori 3 places left/,
    );
  });

  it.each([
    ['metric', 'Distance, km 50 Pace, km/h 23–27 Climb, m 600'],
    ['imperial', 'Distance, mi 31.1 Pace, mph 14–17 Climb, ft 1,969'],
  ])('shows the figures of an organiser with %s units', async (units, expectedText) => {
    const ride = await createRide({ organiser: await createRider({ units }), elevationGainM: 600 });

    expect(await readPageText(ride.shareUrl)).toContain(expectedText);
  });

  it("shows the timeline in the ride's time zone", async () => {
    const ride = await createRide({ stops: [STOP] });

    expect(await readPageText(ride.shareUrl)).toContain(
      ' 6:50 Meet at Tokyo Station Roll out at 7:00 8:05 Tuna bowls 25 km · 30 min 9:40',
    );
  });

  it('marks a weekly ride', async () => {
    const ride = await createRide({ isWeekly: true });

    expect(await readPageText(ride.shareUrl)).toContain('Weekly');
  });

  it('has a label and an icon for every tag, stop kind and item to bring', async () => {
    const stops = STOP_KINDS.map(kind => ({ ...STOP, kind }));
    const ride = await createRide({ stops, tags: RIDE_TAGS, bring: BRING_ITEMS });

    const { text } = await getPage(ride.shareUrl);

    expect(text).toContain('Beginners welcome');
    expect(text).not.toMatch(/undefined|pages\.ride/);
  });

  it('links to the ride in the app, and to both stores', async () => {
    const ride = await createRide();

    const { text } = await getPage(ride.shareUrl);

    expect(text.match(/(?<=href=")\w+:[^"]+/g)).toEqual([
      'https://example.com/app-store',
      'https://example.com/google-play',
      `ashinami://rides/${ride.id}`,
    ]);
  });

  it("escapes the organiser's text", async () => {
    const markup = '"><script>x</script>';
    const ride = await createRide({
      organiser: await createRider({ displayName: markup }),
      title: markup,
      description: markup,
      meetLabel: markup,
      stops: [{ ...STOP, name: markup }],
    });

    const { text } = await getPage(ride.shareUrl);

    expect(text).toContain('&quot;&gt;&lt;script&gt;');
    expect(text).not.toContain('<script');
  });
});

describe('the language', () => {
  it.each([
    ['Accept-Language', '', { 'Accept-Language': 'ja-JP' }],
    ['the lang parameter', '?lang=ja', { 'Accept-Language': 'en-GB' }],
  ])('follows %s', async (_title, queryString, headers) => {
    const ride = await createRide();

    expect(await readPageText(ride.shareUrl + queryString, headers)).toContain('残り9枠');
  });

  it("is the organiser's by default", async () => {
    const ride = await createRide({ organiser: await createRider({ language: 'ja' }) });

    expect(await readPageText(ride.shareUrl)).toContain('残り9枠');
  });
});

describe('Open Graph', () => {
  it('gives the title, the address and a summary', async () => {
    const ride = await createRide();

    expect(await readOpenGraph(ride.shareUrl)).toMatchObject({
      title: 'Saturday spin',
      url: ride.shareUrl,
      description: expect.stringContaining('16 Jan 7:00 · Tokyo Station · 50 km · 23–27 km/h'),
    });
  });

  it('gives a PNG of 1200 by 630 pixels', async () => {
    const { image: imageUrl } = await readOpenGraph((await createRide()).shareUrl);

    const { body } = await getPage(imageUrl);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
  });
});

describe('a ride that cannot be joined', () => {
  it('is shown as full', async () => {
    const ride = await createRide({ capacity: 2, participants: [await createRider()] });

    expect(await readPageText(ride.shareUrl)).toContain(' Full ');
  });

  it('is shown as cancelled, without its plan or the reason', async () => {
    const ride = await createRide();
    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, { reason: 'Mika is ill' });

    const text = await readPageText(ride.shareUrl);

    expect(text).toContain('This ride was cancelled');
    expect(text).not.toMatch(/Tokyo Station|Mika/);
  });

  it.each([
    [44, 'Under way'],
    [46, 'This ride has finished'],
  ])('after %d hours is shown as "%s"', async (hours, expectedText) => {
    const ride = await createRide();

    advanceTime({ hours });

    expect(await readPageText(ride.shareUrl)).toContain(expectedText);
  });
});
