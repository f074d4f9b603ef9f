import { screen } from '@testing-library/react-native';
import { buildRouteDetail } from '../../../test/factories/routes';
import { renderScreen } from '../../../test/renderScreen';
import { RideRouteCard } from './RideRouteCard';

const ROUTE = buildRouteDetail({
  cover: 'biwaichi',
  shape: 'loop',
  straightRanges: [],
  advice: { safetyNotes: 'Bring lights.', trainAccess: 'Start at Maibara.' },
});

it.each(['Bring lights.', 'Start at Maibara.'])("shows a curated route's advice %s", async text => {
  await renderScreen(() => <RideRouteCard route={ROUTE} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows a curated route's cover", async () => {
  await renderScreen(() => <RideRouteCard route={ROUTE} />);

  expect(screen.getByTestId('cover-biwaichi')).toBeOnTheScreen();
});
