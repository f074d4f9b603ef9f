import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRider } from '../../../test/factories/friends';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RiderScreen } from './RiderScreen';

const userId = crypto.randomUUID();

function respondWithRider(fields) {
  apiServer.respond('getRider', buildRider({ userId, memberSince: '2026-12', ...fields }));
}

async function renderRider(fields) {
  respondWithRider(fields);
  const rendering = await renderScreen(RiderScreen, { params: { userId } });
  await screen.findByText('Mika');
  return rendering;
}

it('starts a battle with a friend', async () => {
  const { onNavigate } = await renderRider({ relationship: 'friends' });

  await pressButton('Start a battle');

  expect(onNavigate).toHaveBeenCalledWith('NewBattle', { opponentId: userId });
});

it('disables Add friend after a decline', async () => {
  await renderRider({ relationship: 'request_declined', friendshipId: null });

  expect(screen.getByRole('button', { name: 'Add friend' })).toBeDisabled();
});

it("compares the rider's pace range with the viewer's", async () => {
  await renderRider({
    paceRange: { minKmh: 27, maxKmh: 30 },
    viewerPaceRange: { minKmh: 24, maxKmh: 27 },
  });

  expect(screen.getByText('They usually ride faster than you')).toBeOnTheScreen();
});

it("offers no action on the viewer's own page", async () => {
  await renderRider({ isViewer: true });

  expect(screen.queryByRole('button', { name: /friend|More options/ })).toBeNull();
});

it('leaves the page after a confirmed block', async () => {
  await renderRider();

  await pressButton('More options');
  await pressButton('Block rider');
  await pressButton('Block');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(apiServer.listRequests('blockRider')[0].params).toEqual({ id: userId });
});

it.each([
  [0.9, '90%'],
  [null, 'Points earned'],
])('with an asAdvertisedShare of %s, shows "%s"', async (asAdvertisedShare, expectedText) => {
  await renderRider({ organiserRecord: { ledRideCount: 31, asAdvertisedShare } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the month in which the rider joined', async () => {
  await renderRider({ memberSince: '2026-03' });

  expect(screen.getByText('since March 2026')).toBeOnTheScreen();
});

it('removes a friend from the menu', async () => {
  await renderRider({ relationship: 'friends' });

  await pressButton('More options');
  await pressButton('Remove friend');
  await pressButton('Remove');

  expect(await screen.findByText('Mika is no longer a friend')).toBeOnTheScreen();
});

it('blocks a rider whose page is unavailable', async () => {
  apiServer.refuse('getRider', { status: 404 });
  await renderScreen(RiderScreen, { params: { userId } });

  await pressButton('More options');
  await pressButton('Block rider');
  await pressButton('Block');

  await screen.findByText('Rider blocked');
  expect(apiServer.listRequests('blockRider')[0].params).toEqual({ id: userId });
});

describe('"Block and report"', () => {
  async function submitReportAndBlock() {
    await renderRider();
    await pressButton('More options');
    await pressButton('Block rider');
    await pressButton('Block and report');
    await pressButton('Harassment');
    await pressButton('Send and block');
  }

  it('sends both writes', async () => {
    await submitReportAndBlock();

    await screen.findByText('Mika is blocked');
    expect(apiServer.listRequests('createReport')).toHaveLength(1);
  });

  it('offers the block again when only the report succeeded', async () => {
    apiServer.refuse('blockRider', { status: 429, message: 'Too many attempts.' });

    await submitReportAndBlock();

    await screen.findByText('Too many attempts.');
    expect(screen.getByRole('button', { name: 'Block' })).toBeEnabled();
  });
});

describe('a report', () => {
  async function startReport() {
    await renderRider({ introduction: 'Coast roads' });
    await pressButton('More options');
    await pressButton('Report rider');
    await userEvent.type(screen.getByLabelText('Details (optional)'), 'Rude');
  }

  it('needs a reason', async () => {
    await startReport();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('is sent with its reason and comment', async () => {
    await startReport();

    await pressButton('Harassment');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(apiServer.listRequests('createReport')[0].body).toEqual({
      subjectType: 'rider',
      subjectId: userId,
      reason: 'harassment',
      comment: 'Rude',
    });
  });

  it('can be about the introduction', async () => {
    await startReport();

    await pressButton('Introduction');
    await pressButton('Offensive');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(apiServer.listRequests('createReport')[0].body.subjectType).toBe('introduction');
  });

  it('keeps its comment when the sheet is closed', async () => {
    await startReport();

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Details (optional)')).toBeNull());
    await pressButton('More options');
    await pressButton('Report rider');

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Rude');
  });
});

describe('after a lost response', () => {
  it('offers no Retry once the page shows the friend request as sent', async () => {
    await renderRider({ relationship: 'none', friendshipId: null });
    apiServer.disconnect('requestFriendship');
    respondWithRider({ relationship: 'request_sent' });

    await pressButton('Add friend');

    await screen.findByText('Cancel request');
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('can repeat the removal of a friend', async () => {
    await renderRider({ relationship: 'friends', friendshipId: crypto.randomUUID() });
    apiServer.disconnect('removeFriend');
    respondWithRider({ relationship: 'none', friendshipId: null });
    for (const name of ['More options', 'Remove friend', 'Remove']) {
      await pressButton(name);
    }
    await screen.findByText('Add friend');

    await pressButton('Remove');

    await waitFor(() => expect(apiServer.listRequests('removeFriend')).toHaveLength(2));
    const [first, second] = apiServer.listRequests('removeFriend');
    expect(second.params).toEqual(first.params);
  });
});
