import { screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { FitnessScreen } from './FitnessScreen';

function renderFitness(fields) {
  apiServer.respond('getFitnessProfile', {
    ftpProxySpeedKmh: 25,
    speedBeforeBreakKmh: null,
    typicalDistanceKm: 60,
    typicalElevationM: 400,
    preferredDays: [3, 6],
    preferredStartHour: 7,
    paceRange: { minKmh: 24, maxKmh: 27 },
    weeklyDistances: [
      { startDate: '2026-04-20', distanceKm: 0 },
      { startDate: '2026-04-27', distanceKm: 150 },
    ],
    ...fields,
  });
  return renderScreen(FitnessScreen);
}

it('asks for rides while there is no pace', async () => {
  await renderFitness({ ftpProxySpeedKmh: null });

  expect(await screen.findByText('Find your pace')).toBeOnTheScreen();
});

it('tells a rider back from a break that their pace was eased, and why', async () => {
  await renderFitness({ ftpProxySpeedKmh: 17, speedBeforeBreakKmh: 20 });

  expect(
    await screen.findByText(/in 28 days, so we match you at 17.0.* instead of 20.0/),
  ).toBeOnTheScreen();
});

it('counts weeks without a ride in the weekly average', async () => {
  await renderFitness();

  expect(await screen.findByText('75 km')).toBeOnTheScreen();
});

it('names the usual days for screen readers', async () => {
  await renderFitness();

  expect(await screen.findByLabelText('Wednesday, Saturday')).toBeOnTheScreen();
});
