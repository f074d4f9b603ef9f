import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { apiServer } from '../../test/apiServer';
import { buildNotification, CHAT_RIDE_ID } from '../../test/factories/messaging';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { FAKE_PUSH_TOKEN } from '../../test/fakes/createFakePushGateway';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

const CHAT_SUBJECT = { subjectType: 'chat', subjectId: CHAT_RIDE_ID };

async function renderAppWithPermission(status) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermissionStatus.mockResolvedValue(status);
  AppState.addEventListener.mockClear();
  apiServer.respond('getUnreadCounts', { total: 1 });
  const { profile } = await renderApp({ adapters });
  await screen.findByLabelText(/^Inbox.*1/);
  return { adapters, profile };
}

function emitPush({ pushGateway }, notification) {
  return act(async () =>
    pushGateway.emitMessage({ type: 'notification', ...buildNotification(notification) }),
  );
}

function returnToForeground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

describe('push', () => {
  it("saves the gateway's token in the profile", async () => {
    await renderApp({ profile: { pushToken: 'other-device' } });

    await waitFor(() =>
      expect(apiServer.listRequests('updateProfile')).toMatchObject([
        { body: { pushToken: FAKE_PUSH_TOKEN } },
      ]),
    );
  });

  it('displays a notification with its subject', async () => {
    const { adapters } = await renderAppWithPermission('granted');

    await emitPush(adapters, { ...CHAT_SUBJECT, body: 'Kenji: Meet at 7' });

    expect(adapters.notifications.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: 'Kenji: Meet at 7', data: CHAT_SUBJECT }),
    );
  });

  it('only updates the tab badge when permission is denied', async () => {
    const { adapters } = await renderAppWithPermission('denied');
    apiServer.respond('getUnreadCounts', { total: 3, tabs: { compete: 3 } });

    await emitPush(adapters, { subjectType: 'battle' });

    expect(await screen.findByLabelText(/^Compete.*3/)).toBeOnTheScreen();
    expect(adapters.notifications.displayNotification).not.toHaveBeenCalled();
  });

  it("shows the rider's new name after a curator has reset it", async () => {
    const { adapters, profile } = await renderAppWithPermission('granted');
    act(() => navigationRef.navigate('Tabs', { screen: 'You' }));
    await screen.findByText(profile.displayName);
    apiServer.respond('getProfile', { ...profile, displayName: 'Rider 4821' });

    await emitPush(adapters, { subjectType: 'rider', subjectId: profile.id });

    expect(await screen.findByText('Rider 4821')).toBeOnTheScreen();
  });

  it('opens the subject of a pressed notification', async () => {
    apiServer.stall('getChat');
    const { adapters } = await renderAppWithPermission('granted');

    act(() => adapters.notifications.emitPress(CHAT_SUBJECT));

    expect(getCurrentRoute()).toMatchObject({ name: 'RideChat', params: { rideId: CHAT_RIDE_ID } });
  });

  it('displays nothing for the chat that is on screen', async () => {
    apiServer.stall('getChat');
    const { adapters } = await renderAppWithPermission('granted');
    act(() => adapters.notifications.emitPress(CHAT_SUBJECT));

    await emitPush(adapters, CHAT_SUBJECT);

    expect(adapters.notifications.displayNotification).not.toHaveBeenCalled();
  });
});

describe('opening a subject', () => {
  const BATTLE_SUBJECT = { subjectType: 'battle', subjectId: crypto.randomUUID() };

  function openBattle() {
    act(() => navigationRef.navigate('BattleDetail', { battleId: BATTLE_SUBJECT.subjectId }));
  }

  function expectMarkedSubjects(expectedSubjects) {
    return waitFor(() =>
      expect(apiServer.listRequests('markNotificationsRead').map(({ body }) => body)).toEqual(
        expectedSubjects,
      ),
    );
  }

  beforeEach(() => {
    apiServer.stall('getBattle');
    apiServer.stall('getChat');
  });

  it.each([
    ['challenges', 'challenge'],
    ['battles', 'battle'],
  ])('marks the notifications of all %s as read on their list', async (section, subjectType) => {
    await renderAppWithPermission('granted');

    act(() => navigationRef.navigate('Compete', { section }));

    await expectMarkedSubjects([{ subjectType }]);
  });

  it('marks its notifications as read', async () => {
    await renderAppWithPermission('granted');

    openBattle();

    await expectMarkedSubjects([BATTLE_SUBJECT]);
  });

  it("leaves a chat's notifications to its read marker", async () => {
    await renderAppWithPermission('granted');

    act(() => navigationRef.navigate('RideChat', { rideId: CHAT_RIDE_ID }));
    openBattle();

    await expectMarkedSubjects([BATTLE_SUBJECT]);
  });
});

describe('ride reminders', () => {
  const REMINDER = { id: 'first', fireAt: '2099-01-15T11:00:00.000Z' };

  function expectReminders({ notifications }, reminders) {
    const expected = reminders.map(({ id, fireAt }) => ({ id, fireAt: new Date(fireAt) }));
    return waitFor(() => expect(notifications.listScheduledReminders()).toEqual(expected));
  }

  async function renderAppWithReminder() {
    apiServer.respond('listRideReminders', { items: [REMINDER] });
    const { adapters } = await renderAppWithPermission('granted');
    await expectReminders(adapters, [REMINDER]);
    return adapters;
  }

  it("are replaced by the server's list on returning to the foreground", async () => {
    const adapters = await renderAppWithReminder();
    const otherReminder = { id: 'second', fireAt: '2099-02-01T11:00:00.000Z' };
    apiServer.respond('listRideReminders', { items: [otherReminder] });

    returnToForeground();

    await expectReminders(adapters, [otherReminder]);
  });

  it('are cleared when the session ends', async () => {
    const adapters = await renderAppWithReminder();
    apiServer.refuse('listRideReminders', { status: 401, message: 'Please sign in again.' });

    returnToForeground();

    await expectReminders(adapters, []);
  });

  it('stay when the app is unmounted while signed in', async () => {
    const adapters = await renderAppWithReminder();

    await act(async () => screen.unmount());

    expect(adapters.notifications.cancelReminder).not.toHaveBeenCalled();
  });
});
