import { addMatchingActivity, publishRide } from './rides';

let townCount = 0;

/**
 * A town without demo rides, whose riders are recommended only the rides that are published in it.
 * Towns are 0.4 degrees of latitude apart, well beyond their riders' travel radius.
 */
export function createTown(createRider) {
  townCount += 1;
  const position = { lat: 38 + 0.4 * townCount, lon: 141 };

  function createResident(settings) {
    const homeTown = { name: 'Morioka', ...position };
    return createRider({ area: 'Iwate', homeTown, travelRadiusKm: 25, ...settings });
  }

  /** A resident who is a good match for the default ride of `publishLocalRide`. */
  async function createActiveResident(settings) {
    const rider = await createResident(settings);
    await addMatchingActivity(rider);
    return rider;
  }

  /** Starts 11 km north of the town. */
  async function publishLocalRide(fields) {
    return publishRide(await createRider({ displayName: 'Kenji' }), {
      meetLat: position.lat + 0.1,
      meetLon: position.lon,
      meetLabel: 'Riverside Park',
      ...fields,
    });
  }

  return { position, createResident, createActiveResident, publishLocalRide };
}
