import { screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { OnboardingRidesScreen } from './OnboardingRidesScreen';

it('says why the imported rides give no pace', async () => {
  apiServer.respond('getFitnessProfile', { ftpProxySpeedKmh: null, exclusionReasons: ['virtual'] });

  await renderScreen(OnboardingRidesScreen, { profile: { isOnboarded: false } });

  expect(await screen.findByText(/^Virtual rides start left out/)).toBeOnTheScreen();
});
