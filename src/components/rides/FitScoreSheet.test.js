import { screen } from '@testing-library/react-native';
import { buildRideSummary } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { FitScoreSheet } from './FitScoreSheet';

function renderSheet(fields) {
  const ride = buildRideSummary(fields);
  return renderScreen(() => <FitScoreSheet ride={ride} onClose={jest.fn()} />);
}

it("explains a good match's low score", async () => {
  await renderSheet({ verdict: 'good_match', fitScore: 0, fit: { isLowScore: true } });

  expect(screen.getByText('A low score, but you can hold this pace')).toBeOnTheScreen();
});

it('does not excuse the low score of a ride that is too hard', async () => {
  await renderSheet({ verdict: 'too_hard', fitScore: 0, fit: { isLowScore: true } });

  expect(screen.queryByText(/^A low score/)).toBeNull();
});

it("compares the forecast with the group's pace", async () => {
  await renderSheet();

  expect(screen.getByText(/average 24.2 km\/h .* rides at 22–26 km\/h/)).toBeOnTheScreen();
});

it('compares with the usual ride after a break', async () => {
  await renderSheet({
    recentRides: { maxDistanceKm: 42, isDistanceWellBeyond: true, isTypical: true },
  });

  expect(
    screen.getByText('Well beyond your usual ride before your break, 42 km.'),
  ).toBeOnTheScreen();
});
