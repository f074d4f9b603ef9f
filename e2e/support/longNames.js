import { addMatchingActivity, publishRide } from './rides';

/**
 * Returns a new rider who is invited to a matching ride with a 60-character title and a
 * 30-character organiser name. The ride is friends-only, so other scenarios do not list it.
 */
export async function inviteToLongNamedRide({ createRider }) {
  const organiser = await createRider({ displayName: 'Maximiliana Featherstonehaughs' });
  const rider = await createRider();
  await addMatchingActivity(rider);
  await publishRide(organiser, {
    title: 'The very long way round to the bakery that everyone mentions',
    meetLabel: 'Tokyo Station, Marunouchi North Exit, beside the taxi rank',
    visibility: 'friends',
    inviteeIds: [rider.id],
  });
  return rider;
}
