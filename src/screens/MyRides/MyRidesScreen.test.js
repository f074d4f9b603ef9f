import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRideSummary } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { MyRidesScreen } from './MyRidesScreen';

beforeEach(() => {
  const ridesBySection = {
    upcoming: [],
    invited: [buildRideSummary({ participantState: 'invited' })],
    past: [buildRideSummary({ status: 'cancelled' })],
  };
  apiServer.respond('listMyRides', ({ query }) => ({ items: ridesBySection[query.section] }));
});

it('starts with the upcoming rides', async () => {
  await renderScreen(MyRidesScreen);

  expect(await screen.findByText('No rides coming up')).toBeOnTheScreen();
});

it('starts with the section named in its parameters', async () => {
  await renderScreen(MyRidesScreen, { params: { section: 'invited' } });

  expect(await screen.findByRole('button', { name: 'Decline' })).toBeOnTheScreen();
});

it('marks a cancelled ride among the past ones', async () => {
  await renderScreen(MyRidesScreen);

  await userEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
