/**
 * How far from its position a location of each kind still names the spot. A pin takes its label
 * from the first kind in this order that is in range.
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
