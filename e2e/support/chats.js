import { publishRide } from './rides';

/** Publishes a ride that only its riders can see. Resolves to the parameters of RideChat. */
export async function createJoinedRide(organiser, participants, title = 'Coast road to Misaki') {
  const { id: rideId } = await publishRide(organiser, {
    title,
    meetLabel: 'Zushi Station',
    visibility: 'friends',
    inviteeIds: participants.map(rider => rider.id),
  });
  for (const rider of participants) {
    await rider.post(`/v1/rides/${rideId}/join`);
    await rider.post('/v1/notifications/read', {});
  }
  return { rideId };
}
