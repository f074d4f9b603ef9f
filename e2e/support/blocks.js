import { createJoinedRide, postMessages } from './chats';

/** `organiser` posts `text` and then blocks `rider`. Resolves to the parameters of RideChat. */
export async function createClosedChat(backend, { organiser, rider, text }) {
  const { rideId } = await createJoinedRide(organiser, [rider]);
  await postMessages(backend, { rider: organiser, rideId, texts: [text] });
  await organiser.put(`/v1/blocked-riders/${rider.id}`);
  return { rideId };
}
