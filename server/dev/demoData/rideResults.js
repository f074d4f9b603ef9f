import { range } from 'd3-array';
import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { getExpectedEndAt } from '../../src/domain/rideSchedule.js';
import { insertActivity } from '../../src/repositories/activityRepository.js';
import { newActivitySchema } from '../../src/schemas/activitySchemas.js';
import { buildActivity } from '../../src/services/activities/buildActivity.js';
import { refreshFitnessProfiles } from '../../src/services/activities/refreshFitnessProfiles.js';
import { ratePace } from '../../src/services/rideResults/rideAnswers.js';
import { buildDemoRecording } from './demoRecordings.js';
import { DEMO_ROUTES } from './demoRoutes.js';
import { findDemoRide, repeatDemoRide } from './repeatDemoRide.js';

/** Maps the title of a past ride to the key of the test login who recorded it. */
const RECORDED_RIDES = {
  'Miura tuna run': 'regular',
  'Arakawa recovery spin': 'regular',
  'Yabitsu with friends': 'regular',
  'Enoshima sunrise ride': 'returning',
  'Tiburon morning loop': 'us',
};
/** Maps the title of a past ride to the number of earlier weeks in which it was led and rated. */
const RATED_WEEK_COUNTS = { 'Miura tuna run': 6, 'Arakawa recovery spin': 1 };
const RATER_KEYS = ['tokyo-7', 'tokyo-19', 'tokyo-5', 'tokyo-9', 'tokyo-24'];
const RATINGS = ['faster', ...Array(9).fill('as_advertised')];

/** The recording replaces the generated activities that overlap the ride. */
async function seedRecording(transaction, { ride, rider, now }) {
  await transaction.executeStatement(sql`
    DELETE FROM activities
    WHERE owner_id = ${rider.id}
      AND started_at < ${getExpectedEndAt(ride)}
      AND ended_at > ${ride.startAt}
  `);
  const input = buildDemoRecording({
    route: DEMO_ROUTES.find(route => route.startLabel === ride.meetLabel),
    startedAt: ride.startAt,
    flatSpeedKmh: rider.flatSpeedKmh,
  });
  const activity = buildActivity({ user: rider, input: newActivitySchema.parse(input), now });
  await insertActivity(transaction, { ...activity, createdAt: activity.endedAt });
  await refreshFitnessProfiles(transaction, { userIds: [rider.id], now });
}

async function seedRatedWeeks(transaction, { ride, weekCount, riders, now }) {
  const organiser = riders.find(rider => rider.id === ride.organiserId);
  const participants = riders.filter(rider => RATER_KEYS.includes(rider.key));
  for (const weekIndex of range(weekCount)) {
    const startAt = moment(ride.startAt)
      .subtract(weekIndex + 1, 'weeks')
      .toDate();
    const rideId = await repeatDemoRide(transaction, { ride, organiser, participants, startAt });
    for (const [index, { id: userId }] of participants.entries()) {
      const rating = RATINGS[(weekIndex * participants.length + index) % RATINGS.length];
      await ratePace(transaction, { rideId, userId, rating, now });
    }
  }
}

/** Yesterday afternoon, which no generated activity overlaps, so Home asks the US login about it. */
async function seedUnansweredRide(transaction, { riders, now }) {
  const ride = await findDemoRide(transaction, { title: 'Paradise Loop with coffee', now });
  await repeatDemoRide(transaction, {
    ride,
    organiser: riders.find(rider => rider.id === ride.organiserId),
    participants: riders.filter(rider => ['us', 'tokyo-15'].includes(rider.key)),
    title: 'Afternoon around Tiburon',
    startAt: moment.tz(now, ride.timeZone).subtract(1, 'day').hour(14).startOf('hour').toDate(),
  });
}

export async function seedRideResults(transaction, { riders, now }) {
  for (const [title, key] of Object.entries(RECORDED_RIDES)) {
    const ride = await findDemoRide(transaction, { title, now });
    await seedRecording(transaction, { ride, rider: riders.find(rider => rider.key === key), now });
  }
  for (const [title, weekCount] of Object.entries(RATED_WEEK_COUNTS)) {
    const ride = await findDemoRide(transaction, { title, now });
    await seedRatedWeeks(transaction, { ride, weekCount, riders, now });
  }
  await seedUnansweredRide(transaction, { riders, now });
}
