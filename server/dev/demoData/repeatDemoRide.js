import { pick } from 'es-toolkit';
import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { deleteNotifications } from '../../src/repositories/notificationRepository.js';
import { RIDE_COLUMNS } from '../../src/repositories/rideRepository.js';
import { joinRide } from '../../src/services/rides/participation.js';
import { publishRide } from '../../src/services/rides/publishRide.js';

const PUBLISHING_LEAD_DAYS = 5;
const COPIED_FIELDS = [
  'title',
  'description',
  'meetLat',
  'meetLon',
  'meetLabel',
  'routeId',
  'paceMinKmh',
  'paceMaxKmh',
  'capacity',
  'stops',
  'tags',
  'bring',
];

/** Of the rides called `title`, the one whose start is nearest to `now`. */
export function findDemoRide(transaction, { title, now }) {
  return transaction.queryRow(sql`
    SELECT ${RIDE_COLUMNS}
    FROM rides
    WHERE title = ${title}
    ORDER BY abs(extract(epoch FROM start_at - ${now}))
    LIMIT 1
  `);
}

/** Publishes `ride` again for `participants` only, which keeps it out of the recommendations. */
export async function repeatDemoRide(transaction, { ride, organiser, participants, ...changes }) {
  const now = moment(changes.startAt).subtract(PUBLISHING_LEAD_DAYS, 'days').toDate();
  const inviteeIds = participants.map(rider => rider.id);
  const body = { ...pick(ride, COPIED_FIELDS), ...changes, visibility: 'friends', inviteeIds };
  const rideId = await publishRide(transaction, { user: organiser, body, now });
  for (const userId of inviteeIds) {
    await joinRide(transaction, { rideId, userId, now });
  }
  await deleteNotifications(transaction, { subjectId: rideId });
  return rideId;
}
