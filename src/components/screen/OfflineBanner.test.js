import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { QueryContent } from '../states/QueryContent';
import { TabScreen } from './TabScreen';

const HOUR_MS = 3_600_000;
const QUERIES = [3, 1].map(ageHours => ({
  currentData: {},
  updatedAt: Date.now() - ageHours * HOUR_MS,
}));

function CachedScreen() {
  return (
    <TabScreen title="Rides">
      {QUERIES.map(query => (
        <QueryContent key={query.updatedAt} query={query}>
          {() => null}
        </QueryContent>
      ))}
    </TabScreen>
  );
}

it('is absent while online', async () => {
  await renderScreen(CachedScreen);

  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

it("states the age of the screen's oldest data while offline", async () => {
  const { adapters } = await renderScreen(CachedScreen);

  act(() => adapters.networkStatus.emit(false));

  expect(await screen.findByText('No connection · updated 3 hours ago')).toBeVisible();
});
