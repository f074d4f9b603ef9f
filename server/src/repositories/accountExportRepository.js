import sql, { empty } from 'sql-template-tag';
import { buildVisibleNameExpression } from './relationshipPredicates.js';

/** Joins a row of `friendships` to the profile of the rider who is not `userId`. */
function buildOtherRiderJoin(userId) {
  return sql`
    JOIN profiles
      ON profiles.id = CASE requester_id WHEN ${userId} THEN addressee_id ELSE requester_id END
  `;
}

/**
 * The lists in a rider's data export. Each query has the columns `id` and `at`, by which it is
 * paged. `pageSize` keeps a page of the largest rows to a few megabytes.
 */
export const EXPORT_SECTIONS = [
  {
    name: 'activities',
    pageSize: 50,
    selectRows: userId => sql`
      SELECT id, started_at AS at, ended_at, time_zone, source, ride_type, distance_km,
             moving_time_s, elevation_gain_m, avg_speed_kmh, is_excluded_from_matching,
             vehicle_distance_km, elevation_profile, ridden_polylines AS track_polylines
      FROM activities
      WHERE owner_id = ${userId}
    `,
  },
  {
    name: 'routes',
    pageSize: 20,
    selectRows: userId => sql`
      SELECT id, created_at AS at, name, distance_km, elevation_gain_m, polyline, elevations_m,
             is_copy AND variant IS NULL AS is_ride_copy, variant
      FROM routes
      WHERE owner_id = ${userId}
    `,
  },
  {
    name: 'bookmarkedRoutes',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT routes.id, route_bookmarks.created_at AS at, name
      FROM route_bookmarks
      JOIN routes ON routes.id = route_id
      WHERE user_id = ${userId}
    `,
  },
  {
    name: 'organisedRides',
    pageSize: 200,
    selectRows: userId => sql`
      SELECT id, created_at AS at, title, description, start_at, time_zone, meet_label, meet_lat,
             meet_lon, route_id, pace_min_kmh, pace_max_kmh, capacity, visibility, cancelled_at,
             cancellation_reason, stops, tags, bring, weather_call_lead_minutes, weather_confirmed_at,
             share_token, series_id
      FROM rides
      WHERE organiser_id = ${userId}
    `,
  },
  {
    name: 'weeklyRides',
    pageSize: 200,
    selectRows: userId => sql`
      SELECT id, created_at AS at, plan, route_id
      FROM ride_series
      WHERE organiser_id = ${userId}
    `,
  },
  {
    name: 'seatAlerts',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT ride_id AS id, created_at AS at
      FROM seat_alerts
      WHERE user_id = ${userId}
    `,
  },
  {
    name: 'rideInvitations',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT ride_id AS id, invited_at AS at, state, is_reinvited
      FROM ride_participants
      WHERE user_id = ${userId} AND invited_at IS NOT NULL
    `,
  },
  {
    name: 'joinedRides',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT rides.id, joined_at AS at, title, start_at, distance_km, cancelled_at
      FROM ride_participants
      JOIN rides ON rides.id = ride_id
      WHERE user_id = ${userId} AND state = 'joined' AND organiser_id <> user_id
    `,
  },
  {
    name: 'rideAnswers',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT ride_id AS id, joined_at AS at, is_absent, has_rated_pace, expected_pace
      FROM ride_participants
      WHERE user_id = ${userId} AND (is_absent OR has_rated_pace OR expected_pace IS NOT NULL)
    `,
  },
  {
    name: 'announcements',
    pageSize: 500,
    selectRows: userId => sql`
      SELECT ride_announcements.id, posted_at AS at, ride_id, text
      FROM ride_announcements
      JOIN rides ON rides.id = ride_id
      WHERE organiser_id = ${userId}
    `,
  },
  {
    name: 'chatMessages',
    pageSize: 500,
    selectRows: userId => sql`
      SELECT id, sent_at AS at, ride_id, text
      FROM chat_messages
      WHERE sender_id = ${userId}
    `,
  },
  {
    name: 'friends',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT profiles.id, friendships.created_at AS at, display_name
      FROM friendships
      ${buildOtherRiderJoin(userId)}
      WHERE ${userId} IN (requester_id, addressee_id) AND status = 'accepted'
    `,
  },
  {
    name: 'friendRequests',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT profiles.id, friendships.created_at AS at, display_name,
             CASE requester_id WHEN ${userId} THEN 'sent' ELSE 'received' END AS direction
      FROM friendships
      ${buildOtherRiderJoin(userId)}
      WHERE ${userId} IN (requester_id, addressee_id) AND status = 'pending'
    `,
  },
  {
    name: 'blockedRiders',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT profiles.id, blocks.created_at AS at, ${buildVisibleNameExpression(userId)} AS display_name,
             blocker_name AS own_name_when_blocking
      FROM blocks
      JOIN profiles ON profiles.id = blocked_id
      WHERE blocker_id = ${userId}
    `,
  },
  {
    name: 'reports',
    pageSize: 500,
    selectRows: userId => sql`
      SELECT id, created_at AS at, subject_type, subject_id, reason, comment
      FROM reports
      WHERE reporter_id = ${userId}
    `,
  },
  {
    name: 'battles',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT id, created_at AS at, creator_id, opponent_id, metric, start_at, end_at, stake, status,
             winner_id
      FROM battles
      WHERE ${userId} IN (creator_id, opponent_id)
    `,
  },
  {
    name: 'badges',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT challenges.id, completed_at AS at, title, month, points
      FROM challenge_progress
      JOIN challenges ON challenges.id = challenge_id
      WHERE user_id = ${userId} AND awarded
    `,
  },
  {
    name: 'points',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT id, at, delta, earned_points, reason, ref_id
      FROM points_ledger
      WHERE user_id = ${userId}
    `,
  },
  {
    name: 'notifications',
    pageSize: 1000,
    selectRows: userId => sql`
      SELECT id, created_at AS at, kind, subject_type, subject_id, read_at
      FROM notifications
      WHERE user_id = ${userId}
    `,
  },
];

/** Oldest first. `after` is the `{at, id}` of the previous page's last row. */
export function listExportRows(database, { section, userId, after }) {
  return database.queryRows(sql`
    SELECT records.*
    FROM (${section.selectRows(userId)}) AS records
    ${after ? sql`WHERE (at, id) > (${after.at}, ${after.id})` : empty}
    ORDER BY at, id
    LIMIT ${section.pageSize}
  `);
}
