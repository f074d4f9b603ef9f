import { screen, userEvent } from '@testing-library/react-native';
import { buildRideSummary, UNSCORED_RIDE_FIELDS } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { RideCard } from './RideCard';

async function renderCard(fields, options) {
  const ride = buildRideSummary(fields);
  return { ride, ...(await renderScreen(() => <RideCard ride={ride} />, options)) };
}

it('shows the score, the verdict and its reason', async () => {
  await renderCard();

  expect(screen.getByLabelText('Fit score 94 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Pace within 3%')).toBeOnTheScreen();
  expect(screen.getByText('On your pace')).toBeOnTheScreen();
});

it.each([
  ['expected_speed', 25.2, "You'd ride this at 25 km/h"],
  ['expected_speed', 26.2, "You'd ride this at 26.2 km/h"],
  ['faster_than_rider', 3.4, '3 km/h faster than you'],
  ['faster_than_rider', 0.4, '0.4 km/h faster than you'],
  ['slowed_by_climbing', 16.8, 'The climbs slow you to 17 km/h'],
  ['over_longest_distance', 28, '28 km over your longest'],
  ['over_typical_distance', 28, '28 km over your usual ride'],
  ['over_most_climbing', 450, '450 m over your hilliest'],
  ['over_typical_climbing', 450, '450 m more climbing than usual'],
])('shows the reason %s of %f as "%s"', async (kind, value, expectedText) => {
  await renderCard({ verdictReason: { kind, value } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('converts the reason to imperial units', async () => {
  const verdictReason = { kind: 'over_longest_distance', value: 32 };
  await renderCard({ verdictReason }, { profile: { units: 'imperial' } });

  expect(screen.getByText('20 mi over your longest')).toBeOnTheScreen();
});

it('says how far away the ride starts', async () => {
  await renderCard({ distanceFromRiderKm: 271.3 });

  expect(screen.getByText('271 km away')).toBeOnTheScreen();
});

it('names the joined ride that it clashes with', async () => {
  await renderCard({ clash: { title: 'Lake loop' } });

  expect(screen.getByText('Clashes with Lake loop')).toBeOnTheScreen();
});

it('marks a full ride', async () => {
  await renderCard({ status: 'full' });

  expect(screen.getByText('Full')).toBeOnTheScreen();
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
