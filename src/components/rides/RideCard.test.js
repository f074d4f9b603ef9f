import { screen, userEvent } from '@testing-library/react-native';
import { buildRideSummary, UNSCORED_RIDE_FIELDS } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { RideCard } from './RideCard';

async function renderCard(fields, options) {
  const ride = buildRideSummary(fields);
  return { ride, ...(await renderScreen(() => <RideCard ride={ride} />, options)) };
}

it('shows the score, its reason and the pace status', async () => {
  await renderCard();

  expect(screen.getByLabelText('Fit score 94 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Pace within 3%')).toBeOnTheScreen();
  expect(screen.getByText('On your pace')).toBeOnTheScreen();
});

it('gives climbing as the reason when it slows the rider below the band', async () => {
  await renderCard({ fit: { isSlowedByClimbing: true }, paceStatus: 'far_below_band' });

  expect(screen.getByText('Steep route')).toBeOnTheScreen();
});

it('does not call the pace close when the ride is too fast', async () => {
  await renderCard({ fit: { paceDifferencePercent: 15 }, paceStatus: 'far_below_band' });

  expect(screen.getByText('Pace 15% apart')).toBeOnTheScreen();
});

it('gives the route as the reason when only the forecast is close to the band', async () => {
  await renderCard({ fit: { paceDifferencePercent: 34 }, paceStatus: 'in_band' });

  expect(screen.getByText('Paced for this route')).toBeOnTheScreen();
});

it('tells screen readers that a ride is for friends only', async () => {
  await renderCard({ visibility: 'friends' });

  expect(screen.getByLabelText('Friends only · 4 of 8 riders')).toBeOnTheScreen();
});

it('shows no score to a rider without activities', async () => {
  await renderCard(UNSCORED_RIDE_FIELDS);

  expect(screen.queryByLabelText(/Fit score/)).toBeNull();
});

it('converts the totals to imperial units', async () => {
  await renderCard({}, { profile: { units: 'imperial' } });

  expect(screen.getByText('50 mi · 14–16 mph · 2,034 ft')).toBeOnTheScreen();
});

it('leaves unknown climbing out of the totals', async () => {
  await renderCard({ elevationGainM: null });

  expect(screen.getByText('80 km · 22–26 km/h')).toBeOnTheScreen();
});

it("names the ride's time zone when it differs from the phone's", async () => {
  await renderCard({ timeZone: 'America/Los_Angeles' });

  expect(screen.getByText(/Fri 18 Jan.*14:30 PST/)).toBeOnTheScreen();
});

it('opens the ride', async () => {
  const { ride, onNavigate } = await renderCard();

  await userEvent.press(screen.getByText(ride.title));

  expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: ride.id });
});
