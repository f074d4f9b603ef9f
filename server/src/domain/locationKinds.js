/**
 * The maximum distance between a position and the location that labels it, by kind. The first kind
 * in this order with a location in range is used.
 */
export const RADIUS_M_BY_LOCATION_KIND = {
  roadside_station: 250,
  landmark: 200,
  station: 250,
  pass: 300,
  bridge: 300,
  convenience_store: 50,
  cafe: 30,
  park: 150,
  address: 30,
  neighbourhood: 1000,
  town: 30_000,
};

export const LOCATION_KINDS = Object.keys(RADIUS_M_BY_LOCATION_KIND);
