/** An activity's value for a challenge or battle metric, in km, seconds, metres or rides. */
export const METRIC_GETTERS = {
  distance: activity => activity.distanceKm,
  time: activity => activity.movingTimeS,
  elevation: activity => activity.elevationGainM,
  rides: () => 1,
};
