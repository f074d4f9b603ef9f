import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildCategoryEnabledPredicate } from './notificationSettingsRepository.js';
import { buildParticipationPredicate, buildRideVisiblePredicate } from './rideVisibility.js';

export function listRidesToRemind(database, { userId, now, rowCount }) {
  const query = sql`
    SELECT id, title, start_at, time_zone, meet_label
    FROM rides
    WHERE start_at > ${now}
      AND cancelled_at IS NULL
      AND ${buildParticipationPredicate(userId, 'joined')}
      AND ${buildRideVisiblePredicate(userId)}
      AND ${buildCategoryEnabledPredicate(userId, 'rideReminders')}
    ORDER BY start_at
    LIMIT ${rowCount}
  `;
  return database.queryRows(prepareQuery(query));
}
