import { screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { ShareRideButton } from './ShareRideButton';

const SHARE_URL = 'https://ashinami.example/r/token';

async function openSheet(fields) {
  const ride = buildRide(fields);
  const { adapters } = await renderScreen(() => <ShareRideButton ride={ride} />);
  await pressButton('Share ride');
  return { ride, ...adapters };
}

/** Resolves to the last line of the shared text. */
async function shareLink(share) {
  await pressButton(/^Share link/);
  await waitFor(() => expect(share.shareText).toHaveBeenCalled());
  return share.shareText.mock.lastCall[0].message.split('\n').at(-1);
}

describe('the shared link', () => {
  it("is the ride's web page", async () => {
    const { share } = await openSheet({ shareUrl: SHARE_URL });

    expect(await shareLink(share)).toBe(SHARE_URL);
  });

  it('is a new page when the organiser shares a public ride without one', async () => {
    const { ride, share } = await openSheet({ isOrganiser: true, shareUrl: null });
    apiServer.respond('shareRide', { ...ride, shareUrl: SHARE_URL });

    expect(await shareLink(share)).toBe(SHARE_URL);
  });

  it.each([
    ['a friends-only ride', { isOrganiser: true, visibility: 'friends' }],
    ["another rider's ride without a page", { isOrganiser: false, visibility: 'public' }],
  ])('opens only in the app for %s', async (_title, fields) => {
    const { ride, share } = await openSheet({ ...fields, shareUrl: null });

    expect(await shareLink(share)).toBe(`https://ashinami.example/rides/${ride.id}`);
  });
});

it('shares the GPX file', async () => {
  apiServer.respond('exportRideGpx', { fileName: 'ride.gpx' });
  const { share } = await openSheet();

  await pressButton(/^Export GPX/);

  await waitFor(() =>
    expect(share.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'ride.gpx' })),
  );
});

describe('Add to calendar', () => {
  it("opens the calendar's editor with the ride's times, meeting point and link", async () => {
    const { ride, calendar } = await openSheet({ shareUrl: SHARE_URL });

    await pressButton(/^Add to calendar/);

    await waitFor(() =>
      expect(calendar.openEventEditor).toHaveBeenCalledWith({
        title: ride.title,
        location: ride.meetLabel,
        startAt: ride.startAt,
        endAt: ride.expectedEndAt,
        notes: expect.stringContaining(SHARE_URL),
      }),
    );
  });

  it('says when the calendar cannot be opened', async () => {
    const { calendar } = await openSheet();
    calendar.openEventEditor.mockResolvedValue(false);

    await pressButton(/^Add to calendar/);

    expect(await screen.findByText(/couldn't open your calendar/)).toBeOnTheScreen();
  });

  it('is not offered for a cancelled ride', async () => {
    await openSheet({ status: 'cancelled' });

    expect(screen.queryByText('Add to calendar')).toBeNull();
  });
});
