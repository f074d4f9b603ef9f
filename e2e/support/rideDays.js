import { addMatchingActivity, MS_PER_DAY, publishRide } from './rides';

/** Resolves to `{organiser, rider, ride}`. The rider has joined, and rides at 25 km/h. */
export async function createJoinedRide(createRider, rideFields) {
  const organiser = await createRider({ displayName: 'Kenji' });
  const rider = await createRider({ displayName: 'Mika' });
  await addMatchingActivity(rider, { startedAt: new Date(Date.now() - 3 * MS_PER_DAY) });
  const ride = await publishRide(organiser, {
    title: 'North and back',
    elevationGainM: 120,
    visibility: 'friends',
    inviteeIds: [rider.id],
    ...rideFields,
  });
  await rider.post(`/v1/rides/${ride.id}/join`);
  return { organiser, rider, ride };
}

/** `createJoinedRide`, for a ride that started 12 hours ago. The API takes no past start. */
export async function createFinishedRide({ backend, createRider }) {
  const { organiser, rider, ride } = await createJoinedRide(createRider);
  const startAt = new Date(Date.now() - MS_PER_DAY / 2);
  await backend.queryRows('UPDATE rides SET start_at = $1 WHERE id = $2', [startAt, ride.id]);
  await backend.queryRows('UPDATE activities SET created_at = ended_at WHERE owner_id = $1', [
    rider.id,
  ]);
  return { organiser, rider, ride };
}
