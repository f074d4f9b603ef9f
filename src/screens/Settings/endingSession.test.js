import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { getCurrentRoute, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const DRAFT_VALUES = { rideDraft: { title: 'Draft title' } };

async function openScreenWithValues(screenName, accountValues) {
  const { adapters } = await renderApp({ accountValues });
  act(() => navigationRef.navigate(screenName));
  return adapters;
}

async function confirmDeletion() {
  await userEvent.press(await screen.findByText('Delete my account'));
  await userEvent.press(screen.getByText('Delete for good'));
}

describe('signing out', () => {
  it('needs no confirmation when nothing would be lost', async () => {
    await openScreenWithValues('Settings', {});

    await userEvent.press(await screen.findByText('Sign out'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  });

  it.each([
    ["A ride you haven't published", DRAFT_VALUES],
    ["1 activity that hasn't synced", { queuedActivities: [{ id: '1', refusal: {} }] }],
    [
      "2 chat messages that haven't been sent",
      {
        chatDrafts: [{ rideId: '1', text: 'Typed' }],
        chatOutbox: [{ id: '1', rideId: '1', text: 'Refused', refusalMessage: 'Not allowed.' }],
      },
    ],
  ])('first warns of "%s"', async (warning, accountValues) => {
    await openScreenWithValues('Settings', accountValues);

    await userEvent.press(await screen.findByText('Sign out'));

    expect(screen.getByText(warning)).toBeOnTheScreen();
    expect(apiServer.listRequests('deleteSession')).toEqual([]);
  });
});

describe('deleting the account', () => {
  it.each([
    ['succeeds', () => {}],
    [
      'answers 401, as after a lost response',
      () => apiServer.refuse('deleteAccount', { status: 401 }),
    ],
  ])("erases the phone's draft when the request %s", async (_label, seedResponse) => {
    seedResponse();
    const { storage } = await openScreenWithValues('DeleteAccount', DRAFT_VALUES);

    await confirmDeletion();

    await waitFor(async () =>
      expect(await storage.getItem('persist:accountData')).not.toContain('Draft title'),
    );
  });

  it('stays signed in when the request fails', async () => {
    apiServer.refuse('deleteAccount', { status: 500, message: 'Please try again.' });
    await openScreenWithValues('DeleteAccount', {});

    await confirmDeletion();

    await screen.findByText('Please try again.');
    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });
});
