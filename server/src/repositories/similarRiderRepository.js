import sql from 'sql-template-tag';
import { prepareQuery } from '../database/createDatabase.js';
import { buildPairPredicate } from './friendshipRepository.js';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';
import { selectRiderSummaries } from './riderRepository.js';

export const INSERT_SUGGESTIBLE_RIDERS = sql`
  INSERT INTO suggestible_riders (user_id, country_code, area, trait_key, updated_week)
  SELECT user_id, country_code, area, array_to_string(trait_classes, ','), updated_week
  FROM rider_traits
  JOIN profiles ON profiles.id = user_id AND is_discoverable AND area IS NOT NULL
`;

/** Follows a change to the riders' settings or fitness profiles. Their profiles must be locked. */
export async function refreshSuggestibleRiders(transaction, userIds) {
  await transaction.executeStatement(sql`
    DELETE FROM suggestible_riders
    WHERE user_id = ANY(${userIds})
  `);
  await transaction.executeStatement(sql`
    ${INSERT_SUGGESTIBLE_RIDERS}
    WHERE user_id = ANY(${userIds})
  `);
}

/** Resolves to null for a rider without a fitness profile. */
export async function findTraitClasses(database, userId) {
  const query = sql`
    SELECT trait_classes
    FROM rider_traits
    WHERE user_id = ${userId}
  `;
  const row = await database.queryRow(prepareQuery(query));
  return row?.traitClasses ?? null;
}

/**
 * Riders in the order of `traitClassLists` and then of `areas`, without friends and declined
 * requests. Each combination is one index lookup, and the lookups stop at `rowCount` rows.
 */
export function listRidersByTraits(database, { user, traitClassLists, areas, rowCount }) {
  const traitKeys = traitClassLists.map(traitClasses => traitClasses.join(','));
  const groupMembers = sql`
    SELECT user_id, updated_week
    FROM suggestible_riders AS candidates
    JOIN profiles ON profiles.id = user_id AND ${buildReachableProfilePredicate(user.id)}
    WHERE candidates.trait_key = trait_keys.trait_key
      AND candidates.country_code = ${user.countryCode}
      AND candidates.area = areas.area
      AND user_id <> ${user.id}
      AND NOT EXISTS (
        SELECT FROM friendships
        WHERE ${buildPairPredicate(user.id, sql`user_id`)} AND status <> 'pending'
      )
    ORDER BY updated_week DESC, user_id
    LIMIT ${rowCount}
  `;
  const rankOrder = sql`ORDER BY trait_rank, area_rank, updated_week DESC, user_id`;
  const matches = sql`
    SELECT user_id, trait_rank, area_rank, updated_week,
           string_to_array(trait_key, ',')::integer[] AS trait_classes
    FROM unnest(${traitKeys}::text[]) WITH ORDINALITY AS trait_keys (trait_key, trait_rank)
    CROSS JOIN LATERAL (
      SELECT user_id, area_rank, updated_week
      FROM unnest(${areas}::text[]) WITH ORDINALITY AS areas (area, area_rank)
      CROSS JOIN LATERAL (${groupMembers}) AS group_members
      ORDER BY area_rank, updated_week DESC, user_id
      LIMIT ${rowCount}
    ) AS nearby_riders
    ${rankOrder}
    LIMIT ${rowCount}
  `;
  const query = sql`${selectRiderSummaries(user.id, matches)} ${rankOrder}`;
  return database.queryRows(prepareQuery(query));
}
