import { screen } from '@testing-library/react-native';
import { RideDetailScreen } from '../src/screens/RideDetail/RideDetailScreen';
import { apiServer } from './apiServer';
import { buildRide } from './factories/rides';
import { renderScreen } from './renderScreen';

export async function renderRide(fields) {
  const ride = buildRide(fields);
  apiServer.respond('getRide', ride);
  const result = await renderScreen(RideDetailScreen, { params: { rideId: ride.id } });
  await screen.findByText(ride.title);
  return { ...result, ride };
}

export function respondWithChangedRide(operationId, ride) {
  apiServer.respond(operationId, ride);
  apiServer.respond('getRide', ride);
}
