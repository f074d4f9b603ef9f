// Only the first page stays readable offline.
const MY_RIDES_PAGE_SIZE = 50;

export function buildMyRidesArgs(section) {
  return { section, limit: MY_RIDES_PAGE_SIZE };
}

/**
 * The fields of `getHome` that equal the response of another read. Each is also saved under that
 * read, so that its own screen works offline without having been opened.
 */
export const HOME_READS = {
  upcomingRides: { endpointName: 'listMyRides', args: buildMyRidesArgs('upcoming') },
  invitedRides: { endpointName: 'listMyRides', args: buildMyRidesArgs('invited') },
  pendingBattles: { endpointName: 'listBattles', args: { section: 'pending' } },
  challenges: { endpointName: 'listChallenges', args: {} },
};

/** `getHome` is refetched when any of these tags is invalidated. `rideDay` has an unread count. */
export function listHomeTags(home) {
  return ['Battles', 'Challenges', 'Riders', 'Rides', ...(home?.rideDay ? ['Chat'] : [])];
}
