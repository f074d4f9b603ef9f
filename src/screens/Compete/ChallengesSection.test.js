import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildChallenge, buildRouteChallenge } from '../../../test/factories/challenges';
import { renderScreen } from '../../../test/renderScreen';
import { CompeteScreen } from './CompeteScreen';

function renderChallenges(items, { profile, ...listFields } = {}) {
  apiServer.respond('listChallenges', { items, month: '2025-01', daysLeft: 17, ...listFields });
  return renderScreen(CompeteScreen, { profile });
}

it('shows the goal, progress, remainder and points of a rally', async () => {
  await renderChallenges([buildChallenge({ metric: 'elevation', target: 3776, value: 2340 })]);

  expect(await screen.findByText('Gain 3,776 m this month')).toBeOnTheScreen();
  expect(screen.getByText('2,340 of 3,776 m')).toBeOnTheScreen();
  expect(screen.getByText('1,436 m to go')).toBeOnTheScreen();
  expect(screen.getByText('50 pts')).toBeOnTheScreen();
});

it.each([
  ['metric', '199.9 of 200 km', '0.1 km to go'],
  ['imperial', '124.2 of 124.3 mi', '0.1 mi to go'],
])('does not show 199.99 of 200 km as finished in %s units', async (units, progress, remainder) => {
  await renderChallenges([buildChallenge({ value: 199.99 })], { profile: { units } });

  expect(await screen.findByText(progress)).toBeOnTheScreen();
  expect(screen.getByText(remainder)).toBeOnTheScreen();
});

it('shows a remainder in miles that adds up to the target', async () => {
  await renderChallenges([buildChallenge({ value: 191.8 })], { profile: { units: 'imperial' } });

  expect(await screen.findByText('119.1 of 124.3 mi')).toBeOnTheScreen();
  expect(screen.getByText('5.2 mi to go')).toBeOnTheScreen();
});

it('does not show a completed challenge as short of its target in miles', async () => {
  const challenge = buildChallenge({ value: 200, completedAt: '2025-01-11T03:00:00Z' });
  await renderChallenges([challenge], { profile: { units: 'imperial' } });

  expect(await screen.findByText('124.3 of 124.3 mi')).toBeOnTheScreen();
  expect(screen.getByText('Completed 11 Jan 2025')).toBeOnTheScreen();
});

it('shows the remaining 80 km of a completed rally whose other ride was deleted', async () => {
  await renderChallenges([buildChallenge({ value: 80, completedAt: '2025-01-11T03:00:00Z' })]);

  expect(await screen.findByText('80 of 200 km')).toBeOnTheScreen();
  expect(screen.getByText('Completed 11 Jan 2025')).toBeOnTheScreen();
});

it('shows 4,499 s of 1.25 hours in hours and minutes, as unfinished', async () => {
  await renderChallenges([buildChallenge({ metric: 'time', target: 4500, value: 4499 })]);

  expect(await screen.findByText('1 h 14 min of 1 h 15 min')).toBeOnTheScreen();
  expect(screen.getByText('1 min to go')).toBeOnTheScreen();
});

it("lists last month's unfinished challenges while late rides count", async () => {
  const lateEntry = { month: '2024-12', closesAt: '2025-01-07T15:00:00Z' };
  const previousChallenges = [
    { title: 'Rally unfinished', value: 120 },
    { title: 'Rally untouched', value: 0 },
    { title: 'Rally earned', value: 200, completedAt: '2024-12-20T03:00:00Z' },
  ].map(fields => buildChallenge({ month: '2024-12', ...fields }));
  apiServer.respond('listChallenges', ({ query }) => ({
    items: query.period === 'previous' ? previousChallenges : [],
    month: '2025-01',
    lateEntry,
  }));

  await renderScreen(CompeteScreen);

  expect(await screen.findByText(/^Rally /)).toHaveTextContent('Rally unfinished');
});

it('rounds route coverage down', async () => {
  await renderChallenges([buildRouteChallenge({ value: 89.9 })]);

  fireEvent.press(screen.getByText('Routes'));

  expect(await screen.findByText('89% covered')).toBeOnTheScreen();
});

it('opens on the sprints in a month without rallies', async () => {
  await renderChallenges([buildChallenge({ kind: 'sprint', title: 'Century' })]);

  expect(await screen.findByText('Century')).toBeOnTheScreen();
});

it('lists only the selected kind', async () => {
  await renderChallenges([buildChallenge(), buildChallenge({ kind: 'sprint', title: 'Century' })]);

  fireEvent.press(screen.getByText('Sprints'));

  expect(await screen.findByText('Century')).toBeOnTheScreen();
  expect(screen.queryByText('New Year 200')).toBeNull();
});

it.each([
  [17, /17 days left/],
  [0, /Last day/],
])('describes daysLeft %d as %s', async (daysLeft, expectedText) => {
  await renderChallenges([buildChallenge()], { daysLeft });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("names the last day on which the previous month's rides count", async () => {
  await renderChallenges([], { lateEntry: { month: '2024-12', closesAt: '2025-01-07T15:00:00Z' } });

  expect(await screen.findByText(/December 2024 still count .* by 7 Jan 2025/)).toBeOnTheScreen();
});

it('explains that route challenges are unavailable outside Japan', async () => {
  await renderChallenges([], { profile: { hasCuratedRoutes: false } });

  fireEvent.press(screen.getByText('Routes'));

  expect(await screen.findByText('Not available in your region')).toBeOnTheScreen();
});
