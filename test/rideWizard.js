import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RideWizardScreen } from '../src/screens/RideWizard/RideWizardScreen';
import { apiServer } from './apiServer';
import { buildRide } from './factories/rides';
import { buildRouteDetail } from './factories/routes';
import { waitUntilStored } from './preparePhone';
import { pressButton } from './pressButton';
import { renderScreen } from './renderScreen';

const NEXT_LABELS = [
  'Next: date and time',
  'Next: route',
  'Next: meeting point',
  'Next: pace and group',
  'Next: invite riders',
  'Next: preview',
];

/** Its line starts at 35.6, 139.7. */
export const WIZARD_ROUTE = buildRouteDetail({ name: 'Lake loop' });

function seedWizardOperations() {
  apiServer.respondByDefault('getRoute', WIZARD_ROUTE);
  apiServer.respondByDefault('createRoute', WIZARD_ROUTE);
  apiServer.respondByDefault('previewRouteSource', {
    polyline: WIZARD_ROUTE.polyline,
    distanceKm: 70,
    maxElevationGainM: 8000,
  });
  apiServer.respondByDefault('getLocationLabel', {
    label: 'Near Ōokayama',
    timeZone: 'Asia/Tokyo',
  });
  apiServer.respondByDefault('getRidePaceSuggestion', {
    expectedPace: { speedKmh: 27 },
    paceMinKmh: 25,
    paceMaxKmh: 29,
  });
  apiServer.respondByDefault('previewRide', buildRide());
  apiServer.respondByDefault('createRide', buildRide());
}

/** Opens the wizard on WIZARD_ROUTE, unless `options` has other `params`. */
export function renderWizard(options) {
  seedWizardOperations();
  return renderScreen(RideWizardScreen, { params: { routeId: WIZARD_ROUTE.id }, ...options });
}

/** Kills the app once `storedText` is in its storage, then opens an empty wizard. */
export async function restartWizard({ adapters, profile }, storedText, options) {
  await waitUntilStored(adapters, 'accountData', storedText);
  screen.unmount();
  return renderWizard({ adapters, profile, params: undefined, ...options });
}

/** Presses each Next button from the current step, ending with `lastLabel`. */
export async function advanceThrough(lastLabel) {
  const currentButton = await screen.findByRole('button', { name: /^Next: / });
  const startIndex = NEXT_LABELS.indexOf(currentButton.props.accessibilityLabel);
  for (const label of NEXT_LABELS.slice(startIndex, NEXT_LABELS.indexOf(lastLabel) + 1)) {
    await pressButton(label);
  }
}

export async function pickStartTime(isoTimestamp) {
  await pressButton('Start time');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(isoTimestamp));
}

/** Publishes from the current step, and resolves to the request's body. */
export async function publishDraft() {
  await advanceThrough('Next: preview');
  await pressButton('Publish');
  await waitFor(() => expect(apiServer.listRequests('createRide')).toHaveLength(1));
  return apiServer.listRequests('createRide')[0].body;
}
