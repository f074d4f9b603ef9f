const MAX_INVITATION_COUNT = 2;
const MAX_LEADING_RIDE_COUNT = 2;

/**
 * Assigns each ride to at most one section of Home. The first recommendation is the hero.
 * `trailingRides` follow every other section, because their list has no fixed length.
 */
export function partitionHomeRides({ recommendedRides, invitedRides }) {
  const [heroRide, ...otherRides] = recommendedRides;
  const invitations = invitedRides
    .filter(ride => ride.id !== heroRide?.id)
    .slice(0, MAX_INVITATION_COUNT);
  const listedRides = otherRides.filter(ride => !invitations.some(({ id }) => id === ride.id));
  return {
    invitations,
    leadingRides: listedRides.slice(0, MAX_LEADING_RIDE_COUNT),
    trailingRides: listedRides.slice(MAX_LEADING_RIDE_COUNT),
  };
}
