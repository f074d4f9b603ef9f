import { addMatchingActivity, publishRide } from './rides';

/** A display name of the maximum length, 30 characters. */
export const LONGEST_NAME = 'Maximiliana Featherstonehaughs';

/** A ride title of the maximum length, 60 characters. */
export const LONGEST_TITLE = 'Miura peninsula coast loop with a tuna lunch stop at Misaki!';

/**
 * Returns a new rider who is invited to a matching ride with a 60-character title and a
 * 30-character organiser name. The ride is friends-only, so other scenarios do not list it.
 */
export async function inviteToLongNamedRide({ createRider }) {
  const organiser = await createRider({ displayName: LONGEST_NAME });
  const rider = await createRider();
  await addMatchingActivity(rider);
  await publishRide(organiser, {
    title: LONGEST_TITLE,
    meetLabel: 'Tokyo Station, Marunouchi North Exit, beside the taxi rank',
    visibility: 'friends',
    inviteeIds: [rider.id],
  });
  return rider;
}
