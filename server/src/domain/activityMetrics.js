/** What an activity contributes to a challenge or a battle, in km, seconds, metres or rides. */
export const METRIC_GETTERS = {
  distance: activity => activity.distanceKm,
  time: activity => activity.movingTimeS,
  elevation: activity => activity.elevationGainM,
  rides: () => 1,
};
