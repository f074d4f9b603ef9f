import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

const EXPECTED_QUERY = {
  sort: 'beginners',
  minDistanceKm: '50',
  maxDistanceKm: '100',
  maxPaceKmh: '20',
};

async function answerQuestions() {
  await pressButton(/^Find a first ride/);
  await userEvent.press(screen.getByRole('radio', { name: /^Half a day/ }));
  await pressButton('Show rides');
}

function listSearchQueries() {
  return apiServer.listRequests('listRides').map(request => request.query);
}

it('opens Discover with the answers given on the empty Home', async () => {
  apiServer.respond('getHome', { recommendations: { emptyReason: 'no_activities' } });
  await renderApp();

  await answerQuestions();

  await waitFor(() => expect(listSearchQueries()).toEqual([EXPECTED_QUERY]));
});

it('opens Discover with the answers given during onboarding', async () => {
  const { profile } = await renderApp({ profile: { isOnboarded: false } });
  apiServer.respond('updateProfile', () => {
    apiServer.respond('getProfile', { ...profile, isOnboarded: true });
    return { ...profile, isOnboarded: true };
  });
  act(() => navigationRef.navigate('OnboardingRides'));

  await answerQuestions();

  await waitFor(() => expect(listSearchQueries().at(-1)).toEqual(EXPECTED_QUERY));
});
