import document from '../../server/openapi.json';
import { buildResponseBody } from '../standIn/contract';

const SUMMARY_FIELDS = Object.keys(document.components.schemas.RideSummary.properties);
const POLYLINE = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';

/** Meets at 07:20 in Tokyo, and finishes at 11:10, between 10:55 and 11:30. */
export const RIDE_TIMELINE = {
  meetAt: '2030-01-18T22:20:00.000Z',
  finishAt: '2030-01-19T02:10:00.000Z',
  earliestFinishAt: '2030-01-19T01:55:00.000Z',
  latestFinishAt: '2030-01-19T02:30:00.000Z',
};

export const JOINED_RIDE_FIELDS = {
  participantState: 'joined',
  canJoin: false,
  joinRefusalCode: 'ALREADY_JOINED',
  canLeave: true,
  canChat: true,
};

export const ORGANISED_RIDE_FIELDS = {
  ...JOINED_RIDE_FIELDS,
  isOrganiser: true,
  canLeave: false,
  canManage: true,
  notifiedCount: 0,
};

export const UNSCORED_RIDE_FIELDS = {
  fitScore: null,
  fit: null,
  expectedPace: null,
  paceStatus: null,
  verdict: null,
  verdictReason: null,
};

/** An open ride that suits the rider, at 07:30 on Saturday 19 January 2030 in Tokyo. */
export function buildRide(fields) {
  return buildResponseBody('getRide', {
    title: 'Miura coast loop',
    organiserName: 'Kenji',
    startAt: '2030-01-18T22:30:00.000Z',
    timeZone: 'Asia/Tokyo',
    meetLat: 35.297,
    meetLon: 139.579,
    meetLabel: 'Zushi Station',
    distanceFromRiderKm: 46,
    distanceKm: 80,
    elevationGainM: 620,
    thumbnailPolyline: POLYLINE,
    route: { polyline: POLYLINE },
    timeline: RIDE_TIMELINE,
    rideDayStartAt: '2030-01-18T08:00:00.000Z',
    paceMinKmh: 22,
    paceMaxKmh: 26,
    capacity: 8,
    joinedCount: 4,
    cancellationRecipientCounts: fields?.canManage ? { ride: 3, series: 3 } : null,
    canJoin: true,
    fitScore: 94,
    fit: {
      scoreParts: {
        pace: { points: 59, maxPoints: 60 },
        distance: { points: 20, maxPoints: 25 },
        day: { points: 15, maxPoints: 15 },
      },
      paceDifferencePercent: 3,
      riderSpeedKmh: 24.6,
      typicalDistanceKm: 65,
      isPreferredDay: true,
    },
    expectedPace: { speedKmh: 24.2, lowerSpeedKmh: 22, upperSpeedKmh: 27, movingTimeS: 11_900 },
    paceStatus: 'in_band',
    verdict: 'good_match',
    verdictReason: { kind: 'pace_within', value: 3 },
    ...fields,
  });
}

export function buildRideSummary(fields) {
  const ride = buildRide(fields);
  return Object.fromEntries(SUMMARY_FIELDS.map(field => [field, ride[field]]));
}
