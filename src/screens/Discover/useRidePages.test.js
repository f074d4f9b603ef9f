import { screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRideSummary } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { DiscoverScreen } from './DiscoverScreen';

const PROFILE = { travelRadiusKm: 25 };

/** Each of `pages` lists the titles of its rides. */
function respondWithPages(pages) {
  apiServer.respond('listRides', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return {
      items: pages[index].map(title => buildRideSummary({ title })),
      nextCursor: index + 1 < pages.length ? String(index + 1) : null,
      nearestRideDistanceKm: 80,
    };
  });
}

it.each([
  ['empty pages', [[], [], ['Last ride']]],
  ['a short page', [['First ride'], ['Last ride']]],
])('shows a ride that follows %s without scrolling', async (_description, pages) => {
  respondWithPages(pages);

  await renderScreen(DiscoverScreen);

  expect(await screen.findByText('Last ride')).toBeOnTheScreen();
});

it('shows no empty state while further pages remain', async () => {
  respondWithPages(Array(1000).fill([]));
  await renderScreen(DiscoverScreen, { profile: PROFILE });

  await waitFor(() => expect(apiServer.listRequests('listRides').length).toBeGreaterThan(2));

  expect(screen.queryByText('No rides within 25 km')).toBeNull();
});

it('shows the empty state after the last of several empty pages', async () => {
  respondWithPages([[], []]);

  await renderScreen(DiscoverScreen, { profile: PROFILE });

  expect(await screen.findByText('No rides within 25 km')).toBeOnTheScreen();
});
