import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import {
  ACTIVITY_ID,
  buildActivity,
  REFUSED_QUEUE_ENTRY,
} from '../../../test/factories/activities';
import { renderScreen } from '../../../test/renderScreen';
import { ActivitiesScreen } from './ActivitiesScreen';

async function requestDeletion() {
  apiServer.respond('listActivities', { items: [buildActivity()] });
  await renderScreen(ActivitiesScreen);
  fireEvent(await screen.findByText('40.0 km'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('Delete this activity?');
}

it('offers the import when there are no activities', async () => {
  const { onNavigate } = await renderScreen(ActivitiesScreen);

  fireEvent.press(await screen.findByText('Import rides'));

  expect(onNavigate).toHaveBeenCalledWith('Import', undefined);
});

it.each([
  [{ isClimbingKnown: false, elevationGainM: 0 }, 'Climb unknown'],
  [{ vehicleDistanceKm: 14 }, '14.0 km by car or train left out'],
  [{ exclusionReason: 'too_short' }, 'Too short: left out of matching'],
])('labels an activity with %o', async (fields, expectedText) => {
  apiServer.respond('listActivities', { items: [buildActivity(fields)] });

  await renderScreen(ActivitiesScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  apiServer.respond('listActivities', ({ query }) =>
    query.cursor
      ? { items: [buildActivity({ id: crypto.randomUUID(), distanceKm: 12 })], nextCursor: null }
      : { items: [buildActivity()], nextCursor: 'next' },
  );
  await renderScreen(ActivitiesScreen);
  await screen.findByText('40.0 km');

  fireEvent(screen.getByTestId('activity-list'), 'endReached');

  expect(await screen.findByText('12.0 km')).toBeOnTheScreen();
});

it('mounts only the rows near the screen out of 2,000', async () => {
  const items = Array.from({ length: 2000 }, () => buildActivity({ id: crypto.randomUUID() }));
  apiServer.respond('listActivities', { items });
  await renderScreen(ActivitiesScreen);

  const mountedRows = await screen.findAllByText('40.0 km');

  expect(screen.getByTestId('activity-list').props.data).toHaveLength(2000);
  expect(mountedRows.length).toBeLessThan(50);
});

it("deletes an activity through the screen reader's action, after confirmation", async () => {
  await requestDeletion();
  apiServer.respond('listActivities', { items: [] });

  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  expect(apiServer.listRequests('deleteActivity')).toMatchObject([{ params: { id: ACTIVITY_ID } }]);
});

it('drops a deleted activity before the list has been fetched again', async () => {
  await requestDeletion();
  apiServer.stall('listActivities');

  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('shows why a deletion failed', async () => {
  apiServer.refuse('deleteActivity', { status: 429, message: 'Too many attempts.' });
  await requestDeletion();

  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
});

describe('a refused queue entry', () => {
  const accountValues = { queuedActivities: [REFUSED_QUEUE_ENTRY] };

  it("shows the server's reason", async () => {
    await renderScreen(ActivitiesScreen, { accountValues });

    expect(screen.getByText('Too fast for a bicycle.')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await renderScreen(ActivitiesScreen, { accountValues });

    fireEvent.press(screen.getByLabelText('Discard this entry'));
    fireEvent.press(screen.getByText('Discard'));

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  });
});
