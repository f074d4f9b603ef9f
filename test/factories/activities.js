export const ACTIVITY_ID = crypto.randomUUID();

/** An activity as the API lists it: 40 km at 25 km/h, on a Saturday at 07:00 in Tokyo. */
export function buildActivity(fields) {
  return {
    id: ACTIVITY_ID,
    source: 'manual',
    rideType: 'standard',
    startedAt: '2026-05-01T22:00:00.000Z',
    timeZone: 'Asia/Tokyo',
    dayOfWeek: 6,
    startHour: 7,
    distanceKm: 40,
    movingTimeS: 5760,
    elevationGainM: 300,
    isClimbingKnown: true,
    avgSpeedKmh: 25,
    vehicleDistanceKm: 0,
    thumbnailPolyline: null,
    isExcludedFromMatching: false,
    exclusionReason: null,
    ...fields,
  };
}

export const MANUAL_ACTIVITY_BODY = {
  source: 'manual',
  startedAt: '2026-05-01T22:00:00.000Z',
  distanceKm: 40,
  movingTimeS: 5760,
  elevationGainM: 0,
};

export const REFUSED_QUEUE_ENTRY = {
  id: 'entry-1',
  body: MANUAL_ACTIVITY_BODY,
  refusal: { status: 422, code: 'REFUSED', message: 'Too fast for a bicycle.' },
};
